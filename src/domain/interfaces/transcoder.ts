import type { MediaKind } from '../clip';
import type { TrimRange } from '../job';

/** Segment files, init segments included, must have the extension `.ts` whatever they contain. */
export interface LocalSegment {
  /** Null for an EXT-X-GAP segment. */
  path: string | null;
  initPath: string | null;
  durationSec: number;
  discontinuitySequence: number;
}

export interface LocalTrack {
  /** Start of the first segment in the source's timeline: non-zero when a trim omits segments. */
  startSec: number;
  segments: LocalSegment[];
}

export type TranscodeInput =
  | { delivery: 'file'; path: string; durationSec: number | null }
  | { delivery: 'hls'; mainTrack: LocalTrack; audioTrack: LocalTrack | null };

export interface TranscodeRequest {
  input: TranscodeInput;
  container: 'mp4' | 'webm' | 'mp3' | 'm4a';
  outputPath: string;
  /** An existing directory for playlists and intermediate files. The caller removes it. */
  workDirectory: string;
  /** Whether a video output without an audio track is a failure. */
  expectsAudio: boolean;
  /** True when an input's end could not be verified. Missing HLS time is then never excused. */
  mayBeTruncated: boolean;
  /** In the source's timeline. */
  trimRange: TrimRange | null;
  /** The title tag of an audio output. */
  title: string;
  /** Cover art of an audio output. An unreadable image is omitted. */
  coverPath: string | null;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export interface MediaExpectation {
  kind: MediaKind;
  expectsAudio: boolean;
  durationSec: number | null;
}

export interface VerifiedMedia {
  durationSec: number | null;
}

/** Methods reject with 'invalid_media', 'processing_failed', 'not_enough_storage' or 'aborted'. */
export interface Transcoder {
  /** Writes outputPath and verifies its tracks and duration. Leaves no output after a rejection. */
  transcode(request: TranscodeRequest): Promise<VerifiedMedia>;
  /** Verifies a file that is saved byte for byte. */
  verifyFile(
    path: string,
    expectation: MediaExpectation,
  ): Promise<VerifiedMedia>;
  /** Writes a JPEG frame of videoPath to outputPath. */
  extractThumbnail(videoPath: string, outputPath: string): Promise<void>;
}

export interface FfmpegResult {
  exitCode: number;
  /** ffmpeg: the end of its log. ffprobe: its standard output. */
  output: string;
}

export interface FfmpegCommand {
  /** Passed as an argument vector, never through a shell. */
  commandArguments: string[];
  signal: AbortSignal;
  onProgress(outputTimeSec: number): void;
}

export interface FfmpegRunner {
  /** Runs ffmpeg and resolves for every exit code. Rejects with 'aborted' once it has stopped. */
  executeCommand(command: FfmpegCommand): Promise<FfmpegResult>;
  /** Runs ffprobe. The output excludes its log. Pass `-v error`: FFmpegKit shares the log level with a parallel ffmpeg. */
  probeFile(commandArguments: string[]): Promise<FfmpegResult>;
}
