import { closeSync, openSync, writeFileSync } from 'node:fs';
import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { throwIfAborted } from '../../src/domain/errors';
import type {
  Downloader,
  TransferRequest,
} from '../../src/domain/interfaces/downloader';
import { createHttpTransport, type Routing } from './httpTransport';

/** Writes synchronously: a write stream would drop its buffered bytes when the connection fails. */
async function writeBody(
  body: Readable,
  request: TransferRequest,
): Promise<void> {
  const fileDescriptor = openSync(request.destinationPath, 'w');
  try {
    let receivedBytes = 0;
    for await (const chunk of body) {
      writeFileSync(fileDescriptor, chunk);
      receivedBytes += chunk.length;
      request.onProgress(receivedBytes);
    }
  } finally {
    closeSync(fileDescriptor);
  }
}

/** Behaves as the Android adapter: a rejection leaves a prefix, and no transfer outlives the process. */
export function createNodeDownloader(routing: Routing): Downloader {
  const sendGetRequest = createHttpTransport(routing);
  return {
    runsWhileSuspended: false,

    downloadFile: request =>
      sendGetRequest(request, async ({ head, body }) => {
        request.onResponse(head);
        throwIfAborted(request.signal);
        const isSuccess = head.status >= 200 && head.status < 300;
        await (isSuccess ? writeBody(body, request) : finished(body.resume()));
        // An abort looks like the end of a body that is delimited by the connection's close.
        throwIfAborted(request.signal);
        return head;
      }),

    listDetachedTransfers: async () => [],
    discardTransfers: async () => {},
  };
}
