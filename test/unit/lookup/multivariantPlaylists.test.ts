import { selectStreamUrls } from '../../../src/domain/options';
import {
  captureErrorCode,
  createHarness,
  createMediaPlaylist,
  createPlaylist,
  findOption,
  getLabels,
  ORIGIN,
  PLAYLIST_URL,
} from './lookupHarness';

const MEDIA_PLAYLIST = createMediaPlaylist('#EXTINF:100,', '1.ts');
const AVC_AAC = 'avc1.64001f,mp4a.40.2';

function createVariant(
  name,
  resolution,
  { codecs = AVC_AAC, bandwidth = 1e6, audio } = {},
) {
  const attributes = [
    `BANDWIDTH=${bandwidth}`,
    resolution && `RESOLUTION=${resolution}`,
    `CODECS="${codecs}"`,
    audio && `AUDIO="${audio}"`,
  ];
  return `#EXT-X-STREAM-INF:${attributes.filter(Boolean).join()}\n${name}.m3u8`;
}

function createRendition(name, attributes = '', groupId = 'a') {
  const uri = name ? `,URI="${name}.m3u8"` : '';
  return `#EXT-X-MEDIA:TYPE=AUDIO,GROUP-ID="${groupId}",${attributes}${uri}`;
}

function getUrl(name) {
  return `${ORIGIN}/${name}.m3u8`;
}

/** Serves MEDIA_PLAYLIST for each child that overrides does not name. */
function createStreamHarness(lines, overrides = {}) {
  const playlist = createPlaylist(...lines);
  const names = [...playlist.matchAll(/(\w+)\.m3u8/g)].map(([, name]) => name);
  return createHarness({
    [PLAYLIST_URL]: playlist,
    ...Object.fromEntries(
      names.map(name => [getUrl(name), overrides[name] ?? MEDIA_PLAYLIST]),
    ),
  });
}

function lookUpStream(lines, overrides) {
  return createStreamHarness(lines, overrides).lookUp();
}

describe('video options', () => {
  test.each([
    [
      ['720x1280', '1080x1920', '2160x3840'],
      [2160, 1080, 720],
    ],
    [
      ['256x144', '426x240', '1920x800'],
      [800, 360],
    ],
    [['7680x4320', '1280X720'], [720]],
  ])('%j give the heights %j', async (resolutions, heights) => {
    const clip = await lookUpStream(
      resolutions.map(size => createVariant(size, size)),
    );

    expect(getLabels(clip)).toEqual([
      ...heights.map(height => `${height}p MP4`),
      'MP3',
      'M4A',
    ]);
  });

  test('a silent stream above 2160p is refused', async () => {
    const clip = lookUpStream([
      createVariant('v', '7680x4320', { codecs: 'hvc1.2' }),
    ]);

    expect(await captureErrorCode(clip)).toBe('resolution_too_high');
  });

  test.each([
    ['H.264 over HEVC', { bandwidth: 1 }, { codecs: 'hvc1.1,mp4a.40.2' }],
    ['AAC over AC-3', { bandwidth: 1 }, { codecs: 'avc1.1,ac-3' }],
    ['HEVC over AV1', { codecs: 'hev1.1', bandwidth: 1 }, { codecs: 'av01.0' }],
    ['the higher bandwidth', { bandwidth: 2e6 }, {}],
  ])('one row per height prefers %s', async (_, expected, other) => {
    const clip = await lookUpStream([
      createVariant('other', '1280x720', other),
      createVariant('expected', '1280x720', expected),
    ]);

    expect(clip.options.filter(({ kind }) => kind === 'video')).toMatchObject([
      { streamUrl: getUrl('expected') },
    ]);
  });

  test('the size comes from AVERAGE-BANDWIDTH, in any attribute order', async () => {
    const clip = await lookUpStream([
      '#EXT-X-STREAM-INF:RESOLUTION=1280x720, AVERAGE-BANDWIDTH=2000000, BANDWIDTH=8000000',
      'v.m3u8',
    ]);

    expect(findOption(clip, '720p MP4').estBytes).toBe(25e6);
  });

  test('I-frame variants are ignored', async () => {
    const clip = await lookUpStream([
      '#EXT-X-I-FRAME-STREAM-INF:BANDWIDTH=9,RESOLUTION=1920x1080,URI="i.m3u8"',
      createVariant('v', '1280x720', { codecs: 'avc1.1' }),
    ]);

    expect(getLabels(clip)).toEqual(['720p MP4']);
  });

  test('a broken variant is replaced by its backup, or else dropped', async () => {
    const clip = await lookUpStream(
      [
        createVariant('gone', '1920x1080'),
        createVariant('gone', '1280x720'),
        createVariant('backup', '1280x720'),
      ],
      { gone: { status: 404 } },
    );

    expect(getLabels(clip)).toEqual(['720p MP4', 'MP3', 'M4A']);
  });
});

