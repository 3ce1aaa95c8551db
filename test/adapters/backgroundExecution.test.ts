import { Platform } from 'react-native';
import { createFakeAppLifecycle } from '../fakes/fakeAppLifecycle';
import { installFakeNotifeeModule } from '../fakes/fakeNotifeeModule';

let mockIsLockHeld = false;
jest.mock('../../src/infrastructure/specs/NativeProcess', () => ({
  acquireExecutionLock: () => (mockIsLockHeld = true),
  releaseExecutionLock: () => (mockIsLockHeld = false),
}));

const HOUR_MS = 3_600_000;
const TEXT = { title: 'Saving 1 clip', body: 'Coast' };
const RUNNING = { mode: 'running', text: TEXT, progressFraction: 0.4 };
const WAITING = { mode: 'waiting', text: TEXT };
const PAUSED = { mode: 'paused', text: TEXT };
const IDLE = { mode: 'idle' };

function launchApp(options = {}) {
  const notifee = installFakeNotifeeModule(options);
  const {
    createNotificationPresses,
  } = require('../../src/infrastructure/notificationPresses');
  const {
    createBackgroundExecution,
  } = require('../../src/infrastructure/backgroundExecution');
  const appLifecycle = createFakeAppLifecycle();
  const execution = createBackgroundExecution(
    createNotificationPresses(),
    appLifecycle,
  );
  return {
    notifee,
    appLifecycle,
    execution,
    getNotifications: () => [...notifee.notifications.values()],
    async setActivities(...activities) {
      for (const activity of activities) {
        execution.setActivity(activity);
        await jest.advanceTimersByTimeAsync(1000);
      }
    },
    readCommands() {
      const commands = [];
      execution.subscribeToCommands(command => commands.push(command))();
      return commands;
    },
  };
}

function createActionPress(notification) {
  const [{ pressAction }] = notification.android.actions;
  return { notification, pressAction };
}

beforeEach(() => {
  jest.useFakeTimers();
  mockIsLockHeld = false;
});

afterEach(() => jest.clearAllTimers());

test('holds the execution lock while jobs run', async () => {
  await launchApp().setActivities(RUNNING);

  expect(mockIsLockHeld).toBe(true);
});

test.each([WAITING, PAUSED, IDLE])(
  'releases the execution lock in mode $mode',
  async activity => {
    await launchApp().setActivities(RUNNING, activity);

    expect(mockIsLockHeld).toBe(false);
  },
);

if (Platform.OS === 'ios') {
  test('displays no notification', async () => {
    const app = launchApp();

    await app.setActivities(RUNNING, PAUSED);

    expect(app.getNotifications()).toEqual([]);
  });

  test('acquires an expired lock again on leaving the foreground', async () => {
    const app = launchApp();
    await app.setActivities(RUNNING);
    mockIsLockHeld = false;

    app.appLifecycle.setForeground(false);

    expect(mockIsLockHeld).toBe(true);
  });
}

