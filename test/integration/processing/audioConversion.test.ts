import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { probeMedia } from '../../support/probeMedia';
import { expectAudio, listCodecs } from './mediaAssertions';
import {
  createDirectory,
  createFileInput,
  createHlsInput,
  executeFfmpeg,
  generateFile,
  generateTrack,
  H264_ARGUMENTS,
  rootDirectory,
  transcodeInput,
} from './mediaFixtures';

let videoInput;
let mp3Input;
let shortInput;

beforeAll(async () => {
  videoInput = createFileInput(await generateFile('video.mp4', H264_ARGUMENTS));
  mp3Input = createFileInput(
    await generateFile('audio.mp3', '-vn -b:a 64k -metadata title=Old'),
  );
  shortInput = createFileInput(
    await generateFile('short.mp4', `${H264_ARGUMENTS} -metadata title=Old`, {
      durationSec: 1,
    }),
  );
});

async function hashAudioPackets(path) {
  const { stdout } = await executeFfmpeg(
    '-map 0:a -c copy -f md5 -',
    rootDirectory,
    ['-i', path],
  );
  return stdout;
}

/** The stored thumbnail has this name whatever its format. */
function writeCover(content) {
  const path = join(createDirectory(), 'thumbnail.jpg');
  writeFileSync(path, content);
  return path;
}

async function generateCover(name) {
  return writeCover(
    readFileSync(
      await generateFile(name, '-an -frames:v 1', { durationSec: 1 }),
    ),
  );
}

test('copies AAC into an M4A', async () => {
  const outputPath = await transcodeInput(videoInput, { container: 'm4a' });

  expect(await hashAudioPackets(outputPath)).toBe(
    await hashAudioPackets(videoInput.path),
  );
});

test('copies MP3 into an MP3', async () => {
  const outputPath = await transcodeInput(mp3Input, { container: 'mp3' });

  expect(await hashAudioPackets(outputPath)).toBe(
    await hashAudioPackets(mp3Input.path),
  );
});

test('encodes other audio as AAC at 192 kbps', async () => {
  const directory = createDirectory();
  await executeFfmpeg('-f lavfi -i anoisesrc=d=4:seed=1 noise.flac', directory);

  const outputPath = await transcodeInput(
    createFileInput(join(directory, 'noise.flac')),
    { container: 'm4a' },
  );

  const [stream] = (await probeMedia(outputPath)).streams;
  expect(stream.codec_name).toBe('aac');
  expect(stream.bit_rate / 192_000).toBeCloseTo(1, 1);
});

test.each([
  ['8 kHz mono', '-ar 8000'],
  ['5.1', '-ac 6'],
])('encodes %s audio as stereo MP3 at 192 kbps', async (_, outputArguments) => {
  const input = createFileInput(
    await generateFile('audio.wav', outputArguments, { durationSec: 1 }),
  );

  const { streams } = await probeMedia(
    await transcodeInput(input, { container: 'mp3' }),
  );

  expect(streams).toMatchObject([
    { codec_name: 'mp3', bit_rate: '192000', channels: 2 },
  ]);
});

describe.each([
  ['mp3', 'mp3'],
  ['m4a', 'aac'],
])('%s', (container, audioCodec) => {
  const trimRange = { startSec: 3.2, endSec: 7 };

  test.each(['-i', 'a=b; c\nd', `"It's" 100% \\ $HOME`, '海 🌊 Été'])(
    'stores the title %j',
    async title => {
      const outputPath = await transcodeInput(shortInput, { container, title });

      expect((await probeMedia(outputPath)).format.tags.title).toBe(title);
    },
  );

  test.each(['cover.jpg', 'cover.png', 'cover.webp'])(
    'embeds %s',
    async name => {
      const outputPath = await transcodeInput(shortInput, {
        container,
        coverPath: await generateCover(name),
      });

      expect((await probeMedia(outputPath)).streams).toMatchObject([
        { codec_name: audioCodec },
        { codec_name: 'mjpeg', width: 64, disposition: { attached_pic: 1 } },
      ]);
    },
  );

  test.each([
    ['missing', () => join(createDirectory(), 'thumbnail.jpg')],
    ['HTML', () => writeCover('<html>Forbidden</html>')],
    [
      'truncated',
      async () =>
        writeCover(
          readFileSync(await generateCover('cover.jpg')).subarray(0, 40),
        ),
    ],
  ])('omits a cover that is %s', async (_, createCover) => {
    const outputPath = await transcodeInput(shortInput, {
      container,
      coverPath: await createCover(),
    });

    expect(await listCodecs(outputPath)).toEqual([audioCodec]);
  });

  test.each([
    ['a video', () => videoInput],
    ['an MP3', () => mp3Input],
    ['HLS', async () => createHlsInput(await generateTrack())],
  ])('is trimmed from %s and keeps its cover', async (_, createInput) => {
    const coverPath = await generateCover('cover.jpg');

    const outputPath = await transcodeInput(await createInput(), {
      container,
      trimRange,
      coverPath,
    });

    expect(await listCodecs(outputPath)).toEqual([audioCodec, 'mjpeg']);
    await expectAudio(outputPath, 3.8, 1.8);
  });
});

test('converts an audio track that is shorter than its video', async () => {
  const path = await generateFile(
    'video.mkv',
    `${H264_ARGUMENTS} -af atrim=0:6`,
  );

  await expectAudio(
    await transcodeInput(createFileInput(path), { container: 'mp3' }),
    6,
    5,
  );
});
