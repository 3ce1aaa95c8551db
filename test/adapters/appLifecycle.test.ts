import { createAppLifecycle } from '../../src/infrastructure/appLifecycle';
import { installFakeAppState } from '../fakes/fakeAppState';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('in state %s, isForeground returns %s', (state, expected) => {
  installFakeAppState(state);

  expect(createAppLifecycle().isForeground()).toBe(expected);
});

test('reports only transitions to and from the background', () => {
  const setAppState = installFakeAppState();
  const listener = jest.fn();
  createAppLifecycle().subscribe(listener);

  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(
    setAppState,
  );

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('reports nothing after unsubscribing', () => {
  const setAppState = installFakeAppState();
  const listener = jest.fn();
  createAppLifecycle().subscribe(listener)();

  setAppState('background');

  expect(listener).not.toHaveBeenCalled();
});
