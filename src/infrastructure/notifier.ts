import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type AndroidChannel,
} from '@notifee/react-native';
import { NOTIFICATION_TEXTS } from '../constants/strings';
import { createBufferedEmitter } from '../domain/emitter';
import type { KeyValueStorage } from '../domain/interfaces/device';
import type {
  NotificationPermission,
  Notifier,
} from '../domain/interfaces/notifications';
import { isAndroidApiAtLeast } from './androidApiLevel';
import { displayNotification } from './displayNotification';
import type { NotificationPresses } from './notificationPresses';

const ALERT_ID_PREFIX = 'alert:';
const ALERT_CHANNEL: AndroidChannel = {
  id: 'alerts',
  name: NOTIFICATION_TEXTS.alertChannel,
  importance: AndroidImportance.DEFAULT,
  sound: 'default',
};
const PERMISSION_API_LEVEL = 33;
const HAS_PROMPTED_KEY = 'hasPromptedForNotifications';

export function createNotifier(
  notificationPresses: NotificationPresses,
  storage: KeyValueStorage,
): Notifier {
  const alertPresses = createBufferedEmitter();
  let pendingRequest: Promise<void> | null = null;

  notificationPresses.subscribe(({ notificationId }) => {
    if (notificationId?.startsWith(ALERT_ID_PREFIX)) {
      alertPresses.emit();
    }
  });

  async function getPermission(): Promise<NotificationPermission> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
      return 'undetermined';
    }
    if (authorizationStatus !== AuthorizationStatus.DENIED) {
      return 'granted';
    }
    // Android also reports DENIED before the first prompt.
    const isUndetermined =
      isAndroidApiAtLeast(PERMISSION_API_LEVEL) &&
      (await storage.getItem(HAS_PROMPTED_KEY)) === null;
    return isUndetermined ? 'undetermined' : 'denied';
  }

  async function promptIfUndetermined(): Promise<void> {
    if ((await getPermission()) === 'undetermined') {
      await notifee.requestPermission({ badge: false });
      await storage.setItem(HAS_PROMPTED_KEY, 'true');
    }
  }

  return {
    getPermission,
    requestPermission() {
      // notifee keeps one callback on Android, so a concurrent request would strand the first.
      pendingRequest ??= promptIfUndetermined().finally(() => {
        pendingRequest = null;
      });
      return pendingRequest;
    },
    async showAlert(jobId, text) {
      if ((await getPermission()) === 'granted') {
        await displayNotification({
          id: ALERT_ID_PREFIX + jobId,
          text,
          channel: ALERT_CHANNEL,
          android: { showTimestamp: true },
        });
      }
    },
    subscribeToAlertPress: alertPresses.subscribe,
  };
}
