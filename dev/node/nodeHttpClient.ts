import type { Readable } from 'node:stream';
import type {
  HttpClient,
  HttpRequest,
  HttpResponse,
  ResponseHead,
} from '../../src/domain/interfaces/http';
import { createHttpTransport, type Routing } from './httpTransport';

/** The preview's server asks the browser for the limit, so getBodyLimit may be asynchronous. */
interface NodeHttpRequest extends Omit<HttpRequest, 'getBodyLimit'> {
  getBodyLimit(head: ResponseHead): number | Promise<number>;
}

interface NodeHttpClient extends HttpClient {
  sendRequest(request: NodeHttpRequest): Promise<HttpResponse>;
}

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

export function createNodeHttpClient(routing: Routing): NodeHttpClient {
  const sendGetRequest = createHttpTransport(routing);
  return {
    sendRequest: (request: NodeHttpRequest) =>
      sendGetRequest(request, async ({ head, finalUrl, body }) => {
        const bodyLimit = await request.getBodyLimit(head);
        const exceedsLimit = Number(head.headers['content-length']) > bodyLimit;
        return {
          ...head,
          finalUrl,
          body: exceedsLimit ? null : await readBoundedBody(body, bodyLimit),
        };
      }),
  };
}
