import { AppState } from 'react-native';
import { createEmitter } from '../../src/domain/emitter';

/** Replaces the preset's inert AppState mock. Returns a function that changes the state. */
export function installFakeAppState(initialState = 'active') {
  const emitter = createEmitter();
  AppState.currentState = initialState;
  AppState.addEventListener = (_eventName, listener) => ({
    remove: emitter.subscribe(listener),
  });
  return function setAppState(state) {
    AppState.currentState = state;
    emitter.emit(state);
  };
}
