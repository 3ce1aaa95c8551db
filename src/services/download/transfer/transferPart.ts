import { AppError } from '../../../domain/errors';
import type { FileSystem } from '../../../domain/interfaces/fileSystem';
import type { DownloadContext, JobRun } from '../jobRun';
import type { ByteMeter } from './byteMeter';
import { getUnverifiedPath, getVerifiedPath } from './inventory';
import type { BodyExtent } from './partResponse';
import type { Part } from './parts';
import { requestPart } from './requestPart';
import { RangeMismatchError } from './transferErrors';

/** An entire resource of at most this size is read, to detect a mislabelled error page. */
const MAX_INSPECTED_BYTES = 8192;
const MARKUP_START = /^\s*(<[!?a-z]|\{\s*")/i;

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

async function isMarkup(
  fileSystem: FileSystem,
  path: string,
): Promise<boolean> {
  // Reading fails when the bytes are not UTF-8, as is usual for media.
  return MARKUP_START.test(await fileSystem.readTextFile(path).catch(() => ''));
}

/** Returns the error of a body that arrived to its end with byteCount bytes, or null. */
async function verifyBody(
  fileSystem: FileSystem,
  path: string,
  byteCount: number,
  extent: BodyExtent,
): Promise<AppError | null> {
  const expectedBytes = extent.byteCount ?? byteCount;
  const message = `Expected ${expectedBytes} bytes at ${path}, but received ${byteCount}.`;
  if (byteCount < expectedBytes) {
    return new AppError('network_error', message);
  }
  if (byteCount > expectedBytes) {
    return new RangeMismatchError(message);
  }
  const isInspected =
    byteCount <= MAX_INSPECTED_BYTES &&
    byteCount === (extent.resourceLength ?? byteCount);
  return byteCount === 0 || (isInspected && (await isMarkup(fileSystem, path)))
    ? new AppError('invalid_media', `${path} is empty or an error page.`)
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
    extent && hasEnded
      ? await verifyBody(fileSystem, path, byteCount, extent)
      : response.error;
  const isResumablePrefix =
    extent?.isResumable &&
    byteCount > 0 &&
    byteCount < Number(extent.byteCount);
  if (!extent || (error !== null && !isResumablePrefix)) {
    meter.recordStoredBytes(path, 0);
    await fileSystem.removePath(path);
    return { remainingPart: part, error };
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
