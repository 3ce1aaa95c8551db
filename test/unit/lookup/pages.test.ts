import {
  captureErrorCode,
  createHarness,
  createJsonLdScript,
  createMediaPlaylist,
  createMetaTag,
  createPage,
  FILE_URL,
  getLabels,
  OPAQUE_VIDEO,
  ORIGIN,
  PAGE_URL,
  PLAYLIST_URL,
} from './lookupHarness';

const OTHER_FILE_URL = `${ORIGIN}/b.mp4`;
const EMBED_URL = `${ORIGIN}/embed/1`;
const OG_VIDEO = createMetaTag('og:video', FILE_URL);
const VIDEO_OBJECT = { '@type': 'VideoObject', contentUrl: FILE_URL };
const VIDEO_JSON = JSON.stringify(VIDEO_OBJECT);

function createPageHarness(page, resources = {}) {
  return createHarness({
    [PAGE_URL]: typeof page === 'string' ? createPage(page) : page,
    [FILE_URL]: OPAQUE_VIDEO,
    [OTHER_FILE_URL]: OPAQUE_VIDEO,
    [EMBED_URL]: createPage(createMetaTag('og:video', OTHER_FILE_URL)),
    ...resources,
  });
}

function lookUpPage(page, resources) {
  return createPageHarness(page, resources).lookUp();
}

function wrapScript(text) {
  return `<script type="application/ld+json">${text}</script>`;
}

test.each([
  ['og:video:url', createMetaTag('og:video:url', FILE_URL)],
  [
    'og:video:secure_url over og:video',
    createMetaTag('og:video', OTHER_FILE_URL) +
      createMetaTag('og:video:secure_url', FILE_URL),
  ],
  [
    'og:video when the secure URL fails',
    OG_VIDEO + createMetaTag('og:video:secure_url', '/gone.mp4'),
  ],
  ['upper case', `<META PROPERTY="OG:Video" CONTENT="${FILE_URL}">`],
  [
    'reversed, single-quoted attributes',
    `<meta content='${FILE_URL}' name='og:video'/>`,
  ],
  [
    'unquoted attributes and CRLF',
    `<meta\r\nproperty=og:video\r\ncontent=${FILE_URL}\r\n>`,
  ],
  [
    'entities',
    createMetaTag('og:video', ' https:&#x2F;&#47;v.example/a&period;mp4 '),
  ],
  ['a relative URL', createMetaTag('og:video', '../a.mp4')],
  ['a protocol-relative URL', createMetaTag('og:video', '//v.example/a.mp4')],
  ['a base element', `<base href="/">${createMetaTag('og:video', 'a.mp4')}`],
  ['a tag past the first range', `<p>${'text '.repeat(30_000)}</p>${OG_VIDEO}`],
  [
    'a JSON-LD array',
    createJsonLdScript([{ '@type': 'WebSite' }, VIDEO_OBJECT]),
  ],
  [
    'JSON-LD under @graph',
    createJsonLdScript({ '@graph': [{ video: VIDEO_OBJECT }] }),
  ],
  [
    'an array @type',
    createJsonLdScript({
      ...VIDEO_OBJECT,
      '@type': ['Thing', 'schema:VideoObject'],
    }),
  ],
  [
    'JSON-LD after an invalid block',
    wrapScript('{"VideoObject') + wrapScript(VIDEO_JSON),
  ],
  ['JSON-LD in CDATA', wrapScript(`/*<![CDATA[*/\n${VIDEO_JSON};\n/*]]>*/`)],
  [
    'JSON-LD with a raw line break',
    wrapScript(`{"description":"a\r\nb",${VIDEO_JSON.slice(1)}`),
  ],
  [
    'microdata',
    `<div itemscope itemtype="http://schema.org/VideoObject"><link itemprop="contentURL" href="/a.mp4"></div>`,
  ],
  [
    'twitter:player:stream',
    `<meta name="twitter:player:stream" content="${FILE_URL}"><video src="/b.mp4"></video>`,
  ],
  [
    'a source element',
    '<video src="blob:1"><source src="/a.mp4"></video><video src="/b.mp4"></video>',
  ],
  [
    'the candidate after an embed page',
    createMetaTag('og:video', EMBED_URL) + createJsonLdScript(VIDEO_OBJECT),
  ],
  [
    'the first of two VideoObjects',
    createJsonLdScript([
      VIDEO_OBJECT,
      { ...VIDEO_OBJECT, contentUrl: OTHER_FILE_URL, height: 720 },
    ]),
  ],
])('finds the video through %s', async (_, html) => {
  const clip = await lookUpPage(html);

  expect(getLabels(clip)).toEqual(['Original MP4', 'MP3', 'M4A']);
  expect(clip.options[0].streamUrl).toBe(FILE_URL);
});

test.each([
  ['no metadata', '<p>Hello</p>'],
  ['an embed page as og:video', createMetaTag('og:video', EMBED_URL)],
  ['an empty og:video', createMetaTag('og:video', '')],
  ['a missing file', createMetaTag('og:video', '/gone.mp4')],
  ['a tag in a comment', `<!-- ${OG_VIDEO} -->`],
  [
    'an object as contentUrl',
    createJsonLdScript({ ...VIDEO_OBJECT, contentUrl: {} }),
  ],
  ['an audio element', '<audio><source src="/a.mp4"></audio>'],
  ['100,000 unclosed elements', '<video>'.repeat(100_000)],
])('finds no video in a page with %s', async (_, html) => {
  expect(await captureErrorCode(lookUpPage(html))).toBe('no_video_found');
});

