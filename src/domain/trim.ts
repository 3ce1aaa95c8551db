import type { TrimRange } from './job';

export const MIN_TRIM_DURATION_SEC = 1;

export type TrimEdge = keyof TrimRange;

/** Parses "75", "1:15" or "1:01:15" into seconds. Returns null for other text. */
export function parseTime(text: string): number | null {
  const trimmedText = text.trim();
  if (!/^\d+(:[0-5]?\d){0,2}$/.test(trimmedText)) {
    return null;
  }
  return trimmedText
    .split(':')
    .reduce((seconds, field) => seconds * 60 + Number(field), 0);
}

/** Returns the positions that edge can take, given the other edge of range. */
export function getEdgeLimits(
  range: TrimRange,
  edge: TrimEdge,
  durationSec: number,
): { minSec: number; maxSec: number } {
  return edge === 'startSec'
    ? { minSec: 0, maxSec: range.endSec - MIN_TRIM_DURATION_SEC }
    : { minSec: range.startSec + MIN_TRIM_DURATION_SEC, maxSec: durationSec };
}

/** Moves edge to the whole second nearest to positionSec that is within its limits. */
export function moveTrimEdge(
  range: TrimRange,
  edge: TrimEdge,
  positionSec: number,
  durationSec: number,
): TrimRange {
  const { minSec, maxSec } = getEdgeLimits(range, edge, durationSec);
  return {
    ...range,
    [edge]: Math.min(Math.max(Math.round(positionSec), minSec), maxSec),
  };
}

/** Scales estBytes, the size of the whole clip, to trimRange. */
export function estimateTrimmedBytes(
  estBytes: number | null,
  trimRange: TrimRange | null,
  durationSec: number | null,
): number | null {
  if (estBytes === null || !trimRange || !durationSec) {
    return estBytes;
  }
  return Math.round(
    (estBytes * (trimRange.endSec - trimRange.startSec)) / durationSec,
  );
}
