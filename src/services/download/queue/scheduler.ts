import { createStore } from 'zustand/vanilla';
import { createEmitter } from '../../../domain/emitter';
import { throwIfAborted } from '../../../domain/errors';
import type {
  DownloadService,
  ProgressState,
} from '../../../domain/interfaces/downloadService';
import type { DownloadJob, JobProgress } from '../../../domain/job';
import { canTransition, isRunning } from '../../../domain/jobStates';
import { getWaitReason } from '../../../domain/network';
import type { DownloadContext } from '../jobRun';
import { runJob } from '../runJob';
import { createJobTaskQueue } from './jobTaskQueue';
import {
  startProgressReporter,
  type ByteCounts,
  type ProgressReporter,
} from './progressReporter';
import { selectNextChange } from './selectNextChange';

interface ActiveRun {
  controller: AbortController;
  progress: ProgressReporter;
}

/** Owns the runs. Every change of a job's state passes through it. */
export interface Scheduler extends Pick<
  DownloadService,
  'progressStore' | 'subscribeToOutcomes'
> {
  startScheduling(): void;
  /** Interrupts the runs without changing their jobs, and waits until they have settled. */
  stopScheduling(): Promise<void>;
  /** Starts and interrupts jobs until the slots match the queue, the settings and the network. */
  scheduleJobs(): void;
  pauseJobs(jobs: readonly DownloadJob[]): void;
  /** Queues jobs. The next run of each repeats its lookup without the cache. */
  requeueJobs(jobs: readonly DownloadJob[]): void;
  /** Removes jobs at once, and their files once their runs have settled. */
  removeJobs(jobs: readonly DownloadJob[]): void;
}

export function createScheduler(context: DownloadContext): Scheduler {
  const { repository, jobFiles, settingsStore, connectionStore } = context;
  const progressStore = createStore<ProgressState>(() => ({}));
  const outcomeEmitter = createEmitter<DownloadJob>();
  const taskQueue = createJobTaskQueue();
  const activeRuns = new Map<string, ActiveRun>();
  const staleLookupJobIds = new Set<string>();
  let isScheduling = false;

  function publishProgress(jobId: string, progress?: JobProgress): void {
    const entries = { ...progressStore.getState(), [jobId]: progress };
    if (!progress) {
      delete entries[jobId];
    }
    progressStore.setState(entries, true);
  }

  /** Returns the run's last byte counts, or undefined when the job has no run. */
  function endRun(jobId: string): ByteCounts | undefined {
    const run = activeRuns.get(jobId);
    const byteCounts = run?.progress.getByteCounts();
    activeRuns.delete(jobId);
    run?.controller.abort();
    run?.progress.stopReporting();
    return byteCounts;
  }

  function applyRunChanges(jobId: string, changes: Partial<DownloadJob>): void {
    const job = repository.getJob(jobId) as DownloadJob;
    const { state = job.state } = changes;
    if (state !== job.state && !canTransition(job.state, state)) {
      throw new RangeError(`No transition from ${job.state} to ${state}.`);
    }
    const byteCounts = isRunning(state)
      ? activeRuns.get(jobId)?.progress.getByteCounts()
      : endRun(jobId);
    const changedJob = { ...job, ...byteCounts, ...changes };
    repository.replaceJobs([changedJob]);
    scheduleJobs();
    if (!isRunning(state)) {
      outcomeEmitter.emit(changedJob);
    }
  }

  function startRun(job: DownloadJob): void {
    const controller = new AbortController();
    const { signal } = controller;
    const progress = startProgressReporter(job, value =>
      publishProgress(job.id, value),
    );
    const bypassesCache = staleLookupJobIds.delete(job.id);
    activeRuns.set(job.id, { controller, progress });
    taskQueue.appendTask(job.id, () =>
      runJob(context, {
        job,
        paths: jobFiles.getPaths(job.id),
        bypassesCache,
        signal,
        progress,
        updateJob(changes) {
          throwIfAborted(signal);
          applyRunChanges(job.id, changes);
        },
      }),
    );
    repository.replaceJobs([{ ...job, state: 'downloading' }]);
  }

  function interruptJobs(
    jobs: readonly DownloadJob[],
    state: 'queued' | 'paused',
  ): void {
    repository.replaceJobs(
      jobs
        .filter(job => canTransition(job.state, state))
        .map(job => ({ ...job, ...endRun(job.id), state })),
    );
  }

  // Each change is selected from the current jobs, because a store listener may issue a command.
  function scheduleJobs(): void {
    while (isScheduling) {
      const { maxParallel, wifiOnly } = settingsStore.getState();
      const change = selectNextChange(
        repository.listUnfinishedJobs(),
        maxParallel,
        getWaitReason(connectionStore.getState().connection, wifiOnly),
      );
      if (!change) {
        return;
      }
      if (change.state === 'downloading') {
        startRun(change.job);
      } else {
        interruptJobs([change.job], 'queued');
      }
    }
  }

  return {
    progressStore,
    subscribeToOutcomes: outcomeEmitter.subscribe,
    scheduleJobs,

    startScheduling() {
      isScheduling = true;
      scheduleJobs();
    },

    stopScheduling() {
      isScheduling = false;
      [...activeRuns.keys()].forEach(endRun);
      return taskQueue.waitUntilIdle();
    },

    pauseJobs(jobs) {
      interruptJobs(jobs, 'paused');
      scheduleJobs();
    },

    requeueJobs(jobs) {
      jobs.forEach(job => staleLookupJobIds.add(job.id));
      interruptJobs(jobs, 'queued');
      scheduleJobs();
    },

    removeJobs(jobs) {
      jobs.forEach(job => {
        endRun(job.id);
        staleLookupJobIds.delete(job.id);
        taskQueue.appendTask(job.id, () =>
          Promise.all([
            jobFiles.removeDirectory(job.id, 'directory'),
            context.thumbnails.removeThumbnail(job),
          ]),
        );
      });
      repository.removeJobs(jobs.map(job => job.id));
      scheduleJobs();
    },
  };
}
