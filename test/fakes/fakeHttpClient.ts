import { AppError, createAbortError } from '../../src/domain/errors';

function toBytes(body = '') {
  return typeof body === 'string' ? new TextEncoder().encode(body) : body;
}

/** Returns the bytes from start to end of a resource, which is zeros wherever it has no content. */
function readContent({ body, trailer }, byteLength, start, end) {
  const bytes = new Uint8Array(end - start);
  bytes.set(toBytes(body).subarray(start, end));
  const trailerStart = byteLength - (trailer?.length ?? 0);
  if (end > trailerStart) {
    bytes.set(
      trailer.subarray(Math.max(0, start - trailerStart), end - trailerStart),
      Math.max(0, trailerStart - start),
    );
  }
  return bytes;
}

function createResponse(resource, rangeHeader, getBodyLimit) {
  const byteLength = resource.byteLength ?? toBytes(resource.body).length;
  const range =
    resource.acceptsRanges !== false &&
    !resource.status &&
    byteLength > 0 &&
    /^bytes=(\d+)-(\d+)$/.exec(rangeHeader ?? '');
  const start = range ? Number(range[1]) : 0;
  const end = range
    ? Math.min(
        byteLength,
        Number(range[2]) + 1,
        start + (resource.maxRangeLength ?? Infinity),
      )
    : byteLength;
  const head = {
    status: resource.status ?? (range ? 206 : 200),
    headers: {
      'content-type': resource.contentType,
      'content-length': Number.isFinite(end) ? String(end - start) : undefined,
      'content-range': range
        ? `bytes ${start}-${end - 1}/${byteLength}`
        : undefined,
      ...resource.headers,
    },
  };
  const isWithinLimit = end - start <= getBodyLimit(head);
  return {
    ...head,
    body: isWithinLimit ? readContent(resource, byteLength, start, end) : null,
  };
}

/**
 * An HttpClient that serves resources by URL, and 404 for any other. A resource is its body, or:
 * - { body, contentType, status, headers, acceptsRanges, maxRangeLength }
 * - with byteLength, body followed by zeros and then trailer; Infinity never ends
 * - { redirectUrl, dropsRange }, { hangs: true } or { isUnreachable: true }
 */
export function createFakeHttpClient(resources = {}, { latencyMs = 0 } = {}) {
  const requests = [];

  function findResource(url) {
    const resource = resources[url] ?? { status: 404 };
    return typeof resource === 'string' || resource instanceof Uint8Array
      ? { body: resource }
      : resource;
  }

  async function sendRequest({ url, headers, getBodyLimit, signal }) {
    const request = { url, headers, signal, receivedBytes: 0 };
    requests.push(request);
    if (latencyMs > 0) {
      await new Promise(resolve => setTimeout(resolve, latencyMs));
    }
    const { redirectUrl: finalUrl = url, dropsRange } = findResource(url);
    const resource = findResource(finalUrl);
    if (resource.hangs) {
      await new Promise(resolve => signal.addEventListener('abort', resolve));
    }
    if (signal.aborted) {
      throw createAbortError();
    }
    if (resource.isUnreachable) {
      throw new AppError('network_error', `${finalUrl} is unreachable.`);
    }
    const rangeHeader = dropsRange ? undefined : headers.Range;
    const response = createResponse(resource, rangeHeader, getBodyLimit);
    request.receivedBytes = response.body?.length ?? 0;
    return { ...response, finalUrl };
  }

  return {
    resources,
    requests,
    sendRequest,
    getRequestedUrls: () => requests.map(request => request.url),
    getReceivedBytes: () =>
      requests.reduce((sum, request) => sum + request.receivedBytes, 0),
  };
}
