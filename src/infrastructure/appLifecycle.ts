import { AppState } from 'react-native';
import type { AppLifecycle } from '../domain/interfaces/device';

/** iOS is 'inactive' behind a system prompt or Control Center, where JavaScript still runs. */
function isForegroundState(state: string): boolean {
  return state !== 'background';
}

export function createAppLifecycle(): AppLifecycle {
  return {
    isForeground: () => isForegroundState(AppState.currentState),
    subscribe(listener) {
      let isForeground = isForegroundState(AppState.currentState);
      const subscription = AppState.addEventListener('change', state => {
        if (isForegroundState(state) !== isForeground) {
          isForeground = !isForeground;
          listener(isForeground);
        }
      });
      return () => subscription.remove();
    },
  };
}
