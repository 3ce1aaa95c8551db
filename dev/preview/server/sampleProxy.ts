import { get, type IncomingMessage, type ServerResponse } from 'node:http';
import { pipeline } from 'node:stream';

/**
 * Streams `<host>/<path>` from the sample server. The host stays in the path, so that the
 * relative URLs of a playlist resolve to this route too.
 */
export function proxySampleRequest(
  sampleOriginUrl: string,
  hostAndPath: string,
  request: IncomingMessage,
  response: ServerResponse,
): void {
  const sampleUrl = `https://${hostAndPath}`;
  if (!URL.canParse(sampleUrl)) {
    response.writeHead(400).end();
    return;
  }
  const { host, pathname, search } = new URL(sampleUrl);
  const { range } = request.headers;
  const options = {
    path: pathname + search,
    headers: { host, ...(range && { range }) },
  };
  const sampleRequest = get(sampleOriginUrl, options, sampleResponse => {
    response.writeHead(
      Number(sampleResponse.statusCode),
      sampleResponse.headers,
    );
    // pipeline destroys both streams on an error, so its callback has nothing to do.
    pipeline(sampleResponse, response, () => {});
  });
  sampleRequest.on('error', () => response.destroy());
  response.on('close', () => sampleRequest.destroy());
}
