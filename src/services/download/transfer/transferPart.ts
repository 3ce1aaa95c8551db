import { AppError } from '../../../domain/errors';
import type { DownloadContext, JobRun } from '../jobRun';
import type { ByteMeter } from './byteMeter';
import { getUnverifiedPath, getVerifiedPath } from './inventory';
import type { BodyExtent } from './partResponse';
import type { Part } from './parts';
import { requestPart } from './requestPart';
import { RangeMismatchError } from './transferErrors';

export interface PartTransfer {
  part: Part;
  controller: AbortController;
  onAccept(): void;
}

export interface PartResult {
  /** The bytes of the part that are not stored. */
  remainingPart: Part | null;
  /** Null with a remainingPart when the server caps its ranges. */
  error: unknown;
}

/** Returns the error of a body that arrived to its end with byteCount bytes, or null. */
function verifyLength(byteCount: number, extent: BodyExtent): AppError | null {
  const expectedBytes = extent.byteCount ?? byteCount;
  const message = `Expected ${expectedBytes} bytes, but received ${byteCount}.`;
  if (byteCount < expectedBytes) {
    return new AppError('network_error', message);
  }
  if (byteCount > expectedBytes) {
    return new RangeMismatchError(message);
  }
  return byteCount === 0
    ? new AppError('invalid_media', 'The response body is empty.')
    : null;
}

function getRemainingPart(
  part: Part,
  storedBytes: number,
  resourceLength: number,
): Part | null {
  const resource = { ...part.resource, byteLength: resourceLength };
  const start = part.start + storedBytes;
  const end = part.end ?? resourceLength;
  return start < end ? { resource, start, end } : null;
}

/** Requests part and stores its verified bytes: all of them, or a prefix that can be continued. */
export async function transferPart(
  context: DownloadContext,
  { paths }: JobRun,
  meter: ByteMeter,
  { part, controller, onAccept }: PartTransfer,
): Promise<PartResult> {
  const { fileSystem, downloader } = context;
  const path = getUnverifiedPath(paths, part);
  const response = await requestPart(context, {
    part,
    destinationPath: path,
    controller,
    onAccept({ resourceLength }) {
      if (resourceLength !== null) {
        meter.recordResourceLength(part.resource.name, resourceLength);
      }
      onAccept();
    },
    onProgress: receivedBytes => meter.recordProgress(path, receivedBytes),
  });
  if (response.isInterrupted && downloader.runsWhileSuspended) {
    // There is no file: the received bytes are in the Downloader's resume data.
    return { remainingPart: part, error: response.error };
  }

  const { extent } = response;
  const byteCount = extent ? ((await fileSystem.getFileSize(path)) ?? 0) : 0;
  const hasEnded = !response.isInterrupted || byteCount === extent?.byteCount;
  const error =
    extent && hasEnded ? verifyLength(byteCount, extent) : response.error;
  const isResumablePrefix =
    extent?.isResumable &&
    byteCount > 0 &&
    byteCount < Number(extent.byteCount);
  if (!extent || (error !== null && !isResumablePrefix)) {
    meter.recordStoredBytes(path, 0);
    await fileSystem.removePath(path);
    return { remainingPart: part, error };
  }

  if (!extent.hasVerifiableEnd) {
    await fileSystem.writeFile(paths.unverifiedEndMarkerPath, '', 'utf8');
  }
  const resourceLength = extent.resourceLength ?? byteCount;
  await fileSystem.moveFile(
    path,
    getVerifiedPath(paths, part, byteCount, resourceLength),
  );
  meter.recordResourceLength(part.resource.name, resourceLength);
  meter.recordStoredBytes(path, byteCount);
  return {
    remainingPart: getRemainingPart(part, byteCount, resourceLength),
    error,
  };
}
