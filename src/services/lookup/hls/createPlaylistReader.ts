import type { PlaylistReader } from '../../../domain/interfaces/lookup';
import type { SessionRunner } from '../network/session';
import type { PlaylistCache } from './playlistCache';
import { fetchMediaPlaylist } from './streamReader';

export function createPlaylistReader(
  runSession: SessionRunner,
  playlistCache: PlaylistCache,
): PlaylistReader {
  return {
    readSegments: (url, signal) =>
      runSession(async session => {
        const playlist =
          playlistCache.takePlaylist(session.resolveUrl(url).url) ??
          (await fetchMediaPlaylist(session, url));
        playlist.segmentHosts.forEach(host => session.requireAllowedHost(host));
        return playlist.segments;
      }, signal),
  };
}
