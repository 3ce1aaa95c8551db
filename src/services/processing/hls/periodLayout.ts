import { AUDIO_BITRATE_KBPS } from '../../../domain/options';
import {
  formatSeconds,
  runFfmpeg,
  type ProcessingContext,
} from '../ffmpegCommand';
import {
  listStreams,
  type MediaStream,
  type StreamSelection,
} from '../mediaProbe';
import { createMapArguments } from '../outputArguments';
import { createPeriodInputArguments } from './localPlaylists';
import type { PeriodSource } from './probePeriods';

const MPEGTS_TIME_BASE = '1/90000';
/** A coarser time scale cannot represent the frame rate of another period. */
const MIN_TIME_SCALE = 600;

/** The concat demuxer matches streams by index, and assumes one format and time base for each. */
export interface PeriodLayout {
  isMp4: boolean;
  streams: StreamSelection;
}

function getAudioFormat(audio: MediaStream | null): string {
  return [audio?.codec_name, audio?.sample_rate, audio?.channels].join();
}

function getTimeScale({ time_base }: MediaStream): number {
  return Number(time_base.split('/')[1]);
}

export function serializeLayout({ isMp4, streams }: PeriodLayout): string {
  return [
    isMp4,
    listStreams(streams).map(({ index, time_base }) => [index, time_base]),
    getAudioFormat(streams.audio),
  ].join();
}

/** Returns the layout that convertPeriod can write and that is closest to the given one. */
export function createTargetLayout({
  isMp4: prefersMp4,
  streams: { video, audio },
}: PeriodLayout): PeriodLayout {
  const isMp4 = prefersMp4 && (!video || getTimeScale(video) >= MIN_TIME_SCALE);
  return {
    isMp4,
    streams: {
      video: video && {
        ...video,
        index: 0,
        time_base: isMp4 ? video.time_base : MPEGTS_TIME_BASE,
      },
      audio: audio && {
        ...audio,
        index: video ? 1 : 0,
        time_base: isMp4 ? `1/${audio.sample_rate}` : MPEGTS_TIME_BASE,
      },
    },
  };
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

/** Resolves with the path of a copy of source that has the given layout. */
export async function convertPeriod(
  context: ProcessingContext,
  source: PeriodSource,
  { isMp4, streams: { video, audio } }: PeriodLayout,
): Promise<string> {
  const format = isMp4 ? 'mp4' : 'mpegts';
  const outputPath = `${source.path}.${format}`;
  await runFfmpeg(context, [
    ...createPeriodInputArguments(source.path),
    ...[...createMapArguments(source.streams), '-c:v', 'copy'],
    ...createAudioConversionArguments(source, audio),
    ...(isMp4 && video
      ? ['-video_track_timescale', String(getTimeScale(video))]
      : []),
    ...['-f', format, outputPath],
  ]);
  return outputPath;
}
