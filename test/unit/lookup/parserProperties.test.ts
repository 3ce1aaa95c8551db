import fc from 'fast-check';
import { validateUrl } from '../../../src/domain/links';
import { createSegmentUrlResolver } from '../../../src/services/lookup/hls/segmentUrls';
import { scanPage } from '../../../src/services/lookup/page/scanPage';
import {
  createJsonLdScript,
  createMediaPlaylist,
  createMetaTag,
  createPage,
  createPlaylist,
  FILE_URL,
  OPAQUE_VIDEO,
  ORIGIN,
  PAGE_URL,
  PLAYLIST_URL,
} from './lookupHarness';
import { assertClipOrTypedError } from './lookupProperty';

const CHILD_URL = `${ORIGIN}/child.m3u8`;

function joinTokens(tokens, maxLength = 8) {
  const token = fc.oneof(
    { arbitrary: fc.constantFrom(...tokens), weight: 5 },
    { arbitrary: fc.string({ unit: 'binary', maxLength: 3 }), weight: 1 },
  );
  return fc
    .array(token, { maxLength, size: 'max' })
    .map(parts => parts.join(''));
}

test('any playlist gives a clip or a typed error', async () => {
  const attributes = joinTokens([
    'BANDWIDTH=1e999,',
    'BANDWIDTH=5,',
    'RESOLUTION=1280x720,',
    'RESOLUTION=-1x,',
    'RESOLUTION,',
    'CODECS="avc1,mp4a.40.2",',
    'CODECS,',
    'TYPE=AUDIO,GROUP-ID="a",',
    'AUDIO="a",',
    'LANGUAGE="en",',
    'URI="child.m3u8",',
    'BYTERANGE="5",',
    '1.5',
    '-3',
    '9@2',
    '1e308',
    '"',
    "'",
  ]);
  const tags = fc.constantFrom(
    '#EXTINF',
    '#EXT-X-STREAM-INF',
    '#EXT-X-MEDIA',
    '#EXT-X-MAP',
    '#EXT-X-BYTERANGE',
    '#EXT-X-GAP',
  );
  const lines = fc.oneof(
    fc.tuple(tags, attributes).map(parts => parts.join(':')),
    fc.constantFrom(
      'child.m3u8',
      '1.ts',
      '#EXT-X-ENDLIST',
      '#EXT-X-MAP',
      '//',
      'data:,',
    ),
  );

  await assertClipOrTypedError(
    fc.array(lines).map(playlistLines => ({
      [PLAYLIST_URL]: createPlaylist(...playlistLines),
      [CHILD_URL]: createMediaPlaylist('#EXTINF:1,', '1.ts'),
    })),
  );
});

test('any markup gives a clip or a typed error', async () => {
  const html = joinTokens(
    [
      createMetaTag('og:video', FILE_URL),
      createMetaTag('og:video:height', '9'),
      createMetaTag('og:image', 'http://['),
      '<meta charset=iso-2022-kr>',
      '<meta charset=x-user-defined>',
      '<base href="data:,">',
      '<title>',
      '</title>',
      '<svg>',
      '</svg>',
      '<video src=',
      '</video>',
      '>',
      '<script type="application/ld+json">',
      '</script>',
      '<p itemscope itemtype=VideoObject>',
      '<b itemprop=name>',
      '</p>',
      '<!--',
      '&#xD800;',
    ],
    12,
  );

  await assertClipOrTypedError(
    html.map(text => ({
      [PAGE_URL]: createPage(text),
      [FILE_URL]: OPAQUE_VIDEO,
    })),
  );
});

test('any VideoObject gives a clip or a typed error', async () => {
  const videoObjects = fc.record({
    '@type': fc.constant('VideoObject'),
    contentUrl: fc.oneof(fc.constant(FILE_URL), fc.jsonValue()),
    name: fc.jsonValue(),
    thumbnailUrl: fc.jsonValue(),
    height: fc.oneof(fc.nat(5000), fc.jsonValue()),
    duration: fc.oneof(
      joinTokens(['P', 'T', '9', '1.5', 'H', 'S', 'Y']),
      fc.jsonValue(),
    ),
  });

  await assertClipOrTypedError(
    videoObjects.map(value => ({
      [PAGE_URL]: createPage(createJsonLdScript(value)),
      [FILE_URL]: OPAQUE_VIDEO,
    })),
  );
});

test('the segment URL resolver agrees with the URL parser', () => {
  const baseUrl = `${ORIGIN}/a/b.m3u8?token=1/2`;
  const references = joinTokens([
    '/',
    '//',
    '..',
    '.',
    'https:',
    'http:',
    '\\',
    '?',
    '#',
    '@',
    ':',
    '%2e',
    'a',
    '1.ts',
    'localhost',
    'x=1&y',
    ' ',
  ]);
  const session = { resolveUrl: validateUrl };
  const property = fc.property(references, reference => {
    expect(createSegmentUrlResolver(session, baseUrl)(reference).url).toBe(
      validateUrl(reference, baseUrl).url,
    );
  });

  fc.assert(property, { seed: 1, numRuns: 5000 });
});

test('omitting plain markup changes no metadata, wherever a chunk ends', async () => {
  const decoy = createMetaTag('og:video', '/decoy.mp4');
  const createHtml = filler =>
    [
      `<!-- ${filler}${decoy} -->`,
      `<script>${filler}${decoy}</script>`,
      `<title>Clip</title>`,
      createMetaTag('og:video', FILE_URL),
      `<div itemscope itemtype="https://schema.org/VideoObject">${filler}<b itemprop="name">Name</b></div>`,
      `<video>${filler}<source src="/b.mp4"></video>`,
    ].join(filler);
  const scanHtml = html =>
    scanPage(
      new TextEncoder().encode(html),
      'text/html',
      new AbortController().signal,
    );
  const expectedMetadata = await scanHtml(createHtml(''));
  const fillers = fc
    .tuple(
      fc.constantFrom(
        '<p class="a">text</p>',
        'text ',
        `<i title="${'a'.repeat(5000)}"></i>`,
      ),
      fc.nat(12_000),
      fc.nat(30),
    )
    .map(
      ([unit, length, padding]) =>
        ' '.repeat(padding) + unit.repeat(length / unit.length),
    );

  await fc.assert(
    fc.asyncProperty(fillers, async filler => {
      expect(await scanHtml(createHtml(filler))).toEqual(expectedMetadata);
    }),
    { seed: 1 },
  );
});
