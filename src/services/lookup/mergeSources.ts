import type { MediaOption } from '../../domain/clip';
import { AppError } from '../../domain/errors';
import { getOptionLabel } from '../../domain/options';
import { createNoVideoError } from './alternatives';
import { keepFirstPerKey, sortByRank } from './collections';
import {
  getCodecRank,
  isHeightOffered,
  MAX_HEIGHT,
  type MediaSource,
  type VideoOption,
} from './mediaSource';

/** A source below this fraction of the longest duration is a teaser, and not another quality. */
const MIN_DURATION_RATIO = 0.8;

export type MergedSource = Omit<
  MediaSource,
  'videoOptions' | 'audioOptions'
> & {
  options: MediaOption[];
};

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
