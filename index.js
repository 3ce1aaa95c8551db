// uuid needs crypto.getRandomValues, so this polyfill is imported first.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { hostFlagsUrl, name, supportEmail } from './app.json';
import { App } from './src/app/App';
import { createAppInfo } from './src/infrastructure/appInfo';
import { createAppLifecycle } from './src/infrastructure/appLifecycle';
import { createBackgroundExecution } from './src/infrastructure/backgroundExecution';
import { createClipboard } from './src/infrastructure/clipboard';
import { createDownloader } from './src/infrastructure/downloader';
import { createFfmpegRunner } from './src/infrastructure/ffmpegRunner';
import { createFileSystem } from './src/infrastructure/fileSystem';
import { createHaptics } from './src/infrastructure/haptics';
import { createHttpClient } from './src/infrastructure/httpClient';
import { createMediaStoreWriter } from './src/infrastructure/mediaStoreWriter';
import { createNativeTheme } from './src/infrastructure/nativeTheme';
import { createNetworkMonitor } from './src/infrastructure/networkMonitor';
import { createNotificationPresses } from './src/infrastructure/notificationPresses';
import { createNotifier } from './src/infrastructure/notifier';
import { createShareReceiver } from './src/infrastructure/shareReceiver';
import { createStorage } from './src/infrastructure/storage';
import { createSystemLauncher } from './src/infrastructure/systemLauncher';
import { WebViewPlayer } from './src/infrastructure/WebViewPlayer';
import { createFlagSource } from './src/services/lookup/createFlagSource';
import { createTranscoder } from './src/services/processing/createTranscoder';
import { startPipeline } from './src/services/startPipeline';

const appLifecycle = createAppLifecycle();
const fileSystem = createFileSystem();
const httpClient = createHttpClient();
const notificationPresses = createNotificationPresses();
const storage = createStorage();

/** @type {import('./src/domain/interfaces/services').DeviceServices} */
const device = {
  appInfo: createAppInfo(supportEmail),
  appLifecycle,
  backgroundExecution: createBackgroundExecution(
    notificationPresses,
    appLifecycle,
  ),
  clipboard: createClipboard(),
  downloader: createDownloader(),
  fileSystem,
  flagSource: createFlagSource(httpClient, hostFlagsUrl),
  haptics: createHaptics(),
  httpClient,
  mediaStoreWriter: createMediaStoreWriter(),
  nativeTheme: createNativeTheme(),
  networkMonitor: createNetworkMonitor(appLifecycle),
  notifier: createNotifier(notificationPresses, storage),
  shareReceiver: createShareReceiver(),
  storage,
  systemLauncher: createSystemLauncher(),
  transcoder: createTranscoder(createFfmpegRunner(), fileSystem),
};

const services = { ...device, ...startPipeline(device) };

function Root() {
  return <App services={services} Player={WebViewPlayer} />;
}

AppRegistry.registerComponent(name, () => Root);
