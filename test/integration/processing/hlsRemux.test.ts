import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { probeMedia } from '../../support/probeMedia';
import {
  expectAudio,
  expectSynchronizedVideo,
  listCodecs,
} from './mediaAssertions';
import {
  createDirectory,
  createHlsInput,
  executeFfmpeg,
  generateFile,
  generateSeparateTracks,
  generateTrack,
  H264_ARGUMENTS,
  HEVC_ARGUMENTS,
  joinTracks,
  mapSegments,
  rootDirectory,
  sliceTrack,
  transcodeInput,
} from './mediaFixtures';
import { convertToPackedAudio } from './packedAudio';

const tracks = {};
const separateTracks = {};

beforeAll(async () => {
  [tracks.mpegts, tracks.fmp4, separateTracks.mpegts, separateTracks.fmp4] =
    await Promise.all([
      generateTrack(),
      generateTrack({ segmentType: 'fmp4' }),
      generateSeparateTracks(),
      generateSeparateTracks({ segmentType: 'fmp4' }),
    ]);
  separateTracks.packed = {
    mainTrack: separateTracks.mpegts.mainTrack,
    audioTrack: await convertToPackedAudio(separateTracks.mpegts.audioTrack),
  };
});

function transcodeTrack(mainTrack, overrides) {
  return transcodeInput(createHlsInput(mainTrack), overrides);
}

function replaceWithGap(track, gapIndex) {
  return mapSegments(track, (segment, index) =>
    index === gapIndex ? { ...segment, path: null } : segment,
  );
}

describe.each(['mpegts', 'fmp4'])('%s segments', segmentType => {
  test('are remuxed in sync', async () => {
    await expectSynchronizedVideo(
      await transcodeTrack(tracks[segmentType]),
      8,
      [5],
    );
  });

  test('keep their timeline across a gap', async () => {
    const outputPath = await transcodeTrack(
      replaceWithGap(tracks[segmentType], 1),
    );

    await expectSynchronizedVideo(outputPath, 8, [5]);
  });

  test('are trimmed between keyframes', async () => {
    const outputPath = await transcodeTrack(
      sliceTrack(tracks[segmentType], 1),
      {
        trimRange: { startSec: 3.2, endSec: 7 },
      },
    );

    await expectSynchronizedVideo(outputPath, 3.8, [1.8]);
  });
});

describe.each(['mpegts', 'fmp4', 'packed'])(
  'separate %s audio',
  segmentType => {
    test('is combined in sync', async () => {
      const { mainTrack, audioTrack } = separateTracks[segmentType];

      const outputPath = await transcodeInput(
        createHlsInput(mainTrack, audioTrack),
      );

      await expectSynchronizedVideo(outputPath, 8, [5]);
    });

    test('stays in sync across a discontinuity', async () => {
      const { mainTrack, audioTrack } = separateTracks[segmentType];

      const outputPath = await transcodeInput(
        createHlsInput(
          joinTracks(mainTrack, mainTrack),
          joinTracks(audioTrack, audioTrack),
        ),
      );

      await expectSynchronizedVideo(outputPath, 16, [5, 13]);
    });

    test.each([
      [2, 1],
      [1, 2],
    ])(
      'is trimmed when the video starts at segment %i and the audio at segment %i',
      async (mainIndex, audioIndex) => {
        const { mainTrack, audioTrack } = separateTracks[segmentType];
        const input = createHlsInput(
          sliceTrack(mainTrack, mainIndex),
          sliceTrack(audioTrack, audioIndex),
        );

        const outputPath = await transcodeInput(input, {
          trimRange: { startSec: 3.99, endSec: 7 },
        });

        await expectSynchronizedVideo(outputPath, 3, [1]);
      },
    );

    test('stays in sync after a gap in the audio only', async () => {
      const { mainTrack, audioTrack } = separateTracks[segmentType];

      const outputPath = await transcodeInput(
        createHlsInput(mainTrack, replaceWithGap(audioTrack, 1)),
      );

      await expectSynchronizedVideo(outputPath, 8, [5]);
    });

    test('keeps its timeline across a gap when saved alone', async () => {
      const outputPath = await transcodeTrack(
        replaceWithGap(separateTracks[segmentType].audioTrack, 1),
        { container: 'mp3' },
      );

      await expectAudio(outputPath, 8, 5);
    });

    test('keeps its timeline across a discontinuity when saved alone', async () => {
      const { audioTrack } = separateTracks[segmentType];

      const outputPath = await transcodeTrack(
        joinTracks(audioTrack, audioTrack),
        { container: 'm4a' },
      );

      await expectAudio(outputPath, 16, 5);
    });

    test('is saved alone as M4A', async () => {
      const outputPath = await transcodeTrack(
        separateTracks[segmentType].audioTrack,
        { container: 'm4a' },
      );

      await expectAudio(outputPath, 8, 5);
    });
  },
);

