import { z } from 'zod';
import { AppError, throwIfAborted } from '../../domain/errors';
import { parseJson } from '../../domain/json';
import type { ProcessingContext } from './ffmpegCommand';

const MEDIA_ENTRIES = [
  'format=format_name,start_time,duration',
  'stream=index,codec_type,codec_name,width,sample_rate,channels,time_base,start_time,duration,extradata_hash',
  'stream_disposition=default,attached_pic',
].join(':');

/** A seek past the end of a file stops at its last keyframe. */
const BEYOND_END_SEC = 10_000_000;

/** ffprobe prints most numbers as strings, and omits a value that it does not know. */
const numberSchema = z.coerce.number().optional();

const streamSchema = z.object({
  index: z.number(),
  codec_type: z.string().optional(),
  codec_name: z.string().optional(),
  width: numberSchema,
  sample_rate: numberSchema,
  channels: numberSchema,
  time_base: z.string(),
  start_time: numberSchema,
  duration: numberSchema,
  extradata_hash: z.string().optional(),
  disposition: z.object({ default: z.number(), attached_pic: z.number() }),
});

const mediaSchema = z.object({
  format: z.object({
    format_name: z.string(),
    start_time: numberSchema,
    duration: numberSchema,
  }),
  streams: z.array(streamSchema),
});

const packetsSchema = z.object({
  packets: z.array(
    z.object({ pts_time: numberSchema, duration_time: numberSchema }),
  ),
});

export type MediaStream = z.infer<typeof streamSchema>;
export type MediaProbe = z.infer<typeof mediaSchema>;

export interface StreamSelection {
  video: MediaStream | null;
  audio: MediaStream | null;
}

async function runFfprobe<Value>(
  { ffmpegRunner, signal }: ProcessingContext,
  commandArguments: string[],
  schema: z.ZodType<Value>,
): Promise<Value> {
  throwIfAborted(signal);
  const { exitCode, output } = await ffmpegRunner.probeFile([
    ...['-hide_banner', '-v', 'error', '-of', 'json=compact=1'],
    ...commandArguments,
  ]);
  const value = exitCode === 0 ? parseJson(output, schema) : null;
  if (value === null) {
    throw new AppError(
      'invalid_media',
      `ffprobe could not read ${commandArguments.at(-1)} (exit code ${exitCode}).`,
    );
  }
  return value;
}

export function probeInput(
  context: ProcessingContext,
  inputArguments: string[],
): Promise<MediaProbe> {
  return runFfprobe(
    context,
    [
      ...['-show_data_hash', 'CRC32', '-show_entries', MEDIA_ENTRIES],
      ...inputArguments,
    ],
    mediaSchema,
  );
}

/** Reads from the last keyframe to EOF. Resolves with the last packet's end time, or 0. */
export async function probePacketEnd(
  context: ProcessingContext,
  inputArguments: string[],
): Promise<number> {
  const { packets } = await runFfprobe(
    context,
    [
      ...['-read_intervals', `${BEYOND_END_SEC}%`],
      ...['-show_entries', 'packet=pts_time,duration_time'],
      ...inputArguments,
    ],
    packetsSchema,
  );
  return packets.reduce(
    (endSec, { pts_time = 0, duration_time = 0 }) =>
      Math.max(endSec, pts_time + duration_time),
    0,
  );
}

/** Omits a stream that an MPEG-TS program declares but has no packets for. */
export function listAudioStreams({ streams }: MediaProbe): MediaStream[] {
  return streams.filter(
    stream => stream.codec_type === 'audio' && Boolean(stream.sample_rate),
  );
}

function selectDefaultStream(streams: MediaStream[]): MediaStream | null {
  return (
    streams.find(stream => stream.disposition.default) ?? streams[0] ?? null
  );
}

/** Selects the default stream of each type. Cover art is not a video stream. */
export function selectStreams(probe: MediaProbe): StreamSelection {
  const videoStreams = probe.streams.filter(
    stream =>
      stream.codec_type === 'video' &&
      Boolean(stream.width) &&
      !stream.disposition.attached_pic,
  );
  return {
    video: selectDefaultStream(videoStreams),
    audio: selectDefaultStream(listAudioStreams(probe)),
  };
}

export function listStreams({ video, audio }: StreamSelection): MediaStream[] {
  return [video, audio].filter(stream => stream !== null);
}
