/* eslint-disable @typescript-eslint/explicit-function-return-type -- The page's types are inferred from these tables. */
import type { TransferRequest } from '../../../src/domain/interfaces/downloader';
import type { FileSystem } from '../../../src/domain/interfaces/fileSystem';
import type { HttpRequest } from '../../../src/domain/interfaces/http';
import { createFileStorage } from '../../node/fileStorage';
import { createNodeDownloader } from '../../node/nodeDownloader';
import { createNodeFileSystem } from '../../node/nodeFileSystem';
import { createNodeHttpClient } from '../../node/nodeHttpClient';
import type { SampleServer } from '../../samples/serverTypes';
import type { ServerInfo } from '../protocol';
import { ignoreContext, type CallContext } from './bridgeServer';
import { createGalleryMethods, createTranscoderMethods } from './mediaMethods';
import { assertPathInside } from './pathGuard';

interface BridgeOptions {
  filesDirectory: string;
  galleryDirectory: string;
  storageDirectory: string;
  hasFfmpeg: boolean;
  sampleServer: SampleServer;
  routesAllHosts: boolean;
}

function createStorageMethods({ storageDirectory }: BridgeOptions) {
  const storage = createFileStorage(storageDirectory);
  return {
    getAllKeys: ignoreContext(storage.getAllKeys),
    getItem: ignoreContext(storage.getItem),
    getMany: ignoreContext(storage.getMany),
    setItem: ignoreContext(storage.setItem),
    removeMany: ignoreContext(storage.removeMany),
  };
}

/** The Node FileSystem refuses a path outside its root by itself. */
function createFileMethods(fileSystem: FileSystem) {
  return {
    createDirectory: ignoreContext(fileSystem.createDirectory),
    listDirectory: ignoreContext(fileSystem.listDirectory),
    getFileSize: ignoreContext(fileSystem.getFileSize),
    moveFile: ignoreContext(fileSystem.moveFile),
    removePath: ignoreContext(fileSystem.removePath),
    readTextFile: ignoreContext(fileSystem.readTextFile),
    writeFile: ignoreContext(fileSystem.writeFile),
    joinFiles: ignoreContext(fileSystem.joinFiles),
    getFreeBytes: ignoreContext(fileSystem.getFreeBytes),
  };
}

function createNetworkMethods({
  filesDirectory,
  sampleServer,
  routesAllHosts,
}: BridgeOptions) {
  const routing = { sampleOriginUrl: sampleServer.originUrl, routesAllHosts };
  const httpClient = createNodeHttpClient(routing);
  const downloader = createNodeDownloader(routing);
  return {
    sendRequest: (
      { signal, requestValue }: CallContext,
      request: Omit<HttpRequest, 'signal' | 'getBodyLimit'>,
    ) =>
      httpClient.sendRequest({
        ...request,
        signal,
        getBodyLimit: head => requestValue<number>('getBodyLimit', head),
      }),
    downloadFile(
      { signal, emitEvent }: CallContext,
      request: Omit<TransferRequest, 'signal' | 'onResponse' | 'onProgress'>,
    ) {
      assertPathInside(filesDirectory, request.destinationPath);
      return downloader.downloadFile({
        ...request,
        signal,
        onResponse: head => emitEvent('onResponse', head),
        onProgress: receivedBytes => emitEvent('onProgress', receivedBytes),
      });
    },
    setServerSpeed: ignoreContext(async (linkBytesPerSec: number | null) =>
      sampleServer.setNetwork({ linkBytesPerSec }),
    ),
  };
}

export function createBridgeMethods(options: BridgeOptions) {
  const fileSystem = createNodeFileSystem(options.filesDirectory);
  return {
    getServerInfo: async (): Promise<ServerInfo> => ({
      rootDirectory: fileSystem.rootDirectory,
      hasFfmpeg: options.hasFfmpeg,
    }),
    ...createStorageMethods(options),
    ...createFileMethods(fileSystem),
    ...createNetworkMethods(options),
    ...createTranscoderMethods(fileSystem, options.hasFfmpeg),
    ...createGalleryMethods(options.filesDirectory, options.galleryDirectory),
  };
}

export type BridgeMethods = ReturnType<typeof createBridgeMethods>;
