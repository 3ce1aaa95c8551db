import { AppError, getErrorCode } from '../../../domain/errors';
import { runFfmpeg, type ProcessingContext } from '../ffmpegCommand';
import {
  SEGMENT_FORMATS,
  writeConcatScript,
  type ConcatEntry,
} from './localPlaylists';
import type { TimedSegment } from './periods';
import {
  createReportArguments,
  MIN_JUMP_SEC,
  readTimestampReport,
  type TimestampJump,
} from './timestampReport';

/** Far longer than a segment, so that a packet's timestamp identifies its segment. */
const SEGMENT_INTERVAL_SEC = 20_000;

/** Only the first segment needs codec parameters. Determining them decodes a frame. */
const MINIMAL_PROBE_OPTIONS = {
  probesize: '32',
  skip_estimate_duration_from_pts: '1',
};

/** Lists each directory once, because a native call for each of 10,000 files is slow on a phone. */
export async function verifySegmentFiles(
  { fileSystem }: ProcessingContext,
  segments: TimedSegment[],
): Promise<void> {
  const unverifiedPaths = new Set(
    segments.flatMap(({ path, initPath }) =>
      initPath ? [initPath, path] : [path],
    ),
  );
  const directories = new Set(
    [...unverifiedPaths].map(path => path.slice(0, path.lastIndexOf('/'))),
  );
  for (const directory of directories) {
    for (const { name, byteLength } of await fileSystem.listDirectory(
      directory,
    )) {
      if (byteLength > 0) {
        unverifiedPaths.delete(`${directory}/${name}`);
      }
    }
  }
  const [invalidPath] = unverifiedPaths;
  if (invalidPath !== undefined) {
    throw new AppError(
      'invalid_media',
      `Segment ${invalidPath} is missing or empty.`,
    );
  }
}

function createConcatEntry(
  { path, initPath }: TimedSegment,
  index: number,
): ConcatEntry {
  return {
    url: initPath === null ? path : `concat:${initPath}|${path}`,
    durationSec: SEGMENT_INTERVAL_SEC,
    demuxerOptions: {
      format_whitelist: SEGMENT_FORMATS,
      ...(index > 0 && MINIMAL_PROBE_OPTIONS),
    },
  };
}

/** A jump also marks the end of the packets before it, so this sums the time between jumps. */
function sumSegmentDurations(jumps: TimestampJump[]): number {
  return jumps
    .slice(1)
    .reduce(
      (sumSec, jump, index) =>
        sumSec + jump.timeSec - jump.offsetSec - Number(jumps[index]?.timeSec),
      0,
    );
}

/**
 * Demuxes each segment of one track separately, and rejects unless every one yields a packet.
 * Resolves with the seconds of media that they hold.
 */
export async function verifySegmentContents(
  context: ProcessingContext,
  segments: TimedSegment[],
  workDirectory: string,
): Promise<number> {
  // A remainder of one or two frames is too short for format detection.
  const verifiedSegments = segments.filter(
    ({ durationSec }) => durationSec >= MIN_JUMP_SEC,
  );
  if (verifiedSegments.length === 0) {
    return 0;
  }
  const reportPath = `${workDirectory}/segment-timestamps.txt`;
  const inputArguments = await writeConcatScript(
    context,
    // The repeated entry adds a jump at the end of the last segment.
    [...verifiedSegments, ...verifiedSegments.slice(-1)].map(createConcatEntry),
    `${workDirectory}/segments.ffconcat`,
  );
  await runFfmpeg(context, [
    ...['-copyts', '-auto_convert', '0', ...inputArguments],
    ...createReportArguments(['-map', '0:v:0?', '-map', '0:a:0?'], reportPath),
  ]).catch(error => {
    throw getErrorCode(error) === 'processing_failed'
      ? new AppError('invalid_media', error.message)
      : error;
  });
  const streamJumps = await readTimestampReport(context, reportPath);
  const readableIndexes = new Set(
    streamJumps
      .flat()
      .map(({ timeSec }) => Math.round(timeSec / SEGMENT_INTERVAL_SEC)),
  );
  const invalidSegment = verifiedSegments.find(
    (_, index) => !readableIndexes.has(index),
  );
  if (invalidSegment) {
    throw new AppError(
      'invalid_media',
      `Segment ${invalidSegment.path} holds no media.`,
    );
  }
  return Math.min(...streamJumps.map(sumSegmentDurations));
}
