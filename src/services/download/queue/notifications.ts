import {
  ERROR_TEXTS,
  NOTIFICATION_TEXTS,
  WAIT_TEXTS,
} from '../../../constants/strings';
import { formatSpeed } from '../../../domain/format';
import type { ProgressState } from '../../../domain/interfaces/downloadService';
import type {
  NotificationText,
  QueueActivity,
} from '../../../domain/interfaces/notifications';
import type { Unsubscribe } from '../../../domain/interfaces/store';
import type { DownloadJob, JobProgress } from '../../../domain/job';
import { isRunning } from '../../../domain/jobStates';
import { getWaitReason, type WaitReason } from '../../../domain/network';
import type { DownloadContext } from '../jobRun';
import { ignoreError } from '../promises';
import type { Scheduler } from './scheduler';
import { isWaiting } from './selectNextChange';

const PROGRESS_INTERVAL_MS = 1000;

function createAlertText(job: DownloadJob): NotificationText {
  return job.errorCode === null
    ? {
        title: NOTIFICATION_TEXTS.completed,
        body: NOTIFICATION_TEXTS.formatCompletedBody(job.title, job.label),
      }
    : {
        title: NOTIFICATION_TEXTS.failed,
        body: NOTIFICATION_TEXTS.formatFailedBody(
          job.title,
          ERROR_TEXTS[job.errorCode].message,
        ),
      };
}

function sumField(
  entries: readonly JobProgress[],
  field: 'bytesDone' | 'bytesTotal' | 'bytesPerSec',
): number {
  return entries.reduce((sum, entry) => sum + (entry[field] ?? 0), 0);
}

function createRunningActivity(
  title: string,
  jobCount: number,
  entries: readonly JobProgress[],
): QueueActivity {
  const bytesPerSec = sumField(entries, 'bytesPerSec');
  const speed = bytesPerSec > 0 ? formatSpeed(bytesPerSec) : null;
  const isSizeKnown =
    entries.length > 0 && entries.every(({ bytesTotal }) => bytesTotal);
  return {
    mode: 'running',
    text: {
      title: NOTIFICATION_TEXTS.formatRunningTitle(jobCount),
      body: NOTIFICATION_TEXTS.formatRunningBody(title, speed),
    },
    progressFraction: isSizeKnown
      ? sumField(entries, 'bytesDone') / sumField(entries, 'bytesTotal')
      : null,
  };
}

function createActivity(
  unfinishedJobs: readonly DownloadJob[],
  progressState: ProgressState,
  waitReason: WaitReason | null,
): QueueActivity {
  const jobs = unfinishedJobs.filter(job => job.state !== 'paused');
  // A job about to start counts as running, because Android cannot restart the foreground
  // service from the background after a gap between two jobs.
  const currentJob =
    jobs.find(job => isRunning(job.state)) ??
    jobs.find(job => !isWaiting(job, waitReason));
  if (currentJob) {
    const entries = jobs.flatMap(job => progressState[job.id] ?? []);
    return createRunningActivity(currentJob.title, jobs.length, entries);
  }
  if (waitReason && jobs.length > 0) {
    const body = NOTIFICATION_TEXTS.formatJobCount(jobs.length);
    return { mode: 'waiting', text: { title: WAIT_TEXTS[waitReason], body } };
  }
  if (unfinishedJobs.length > 0) {
    const body = NOTIFICATION_TEXTS.formatJobCount(unfinishedJobs.length);
    return { mode: 'paused', text: { title: NOTIFICATION_TEXTS.paused, body } };
  }
  return { mode: 'idle' };
}

/** Shows an alert for each outcome, and keeps BackgroundExecution informed of the queue. */
export function startNotifications(
  context: DownloadContext,
  { progressStore, subscribeToOutcomes }: Scheduler,
): Unsubscribe {
  const { repository, settingsStore, connectionStore } = context;
  let publishedText = '';
  let progressTimer: ReturnType<typeof setTimeout> | undefined;

  function publishActivity(): void {
    clearTimeout(progressTimer);
    progressTimer = undefined;
    const activity = createActivity(
      repository.listUnfinishedJobs(),
      progressStore.getState(),
      getWaitReason(
        connectionStore.getState().connection,
        settingsStore.getState().wifiOnly,
      ),
    );
    const activityText = JSON.stringify(activity);
    if (activityText !== publishedText) {
      publishedText = activityText;
      context.backgroundExecution.setActivity(activity);
    }
  }

  function showAlert(job: DownloadJob): void {
    if (settingsStore.getState().notify) {
      context.notifier
        .showAlert(job.id, createAlertText(job))
        .catch(ignoreError);
    }
  }

  const subscriptions = [
    subscribeToOutcomes(showAlert),
    repository.jobsStore.subscribe(publishActivity),
    settingsStore.subscribe(publishActivity),
    connectionStore.subscribe(publishActivity),
    progressStore.subscribe(() => {
      progressTimer ??= setTimeout(publishActivity, PROGRESS_INTERVAL_MS);
    }),
  ];
  publishActivity();

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    clearTimeout(progressTimer);
  };
}
