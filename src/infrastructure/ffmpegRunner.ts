import { v4 as createUuid } from 'uuid';
import { AppError, throwIfAborted } from '../domain/errors';
import type {
  FfmpegCommand,
  FfmpegResult,
  FfmpegRunner,
} from '../domain/interfaces/transcoder';
import NativeFfmpeg from './specs/NativeFfmpeg';

/** The native module rejects only when FFmpeg cannot start, as on an x86 Android device. */
function throwStartError(error: unknown): never {
  throw new AppError('processing_failed', `FFmpeg did not start: ${error}`);
}

async function executeCommand({
  commandArguments,
  signal,
  onProgress,
}: FfmpegCommand): Promise<FfmpegResult> {
  throwIfAborted(signal);
  const commandId = createUuid();
  const cancelCommand = (): void => NativeFfmpeg.cancelCommand(commandId);
  const subscription = NativeFfmpeg.onProgress(progress => {
    if (progress.commandId === commandId) {
      onProgress(progress.outputTimeMs / 1000);
    }
  });
  signal.addEventListener('abort', cancelCommand);
  try {
    const result = await NativeFfmpeg.executeCommand(
      commandId,
      commandArguments,
    ).catch(throwStartError);
    throwIfAborted(signal);
    return result;
  } finally {
    signal.removeEventListener('abort', cancelCommand);
    subscription.remove();
  }
}

export function createFfmpegRunner(): FfmpegRunner {
  return {
    executeCommand,
    probeFile: commandArguments =>
      NativeFfmpeg.probeFile(commandArguments).catch(throwStartError),
  };
}