test('keeps packed audio in sync when gaps follow short segments', async () => {
  const { mainTrack, audioTrack } = await generateSeparateTracks({
    segmentSec: 0.5,
  });
  const packedTrack = await convertToPackedAudio(audioTrack);

  const outputPath = await transcodeInput(
    createHlsInput(
      mainTrack,
      replaceWithGap(replaceWithGap(packedTrack, 1), 3),
    ),
  );

  await expectSynchronizedVideo(outputPath, 8, [5]);
});

test('prefers the separate audio to audio embedded in the video', async () => {
  const { audioTrack } = await generateSeparateTracks({ sampleRate: 32000 });

  const outputPath = await transcodeInput(
    createHlsInput(tracks.mpegts, audioTrack),
  );

  expect((await probeMedia(outputPath)).streams).toMatchObject([
    { codec_name: 'h264' },
    { sample_rate: '32000' },
  ]);
});

test('joins two 10 s segments that each start at timestamp zero into 20 s', async () => {
  const track = await generateTrack({
    durationSec: 10,
    outputArguments: '-c:v libx264 -g 250 -sc_threshold 0',
  });

  const outputPath = await transcodeTrack(joinTracks(track, track));

  expect(track.segments).toHaveLength(1);
  await expectSynchronizedVideo(outputPath, 20, [5, 15]);
});

test('repairs a timestamp reset that the playlist does not mark', async () => {
  const { segments } = tracks.mpegts;

  const outputPath = await transcodeTrack({
    startSec: 0,
    segments: [...segments, ...segments],
  });

  await expectSynchronizedVideo(outputPath, 16, [5, 13]);
});

test('trims across a discontinuity', async () => {
  const outputPath = await transcodeTrack(
    joinTracks(tracks.mpegts, tracks.mpegts),
    {
      trimRange: { startSec: 4.5, endSec: 14 },
    },
  );

  await expectSynchronizedVideo(outputPath, 9.5, [0.5, 8.5]);
});

test('omits a gap at the start', async () => {
  await expectSynchronizedVideo(
    await transcodeTrack(replaceWithGap(tracks.mpegts, 0)),
    6,
    [3],
  );
});

test('fills a gap with silence in an MP3', async () => {
  const outputPath = await transcodeTrack(replaceWithGap(tracks.mpegts, 1), {
    container: 'mp3',
  });

  await expectAudio(outputPath, 8, 5);
});

test.each([1.6, 2.4])(
  'joins %f s segments whose EXTINF is rounded to 2',
  async segmentSec => {
    const track = await generateTrack({
      durationSec: segmentSec * 4,
      outputArguments: `-c:v libx264 -g ${segmentSec * 25} -sc_threshold 0`,
      segmentSec,
    });
    const roundedTrack = mapSegments(track, segment => ({
      ...segment,
      durationSec: 2,
    }));

    const outputPath = await transcodeTrack(
      joinTracks(roundedTrack, roundedTrack),
    );

    await expectSynchronizedVideo(outputPath, segmentSec * 8, [
      5,
      5 + segmentSec * 4,
    ]);
  },
);

test.each([
  ['H.264', H264_ARGUMENTS],
  ['HEVC', HEVC_ARGUMENTS],
])(
  'decodes without errors after a changed %s init segment',
  async (_, outputArguments) => {
    const [smallTrack, largeTrack] = await Promise.all(
      ['64x64', '128x96'].map(size =>
        generateTrack({ segmentType: 'fmp4', outputArguments, size }),
      ),
    );

    const outputPath = await transcodeTrack(joinTracks(smallTrack, largeTrack));

    const { stderr } = await executeFfmpeg(
      '-vf showinfo -an -f null -',
      rootDirectory,
      ['-i', outputPath],
    );
    expect(stderr.match(/ s:128x96 /g)).toHaveLength(200);
    await expectSynchronizedVideo(outputPath, 16, [5, 13]);
  },
);

