import appConfig from '../../../app.json';
import packageManifest from '../../../package.json';
import {
  createBufferedEmitter,
  createEmitter,
} from '../../../src/domain/emitter';
import type { QueueCommand } from '../../../src/domain/interfaces/notifications';
import type { DeviceServices } from '../../../src/domain/interfaces/services';
import { createFlagSource } from '../../../src/services/lookup/createFlagSource';
import type { PreviewControls } from '../controls';
import { connectBridge } from './bridgeClient';
import { createDeviceStore, removeAlert } from './deviceStore';
import {
  createFileSystem,
  createMediaStoreWriter,
  createStorage,
  createTranscoder,
  refreshGalleryFiles,
} from './fileServices';
import {
  createDownloader,
  createHttpClient,
  createNetworkMonitor,
} from './networkServices';
import {
  createAppLifecycle,
  createClipboard,
  createNativeTheme,
  createNotifier,
  createSystemLauncher,
} from './systemServices';

export interface PreviewDevice {
  device: DeviceServices;
  controls: PreviewControls;
}

export async function createPreviewDevice(): Promise<PreviewDevice> {
  const store = createDeviceStore();
  const bridge = await connectBridge(disconnectReason =>
    store.setState({ disconnectReason }),
  );
  const sharedTexts = createBufferedEmitter<string>();
  const alertPresses = createBufferedEmitter();
  const queueCommands = createEmitter<QueueCommand>();
  const httpClient = createHttpClient(bridge, store);
  const clipboard = createClipboard(store);

  function applyServerSpeed(): Promise<void> {
    return bridge.callMethod('setServerSpeed', [
      store.getState().settings.serverBytesPerSec,
    ]);
  }

  const [{ rootDirectory, hasFfmpeg }] = await Promise.all([
    bridge.callMethod('getServerInfo', []),
    refreshGalleryFiles(bridge, store),
    applyServerSpeed(),
  ]);
  store.setState({ hasFfmpeg });

  const device: DeviceServices = {
    httpClient,
    flagSource: createFlagSource(httpClient, appConfig.hostFlagsUrl),
    downloader: createDownloader(bridge, store),
    fileSystem: createFileSystem(bridge, store, rootDirectory),
    transcoder: createTranscoder(bridge),
    mediaStoreWriter: createMediaStoreWriter(bridge, store),
    storage: createStorage(bridge),
    networkMonitor: createNetworkMonitor(store),
    appLifecycle: createAppLifecycle(),
    notifier: createNotifier(store, alertPresses),
    backgroundExecution: {
      setActivity: queueActivity => store.setState({ queueActivity }),
      subscribeToCommands: queueCommands.subscribe,
    },
    shareReceiver: { subscribe: sharedTexts.subscribe },
    clipboard,
    // A computer has no vibration motor.
    haptics: { playEffect: () => {} },
    systemLauncher: createSystemLauncher(store),
    nativeTheme: createNativeTheme(),
    appInfo: {
      version: packageManifest.version,
      supportEmail: appConfig.supportEmail,
    },
  };

  const controls: PreviewControls = {
    getState: store.getState,
    subscribe: store.subscribe,
    async updateSettings(changes) {
      store.setState(state => ({
        settings: { ...state.settings, ...changes },
      }));
      await applyServerSpeed();
    },
    setClipboardText: clipboard.writeText,
    shareText: sharedTexts.emit,
    pressAlert(jobId) {
      removeAlert(store, jobId);
      alertPresses.emit();
    },
    sendQueueCommand: queueCommands.emit,
    async deleteGalleryFile(assetId) {
      await bridge.callMethod('deleteGalleryFile', [assetId]);
      await refreshGalleryFiles(bridge, store);
    },
  };

  return { device, controls };
}
