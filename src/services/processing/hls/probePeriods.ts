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
import type { Period } from './periods';

const PROBE_CONCURRENCY = 4;

export interface PeriodSource {
  period: Period;
  /** The period's local playlist. */
  path: string;
  streams: StreamSelection;
  mainTrackDelaySec: number;
}

async function probePeriod(
  context: ProcessingContext,
  request: TranscodeRequest,
  period: Period,
  periodIndex: number,
): Promise<PeriodSource> {
  const path = await writePeriodPlaylist(
    context,
    period,
    `${request.workDirectory}/period-${periodIndex}`,
  );
  const probe = await probeInput(context, createPeriodInputArguments(path));
  const { video, audio } = selectStreams(probe);
  const isVideo = getStreamExpectation(request).kind === 'video';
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
