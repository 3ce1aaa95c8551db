import { Platform } from 'react-native';
import type { AppLifecycle } from '../domain/interfaces/device';
import type { BackgroundExecution } from '../domain/interfaces/notifications';
import { createAndroidBackgroundExecution } from './androidBackgroundExecution';
import type { NotificationPresses } from './notificationPresses';
import NativeProcess from './specs/NativeProcess';

/** The system session runs the transfers. The lock gives JavaScript time to submit and save. */
function createIosBackgroundExecution(
  appLifecycle: AppLifecycle,
): BackgroundExecution {
  let isRunning = false;

  function updateExecutionLock(): void {
    if (isRunning) {
      NativeProcess.acquireExecutionLock();
    } else {
      NativeProcess.releaseExecutionLock();
    }
  }

  // iOS ends the background task when its time expires, so each transition acquires it again.
  appLifecycle.subscribe(updateExecutionLock);

  return {
    setActivity(activity) {
      isRunning = activity.mode === 'running';
      updateExecutionLock();
    },
    // iOS has no progress notification, and therefore no commands.
    subscribeToCommands: () => () => {},
  };
}

export function createBackgroundExecution(
  notificationPresses: NotificationPresses,
  appLifecycle: AppLifecycle,
): BackgroundExecution {
  return Platform.OS === 'android'
    ? createAndroidBackgroundExecution(notificationPresses, appLifecycle)
    : createIosBackgroundExecution(appLifecycle);
}
