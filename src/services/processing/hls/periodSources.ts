import { AppError } from '../../../domain/errors';
import type { TranscodeRequest } from '../../../domain/interfaces/transcoder';
import type { ProcessingContext } from '../ffmpegCommand';
import type { StreamSelection } from '../mediaProbe';
import { requireStreams } from '../mediaVerification';
import { getStreamExpectation } from '../outputWriter';
import {
  convertPeriod,
  createTargetLayout,
  serializeLayout,
} from './periodLayout';
import type { Period } from './periods';
import { probePeriods, type PeriodSource } from './probePeriods';

/** One file for each period. The selected streams have the same index and format in every file. */
export interface PeriodSources {
  paths: string[];
  streams: StreamSelection;
  hasVaryingParameterSets: boolean;
  /** The time from the first packet of the selected streams to the main track's first frame. */
  mainTrackDelaySec: number;
}

/** The concat demuxer moves H.264 parameter sets in-band, and those of no other codec. */
function getParameterSetHash({ video }: StreamSelection): string | undefined {
  return video?.codec_name === 'h264' ? undefined : video?.extradata_hash;
}

function sortByDescendingDuration(sources: PeriodSource[]): PeriodSource[] {
  const getDuration = ({ period }: PeriodSource): number =>
    period.endSec - period.startSec;
  return [...sources].sort(
    (first, second) => getDuration(second) - getDuration(first),
  );
}

/**
 * An inserted period, such as an advertisement, can order its streams differently, change the
 * sample rate or have no audio. The longest period sets the layout, so that it needs no copy.
 */
export async function preparePeriodSources(
  context: ProcessingContext,
  request: TranscodeRequest,
  periods: Period[],
): Promise<PeriodSources> {
  const sources = await probePeriods(context, request, periods);
  const sortedSources = sortByDescendingDuration(sources);
  const selections = sortedSources.map(source => source.streams);
  const streams = requireStreams(
    {
      video: selections[0]?.video ?? null,
      audio: selections.find(({ audio }) => audio)?.audio ?? null,
    },
    getStreamExpectation(request),
  );
  if (new Set(selections.map(({ video }) => video?.codec_name)).size > 1) {
    throw new AppError(
      'invalid_media',
      'The periods differ in their video codec.',
    );
  }
  const hasVaryingParameterSets =
    new Set(selections.map(getParameterSetHash)).size > 1;
  const mainTrackDelaySec = sources[0]?.mainTrackDelaySec ?? 0;
  if (
    !hasVaryingParameterSets &&
    new Set(sources.map(serializeLayout)).size === 1
  ) {
    return {
      paths: sources.map(source => source.path),
      streams,
      hasVaryingParameterSets,
      mainTrackDelaySec,
    };
  }
  // MPEG-TS carries the parameter sets in-band.
  const layout = createTargetLayout({
    isMp4: Boolean(sortedSources[0]?.isMp4) && !hasVaryingParameterSets,
    streams,
  });
  const paths: string[] = [];
  for (const source of sources) {
    paths.push(
      serializeLayout(source) === serializeLayout(layout)
        ? source.path
        : await convertPeriod(context, source, layout),
    );
  }
  return {
    paths,
    streams: layout.streams,
    hasVaryingParameterSets,
    mainTrackDelaySec,
  };
}
