import { AppError } from '../../../src/domain/errors';
import type { KeyValueStorage } from '../../../src/domain/interfaces/device';
import type { FileSystem } from '../../../src/domain/interfaces/fileSystem';
import type { MediaStoreWriter } from '../../../src/domain/interfaces/mediaStoreWriter';
import type { Transcoder } from '../../../src/domain/interfaces/transcoder';
import { FILES_ROUTE } from '../protocol';
import type { BridgeClient } from './bridgeClient';
import { recordSystemCall, type DeviceStore } from './deviceStore';

export function createStorage({ bindMethod }: BridgeClient): KeyValueStorage {
  return {
    getAllKeys: bindMethod('getAllKeys'),
    getItem: bindMethod('getItem'),
    getMany: bindMethod('getMany'),
    setItem: bindMethod('setItem'),
    removeMany: bindMethod('removeMany'),
  };
}

export function createFileSystem(
  { bindMethod, callMethod }: BridgeClient,
  store: DeviceStore,
  rootDirectory: string,
): FileSystem {
  return {
    rootDirectory,
    createDirectory: bindMethod('createDirectory'),
    listDirectory: bindMethod('listDirectory'),
    getFileSize: bindMethod('getFileSize'),
    moveFile: bindMethod('moveFile'),
    removePath: bindMethod('removePath'),
    readTextFile: bindMethod('readTextFile'),
    writeFile: bindMethod('writeFile'),
    joinFiles: bindMethod('joinFiles'),
    getFreeBytes: async () =>
      store.getState().settings.freeBytes ?? callMethod('getFreeBytes', []),
    getFileUri: path =>
      FILES_ROUTE + encodeURIComponent(path.slice(rootDirectory.length + 1)),
  };
}

export function createTranscoder({
  bindMethod,
  callMethod,
}: BridgeClient): Transcoder {
  return {
    transcode: ({ signal, onProgress, ...request }) =>
      callMethod('transcode', [request], { signal, callbacks: { onProgress } }),
    verifyFile: bindMethod('verifyFile'),
    extractThumbnail: bindMethod('extractThumbnail'),
  };
}

export async function refreshGalleryFiles(
  bridge: BridgeClient,
  store: DeviceStore,
): Promise<void> {
  store.setState({
    galleryFiles: await bridge.callMethod('listGalleryFiles', []),
  });
}

export function createMediaStoreWriter(
  bridge: BridgeClient,
  store: DeviceStore,
): MediaStoreWriter {
  const getAssetStatus = bridge.bindMethod('getAssetStatus');

  async function saveAsset(
    copyToGallery: () => Promise<string>,
  ): Promise<string> {
    if (store.getState().settings.galleryAnswer === 'denied') {
      throw new AppError('no_gallery_permission', 'galleryAnswer is denied.');
    }
    const assetId = await copyToGallery();
    await refreshGalleryFiles(bridge, store);
    return assetId;
  }

  async function launchAsset(
    type: 'openAsset' | 'shareAsset',
    assetId: string,
  ): Promise<void> {
    if ((await getAssetStatus(assetId)) === 'missing') {
      throw new Error(`assetId ${assetId} is not in the gallery.`);
    }
    recordSystemCall(store, { type, target: assetId });
  }

  return {
    // galleryAnswer is the answer to the prompt, and each save reads it.
    requestPermission: async () => {},
    saveVideo: (path, album) =>
      saveAsset(() => bridge.callMethod('saveVideo', [path, album])),
    saveAudio: path => saveAsset(() => bridge.callMethod('saveAudio', [path])),
    findAsset: bridge.bindMethod('findAsset'),
    getAssetStatus,
    getAssetLocation: () => 'gallery',
    openAsset: assetId => launchAsset('openAsset', assetId),
    shareAsset: assetId => launchAsset('shareAsset', assetId),
  };
}
