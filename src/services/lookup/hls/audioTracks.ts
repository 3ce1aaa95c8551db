import type { AudioLanguage, AudioRendition } from '../../../domain/clip';
import {
  collectOutcomes,
  readFirstAvailable,
  STREAM_REFUSALS,
} from '../alternatives';
import { groupByKey, keepFirstPerKey, sortByRank } from '../collections';
import type { Rendition, Variant } from './parseVariants';
import type { Stream, StreamReader } from './streamReader';

/** The BCP 47 tag for an undetermined language. */
const UNDETERMINED_LANGUAGE = 'und';
/** Packagers give these names to renditions that the publisher left unnamed. */
const GENERATED_NAME = /^((audio|stream)[_ -]?\d*)?$/i;

type TrackLabel = Pick<Rendition, 'language' | 'name'>;

export interface AudioTrack extends TrackLabel {
  stream: Stream;
  isAac: boolean;
}

export interface SeparateAudio {
  /** The best track of each language, default first. Empty when the default is unreadable. */
  tracks: AudioTrack[];
  errors: unknown[];
}

interface TrackCandidate extends Rendition {
  uri: string;
  variant: Variant;
}

/** Returns the rendition that a player starts with, unless that is an audio description. */
export function selectDefaultRendition(
  variant: Variant,
): Rendition | undefined {
  const { renditions } = variant;
  const defaultLanguage = renditions.find(
    ({ isDefault }) => isDefault,
  )?.language;
  return sortByRank(renditions, rendition => [
    rendition.language === defaultLanguage,
    !rendition.isDescription,
    rendition.isDefault,
  ])[0];
}

/** True when the variant's own segments hold no audio. */
export function lacksEmbeddedAudio(variant: Variant): boolean {
  const rendition = selectDefaultRendition(variant);
  if (variant.isAudioOnly) {
    return false;
  }
  return rendition
    ? rendition.uri !== null && rendition.uri !== variant.uri
    : variant.audioCodec === 'none';
}

function listCandidates(variants: Variant[]): TrackCandidate[] {
  const renditions = variants.flatMap(variant =>
    variant.renditions.flatMap(({ uri, ...rendition }) =>
      uri === null ? [] : [{ ...rendition, uri, variant }],
    ),
  );
  if (renditions.length > 0 || !variants.some(lacksEmbeddedAudio)) {
    return renditions;
  }
  return variants
    .filter(variant => variant.isAudioOnly)
    .map(variant => ({
      uri: variant.uri,
      language: null,
      name: '',
      isDefault: false,
      isDescription: false,
      variant,
    }));
}

/** Returns the alternatives of each language, best first, with the default language first. */
function rankCandidates(variants: Variant[]): TrackCandidate[][] {
  // A rendition declares no bitrate, but better audio is paired with higher variants.
  const rankedVariants = sortByRank(variants, variant => [
    variant.audioCodec === 'aac',
    variant.bitrateKbps,
  ]);
  const candidates = sortByRank(
    keepFirstPerKey(listCandidates(rankedVariants), ({ uri }) => uri),
    ({ isDefault, isDescription }) => [isDefault, !isDescription],
  );
  return groupByKey(candidates, ({ language }) => language).map(group =>
    sortByRank(group, ({ isDescription }) => [!isDescription]),
  );
}

/** Reads the audio playlists that are separate from the variants, across all AUDIO groups. */
export async function readSeparateAudio(
  variants: Variant[],
  readStream: StreamReader,
): Promise<SeparateAudio> {
  async function readTrack(candidate: TrackCandidate): Promise<AudioTrack> {
    const { uri, language, name, variant } = candidate;
    const stream = await readStream(uri, false);
    const { audioCodec } = stream.header ?? variant;
    return { language, name, stream, isAac: audioCodec === 'aac' };
  }

  const languageGroups = rankCandidates(variants);
  const { values: tracks, errors } = await collectOutcomes(
    languageGroups.map(group =>
      readFirstAvailable(group, readTrack, STREAM_REFUSALS),
    ),
    STREAM_REFUSALS,
  );
  const hasDefault = tracks[0]?.language === languageGroups[0]?.[0]?.language;
  return { tracks: hasDefault ? tracks : [], errors };
}

/** Puts the audio embedded in variant before the separate tracks of other languages. */
export function listEmbeddedTracks(
  variant: Variant,
  stream: Stream,
  separateTracks: AudioTrack[],
): AudioTrack[] {
  const { language = null, name = '' } = selectDefaultRendition(variant) ?? {};
  const isAac = (stream.header ?? variant).audioCodec === 'aac';
  const alternatives = variant.renditions.length > 0 ? separateTracks : [];
  return keepFirstPerKey(
    [{ language, name, stream, isAac }, ...alternatives],
    track => track.language,
  );
}

export function createAudioRenditions(tracks: AudioTrack[]): AudioRendition[] {
  // A null id selects the default rendition, so it cannot also name one of several.
  const fallbackId = tracks.length > 1 ? UNDETERMINED_LANGUAGE : null;
  return tracks.map(({ language, stream }) => ({
    languageId: language ?? fallbackId,
    url: stream.url,
  }));
}

export function createAudioLanguages(tracks: AudioTrack[]): AudioLanguage[] {
  return tracks.length < 2
    ? []
    : tracks.map(({ language, name }) => ({
        id: language ?? UNDETERMINED_LANGUAGE,
        name: GENERATED_NAME.test(name)
          ? (language ?? UNDETERMINED_LANGUAGE).toUpperCase()
          : name,
      }));
}
