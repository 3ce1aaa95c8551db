import { AppState, DeviceEventEmitter, Linking } from 'react-native';
import { createBufferedEmitter } from '../domain/emitter';
import type { ShareReceiver } from '../domain/interfaces/device';
import NativeShareInbox from './specs/NativeShareInbox';

/** MainActivity emits this event when a running activity receives a share. */
const SHARE_RECEIVED_EVENT = 'AmberclipShareReceived';

export function createShareReceiver(): ShareReceiver {
  // The buffer holds a text whose listener unsubscribed while the inbox was being drained.
  const sharedTexts = createBufferedEmitter<string>();

  async function drainInbox(): Promise<void> {
    // iOS can launch the app in the background and end it again, which would lose the texts.
    if (AppState.currentState !== 'background') {
      const texts = await NativeShareInbox.drainSharedTexts();
      texts.forEach(text => sharedTexts.emit(text));
    }
  }

  return {
    subscribe(listener) {
      const unsubscribe = sharedTexts.subscribe(listener);
      const subscriptions = [
        AppState.addEventListener('change', drainInbox),
        DeviceEventEmitter.addListener(SHARE_RECEIVED_EVENT, drainInbox),
        // The iOS extension opens the app's URL, also when the app is active in Split View.
        Linking.addEventListener('url', drainInbox),
      ];
      drainInbox();
      return () => {
        subscriptions.forEach(subscription => subscription.remove());
        unsubscribe();
      };
    },
  };
}
