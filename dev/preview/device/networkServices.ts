import { AppError, type ErrorCode } from '../../../src/domain/errors';
import type { NetworkMonitor } from '../../../src/domain/interfaces/device';
import type { Downloader } from '../../../src/domain/interfaces/downloader';
import type { HttpClient } from '../../../src/domain/interfaces/http';
import type { BridgeClient } from './bridgeClient';
import type { DeviceSettings, DeviceStore } from './deviceStore';

type FaultSelector = (settings: DeviceSettings) => ErrorCode | null;

const selectRequestFault: FaultSelector = settings =>
  settings.connection === 'offline' ? 'network_error' : null;

const selectTransferFault: FaultSelector = settings =>
  selectRequestFault(settings) ??
  (settings.freeBytes === 0 ? 'not_enough_storage' : null);

/** Runs operation, and fails it as soon as selectFault reports a fault in the device settings. */
async function runUntilFault<Value>(
  store: DeviceStore,
  selectFault: FaultSelector,
  signal: AbortSignal,
  operation: (signal: AbortSignal) => Promise<Value>,
): Promise<Value> {
  const faultController = new AbortController();

  function checkFault(): void {
    const errorCode = selectFault(store.getState().settings);
    if (errorCode) {
      faultController.abort(
        new AppError(errorCode, `The device settings cause ${errorCode}.`),
      );
    }
  }

  const unsubscribe = store.subscribe(checkFault);
  checkFault();
  try {
    return await operation(AbortSignal.any([signal, faultController.signal]));
  } catch (error) {
    throw faultController.signal.aborted && !signal.aborted
      ? faultController.signal.reason
      : error;
  } finally {
    unsubscribe();
  }
}

export function createHttpClient(
  bridge: BridgeClient,
  store: DeviceStore,
): HttpClient {
  return {
    sendRequest: ({ getBodyLimit, signal, ...request }) =>
      runUntilFault(store, selectRequestFault, signal, callSignal =>
        bridge.callMethod('sendRequest', [request], {
          signal: callSignal,
          callbacks: { getBodyLimit },
        }),
      ),
  };
}

/** Behaves as on Android, where transfers end with the process and none is ever detached. */
export function createDownloader(
  bridge: BridgeClient,
  store: DeviceStore,
): Downloader {
  return {
    runsWhileSuspended: false,
    downloadFile: ({ onResponse, onProgress, signal, ...request }) =>
      runUntilFault(store, selectTransferFault, signal, callSignal =>
        bridge.callMethod('downloadFile', [request], {
          signal: callSignal,
          callbacks: { onResponse, onProgress },
        }),
      ),
    listDetachedTransfers: async () => [],
    discardTransfers: async () => {},
  };
}

export function createNetworkMonitor(store: DeviceStore): NetworkMonitor {
  return {
    readConnection: async () => store.getState().settings.connection,
    subscribe: listener =>
      store.subscribe(({ settings }, previousState) => {
        if (settings.connection !== previousState.settings.connection) {
          listener(settings.connection);
        }
      }),
  };
}
