import type { IncomingMessage } from 'node:http';

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost'];

/**
 * The bridge reads files and sends requests, so no other site may reach it. Host stops DNS
 * rebinding, Origin stops scripts and WebSockets, and Sec-Fetch-Site stops embedded resources,
 * which carry no Origin.
 */
export function isTrustedRequest({
  headers,
  socket,
}: IncomingMessage): boolean {
  const hasOwnHost = LOOPBACK_HOSTNAMES.some(
    hostname => headers.host === `${hostname}:${socket.localPort}`,
  );
  const hasOwnOrigin =
    headers.origin === undefined || headers.origin === `http://${headers.host}`;
  const isEmbeddedByOtherSite =
    headers['sec-fetch-site']?.endsWith('-site') &&
    headers['sec-fetch-dest'] !== 'document';
  return hasOwnHost && hasOwnOrigin && !isEmbeddedByOtherSite;
}
