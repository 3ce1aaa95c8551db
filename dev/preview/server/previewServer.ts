import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import type { Duplex } from 'node:stream';
import send from 'send';
import { WebSocketServer } from 'ws';
import { isFfmpegInstalled } from '../../node/nodeFfmpegRunner';
import { startSampleServer } from '../../samples/sampleServer';
import type { SampleServer } from '../../samples/serverTypes';
import {
  BRIDGE_PATH,
  FILES_ROUTE,
  GALLERY_ROUTE,
  SAMPLES_ROUTE,
} from '../protocol';
import { createBridgeMethods } from './bridgeMethods';
import { createBridgeServer } from './bridgeServer';
import type { Frontend } from './frontend';
import { isTrustedRequest } from './requestGuard';
import { proxySampleRequest } from './sampleProxy';

export interface PreviewServerOptions {
  frontend: Frontend;
  /** 0 selects a free port. */
  port: number;
  /** Absolute path of the app's files, its storage and the gallery. */
  dataDirectory: string;
  /** Sends every host to the sample server, so that no request leaves loopback. */
  routesAllHosts: boolean;
}

export interface PreviewServer {
  originUrl: string;
  galleryDirectory: string;
  hasFfmpeg: boolean;
  sampleServer: SampleServer;
  close(): Promise<void>;
}

type RouteHandler = (
  request: IncomingMessage,
  response: ServerResponse,
  path: string,
) => void;

function createDirectoryHandler(root: string): RouteHandler {
  return (request, response, path) => {
    send(request, path.replace(/\?.*/, ''), { root, index: false }).pipe(
      response,
    );
  };
}

export async function startPreviewServer({
  frontend,
  port,
  dataDirectory,
  routesAllHosts,
}: PreviewServerOptions): Promise<PreviewServer> {
  const filesDirectory = join(dataDirectory, 'files');
  const galleryDirectory = join(dataDirectory, 'gallery');
  const hasFfmpeg = isFfmpegInstalled();
  const sampleServer = await startSampleServer();
  const bridgeServer = createBridgeServer(
    createBridgeMethods({
      filesDirectory,
      galleryDirectory,
      storageDirectory: join(dataDirectory, 'storage'),
      hasFfmpeg,
      sampleServer,
      routesAllHosts,
    }),
  );
  const webSocketServer = new WebSocketServer({ noServer: true });
  const routes = Object.entries<RouteHandler>({
    [FILES_ROUTE]: createDirectoryHandler(filesDirectory),
    [GALLERY_ROUTE]: createDirectoryHandler(galleryDirectory),
    [SAMPLES_ROUTE]: (request, response, path) =>
      proxySampleRequest(sampleServer.originUrl, path, request, response),
  });

  function handleRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ): void {
    const url = request.url ?? '/';
    const route = routes.find(([prefix]) => url.startsWith(prefix));
    if (!isTrustedRequest(request)) {
      response
        .writeHead(403)
        .end('The Host or Origin header names another site.');
    } else if (route) {
      const [prefix, handleRoute] = route;
      // Downloaded bytes must not run as a script of this origin, which can call the bridge.
      response.setHeader('Content-Security-Policy', "script-src 'none'");
      response.setHeader('X-Content-Type-Options', 'nosniff');
      handleRoute(request, response, url.slice(prefix.length));
    } else {
      frontend.handleRequest(request, response);
    }
  }

  function handleUpgrade(
    request: IncomingMessage,
    socket: Duplex,
    head: Buffer,
  ): void {
    if (!isTrustedRequest(request)) {
      socket.on('error', () => socket.destroy());
      socket.end('HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n');
    } else if (request.url === BRIDGE_PATH) {
      webSocketServer.handleUpgrade(
        request,
        socket,
        head,
        bridgeServer.acceptConnection,
      );
    } else {
      frontend.handleUpgrade(request, socket, head);
    }
  }

  const httpServer = createServer(handleRequest).on('upgrade', handleUpgrade);
  await once(httpServer.listen(port, '127.0.0.1'), 'listening');

  return {
    originUrl: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    galleryDirectory,
    hasFfmpeg,
    sampleServer,
    async close() {
      httpServer.close().closeAllConnections();
      webSocketServer.clients.forEach(socket => socket.terminate());
      await bridgeServer.close();
      await sampleServer.close();
    },
  };
}
