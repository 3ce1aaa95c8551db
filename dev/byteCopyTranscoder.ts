import { AppError, throwIfAborted } from '../src/domain/errors';
import type { FileSystem } from '../src/domain/interfaces/fileSystem';
import type {
  TranscodeInput,
  Transcoder,
} from '../src/domain/interfaces/transcoder';

/** Lists each init segment once, before the first media segment that uses it. */
function listSourcePaths(input: TranscodeInput): string[] {
  if (input.delivery === 'file') {
    return [input.path];
  }
  const paths = input.mainTrack.segments
    .flatMap(segment => [segment.initPath, segment.path])
    .filter(path => path !== null);
  return [...new Set(paths)];
}

/** A Transcoder for a machine without FFmpeg: it copies the input bytes and converts nothing. */
export function createByteCopyTranscoder(fileSystem: FileSystem): Transcoder {
  async function verifyNotEmpty(path: string): Promise<void> {
    if (!(await fileSystem.getFileSize(path))) {
      throw new AppError('invalid_media', `${path} is missing or empty.`);
    }
  }

  return {
    async transcode({ input, outputPath, signal, onProgress }) {
      const sourcePaths = listSourcePaths(input);
      try {
        await Promise.all(sourcePaths.map(verifyNotEmpty));
        await fileSystem.joinFiles(sourcePaths, outputPath);
        throwIfAborted(signal);
      } catch (error) {
        await fileSystem.removePath(outputPath);
        throw error;
      }
      onProgress(1);
      return { durationSec: null };
    },
    async verifyFile(path, { durationSec }) {
      await verifyNotEmpty(path);
      return { durationSec };
    },
    async extractThumbnail(videoPath) {
      throw new AppError(
        'processing_failed',
        `Decoding a frame of ${videoPath} requires FFmpeg.`,
      );
    },
  };
}
