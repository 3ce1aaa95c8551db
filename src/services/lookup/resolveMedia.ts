import { createNoVideoError } from './alternatives';
import { resolveFile, type DeclaredMetadata } from './file/resolveFile';
import type { PlaylistCache } from './hls/playlistCache';
import { resolvePlaylist } from './hls/resolvePlaylist';
import type { MediaSource } from './mediaSource';
import type { Session } from './network/session';
import type { Probe } from './probe';

/** Reads a probed file or playlist. Rejects a page, so that embed players are never followed. */
export type MediaResolver = (
  probe: Probe,
  declaredMetadata?: DeclaredMetadata,
) => Promise<MediaSource>;

export function createMediaResolver(
  session: Session,
  playlistCache: PlaylistCache,
): MediaResolver {
  return async (probe, declaredMetadata) => {
    if (probe.format === 'page') {
      throw createNoVideoError('The URL is an HTML page.');
    }
    return probe.format === 'playlist'
      ? resolvePlaylist(session, playlistCache, probe)
      : resolveFile(session, probe, declaredMetadata);
  };
}
