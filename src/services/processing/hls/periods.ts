import type {
  LocalSegment,
  LocalTrack,
} from '../../../domain/interfaces/transcoder';
import type { TrimRange } from '../../../domain/job';

/** A segment that has a file, with its position in the source's timeline. */
export interface TimedSegment extends LocalSegment, TrimRange {
  path: string;
}

/** Consecutive segments with continuous timestamps and one init segment. FFmpeg reads each period separately. */
export interface Period {
  mainSegments: TimedSegment[];
  audioSegments: TimedSegment[];
  startSec: number;
  endSec: number;
}

/** Omits gap segments, and segments outside trimRange. */
export function listTimedSegments(
  track: LocalTrack | null,
  trimRange: TrimRange | null,
): TimedSegment[] {
  const timedSegments: TimedSegment[] = [];
  let endSec = track?.startSec ?? 0;
  for (const segment of track?.segments ?? []) {
    const startSec = endSec;
    endSec += segment.durationSec;
    const isInRange =
      !trimRange ||
      (endSec > trimRange.startSec && startSec < trimRange.endSec);
    if (segment.path !== null && isInRange) {
      timedSegments.push({ ...segment, path: segment.path, startSec, endSec });
    }
  }
  return timedSegments;
}

function splitMainTrack(mainSegments: TimedSegment[]): Period[] {
  const periods: Period[] = [];
  for (const segment of mainSegments) {
    const period = periods.at(-1);
    const previousSegment = period?.mainSegments.at(-1);
    if (
      period &&
      previousSegment?.discontinuitySequence ===
        segment.discontinuitySequence &&
      previousSegment.initPath === segment.initPath
    ) {
      period.mainSegments.push(segment);
      period.endSec = segment.endSec;
    } else {
      const { startSec, endSec } = segment;
      periods.push({
        mainSegments: [segment],
        audioSegments: [],
        startSec,
        endSec,
      });
    }
  }
  return periods;
}

function getSequence(period: Period | undefined): number | undefined {
  return period?.mainSegments[0]?.discontinuitySequence;
}

/**
 * Matches by discontinuity sequence, because the tracks' EXTINF values drift apart. Time decides
 * within a sequence, and when the audio playlist marks no discontinuity.
 */
function assignAudioSegments(
  periods: Period[],
  audioSegments: TimedSegment[],
): void {
  const hasDiscontinuity =
    audioSegments[0]?.discontinuitySequence !==
    audioSegments.at(-1)?.discontinuitySequence;
  let periodIndex = 0;

  function getSequenceOffset(index: number, segment: TimedSegment): number {
    return hasDiscontinuity
      ? segment.discontinuitySequence - Number(getSequence(periods[index]))
      : 0;
  }

  function isAfterCurrentPeriod(segment: TimedSegment): boolean {
    const nextPeriod = periods[periodIndex + 1];
    const midpointSec = (segment.startSec + segment.endSec) / 2;
    return (
      nextPeriod !== undefined &&
      (getSequenceOffset(periodIndex, segment) > 0 ||
        (getSequenceOffset(periodIndex + 1, segment) === 0 &&
          midpointSec >= nextPeriod.startSec))
    );
  }

  for (const segment of audioSegments) {
    while (isAfterCurrentPeriod(segment)) {
      periodIndex += 1;
    }
    const period = periods[periodIndex];
    if (period && getSequenceOffset(periodIndex, segment) === 0) {
      period.audioSegments.push(segment);
      period.startSec = Math.min(period.startSec, segment.startSec);
      period.endSec = Math.max(period.endSec, segment.endSec);
    }
  }
}

export function createPeriods(
  mainSegments: TimedSegment[],
  audioSegments: TimedSegment[],
): Period[] {
  const periods = splitMainTrack(mainSegments);
  assignAudioSegments(periods, audioSegments);
  return periods;
}