describe.each([
  ['mpegts', 'fmp4'],
  ['fmp4', 'mpegts'],
])('an %s stream', (segmentType, otherSegmentType) => {
  test.each([
    [
      'its audio stream first',
      { outputArguments: `-map 1 -map 0 ${H264_ARGUMENTS}` },
    ],
    ['another sample rate', { sampleRate: 22050 }],
    ['another segment format', { segmentType: otherSegmentType }],
    [
      'another time scale',
      {
        segmentType: 'fmp4',
        outputArguments: `${H264_ARGUMENTS} -hls_segment_options video_track_timescale=90000`,
      },
    ],
  ])('joins a period that has %s', async (_, trackOptions) => {
    const insertedTrack = await generateTrack({ segmentType, ...trackOptions });

    const outputPath = await transcodeTrack(
      joinTracks(tracks[segmentType], insertedTrack),
    );

    await expectSynchronizedVideo(outputPath, 16, [5, 13]);
  });

  test('keeps the audio that follows a period without any', async () => {
    const silentTrack = await generateTrack({
      segmentType,
      outputArguments: `-an ${H264_ARGUMENTS}`,
      markerSec: 99,
    });

    const outputPath = await transcodeTrack(
      joinTracks(silentTrack, tracks[segmentType]),
    );

    await expectSynchronizedVideo(outputPath, 16, [13]);
  });

  test('converts a short first period to the format of the longest one', async () => {
    const shortTrack = await generateTrack({
      segmentType: otherSegmentType,
      sampleRate: 22050,
      durationSec: 2,
      markerSec: 1,
    });

    const outputPath = await transcodeTrack(
      joinTracks(shortTrack, tracks[segmentType]),
    );

    expect(
      readdirSync(dirname(outputPath)).filter(name =>
        /\.(mp4|mpegts)$/.test(name),
      ),
    ).toEqual([expect.stringMatching(/^period-0/)]);
    await expectSynchronizedVideo(outputPath, 10, [1, 7]);
  });
});

test('tags HEVC as hvc1', async () => {
  const outputPath = await transcodeTrack(
    await generateTrack({ outputArguments: HEVC_ARGUMENTS }),
  );

  expect((await probeMedia(outputPath)).streams[0].codec_tag_string).toBe(
    'hvc1',
  );
});

test('saves a silent stream when no audio is expected', async () => {
  const outputPath = await transcodeTrack(separateTracks.mpegts.mainTrack, {
    expectsAudio: false,
  });

  expect(await listCodecs(outputPath)).toEqual(['h264']);
});

test.each(['mp3', 'm4a'])('trims a muxed stream to %s', async container => {
  const outputPath = await transcodeTrack(sliceTrack(tracks.mpegts, 1), {
    container,
    trimRange: { startSec: 3.2, endSec: 7 },
  });

  await expectAudio(outputPath, 3.8, 1.8);
});

test('remuxes byte ranges of one fragmented file', async () => {
  const playlistPath = await generateFile(
    'index.m3u8',
    `${H264_ARGUMENTS} -hls_time 2 -hls_playlist_type vod -hls_segment_type fmp4 -hls_flags single_file`,
  );
  const bytes = readFileSync(playlistPath.replace(/m3u8$/, 'm4s'));
  const ranges = readFileSync(playlistPath, 'utf8').matchAll(/(\d+)@(\d+)/g);
  const [initPath, ...paths] = [...ranges].map(([, length, offset]) => {
    const path = join(createDirectory(), 'range.ts');
    writeFileSync(
      path,
      bytes.subarray(Number(offset), Number(offset) + Number(length)),
    );
    return path;
  });

  const outputPath = await transcodeTrack(
    mapSegments(tracks.fmp4, (segment, index) => ({
      ...segment,
      initPath,
      path: paths[index],
    })),
  );

  await expectSynchronizedVideo(outputPath, 8, [5]);
});

test('remuxes across the 33-bit wrap of MPEG-TS timestamps', async () => {
  const track = await generateTrack({
    outputArguments: `${H264_ARGUMENTS} -output_ts_offset 95439`,
  });

  await expectSynchronizedVideo(await transcodeTrack(track), 8, [5]);
});

test('does not accumulate audio delay over many discontinuities', async () => {
  const track = await generateTrack({ durationSec: 2, markerSec: 1 });
  const markerTimes = Array.from({ length: 12 }, (_, index) => 1 + 2 * index);

  const outputPath = await transcodeTrack(
    joinTracks(...markerTimes.map(() => track)),
  );

  await expectSynchronizedVideo(outputPath, 24, markerTimes);
});
