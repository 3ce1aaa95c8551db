import { AppError, throwIfAborted } from '../../domain/errors';
import type { FileSystem } from '../../domain/interfaces/fileSystem';
import type { FfmpegRunner } from '../../domain/interfaces/transcoder';

const COMMON_ARGUMENTS = [
  ...['-hide_banner', '-nostdin', '-y', '-v', 'error'],
  // These restore defaults: FFmpegKit keeps a global option for the next command on its thread.
  ...['-nocopyts', '-dts_delta_threshold', '10'],
  // Applies to input 0. FFmpegKit's default queue of one packet costs a thread switch per packet.
  ...['-thread_queue_size', '128'],
];
const DISK_FULL_PATTERN = /No space left on device|quota exceeded/i;
const INVALID_DATA_PATTERN = /Invalid data found/;

export interface ProcessingContext {
  ffmpegRunner: FfmpegRunner;
  fileSystem: FileSystem;
  signal: AbortSignal;
}

/** Containers that cannot name another file. A playlist disguised as media matches none of them. */
const FILE_FORMATS =
  'mov,matroska,mpegts,mpeg,avi,flv,asf,ogg,aac,mp3,ac3,eac3,flac,wav,aiff';

/** Opens path as a local file, with one of the comma-separated demuxers in formatWhitelist. */
export function createInputArguments(
  path: string,
  formatWhitelist: string = FILE_FORMATS,
): string[] {
  return [
    ...['-protocol_whitelist', 'file', '-format_whitelist', formatWhitelist],
    ...['-i', path],
  ];
}

/** FFmpeg does not parse the exponent notation that String() uses for small numbers. */
export function formatSeconds(seconds: number): string {
  return seconds.toFixed(6);
}

/** A comma separates bitstream filters, so those inside an expression are escaped. */
export function joinBitstreamFilters(filters: string[]): string {
  return filters.map(filter => filter.replaceAll(',', '\\,')).join(',');
}

/** Rejects with 'not_enough_storage', 'invalid_media', 'processing_failed' or 'aborted'. */
export async function runFfmpeg(
  { ffmpegRunner, signal }: ProcessingContext,
  commandArguments: string[],
  onProgress: (outputTimeSec: number) => void = () => {},
): Promise<void> {
  throwIfAborted(signal);
  const { exitCode, output } = await ffmpegRunner.executeCommand({
    commandArguments: [...COMMON_ARGUMENTS, ...commandArguments],
    signal,
    onProgress,
  });
  // FFmpeg 5 exits with 0 when the disk fills while it writes the trailer.
  if (DISK_FULL_PATTERN.test(output)) {
    throw new AppError('not_enough_storage', output);
  }
  if (exitCode !== 0) {
    throw new AppError(
      INVALID_DATA_PATTERN.test(output) ? 'invalid_media' : 'processing_failed',
      `ffmpeg exited with ${exitCode}: ${output}`,
    );
  }
}
