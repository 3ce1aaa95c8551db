import { v4 as createUuid } from 'uuid';
import { clipInfoSchema, type ClipInfo } from '../../domain/clip';
import { createNoVideoError } from './alternatives';
import type { PlaylistCache } from './hls/playlistCache';
import { mergeSources } from './mergeSources';
import type { AllowedUrl, Session } from './network/session';
import { resolvePage } from './page/resolvePage';
import { probeUrl } from './probe';
import { createMediaResolver } from './resolveMedia';
import { getFileTitle, normalizeTitle } from './title';

export async function resolveClip(
  session: Session,
  playlistCache: PlaylistCache,
  { url, host }: AllowedUrl,
  verifiesRedirect: boolean,
): Promise<ClipInfo> {
  const resolveMedia = createMediaResolver(
    session,
    playlistCache,
    verifiesRedirect,
  );
  const probe = await probeUrl(session, url);
  const { sources, title, thumbnailUrl } =
    probe.format === 'page'
      ? await resolvePage(session, probe, resolveMedia)
      : {
          sources: [await resolveMedia(probe)],
          title: getFileTitle(url, probe),
          thumbnailUrl: null,
        };
  const { durationSec, pictureSize, ...source } = mergeSources(sources);
  // Parsing drops the fields that only ranking needs, and refuses sizes that overflowed.
  const { data: clip, error } = clipInfoSchema.safeParse({
    ...source,
    id: createUuid(),
    sourceUrl: url,
    host,
    title: normalizeTitle(title) ?? host,
    durationSec: durationSec && Math.max(1, Math.round(durationSec)),
    thumbnailUrl,
    fetchedAt: new Date().toISOString(),
    aspectRatio: pictureSize && pictureSize.width / pictureSize.height,
  } satisfies ClipInfo);
  if (!clip) {
    throw createNoVideoError(`The metadata is invalid: ${error.message}`);
  }
  return clip;
}
