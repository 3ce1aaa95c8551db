import { isFileFormat } from './contentFormat';
import type { MediaSource } from './mediaSource';
import { isUrlRefusal } from './network/responses';
import type { Session } from './network/session';
import { probeUrl, type Probe } from './probe';
import type { MediaResolver } from './resolveMedia';

export interface LinkedMedia {
  linkUrl: string;
  probe: Probe;
  /** Spends a request on finding out whether probe.url is single-use. */
  verifiesRedirect: boolean;
}

/** Reads the media of a direct link. A file behind a single-use redirect is requested by linkUrl. */
export async function resolveLinkedMedia(
  session: Session,
  resolveMedia: MediaResolver,
  { linkUrl, probe, verifiesRedirect }: LinkedMedia,
): Promise<MediaSource> {
  if (probe.url === linkUrl || !isFileFormat(probe.format)) {
    return resolveMedia(probe);
  }
  try {
    if (verifiesRedirect) {
      await probeUrl(session, probe.url);
    }
    return await resolveMedia(probe);
  } catch (error) {
    if (!isUrlRefusal(error)) {
      throw error;
    }
    return resolveMedia({ ...probe, url: linkUrl });
  }
}
