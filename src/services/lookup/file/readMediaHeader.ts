import { AppError } from '../../../domain/errors';
import { getFormatBySignature } from '../contentFormat';
import { PROBE_BYTES } from '../limits';
import { readMovieBox } from './mp4Boxes';
import type { RangeReader } from './rangeReader';
import { readTracks, type MediaHeader } from './readTracks';

/** How far a TS or Matroska file is searched for tracks that the first probe did not show. */
const MAX_SCAN_BYTES = 1024 * 1024;

async function readMp4Header(
  reader: RangeReader,
  signal: AbortSignal,
): Promise<MediaHeader | null> {
  const movie = await readMovieBox(reader);
  // Ending the input at the moov box keeps mediabunny from requesting a fragment index.
  const listing = movie && (await readTracks(reader, movie.end, 'mp4', signal));
  if (!movie || !listing) {
    return null;
  }
  const { header } = listing;
  const remuxedFormat = header.videoCodec ? 'other_video' : 'other_audio';
  return {
    ...header,
    format: movie.isFragmented ? remuxedFormat : header.format,
    durationSec: movie.durationSec,
  };
}

/** Parses a prefix only: the tracks are declared at the start, and the seek index is not needed. */
async function readLeadingHeader(
  reader: RangeReader,
  format: 'ts' | 'webm',
  signal: AbortSignal,
): Promise<MediaHeader | null> {
  let header: MediaHeader | null = null;
  for (const maxSize of [PROBE_BYTES, MAX_SCAN_BYTES]) {
    const size = Math.min(maxSize, reader.size);
    await reader.readRange(0, size);
    const listing = await readTracks(reader, size, format, signal);
    const isWholeFile = size === reader.size && !reader.isTruncated;
    if (
      listing &&
      (format === 'webm' || isWholeFile || !listing.hasReachedEnd)
    ) {
      return listing.header;
    }
    // A TS stream is listed only once its first packet is seen, so audio may yet follow.
    header =
      listing?.header.audioCodec === 'none'
        ? { ...listing.header, audioCodec: null }
        : (listing?.header ?? null);
    if (size === reader.size) {
      break;
    }
  }
  return header;
}

async function readAudioHeader(
  reader: RangeReader,
  signal: AbortSignal,
): Promise<MediaHeader | null> {
  const listing = await readTracks(reader, reader.size, null, signal);
  return listing?.header ?? null;
}

/**
 * Resolves with null when the bytes are not a readable container.
 * Rejects with 'protected', 'header_too_large' or the error of a failed request.
 */
export async function readMediaHeader(
  reader: RangeReader,
  signal: AbortSignal,
): Promise<MediaHeader | null> {
  try {
    const format = getFormatBySignature(await reader.readRange(0, 512));
    if (format === 'mp4') {
      return await readMp4Header(reader, signal);
    }
    return await (format === 'ts' || format === 'webm'
      ? readLeadingHeader(reader, format, signal)
      : readAudioHeader(reader, signal));
  } catch (error) {
    if (error instanceof AppError) {
      throw error;
    }
    return null;
  }
}
