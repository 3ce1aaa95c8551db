import type { LookupServices } from '../../domain/interfaces/lookup';
import type { PipelineDevice } from '../../domain/interfaces/services';
import { createClipCache } from './clipCache';
import { createLookupClient } from './createLookupClient';
import { createThumbnailClient } from './createThumbnailClient';
import { createPlaylistReader } from './hls/createPlaylistReader';
import { createPlaylistCache } from './hls/playlistCache';
import { createHostFlags } from './network/hostFlags';
import { createSessionRunner } from './network/session';

export type LookupDependencies = Pick<
  PipelineDevice,
  'httpClient' | 'flagSource' | 'storage' | 'networkMonitor' | 'appLifecycle'
>;

/** Also fetches the host flags and prunes the cache, now and on each return to the foreground. */
export function createLookupServices({
  httpClient,
  flagSource,
  storage,
  networkMonitor,
  appLifecycle,
}: LookupDependencies): LookupServices {
  const hostFlags = createHostFlags(flagSource, storage);
  const clipCache = createClipCache(storage);
  const playlistCache = createPlaylistCache();
  const runSession = createSessionRunner(httpClient, networkMonitor, hostFlags);

  function refreshStoredData(): void {
    hostFlags.refreshFlags();
    clipCache.removeExpiredClips();
  }

  refreshStoredData();
  appLifecycle.subscribe(isForeground => {
    if (isForeground) {
      refreshStoredData();
    }
  });

  return {
    lookupClient: createLookupClient(runSession, clipCache, playlistCache),
    playlistReader: createPlaylistReader(runSession, playlistCache),
    thumbnailClient: createThumbnailClient(runSession),
  };
}
