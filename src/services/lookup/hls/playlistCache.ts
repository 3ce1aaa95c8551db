import { MAX_SEGMENT_COUNT } from '../limits';
import type { MediaPlaylist } from './parseMediaPlaylist';

// Short, because segment URLs are often signed for a few minutes only.
const MAX_AGE_MS = 60_000;

/** Hands the playlists that a lookup has read to the download that follows it. */
export interface PlaylistCache {
  storePlaylist(playlist: MediaPlaylist): void;
  /** Removes the playlist, so that the next reader gets fresh segment URLs. */
  takePlaylist(url: string): MediaPlaylist | null;
}

export function createPlaylistCache(): PlaylistCache {
  const entries = new Map<
    string,
    { playlist: MediaPlaylist; storedAt: number }
  >();

  /** Keeps the newest entries that are within MAX_AGE_MS and MAX_SEGMENT_COUNT in total. */
  function evictEntries(): void {
    let segmentCount = 0;
    for (const [url, { playlist, storedAt }] of [...entries].reverse()) {
      segmentCount += playlist.segments.length;
      if (
        segmentCount > MAX_SEGMENT_COUNT ||
        Date.now() - storedAt > MAX_AGE_MS
      ) {
        entries.delete(url);
      }
    }
  }

  return {
    storePlaylist(playlist) {
      entries.delete(playlist.url);
      entries.set(playlist.url, { playlist, storedAt: Date.now() });
      evictEntries();
    },
    takePlaylist(url) {
      evictEntries();
      const playlist = entries.get(url)?.playlist ?? null;
      entries.delete(url);
      return playlist;
    },
  };
}
