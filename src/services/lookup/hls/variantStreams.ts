import {
  collectOutcomes,
  readFirstAvailable,
  STREAM_REFUSALS,
  type Outcomes,
} from '../alternatives';
import { groupByKey, sortByRank } from '../collections';
import { getCodecRank, getOptionHeight, isHeightOffered } from '../mediaSource';
import { lacksEmbeddedAudio } from './audioTracks';
import type { Variant } from './parseVariants';
import type { Stream, StreamReader } from './streamReader';

export interface VariantStream {
  variant: Variant;
  stream: Stream;
}

/** Corrects what the multivariant playlist declares with what the first segment holds. */
export function applyHeader(variant: Variant, stream: Stream): VariantStream {
  const { header } = stream;
  if (!header) {
    return { variant, stream };
  }
  // CODECS also describes separate audio, which the variant's own segments do not hold.
  const hasSeparateRendition =
    variant.renditions.length > 0 && lacksEmbeddedAudio(variant);
  const pictureSize = variant.pictureSize ?? header.pictureSize;
  const videoCodec = header.videoCodec ?? variant.videoCodec;
  return {
    stream,
    variant: {
      ...variant,
      pictureSize,
      videoCodec,
      audioCodec: hasSeparateRendition
        ? variant.audioCodec
        : (header.audioCodec ?? variant.audioCodec),
      isAudioOnly: !pictureSize && !videoCodec,
    },
  };
}

async function readVariant(
  variant: Variant,
  readStream: StreamReader,
): Promise<VariantStream> {
  const isAudioUnknown =
    variant.audioCodec === null && !lacksEmbeddedAudio(variant);
  const needsHeader =
    isAudioUnknown || (!variant.pictureSize && !variant.isAudioOnly);
  return applyHeader(variant, await readStream(variant.uri, needsHeader));
}

function readGroups(
  groups: Variant[][],
  readStream: StreamReader,
): Promise<Outcomes<VariantStream>> {
  return collectOutcomes(
    groups.map(group =>
      readFirstAvailable(
        group,
        variant => readVariant(variant, readStream),
        STREAM_REFUSALS,
      ),
    ),
    STREAM_REFUSALS,
  );
}

/** Reads the best variant of each declared height, and each variant without a RESOLUTION. */
export function readVideoVariants(
  variants: Variant[],
  readStream: StreamReader,
): Promise<Outcomes<VariantStream>> {
  const rankedVariants = sortByRank(
    variants.filter(
      ({ isAudioOnly, pictureSize }) =>
        !isAudioOnly && isHeightOffered(getOptionHeight(pictureSize)),
    ),
    variant => [...getCodecRank(variant), variant.bitrateKbps],
  );
  return readGroups(
    groupByKey(
      rankedVariants,
      ({ pictureSize, uri }) => getOptionHeight(pictureSize) ?? uri,
    ),
    readStream,
  );
}

/** Reads the smallest variant with embedded audio, or the best audio-only variant. */
export function readAudioVariant(
  variants: Variant[],
  readStream: StreamReader,
): Promise<Outcomes<VariantStream>> {
  const rankedVariants = sortByRank(
    variants.filter(variant => !lacksEmbeddedAudio(variant)),
    ({ audioCodec, isAudioOnly, bitrateKbps }) => [
      audioCodec === 'aac',
      isAudioOnly,
      isAudioOnly ? bitrateKbps : -bitrateKbps,
    ],
  );
  return readGroups(
    rankedVariants.length > 0 ? [rankedVariants] : [],
    readStream,
  );
}
