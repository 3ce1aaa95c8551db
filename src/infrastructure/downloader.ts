import * as ReactNativeFs from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { createAbortError, throwIfAborted } from '../domain/errors';
import type {
  Downloader,
  TransferRequest,
} from '../domain/interfaces/downloader';
import { USER_AGENT, type ResponseHead } from '../domain/interfaces/http';
import { removePath } from './fileSystem';
import { convertNativeError } from './transfer/nativeErrors';
import { toNativeUrl } from './transfer/nativeUrl';
import {
  hasUsableBody,
  readFinalHead,
  readFirstOutcome,
  type NativeResponse,
  type TransferOutcome,
} from './transfer/transferOutcome';

const PROGRESS_INTERVAL_MS = 200;
// Android only. It exceeds the caller's stall timeout, which therefore decides.
const SOCKET_TIMEOUT_MS = 120_000;

/** Settles only after the native transfer has ended, so that no write follows. */
async function runTransfer(request: TransferRequest): Promise<TransferOutcome> {
  const { signal } = request;
  throwIfAborted(signal);
  let firstOutcome: TransferOutcome | undefined;

  function handleResponse(response: NativeResponse): void {
    if (firstOutcome) {
      return;
    }
    firstOutcome = readFirstOutcome(response, request);
    if (firstOutcome !== 'stale' && !signal.aborted) {
      request.onResponse(firstOutcome);
    }
    // The library would buffer an error body of any size.
    if (!hasUsableBody(firstOutcome)) {
      stopTransfer();
    }
  }

  function handleProgress({ bytesWritten }: { bytesWritten: number }): void {
    if (firstOutcome && hasUsableBody(firstOutcome) && !signal.aborted) {
      request.onProgress(bytesWritten);
    }
  }

  function stopTransfer(): void {
    ReactNativeFs.stopDownload(jobId);
  }

  const { jobId, promise } = ReactNativeFs.downloadFile({
    fromUrl: toNativeUrl(request.url),
    toFile: request.destinationPath,
    headers: { ...request.headers, 'User-Agent': USER_AGENT },
    background: true,
    allowsCellularAccess: request.allowsMobileData,
    connectionTimeout: SOCKET_TIMEOUT_MS,
    readTimeout: SOCKET_TIMEOUT_MS,
    progressInterval: PROGRESS_INTERVAL_MS,
    begin: handleResponse,
    progress: handleProgress,
  });
  signal.addEventListener('abort', stopTransfer);

  let result: ReactNativeFs.DownloadResultT;
  try {
    result = await promise;
  } catch (error) {
    throwIfAborted(signal);
    if (firstOutcome && !hasUsableBody(firstOutcome)) {
      return firstOutcome;
    }
    throw convertNativeError(error, 'network_error');
  } finally {
    signal.removeEventListener('abort', stopTransfer);
  }

  // iOS sends no begin event for an empty body or for a transfer that had already finished.
  handleResponse(result);
  // Throttling drops the last progress events.
  handleProgress(result);
  if (signal.aborted) {
    if (Platform.OS === 'ios') {
      await removePath(request.destinationPath);
    }
    throw createAbortError();
  }
  return firstOutcome === 'stale' ? 'stale' : readFinalHead(result, request);
}

async function downloadFile(request: TransferRequest): Promise<ResponseHead> {
  const outcome = await runTransfer(request);
  if (outcome !== 'stale') {
    return outcome;
  }
  await ReactNativeFs.discardDetachedDownloads(request.destinationPath);
  return downloadFile(request);
}

/** Depends on patches/@dr.pogodin+react-native-fs, which docs/ios.md describes. */
export function createDownloader(): Downloader {
  return {
    runsWhileSuspended: Platform.OS === 'ios',
    downloadFile,
    listDetachedTransfers: ReactNativeFs.listDetachedDownloads,
    discardTransfers: ReactNativeFs.discardDetachedDownloads,
  };
}
