import {
  createServer,
  type IncomingMessage,
  type RequestListener,
} from 'node:http';
import { join } from 'node:path';
import type { Duplex } from 'node:stream';

/** Serves the pages and their modules. Several preview servers can share one. */
export interface Frontend {
  handleRequest: RequestListener;
  handleUpgrade(request: IncomingMessage, socket: Duplex, head: Buffer): void;
  close(): Promise<void>;
}

export async function startFrontend({
  watchesFiles,
}: {
  watchesFiles: boolean;
}): Promise<Frontend> {
  const vite = await import('vite');
  // This server never listens. It receives the upgrades that have passed the request guard.
  const hotReloadServer = createServer();
  const viteServer = await vite.createServer({
    configFile: join(__dirname, '../vite.config.mts'),
    server: {
      middlewareMode: true,
      ws: { server: hotReloadServer },
      watch: watchesFiles ? {} : { ignored: () => true },
    },
  });
  return {
    handleRequest: viteServer.middlewares,
    handleUpgrade(request, socket, head) {
      hotReloadServer.emit('upgrade', request, socket, head);
    },
    close: () => viteServer.close(),
  };
}
