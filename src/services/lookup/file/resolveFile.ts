import type { Container, MediaOption } from '../../../domain/clip';
import { createNoVideoError } from '../alternatives';
import { isFileFormat, type FileFormat } from '../contentFormat';
import {
  createAudioOptions,
  createVideoOption,
  estimateBytes,
  hasKnownAudio,
  type MediaSource,
  type PictureSize,
  type Transfer,
} from '../mediaSource';
import { getMimeType, getValidator } from '../network/responses';
import type { Session } from '../network/session';
import { isProbeComplete, type Probe } from '../probe';
import { createHttpReader, createMemoryReader } from './rangeReader';
import { readMediaHeader } from './readMediaHeader';
import type { MediaHeader } from './readTracks';

const AUDIO_FORMATS: FileFormat[] = ['mp3', 'm4a', 'other_audio'];

/** What a page says about a file. It applies where the file's own header is unreadable. */
export interface DeclaredMetadata {
  pictureSize: PictureSize | null;
  durationSec: number | null;
}

async function readHeader(
  session: Session,
  probe: Probe,
): Promise<MediaHeader | null> {
  const { url, bytes, byteLength, acceptsRanges } = probe;
  if (!bytes) {
    return null;
  }
  const reader =
    acceptsRanges && byteLength && !isProbeComplete(probe)
      ? createHttpReader(session, url, byteLength, bytes)
      : createMemoryReader(bytes, !isProbeComplete(probe));
  return readMediaHeader(reader, session.signal);
}

/** Describes a file whose header is unreadable by its signature, content type or extension. */
function inferHeader(probe: Probe): MediaHeader {
  const { declaredFormat, bytes, byteLength } = probe;
  // A signature names only a container family, which a declared file format narrows.
  const format = isFileFormat(declaredFormat) ? declaredFormat : probe.format;
  const isTextOrImage = bytes && /^(text|image)\//.test(getMimeType(probe));
  if (!isFileFormat(format) || isTextOrImage || byteLength === 0) {
    throw createNoVideoError('The response is not a media file.');
  }
  return {
    format,
    videoCodec: null,
    audioCodec: AUDIO_FORMATS.includes(format) ? 'other' : null,
    pictureSize: null,
    durationSec: null,
    audioBitrateKbps: null,
  };
}

function createTransfer(
  probe: Probe,
  header: MediaHeader,
  container: Container,
): Transfer {
  return {
    streamUrl: probe.url,
    delivery: 'file',
    audioSource: hasKnownAudio(header) ? 'embedded' : null,
    downloadBytes: probe.byteLength,
    audioRenditions: [],
    file: {
      byteLength: probe.byteLength,
      validator: getValidator(probe),
      acceptsRanges: probe.acceptsRanges,
      needsProcessing: header.format !== container,
    },
  };
}

function createFileAudioOptions(
  probe: Probe,
  header: MediaHeader,
  durationSec: number | null,
): MediaOption[] {
  const { format, audioCodec, audioBitrateKbps } = header;
  const aacContainer = audioCodec === 'aac' || format === 'm4a' ? 'm4a' : null;
  const trackBytes =
    audioBitrateKbps && estimateBytes(audioBitrateKbps, durationSec);
  return createAudioOptions(
    container => createTransfer(probe, header, container),
    {
      copyContainer: format === 'mp3' ? 'mp3' : aacContainer,
      byteLength: AUDIO_FORMATS.includes(format)
        ? probe.byteLength
        : trackBytes,
      durationSec,
    },
  );
}

export async function resolveFile(
  session: Session,
  probe: Probe,
  declaredMetadata?: DeclaredMetadata,
): Promise<MediaSource> {
  const header = (await readHeader(session, probe)) ?? inferHeader(probe);
  const hasVideo = !AUDIO_FORMATS.includes(header.format);
  const container = header.format === 'webm' ? 'webm' : 'mp4';
  const durationSec =
    header.durationSec ?? declaredMetadata?.durationSec ?? null;
  const pictureSize = hasVideo
    ? (header.pictureSize ?? declaredMetadata?.pictureSize ?? null)
    : null;
  const transfer = createTransfer(probe, header, container);
  return {
    videoOptions: hasVideo
      ? [createVideoOption(transfer, container, pictureSize, header)]
      : [],
    audioOptions:
      header.audioCodec === 'none'
        ? []
        : createFileAudioOptions(probe, header, durationSec),
    durationSec,
    pictureSize,
    previewUrl: probe.url,
    audioLanguages: [],
  };
}
