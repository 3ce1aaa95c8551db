import { createEmitter } from '../../src/domain/emitter';

export function createFakeAppLifecycle() {
  const emitter = createEmitter();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    subscribe: emitter.subscribe,
    setForeground(nextIsForeground) {
      isForeground = nextIsForeground;
      emitter.emit(isForeground);
    },
  };
}
