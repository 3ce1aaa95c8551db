import type { AudioLanguage, MediaOption } from '../../domain/clip';
import { AUDIO_BITRATE_KBPS } from '../../domain/options';

const MIN_HEIGHT = 360;
export const MAX_HEIGHT = 2160;
/** Assumed for an AAC track that declares no bitrate. */
const TYPICAL_AAC_KBPS = 128;

export interface PictureSize {
  width: number;
  height: number;
}

export interface Codecs {
  videoCodec: 'avc' | 'hevc' | 'other' | null;
  /** 'none' when there is no audio track, and null when that is unknown. */
  audioCodec: 'aac' | 'other' | 'none' | null;
}

export interface VideoOption extends MediaOption {
  codecs: Codecs;
}

/** What one file or one HLS stream offers. */
export interface MediaSource {
  videoOptions: VideoOption[];
  /** MP3 and M4A, or empty. */
  audioOptions: MediaOption[];
  durationSec: number | null;
  pictureSize: PictureSize | null;
  previewUrl: string;
  audioLanguages: AudioLanguage[];
}

/** The fields of an option that say what to download. */
export type Transfer = Pick<
  MediaOption,
  | 'streamUrl'
  | 'delivery'
  | 'audioSource'
  | 'downloadBytes'
  | 'file'
  | 'audioRenditions'
>;

export function hasKnownAudio({ audioCodec }: Codecs): boolean {
  return audioCodec === 'aac' || audioCodec === 'other';
}

/** Higher is better: H.264, then HEVC, and AAC within each. */
export function getCodecRank({ videoCodec, audioCodec }: Codecs): boolean[] {
  return [videoCodec === 'avc', videoCodec === 'hevc', audioCodec === 'aac'];
}

export function getOptionHeight(size: PictureSize | null): number | null {
  return (
    size && Math.max(MIN_HEIGHT, Math.round(Math.min(size.width, size.height)))
  );
}

export function isHeightOffered(height: number | null): boolean {
  return height === null || height <= MAX_HEIGHT;
}

export function estimateBytes(
  bitrateKbps: number,
  durationSec: number | null,
): number | null {
  return durationSec
    ? Math.round((bitrateKbps * 1000 * durationSec) / 8)
    : null;
}

export function createVideoOption(
  transfer: Transfer,
  container: 'mp4' | 'webm',
  pictureSize: PictureSize | null,
  codecs: Codecs,
): VideoOption {
  const height = getOptionHeight(pictureSize);
  return {
    ...transfer,
    id: `video-${height ?? 'original'}-${container}`,
    kind: 'video',
    height,
    container,
    estBytes: transfer.downloadBytes,
    bitrateKbps: null,
    codecs,
  };
}

interface AudioTrack {
  /** The container that holds the track without re-encoding. */
  copyContainer: 'mp3' | 'm4a' | null;
  /** The size of the track alone. */
  byteLength: number | null;
  durationSec: number | null;
}

export function createAudioOptions(
  getTransfer: (container: 'mp3' | 'm4a') => Transfer,
  { copyContainer, byteLength, durationSec }: AudioTrack,
): MediaOption[] {
  return (['mp3', 'm4a'] as const).map(container => ({
    ...getTransfer(container),
    id: `audio-${container}`,
    kind: 'audio',
    height: null,
    container,
    bitrateKbps: container === copyContainer ? null : AUDIO_BITRATE_KBPS,
    estBytes:
      container === copyContainer
        ? (byteLength ?? estimateBytes(TYPICAL_AAC_KBPS, durationSec))
        : estimateBytes(AUDIO_BITRATE_KBPS, durationSec),
  }));
}
