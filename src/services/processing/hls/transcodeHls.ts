import { AppError, getErrorCode } from '../../../domain/errors';
import type {
  TranscodeInput,
  TranscodeRequest,
} from '../../../domain/interfaces/transcoder';
import type { TrimRange } from '../../../domain/job';
import { formatSeconds, type ProcessingContext } from '../ffmpegCommand';
import {
  getStreamEnd,
  listStreams,
  selectStreams,
  type MediaProbe,
} from '../mediaProbe';
import {
  getDurationTolerance,
  verifyMinimumDuration,
} from '../mediaVerification';
import { createMapArguments } from '../outputArguments';
import {
  getStreamExpectation,
  intersectTrimRange,
  writeOutput,
} from '../outputWriter';
import {
  createPeriodInputArguments,
  writeConcatScript,
} from './localPlaylists';
import { preparePeriodSources, type PeriodSources } from './periodSources';
import {
  createPeriods,
  listTimedSegments,
  type Period,
  type TimedSegment,
} from './periods';
import {
  verifySegmentContents,
  verifySegmentFiles,
} from './segmentVerification';
import {
  correctDurations,
  getDeclaredDurations,
  getRoundingTolerance,
  hasUndeclaredHole,
} from './timelineAnalysis';
import {
  createReportArguments,
  MIN_JUMP_SEC,
  readTimestampReport,
  type TimestampJump,
} from './timestampReport';

interface Timeline {
  /** The main track, then the separate audio track if there is one. */
  tracks: TimedSegment[][];
  periods: Period[];
  /** The start of the first period, in the source's timeline. */
  originSec: number;
  /** Measured from originSec. */
  outputRange: TrimRange;
}

interface RemuxResult {
  outputProbe: MediaProbe;
  /** One list for each stream of the output, video first. */
  streamJumps: TimestampJump[][];
}

function createTimeline(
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

async function remuxPeriods(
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
      ...createReportArguments(createMapArguments(sources.streams), reportPath),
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

/** Returns the items of the streams that the track at trackIndex supplies. */
function selectTrackItems<Item>(
  { tracks }: Timeline,
  trackIndex: number,
  items: Item[],
): Item[] {
  return tracks.length === 1 ? items : items.slice(trackIndex, trackIndex + 1);
}

/** FFmpeg skips an invalid segment silently. A hole or an unexpected duration is the only trace of it. */
async function verifyTracks(
  context: ProcessingContext,
  request: TranscodeRequest,
  timeline: Timeline,
  { outputProbe, streamJumps }: RemuxResult,
): Promise<void> {
  const { tracks, originSec, outputRange } = timeline;
  const streamEnds = listStreams(selectStreams(outputProbe)).map(stream =>
    Number(getStreamEnd(outputProbe, stream)),
  );
  for (const [trackIndex, segments] of tracks.entries()) {
    const trackEndSec = Number(segments.at(-1)?.endSec) - originSec;
    const expectedSec =
      Math.min(trackEndSec, outputRange.endSec) - outputRange.startSec;
    const actualSec = Math.max(
      ...selectTrackItems(timeline, trackIndex, streamEnds),
    );
    if (
      // After a trim, an invalid first segment shifts the range and leaves its duration unchanged.
      request.trimRange ||
      Math.abs(actualSec - expectedSec) > MIN_JUMP_SEC ||
      hasUndeclaredHole(
        segments,
        selectTrackItems(timeline, trackIndex, streamJumps),
      )
    ) {
      await verifySegmentContents(context, segments, request.workDirectory);
    }
    const toleranceSec =
      getDurationTolerance(expectedSec) + getRoundingTolerance(segments);
    verifyMinimumDuration(actualSec, expectedSec, toleranceSec);
  }
}

export async function transcodeHls(
  context: ProcessingContext,
  request: TranscodeRequest,
  input: Extract<TranscodeInput, { delivery: 'hls' }>,
): Promise<MediaProbe> {
  const timeline = createTimeline(request, input);
  const { tracks, periods } = timeline;

  /** Rejects with 'invalid_media' when a segment is the cause of an FFmpeg failure, else with error. */
  async function diagnoseFailure(error: AppError): Promise<never> {
    if (getErrorCode(error) === 'processing_failed') {
      for (const segments of tracks) {
        await verifySegmentContents(context, segments, request.workDirectory);
      }
    }
    throw error;
  }

  await verifySegmentFiles(context, tracks.flat());
  const sources = await preparePeriodSources(context, request, periods).catch(
    diagnoseFailure,
  );
  const durations = getDeclaredDurations(periods);
  const result = await remuxPeriods(
    context,
    request,
    timeline,
    sources,
    durations,
  ).catch(diagnoseFailure);
  await verifyTracks(context, request, timeline, result);
  const correctedDurations = correctDurations(periods, result.streamJumps);
  return correctedDurations.every(
    (durationSec, index) => durationSec === durations[index],
  )
    ? result.outputProbe
    : (
        await remuxPeriods(
          context,
          request,
          timeline,
          sources,
          correctedDurations,
        )
      ).outputProbe;
}
