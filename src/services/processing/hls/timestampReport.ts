import { joinBitstreamFilters, type ProcessingContext } from '../ffmpegCommand';

/** A smaller difference between timestamps is encoder padding or jitter. */
export const MIN_JUMP_SEC = 0.25;

/**
 * Listing every packet of a long stream would take tens of megabytes. setts stores the end of the
 * previous packet in each packet's duration field, and noise drops the packets that continue from
 * there, except the first.
 */
const JUMP_FILTERS = joinBitstreamFilters([
  "setts=pts=DTS:dts=DTS:duration='max(1,PREV_INDTS+PREV_INDURATION)'",
  `noise=amount=0:drop='gt(n,0)*lt(abs(dts-duration)*tb,${MIN_JUMP_SEC})'`,
]);

const TIME_BASE_PATTERN = /^#tb (\d+): (\d+)\/(\d+)/;

/** The first packet of a stream, or a packet that does not start where the previous one ended. */
export interface TimestampJump {
  timeSec: number;
  /** Positive after a hole, negative at an overlap, and 0 for the first packet. */
  offsetSec: number;
}

/** Returns an additional FFmpeg output that lists the timestamp jumps of the mapped streams. */
export function createReportArguments(
  mapArguments: string[],
  reportPath: string,
): string[] {
  return [
    ...mapArguments,
    ...['-c', 'copy', '-copyinkf', '-bsf', JUMP_FILTERS],
    ...['-f', 'framecrc', reportPath],
  ];
}

/** Resolves with one list of jumps for each mapped stream. */
export async function readTimestampReport(
  { fileSystem }: ProcessingContext,
  reportPath: string,
): Promise<TimestampJump[][]> {
  const streams: { tickSec: number; jumps: TimestampJump[] }[] = [];
  for (const line of (await fileSystem.readTextFile(reportPath)).split('\n')) {
    const timeBase = TIME_BASE_PATTERN.exec(line);
    if (timeBase) {
      streams.push({
        tickSec: Number(timeBase[2]) / Number(timeBase[3]),
        jumps: [],
      });
    }
    const [streamIndex, dts, , previousEnd] = line.split(',').map(Number);
    const stream = streams[Number(streamIndex)];
    if (stream && dts !== undefined && previousEnd !== undefined) {
      stream.jumps.push({
        timeSec: dts * stream.tickSec,
        offsetSec:
          stream.jumps.length === 0 ? 0 : (dts - previousEnd) * stream.tickSec,
      });
    }
  }
  return streams.map(stream => stream.jumps);
}
