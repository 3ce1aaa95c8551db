import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import { createShareReceiver } from '../../src/infrastructure/shareReceiver';
import { installFakeAppState } from '../fakes/fakeAppState';

const mockInbox = [];
jest.mock('../../src/infrastructure/specs/NativeShareInbox', () => ({
  drainSharedTexts: async () => mockInbox.splice(0),
}));

Linking.addEventListener = (eventName, listener) =>
  DeviceEventEmitter.addListener(eventName, listener);

const flushPromises = () => new Promise(setImmediate);

function subscribe(receiver = createShareReceiver()) {
  const texts = [];
  const unsubscribe = receiver.subscribe(text => texts.push(text));
  return { texts, unsubscribe };
}

function shareToRunningApp(text) {
  mockInbox.push(text);
  DeviceEventEmitter.emit(
    Platform.select({ android: 'AmberclipShareReceived', ios: 'url' }),
  );
}

afterEach(() => {
  mockInbox.length = 0;
  DeviceEventEmitter.removeAllListeners();
});

test('delivers the texts of a cold start in order', async () => {
  installFakeAppState();
  mockInbox.push('first', 'second');

  const { texts } = subscribe();
  await flushPromises();

  expect(texts).toEqual(['first', 'second']);
});

test('delivers a share while the app stays active', async () => {
  installFakeAppState();
  const { texts } = subscribe();

  shareToRunningApp('text');
  await flushPromises();

  expect(texts).toEqual(['text']);
});

test('delivers a share once when the event and an activation both occur', async () => {
  const setAppState = installFakeAppState();
  const { texts } = subscribe();

  shareToRunningApp('text');
  setAppState('active');
  await flushPromises();

  expect(texts).toEqual(['text']);
});

test('delivers on activation a share that raised no event', async () => {
  const setAppState = installFakeAppState('background');
  const { texts } = subscribe();
  mockInbox.push('text');

  setAppState('active');
  await flushPromises();

  expect(texts).toEqual(['text']);
});

test('leaves the inbox intact during a background launch', async () => {
  installFakeAppState('background');
  mockInbox.push('text');

  subscribe();
  await flushPromises();

  expect(mockInbox).toEqual(['text']);
});

test('keeps a text for the next listener when one leaves during the drain', async () => {
  installFakeAppState();
  const receiver = createShareReceiver();
  mockInbox.push('text');
  subscribe(receiver).unsubscribe();
  await flushPromises();

  expect(subscribe(receiver).texts).toEqual(['text']);
});
