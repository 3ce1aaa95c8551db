import { createNoVideoError } from './alternatives';
import { resolveFile, type DeclaredMetadata } from './file/resolveFile';
import type { PlaylistCache } from './hls/playlistCache';
import { resolvePlaylist } from './hls/resolvePlaylist';
import type { MediaSource } from './mediaSource';
import { isUrlRefusal } from './network/responses';
import type { Session } from './network/session';
import { probeUrl, type Probe } from './probe';

/** Reads a probed file or playlist. Rejects a page, so that embed players are never followed. */
export type MediaResolver = (
  probe: Probe,
  declaredMetadata?: DeclaredMetadata,
) => Promise<MediaSource>;

/** verifiesRedirect spends one request on finding out whether a file's final URL is single-use. */
export function createMediaResolver(
  session: Session,
  playlistCache: PlaylistCache,
  verifiesRedirect: boolean,
): MediaResolver {
  /** A file behind a single-use redirect is requested by the URL that redirects to it. */
  const resolveRedirectedFile: MediaResolver = async (
    probe,
    declaredMetadata,
  ) => {
    try {
      if (verifiesRedirect) {
        await probeUrl(session, probe.url);
      }
      return await resolveFile(session, probe, declaredMetadata);
    } catch (error) {
      if (!isUrlRefusal(error)) {
        throw error;
      }
      const url = probe.requestedUrl;
      return resolveFile(session, { ...probe, url }, declaredMetadata);
    }
  };

  return async (probe, declaredMetadata) => {
    if (probe.format === 'page') {
      throw createNoVideoError('The URL is an HTML page.');
    }
    if (probe.format === 'playlist') {
      return resolvePlaylist(session, playlistCache, probe);
    }
    return probe.url === probe.requestedUrl
      ? resolveFile(session, probe, declaredMetadata)
      : resolveRedirectedFile(probe, declaredMetadata);
  };
}
