import { existsSync, symlinkSync } from 'node:fs';
import { createTranscoder } from '../../../src/services/processing/createTranscoder';
import { expectSynchronizedVideo } from './mediaAssertions';
import {
  createFileInput,
  createHlsInput,
  createRequest,
  ffmpegRunner,
  fileSystem,
  generateFile,
  generateTrack,
  H264_ARGUMENTS,
  transcodeInput,
} from './mediaFixtures';

let fileInput;

beforeAll(async () => {
  fileInput = createFileInput(await generateFile('video.mp4', H264_ARGUMENTS));
});

/** Reads the input at four times real time, so that FFmpeg reports progress before it finishes. */
const THROTTLE_ARGUMENTS = ['-readrate', '4'];

function createPrefixedTranscoder(prefixArguments) {
  const executeCommand = command =>
    ffmpegRunner.executeCommand({
      ...command,
      commandArguments: [...prefixArguments, ...command.commandArguments],
    });
  return createTranscoder({ ...ffmpegRunner, executeCommand }, fileSystem);
}

test('reports increasing progress that ends at 1', async () => {
  const fractions = [];
  const request = createRequest(createHlsInput(await generateTrack()), {
    onProgress: fraction => fractions.push(fraction),
  });

  await createPrefixedTranscoder(THROTTLE_ARGUMENTS).transcode(request);

  expect(fractions.length).toBeGreaterThan(1);
  expect(fractions).toEqual([...new Set(fractions)].sort());
  expect(fractions.at(-1)).toBe(1);
});

test('removes the output when the signal aborts a running conversion', async () => {
  const controller = new AbortController();
  const request = createRequest(fileInput, {
    container: 'mp3',
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(
    createPrefixedTranscoder(THROTTLE_ARGUMENTS).transcode(request),
  ).rejects.toMatchObject({ errorCode: 'aborted' });
  expect(existsSync(request.outputPath)).toBe(false);
});

test('rejects when the signal is already aborted', async () => {
  await expect(
    transcodeInput(fileInput, { signal: AbortSignal.abort() }),
  ).rejects.toMatchObject({ errorCode: 'aborted' });
});

// Every write to /dev/full fails with ENOSPC. Only Linux has it.
const testOnLinux = process.platform === 'linux' ? test : test.skip;

testOnLinux("reports FFmpeg's write to a full disk", async () => {
  const request = createRequest(fileInput);
  symlinkSync('/dev/full', request.outputPath);

  await expect(
    createTranscoder(ffmpegRunner, fileSystem).transcode(request),
  ).rejects.toMatchObject({ errorCode: 'not_enough_storage' });
});

test.each([
  [0, 'not_enough_storage'],
  [1e9, 'processing_failed'],
])(
  'with %i free bytes, an FFmpeg failure without a log is %s',
  async (freeBytes, errorCode) => {
    const failingTranscoder = createTranscoder(
      {
        ...ffmpegRunner,
        executeCommand: async () => ({ exitCode: 1, output: '' }),
      },
      { ...fileSystem, getFreeBytes: async () => freeBytes },
    );

    await expect(
      failingTranscoder.transcode(createRequest(fileInput)),
    ).rejects.toMatchObject({ errorCode });
  },
);

test('runs FFmpeg once for a valid stream', async () => {
  const executeCommand = jest.fn(ffmpegRunner.executeCommand);
  const request = createRequest(createHlsInput(await generateTrack()));

  await createTranscoder(
    { ...ffmpegRunner, executeCommand },
    fileSystem,
  ).transcode(request);

  expect(executeCommand).toHaveBeenCalledTimes(1);
});

test("ignores a -copyts that FFmpegKit keeps from its thread's previous command", async () => {
  const request = createRequest(createHlsInput(await generateTrack()));

  await createPrefixedTranscoder(['-copyts']).transcode(request);

  await expectSynchronizedVideo(request.outputPath, 8, [5]);
});
