import type {
  TranscodeInput,
  TranscodeRequest,
} from '../../../domain/interfaces/transcoder';
import type { TrimRange } from '../../../domain/job';
import { getStreamExpectation, intersectTrimRange } from '../outputWriter';
import {
  createPeriods,
  listTimedSegments,
  type Period,
  type TimedSegment,
} from './periods';

export interface Timeline {
  /** The main track, then the separate audio track if there is one. */
  tracks: TimedSegment[][];
  periods: Period[];
  /** The start of the first period, in the source's timeline. */
  originSec: number;
  /** Measured from originSec. */
  outputRange: TrimRange;
}

/** An audio output needs only the track that has the audio. */
export function createTimeline(
  request: TranscodeRequest,
  { mainTrack, audioTrack }: Extract<TranscodeInput, { delivery: 'hls' }>,
): Timeline {
  const isAudio = getStreamExpectation(request).kind === 'audio';
  const [mainSegments = [], audioSegments = []] = (
    isAudio ? [audioTrack ?? mainTrack] : [mainTrack, audioTrack]
  ).map(track => listTimedSegments(track, request.trimRange));
  const periods = createPeriods(mainSegments, audioSegments);
  const originSec = periods[0]?.startSec ?? 0;
  return {
    tracks: [mainSegments, audioSegments].filter(
      segments => segments.length > 0,
    ),
    periods,
    originSec,
    outputRange: intersectTrimRange(request.trimRange, {
      startSec: originSec,
      endSec: periods.at(-1)?.endSec ?? 0,
    }),
  };
}
