import type { ProgressReporter } from '../queue/progressReporter';
import { countStoredBytes, type Inventory } from './inventory';
import type { SourcePlan } from './planSource';

/** From this many known resource lengths on, their average replaces the lookup's estimate. */
const MIN_SAMPLE_COUNT = 12;

/** Sums the bytes of one attempt, in constant time per event. */
export interface ByteMeter {
  /** receivedBytes is the total for the transfer into unverifiedPath. */
  recordProgress(unverifiedPath: string, receivedBytes: number): void;
  /** Replaces the count of the transfer into unverifiedPath with the bytes that were stored. */
  recordStoredBytes(unverifiedPath: string, storedBytes: number): void;
  recordResourceLength(resourceName: string, byteLength: number): void;
}

export function createByteMeter(
  { resources, estimatedBytes }: SourcePlan,
  inventory: Inventory,
  unverifiedBytes: Map<string, number>,
  progress: ProgressReporter,
): ByteMeter {
  const knownLengths = new Map<string, number>();
  let knownBytes = 0;
  let bytesDone = countStoredBytes(inventory);

  function estimateTotal(): number | null {
    const hasSample =
      knownLengths.size >= Math.min(MIN_SAMPLE_COUNT, resources.length);
    const estimate = hasSample
      ? Math.round((knownBytes / knownLengths.size) * resources.length)
      : estimatedBytes;
    return estimate === null ? null : Math.max(estimate, bytesDone);
  }

  function addBytes(byteCount: number): void {
    bytesDone += byteCount;
    progress.updateProgress({ bytesDone, bytesTotal: estimateTotal() });
  }

  function recordResourceLength(name: string, byteLength: number): void {
    knownBytes += byteLength - (knownLengths.get(name) ?? 0);
    knownLengths.set(name, byteLength);
  }

  function replaceCount(path: string, byteCount: number): void {
    const difference = byteCount - (unverifiedBytes.get(path) ?? 0);
    progress.countReceivedBytes(Math.max(difference, 0));
    addBytes(difference);
  }

  resources.forEach(({ name, byteLength }) => {
    const knownLength = inventory.inputLengths.get(name) ?? byteLength;
    if (knownLength !== null) {
      recordResourceLength(name, knownLength);
    }
  });
  addBytes([...unverifiedBytes.values()].reduce((sum, n) => sum + n, 0));

  return {
    recordResourceLength,

    recordProgress(unverifiedPath, receivedBytes) {
      replaceCount(unverifiedPath, receivedBytes);
      unverifiedBytes.set(unverifiedPath, receivedBytes);
    },

    recordStoredBytes(unverifiedPath, storedBytes) {
      replaceCount(unverifiedPath, storedBytes);
      unverifiedBytes.delete(unverifiedPath);
    },
  };
}
