import type { TranscodeRequest } from '../../../domain/interfaces/transcoder';
import type { ProcessingContext } from '../ffmpegCommand';
import {
  listAudioStreams,
  listStreams,
  probeInput,
  selectStreams,
  type StreamSelection,
} from '../mediaProbe';
import { getStreamExpectation } from '../outputWriter';
import {
  createPeriodInputArguments,
  writePeriodPlaylist,
} from './localPlaylists';
import { preparePackedAudio } from './packedAudio';
import type { Period } from './periods';

const PROBE_CONCURRENCY = 4;

export interface PeriodSource {
  period: Period;
  /** The period's local playlist. */
  path: string;
  isMp4: boolean;
  streams: StreamSelection;
  mainTrackDelaySec: number;
}

async function probePeriod(
  context: ProcessingContext,
  request: TranscodeRequest,
  period: Period,
  periodIndex: number,
): Promise<PeriodSource> {
  const isVideo = getStreamExpectation(request).kind === 'video';
  const pathPrefix = `${request.workDirectory}/period-${periodIndex}`;
  const path = await writePeriodPlaylist(
    context,
    isVideo
      ? period.mainSegments
      : await preparePackedAudio(
          context,
          period.mainSegments,
          `${pathPrefix}-main`,
        ),
    await preparePackedAudio(
      context,
      period.audioSegments,
      `${pathPrefix}-audio`,
    ),
    pathPrefix,
  );
  const probe = await probeInput(context, createPeriodInputArguments(path));
  const { video, audio } = selectStreams(probe);
  // The separate track's stream follows any audio that the main track embeds.
  const separateAudio =
    period.audioSegments.length > 0
      ? listAudioStreams(probe).at(-1)
      : undefined;
  const streams = {
    video: isVideo ? video : null,
    audio: separateAudio ?? audio,
  };
  const mainStartSec = (video ?? audio)?.start_time ?? 0;
  const firstPacketSec = Math.min(
    ...listStreams(streams).map(stream => stream.start_time ?? mainStartSec),
  );
  return {
    period,
    path,
    isMp4: period.mainSegments[0]?.initPath !== null,
    streams,
    mainTrackDelaySec: mainStartSec - firstPacketSec,
  };
}

/** Lets a batch settle before it rejects, so that no write follows the caller's removal of workDirectory. */
export async function probePeriods(
  context: ProcessingContext,
  request: TranscodeRequest,
  periods: Period[],
): Promise<PeriodSource[]> {
  const sources: PeriodSource[] = [];
  while (sources.length < periods.length) {
    const startIndex = sources.length;
    const results = await Promise.allSettled(
      periods
        .slice(startIndex, startIndex + PROBE_CONCURRENCY)
        .map((period, offset) =>
          probePeriod(context, request, period, startIndex + offset),
        ),
    );
    for (const result of results) {
      if (result.status === 'rejected') {
        throw result.reason;
      }
      sources.push(result.value);
    }
  }
  return sources;
}
