import type { DownloadService } from '../../../domain/interfaces/downloadService';
import type { DownloadJob } from '../../../domain/job';
import { canTransition, isUnfinished } from '../../../domain/jobStates';
import type { JobRepository } from './jobRepository';
import type { Scheduler } from './scheduler';

export type QueueCommands = Pick<
  DownloadService,
  | 'pauseJob'
  | 'resumeJob'
  | 'retryJob'
  | 'cancelJob'
  | 'pauseAll'
  | 'resumeAll'
  | 'reorderJobs'
  | 'removeFromHistory'
>;

/** Permutes the positions that jobs already have, and returns the jobs that moved. */
function reassignPositions(jobs: readonly DownloadJob[]): DownloadJob[] {
  const positions = jobs
    .map(job => job.position)
    .sort((first, second) => first - second);
  let position = -Infinity;
  return jobs.flatMap((job, index) => {
    // A crash between the writes of an earlier reorder can leave two equal positions.
    position = Math.max(Number(positions[index]), position + 1);
    return position === job.position ? [] : { ...job, position };
  });
}

export function createQueueCommands(
  repository: JobRepository,
  scheduler: Scheduler,
): QueueCommands {
  function getJobs(jobIds: readonly string[]): DownloadJob[] {
    return [...new Set(jobIds)].flatMap(id => repository.getJob(id) ?? []);
  }

  function resumeJobs(jobs: readonly DownloadJob[]): void {
    scheduler.requeueJobs(jobs.filter(job => job.state === 'paused'));
  }

  return {
    pauseJob: jobId => scheduler.pauseJobs(getJobs([jobId])),
    pauseAll: () => scheduler.pauseJobs(repository.listUnfinishedJobs()),
    resumeJob: jobId => resumeJobs(getJobs([jobId])),
    resumeAll: () => resumeJobs(repository.listUnfinishedJobs()),

    retryJob(jobId) {
      const job = repository.getJob(jobId);
      if (job?.state === 'failed') {
        const attempts = job.attempts + 1;
        scheduler.requeueJobs([
          { ...job, attempts, errorCode: null, completedAt: null },
        ]);
      }
    },

    cancelJob(jobId) {
      scheduler.removeJobs(
        getJobs([jobId]).filter(job => canTransition(job.state, 'cancelled')),
      );
    },

    reorderJobs(jobIds) {
      const jobs = getJobs(jobIds).filter(job => job.state !== 'completed');
      repository.replaceJobs(reassignPositions(jobs));
    },

    removeFromHistory(jobIds) {
      scheduler.removeJobs(
        getJobs(jobIds).filter(job => !isUnfinished(job.state)),
      );
    },
  };
}
