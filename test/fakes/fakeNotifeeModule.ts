const EVENT_NAME = 'app.notifee.notification-event';
const SERVICE_TASK_NAME = 'app.notifee.foreground-service-headless-task';
const EVENT_TYPES = { dismissed: 0, press: 1, actionPress: 2 };
const STATUSES = { notDetermined: -1, denied: 0, authorized: 1 };

/**
 * Simulates a new process with a fake of notifee's native module, under the library's real
 * JavaScript and validators. Require the adapters after calling this.
 */
export function installFakeNotifeeModule({
  apiLevel = 34,
  permission = 'authorized',
  initialPress = null,
} = {}) {
  jest.resetModules();
  const {
    AppRegistry,
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  const isAndroid = Platform.OS === 'android';
  const taskProviders = {};
  const channelIds = new Set();
  const fake = {
    notifications: new Map(),
    permission,
    promptAnswer: 'authorized',
    promptCount: 0,
    refusesServiceStart: false,
    serviceStartCount: 0,
    serviceNotificationId: null,
    pendingTaskCount: 0,
    emitEvent,
  };

  async function runHeadlessTask(taskName, data) {
    fake.pendingTaskCount += 1;
    await taskProviders[taskName]()(data);
    fake.pendingTaskCount -= 1;
  }

  function emitEvent(eventType, detail, { isForeground = false } = {}) {
    const event = { type: EVENT_TYPES[eventType], detail };
    if (isForeground) {
      DeviceEventEmitter.emit(EVENT_NAME, event);
    } else if (isAndroid) {
      runHeadlessTask(EVENT_NAME, event);
    } else {
      DeviceEventEmitter.emit(`${EVENT_NAME}-background`, event);
    }
  }

  async function getNotificationSettings() {
    // Android cannot report that the user has not been asked.
    const isHidden = isAndroid && fake.permission === 'notDetermined';
    return {
      authorizationStatus: STATUSES[isHidden ? 'denied' : fake.permission],
    };
  }

  function startService(notification) {
    if (fake.refusesServiceStart) {
      throw new Error('ForegroundServiceStartNotAllowedException');
    }
    fake.serviceStartCount += 1;
    fake.serviceNotificationId = notification.id;
    // The first headless task of a process starts after a delay.
    setTimeout(() => runHeadlessTask(SERVICE_TASK_NAME, { notification }), 500);
  }

  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  AppRegistry.registerHeadlessTask = (taskName, provider) => {
    taskProviders[taskName] = provider;
  };
  NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: apiLevel,
    addListener() {},
    removeListeners() {},
    getNotificationSettings,
    getInitialNotification: async () => initialPress,
    createChannel: async channel => channelIds.add(channel.id),
    async requestPermission() {
      fake.promptCount += 1;
      await new Promise(resolve => setTimeout(resolve, 1000));
      fake.permission = fake.promptAnswer;
      return getNotificationSettings();
    },
    async displayNotification(notification) {
      if (isAndroid && notification.android.asForegroundService) {
        startService(notification);
      }
      // Android drops a notification whose channel does not exist.
      if (!isAndroid || channelIds.has(notification.android.channelId)) {
        fake.notifications.set(notification.id, notification);
      }
    },
    async cancelAllNotificationsWithIds(ids) {
      ids
        .filter(id => id !== fake.serviceNotificationId)
        .forEach(id => fake.notifications.delete(id));
    },
    async stopForegroundService() {
      fake.notifications.delete(fake.serviceNotificationId);
      fake.serviceNotificationId = null;
    },
  };
  return fake;
}
