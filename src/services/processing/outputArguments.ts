import type { TranscodeRequest } from '../../domain/interfaces/transcoder';
import type { TrimRange } from '../../domain/job';
import { AUDIO_BITRATE_KBPS } from '../../domain/options';
import {
  createInputArguments,
  formatSeconds,
  joinBitstreamFilters,
} from './ffmpegCommand';
import { listStreams, type StreamSelection } from './mediaProbe';

const MP4_VIDEO_CODECS = ['h264', 'hevc', 'av1', 'vp9', 'mpeg4'];
/** MP4 can also hold MP3, Opus and FLAC, but not every phone plays them in a video. */
const MP4_AUDIO_CODECS = ['aac', 'ac3', 'eac3', 'alac'];

/** The LGPL build has no H.264 encoder. This one requires even dimensions and a 16-bit time base. */
const MPEG4_ENCODER_ARGUMENTS = [
  ...['-c:v', 'mpeg4', '-q:v', '2', '-enc_time_base:v', '1:60000'],
  ...['-fps_mode', 'vfr', '-vf', 'pad=ceil(iw/2)*2:ceil(ih/2)*2'],
];

const ENCODER_ARGUMENTS = {
  aac: ['-c:a', 'aac', '-aac_coder', 'fast'],
  mp3: ['-c:a', 'libmp3lame', '-compression_level', '7'],
};

/** aresample fills timestamp gaps with silence. MP3 cannot reach 192 kbps at low sample rates. */
const AUDIO_FILTERS =
  'aresample=async=1,aformat=sample_rates=44100|48000:channel_layouts=stereo';

/**
 * A period's audio outlasts its video by the encoder's padding, and each overlap would delay the
 * audio further. Variable 0 is the end of the audio kept so far, which restarts after a hole. A
 * packet is dropped when its midpoint precedes that time.
 */
const OVERLAP_FILTER =
  "noise=amount=0:drop='if(gt(n,0)*lt(dts+duration/2,ld(0)),1,0*st(0,duration+if(eq(n,0)+gt(dts-ld(0),duration),dts,ld(0))))'";

const MUXER_ARGUMENTS = {
  mp4: ['-movflags', '+faststart', '-f', 'mp4'],
  webm: ['-avoid_negative_ts', 'make_zero', '-f', 'webm'],
  mp3: ['-id3v2_version', '3', '-f', 'mp3'],
  m4a: ['-movflags', '+faststart', '-f', 'ipod'],
};

export interface OutputPlan {
  streams: StreamSelection;
  /** Measured from the first timestamp that FFmpeg reads, after any seek. */
  trimRange: TrimRange | null;
  /** Whether the video's parameter sets change in mid-stream. */
  hasVaryingParameterSets: boolean;
  hasDiscontinuities: boolean;
}

export function createMapArguments(streams: StreamSelection): string[] {
  return listStreams(streams).flatMap(({ index }) => ['-map', `0:${index}`]);
}

function createAudioCodecArguments(
  { streams: { audio }, hasDiscontinuities }: OutputPlan,
  copiedCodecs: string[],
  encoder: keyof typeof ENCODER_ARGUMENTS,
): string[] {
  if (!audio || copiedCodecs.includes(audio.codec_name ?? '')) {
    return [
      ...['-c:a', 'copy'],
      ...(hasDiscontinuities
        ? ['-bsf:a', joinBitstreamFilters([OVERLAP_FILTER])]
        : []),
    ];
  }
  return [
    ...ENCODER_ARGUMENTS[encoder],
    ...['-b:a', `${AUDIO_BITRATE_KBPS}k`, '-af', AUDIO_FILTERS],
  ];
}

function createMp4CodecArguments(plan: OutputPlan): string[] {
  const videoCodec = plan.streams.video?.codec_name ?? '';
  // Apple's players require hvc1, but only the default tag, hev1, permits in-band parameter sets.
  const needsHvc1Tag = videoCodec === 'hevc' && !plan.hasVaryingParameterSets;
  return [
    ...(MP4_VIDEO_CODECS.includes(videoCodec)
      ? ['-c:v', 'copy']
      : MPEG4_ENCODER_ARGUMENTS),
    ...(needsHvc1Tag ? ['-tag:v', 'hvc1'] : []),
    ...createAudioCodecArguments(plan, MP4_AUDIO_CODECS, 'aac'),
  ];
}

/**
 * An output-side -ss would discard video up to the next keyframe. The offset instead gives the
 * frames before the range negative timestamps, which the MP4 edit list hides.
 */
function createVideoArguments(
  { container }: TranscodeRequest,
  plan: OutputPlan,
): string[] {
  const { trimRange } = plan;
  return [
    ...createMapArguments(plan.streams),
    ...(container === 'mp4' ? createMp4CodecArguments(plan) : ['-c', 'copy']),
    ...(trimRange
      ? [
          ...['-t', formatSeconds(trimRange.endSec)],
          ...['-output_ts_offset', formatSeconds(-trimRange.startSec)],
        ]
      : []),
  ];
}

function createAudioArguments(
  { container, title, coverPath }: TranscodeRequest,
  plan: OutputPlan,
): string[] {
  const { streams, trimRange } = plan;
  const codec = container === 'mp3' ? 'mp3' : 'aac';
  const startSec = trimRange?.startSec ?? 0;
  return [
    ...(coverPath
      ? [
          // -ss discards every packet before it, so the image is delayed past that time.
          ...['-itsoffset', String(Math.ceil(startSec))],
          ...[
            '-f',
            'jpeg_pipe',
            ...createInputArguments(coverPath, 'jpeg_pipe'),
          ],
        ]
      : []),
    ...createMapArguments(streams),
    ...createAudioCodecArguments(plan, [codec], codec),
    ...(coverPath
      ? [
          ...['-map', '1:0', '-c:v', 'copy', '-disposition:v', 'attached_pic'],
          ...['-metadata:s:v', 'comment=Cover (front)'],
        ]
      : []),
    ...(trimRange
      ? ['-ss', formatSeconds(startSec), '-to', formatSeconds(trimRange.endSec)]
      : []),
    // A C string ends at NUL.
    ...['-metadata', `title=${title.replaceAll('\0', '')}`],
  ];
}

/** Returns the arguments that follow input 0. request.coverPath must be a readable JPEG file. */
export function createOutputArguments(
  request: TranscodeRequest,
  plan: OutputPlan,
): string[] {
  return [
    ...(plan.streams.video
      ? createVideoArguments(request, plan)
      : createAudioArguments(request, plan)),
    ...['-map_metadata:g', '-1', '-map_chapters', '-1'],
    ...MUXER_ARGUMENTS[request.container],
    request.outputPath,
  ];
}
