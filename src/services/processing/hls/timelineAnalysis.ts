import type { Period, TimedSegment } from './periods';
import { MIN_JUMP_SEC, type TimestampJump } from './timestampReport';

/** The distance from a period's start within which a jump belongs to its boundary. */
const BOUNDARY_WINDOW_SEC = 0.5;

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the time from the start of each period to the start of the next, as the playlist declares it. */
export function getDeclaredDurations(periods: Period[]): number[] {
  return periods.map(
    (period, index) =>
      (periods[index + 1]?.startSec ?? period.endSec) - period.startSec,
  );
}

/** Returns the error that the EXTINF values can add up to. Some playlists repeat the full duration for a short last segment. */
export function getRoundingTolerance(segments: TimedSegment[]): number {
  const roundingErrors = segments.map(({ durationSec }) =>
    Number.isInteger(durationSec) ? Math.min(1, durationSec / 2) : 0.1,
  );
  return sumValues(roundingErrors) + (segments.at(-1)?.durationSec ?? 0);
}

/** Whether a stream of a track lacks more time than the track's EXT-X-GAP segments declare. */
export function hasUndeclaredHole(
  segments: TimedSegment[],
  streamJumps: TimestampJump[][],
): boolean {
  const gapDurationSec = sumValues(
    segments.map(
      (segment, index) =>
        segment.startSec - (segments[index - 1]?.endSec ?? segment.startSec),
    ),
  );
  return streamJumps.some(
    jumps =>
      sumValues(jumps.map(({ offsetSec }) => Math.max(0, offsetSec))) >
      gapDurationSec + MIN_JUMP_SEC,
  );
}

/**
 * Rounded EXTINF values make a period overlap the next one, or leave a hole before it. Returns the
 * durations that remove each overlap, and each hole that every stream has and no gap declares.
 */
export function correctDurations(
  periods: Period[],
  streamJumps: TimestampJump[][],
): number[] {
  const declaredDurations = getDeclaredDurations(periods);
  const originSec = periods[0]?.startSec ?? 0;
  return periods.map((period, index) => {
    const durationSec = Number(declaredDurations[index]);
    const nextPeriod = periods[index + 1];
    if (!nextPeriod) {
      return durationSec;
    }
    const boundarySec = nextPeriod.startSec - originSec;
    const offsetSec = Math.min(
      ...streamJumps.map(
        jumps =>
          jumps.find(
            ({ timeSec }) =>
              Math.abs(timeSec - boundarySec) < BOUNDARY_WINDOW_SEC,
          )?.offsetSec ?? 0,
      ),
    );
    const gapDurationSec = Math.max(0, nextPeriod.startSec - period.endSec);
    const errorSec =
      offsetSec < 0 ? offsetSec : Math.max(0, offsetSec - gapDurationSec);
    return Math.abs(errorSec) < MIN_JUMP_SEC
      ? durationSec
      : durationSec - errorSec;
  });
}
