import { createBufferedEmitter } from '../../src/domain/emitter';

export function createFakeBackgroundExecution() {
  const commandEmitter = createBufferedEmitter();
  const activities = [];
  return {
    activities,
    sendCommand: commandEmitter.emit,
    setActivity(activity) {
      activities.push(activity);
    },
    subscribeToCommands: commandEmitter.subscribe,
  };
}
