import notifee from '@notifee/react-native';
import {
  displayNotification,
  type NotificationContent,
} from './displayNotification';

/** Each method must settle before the next call. */
export interface ForegroundService {
  isRunning(): boolean;
  /** Starts the service or updates its notification. Rejects when Android refuses the start. */
  showNotification(content: NotificationContent): Promise<void>;
  stop(): Promise<void>;
}

export function createForegroundService(): ForegroundService {
  let notificationId: string | null = null;
  const taskResolvers: Array<() => void> = [];

  // Timers run in the background only while this task is pending. It can begin after a stop.
  notifee.registerForegroundService(() =>
    notificationId === null
      ? Promise.resolve()
      : new Promise(resolve => taskResolvers.push(resolve)),
  );

  async function startService(content: NotificationContent): Promise<void> {
    // The task can begin before displayNotification resolves.
    notificationId = content.id;
    try {
      await displayNotification({
        ...content,
        android: { ...content.android, asForegroundService: true },
      });
    } catch (error) {
      notificationId = null;
      throw error;
    }
  }

  return {
    isRunning: () => notificationId !== null,
    // An update omits asForegroundService, which would call startForegroundService again.
    showNotification: content =>
      notificationId === null
        ? startService(content)
        : displayNotification(content),
    async stop() {
      if (notificationId === null) {
        return;
      }
      const stoppedNotificationId = notificationId;
      notificationId = null;
      await notifee.stopForegroundService();
      taskResolvers.splice(0).forEach(resolve => resolve());
      // An update that Android processes after the stop would remain as an ordinary notification.
      await notifee.cancelDisplayedNotification(stoppedNotificationId);
    },
  };
}
