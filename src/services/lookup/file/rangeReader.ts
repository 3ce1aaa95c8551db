import { AppError } from '../../../domain/errors';
import { MAX_HEADER_BYTES, PROBE_BYTES } from '../limits';
import {
  createRangeHeaders,
  parseContentRange,
  requireSuccess,
} from '../network/responses';
import type { Session } from '../network/session';

// Servers throttle per connection, so a large header is read over several.
const MIN_PART_BYTES = 256 * 1024;
const MAX_PART_COUNT = 8;

/** Random access to the start of a file. Every end offset is exclusive. */
export interface RangeReader {
  /** The readable length: the file's, or that of the bytes in memory when ranges are unavailable. */
  readonly size: number;
  /** True when the file continues past size. */
  readonly isTruncated: boolean;
  /** Requests the bytes that are not in memory, and continues up to readAheadEnd if it does. */
  readRange(
    start: number,
    end: number,
    readAheadEnd?: number,
  ): Promise<Uint8Array>;
}

interface Chunk {
  start: number;
  bytes: Uint8Array;
}

function concatenateBytes(pieces: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(
    pieces.reduce((sum, { length }) => sum + length, 0),
  );
  let offset = 0;
  for (const piece of pieces) {
    bytes.set(piece, offset);
    offset += piece.length;
  }
  return bytes;
}

export function createMemoryReader(
  bytes: Uint8Array,
  isTruncated: boolean,
): RangeReader {
  return {
    size: bytes.length,
    isTruncated,
    readRange: async (start, end) => bytes.subarray(start, end),
  };
}

export function createHttpReader(
  session: Session,
  url: string,
  size: number,
  firstBytes: Uint8Array,
): RangeReader {
  const chunks: Chunk[] = [{ start: 0, bytes: firstBytes }];

  function findChunk(offset: number): Chunk | undefined {
    return chunks.find(
      ({ start, bytes }) => start <= offset && offset < start + bytes.length,
    );
  }

  async function fetchPart(start: number, end: number): Promise<void> {
    const response = requireSuccess(
      await session.sendRequest({
        url,
        headers: createRangeHeaders(start, end),
        getBodyLimit: ({ status }) => (status === 206 ? end - start : 0),
      }),
    );
    const range = parseContentRange(response);
    if (!response.body?.length || range?.start !== start) {
      throw new RangeError(`The response does not start at byte ${start}.`);
    }
    chunks.push({ start, bytes: response.body });
  }

  async function fetchRange(start: number, end: number): Promise<void> {
    const partLength = Math.max(
      MIN_PART_BYTES,
      Math.ceil((end - start) / MAX_PART_COUNT),
    );
    const parts: Promise<void>[] = [];
    for (let offset = start; offset < end; offset += partLength) {
      parts.push(fetchPart(offset, Math.min(end, offset + partLength)));
    }
    await Promise.all(parts);
  }

  function requireBudget(byteCount: number): void {
    const loadedBytes = chunks.reduce(
      (sum, { bytes }) => sum + bytes.length,
      0,
    );
    if (loadedBytes + byteCount > MAX_HEADER_BYTES + PROBE_BYTES) {
      throw new AppError(
        'header_too_large',
        `The file header exceeds ${MAX_HEADER_BYTES} bytes.`,
      );
    }
  }

  return {
    size,
    isTruncated: false,
    async readRange(start, requestedEnd, readAheadEnd = requestedEnd) {
      const end = Math.min(requestedEnd, size);
      const pieces: Uint8Array[] = [];
      let offset = start;
      while (offset < end) {
        const chunk = findChunk(offset);
        if (chunk) {
          const bytes = chunk.bytes.subarray(
            offset - chunk.start,
            end - chunk.start,
          );
          pieces.push(bytes);
          offset += bytes.length;
        } else {
          const fetchEnd = Math.min(size, Math.max(end, readAheadEnd));
          requireBudget(fetchEnd - offset);
          await fetchRange(offset, fetchEnd);
        }
      }
      return concatenateBytes(pieces);
    },
  };
}
