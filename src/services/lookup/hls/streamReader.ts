import type { RemoteResource, Segment } from '../../../domain/playlist';
import {
  createNoVideoError,
  rethrowIfFatal,
  STREAM_REFUSALS,
} from '../alternatives';
import { getOrCreate } from '../collections';
import { fetchDocument } from '../documents';
import { createMemoryReader } from '../file/rangeReader';
import { readMediaHeader } from '../file/readMediaHeader';
import type { MediaHeader } from '../file/readTracks';
import { MAX_UNRANGED_FILE_BYTES, PROBE_BYTES } from '../limits';
import {
  createRangeHeaders,
  isSuccess,
  parseContentRange,
  requireSuccess,
} from '../network/responses';
import type { Session } from '../network/session';

import { parseMediaPlaylist, type MediaPlaylist } from './parseMediaPlaylist';
import { isMultivariant } from './parseVariants';
import type { PlaylistCache } from './playlistCache';
import { readPlaylistLines } from './playlistLines';

/** What a lookup keeps of a media playlist. */
export interface Stream {
  url: string;
  durationSec: number;
  /** From the byte ranges, else extrapolated from the first segment if that was read. */
  byteLength: number | null;
  /** Null when no segment was read, or it was unreadable. */
  header: MediaHeader | null;
}

/** Reads a media playlist once per lookup. needsHeader also reads the start of a TS segment. */
export type StreamReader = (
  reference: string,
  needsHeader: boolean,
) => Promise<Stream>;

interface SegmentSample {
  header: MediaHeader | null;
  byteLength: number | null;
}

export async function fetchMediaPlaylist(
  session: Session,
  url: string,
): Promise<MediaPlaylist> {
  const playlist = await fetchDocument(session, url, 'playlist');
  const lines = await readPlaylistLines(playlist, session.signal);
  if (isMultivariant(lines)) {
    throw createNoVideoError('url is a multivariant playlist.');
  }
  return parseMediaPlaylist(session, playlist.url, lines);
}

async function sampleResource(
  session: Session,
  { url, byteRange }: RemoteResource,
): Promise<SegmentSample> {
  const start = byteRange?.offset ?? 0;
  const length = Math.min(byteRange?.length ?? PROBE_BYTES, PROBE_BYTES);
  try {
    const response = requireSuccess(
      await session.sendRequest({
        url,
        headers: createRangeHeaders(start, start + length),
        getBodyLimit: head => (isSuccess(head) ? MAX_UNRANGED_FILE_BYTES : 0),
      }),
    );
    const range = parseContentRange(response);
    const bytes = response.body?.subarray(start - (range?.start ?? 0));
    const byteLength = range ? range.totalLength : (bytes?.length ?? null);
    const reader =
      bytes && createMemoryReader(bytes, bytes.length !== byteLength);
    const header = reader
      ? await readMediaHeader(reader, session.signal)
      : null;
    return { header, byteLength };
  } catch (error) {
    // An unreadable segment leaves the tracks unknown. The download reports its own failure.
    rethrowIfFatal(error, [...STREAM_REFUSALS, 'private_host']);
    return { header: null, byteLength: null };
  }
}

function sumByteRanges(segments: Segment[]): number | null {
  return segments.every(segment => segment.byteRange)
    ? segments.reduce((sum, { byteRange }) => sum + (byteRange?.length ?? 0), 0)
    : null;
}

/** An init segment is always read, because encryption can show there without a key tag. */
export async function inspectStream(
  session: Session,
  { url, segments, durationSec }: MediaPlaylist,
  { needsHeader, needsSize }: { needsHeader: boolean; needsSize: boolean },
): Promise<Stream> {
  const firstSegment = segments.find(segment => !segment.isGap) as Segment;
  const { initSegment } = firstSegment;
  const rangeBytes = sumByteRanges(segments);
  const needsSegment =
    (needsHeader && !initSegment) || (needsSize && rangeBytes === null);
  const [initSample, segmentSample] = await Promise.all([
    initSegment && sampleResource(session, initSegment),
    needsSegment ? sampleResource(session, firstSegment) : null,
  ]);
  const firstBytes =
    firstSegment.byteRange?.length ?? segmentSample?.byteLength;
  const extrapolatedBytes =
    firstBytes && firstSegment.durationSec > 0
      ? Math.round((firstBytes * durationSec) / firstSegment.durationSec)
      : null;
  return {
    url,
    durationSec,
    byteLength: rangeBytes ?? extrapolatedBytes,
    header: (initSample ?? segmentSample)?.header ?? null,
  };
}

export function createStreamReader(
  session: Session,
  playlistCache: PlaylistCache,
  baseUrl: string,
): StreamReader {
  const streams = new Map<string, Promise<Stream>>();

  async function readStream(
    url: string,
    needsHeader: boolean,
  ): Promise<Stream> {
    const playlist = await fetchMediaPlaylist(session, url);
    const stream = await inspectStream(session, playlist, {
      needsHeader,
      needsSize: false,
    });
    playlistCache.storePlaylist(playlist);
    return stream;
  }

  return async (reference, needsHeader) => {
    const { url } = session.resolveUrl(reference, baseUrl);
    return getOrCreate(streams, url, () => readStream(url, needsHeader));
  };
}
