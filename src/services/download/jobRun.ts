import type { DownloadJob } from '../../domain/job';
import type { DownloadDependencies } from './dependencies';
import type { GallerySaver } from './finish/gallerySaver';
import type { Thumbnails } from './finish/thumbnails';
import type { JobFiles, JobPaths } from './jobFiles';
import type { JobRepository } from './queue/jobRepository';
import type { ProgressReporter } from './queue/progressReporter';
import type { ConnectionLimiter } from './transfer/connectionLimiter';
import type { StallMonitor } from './transfer/stallMonitor';

/** The dependencies, and the state that all jobs share. */
export interface DownloadContext extends DownloadDependencies {
  repository: JobRepository;
  jobFiles: JobFiles;
  connectionLimiter: ConnectionLimiter;
  stallMonitor: StallMonitor;
  thumbnails: Thumbnails;
  gallerySaver: GallerySaver;
}

/** One execution of a job, from 'downloading' until an outcome or an interruption. */
export interface JobRun {
  /** The job when the run started. */
  job: DownloadJob;
  paths: JobPaths;
  /** True after Resume and Retry. */
  bypassesCache: boolean;
  signal: AbortSignal;
  progress: ProgressReporter;
  /** Throws 'aborted', and changes nothing, once the run is interrupted. */
  updateJob(changes: Partial<DownloadJob>): void;
}
