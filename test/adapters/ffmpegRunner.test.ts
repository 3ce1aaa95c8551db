import { createEmitter } from '../../src/domain/emitter';
import { createFfmpegRunner } from '../../src/infrastructure/ffmpegRunner';
import NativeFfmpeg from '../../src/infrastructure/specs/NativeFfmpeg';

jest.mock('../../src/infrastructure/specs/NativeFfmpeg', () => ({}));

const runner = createFfmpegRunner();
let sessions;
let progressEvents;

function startCommand(controller = new AbortController()) {
  const onProgress = jest.fn();
  const result = runner.executeCommand({
    commandArguments: ['-i', 'a b.mp4'],
    signal: controller.signal,
    onProgress,
  });
  return { result, onProgress, controller, session: sessions.at(-1) };
}

beforeEach(() => {
  sessions = [];
  progressEvents = createEmitter();
  Object.assign(NativeFfmpeg, {
    onProgress: listener => ({ remove: progressEvents.subscribe(listener) }),
    executeCommand: (commandId, commandArguments) =>
      new Promise((resolve, reject) =>
        sessions.push({ commandId, commandArguments, resolve, reject }),
      ),
    // A cancelled session continues until FFmpeg notices, then resolves with exit code 255.
    cancelCommand: jest.fn(),
    probeFile: jest.fn(),
  });
});

test('passes the arguments as a vector', () => {
  expect(startCommand().session.commandArguments).toEqual(['-i', 'a b.mp4']);
});

test('resolves for a non-zero exit code', async () => {
  const { result, session } = startCommand();

  session.resolve({ exitCode: 1, output: 'Invalid data' });

  expect(await result).toEqual({ exitCode: 1, output: 'Invalid data' });
});

test('reports progress in seconds, to its own command only', () => {
  const first = startCommand();
  const second = startCommand();

  const { commandId } = second.session;
  progressEvents.emit({ commandId, outputTimeMs: 1500 });

  expect(first.onProgress).not.toHaveBeenCalled();
  expect(second.onProgress.mock.calls).toEqual([[1.5]]);
});

test('cancels only the aborted command', () => {
  startCommand();
  const { controller, session } = startCommand();

  controller.abort();

  expect(NativeFfmpeg.cancelCommand.mock.calls).toEqual([[session.commandId]]);
});

test('rejects with aborted only once the command has stopped', async () => {
  const { result, controller, session } = startCommand();
  const onRejection = jest.fn();
  result.catch(onRejection);

  controller.abort();
  await new Promise(setImmediate);
  expect(onRejection).not.toHaveBeenCalled();

  session.resolve({ exitCode: 255, output: '' });
  await expect(result).rejects.toMatchObject({ errorCode: 'aborted' });
});

test('starts no command when the signal is already aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  const { result } = startCommand(controller);

  await expect(result).rejects.toMatchObject({ errorCode: 'aborted' });
  expect(sessions).toEqual([]);
});

test('rejects a command with processing_failed when FFmpeg cannot load', async () => {
  const { result, session } = startCommand();

  session.reject(new Error('FFmpegKit failed to start'));

  await expect(result).rejects.toMatchObject({
    errorCode: 'processing_failed',
  });
});

test('rejects a probe with processing_failed when FFmpeg cannot load', async () => {
  NativeFfmpeg.probeFile.mockRejectedValue(new Error('Failed to start'));

  await expect(runner.probeFile(['a.mp4'])).rejects.toMatchObject({
    errorCode: 'processing_failed',
  });
});
