import { MAX_CONNECTIONS_PER_HOST } from '../../../domain/connections';
import type { ByteRange } from '../../../domain/playlist';
import type { Inventory } from './inventory';

const MIN_PART_BYTES = 1_000_000;
const MAX_MEAN_PART_BYTES = 6_000_000;
/** The largest deviation of a part's length from the mean, as a fraction of the mean. */
const MAX_LENGTH_SKEW = 1 / 3;
/** Each round costs a round trip, and a killed process loses the round in flight. */
const PREFERRED_ROUND_COUNT = 3;

/** What becomes one input file: the direct file, an HLS segment or an init segment. */
export interface Resource {
  /** The name of the input file. It contains no underscore. */
  name: string;
  url: string;
  /** Non-null when the resource is a range of url. */
  byteRange: ByteRange | null;
  byteLength: number | null;
  /** An ETag or a Last-Modified date. */
  validator: string | null;
  /** Null when only a response can tell. */
  acceptsRanges: boolean | null;
}

/** One request. The offsets are relative to the resource, and end is exclusive. */
export interface Part {
  resource: Resource;
  start: number;
  /** Null for an entire resource that is requested without a Range header. */
  end: number | null;
}

/** Past one part per connection, the count is whole rounds, so that connections end together. */
function countParts(byteLength: number): number {
  const maxPartCount = Math.floor(byteLength / MIN_PART_BYTES);
  if (maxPartCount <= MAX_CONNECTIONS_PER_HOST) {
    return Math.max(maxPartCount, 1);
  }
  const roundCount = Math.max(
    Math.ceil(byteLength / MAX_MEAN_PART_BYTES / MAX_CONNECTIONS_PER_HOST),
    Math.min(
      Math.floor(maxPartCount / MAX_CONNECTIONS_PER_HOST),
      PREFERRED_ROUND_COUNT,
    ),
  );
  return roundCount * MAX_CONNECTIONS_PER_HOST;
}

/** Returns the summed skew of the first partNumber parts of a round whose lengths rise evenly. */
function sumLengthSkew(partNumber: number): number {
  return (
    MAX_LENGTH_SKEW * partNumber * (partNumber / MAX_CONNECTIONS_PER_HOST - 1)
  );
}

/**
 * Returns the offset at which part partNumber (from 1) ends. Equal parts would end together and
 * leave the link idle for a round trip, so lengths rise through the first round. They fall through
 * the last, which gives each connection the same total.
 */
function getPartEnd(
  byteLength: number,
  partCount: number,
  partNumber: number,
): number {
  const lastRoundStart = partCount - MAX_CONNECTIONS_PER_HOST;
  let skew = 0;
  if (lastRoundStart > 0 && partNumber < MAX_CONNECTIONS_PER_HOST) {
    skew = sumLengthSkew(partNumber);
  } else if (lastRoundStart > 0 && partNumber > lastRoundStart) {
    skew = -sumLengthSkew(partNumber - lastRoundStart);
  }
  return Math.round((byteLength * (partNumber + skew)) / partCount);
}

function listMissingPartsOf(
  resource: Resource,
  inventory: Inventory,
  isSplit: boolean,
): Part[] {
  const storedParts = inventory.partialResources.get(resource.name);
  const byteLength = storedParts?.resourceLength ?? resource.byteLength;
  if (byteLength === null) {
    return [{ resource, start: 0, end: null }];
  }
  const partCount = isSplit ? countParts(byteLength) : 1;
  if (partCount === 1 && !storedParts && !resource.byteRange) {
    return [{ resource, start: 0, end: null }];
  }

  const sizedResource = { ...resource, byteLength };
  const parts: Part[] = [];
  let start = 0;
  for (let partNumber = 1; partNumber <= partCount; partNumber += 1) {
    const end = getPartEnd(byteLength, partCount, partNumber);
    while (start < end && storedParts?.filesByOffset.has(start)) {
      start += Number(storedParts.filesByOffset.get(start)?.byteLength);
    }
    if (start < end) {
      parts.push({ resource: sizedResource, start, end });
      start = end;
    }
  }
  return parts;
}

/**
 * Lists the requests that complete resources. The boundaries depend only on a resource's length,
 * so after an interruption a part has the same file name, and iOS continues its transfer.
 */
export function listMissingParts(
  resources: readonly Resource[],
  inventory: Inventory,
): Part[] {
  return resources
    .filter(resource => !inventory.inputLengths.has(resource.name))
    .flatMap(resource => {
      const isSplit = resources.length === 1 && resource.acceptsRanges === true;
      return listMissingPartsOf(resource, inventory, isSplit);
    });
}
