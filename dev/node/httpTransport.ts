import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { createAbortError, throwIfAborted } from '../../src/domain/errors';
import {
  USER_AGENT,
  type ResponseHead,
} from '../../src/domain/interfaces/http';
import { mapSystemError } from './systemErrors';

const MAX_REDIRECT_COUNT = 20;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

export interface Routing {
  /** Receives the requests for `*.example` hosts, each with its own Host header. */
  sampleOriginUrl: string | null;
  /** Sends every host to sampleOriginUrl. */
  routesAllHosts: boolean;
  /** Defaults to true. */
  reusesConnections?: boolean;
}

interface TransportRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

interface TransportResponse {
  head: ResponseHead;
  finalUrl: string;
  /** Decompressed. The headers still describe the compressed body, as on iOS. */
  body: Readable;
}

/**
 * Sends a GET, follows redirects and passes the response to readResponse.
 * Rejects with 'network_error', 'not_enough_storage' or 'aborted'.
 */
export type HttpTransport = <Result>(
  request: TransportRequest,
  readResponse: (response: TransportResponse) => Promise<Result>,
) => Promise<Result>;

function selectOrigin(url: URL, routing: Routing): URL {
  const isRouted = routing.routesAllHosts || url.hostname.endsWith('.example');
  return new URL((isRouted && routing.sampleOriginUrl) || url.origin);
}

function readHead(message: IncomingMessage): ResponseHead {
  const headerEntries = Object.entries(message.headersDistinct).map(
    ([name, values]) => [name, values?.join(', ')],
  );
  return {
    status: Number(message.statusCode),
    headers: Object.fromEntries(headerEntries),
  };
}

function decodeBody(message: IncomingMessage): Readable {
  // pipeline destroys the returned stream with the error, so its callback has nothing to do.
  return message.headers['content-encoding']?.toLowerCase() === 'gzip'
    ? pipeline(message, createGunzip(), () => {})
    : message;
}

export function createHttpTransport(routing: Routing): HttpTransport {
  // One agent per origin, so that hosts routed to the sample server share no connection.
  const agents = new Map<string, http.Agent>();

  function openMessage(
    url: URL,
    { headers, signal }: TransportRequest,
  ): Promise<IncomingMessage> {
    const origin = selectOrigin(url, routing);
    const client = origin.protocol === 'https:' ? https : http;
    const agent =
      agents.get(url.origin) ??
      new client.Agent({ keepAlive: routing.reusesConnections ?? true });
    agents.set(url.origin, agent);
    const options = {
      agent,
      path: url.pathname + url.search,
      headers: {
        'Accept-Encoding': 'gzip',
        ...headers,
        'User-Agent': USER_AGENT,
        Host: url.host,
      },
      signal,
    };
    return new Promise((resolve, reject) => {
      client.get(origin, options, resolve).on('error', reject);
    });
  }

  async function followRedirects(
    request: TransportRequest,
  ): Promise<TransportResponse> {
    let url = new URL(request.url);
    for (let count = 0; count <= MAX_REDIRECT_COUNT; count += 1) {
      if (url.protocol !== 'http:' && url.protocol !== 'https:') {
        throw new Error(`The protocol ${url.protocol} is not supported.`);
      }
      throwIfAborted(request.signal);
      const message = await openMessage(url, request);
      const head = readHead(message);
      const { location } = message.headers;
      if (!location || !REDIRECT_STATUSES.includes(head.status)) {
        return { head, finalUrl: url.href, body: decodeBody(message) };
      }
      message.destroy();
      url = new URL(location, url);
    }
    throw new Error(`The redirect count exceeds ${MAX_REDIRECT_COUNT}.`);
  }

  return async (request, readResponse) => {
    let response: TransportResponse | undefined;
    try {
      response = await followRedirects(request);
      return await readResponse(response);
    } catch (error) {
      throw request.signal.aborted
        ? createAbortError()
        : mapSystemError(error, 'network_error');
    } finally {
      // Closes the connection only when the body is incomplete.
      response?.body.destroy();
    }
  };
}
