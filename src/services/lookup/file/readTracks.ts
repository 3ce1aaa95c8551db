import {
  ADTS,
  CustomSource,
  FLAC,
  Input,
  Logging,
  LogLevel,
  MATROSKA,
  MP3,
  MP4,
  MPEG_TS,
  OGG,
  QTFF,
  WAVE,
  WEBM,
  type InputAudioTrack,
  type InputFormat,
  type InputVideoTrack,
} from 'mediabunny';
import { AppError } from '../../../domain/errors';
import type { FileFormat } from '../contentFormat';
import { PROBE_BYTES } from '../limits';
import type { Codecs, PictureSize } from '../mediaSource';
import { runInTimeSlice } from '../timeSlice';
import type { RangeReader } from './rangeReader';

const ENCRYPTED_SAMPLE_ENTRY = /^(enc[av]|drm[is])$/i;
/** In MP4 these are chapter images. In QuickTime they are a camera's Motion JPEG video. */
const IMAGE_SAMPLE_ENTRY = /^(jpeg|png )$/;
const TS_PACKET_BYTES = 188;

export interface MediaHeader extends Codecs {
  /** 'mp4', 'webm', 'mp3' and 'm4a' mean that the file can be saved byte for byte. */
  format: FileFormat;
  pictureSize: PictureSize | null;
  durationSec: number | null;
  audioBitrateKbps: number | null;
}

export interface TrackListing {
  header: MediaHeader;
  /** True when parsing ran into the size limit, so that a later track may be missing. */
  hasReachedEnd: boolean;
}

/** A function, because a constant would evaluate mediabunny along with this module. */
function getInputFormats(signatureFormat: FileFormat | null): InputFormat[] {
  switch (signatureFormat) {
    case 'mp4':
      return [MP4, QTFF];
    case 'webm':
      return [WEBM, MATROSKA];
    case 'ts':
      return [MPEG_TS];
    default:
      return [WAVE, OGG, FLAC, MP3, ADTS];
  }
}

async function findVideoTrack(input: Input): Promise<InputVideoTrack | null> {
  const [track] = await input.getVideoTracks({
    filter: async candidate =>
      (await input.getFormat()) === QTFF ||
      !IMAGE_SAMPLE_ENTRY.test(String(await candidate.getInternalCodecId())),
  });
  return track ?? null;
}

async function requireUnencrypted(input: Input): Promise<void> {
  for (const track of await input.getTracks()) {
    const codecId = String(await track.getInternalCodecId());
    if (ENCRYPTED_SAMPLE_ENTRY.test(codecId)) {
      throw new AppError('protected', `Track ${track.id} is ${codecId}.`);
    }
  }
}

async function readPictureSize(
  track: InputVideoTrack,
): Promise<PictureSize | null> {
  const width = await track.getDisplayWidth();
  const height = await track.getDisplayHeight();
  return width > 0 && height > 0 ? { width, height } : null;
}

async function readCodecs(
  videoTrack: InputVideoTrack | null,
  audioTrack: InputAudioTrack | null,
): Promise<Codecs> {
  const videoCodec = await videoTrack?.getCodec();
  const audioCodec = (await audioTrack?.getCodec()) === 'aac' ? 'aac' : 'other';
  return {
    videoCodec:
      videoTrack &&
      (videoCodec === 'avc' || videoCodec === 'hevc' ? videoCodec : 'other'),
    audioCodec: audioTrack ? audioCodec : 'none',
  };
}

async function readFileFormat(
  input: Input,
  videoTrack: InputVideoTrack | null,
  { audioCodec }: Codecs,
): Promise<FileFormat> {
  const format = await input.getFormat();
  if (!videoTrack) {
    if (format === MP3) {
      return 'mp3';
    }
    return format === MP4 && audioCodec === 'aac' ? 'm4a' : 'other_audio';
  }
  if (format === WEBM) {
    return 'webm';
  }
  // iOS Photos refuses HEVC with the hev1 tag, so such a file is remuxed.
  const isHev1 = (await videoTrack.getInternalCodecId()) === 'hev1';
  return format === MP4 && !isHev1 ? 'mp4' : 'other_video';
}

async function describeInput(
  input: Input,
  readsDuration: boolean,
): Promise<MediaHeader | null> {
  await requireUnencrypted(input);
  const videoTrack = await findVideoTrack(input);
  const [audioTrack = null] = await input.getAudioTracks();
  const mainTrack = videoTrack ?? audioTrack;
  if (!mainTrack) {
    return null;
  }
  const codecs = await readCodecs(videoTrack, audioTrack);
  const audioBitrate = await audioTrack?.getAverageBitrate();
  return {
    ...codecs,
    format: await readFileFormat(input, videoTrack, codecs),
    pictureSize: videoTrack && (await readPictureSize(videoTrack)),
    durationSec:
      (readsDuration && (await mainTrack.getDurationFromMetadata())) || null,
    audioBitrateKbps: audioBitrate ? audioBitrate / 1000 : null,
  };
}

/** Parses the first size bytes of reader as a whole file. Resolves with null without a track. */
export async function readTracks(
  reader: RangeReader,
  size: number,
  signatureFormat: FileFormat | null,
  signal: AbortSignal,
): Promise<TrackListing | null> {
  let hasReachedEnd = false;
  // An unknown codec is an ordinary result here, and not worth a console warning.
  Logging.level = LogLevel.Silent;
  const input = new Input({
    formats: getInputFormats(signatureFormat),
    source: new CustomSource({
      getSize: () => size,
      read(start, end) {
        hasReachedEnd ||= end > size - TS_PACKET_BYTES;
        return runInTimeSlice(signal, () =>
          reader.readRange(start, end, start + PROBE_BYTES),
        );
      },
    }),
  });
  try {
    const header = await runInTimeSlice(signal, () =>
      describeInput(input, signatureFormat !== 'mp4'),
    );
    return header && { header, hasReachedEnd };
  } finally {
    input.dispose();
  }
}
