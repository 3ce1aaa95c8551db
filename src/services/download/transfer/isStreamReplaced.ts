import { throwIfAborted } from '../../../domain/errors';
import type { DownloadContext, JobRun } from '../jobRun';
import { readInventory } from './inventory';
import type { SourcePlan } from './planSource';
import { requestPart } from './requestPart';
import { isRetryable } from './transferErrors';

/**
 * Compares the length of one stored segment with the server's, by requesting its first byte.
 * A replaced stream can keep its segment names and durations, and so its fingerprint.
 */
export async function isStreamReplaced(
  context: DownloadContext,
  { paths, signal }: JobRun,
  { manifest, resources }: SourcePlan,
): Promise<boolean> {
  if (manifest.input.delivery !== 'hls') {
    return false;
  }
  const { fileSystem } = context;
  const { inputLengths } = await readInventory(fileSystem, paths);
  // Init segments often have equal lengths, and byte ranges are in the fingerprint.
  const mediaNames = new Set(
    manifest.input.mainTrack.segments.map(({ path }) => path),
  );
  const resource = resources.find(
    ({ name, byteRange }) =>
      !byteRange && mediaNames.has(name) && inputLengths.has(name),
  );
  if (!resource) {
    return false;
  }

  await fileSystem.createDirectory(paths.partsDirectory);
  const destinationPath = `${paths.partsDirectory}/length-check.tmp`;
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  throwIfAborted(signal);
  signal.addEventListener('abort', abortRequest);
  const { extent, error } = await requestPart(context, {
    part: { resource, start: 0, end: 1 },
    destinationPath,
    controller,
    onAccept() {},
    onProgress() {},
  });
  signal.removeEventListener('abort', abortRequest);
  await fileSystem.removePath(destinationPath);
  throwIfAborted(signal);
  if (isRetryable(error)) {
    throw error;
  }
  const storedLength = inputLengths.get(resource.name);
  return (extent?.resourceLength || storedLength) !== storedLength;
}