test('requests the page and its media only', async () => {
  const { lookUp, httpClient } = createPageHarness(
    [
      '<script src="/a.js"></script><iframe src="/frame"></iframe>',
      createMetaTag('og:image', '/poster.jpg'),
      OG_VIDEO,
      createMetaTag('og:video:url', EMBED_URL),
      createMetaTag('og:video:type', 'text/html'),
      createJsonLdScript(VIDEO_OBJECT),
    ].join(''),
  );

  await lookUp();

  expect(httpClient.getRequestedUrls()).toEqual([PAGE_URL, FILE_URL]);
});

test('merges Open Graph and the VideoObject into one option per declared height', async () => {
  const clip = await lookUpPage(
    OG_VIDEO +
      createMetaTag('og:video:height', '240') +
      createJsonLdScript({
        ...VIDEO_OBJECT,
        contentUrl: OTHER_FILE_URL,
        width: '1080px',
        height: { value: 1920 },
      }),
  );

  expect(getLabels(clip)).toEqual(['1080p MP4', '360p MP4', 'MP3', 'M4A']);
});

test('drops a teaser that is much shorter than the other source', async () => {
  const teaserUrl = `${ORIGIN}/teaser.m3u8`;
  const clip = await lookUpPage(
    createMetaTag('og:video', teaserUrl) +
      createJsonLdScript({ ...VIDEO_OBJECT, contentUrl: PLAYLIST_URL }),
    {
      [teaserUrl]: createMediaPlaylist('#EXTINF:5,', '1.ts'),
      [PLAYLIST_URL]: createMediaPlaylist('#EXTINF:100,', '1.ts'),
    },
  );

  expect(new Set(clip.options.map(option => option.streamUrl))).toEqual(
    new Set([PLAYLIST_URL]),
  );
});

test("does not replace the page's protected video with another one on it", async () => {
  const clip = lookUpPage(
    `${createMetaTag('og:video', PLAYLIST_URL)}<video src="/a.mp4"></video>`,
    {
      [PLAYLIST_URL]: createMediaPlaylist('#EXT-X-KEY:METHOD=AES-128,URI="k"'),
    },
  );

  expect(await captureErrorCode(clip)).toBe('protected');
});

test("reports that the page's video is not public", async () => {
  expect(
    await captureErrorCode(
      lookUpPage(OG_VIDEO, { [FILE_URL]: { status: 403 } }),
    ),
  ).toBe('not_public');
});

test('reads the metadata of a VideoObject', async () => {
  const clip = await lookUpPage(
    createMetaTag('og:title', 'Site title') +
      createMetaTag('og:image', '/site.jpg') +
      createJsonLdScript({
        ...VIDEO_OBJECT,
        name: 'Salt &amp; sea',
        duration: 'PT1M30.4S',
        thumbnailUrl: ['/t.jpg?a=1&amp;copy=2'],
      }),
  );

  expect(clip).toMatchObject({
    title: 'Salt & sea',
    durationSec: 90,
    thumbnailUrl: `${ORIGIN}/t.jpg?a=1&copy=2`,
    host: 'v.example',
  });
});

test.each([
  [`<title>Page</title>${createMetaTag('og:title', 'Graph')}`, 'Graph'],
  [
    `<svg><title>Icon</title></svg><title>\n Tom &amp;\r\n Jerry </title>${createMetaTag('og:title', '')}`,
    'Tom & Jerry',
  ],
  [
    '<div itemscope itemtype="https://schema.org/VideoObject"><p itemprop="author" itemscope><b itemprop="name">Ann</b></p><h1 itemprop="name">The <i>clip</i></h1></div>',
    'The clip',
  ],
  ['<title> </title>', 'v.example'],
])('takes from %j the title %s', async (html, title) => {
  expect((await lookUpPage(html + OG_VIDEO)).title).toBe(title);
});

test.each([
  [
    'a header',
    'text/html; charset=ISO-8859-1',
    '<title>Gr\xfc\xdfe</title>',
    'latin1',
    'Grüße',
  ],
  [
    'a meta tag',
    'text/html',
    '<meta charset=shift_jis><title>\x93\xae\x89\xe6</title>',
    'latin1',
    '動画',
  ],
  [
    'a byte order mark',
    'text/plain',
    '\ufeff<title>Grüße</title>',
    'utf16le',
    'Grüße',
  ],
  [
    'nothing',
    'text/html',
    `<title>${' '.repeat(4088)}動画</title>`,
    'utf8',
    '動画',
  ],
])(
  'decodes a page whose encoding is declared by %s',
  async (_, contentType, html, encoding, title) => {
    const body = new Uint8Array(Buffer.from(html + OG_VIDEO, encoding));

    expect((await lookUpPage({ contentType, body })).title).toBe(title);
  },
);

test('requests a page whole when its range comes back compressed', async () => {
  const { lookUp, httpClient } = createPageHarness({
    ...createPage(OG_VIDEO),
    headers: { 'content-encoding': 'gzip' },
  });

  await lookUp();

  expect(httpClient.requests[1]).toMatchObject({ url: PAGE_URL });
  expect(httpClient.requests[1].headers).toEqual({});
});