if (Platform.OS === 'android') {
  describe('foreground service', () => {
    test('shows progress and Pause all on its own notification', async () => {
      const app = launchApp();

      await app.setActivities(RUNNING, { ...RUNNING, progressFraction: 0.75 });

      expect(app.getNotifications()).toMatchObject([
        {
          id: app.notifee.serviceNotificationId,
          android: {
            progress: { max: 100, current: 75 },
            actions: [{ title: 'Pause all' }],
          },
        },
      ]);
    });

    test('shows indeterminate progress for an unknown size', async () => {
      const app = launchApp();

      await app.setActivities({ ...RUNNING, progressFraction: null });

      expect(app.getNotifications()[0].android.progress).toEqual({
        indeterminate: true,
      });
    });

    test('starts once and keeps timers alive across a wait for the network', async () => {
      const app = launchApp();

      await app.setActivities(RUNNING, WAITING, RUNNING);

      expect(app.notifee).toMatchObject({
        serviceStartCount: 1,
        pendingTaskCount: 1,
      });
    });

    test.each([0, 1000])(
      'leaves nothing behind when the queue is idle after %i ms',
      async durationMs => {
        const app = launchApp();
        app.execution.setActivity(RUNNING);
        await jest.advanceTimersByTimeAsync(durationMs);

        await app.setActivities(IDLE);

        expect(app.notifee).toMatchObject({
          serviceStartCount: 1,
          serviceNotificationId: null,
          pendingTaskCount: 0,
          notifications: new Map(),
        });
      },
    );

    test('ends in the last of several rapid activities', async () => {
      const app = launchApp();
      [RUNNING, PAUSED, RUNNING, IDLE].forEach(app.execution.setActivity);

      await app.setActivities(WAITING);

      expect(app.getNotifications()).toMatchObject([
        { id: app.notifee.serviceNotificationId },
      ]);
    });

    test('starts on activation after a refusal in the background', async () => {
      const app = launchApp();
      app.appLifecycle.setForeground(false);
      app.notifee.refusesServiceStart = true;
      await app.setActivities(WAITING);

      app.notifee.refusesServiceStart = false;
      app.appLifecycle.setForeground(true);
      await jest.advanceTimersByTimeAsync(0);

      expect(app.notifee.serviceStartCount).toBe(1);
    });
  });

  describe('paused notification', () => {
    test('replaces the service and offers Resume all', async () => {
      const app = launchApp();

      await app.setActivities(RUNNING, PAUSED);

      expect(app.notifee.serviceNotificationId).toBeNull();
      expect(app.getNotifications()).toMatchObject([
        { android: { ongoing: false, actions: [{ title: 'Resume all' }] } },
      ]);
    });

    test.each([RUNNING, IDLE])('is removed in mode $mode', async activity => {
      const app = launchApp();

      await app.setActivities(RUNNING, PAUSED, activity);

      expect(app.notifee.notifications.has('queue:paused')).toBe(false);
    });

    test('is not restored by the launch that its dismissal causes', async () => {
      const app = launchApp();

      await app.setActivities(PAUSED);

      expect(app.getNotifications()).toEqual([]);
    });

    test.each([
      [34, undefined],
      [35, 'default'],
    ])(
      'on API %i resumes with launchActivity %s',
      async (apiLevel, expected) => {
        const app = launchApp({ apiLevel });

        await app.setActivities(RUNNING, PAUSED);

        const { pressAction } = createActionPress(app.getNotifications()[0]);
        expect(pressAction.launchActivity).toBe(expected);
      },
    );
  });

  describe('commands', () => {
    test('delivers Pause all', async () => {
      const app = launchApp();
      await app.setActivities(RUNNING);

      const press = createActionPress(app.getNotifications()[0]);
      app.notifee.emitEvent('actionPress', press);

      expect(app.readCommands()).toEqual(['pauseAll']);
    });

    test('delivers Resume all once to the process that it launches', async () => {
      const killedApp = launchApp();
      await killedApp.setActivities(RUNNING, PAUSED);
      const press = createActionPress(killedApp.getNotifications()[0]);

      const app = launchApp({ initialPress: press });
      app.notifee.emitEvent('actionPress', press);
      await jest.advanceTimersByTimeAsync(1000);

      expect(app.readCommands()).toEqual(['resumeAll']);
    });

    test('keeps timers alive after Resume all, until the service can start', async () => {
      const app = launchApp();
      await app.setActivities(RUNNING, PAUSED);

      const press = createActionPress(app.getNotifications()[0]);
      app.notifee.emitEvent('actionPress', press);
      await jest.advanceTimersByTimeAsync(3000);

      expect(app.notifee.pendingTaskCount).toBe(1);
    });
  });

  describe('background time limit', () => {
    async function launchInBackground(apiLevel) {
      const app = launchApp({ apiLevel });
      await app.setActivities(RUNNING);
      app.appLifecycle.setForeground(false);
      await jest.advanceTimersByTimeAsync(5 * HOUR_MS);
      return app;
    }

    test('pauses before six hours on Android 15, despite updates', async () => {
      const app = await launchInBackground(35);

      await app.setActivities(WAITING);
      await jest.advanceTimersByTimeAsync(0.9 * HOUR_MS);

      expect(app.readCommands()).toEqual(['pauseAll']);
    });

    test('restarts when the user opens the app', async () => {
      const app = await launchInBackground(35);

      app.appLifecycle.setForeground(true);
      app.appLifecycle.setForeground(false);
      await jest.advanceTimersByTimeAsync(5 * HOUR_MS);

      expect(app.readCommands()).toEqual([]);
    });

    test('does not apply before Android 15', async () => {
      const app = await launchInBackground(34);

      await jest.advanceTimersByTimeAsync(5 * HOUR_MS);

      expect(app.readCommands()).toEqual([]);
    });
  });
}
