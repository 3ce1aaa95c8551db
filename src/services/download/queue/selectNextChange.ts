import type { DownloadJob } from '../../../domain/job';
import { isRunning } from '../../../domain/jobStates';
import type { WaitReason } from '../../../domain/network';

export interface ScheduledChange {
  job: DownloadJob;
  state: 'downloading' | 'queued';
}

/** A job with a finished file only awaits the gallery, so it needs no network. */
export function isWaiting(
  job: DownloadJob,
  waitReason: WaitReason | null,
): boolean {
  return waitReason !== null && job.tempPath === null;
}

/**
 * Returns the next job to start or to return to the queue, or null when none must change.
 * jobs are the unfinished jobs by ascending position.
 */
export function selectNextChange(
  jobs: readonly DownloadJob[],
  maxParallel: number,
  waitReason: WaitReason | null,
): ScheduledChange | null {
  const runningCount = jobs.filter(job => isRunning(job.state)).length;
  const downloadingJobs = jobs.filter(job => job.state === 'downloading');

  // A job that goes offline is not interrupted: its automatic retries apply.
  const jobToInterrupt =
    runningCount > maxParallel
      ? downloadingJobs.at(-1)
      : downloadingJobs.find(
          job => waitReason === 'wifi' && isWaiting(job, waitReason),
        );
  if (jobToInterrupt) {
    return { job: jobToInterrupt, state: 'queued' };
  }

  const jobToStart = jobs.find(
    job => job.state === 'queued' && !isWaiting(job, waitReason),
  );
  return jobToStart && runningCount < maxParallel
    ? { job: jobToStart, state: 'downloading' }
    : null;
}
