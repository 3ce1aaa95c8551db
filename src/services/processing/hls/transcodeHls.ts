import { AppError, getErrorCode } from '../../../domain/errors';
import type {
  TranscodeInput,
  TranscodeRequest,
} from '../../../domain/interfaces/transcoder';
import type { ProcessingContext } from '../ffmpegCommand';
import { listStreams, selectStreams, type MediaProbe } from '../mediaProbe';
import {
  getDurationTolerance,
  verifyMinimumDuration,
} from '../mediaVerification';
import { preparePeriodSources } from './periodSources';
import { remuxPeriods, type RemuxResult } from './remuxPeriods';
import {
  verifySegmentContents,
  verifySegmentFiles,
} from './segmentVerification';
import { createTimeline, type Timeline } from './timeline';
import {
  correctDurations,
  getDeclaredDurations,
  getRoundingTolerance,
  hasUndeclaredHole,
} from './timelineAnalysis';
import { MIN_JUMP_SEC } from './timestampReport';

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
  const streamEnds = listStreams(selectStreams(outputProbe)).map(
    ({ start_time = 0, duration = 0 }) => start_time + duration,
  );
  for (const [trackIndex, segments] of tracks.entries()) {
    const trackEndSec = Number(segments.at(-1)?.endSec) - originSec;
    const expectedSec =
      Math.min(trackEndSec, outputRange.endSec) - outputRange.startSec;
    const actualSec = Math.max(
      ...selectTrackItems(timeline, trackIndex, streamEnds),
    );
    const hasHole = hasUndeclaredHole(
      segments,
      selectTrackItems(timeline, trackIndex, streamJumps),
    );
    if (hasHole && request.mayBeTruncated) {
      throw new AppError(
        'invalid_media',
        `Track ${trackIndex} lacks time that its playlist declares.`,
      );
    }
    // After a trim, an invalid first segment shifts the range and leaves its duration unchanged.
    if (
      hasHole ||
      request.trimRange ||
      Math.abs(actualSec - expectedSec) > MIN_JUMP_SEC
    ) {
      const readableSec = await verifySegmentContents(
        context,
        segments,
        request.workDirectory,
      );
      // One truncated fMP4 segment makes FFmpeg drop the valid segments after it.
      const trimmedSec = trackEndSec - expectedSec;
      verifyMinimumDuration(
        actualSec,
        Math.min(readableSec - trimmedSec, expectedSec),
      );
    }
    const roundingSec = request.mayBeTruncated
      ? 0
      : getRoundingTolerance(segments);
    verifyMinimumDuration(
      actualSec,
      expectedSec,
      getDurationTolerance(expectedSec) + roundingSec,
    );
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
  async function diagnoseFailure(error: unknown): Promise<never> {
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
