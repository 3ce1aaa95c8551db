import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { probeMedia } from '../../support/probeMedia';
import {
  detectMarkers,
  expectNear,
  expectSynchronizedVideo,
  listCodecs,
} from './mediaAssertions';
import {
  createDirectory,
  createFileInput,
  generateFile,
  H264_ARGUMENTS,
  HEVC_ARGUMENTS,
  SYNC_TOLERANCE_SEC,
  transcodeInput,
  transcoder,
  VP9_ARGUMENTS,
} from './mediaFixtures';

const TRIM_RANGE = { startSec: 3.2, endSec: 7 };

function listTopLevelBoxes(path) {
  const bytes = readFileSync(path);
  const boxTypes = [];
  for (
    let offset = 0;
    offset < bytes.length;
    offset += bytes.readUInt32BE(offset)
  ) {
    boxTypes.push(bytes.toString('latin1', offset + 4, offset + 8));
  }
  return boxTypes;
}

async function transcodeGeneratedFile(name, outputArguments, overrides) {
  return transcodeInput(
    createFileInput(await generateFile(name, outputArguments)),
    overrides,
  );
}

test.each([
  ['video.ts', `${H264_ARGUMENTS} -c:a aac`, 'h264'],
  [
    'fragmented.mp4',
    `${H264_ARGUMENTS} -movflags frag_keyframe+delay_moov`,
    'h264',
  ],
  ['pcm.mov', `${H264_ARGUMENTS} -c:a pcm_s16le`, 'h264'],
  ['vorbis.mkv', `${H264_ARGUMENTS} -c:a libvorbis`, 'h264'],
  ['vp8.mkv', '-c:v libvpx -deadline realtime -c:a libopus', 'mpeg4'],
  ['video.flv', `${H264_ARGUMENTS} -c:a aac`, 'h264'],
  ['video.avi', '-c:v mpeg4 -c:a pcm_s16le', 'mpeg4'],
])(
  'remuxes %s to a seekable, non-fragmented MP4',
  async (name, outputArguments, videoCodec) => {
    const outputPath = await transcodeGeneratedFile(name, outputArguments);

    expect(listTopLevelBoxes(outputPath)).toEqual([
      'ftyp',
      'moov',
      'free',
      'mdat',
    ]);
    expect(await listCodecs(outputPath)).toEqual([videoCodec, 'aac']);
    await expectSynchronizedVideo(outputPath, 8, [5]);
  },
);

test('tags HEVC as hvc1', async () => {
  const outputPath = await transcodeGeneratedFile('video.mkv', HEVC_ARGUMENTS);

  expect((await probeMedia(outputPath)).streams[0].codec_tag_string).toBe(
    'hvc1',
  );
});

test.each(['video.mp4', 'video.mkv', 'video.ts'])(
  'trims %s between keyframes without re-encoding',
  async name => {
    const outputPath = await transcodeGeneratedFile(
      name,
      `${H264_ARGUMENTS} -c:a aac`,
      { trimRange: TRIM_RANGE },
    );

    expect(await listCodecs(outputPath)).toEqual(['h264', 'aac']);
    await expectSynchronizedVideo(outputPath, 3.8, [1.8]);
  },
);

test('ends a trim at the end of the file', async () => {
  const outputPath = await transcodeGeneratedFile('video.mp4', H264_ARGUMENTS, {
    trimRange: { startSec: 3, endSec: 60 },
  });

  await expectSynchronizedVideo(outputPath, 5, [2]);
});

test('starts a trimmed WebM at the preceding keyframe', async () => {
  const outputPath = await transcodeGeneratedFile('video.webm', VP9_ARGUMENTS, {
    container: 'webm',
    trimRange: TRIM_RANGE,
  });

  const { durationSec, flashTimes, beepTimes } =
    await detectMarkers(outputPath);
  expect(await listCodecs(outputPath)).toEqual(['vp9', 'opus']);
  expectNear(durationSec, 5, 0.25);
  expectNear(beepTimes[0], flashTimes[0], SYNC_TOLERANCE_SEC);
});

describe('extractThumbnail', () => {
  test.each([2, 0.5])(
    'writes a JPEG frame of a %f s video',
    async durationSec => {
      const videoPath = await generateFile('video.mp4', H264_ARGUMENTS, {
        durationSec,
        size: '800x400',
      });
      const outputPath = join(createDirectory(), 'thumbnail.jpg');

      await transcoder.extractThumbnail(videoPath, outputPath);

      expect((await probeMedia(outputPath)).streams).toMatchObject([
        { codec_name: 'mjpeg', width: 640, height: 320 },
      ]);
    },
  );

  test('leaves no file when the input has no video', async () => {
    const audioPath = await generateFile('audio.m4a', '-vn');
    const outputPath = join(createDirectory(), 'thumbnail.jpg');

    await expect(
      transcoder.extractThumbnail(audioPath, outputPath),
    ).rejects.toMatchObject({ errorCode: 'processing_failed' });
    expect(existsSync(outputPath)).toBe(false);
  });
});