describe('refusals', () => {
  const VARIANTS = [
    createVariant('low', '640x360'),
    createVariant('high', '1280x720'),
  ];

  test('a session key is refused before any child is requested', async () => {
    const harness = createStreamHarness([
      '#EXT-X-SESSION-KEY:METHOD=AES-128,URI="k"',
      ...VARIANTS,
    ]);

    expect(await captureErrorCode(harness.lookUp())).toBe('protected');
    expect(harness.httpClient.getRequestedUrls()).toEqual([PLAYLIST_URL]);
  });

  test.each([
    [
      { high: createMediaPlaylist('#EXT-X-KEY:METHOD=AES-128,URI="k"') },
      'protected',
    ],
    [{ high: MEDIA_PLAYLIST.replace('#EXT-X-ENDLIST', '') }, 'live_stream'],
    [{ low: { status: 403 }, high: { status: 403 } }, 'not_public'],
    [{ low: createPlaylist(...VARIANTS), high: '<html>' }, 'no_video_found'],
  ])('the children %j give %s', async (children, errorCode) => {
    expect(await captureErrorCode(lookUpStream(VARIANTS, children))).toBe(
      errorCode,
    );
  });

  test('video whose audio playlist fails is not offered silent', async () => {
    const clip = lookUpStream(
      [
        createRendition('en', 'NAME="en"'),
        createVariant('v', '1280x720', { audio: 'a' }),
      ],
      { en: { status: 500 } },
    );

    expect(await captureErrorCode(clip)).toBe('server_error');
  });
});

describe('audio', () => {
  const VARIANT = createVariant('v', '1280x720', { audio: 'a' });
  const ENGLISH = 'LANGUAGE="en",NAME="English",DEFAULT=YES';
  const FRENCH = createRendition(
    'fr',
    'NAME="Version d\'origine",LANGUAGE="FR"',
  );
  const DESCRIPTION =
    'LANGUAGE="en",NAME="AD",CHARACTERISTICS="public.accessibility.describes-video"';

  test('embedded audio comes from the smallest variant', async () => {
    const clip = await lookUpStream([
      createVariant('high', '640x360', { bandwidth: 800_000 }),
      createVariant('low', '256x144', { bandwidth: 400_000 }),
    ]);

    expect(findOption(clip, 'MP3')).toMatchObject({
      streamUrl: getUrl('low'),
      audioSource: 'embedded',
      downloadBytes: 5e6,
      estBytes: 2.4e6,
      bitrateKbps: 192,
    });
  });

  test('a separate rendition is combined with video and downloaded alone for audio', async () => {
    const clip = await lookUpStream([createRendition('en', ENGLISH), VARIANT]);

    expect(clip.options[0].audioSource).toBe('separate');
    expect(clip.options.map(option => selectStreamUrls(option, null))).toEqual([
      { mainUrl: getUrl('v'), audioUrl: getUrl('en') },
      { mainUrl: getUrl('en'), audioUrl: null },
      { mainUrl: getUrl('en'), audioUrl: null },
    ]);
    expect(clip.audioLanguages).toEqual([]);
  });

  test.each([
    [
      'the default language',
      [FRENCH, createRendition('expected', ENGLISH), VARIANT],
    ],
    [
      'the rendition that is not a description',
      [
        createRendition('ad', DESCRIPTION),
        createRendition('expected', 'LANGUAGE="en",NAME="en"'),
        VARIANT,
      ],
    ],
    [
      'the AAC group',
      [
        createRendition('ac3', ENGLISH, 'b'),
        createRendition('expected', ENGLISH),
        createVariant('v', '1280x720', {
          audio: 'b',
          codecs: 'avc1.1,ac-3',
          bandwidth: 2e6,
        }),
        VARIANT,
      ],
    ],
    [
      'the group of the higher variants',
      [
        createRendition('low', ENGLISH),
        createRendition('expected', ENGLISH, 'b'),
        VARIANT,
        createVariant('w', '1920x1080', { audio: 'b', bandwidth: 2e6 }),
      ],
    ],
    [
      'an audio-only variant when the video has none',
      [
        createVariant('v', '1280x720', { codecs: 'avc1.1' }),
        createVariant('expected', null, { codecs: 'mp4a.40.2' }),
      ],
    ],
  ])('video is combined with %s', async (_, lines) => {
    const option = findOption(await lookUpStream(lines), '720p MP4');

    expect(selectStreamUrls(option, null).audioUrl).toBe(getUrl('expected'));
  });

  test('languages are listed default first, without descriptions', async () => {
    const clip = await lookUpStream([
      FRENCH,
      createRendition('ad', DESCRIPTION),
      createRendition('en', ENGLISH),
      VARIANT,
    ]);

    expect(clip.audioLanguages).toEqual([
      { id: 'en', name: 'English' },
      { id: 'fr', name: "Version d'origine" },
    ]);
  });

  test('embedded default audio needs no second playlist, and another language does', async () => {
    const clip = await lookUpStream([
      createRendition(null, ENGLISH),
      FRENCH,
      VARIANT,
    ]);

    expect(clip.audioLanguages.map(({ id }) => id)).toEqual(['en', 'fr']);
    expect(selectStreamUrls(clip.options[0], null).audioUrl).toBeNull();
    expect(selectStreamUrls(clip.options[0], 'fr').audioUrl).toBe(getUrl('fr'));
    expect(selectStreamUrls(findOption(clip, 'MP3'), 'fr').mainUrl).toBe(
      getUrl('fr'),
    );
  });

  test('a rendition without a language does not displace the default', async () => {
    const clip = await lookUpStream([
      createRendition('other', 'NAME="Commentary"'),
      createRendition('en', ENGLISH),
      VARIANT,
    ]);

    expect(selectStreamUrls(clip.options[0], null).audioUrl).toBe(getUrl('en'));
  });

  test('an audio-only stream offers MP3 and M4A alone', async () => {
    const clip = await lookUpStream([
      createVariant('audio', null, { codecs: 'mp4a.40.2' }),
    ]);

    expect(getLabels(clip)).toEqual(['MP3', 'M4A']);
    expect(clip).toMatchObject({ durationSec: 100, aspectRatio: null });
  });
});
