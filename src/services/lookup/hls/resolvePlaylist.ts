import { completeDocument } from '../documents';
import type { MediaSource } from '../mediaSource';
import type { Session } from '../network/session';
import type { Probe } from '../probe';
import { readSeparateAudio } from './audioTracks';
import { createHlsSource } from './createHlsSource';
import { parseMediaPlaylist } from './parseMediaPlaylist';
import { isMultivariant, parseVariants, type Variant } from './parseVariants';
import type { PlaylistCache } from './playlistCache';
import { readPlaylistLines } from './playlistLines';
import { createStreamReader, inspectStream } from './streamReader';
import {
  applyHeader,
  readAudioVariant,
  readVideoVariants,
} from './variantStreams';

/** A media playlist declares nothing about its tracks. */
const UNDECLARED_VARIANT: Variant = {
  uri: '',
  pictureSize: null,
  bitrateKbps: 0,
  videoCodec: null,
  audioCodec: null,
  isAudioOnly: false,
  renditions: [],
};

async function resolveMediaPlaylist(
  session: Session,
  playlistCache: PlaylistCache,
  url: string,
  lines: string[],
): Promise<MediaSource> {
  const playlist = await parseMediaPlaylist(session, url, lines);
  const stream = await inspectStream(session, playlist, {
    needsHeader: true,
    needsSize: true,
  });
  playlistCache.storePlaylist(playlist);
  const variantStreams = [applyHeader(UNDECLARED_VARIANT, stream)];
  return createHlsSource(url, {
    videoStreams: variantStreams,
    audioStreams: variantStreams,
    separateTracks: [],
  });
}

async function resolveMultivariantPlaylist(
  session: Session,
  playlistCache: PlaylistCache,
  url: string,
  lines: string[],
): Promise<MediaSource> {
  const variants = await parseVariants(lines, session.signal);
  const readStream = createStreamReader(session, playlistCache, url);
  const [video, embeddedAudio, separateAudio] = await Promise.all([
    readVideoVariants(variants, readStream),
    readAudioVariant(variants, readStream),
    readSeparateAudio(variants, readStream),
  ]);
  const source = createHlsSource(url, {
    videoStreams: video.values,
    audioStreams: embeddedAudio.values,
    separateTracks: separateAudio.tracks,
  });
  // One broken variant costs only its own option, but a failure must not pass for audio-only.
  const [firstError] = [
    ...video.errors,
    ...separateAudio.errors,
    ...embeddedAudio.errors,
  ];
  if (firstError && source.videoOptions.length === 0) {
    throw firstError;
  }
  const declaredSize = variants.find(
    variant => variant.pictureSize,
  )?.pictureSize;
  return { ...source, pictureSize: source.pictureSize ?? declaredSize ?? null };
}

export async function resolvePlaylist(
  session: Session,
  playlistCache: PlaylistCache,
  probe: Probe,
): Promise<MediaSource> {
  const playlist = await completeDocument(session, probe, 'playlist');
  const { url } = playlist;
  const lines = await readPlaylistLines(playlist, session.signal);
  return isMultivariant(lines)
    ? resolveMultivariantPlaylist(session, playlistCache, url, lines)
    : resolveMediaPlaylist(session, playlistCache, url, lines);
}
