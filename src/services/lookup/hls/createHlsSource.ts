import type { MediaOption } from '../../../domain/clip';
import { AUDIO_BITRATE_KBPS } from '../../../domain/options';
import { sortByRank } from '../collections';
import {
  createAudioOptions,
  createVideoOption,
  estimateBytes,
  hasKnownAudio,
  type MediaSource,
  type Transfer,
  type VideoOption,
} from '../mediaSource';
import {
  createAudioLanguages,
  createAudioRenditions,
  lacksEmbeddedAudio,
  listEmbeddedTracks,
  type AudioTrack,
} from './audioTracks';
import type { VariantStream } from './variantStreams';

export interface HlsStreams {
  videoStreams: VariantStream[];
  /** Variants to take embedded audio from, best first. */
  audioStreams: VariantStream[];
  separateTracks: AudioTrack[];
}

interface AudioChoice {
  tracks: AudioTrack[];
  options: MediaOption[];
}

function estimateVariantBytes({
  variant,
  stream,
}: VariantStream): number | null {
  return variant.bitrateKbps > 0
    ? estimateBytes(variant.bitrateKbps, stream.durationSec)
    : stream.byteLength;
}

function createEmbeddedTransfer(
  variantStream: VariantStream,
  separateTracks: AudioTrack[],
): Transfer {
  const { variant, stream } = variantStream;
  const tracks = listEmbeddedTracks(variant, stream, separateTracks);
  return {
    streamUrl: stream.url,
    delivery: 'hls',
    file: null,
    downloadBytes: estimateVariantBytes(variantStream),
    audioSource: hasKnownAudio(variant) ? 'embedded' : null,
    audioRenditions: tracks.length > 1 ? createAudioRenditions(tracks) : [],
  };
}

function createVideoOptions({
  videoStreams,
  separateTracks,
}: HlsStreams): VideoOption[] {
  return videoStreams.flatMap(variantStream => {
    const { variant } = variantStream;
    const needsSeparateAudio = lacksEmbeddedAudio(variant);
    const transfer = createEmbeddedTransfer(variantStream, separateTracks);
    if (needsSeparateAudio && separateTracks.length > 0) {
      transfer.audioSource = 'separate';
      transfer.audioRenditions = createAudioRenditions(separateTracks);
    } else if (needsSeparateAudio && variant.renditions.length > 0) {
      // Its audio playlist is unreadable, and the saved file would be silent.
      return [];
    }
    return [createVideoOption(transfer, 'mp4', variant.pictureSize, variant)];
  });
}

function chooseSeparateAudio(
  { stream, isAac }: AudioTrack,
  tracks: AudioTrack[],
): AudioChoice {
  const { url, byteLength, durationSec } = stream;
  const transfer: Transfer = {
    streamUrl: url,
    delivery: 'hls',
    file: null,
    downloadBytes: byteLength ?? estimateBytes(AUDIO_BITRATE_KBPS, durationSec),
    audioSource: 'separate',
    audioRenditions: createAudioRenditions(tracks),
  };
  const copyContainer = isAac ? 'm4a' : null;
  return {
    tracks,
    options: createAudioOptions(() => transfer, {
      copyContainer,
      byteLength,
      durationSec,
    }),
  };
}

function chooseEmbeddedAudio(
  variantStream: VariantStream,
  separateTracks: AudioTrack[],
): AudioChoice {
  const { variant, stream } = variantStream;
  const transfer = createEmbeddedTransfer(variantStream, separateTracks);
  return {
    tracks: listEmbeddedTracks(variant, stream, separateTracks),
    options: createAudioOptions(() => transfer, {
      copyContainer: variant.audioCodec === 'aac' ? 'm4a' : null,
      byteLength: variant.isAudioOnly ? transfer.downloadBytes : null,
      durationSec: stream.durationSec,
    }),
  };
}

function chooseAudio(streams: HlsStreams): AudioChoice {
  const { videoStreams, audioStreams, separateTracks } = streams;
  const [defaultTrack] = separateTracks;
  const embeddedStream = [...audioStreams, ...videoStreams].find(
    ({ variant }) =>
      variant.audioCodec !== 'none' && !lacksEmbeddedAudio(variant),
  );
  const isDefaultSeparate = videoStreams.some(({ variant }) =>
    lacksEmbeddedAudio(variant),
  );
  if (defaultTrack && (isDefaultSeparate || !embeddedStream)) {
    return chooseSeparateAudio(defaultTrack, separateTracks);
  }
  return embeddedStream
    ? chooseEmbeddedAudio(embeddedStream, separateTracks)
    : { tracks: [], options: [] };
}

/** A variant of unknown height is labelled "Original", which only the largest one deserves. */
function selectVideoStreams(variantStreams: VariantStream[]): VariantStream[] {
  return sortByRank(
    variantStreams.filter(({ variant }) => !variant.isAudioOnly),
    ({ variant }) => [variant.bitrateKbps, variant.pictureSize !== null],
  ).filter(({ variant }, index) => variant.pictureSize || index === 0);
}

export function createHlsSource(
  previewUrl: string,
  allStreams: HlsStreams,
): MediaSource {
  const videoStreams = selectVideoStreams(allStreams.videoStreams);
  const streams = { ...allStreams, videoStreams };
  const audio = chooseAudio(streams);
  const mainStream = videoStreams[0]?.stream ?? audio.tracks[0]?.stream;
  return {
    videoOptions: createVideoOptions(streams),
    audioOptions: audio.options,
    durationSec: mainStream?.durationSec || null,
    pictureSize:
      videoStreams.find(({ variant }) => variant.pictureSize)?.variant
        .pictureSize ?? null,
    previewUrl,
    audioLanguages: createAudioLanguages(audio.tracks),
  };
}
