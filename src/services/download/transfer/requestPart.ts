import { AppError } from '../../../domain/errors';
import type { ResponseHead } from '../../../domain/interfaces/http';
import type { DownloadContext } from '../jobRun';
import {
  createPartHeaders,
  verifyResponse,
  type BodyExtent,
} from './partResponse';
import type { Part } from './parts';
import { RangeMismatchError } from './transferErrors';

export interface PartRequest {
  part: Part;
  destinationPath: string;
  /** Aborted by the caller to interrupt the request, and here to reject its body. */
  controller: AbortController;
  onAccept(extent: BodyExtent): void;
  onProgress(receivedBytes: number): void;
}

export interface PartResponse {
  /** Non-null when the bytes at destinationPath belong to the part. */
  extent: BodyExtent | null;
  /** Null when the body arrived to its end. */
  error: unknown;
  /** True when the Downloader rejected, and so may hold resume data. */
  isInterrupted: boolean;
}

/** Sends one request, verifying its head and watching it for a stall. Never rejects. */
export async function requestPart(
  { downloader, stallMonitor, settingsStore }: DownloadContext,
  { part, destinationPath, controller, onAccept, onProgress }: PartRequest,
): Promise<PartResponse> {
  const response: PartResponse = {
    extent: null,
    error: null,
    isInterrupted: false,
  };
  const stallWatch = stallMonitor.watchTransfer(() => {
    response.error ??= new AppError(
      'network_error',
      `The transfer of ${part.resource.name} stalled.`,
    );
    controller.abort();
  });

  function verifyHead(head: ResponseHead): void {
    try {
      response.extent = verifyResponse(part, head);
    } catch (error) {
      response.extent = null;
      response.error = error;
    }
  }

  try {
    const finalHead = await downloader.downloadFile({
      url: part.resource.url,
      headers: createPartHeaders(part),
      destinationPath,
      allowsMobileData: !settingsStore.getState().wifiOnly,
      signal: controller.signal,
      onResponse(head) {
        stallWatch.recordActivity();
        verifyHead(head);
        // An error page is left to end, because aborting it would create resume data on iOS.
        if (response.extent) {
          onAccept(response.extent);
        } else if (response.error instanceof RangeMismatchError) {
          controller.abort();
        }
      },
      onProgress(receivedBytes) {
        if (response.error === null) {
          stallWatch.recordActivity();
          onProgress(receivedBytes);
        }
      },
    });
    verifyHead(finalHead);
  } catch (error) {
    response.error ??= error;
    response.isInterrupted = true;
  }
  stallWatch.stopWatching();
  return response;
}
