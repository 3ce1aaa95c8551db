import type { Emitter } from '../../../src/domain/emitter';
import type {
  AppLifecycle,
  Clipboard,
  NativeTheme,
  SystemLauncher,
} from '../../../src/domain/interfaces/device';
import type {
  NotificationPermission,
  Notifier,
} from '../../../src/domain/interfaces/notifications';
import { recordSystemCall, removeAlert, type DeviceStore } from './deviceStore';

/** The app is in the background while its browser tab is hidden. */
export function createAppLifecycle(): AppLifecycle {
  return {
    isForeground: () => !document.hidden,
    subscribe(listener) {
      const notifyListener = (): void => listener(!document.hidden);
      document.addEventListener('visibilitychange', notifyListener);
      return () =>
        document.removeEventListener('visibilitychange', notifyListener);
    },
  };
}

export function createNotifier(
  store: DeviceStore,
  alertPresses: Emitter<void>,
): Notifier {
  function getPermission(): NotificationPermission {
    const { hasPromptedForNotifications, settings } = store.getState();
    return hasPromptedForNotifications
      ? settings.notificationAnswer
      : 'undetermined';
  }

  return {
    requestPermission: async () =>
      store.setState({ hasPromptedForNotifications: true }),
    getPermission: async () => getPermission(),
    async showAlert(jobId, text) {
      if (getPermission() === 'granted') {
        removeAlert(store, jobId);
        store.setState(state => ({
          alerts: [{ jobId, ...text }, ...state.alerts],
        }));
      }
    },
    subscribeToAlertPress: alertPresses.subscribe,
  };
}

export function createClipboard(store: DeviceStore): Clipboard {
  return {
    readText: async () => store.getState().clipboardText,
    writeText: clipboardText => store.setState({ clipboardText }),
  };
}

export function createNativeTheme(): NativeTheme {
  return {
    applyTheme(theme) {
      document.documentElement.style.colorScheme =
        theme === 'system' ? 'light dark' : theme;
    },
  };
}

export function createSystemLauncher(store: DeviceStore): SystemLauncher {
  return {
    openAppSettings: async () =>
      recordSystemCall(store, { type: 'openAppSettings', target: null }),
    async openMailDraft(address) {
      const { hasMailApp } = store.getState().settings;
      if (hasMailApp) {
        recordSystemCall(store, { type: 'openMailDraft', target: address });
      }
      return hasMailApp;
    },
  };
}
