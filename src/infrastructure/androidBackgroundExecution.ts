import notifee from '@notifee/react-native';
import { createBufferedEmitter } from '../domain/emitter';
import type { AppLifecycle } from '../domain/interfaces/device';
import type {
  BackgroundExecution,
  QueueActivity,
  QueueCommand,
} from '../domain/interfaces/notifications';
import { displayNotification } from './displayNotification';
import { createForegroundService } from './foregroundService';
import type { NotificationPresses } from './notificationPresses';
import {
  createPausedNotification,
  createProgressNotification,
  hasServiceTimeLimit,
  PAUSED_NOTIFICATION_ID,
} from './queueNotifications';
import NativeProcess from './specs/NativeProcess';

// Half an hour below Android's limit, so that a job that is being processed or saved can finish.
const MAX_BACKGROUND_DURATION_MS = 5.5 * 60 * 60 * 1000;

export function createAndroidBackgroundExecution(
  notificationPresses: NotificationPresses,
  appLifecycle: AppLifecycle,
): BackgroundExecution {
  const service = createForegroundService();
  const commands = createBufferedEmitter<QueueCommand>();
  let latestActivity: QueueActivity | null = null;
  let updateQueue = Promise.resolve();
  let hasRunQueue = false;
  let timeLimitTimer: ReturnType<typeof setTimeout> | null = null;

  async function showActivity(activity: QueueActivity): Promise<void> {
    if (activity.mode === 'running' || activity.mode === 'waiting') {
      const wasRunning = service.isRunning();
      hasRunQueue = true;
      await service.showNotification(createProgressNotification(activity));
      if (!wasRunning) {
        await notifee.cancelDisplayedNotification(PAUSED_NOTIFICATION_ID);
      }
      return;
    }
    await service.stop();
    if (activity.mode === 'idle') {
      await notifee.cancelDisplayedNotification(PAUSED_NOTIFICATION_ID);
    } else if (hasRunQueue) {
      // Not at launch: dismissing this notification launches the process, which would restore it.
      await displayNotification(createPausedNotification(activity.text));
    }
  }

  function updateWakeLock(): void {
    if (service.isRunning() && latestActivity?.mode === 'running') {
      NativeProcess.acquireExecutionLock();
    } else {
      NativeProcess.releaseExecutionLock();
    }
  }

  function updateTimeLimitTimer(): void {
    const isLimited =
      hasServiceTimeLimit() &&
      service.isRunning() &&
      !appLifecycle.isForeground();
    if (isLimited) {
      timeLimitTimer ??= setTimeout(
        () => commands.emit('pauseAll'),
        MAX_BACKGROUND_DURATION_MS,
      );
    } else if (timeLimitTimer !== null) {
      clearTimeout(timeLimitTimer);
      timeLimitTimer = null;
    }
  }

  async function applyActivity(activity: QueueActivity): Promise<void> {
    if (activity !== latestActivity) {
      return;
    }
    // Android refuses to start the service from the background. The next update or activation
    // tries again, and the jobs continue for as long as the process lives.
    await showActivity(activity).catch(() => {});
    updateWakeLock();
    updateTimeLimitTimer();
  }

  function setActivity(activity: QueueActivity): void {
    latestActivity = activity;
    updateQueue = updateQueue.then(() => applyActivity(activity));
  }

  notificationPresses.subscribe(({ actionId }) => {
    if (actionId === 'pauseAll' || actionId === 'resumeAll') {
      commands.emit(actionId);
    }
  });

  appLifecycle.subscribe(isForeground => {
    updateTimeLimitTimer();
    if (isForeground && latestActivity && latestActivity.mode !== 'paused') {
      setActivity(latestActivity);
    }
  });

  return { setActivity, subscribeToCommands: commands.subscribe };
}
