import {
  AndroidCategory,
  AndroidImportance,
  type AndroidChannel,
  type AndroidProgress,
} from '@notifee/react-native';
import { NOTIFICATION_TEXTS } from '../constants/strings';
import type {
  NotificationText,
  QueueActivity,
  QueueCommand,
} from '../domain/interfaces/notifications';
import { isAndroidApiAtLeast } from './androidApiLevel';
import type { NotificationContent } from './displayNotification';

export type ServiceActivity = Extract<
  QueueActivity,
  { mode: 'running' | 'waiting' }
>;

const PROGRESS_NOTIFICATION_ID = 'queue:progress';
export const PAUSED_NOTIFICATION_ID = 'queue:paused';

const PROGRESS_CHANNEL: AndroidChannel = {
  id: 'progress',
  name: NOTIFICATION_TEXTS.progressChannel,
  importance: AndroidImportance.LOW,
  badge: false,
  vibration: false,
};

/** Android 15 limits a dataSync service to six hours since the app was last in the foreground. */
export function hasServiceTimeLimit(): boolean {
  return isAndroidApiAtLeast(35);
}

function createProgress(fraction: number | null): AndroidProgress {
  return fraction === null
    ? { indeterminate: true }
    : { max: 100, current: Math.min(Math.floor(fraction * 100), 100) };
}

export function createProgressNotification(
  activity: ServiceActivity,
): NotificationContent {
  return {
    id: PROGRESS_NOTIFICATION_ID,
    text: activity.text,
    channel: PROGRESS_CHANNEL,
    android: {
      category: AndroidCategory.PROGRESS,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      progress:
        activity.mode === 'running'
          ? createProgress(activity.progressFraction)
          : undefined,
      actions: [
        {
          title: NOTIFICATION_TEXTS.pauseAll,
          pressAction: { id: 'pauseAll' satisfies QueueCommand },
        },
      ],
    },
  };
}

export function createPausedNotification(
  text: NotificationText,
): NotificationContent {
  return {
    id: PAUSED_NOTIFICATION_ID,
    text,
    channel: PROGRESS_CHANNEL,
    android: {
      onlyAlertOnce: true,
      actions: [
        {
          title: NOTIFICATION_TEXTS.resumeAll,
          pressAction: {
            id: 'resumeAll' satisfies QueueCommand,
            // Opening the app resets the time limit, so every service starts with six hours.
            launchActivity: hasServiceTimeLimit() ? 'default' : undefined,
          },
        },
      ],
    },
  };
}
