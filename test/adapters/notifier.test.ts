import { Platform } from 'react-native';
import { installFakeNotifeeModule } from '../fakes/fakeNotifeeModule';
import { createFakeStorage } from '../fakes/fakeStorage';

const TEXT = { title: 'Saved', body: 'Coast · MP3' };
const ALERT_PRESS = {
  notification: { id: 'alert:job-1', data: { postedAtMs: '1' } },
  pressAction: { id: 'default' },
};

function launchApp(options = {}, storage = createFakeStorage()) {
  const notifee = installFakeNotifeeModule(options);
  const {
    createNotificationPresses,
  } = require('../../src/infrastructure/notificationPresses');
  const { createNotifier } = require('../../src/infrastructure/notifier');
  const notifier = createNotifier(createNotificationPresses(), storage);
  return { notifee, notifier, storage };
}

async function requestPermission(notifier) {
  await Promise.all([notifier.requestPermission(), jest.runAllTimersAsync()]);
}

async function countPresses(notifier) {
  await jest.runAllTimersAsync();
  const listener = jest.fn();
  notifier.subscribeToAlertPress(listener);
  return listener.mock.calls.length;
}

beforeEach(() => jest.useFakeTimers());

describe('permission', () => {
  test('is undetermined before the first prompt', async () => {
    const { notifier } = launchApp({ permission: 'notDetermined' });

    expect(await notifier.getPermission()).toBe('undetermined');
  });

  test('is granted after the user accepts', async () => {
    const { notifier } = launchApp({ permission: 'notDetermined' });

    await requestPermission(notifier);

    expect(await notifier.getPermission()).toBe('granted');
  });

  test('is denied when notifications are off on Android 12', async () => {
    const { notifier } = launchApp({ permission: 'denied', apiLevel: 32 });

    expect(await notifier.getPermission()).toBe('denied');
  });

  test('is not requested again after a refusal and a restart', async () => {
    const firstLaunch = launchApp({ permission: 'notDetermined' });
    firstLaunch.notifee.promptAnswer = 'denied';
    await requestPermission(firstLaunch.notifier);
    const { notifee, notifier } = launchApp(
      { permission: 'denied' },
      firstLaunch.storage,
    );

    await requestPermission(notifier);

    expect(notifee.promptCount).toBe(0);
  });

  test('shares one prompt between concurrent requests', async () => {
    const { notifee, notifier } = launchApp({ permission: 'notDetermined' });

    await Promise.all([
      notifier.requestPermission(),
      requestPermission(notifier),
    ]);

    expect(notifee.promptCount).toBe(1);
  });
});

describe('showAlert', () => {
  test('replaces the earlier alert of the same job only', async () => {
    const { notifee, notifier } = launchApp();

    await notifier.showAlert('job-1', { title: 'Failed', body: 'First' });
    await notifier.showAlert('job-2', { title: 'Saved', body: 'Second' });
    await notifier.showAlert('job-1', { title: 'Saved', body: 'First' });

    expect([...notifee.notifications.values()]).toMatchObject([
      { title: 'Saved', body: 'First' },
      { title: 'Saved', body: 'Second' },
    ]);
  });

  test('does nothing without permission', async () => {
    const { notifee, notifier } = launchApp({ permission: 'denied' });

    await notifier.showAlert('job-1', TEXT);

    expect(notifee.notifications.size).toBe(0);
  });

  test('escapes markup where the platform parses it', async () => {
    const { notifee, notifier } = launchApp();

    await notifier.showAlert('job-1', { title: 'Saved', body: '<b>R&D' });

    expect(notifee.notifications.get('alert:job-1').body).toBe(
      Platform.select({ android: '&lt;b&gt;R&amp;D', ios: '<b>R&D' }),
    );
  });

  if (Platform.OS === 'android') {
    test('opens the app when pressed', async () => {
      const { notifee, notifier } = launchApp();

      await notifier.showAlert('job-1', TEXT);

      expect(notifee.notifications.get('alert:job-1').android).toMatchObject({
        pressAction: { launchActivity: 'default' },
      });
    });
  }
});

describe('subscribeToAlertPress', () => {
  test.each([true, false])(
    'delivers a press when isForeground is %s',
    async isForeground => {
      const { notifee, notifier } = launchApp();

      notifee.emitEvent('press', ALERT_PRESS, { isForeground });

      expect(await countPresses(notifier)).toBe(1);
    },
  );

  test('delivers the press that launched the app', async () => {
    const { notifier } = launchApp({ initialPress: ALERT_PRESS });

    expect(await countPresses(notifier)).toBe(1);
  });

  test('delivers a launching press once when it is also an event', async () => {
    const { notifee, notifier } = launchApp({ initialPress: ALERT_PRESS });

    notifee.emitEvent('press', ALERT_PRESS, { isForeground: true });

    expect(await countPresses(notifier)).toBe(1);
  });

  test('delivers a press on each successive alert of one job', async () => {
    const { notifee, notifier } = launchApp();

    for (const title of ['Download failed', 'Saved']) {
      await jest.advanceTimersByTimeAsync(1000);
      await notifier.showAlert('job-1', { ...TEXT, title });
      const notification = notifee.notifications.get('alert:job-1');
      notifee.emitEvent('press', { ...ALERT_PRESS, notification });
    }

    expect(await countPresses(notifier)).toBe(2);
  });

  test('ignores the intent that a relaunch from Recents repeats', async () => {
    const { notification } = ALERT_PRESS;
    const { notifier } = launchApp({ initialPress: { notification } });

    expect(await countPresses(notifier)).toBe(0);
  });

  test('ignores a dismissal', async () => {
    const { notifee, notifier } = launchApp();

    notifee.emitEvent('dismissed', ALERT_PRESS);

    expect(await countPresses(notifier)).toBe(0);
  });

  test('ignores a press on the progress notification', async () => {
    const { notifee, notifier } = launchApp();

    notifee.emitEvent('press', {
      ...ALERT_PRESS,
      notification: { id: 'queue:progress' },
    });

    expect(await countPresses(notifier)).toBe(0);
  });
});
