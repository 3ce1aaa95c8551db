import { createEmitter } from '../../src/domain/emitter';

export function createFakeNetworkMonitor(initialConnection = 'wifi') {
  const emitter = createEmitter();
  let connection = initialConnection;
  return {
    readConnection: async () => connection,
    subscribe: emitter.subscribe,
    setConnection(nextConnection) {
      connection = nextConnection;
      emitter.emit(connection);
    },
  };
}
