import { AppError, createAbortError, throwIfAborted } from '../domain/errors';
import {
  USER_AGENT,
  type HttpClient,
  type HttpRequest,
  type HttpResponse,
} from '../domain/interfaces/http';
import { parseHeaderLines } from './transfer/headers';
import { toNativeUrl } from './transfer/nativeUrl';

const REPEATED_ABORT_DELAY_MS = 250;

type FinalHead = Omit<HttpResponse, 'body'>;

function openRequest({ url, headers }: HttpRequest): XMLHttpRequest {
  const xhr = new XMLHttpRequest();
  xhr.open('GET', toNativeUrl(url));
  xhr.responseType = 'arraybuffer';
  xhr.withCredentials = false;
  // no-store keeps playlists and pages out of the native HTTP cache.
  Object.entries({
    ...headers,
    'User-Agent': USER_AGENT,
    'Cache-Control': 'no-store',
  }).forEach(([name, value]) => xhr.setRequestHeader(name, value));
  return xhr;
}

function abortRequest(xhr: XMLHttpRequest): void {
  // iOS assigns the request id asynchronously, and abort() without one cancels nothing natively.
  if (xhr.readyState === xhr.OPENED) {
    setTimeout(() => xhr.abort(), REPEATED_ABORT_DELAY_MS);
  }
  xhr.abort();
}

/** Reads the response of xhr, and aborts it as soon as the body is known to exceed its limit. */
function readResponse(
  xhr: XMLHttpRequest,
  { url, getBodyLimit }: HttpRequest,
): Promise<HttpResponse> {
  return new Promise((resolve, reject) => {
    let response: { head: FinalHead; bodyLimit: number } | null = null;

    function enforceBodyLimit(byteCount: number): void {
      if (response && byteCount > response.bodyLimit) {
        resolve({ ...response.head, body: null });
        xhr.abort();
      }
    }

    function readHead(): void {
      if (xhr.readyState === xhr.UNSENT) {
        return;
      }
      const head = {
        status: xhr.status,
        headers: parseHeaderLines(xhr.getAllResponseHeaders()),
        finalUrl: xhr.responseURL || url,
      };
      response = { head, bodyLimit: getBodyLimit(head) };
      enforceBodyLimit(Number(head.headers['content-length'] ?? 0));
    }

    xhr.onreadystatechange = () => {
      if (xhr.readyState === xhr.HEADERS_RECEIVED) {
        // React Native assigns responseURL after this event.
        Promise.resolve()
          .then(readHead)
          .catch(error => {
            reject(error);
            xhr.abort();
          });
      }
    };
    xhr.onprogress = event => enforceBodyLimit(event.loaded);
    xhr.onload = () => {
      const body = new Uint8Array(xhr.response as ArrayBuffer);
      // Progress events are throttled and count compressed bytes.
      enforceBodyLimit(body.length);
      if (response) {
        resolve({ ...response.head, body });
      }
    };
    xhr.onabort = () => reject(createAbortError());
    xhr.onerror = xhr.ontimeout = () =>
      reject(new AppError('network_error', 'The GET request failed.'));
  });
}

async function sendRequest(request: HttpRequest): Promise<HttpResponse> {
  throwIfAborted(request.signal);
  const xhr = openRequest(request);
  const responsePromise = readResponse(xhr, request);
  const handleAbort = (): void => abortRequest(xhr);
  request.signal.addEventListener('abort', handleAbort);
  try {
    xhr.send();
    return await responsePromise;
  } finally {
    request.signal.removeEventListener('abort', handleAbort);
  }
}

/** Uses XMLHttpRequest, because React Native's fetch buffers a body of any size before it resolves. */
export function createHttpClient(): HttpClient {
  return { sendRequest };
}
