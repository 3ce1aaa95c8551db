import type { DownloadJob, JobProgress, JobRequest } from '../job';
import type { ReadonlyStore, Unsubscribe } from './store';

export interface JobsState {
  /** Every job except cancelled ones, in no defined order. An unchanged job keeps its identity. */
  jobs: readonly DownloadJob[];
}

/** By job id, for running jobs only. Each entry changes at most four times a second. */
export type ProgressState = Readonly<Record<string, JobProgress | undefined>>;

/** A command that the job's state does not allow, or an unknown jobId, is ignored. */
export interface DownloadService {
  /** Changes with a job's state, position or thumbnail, and never with its progress. */
  readonly jobsStore: ReadonlyStore<JobsState>;
  readonly progressStore: ReadonlyStore<ProgressState>;

  /** Resolves once the stored jobs are in jobsStore. Reconciliation and scheduling follow. */
  start(): Promise<void>;
  /** Interrupts running jobs without changing their stored state, and flushes pending writes. */
  stop(): Promise<void>;

  /**
   * Requests the gallery permission, stores the job, then requests the notification permission.
   * Rejects, and queues nothing, when the job cannot be stored.
   */
  enqueueJob(request: JobRequest): Promise<DownloadJob>;
  /** Returns an unfinished or completed job with the same link, option, range and language. */
  findDuplicate(request: JobRequest): DownloadJob | null;

  pauseJob(jobId: string): void;
  resumeJob(jobId: string): void;
  retryJob(jobId: string): void;
  cancelJob(jobId: string): void;
  pauseAll(): void;
  resumeAll(): void;
  /** jobIds is the queue in its new order. */
  reorderJobs(jobIds: readonly string[]): void;
  /** Removes completed and failed jobs with their temporary files. Gallery assets stay. */
  removeFromHistory(jobIds: readonly string[]): void;

  /** Calls listener each time a job becomes completed or failed. */
  subscribeToOutcomes(listener: (job: DownloadJob) => void): Unsubscribe;
}
