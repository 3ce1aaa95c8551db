import { AppError } from '../../../domain/errors';
import type { TranscodeRequest } from '../../../domain/interfaces/transcoder';
import { AUDIO_BITRATE_KBPS } from '../../../domain/options';
import {
  formatSeconds,
  runFfmpeg,
  type ProcessingContext,
} from '../ffmpegCommand';
import type { MediaStream, StreamSelection } from '../mediaProbe';
import { requireStreams } from '../mediaVerification';
import { createMapArguments } from '../outputArguments';
import { getStreamExpectation } from '../outputWriter';
import { createPeriodInputArguments } from './localPlaylists';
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

function getAudioFormat(audio: MediaStream | null): string {
  return [audio?.codec_name, audio?.sample_rate, audio?.channels].join();
}

/** The concat demuxer moves H.264 parameter sets in-band, and those of no other codec. */
function getParameterSetHash({ video }: StreamSelection): string | undefined {
  return video?.codec_name === 'h264' ? undefined : video?.extradata_hash;
}

function getLayout({ period, streams }: PeriodSource): string {
  return [
    period.mainSegments[0]?.initPath === null,
    streams.video?.index,
    streams.audio?.index,
    getAudioFormat(streams.audio),
  ].join();
}

function createAudioConversionArguments(
  { period, streams }: PeriodSource,
  targetAudio: MediaStream | null,
): string[] {
  if (
    !targetAudio ||
    getAudioFormat(streams.audio) === getAudioFormat(targetAudio)
  ) {
    return ['-c:a', 'copy'];
  }
  const silenceFilter = `anullsrc=duration=${formatSeconds(period.endSec - period.startSec)}`;
  return [
    ...(streams.audio
      ? []
      : ['-filter_complex', `${silenceFilter}[silence]`, '-map', '[silence]']),
    ...[
      '-c:a',
      String(targetAudio.codec_name),
      '-b:a',
      `${AUDIO_BITRATE_KBPS}k`,
    ],
    ...[
      '-ar',
      String(targetAudio.sample_rate),
      '-ac',
      String(targetAudio.channels),
    ],
  ];
}

/** Remuxes source to MPEG-TS with the video first, and the audio in the format of targetAudio. */
async function normalizeSource(
  context: ProcessingContext,
  source: PeriodSource,
  targetAudio: MediaStream | null,
): Promise<string> {
  const outputPath = `${source.path}.ts`;
  await runFfmpeg(context, [
    ...createPeriodInputArguments(source.path),
    ...[...createMapArguments(source.streams), '-c:v', 'copy'],
    ...createAudioConversionArguments(source, targetAudio),
    ...['-f', 'mpegts', outputPath],
  ]);
  return outputPath;
}

/**
 * The concat demuxer matches streams by index and assumes one format. An inserted period, such as
 * an advertisement, can order its streams differently, change the sample rate or have no audio.
 */
export async function preparePeriodSources(
  context: ProcessingContext,
  request: TranscodeRequest,
  periods: Period[],
): Promise<PeriodSources> {
  const sources = await probePeriods(context, request, periods);
  const selections = sources.map(source => source.streams);
  const streams = requireStreams(
    {
      video: selections[0]?.video ?? null,
      audio: selections.find(({ audio }) => audio)?.audio ?? null,
    },
    getStreamExpectation(request),
  );
  const { video, audio } = streams;
  if (
    selections.some(
      selection => selection.video?.codec_name !== video?.codec_name,
    )
  ) {
    throw new AppError(
      'invalid_media',
      'The periods differ in their video codec.',
    );
  }
  const hasVaryingParameterSets =
    new Set(selections.map(getParameterSetHash)).size > 1;
  const mainTrackDelaySec = sources[0]?.mainTrackDelaySec ?? 0;
  if (!hasVaryingParameterSets && new Set(sources.map(getLayout)).size === 1) {
    return {
      paths: sources.map(source => source.path),
      streams,
      hasVaryingParameterSets,
      mainTrackDelaySec,
    };
  }
  const normalizedStreams = {
    video: video && { ...video, index: 0 },
    audio: audio && { ...audio, index: video ? 1 : 0 },
  };
  const paths: string[] = [];
  for (const source of sources) {
    const isNormalized =
      source.period.mainSegments[0]?.initPath === null &&
      getLayout(source) ===
        getLayout({ ...source, streams: normalizedStreams });
    paths.push(
      isNormalized
        ? source.path
        : await normalizeSource(context, source, audio),
    );
  }
  return {
    paths,
    streams: normalizedStreams,
    hasVaryingParameterSets,
    mainTrackDelaySec,
  };
}
