import type { Container, MediaOption } from './clip';
import type { Settings } from './settings';

export const AUDIO_BITRATE_KBPS = 192;

export const CONTAINER_NAMES: Record<Container, string> = {
  mp4: 'MP4',
  webm: 'WebM',
  mp3: 'MP3',
  m4a: 'M4A',
};

export function getQualityLabel(height: number | null): string {
  return height === null ? 'Original' : `${height}p`;
}

/** Returns a label such as "1080p MP4", "Original WebM" or "MP3". */
export function getOptionLabel(
  option: Pick<MediaOption, 'kind' | 'height' | 'container'>,
): string {
  const containerName = CONTAINER_NAMES[option.container];
  return option.kind === 'audio'
    ? containerName
    : `${getQualityLabel(option.height)} ${containerName}`;
}

/**
 * Returns the video option at defaultVideo, else the next lower one, else the lowest.
 * Without a video option, returns the defaultAudio option.
 */
export function selectDefaultOption(
  options: readonly MediaOption[],
  {
    defaultVideo,
    defaultAudio,
  }: Pick<Settings, 'defaultVideo' | 'defaultAudio'>,
): MediaOption {
  const videoOptions = options.filter(option => option.kind === 'video');
  const descendingOptions = videoOptions
    .filter(option => option.height !== null)
    .sort((first, second) => Number(second.height) - Number(first.height));
  const lowestHeight = descendingOptions.at(-1)?.height ?? 0;
  const maxHeight = Math.max(defaultVideo, lowestHeight);
  const selectedOption =
    descendingOptions.find(option => Number(option.height) <= maxHeight) ??
    videoOptions[0] ??
    options.find(option => option.container === defaultAudio) ??
    options[0];
  if (!selectedOption) {
    throw new RangeError('options must not be empty.');
  }
  return selectedOption;
}

export interface StreamUrls {
  mainUrl: string;
  /** The audio playlist to combine with mainUrl, when the audio is a separate track. */
  audioUrl: string | null;
}

/**
 * Returns the playlists that an HLS option downloads in audioLanguageId (null for the default).
 * A rendition whose url equals streamUrl is embedded in that stream.
 */
export function selectStreamUrls(
  option: MediaOption,
  audioLanguageId: string | null,
): StreamUrls {
  const rendition =
    option.audioRenditions.find(
      ({ languageId }) => languageId === audioLanguageId,
    ) ?? option.audioRenditions[0];
  if (!rendition || rendition.url === option.streamUrl) {
    return { mainUrl: option.streamUrl, audioUrl: null };
  }
  return option.kind === 'audio'
    ? { mainUrl: rendition.url, audioUrl: null }
    : { mainUrl: option.streamUrl, audioUrl: rendition.url };
}
