import { createPlaylistCache } from '../../../src/services/lookup/hls/playlistCache';
import {
  captureErrorCode,
  createHarness,
  createLongPlaylist,
  createMediaPlaylist,
  createPlaylist,
  getLabels,
  lookUp,
  ORIGIN,
  PLAYLIST_URL,
} from './lookupHarness';

const SEGMENT = ['#EXTINF:10,', '1.ts'];
const PLAYLIST = createMediaPlaylist(...SEGMENT);
const LIVE_HEADER = '#EXT-X-TARGETDURATION:10';

function readSegments(playlist) {
  return createHarness({ [PLAYLIST_URL]: playlist }).readSegments(PLAYLIST_URL);
}

// A frozen clock keeps the lookup timeout out of reach on a busy machine.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['CRLF', PLAYLIST.replaceAll('\n', '\r\n')],
  ['CR', PLAYLIST.replaceAll('\n', '\r')],
  ['a byte order mark', `\ufeff${PLAYLIST}`],
  ['indentation and blank lines', PLAYLIST.replaceAll('\n', ' \n\n\t')],
  ['a leading comment', `\n# Generated\n${PLAYLIST}`],
  ['no final line break', PLAYLIST.trim()],
  ['a title that is not ASCII', PLAYLIST.replace('10,', '10,Été 動画')],
  ['no comma after the duration', PLAYLIST.replace('10,', '10')],
  [
    'a key of METHOD=NONE',
    createMediaPlaylist('#EXT-X-KEY:METHOD=NONE', ...SEGMENT),
  ],
  [
    'type VOD and no end tag',
    createPlaylist('#EXT-X-PLAYLIST-TYPE:VOD', ...SEGMENT),
  ],
  [
    'tags after the last segment',
    createMediaPlaylist(...SEGMENT, '#EXT-X-DISCONTINUITY'),
  ],
])('reads a playlist with %s', async (_, playlist) => {
  expect(await readSegments(playlist)).toMatchObject([
    { url: `${ORIGIN}/1.ts`, durationSec: 10 },
  ]);
});

test.each(['audio/mpegurl', 'Application/X-MpegURL', 'text/html', 'video/mp4'])(
  'recognizes a playlist that is served as %s without an extension',
  async contentType => {
    const clip = await lookUp({
      [`${ORIGIN}/v`]: { contentType, body: PLAYLIST },
    });

    expect(getLabels(clip)).toEqual(['Original MP4', 'MP3', 'M4A']);
    expect(clip.options[0]).toMatchObject({
      delivery: 'hls',
      audioSource: null,
    });
  },
);

test.each([
  [
    'a key after a clear segment',
    createMediaPlaylist(
      ...SEGMENT,
      '#EXT-X-KEY:URI="k?METHOD=NONE",METHOD=SAMPLE-AES',
      ...SEGMENT,
    ),
    'protected',
  ],
  [
    'a key in a live stream',
    createPlaylist(
      LIVE_HEADER,
      '#EXT-X-KEY:METHOD=AES-128,URI="k"',
      ...SEGMENT,
    ),
    'protected',
  ],
  ['no end tag', createPlaylist(LIVE_HEADER, ...SEGMENT), 'live_stream'],
  [
    'an unfinished event',
    createPlaylist(LIVE_HEADER, '#EXT-X-PLAYLIST-TYPE:EVENT', ...SEGMENT),
    'live_stream',
  ],
  [
    'I-frames only',
    createMediaPlaylist('#EXT-X-I-FRAMES-ONLY', ...SEGMENT),
    'no_video_found',
  ],
  ['no segment', createMediaPlaylist(), 'no_video_found'],
  [
    'an undefined byte offset',
    createMediaPlaylist(...SEGMENT, '#EXT-X-BYTERANGE:5', '2.ts'),
    'no_video_found',
  ],
])(
  'refuses a playlist with %s after one request',
  async (_, playlist, errorCode) => {
    const harness = createHarness({ [PLAYLIST_URL]: playlist });

    expect(await captureErrorCode(harness.lookUp())).toBe(errorCode);
    expect(harness.httpClient.getRequestedUrls()).toEqual([PLAYLIST_URL]);
  },
);

test('resolves segments against the URL after redirects', async () => {
  const harness = createHarness({
    'https://go.example/v': { redirectUrl: 'https://cdn.example/x/i.m3u8' },
    'https://cdn.example/x/i.m3u8': PLAYLIST,
  });

  await harness.lookUp();

  expect(harness.httpClient.getRequestedUrls()).toEqual([
    'https://go.example/v',
    'https://cdn.example/x/1.ts',
  ]);
});

