import { createFakeAppLifecycle } from '../fakes/fakeAppLifecycle';

/** Has no isInternetReachable, as on iOS, where netinfo then makes its own request. */
function createState(type, isConnectionExpensive = false) {
  const isConnected = type !== 'none' && type !== 'unknown';
  return { type, isConnected, details: { isConnectionExpensive } };
}

/** Runs netinfo's real JavaScript over a fake of its native module. */
function launchApp(initialState) {
  jest.resetModules();
  const { DeviceEventEmitter, NativeModules } = require('react-native');
  const network = { state: initialState };
  NativeModules.RNCNetInfo = {
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: async () => network.state,
  };
  const {
    createNetworkMonitor,
  } = require('../../src/infrastructure/networkMonitor');
  const appLifecycle = createFakeAppLifecycle();
  const monitor = createNetworkMonitor(appLifecycle);
  const connections = [];
  monitor.subscribe(connection => connections.push(connection));
  return {
    network,
    appLifecycle,
    monitor,
    connections,
    emitState: state =>
      DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  global.fetch = jest.fn(() => new Promise(() => {}));
});

test.each([
  ['wifi', false, 'wifi'],
  ['ethernet', false, 'wifi'],
  ['vpn', false, 'wifi'],
  ['wifi', true, 'mobile'],
  ['vpn', true, 'mobile'],
  ['cellular', true, 'mobile'],
  ['cellular', false, 'mobile'],
  ['none', false, 'offline'],
  ['unknown', false, 'offline'],
])('reads type %s, metered %s, as %s', async (type, isMetered, expected) => {
  const { monitor } = launchApp(createState(type, isMetered));

  expect(await monitor.readConnection()).toBe(expected);
});

test('makes no reachability request', async () => {
  const app = launchApp(createState('wifi'));

  app.emitState(createState('cellular'));
  await jest.advanceTimersByTimeAsync(120_000);

  expect(global.fetch).not.toHaveBeenCalled();
});

test('reports each change of connection once', async () => {
  const app = launchApp(createState('wifi'));
  await jest.advanceTimersByTimeAsync(0);

  for (const type of ['ethernet', 'cellular', 'cellular', 'none']) {
    app.emitState(createState(type));
  }

  expect(app.connections).toEqual(['wifi', 'mobile', 'offline']);
});

test('reports a change that happened while the app was suspended', async () => {
  const app = launchApp(createState('wifi'));
  await jest.advanceTimersByTimeAsync(0);
  app.appLifecycle.setForeground(false);
  app.network.state = createState('cellular');

  app.appLifecycle.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(app.connections).toEqual(['wifi', 'mobile']);
});
