import fc from 'fast-check';
import {
  captureErrorCode,
  createHarness,
  createMediaPlaylist,
  createMetaTag,
  createPage,
  createPlaylist,
  FILE_URL,
  findOption,
  getLabels,
  lookUp,
  ORIGIN,
  PAGE_URL,
  PLAYLIST_URL,
} from '../../unit/lookup/lookupHarness';
import { assertClipOrTypedError } from '../../unit/lookup/lookupProperty';
import {
  createMediaFiles,
  growMediaData,
  growMovieBox,
  rotateQuarterTurn,
} from './mediaFixtures';

const ALL_LABELS = ['480p MP4', 'MP3', 'M4A'];
const AUDIO_LABELS = ['MP3', 'M4A'];
const KEY = '0'.repeat(32);
const LATENCY_MS = 1000;

const files = createMediaFiles([
  '-c copy -movflags +faststart faststart.mp4',
  '-c copy -movflags frag_keyframe+empty_moov fragmented.mp4',
  '-c copy -an silent.mp4',
  '-c copy -aspect 8:3 anamorphic.mp4',
  '-c:a copy -c:v libx265 -x265-params log-level=none -preset ultrafast -tag:v hev1 hev1.mp4',
  `-c copy -encryption_scheme cenc-aes-ctr -encryption_key ${KEY} -encryption_kid ${KEY} encrypted.mp4`,
  '-c copy clip.mov',
  '-c copy clip.mkv',
  '-c copy clip.ts',
  '-c copy -an silent.ts',
  '-c copy -vn audio.ts',
  '-c:v libvpx -deadline realtime clip.webm',
  '-c copy -vn audio.m4a',
  '-map 0:a -map 0:v -c:a copy -c:v mjpeg -filter:v trim=end_frame=1 -disposition:v attached_pic cover.m4a',
  '-c copy -vn audio.aac',
  'audio.mp3',
  'audio.flac',
  'audio.wav',
  '-vn audio.ogg',
]);

function lookUpBytes(body) {
  return lookUp({
    [`${ORIGIN}/download`]: { contentType: 'application/octet-stream', body },
  });
}

function lookUpSegment(name, ...tags) {
  return lookUp({
    [PLAYLIST_URL]: createMediaPlaylist(
      ...tags,
      '#EXTINF:2,',
      name,
      '#EXTINF:6,',
      name,
    ),
    ...Object.fromEntries(
      Object.entries(files).map(([key, body]) => [`${ORIGIN}/${key}`, body]),
    ),
  });
}

describe('a direct file without a content type or an extension', () => {
  test.each([
    ['source.mp4', ALL_LABELS, 2, ['480p MP4']],
    ['faststart.mp4', ALL_LABELS, 2, ['480p MP4']],
    ['anamorphic.mp4', ALL_LABELS, 2, ['480p MP4']],
    ['silent.mp4', ['480p MP4'], 2, ['480p MP4']],
    ['fragmented.mp4', ALL_LABELS, null, []],
    ['hev1.mp4', ALL_LABELS, 2, []],
    ['clip.mov', ALL_LABELS, 2, []],
    ['clip.mkv', ALL_LABELS, 2, []],
    ['clip.ts', ALL_LABELS, null, []],
    ['silent.ts', ['480p MP4'], null, []],
    ['clip.webm', ['480p WebM', ...AUDIO_LABELS], 2, ['480p WebM']],
    ['audio.m4a', AUDIO_LABELS, 2, ['M4A']],
    ['cover.m4a', AUDIO_LABELS, 2, ['M4A']],
    ['audio.mp3', AUDIO_LABELS, 2, ['MP3']],
    ['audio.flac', AUDIO_LABELS, 2, []],
    ['audio.wav', AUDIO_LABELS, 2, []],
    ['audio.aac', AUDIO_LABELS, null, []],
    ['audio.ogg', AUDIO_LABELS, null, []],
  ])(
    '%s offers %j, lasts %s s and needs no processing for %j',
    async (name, labels, durationSec, copiedLabels) => {
      const clip = await lookUpBytes(files[name]);

      expect(getLabels(clip)).toEqual(labels);
      expect(clip.durationSec).toBe(durationSec);
      expect(
        labels.filter(label => !findOption(clip, label).file.needsProcessing),
      ).toEqual(copiedLabels);
    },
  );

  test('has the exact size for video, and an estimate for extracted audio', async () => {
    const { length } = files['source.mp4'];

    expect((await lookUpBytes(files['source.mp4'])).options).toMatchObject([
      {
        estBytes: length,
        audioSource: 'embedded',
        file: { byteLength: length },
      },
      { estBytes: 48_000, downloadBytes: length, bitrateKbps: 192 },
      { downloadBytes: length, bitrateKbps: null },
    ]);
  });

  test('is portrait when its track is rotated', async () => {
    const clip = await lookUpBytes(rotateQuarterTurn(files['source.mp4']));

    expect(getLabels(clip)).toEqual(ALL_LABELS);
    expect(clip.aspectRatio).toBeCloseTo(480 / 854);
  });

  test('is refused when a track is encrypted', async () => {
    expect(await captureErrorCode(lookUpBytes(files['encrypted.mp4']))).toBe(
      'protected',
    );
  });

  test('gives a clip or a typed error after any corruption', async () => {
    const edits = fc.array(fc.tuple(fc.nat(1500), fc.nat(255)), {
      maxLength: 20,
    });
    const names = fc.constantFrom(
      'faststart.mp4',
      'fragmented.mp4',
      'clip.webm',
      'clip.ts',
      'audio.mp3',
    );

    await assertClipOrTypedError(
      fc
        .tuple(names, edits, fc.nat(30_000))
        .map(([name, byteEdits, length]) => {
          const bytes = files[name].slice(0, length);
          byteEdits.forEach(([offset, value]) => (bytes[offset] = value));
          return { [FILE_URL]: bytes };
        }),
      200,
    );
  });
});

