import { readAscii } from '../contentFormat';
import { MAX_HEADER_BYTES, PROBE_BYTES } from '../limits';
import type { RangeReader } from './rangeReader';

const MAX_BOX_HEADER_BYTES = 16;
const MAX_SIBLING_COUNT = 64;

interface Box {
  type: string;
  contentStart: number;
  end: number;
}

export interface MovieBox {
  end: number;
  isFragmented: boolean;
  durationSec: number | null;
}

function readUnsigned(
  bytes: Uint8Array,
  start: number,
  length: number,
): number {
  return bytes
    .subarray(start, start + length)
    .reduce((value, byte) => value * 256 + byte, 0);
}

function parseBox(header: Uint8Array, start: number, parentEnd: number): Box {
  const compactSize = readUnsigned(header, 0, 4);
  const isLarge = compactSize === 1;
  const size = isLarge ? readUnsigned(header, 8, 8) : compactSize;
  return {
    type: readAscii(header, 4, 8),
    contentStart: start + (isLarge ? 16 : 8),
    end: size === 0 ? parentEnd : start + size,
  };
}

async function findBox(
  reader: RangeReader,
  parent: Omit<Box, 'type'>,
  type: string,
): Promise<Box | null> {
  let start = parent.contentStart;
  let previousType = '';
  for (let index = 0; index < MAX_SIBLING_COUNT; index += 1) {
    if (start + 8 > parent.end) {
      return null;
    }
    // What follows the media data is the moov box, so one request reads its header and content.
    const isTrailer =
      previousType === 'mdat' && parent.end - start <= MAX_HEADER_BYTES;
    const header = await reader.readRange(
      start,
      start + MAX_BOX_HEADER_BYTES,
      isTrailer ? parent.end : start + PROBE_BYTES,
    );
    const box = parseBox(header, start, parent.end);
    if (box.end < box.contentStart || box.end > parent.end) {
      return null;
    }
    if (box.type === type) {
      return box;
    }
    start = box.end;
    previousType = box.type;
  }
  return null;
}

/** Returns the first bytes of the content of a child box, or zeros when it is absent. */
async function readFields(
  reader: RangeReader,
  parent: Box,
  type: string,
): Promise<Uint8Array> {
  const box = await findBox(reader, parent, type);
  return box
    ? reader.readRange(
        box.contentStart,
        Math.min(box.end, box.contentStart + 32),
      )
    : new Uint8Array(32);
}

/** Version 1 of these boxes has 64-bit times. All bits set means an unknown duration. */
function readDuration(
  fields: Uint8Array,
  offsetByVersion: [number, number],
): number {
  const [offset, length] =
    fields[0] === 1 ? [offsetByVersion[1], 8] : [offsetByVersion[0], 4];
  const duration = readUnsigned(fields, offset, length);
  return duration >= 256 ** length - 1 ? 0 : duration;
}

/**
 * Finds and loads the moov box. mediabunny does not expose fragmentation, and computes a duration
 * from the whole sample table, which blocks Hermes for a second on a long file.
 */
export async function readMovieBox(
  reader: RangeReader,
): Promise<MovieBox | null> {
  const movie = await findBox(
    reader,
    { contentStart: 0, end: reader.size },
    'moov',
  );
  if (!movie) {
    return null;
  }
  // findBox reads a large-size header for every child, so it can look past the last one.
  await reader.readRange(movie.contentStart, movie.end + MAX_BOX_HEADER_BYTES);
  const movieHeader = await readFields(reader, movie, 'mvhd');
  const timescale = readUnsigned(
    movieHeader,
    movieHeader[0] === 1 ? 20 : 12,
    4,
  );
  const movieExtends = await findBox(reader, movie, 'mvex');
  const duration = movieExtends
    ? readDuration(await readFields(reader, movieExtends, 'mehd'), [4, 4])
    : readDuration(movieHeader, [16, 24]);
  return {
    end: movie.end,
    isFragmented: movieExtends !== null,
    durationSec: duration > 0 && timescale > 0 ? duration / timescale : null,
  };
}
