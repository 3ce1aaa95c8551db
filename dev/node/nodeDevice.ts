import path from 'node:path';
import { hostFlagsUrl } from '../../app.json';
import type { PipelineDevice } from '../../src/domain/interfaces/services';
import type { Unsubscribe } from '../../src/domain/interfaces/store';
import { createFlagSource } from '../../src/services/lookup/createFlagSource';
import { createTranscoder } from '../../src/services/processing/createTranscoder';
import { createDirectoryGallery } from './directoryGallery';
import { createFileStorage } from './fileStorage';
import type { Routing } from './httpTransport';
import { createNodeDownloader } from './nodeDownloader';
import { createNodeFfmpegRunner } from './nodeFfmpegRunner';
import { createNodeFileSystem } from './nodeFileSystem';
import { createNodeHttpClient } from './nodeHttpClient';

interface NodeDeviceOptions {
  routing: Routing;
  /** Holds the stored records and the parts. */
  dataDirectory: string;
  galleryDirectory: string;
}

function subscribeToNothing(): Unsubscribe {
  return () => {};
}

/** A device that is always on Wi-Fi and in the foreground, and shows no notifications. */
export function createNodeDevice({
  routing,
  dataDirectory,
  galleryDirectory,
}: NodeDeviceOptions): PipelineDevice {
  const httpClient = createNodeHttpClient(routing);
  const fileSystem = createNodeFileSystem(path.join(dataDirectory, 'files'));
  return {
    httpClient,
    fileSystem,
    flagSource: createFlagSource(httpClient, hostFlagsUrl),
    downloader: createNodeDownloader(routing),
    transcoder: createTranscoder(createNodeFfmpegRunner(), fileSystem),
    mediaStoreWriter: createDirectoryGallery(galleryDirectory),
    storage: createFileStorage(path.join(dataDirectory, 'storage')),
    networkMonitor: {
      readConnection: async () => 'wifi',
      subscribe: subscribeToNothing,
    },
    appLifecycle: { isForeground: () => true, subscribe: subscribeToNothing },
    notifier: {
      requestPermission: async () => {},
      getPermission: async () => 'denied',
      showAlert: async () => {},
      subscribeToAlertPress: subscribeToNothing,
    },
    backgroundExecution: {
      setActivity: () => {},
      subscribeToCommands: subscribeToNothing,
    },
  };
}
