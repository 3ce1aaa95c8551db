import { Platform } from 'react-native';
import { createEmitter } from '../../../../src/domain/emitter';
import { createFakeAndroidDownloads } from './fakeAndroidDownloads';
import {
  createFakeDisk,
  createNativeFileJoiner,
  createNativeFileMethods,
} from './fakeDisk';
import { createFakeIosSession } from './fakeIosSession';
import { createFakeNetworking } from './fakeNetworking';
import { createFakeServer } from './fakeServer';

export const IS_IOS = Platform.OS === 'ios';

export async function waitUntil(isDone) {
  const deadlineMs = Date.now() + 30_000;
  do {
    await new Promise(resolve => setTimeout(resolve, 2));
    if (Date.now() > deadlineMs) {
      throw new Error(`Timed out waiting for ${isDone}.`);
    }
  } while (!isDone());
}

/** The native module under the library's real, patched JavaScript. */
function createNativeFs(disk, downloads, downloadOptions) {
  const beginEvents = createEmitter();
  const progressEvents = createEmitter();
  const callsByJobId = new Map();

  function downloadFile(options) {
    const { jobId } = options;
    downloadOptions.push(options);
    return new Promise((resolve, reject) => {
      let progressCount = 0;
      const call = {
        options,
        resolve: result => setImmediate(resolve, result),
        reject: error => setImmediate(reject, error),
        emitBegin: event => setImmediate(beginEvents.emit, { ...event, jobId }),
        // Dropping every second event stands for progressInterval.
        emitProgress(bytesWritten) {
          progressCount += 1;
          if (progressCount % 2 === 1) {
            setImmediate(progressEvents.emit, { jobId, bytesWritten });
          }
        },
      };
      callsByJobId.set(jobId, call);
      downloads.startDownload(call);
    });
  }

  return {
    ...createNativeFileMethods(disk),
    getConstants: () => ({
      DocumentDirectoryPath: IS_IOS ? '/container/Documents' : '/data/files',
      LibraryDirectoryPath: IS_IOS ? '/container/Library' : undefined,
    }),
    onDownloadBegin: beginEvents.subscribe,
    onDownloadProgress: progressEvents.subscribe,
    onDownloadResumable() {},
    downloadFile,
    stopDownload: jobId => downloads.stopDownload(callsByJobId.get(jobId)),
    listDetachedDownloads: async () => downloads.listDetachedDownloads(),
    discardDetachedDownloads: async path =>
      downloads.discardDetachedDownloads(path),
  };
}

/** Once isAlive() is false, the methods of target have no effect and never settle. */
export function bindToProcess(target, isAlive) {
  return Object.fromEntries(
    Object.entries(target).map(([name, value]) => [
      name,
      typeof value === 'function'
        ? (...args) => (isAlive() ? value(...args) : new Promise(() => {}))
        : value,
    ]),
  );
}

/** A disk, a server and the platform's downloader, shared by successive processes. */
export function createFakePhone() {
  const server = createFakeServer();
  const disk = createFakeDisk();
  const downloads = IS_IOS
    ? createFakeIosSession(server, disk)
    : createFakeAndroidDownloads(server, disk);
  const downloadOptions = [];

  /** Loads the real adapters into a new module registry. */
  function launchProcess() {
    let isAlive = true;
    jest.resetModules();
    const reactNative = require('react-native');
    const networking = createFakeNetworking(server, reactNative);
    const nativeFs = createNativeFs(disk, downloads, downloadOptions);
    Object.assign(reactNative.NativeModules, {
      Networking: networking,
      ReactNativeFs: bindToProcess(nativeFs, () => isAlive),
      AmberclipFileJoiner: createNativeFileJoiner(disk),
    });
    global.XMLHttpRequest = jest.requireActual(
      'react-native/Libraries/Network/XMLHttpRequest',
    ).default;

    const directory = '../../../../src/infrastructure';
    return {
      networking,
      httpClient: require(`${directory}/httpClient`).createHttpClient(),
      fileSystem: require(`${directory}/fileSystem`).createFileSystem(),
      downloader: require(`${directory}/downloader`).createDownloader(),
      isAlive: () => isAlive,
      kill() {
        isAlive = false;
        downloads.handleProcessDeath();
      },
    };
  }

  return { server, disk, downloadOptions, launchProcess };
}
