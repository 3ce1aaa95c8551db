import type { Unsubscribe } from './interfaces/store';

export interface Emitter<Value> {
  subscribe(listener: (value: Value) => void): Unsubscribe;
  emit(value: Value): void;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(value) {
      [...listeners].forEach(listener => listener(value));
    },
  };
}

/** Like createEmitter, but holds the values emitted while no listener exists for the next one. */
export function createBufferedEmitter<Value = void>(): Emitter<Value> {
  const emitter = createEmitter<Value>();
  const pendingValues: Value[] = [];
  let listenerCount = 0;
  return {
    subscribe(listener) {
      const unsubscribe = emitter.subscribe(listener);
      listenerCount += 1;
      pendingValues.splice(0).forEach(value => listener(value));
      return () => {
        unsubscribe();
        listenerCount -= 1;
      };
    },
    emit(value) {
      if (listenerCount === 0) {
        pendingValues.push(value);
      } else {
        emitter.emit(value);
      }
    },
  };
}
