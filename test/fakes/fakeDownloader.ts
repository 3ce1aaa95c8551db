import { AppError, createAbortError } from '../../src/domain/errors';
import { createContent } from './fakeFileSystem';

const DEFAULT_RESOURCE = { byteLength: 100_000, etag: null };

function removeQuery(url) {
  return url.replace(/\?.*/, '');
}

/** The sourceId of the spans that a download of url consists of. */
export function getSourceId(url, etag = null) {
  return `${removeQuery(url)} ${etag}`;
}

function planResponse({ url, headers }, resource, fault) {
  if (fault.status) {
    return { head: { status: fault.status, headers: {} }, start: 0, end: 0 };
  }
  const { byteLength, etag, acceptsRanges = true } = resource;
  const [, first, last] = /^bytes=(\d+)-(\d+)$/.exec(headers.Range) ?? [];
  const isRanged =
    first && acceptsRanges && (headers['If-Range'] ?? etag) === etag;
  const start = isRanged ? Number(first) : 0;
  const end = isRanged ? Math.min(Number(last) + 1, byteLength) : byteLength;
  const responseHeaders = {
    'content-length': String(end - start),
    'content-range': isRanged
      ? `bytes ${start}-${end - 1}/${byteLength}`
      : undefined,
    'accept-ranges': acceptsRanges ? 'bytes' : undefined,
    etag: etag ?? undefined,
    ...fault.headers,
  };
  const head = { status: isRanged ? 206 : 200, headers: responseHeaders };
  return { head, start, end, sourceId: getSourceId(url, etag) };
}

/**
 * Serves resources from memory, in microtasks, into a fake file system. On 'android' a transfer
 * writes as it goes. On 'ios' it writes at its end, an interruption leaves resume data, and it
 * outlives the process.
 */
