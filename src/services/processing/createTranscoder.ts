import { AppError, throwIfAborted } from '../../domain/errors';
import type { FileSystem } from '../../domain/interfaces/fileSystem';
import type {
  FfmpegRunner,
  TranscodeRequest,
  Transcoder,
  VerifiedMedia,
} from '../../domain/interfaces/transcoder';
import type { ProcessingContext } from './ffmpegCommand';
import { transcodeHls } from './hls/transcodeHls';
import { verifyFile } from './mediaVerification';
import { getStreamExpectation } from './outputWriter';
import { convertCover, extractThumbnail } from './stillImages';
import { transcodeFile } from './transcodeFile';

/** Below this, a failure is attributed to a full disk. FFmpegKit's log level is global, so the log can lack the cause. */
const MIN_FREE_BYTES = 2 * 1024 * 1024;

/** Keeps the reported fraction increasing and at most 1, also across a second FFmpeg pass. */
function createProgressReporter(
  onProgress: TranscodeRequest['onProgress'],
): TranscodeRequest['onProgress'] {
  let reportedFraction = 0;
  return fraction => {
    if (Math.min(fraction, 1) > reportedFraction) {
      reportedFraction = Math.min(fraction, 1);
      onProgress(reportedFraction);
    }
  };
}

async function transcodeInput(
  context: ProcessingContext,
  request: TranscodeRequest,
): Promise<VerifiedMedia> {
  const { input, coverPath, workDirectory } = request;
  const preparedRequest: TranscodeRequest = {
    ...request,
    onProgress: createProgressReporter(request.onProgress),
    coverPath:
      coverPath !== null && getStreamExpectation(request).kind === 'audio'
        ? await convertCover(context, coverPath, workDirectory)
        : null,
  };
  const { format } =
    input.delivery === 'file'
      ? await transcodeFile(context, preparedRequest, input)
      : await transcodeHls(context, preparedRequest, input);
  throwIfAborted(context.signal);
  preparedRequest.onProgress(1);
  return { durationSec: format.duration ?? null };
}

function convertToAppError(error: unknown): AppError {
  return error instanceof AppError
    ? error
    : new AppError('processing_failed', String(error));
}

export function createTranscoder(
  ffmpegRunner: FfmpegRunner,
  fileSystem: FileSystem,
): Transcoder {
  function createContext(
    signal = new AbortController().signal,
  ): ProcessingContext {
    return { ffmpegRunner, fileSystem, signal };
  }

  async function transcode(request: TranscodeRequest): Promise<VerifiedMedia> {
    try {
      return await transcodeInput(createContext(request.signal), request);
    } catch (error) {
      // Measured first, because removing the output frees the space.
      const freeBytes = await fileSystem.getFreeBytes().catch(() => Infinity);
      await fileSystem.removePath(request.outputPath);
      throwIfAborted(request.signal);
      throw freeBytes < MIN_FREE_BYTES
        ? new AppError(
            'not_enough_storage',
            `${freeBytes} bytes are free: ${String(error)}`,
          )
        : convertToAppError(error);
    }
  }

  function rethrowAsAppError(error: unknown): never {
    throw convertToAppError(error);
  }

  return {
    transcode,
    verifyFile: (path, expectation) =>
      verifyFile(createContext(), path, expectation).catch(rethrowAsAppError),
    extractThumbnail: (videoPath, outputPath) =>
      extractThumbnail(createContext(), videoPath, outputPath).catch(
        rethrowAsAppError,
      ),
  };
}
