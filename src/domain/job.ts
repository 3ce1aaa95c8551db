import type { ClipInfo, Container, MediaKind, MediaOption } from './clip';
import type { ErrorCode } from './errors';

export const JOB_STATES = [
  'queued',
  'downloading',
  'paused',
  'processing',
  'saving',
  'completed',
  'failed',
  'cancelled',
] as const;

export type JobState = (typeof JOB_STATES)[number];

export interface TrimRange {
  startSec: number;
  endSec: number;
}

/** Timestamps are ISO 8601. Paths are relative to FileSystem.rootDirectory. */
export interface DownloadJob {
  id: string;
  clipId: string;
  sourceUrl: string;
  title: string;
  thumbnailUrl: string | null;
  thumbnailPath: string | null;
  optionId: string;
  label: string;
  kind: MediaKind;
  container: Container;
  /** Duration of the saved file, after trimming. */
  durationSec: number | null;
  trimRange: TrimRange | null;
  audioLanguageId: string | null;
  state: JobState;
  position: number;
  bytesDone: number;
  /** Bytes to transfer, possibly estimated. Once completed, the size of the saved file. */
  bytesTotal: number | null;
  /** The count of manual retries. */
  attempts: number;
  errorCode: ErrorCode | null;
  tempPath: string | null;
  galleryAssetId: string | null;
  createdAt: string;
  /** When the job completed or failed. */
  completedAt: string | null;
}

/** Live values of a running job. They are never stored. */
export interface JobProgress {
  bytesDone: number;
  bytesTotal: number | null;
  bytesPerSec: number | null;
  /** From 0 to 1 during processing; null when unknown. */
  processingFraction: number | null;
  /** Epoch milliseconds of the next automatic retry, while the job waits for one. */
  retryAtMs: number | null;
}

export interface JobRequest {
  clip: ClipInfo;
  option: MediaOption;
  title: string;
  trimRange: TrimRange | null;
  /** Null selects the stream's default language. */
  audioLanguageId: string | null;
}
