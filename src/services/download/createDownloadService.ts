import type { DownloadService } from '../../domain/interfaces/downloadService';
import type { Unsubscribe } from '../../domain/interfaces/store';
import type { DownloadDependencies } from './dependencies';
import { createGallerySaver } from './finish/gallerySaver';
import { createThumbnails } from './finish/thumbnails';
import { createJobFiles } from './jobFiles';
import type { DownloadContext } from './jobRun';
import { ignoreError } from './promises';
import { createJobRepository } from './queue/jobRepository';
import { createJob, isDuplicate } from './queue/jobRequests';
import { startNotifications } from './queue/notifications';
import { createQueueCommands } from './queue/queueCommands';
import { reconcileFiles } from './queue/reconcileFiles';
import { createScheduler } from './queue/scheduler';
import { createConnectionLimiter } from './transfer/connectionLimiter';
import { createStallMonitor } from './transfer/stallMonitor';

function createContext(dependencies: DownloadDependencies): DownloadContext {
  const repository = createJobRepository(dependencies.storage);
  const jobFiles = createJobFiles(dependencies);
  return {
    ...dependencies,
    repository,
    jobFiles,
    connectionLimiter: createConnectionLimiter(),
    stallMonitor: createStallMonitor(dependencies),
    thumbnails: createThumbnails(dependencies, repository, jobFiles),
    gallerySaver: createGallerySaver(dependencies, jobFiles),
  };
}

export function createDownloadService(
  dependencies: DownloadDependencies,
): DownloadService {
  const context = createContext(dependencies);
  const { repository, mediaStoreWriter, notifier } = context;
  const { jobsStore } = repository;
  const scheduler = createScheduler(context);
  const commands = createQueueCommands(repository, scheduler);
  let subscriptions: Unsubscribe[] = [];
  let reconciliation = Promise.resolve();
  let isStopped = false;
  let lastPosition = -1;

  // lastPosition covers concurrent enqueues, whose jobs are not in the store yet.
  function reservePosition(): number {
    lastPosition = jobsStore
      .getState()
      .jobs.reduce((max, job) => Math.max(max, job.position), lastPosition);
    lastPosition += 1;
    return lastPosition;
  }

  return {
    ...commands,
    jobsStore,
    progressStore: scheduler.progressStore,
    subscribeToOutcomes: scheduler.subscribeToOutcomes,

    async start() {
      const storedJobIds = await repository.loadJobs();
      if (isStopped) {
        return;
      }
      subscriptions = [
        context.settingsStore.subscribe(scheduler.scheduleJobs),
        context.connectionStore.subscribe(scheduler.scheduleJobs),
        // Repeats failed writes before the system can end the process.
        context.appLifecycle.subscribe(repository.flushWrites),
        context.backgroundExecution.subscribeToCommands(command =>
          commands[command](),
        ),
        startNotifications(context, scheduler),
      ];
      reconciliation = reconcileFiles(context, storedJobIds).then(() => {
        if (!isStopped) {
          scheduler.startScheduling();
        }
      });
    },

    async stop() {
      isStopped = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
      await Promise.all([scheduler.stopScheduling(), reconciliation]);
      await repository.flushWrites();
    },

    async enqueueJob(request) {
      // A refusal fails the job at its gallery write, with the finished file kept.
      await mediaStoreWriter
        .requestPermission(request.option.kind)
        .catch(ignoreError);
      const job = createJob(request, reservePosition());
      await repository.addJob(job);
      scheduler.scheduleJobs();
      context.thumbnails.fetchThumbnail(job);
      notifier.requestPermission().catch(ignoreError);
      return job;
    },

    findDuplicate(request) {
      const jobs = jobsStore
        .getState()
        .jobs.filter(job => isDuplicate(job, request));
      return jobs.find(job => job.state !== 'completed') ?? jobs[0] ?? null;
    },
  };
}
