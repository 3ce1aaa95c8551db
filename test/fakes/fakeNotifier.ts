import { createBufferedEmitter } from '../../src/domain/emitter';

export function createFakeNotifier() {
  const pressEmitter = createBufferedEmitter();
  const notifier = {
    /** `{ jobId, title, body }` of each alert that was shown. */
    alerts: [],
    permission: 'undetermined',
    /** What the user answers to the permission prompt. */
    promptAnswer: 'granted',
    promptCount: 0,
    pressAlert: pressEmitter.emit,

    async requestPermission() {
      if (notifier.permission === 'undetermined') {
        notifier.promptCount += 1;
        notifier.permission = notifier.promptAnswer;
      }
    },
    getPermission: async () => notifier.permission,
    async showAlert(jobId, text) {
      if (notifier.permission === 'granted') {
        notifier.alerts.push({ jobId, ...text });
      }
    },
    subscribeToAlertPress: pressEmitter.subscribe,
  };
  return notifier;
}
