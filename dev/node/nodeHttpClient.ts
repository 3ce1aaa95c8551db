import type { Readable } from 'node:stream';
import type { HttpClient } from '../../src/domain/interfaces/http';
import { createHttpTransport, type Routing } from './httpTransport';

async function readBoundedBody(
  body: Readable,
  bodyLimit: number,
): Promise<Uint8Array | null> {
  const chunks: Buffer[] = [];
  let byteLength = 0;
  for await (const chunk of body) {
    byteLength += chunk.length;
    if (byteLength > bodyLimit) {
      return null;
    }
    chunks.push(chunk);
  }
  // A Buffer can be a view of a shared pool. The phone returns a whole ArrayBuffer.
  return new Uint8Array(Buffer.concat(chunks));
}

export function createNodeHttpClient(routing: Routing): HttpClient {
  const sendGetRequest = createHttpTransport(routing);
  return {
    sendRequest: request =>
      sendGetRequest(request, async ({ head, finalUrl, body }) => {
        const bodyLimit = request.getBodyLimit(head);
        const exceedsLimit = Number(head.headers['content-length']) > bodyLimit;
        return {
          ...head,
          finalUrl,
          body: exceedsLimit ? null : await readBoundedBody(body, bodyLimit),
        };
      }),
  };
}
