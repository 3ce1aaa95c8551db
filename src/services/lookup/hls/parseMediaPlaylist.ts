import type { types } from 'hls-parser';
import { AppError } from '../../../domain/errors';
import type {
  ByteRange,
  RemoteResource,
  Segment,
} from '../../../domain/playlist';
import { createNoVideoError } from '../alternatives';
import { getOrCreate } from '../collections';
import type { Session } from '../network/session';
import { runInTimeSlice } from '../timeSlice';
import { isUriLine, parseLines } from './playlistLines';
import { createSegmentUrlResolver } from './segmentUrls';

// About 5 ms of parsing on Hermes.
const BATCH_LINE_COUNT = 100;
const MAX_BATCH_LINE_COUNT = 1000;
const SEGMENT_TAG = /^#EXT(INF|-X-(BYTERANGE|DISCONTINUITY|MAP|GAP))/;

export interface MediaPlaylist {
  /** The URL after redirects. */
  url: string;
  /** Holds at least one segment that is not a gap. */
  segments: Segment[];
  segmentHosts: ReadonlySet<string>;
  durationSec: number;
}

function requireOnDemand(lines: string[]): void {
  if (lines.includes('#EXT-X-I-FRAMES-ONLY')) {
    throw createNoVideoError('The playlist holds only I-frames.');
  }
  const isComplete =
    lines.includes('#EXT-X-ENDLIST') ||
    lines.includes('#EXT-X-PLAYLIST-TYPE:VOD');
  if (!isComplete) {
    // A plain M3U list of stations or files has no target duration, and is not HLS.
    throw lines.some(line => line.startsWith('#EXT-X-TARGETDURATION'))
      ? new AppError('live_stream', 'The playlist has no EXT-X-ENDLIST tag.')
      : createNoVideoError('The playlist is not an HLS media playlist.');
  }
}

/** Returns the end of the batch that begins at start. A batch ends with a URI line. */
function findBatchEnd(lines: string[], start: number): number {
  let end = start + BATCH_LINE_COUNT;
  while (end < lines.length && !isUriLine(lines[end - 1] ?? '')) {
    end += 1;
    if (end - start > MAX_BATCH_LINE_COUNT) {
      throw createNoVideoError('The playlist has tags without segments.');
    }
  }
  return end;
}

/** hls-parser would derive a missing offset within its batch only, so this marks it as negative. */
function markImplicitOffset(line: string): string {
  return line.startsWith('#EXT-X-BYTERANGE:') && !line.includes('@')
    ? `${line}@-2`
    : line;
}

function parseBatch(lines: string[]): types.Segment[] {
  const playlist = parseLines(
    lines
      .filter(line => isUriLine(line) || SEGMENT_TAG.test(line))
      .map(markImplicitOffset),
  );
  // hls-parser reports tags after the last URI as a segment without a URI.
  return playlist.isMasterPlaylist
    ? []
    : playlist.segments.filter(segment => segment.uri);
}

/** A negative range.offset stands for implicitOffset. */
function resolveByteRange(
  range: types.Byterange | undefined,
  implicitOffset: number | null,
): ByteRange | null {
  if (!range) {
    return null;
  }
  const offset = range.offset < 0 ? implicitOffset : range.offset;
  const { length } = range;
  if (
    offset === null ||
    length <= 0 ||
    ![offset, length].every(Number.isSafeInteger)
  ) {
    throw createNoVideoError(`Byte range ${length}@${offset} is invalid.`);
  }
  return { offset, length };
}

/** Returns where a range of url without an offset starts, or null when that is undefined. */
function getImplicitOffset(
  url: string,
  previousSegment: Segment | undefined,
): number | null {
  if (!previousSegment) {
    return 0;
  }
  const { byteRange } = previousSegment;
  return previousSegment.url === url && byteRange
    ? byteRange.offset + byteRange.length
    : null;
}

/** Converts the result of readPlaylistLines. Every segment URL is validated. */
export async function parseMediaPlaylist(
  session: Session,
  url: string,
  lines: string[],
): Promise<MediaPlaylist> {
  requireOnDemand(lines);
  const resolveSegmentUrl = createSegmentUrlResolver(session, url);
  const segmentHosts = new Set<string>();
  const initSegments = new Map<string, RemoteResource>();
  const segments: Segment[] = [];
  let durationSec = 0;

  function resolveUrl(reference: string): string {
    const allowedUrl = resolveSegmentUrl(reference);
    segmentHosts.add(allowedUrl.host);
    return allowedUrl.url;
  }

  function resolveInitSegment({
    uri,
    byterange,
  }: types.MediaInitializationSection): RemoteResource {
    if (!uri) {
      throw createNoVideoError('An EXT-X-MAP tag has no URI.');
    }
    const key = `${byterange?.length}@${byterange?.offset} ${uri}`;
    return getOrCreate(initSegments, key, () => ({
      url: resolveUrl(uri),
      byteRange: resolveByteRange(byterange, 0),
    }));
  }

  function addSegment(parsedSegment: types.Segment): void {
    const { uri, byterange, duration, discontinuity, map, gap } = parsedSegment;
    const previousSegment = segments[segments.length - 1];
    const segmentUrl = resolveUrl(uri);
    const segment: Segment = {
      url: segmentUrl,
      byteRange: resolveByteRange(
        byterange,
        getImplicitOffset(segmentUrl, previousSegment),
      ),
      durationSec: Number.isFinite(duration) ? Math.max(0, duration) : 0,
      discontinuitySequence:
        (previousSegment?.discontinuitySequence ?? 0) + (discontinuity ? 1 : 0),
      initSegment: map
        ? resolveInitSegment(map)
        : (previousSegment?.initSegment ?? null),
      isGap: gap === true,
    };
    segments.push(segment);
    durationSec += segment.durationSec;
  }

  for (let start = 0; start < lines.length;) {
    const end = findBatchEnd(lines, start);
    const batch = lines.slice(start, end);
    await runInTimeSlice(session.signal, () =>
      parseBatch(batch).forEach(addSegment),
    );
    start = end;
  }
  if (segments.every(segment => segment.isGap)) {
    throw createNoVideoError('The playlist has no segment.');
  }
  return { url, segments, segmentHosts, durationSec };
}