export function createFakeDownloader(fileSystem, platform = 'android') {
  const isIos = platform === 'ios';
  const resources = new Map();
  const requests = [];
  const transfers = new Map();
  const resumableBytes = new Map();
  const detachedTransfers = new Map();
  const sentBytesByHoldKey = new Map();
  let selectFault = () => null;
  let holdFraction = null;

  function getResource(url) {
    return resources.get(removeQuery(url)) ?? DEFAULT_RESOURCE;
  }

  function writeBody({ request, sourceId, start, receivedBytes }) {
    const content = createContent(sourceId, start + receivedBytes, start);
    fileSystem.setContent(request.destinationPath, content);
  }

  function failTransfer(transfer, error) {
    const { request, receivedBytes } = transfer;
    if (transfers.get(request.destinationPath) !== transfer) {
      return;
    }
    transfers.delete(request.destinationPath);
    if (isIos && receivedBytes && transfer.head.headers['accept-ranges']) {
      resumableBytes.set(request.destinationPath, receivedBytes);
    }
    transfer.reject(error);
  }

  function failWithNetworkError(transfer) {
    failTransfer(transfer, new AppError('network_error', 'Connection lost.'));
  }

  function sendBytes(transfer) {
    const { request, start, end, fault } = transfer;
    const { url, destinationPath } = request;
    const holdKey = destinationPath.replace(/[^/]*$/, '') + removeQuery(url);
    const sentBytes = sentBytesByHoldKey.get(holdKey) ?? 0;
    const allowedBytes =
      holdFraction === null
        ? Infinity
        : Math.floor(getResource(url).byteLength * holdFraction) - sentBytes;
    const lastByte = Math.min(
      end - start,
      fault.closeAfterBytes ?? fault.stallAfterBytes ?? Infinity,
    );
    const byteCount = Math.min(lastByte - transfer.receivedBytes, allowedBytes);
    if (byteCount > 0) {
      transfer.receivedBytes += byteCount;
      downloader.sentBytes += byteCount;
      sentBytesByHoldKey.set(holdKey, sentBytes + byteCount);
    }
    const isComplete = transfer.receivedBytes === end - start;
    if (transfer.sourceId && (!isIos || isComplete)) {
      writeBody(transfer);
    }
    if (byteCount > 0 || transfer.receivedBytes > 0) {
      request.onProgress(transfer.receivedBytes);
    }
    if (isComplete) {
      transfers.delete(destinationPath);
      transfer.resolve(transfer.head);
    } else if (transfer.receivedBytes >= fault.closeAfterBytes) {
      failWithNetworkError(transfer);
    }
  }

  function advanceTransfer(transfer) {
    const isOpen = () =>
      transfers.get(transfer.request.destinationPath) === transfer;
    if (transfer.fault.isUnreachable) {
      failWithNetworkError(transfer);
    }
    if (isOpen() && !transfer.hasResponded) {
      transfer.hasResponded = true;
      transfer.request.onResponse(transfer.head);
    }
    try {
      if (isOpen()) {
        sendBytes(transfer);
      }
    } catch (error) {
      failTransfer(transfer, error);
    }
  }

  function submitRequest(request) {
    const { url, headers, destinationPath, allowsMobileData } = request;
    const record = { url, headers, allowsMobileData, range: headers.Range };
    const fault = selectFault(record, requests.length) ?? {};
    const response = planResponse(request, getResource(url), fault);
    const receivedBytes =
      (response.sourceId && resumableBytes.get(destinationPath)) ?? 0;
    if (receivedBytes > 0) {
      record.range = `bytes=${response.start + receivedBytes}-${response.end - 1}`;
    }
    resumableBytes.delete(destinationPath);
    requests.push(record);
    return { ...response, fault, receivedBytes };
  }

  const downloader = {
    runsWhileSuspended: isIos,
    /** `{ url, headers, allowsMobileData, range }`. range is the Range header on the wire. */
    requests,
    sentBytes: 0,
    countOpenTransfers: () => transfers.size,

    /** resource is `{ byteLength, etag, acceptsRanges }`. Any other URL has 100,000 bytes. */
    addResource(url, resource) {
      resources.set(removeQuery(url), { ...DEFAULT_RESOURCE, ...resource });
    },
    /** Serves the files of a ClipInfo as its options describe them. */
    addClip({ options }) {
      options
        .filter(option => option.file)
        .forEach(({ streamUrl, file }) =>
          downloader.addResource(streamUrl, {
            byteLength: file.byteLength ?? DEFAULT_RESOURCE.byteLength,
            etag: file.validator,
            acceptsRanges: file.acceptsRanges,
          }),
        );
    },
    /**
     * fault is null, `{ status, headers, isUnreachable, closeAfterBytes, stallAfterBytes }`, or a
     * function from a request and its index to either. It applies to new requests.
     */
    setFault(fault) {
      selectFault = typeof fault === 'function' ? fault : () => fault;
    },
    /** Holds each job's transfers at this fraction of each resource. Null releases them. */
    holdAt(fraction) {
      holdFraction = fraction;
      [...transfers.values()].forEach(advanceTransfer);
    },
    /** Fails the open transfers, and every request until the next setFault. */
    cutNetwork() {
      downloader.setFault({ isUnreachable: true });
      [...transfers.values()].forEach(failWithNetworkError);
    },
    /** Leaves the open calls pending, as process death does. iOS completes their transfers. */
    killProcess() {
      if (isIos) {
        transfers.forEach((transfer, path) => {
          const receivedBytes = transfer.end - transfer.start;
          const detachedTransfer = { ...transfer, receivedBytes, fault: {} };
          if (transfer.sourceId) {
            writeBody(detachedTransfer);
          }
          detachedTransfers.set(path, detachedTransfer);
        });
      }
      transfers.clear();
    },

    downloadFile(request) {
      const { destinationPath, signal } = request;
      const detachedTransfer = detachedTransfers.get(destinationPath);
      if (signal.aborted) {
        return Promise.reject(createAbortError());
      }
      if (detachedTransfers.delete(destinationPath)) {
        request.onResponse(detachedTransfer.head);
        return Promise.resolve(detachedTransfer.head);
      }
      return new Promise((resolve, reject) => {
        const transfer = {
          ...submitRequest(request),
          request,
          resolve,
          reject,
        };
        transfers.set(destinationPath, transfer);
        signal.addEventListener('abort', () =>
          failTransfer(transfer, createAbortError()),
        );
        Promise.resolve().then(() => advanceTransfer(transfer));
      });
    },
    listDetachedTransfers: async () => [
      ...detachedTransfers.keys(),
      ...resumableBytes.keys(),
    ],
    async discardTransfers(directoryPath) {
      [resumableBytes, detachedTransfers].forEach(entries =>
        [...entries.keys()]
          .filter(path => path.startsWith(`${directoryPath}/`))
          .forEach(path => entries.delete(path)),
      );
    },
  };
  return downloader;
}
