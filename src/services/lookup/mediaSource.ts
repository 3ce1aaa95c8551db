import type { AudioLanguage, MediaOption } from '../../domain/clip';
import { AppError } from '../../domain/errors';
import { AUDIO_BITRATE_KBPS, getOptionLabel } from '../../domain/options';
import { createNoVideoError } from './alternatives';
import { keepFirstPerKey, sortByRank } from './collections';

const MIN_HEIGHT = 360;
const MAX_HEIGHT = 2160;
/** Assumed for an AAC track that declares no bitrate. */
const TYPICAL_AAC_KBPS = 128;
/** A source below this fraction of the longest duration is a teaser, and not another quality. */
const MIN_DURATION_RATIO = 0.8;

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

export type MergedSource = Omit<
  MediaSource,
  'videoOptions' | 'audioOptions'
> & {
  options: MediaOption[];
};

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

function removeTeasers(sources: MediaSource[]): MediaSource[] {
  const longestSec = Math.max(
    ...sources.map(source => source.durationSec ?? 0),
  );
  return sources.filter(
    ({ durationSec }) =>
      durationSec === null || durationSec >= longestSec * MIN_DURATION_RATIO,
  );
}

function selectVideoOptions(sources: MediaSource[]): VideoOption[] {
  const rankedOptions = sortByRank(
    sources.flatMap(source => source.videoOptions),
    ({ height, container, codecs, estBytes }) => [
      height ?? 0,
      container === 'mp4',
      codecs.audioCodec !== 'none',
      ...getCodecRank(codecs),
      estBytes ?? 0,
    ],
  );
  return keepFirstPerKey(rankedOptions, getOptionLabel).filter(option =>
    isHeightOffered(option.height),
  );
}

function selectAudioOptions(sources: MediaSource[]): MediaOption[] {
  const [bestSource] = sortByRank(sources, ({ audioOptions }) => [
    audioOptions.length,
    audioOptions.some(option => option.audioSource !== null),
    audioOptions.some(option => option.bitrateKbps === null),
    -(audioOptions[0]?.downloadBytes ?? Number.MAX_SAFE_INTEGER),
  ]);
  return bestSource?.audioOptions ?? [];
}

/** Combines the sources of one clip into one option per label. */
export function mergeSources(allSources: MediaSource[]): MergedSource {
  const sources = removeTeasers(allSources);
  const videoOptions = selectVideoOptions(sources);
  const options = [...videoOptions, ...selectAudioOptions(sources)];
  const [mainSource] = sortByRank(sources, source => [
    source.videoOptions.some(option => option.container === 'mp4'),
    source.videoOptions.some(option => videoOptions.includes(option)),
    source.durationSec !== null,
  ]);
  if (!mainSource || options.length === 0) {
    throw mainSource?.pictureSize
      ? new AppError('resolution_too_high', `Height exceeds ${MAX_HEIGHT}.`)
      : createNoVideoError('The source has no video or audio track.');
  }
  const { durationSec, pictureSize, previewUrl } = mainSource;
  const audioLanguages =
    sources.find(source => source.audioLanguages.length > 0)?.audioLanguages ??
    [];
  return { options, durationSec, pictureSize, previewUrl, audioLanguages };
}