test('reads all of a playlist that is longer than the first range', async () => {
  const clip = await lookUp({ [`${ORIGIN}/v`]: createLongPlaylist(5000) });

  expect(clip.durationSec).toBe(10_000);
});

test('marks gaps, and does not request them', async () => {
  const harness = createHarness({
    [PLAYLIST_URL]: createMediaPlaylist(
      '#EXT-X-GAP',
      '#EXTINF:1,',
      'gap.ts',
      ...SEGMENT,
    ),
  });

  await harness.lookUp();

  expect(
    (await harness.readSegments(PLAYLIST_URL)).map(({ isGap }) => isGap),
  ).toEqual([true, false]);
  expect(harness.httpClient.getRequestedUrls()).not.toContain(
    `${ORIGIN}/gap.ts`,
  );
});

test('carries byte offsets, the init segment and discontinuities through a long playlist', async () => {
  const lines = Array.from({ length: 500 }, (_, index) => [
    ...(index % 100 === 99 ? ['#EXT-X-DISCONTINUITY'] : []),
    '#EXTINF:1,',
    `#EXT-X-BYTERANGE:10${index === 0 ? '@700' : ''}`,
    'all.mp4',
  ]);

  const segments = await readSegments(
    createMediaPlaylist(
      '#EXT-X-MAP:URI="all.mp4",BYTERANGE="700@0"',
      ...lines.flat(),
    ),
  );

  expect(segments.map(({ byteRange }) => byteRange.offset)).toEqual(
    lines.map((_, index) => 700 + index * 10),
  );
  expect(segments[499].discontinuitySequence).toBe(5);
  expect(segments[499].initSegment).toBe(segments[0].initSegment);
  expect(segments[0].initSegment.byteRange).toEqual({ offset: 0, length: 700 });
});

describe('the playlist that a lookup has read', () => {
  async function lookUpThenResign() {
    const harness = createHarness({ [PLAYLIST_URL]: PLAYLIST });
    await harness.lookUp();
    harness.httpClient.resources[PLAYLIST_URL] = PLAYLIST.replace(
      '1.ts',
      '1.ts?s=2',
    );
    return {
      ...harness,
      readFirstUrl: async () =>
        (await harness.readSegments(PLAYLIST_URL))[0].url,
    };
  }

  test('is reused once', async () => {
    const { readFirstUrl } = await lookUpThenResign();

    expect(await readFirstUrl()).toBe(`${ORIGIN}/1.ts`);
    expect(await readFirstUrl()).toBe(`${ORIGIN}/1.ts?s=2`);
  });

  test('is replaced by a lookup with bypassCache', async () => {
    const harness = await lookUpThenResign();

    await harness.lookUp(PLAYLIST_URL, { bypassCache: true });

    expect(await harness.readFirstUrl()).toBe(`${ORIGIN}/1.ts?s=2`);
  });

  test('expires after a minute', async () => {
    const { readFirstUrl } = await lookUpThenResign();

    await jest.advanceTimersByTimeAsync(60_001);

    expect(await readFirstUrl()).toBe(`${ORIGIN}/1.ts?s=2`);
  });
});

test('the playlist cache evicts its oldest entries past 50,000 segments', () => {
  const cache = createPlaylistCache();
  const urls = ['a', 'b', 'c'];

  urls.forEach(url => cache.storePlaylist({ url, segments: Array(20_000) }));

  expect(urls.filter(url => cache.takePlaylist(url))).toEqual(['b', 'c']);
});

describe('EXT-X-DEFINE', () => {
  const createDefiningPlaylist = attributes =>
    createMediaPlaylist(
      `#EXT-X-DEFINE:${attributes}`,
      '#EXTINF:10,',
      '1.ts?t={$token}',
    );

  test('substitutes a VALUE', async () => {
    const playlist = createDefiningPlaylist('NAME="token",VALUE="abc"');

    expect(await readSegments(playlist)).toMatchObject([
      { url: `${ORIGIN}/1.ts?t=abc` },
    ]);
  });

  test("substitutes a QUERYPARAM from the playlist's URL", async () => {
    const url = `${PLAYLIST_URL}?token=a+b%3D`;
    const harness = createHarness({
      [url]: createDefiningPlaylist('QUERYPARAM="token"'),
    });

    expect(await harness.readSegments(url)).toMatchObject([
      { url: `${ORIGIN}/1.ts?t=a+b=` },
    ]);
  });

  test('refuses a reference to an IMPORT', async () => {
    const playlist = createDefiningPlaylist('IMPORT="token"');

    await expect(readSegments(playlist)).rejects.toThrow(
      'The variable token has no value.',
    );
  });
});
