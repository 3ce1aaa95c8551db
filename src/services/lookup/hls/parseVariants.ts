import type { types } from 'hls-parser';
import { AppError } from '../../../domain/errors';
import type { Codecs, PictureSize } from '../mediaSource';
import { runInTimeSlice } from '../timeSlice';
import { isUriLine, parseLines } from './playlistLines';

const VARIANT_TAG = '#EXT-X-STREAM-INF:';
const MAX_VARIANT_COUNT = 500;
const MAX_AUDIO_RENDITION_COUNT = 200;

const VIDEO_CODECS =
  /\b(avc[13]|hvc1|hev1|dv[ah][1ev]|vp0?[89]|av01|mp4v|vvc1)/i;
const AUDIO_CODECS = /\b(mp4a|[ae]c-[34]|opus|flac|alac|dts|mp3|mh[am]1)/i;
/** Object types 32 to 34 are MP3 and its predecessors. */
const AAC_CODECS = /mp4a\.40\.(?!3[234]\b)/i;

export interface Rendition {
  /** Null when the audio is embedded in the variant. */
  uri: string | null;
  language: string | null;
  name: string;
  isDefault: boolean;
  isDescription: boolean;
}

export interface Variant extends Codecs {
  uri: string;
  pictureSize: PictureSize | null;
  /** AVERAGE-BANDWIDTH, else BANDWIDTH, else 0. */
  bitrateKbps: number;
  isAudioOnly: boolean;
  /** The variant's AUDIO group, in playlist order. */
  renditions: Rendition[];
}

export function isMultivariant(lines: string[]): boolean {
  return lines.some(line => line.startsWith(VARIANT_TAG));
}

function parseVideoCodec(codecs: string): Codecs['videoCodec'] {
  if (/\bavc[13]/i.test(codecs)) {
    return 'avc';
  }
  if (/\b(hvc1|hev1)/i.test(codecs)) {
    return 'hevc';
  }
  return VIDEO_CODECS.test(codecs) ? 'other' : null;
}

function parseAudioCodec(codecs: string): Codecs['audioCodec'] {
  if (AUDIO_CODECS.test(codecs)) {
    return AAC_CODECS.test(codecs) ? 'aac' : 'other';
  }
  return VIDEO_CODECS.test(codecs) ? 'none' : null;
}

/** hls-parser takes an apostrophe inside a quoted value for an opening quote. */
function escapeApostrophes(line: string): string {
  return line.replace(/'/g, '%27');
}

function convertRendition(rendition: types.Rendition): Rendition {
  return {
    uri: rendition.uri || null,
    language: rendition.language?.toLowerCase() || null,
    name: (rendition.name ?? '').replace(/%27/g, "'"),
    isDefault: rendition.isDefault === true,
    isDescription: /describes-video/i.test(rendition.characteristics ?? ''),
  };
}

function convertVariant(variant: types.Variant): Variant {
  const { uri, resolution, codecs = '', averageBandwidth, bandwidth } = variant;
  const videoCodec = parseVideoCodec(codecs);
  const audioCodec = parseAudioCodec(codecs);
  const { width = 0, height = 0 } = resolution ?? {};
  const pictureSize = width > 0 && height > 0 ? { width, height } : null;
  const bitrate = averageBandwidth || bandwidth;
  return {
    uri,
    pictureSize,
    bitrateKbps: bitrate > 0 && Number.isFinite(bitrate) ? bitrate / 1000 : 0,
    videoCodec,
    audioCodec,
    isAudioOnly: !pictureSize && !videoCodec && audioCodec !== null,
    renditions: variant.audio.map(convertRendition),
  };
}

/** Converts the result of readPlaylistLines, which holds no I-frame variants. */
export async function parseVariants(
  lines: string[],
  signal: AbortSignal,
): Promise<Variant[]> {
  const audioLines = lines
    .filter(line => /^#EXT-X-MEDIA:.*\bTYPE="?AUDIO/.test(line))
    .map(escapeApostrophes);
  const variantLines = lines.filter(
    line => isUriLine(line) || line.startsWith(VARIANT_TAG),
  );
  if (
    variantLines.length > 2 * MAX_VARIANT_COUNT ||
    audioLines.length > MAX_AUDIO_RENDITION_COUNT
  ) {
    throw new AppError(
      'playlist_too_large',
      `The playlist exceeds ${MAX_VARIANT_COUNT} variants or ${MAX_AUDIO_RENDITION_COUNT} audio renditions.`,
    );
  }
  const variants: Variant[] = [];
  for (const [index, line] of variantLines.entries()) {
    const uri = variantLines[index + 1];
    if (!isUriLine(line) && uri && isUriLine(uri)) {
      const tagLine = escapeApostrophes(line).replace(
        /(RESOLUTION="?\d+)X/,
        '$1x',
      );
      const playlist = await runInTimeSlice(signal, () =>
        parseLines([...audioLines, tagLine, uri]),
      );
      if (playlist.isMasterPlaylist) {
        variants.push(...playlist.variants.map(convertVariant));
      }
    }
  }
  return variants;
}
