import notifee, {
  EventType,
  type Event,
  type EventDetail,
} from '@notifee/react-native';
import { createEmitter } from '../domain/emitter';
import type { Unsubscribe } from '../domain/interfaces/store';

export interface NotificationPress {
  notificationId: string | undefined;
  actionId: string;
}

export interface NotificationPresses {
  subscribe(listener: (press: NotificationPress) => void): Unsubscribe;
}

// Android runs background timers only while a headless task is pending. After an action press,
// this interval covers loading the jobs and starting the foreground service.
const ACTION_TASK_DURATION_MS = 10_000;

/**
 * Merges notifee's three sources of presses. Create one instance, at module scope, because
 * notifee keeps a single background handler and Android can start the app just to call it.
 */
export function createNotificationPresses(): NotificationPresses {
  const presses = createEmitter<NotificationPress>();
  const deliveredKeys = new Set<string>();

  function emitPressOnce({ notification, pressAction }: EventDetail): void {
    // A relaunch from Recents repeats the initial notification, without a pressAction.
    if (!notification || !pressAction) {
      return;
    }
    // The press that launches the app can arrive as an event and as the initial notification.
    const key = `${notification.id}/${notification.data?.postedAtMs}/${pressAction.id}`;
    if (!deliveredKeys.has(key)) {
      deliveredKeys.add(key);
      presses.emit({
        notificationId: notification.id,
        actionId: pressAction.id,
      });
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      emitPressOnce(detail);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => {
    handleEvent(event);
    if (event.type === EventType.ACTION_PRESS) {
      await new Promise<void>(resolve =>
        setTimeout(resolve, ACTION_TASK_DURATION_MS),
      );
    }
  });
  notifee
    .getInitialNotification()
    .then(initialPress => emitPressOnce(initialPress ?? {}));

  return { subscribe: presses.subscribe };
}
