import { URL } from 'whatwg-url-minimum';
import { getErrorCode, type ErrorCode } from '../../../domain/errors';
import { validateUrl } from '../../../domain/links';
import {
  collectOutcomes,
  createNoVideoError,
  readFirstAvailable,
} from '../alternatives';
import { getOrCreate } from '../collections';
import { completeDocument, type TextDocument } from '../documents';
import { PROBE_BYTES } from '../limits';
import type { MediaSource } from '../mediaSource';
import type { Session } from '../network/session';
import { isProbeComplete, probeUrl, type Probe } from '../probe';
import type { MediaResolver } from '../resolveMedia';
import { listPageClips, type Candidate, type PageClip } from './pageClips';
import { scanPage } from './scanPage';

const FATAL_CODES: ErrorCode[] = ['aborted', 'blocked_host', 'offline'];
/** The page's video exists but is refused, so another video on the page must not replace it. */
const REFUSAL_CODES: ErrorCode[] = ['protected', 'live_stream'];
/** These say only that a candidate is not media. Any other error explains more to the user. */
const ABSENCE_CODES: ErrorCode[] = [
  'no_video_found',
  'link_unavailable',
  'invalid_link',
];

export interface ResolvedPage {
  sources: MediaSource[];
  title: string | null;
  thumbnailUrl: string | null;
}

interface ParsedPage {
  baseUrl: string;
  clips: PageClip[];
}

function findError(
  errors: unknown[],
  isMatch: (errorCode: ErrorCode) => boolean,
): unknown {
  return errors.find(error => isMatch(getErrorCode(error)));
}

function selectThumbnailUrl(
  session: Session,
  references: string[],
  baseUrl: string,
): string | null {
  for (const reference of references) {
    const validation = validateUrl(reference, baseUrl);
    if (validation.isValid && !session.isBlocked(validation.host)) {
      return validation.url;
    }
  }
  return null;
}

export async function resolvePage(
  session: Session,
  probe: Probe,
  resolveMedia: MediaResolver,
): Promise<ResolvedPage> {
  const sourcesByUrl = new Map<string, Promise<MediaSource>>();

  async function parsePage({ url, bytes }: TextDocument): Promise<ParsedPage> {
    const contentType = probe.headers['content-type'];
    const page = await scanPage(bytes, contentType, session.signal);
    const base = URL.parse(page.baseUrl ?? '', url);
    return { baseUrl: base?.href ?? url, clips: listPageClips(page) };
  }

  function resolveCandidate(
    candidate: Candidate,
    baseUrl: string,
  ): Promise<MediaSource> {
    return readFirstAvailable(
      candidate.references,
      async reference => {
        const { url } = session.resolveUrl(reference, baseUrl);
        return getOrCreate(sourcesByUrl, url, async () =>
          resolveMedia(await probeUrl(session, url, PROBE_BYTES), candidate),
        );
      },
      [...FATAL_CODES, ...REFUSAL_CODES],
    );
  }

  /** Starts on the candidates in the first range of a page while the rest is in transit. */
  async function prefetchCandidates(bytes: Uint8Array): Promise<void> {
    const { baseUrl, clips } = await parsePage({ url: probe.url, bytes });
    const candidates = clips[0]?.candidates ?? [];
    await Promise.all(candidates.map(item => resolveCandidate(item, baseUrl)));
  }

  const pendingDocument = completeDocument(session, probe, 'page');
  if (probe.bytes && !isProbeComplete(probe)) {
    // The loop below meets the same errors again.
    prefetchCandidates(probe.bytes).catch(() => undefined);
  }
  const { baseUrl, clips } = await parsePage(await pendingDocument);
  const errors: unknown[] = [];
  for (const { candidates, title, thumbnailUrls } of clips) {
    const outcomes = await collectOutcomes(
      candidates.map(candidate => resolveCandidate(candidate, baseUrl)),
      FATAL_CODES,
    );
    if (outcomes.values.length > 0) {
      const thumbnailUrl = selectThumbnailUrl(session, thumbnailUrls, baseUrl);
      return { sources: outcomes.values, title, thumbnailUrl };
    }
    const refusal = findError(outcomes.errors, code =>
      REFUSAL_CODES.includes(code),
    );
    if (refusal) {
      throw refusal;
    }
    errors.push(...outcomes.errors);
  }
  throw (
    findError(errors, code => !ABSENCE_CODES.includes(code)) ??
    createNoVideoError('The page names no media.')
  );
}
