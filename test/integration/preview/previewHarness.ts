import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { decode, encode } from '@msgpack/msgpack';
import { WebSocket } from 'ws';
import { BRIDGE_PATH } from '../../../dev/preview/protocol';
import { startPreviewServer } from '../../../dev/preview/server/previewServer';

export const OUTSIDE_TEXT = 'outside the data directory';

const fakeFrontend = {
  handleRequest: (_request, response) => response.end('page'),
  handleUpgrade: (_request, socket) => socket.destroy(),
};

/** The page side of the bridge protocol. */
async function connectPage(originUrl, socketOptions) {
  const socket = new WebSocket(originUrl + BRIDGE_PATH, socketOptions);
  const pendingCalls = [];
  socket.on('message', data => {
    const message = decode(data);
    const { resolve, reject, callbacks } = pendingCalls[message.callId];
    if (message.type === 'callback') {
      const value = callbacks[message.name]?.(message.value);
      if (message.expectsReply) {
        socket.send(encode({ type: 'reply', callId: message.callId, value }));
      }
    } else if (message.type === 'error') {
      reject(Object.assign(new Error(message.message), message));
    } else {
      resolve(message.value);
    }
  });
  await once(socket, 'open');
  return {
    socket,
    callMethod: (method, parameters, callbacks = {}) =>
      new Promise((resolve, reject) => {
        const callId = pendingCalls.push({ resolve, reject, callbacks }) - 1;
        socket.send(encode({ type: 'call', callId, method, parameters }));
      }),
    abortLastCall: () =>
      socket.send(encode({ type: 'abort', callId: pendingCalls.length - 1 })),
  };
}

/** Starts a preview server whose data directory has a sibling file, at outsidePath. */
export async function startPreviewHarness() {
  const parentDirectory = mkdtempSync(join(tmpdir(), 'amberclip-preview-'));
  const dataDirectory = join(parentDirectory, 'data');
  const outsidePath = join(parentDirectory, 'outside.txt');
  writeFileSync(outsidePath, OUTSIDE_TEXT);
  const server = await startPreviewServer({
    frontend: fakeFrontend,
    port: 0,
    dataDirectory,
    routesAllHosts: true,
  });
  return {
    server,
    outsidePath,
    filesDirectory: join(dataDirectory, 'files'),
    connectPage: socketOptions => connectPage(server.originUrl, socketOptions),
    /** Sends path as given, without the normalization that fetch applies. */
    async sendRequest(path, headers = {}) {
      const [response] = await once(
        get(server.originUrl, { path, headers, agent: false }),
        'response',
      );
      return {
        status: response.statusCode,
        headers: response.headers,
        text: String(await buffer(response)),
      };
    },
    async close() {
      await server.close();
      rmSync(parentDirectory, { recursive: true });
    },
  };
}
