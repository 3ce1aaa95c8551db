import type { TranscodeRequest } from '../../../domain/interfaces/transcoder';
import type { TrimRange } from '../../../domain/job';
import { formatSeconds, type ProcessingContext } from '../ffmpegCommand';
import type { MediaProbe, StreamSelection } from '../mediaProbe';
import { createMapArguments } from '../outputArguments';
import { writeOutput } from '../outputWriter';
import {
  createPeriodInputArguments,
  writeConcatScript,
} from './localPlaylists';
import type { PeriodSources } from './periodSources';
import type { Timeline } from './timeline';
import {
  createReportArguments,
  readTimestampReport,
  type TimestampJump,
} from './timestampReport';

export interface RemuxResult {
  outputProbe: MediaProbe;
  /** One list for each reported stream, video first. */
  streamJumps: TimestampJump[][];
}

async function createJoinedInputArguments(
  context: ProcessingContext,
  paths: string[],
  durations: number[],
  workDirectory: string,
): Promise<string[]> {
  const [firstPath = '', ...otherPaths] = paths;
  if (otherPaths.length === 0) {
    // Without the concat demuxer, FFmpeg repairs a discontinuity that the playlist does not mark.
    // The default threshold, 10 s, would also close the hole of a gap or an invalid segment.
    const thresholdSec = formatSeconds(Math.max(10, ...durations));
    return [
      '-dts_delta_threshold',
      thresholdSec,
      ...createPeriodInputArguments(firstPath),
    ];
  }
  return writeConcatScript(
    context,
    paths.map((url, index) => ({ url, durationSec: Number(durations[index]) })),
    `${workDirectory}/periods.ffconcat`,
  );
}

/** The main track's timestamps position the range, because the EXTINF values of two tracks drift apart. */
function alignTrimRange(
  { tracks, originSec, outputRange }: Timeline,
  { mainTrackDelaySec }: PeriodSources,
): TrimRange {
  const declaredDelaySec = Number(tracks[0]?.[0]?.startSec) - originSec;
  const errorSec = mainTrackDelaySec - declaredDelaySec;
  return {
    startSec: Math.max(0, outputRange.startSec + errorSec),
    endSec: outputRange.endSec + errorSec,
  };
}

/** Each reported stream costs time, and one suffices to find the holes of a single track and period. */
function selectReportedStreams(
  { tracks, periods }: Timeline,
  streams: StreamSelection,
): StreamSelection {
  return tracks.length === 1 && periods.length === 1 && streams.audio
    ? { video: null, audio: streams.audio }
    : streams;
}

/** Writes the output in one FFmpeg pass. durations holds the time from each period's start to the next. */
export async function remuxPeriods(
  context: ProcessingContext,
  request: TranscodeRequest,
  timeline: Timeline,
  sources: PeriodSources,
  durations: number[],
): Promise<RemuxResult> {
  const { outputRange } = timeline;
  const reportPath = `${request.workDirectory}/timestamps.txt`;
  const outputProbe = await writeOutput(context, request, {
    ...sources,
    inputArguments: [
      ...(await createJoinedInputArguments(
        context,
        sources.paths,
        durations,
        request.workDirectory,
      )),
      ...createReportArguments(
        createMapArguments(
          request.mayBeTruncated
            ? sources.streams
            : selectReportedStreams(timeline, sources.streams),
        ),
        reportPath,
      ),
    ],
    trimRange: request.trimRange && alignTrimRange(timeline, sources),
    hasDiscontinuities: sources.paths.length > 1,
    expectedDurationSec: outputRange.endSec - outputRange.startSec,
  });
  return {
    outputProbe,
    streamJumps: await readTimestampReport(context, reportPath),
  };
}