test.each([
  ['has the wrong content type', FILE_URL, { contentType: 'text/html' }],
  ['has the extension of a playlist', PLAYLIST_URL, {}],
  [
    'comes from a server that ignores Range',
    FILE_URL,
    { acceptsRanges: false },
  ],
  ['comes from a server that caps ranges', FILE_URL, { maxRangeLength: 1000 }],
])('reads an MP4 that %s', async (_, url, resource) => {
  expect(
    getLabels(
      await lookUp({ [url]: { ...resource, body: files['source.mp4'] } }),
    ),
  ).toEqual(ALL_LABELS);
});

describe('a media playlist', () => {
  test.each([
    ['clip.ts', ALL_LABELS],
    ['silent.ts', ['480p MP4']],
    ['audio.ts', AUDIO_LABELS],
    ['audio.aac', AUDIO_LABELS],
  ])('of %s segments offers %j', async (name, labels) => {
    expect(getLabels(await lookUpSegment(name))).toEqual(labels);
  });

  test('takes its size from the first segment', async () => {
    expect((await lookUpSegment('clip.ts')).options[0].estBytes).toBe(
      4 * files['clip.ts'].length,
    );
  });

  test('takes its tracks from the init segment', async () => {
    expect(
      getLabels(
        await lookUpSegment('1.m4s', '#EXT-X-MAP:URI="fragmented.mp4"'),
      ),
    ).toEqual(ALL_LABELS);
  });

  test('is refused when the init segment has an encrypted track', async () => {
    expect(
      await captureErrorCode(
        lookUpSegment('1.m4s', '#EXT-X-MAP:URI="encrypted.mp4"'),
      ),
    ).toBe('protected');
  });
});

describe('sequential requests', () => {
  const largeFile = growMediaData(growMovieBox(files['source.mp4'], 3e6), 5e9);
  const longHtml =
    createMetaTag('og:video', FILE_URL) + '<p>text</p>'.repeat(20_000);
  const variantNames = ['a', 'b', 'c'];
  const stream = {
    [PLAYLIST_URL]: createPlaylist(
      ...variantNames.map(
        name => `#EXT-X-STREAM-INF:BANDWIDTH=1\n${name}.m3u8`,
      ),
    ),
    ...Object.fromEntries(
      variantNames.map(name => [
        `${ORIGIN}/${name}.m3u8`,
        createMediaPlaylist('#EXTINF:2,', '1.ts'),
      ]),
    ),
    [`${ORIGIN}/1.ts`]: files['clip.ts'],
  };

  afterEach(() => jest.useRealTimers());

  test.each([
    [
      'a file with a leading moov box',
      1,
      { [FILE_URL]: { body: files['faststart.mp4'], byteLength: 5e9 } },
    ],
    [
      'a fragmented file',
      1,
      { [FILE_URL]: { body: files['fragmented.mp4'], byteLength: 5e9 } },
    ],
    ['a 5 GB file with a trailing 3 MB moov box', 2, { [FILE_URL]: largeFile }],
    [
      'a long page with that file',
      3,
      { [PAGE_URL]: createPage(longHtml), [FILE_URL]: largeFile },
    ],
    ['a stream that declares no resolutions', 3, stream],
  ])('%s takes %d', async (_, expectedCount, resources) => {
    jest.useFakeTimers();
    const harness = createHarness(resources, { latencyMs: LATENCY_MS });
    const startTime = Date.now();

    const pendingClip = harness.lookUp();
    await jest.advanceTimersByTimeAsync(10 * LATENCY_MS);
    const clip = await pendingClip;

    expect(getLabels(clip)).toEqual(ALL_LABELS);
    expect(Date.parse(clip.fetchedAt) - startTime).toBe(
      expectedCount * LATENCY_MS,
    );
    expect(harness.httpClient.getReceivedBytes()).toBeLessThan(4e6);
  });
});
