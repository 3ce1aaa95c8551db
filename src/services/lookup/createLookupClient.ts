import { AppError } from '../../domain/errors';
import type { LookupClient } from '../../domain/interfaces/lookup';
import { validateLink } from '../../domain/links';
import type { ClipCache } from './clipCache';
import type { PlaylistCache } from './hls/playlistCache';
import type { SessionRunner } from './network/session';
import { resolveClip } from './resolveClip';

export function createLookupClient(
  runSession: SessionRunner,
  clipCache: ClipCache,
  playlistCache: PlaylistCache,
): LookupClient {
  return {
    async lookup(text, { signal, bypassCache = false } = {}) {
      const link = validateLink(text);
      if (!link.isValid) {
        throw new AppError(link.errorCode, 'url is not a public http(s) link.');
      }
      return runSession(async session => {
        const cachedClip = bypassCache
          ? null
          : await clipCache.readClip(link.url);
        if (cachedClip) {
          cachedClip.hosts.forEach(host => session.requireAllowedHost(host));
          return cachedClip.clip;
        }
        // A download bypasses the cache after its URL was refused, as a single-use URL is.
        const clip = await resolveClip(
          session,
          playlistCache,
          link,
          bypassCache,
        );
        await clipCache.writeClip({ clip, hosts: [...session.hosts] });
        return clip;
      }, signal);
    },
  };
}
