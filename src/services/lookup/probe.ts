import type { HttpResponse, ResponseHead } from '../../domain/interfaces/http';
import {
  getFormatByMimeType,
  getFormatBySignature,
  getFormatByText,
  getFormatByUrl,
  isDocumentFormat,
  type ContentFormat,
} from './contentFormat';
import {
  MAX_PAGE_BYTES,
  MAX_PLAYLIST_BYTES,
  MAX_UNRANGED_FILE_BYTES,
  PROBE_BYTES,
} from './limits';
import {
  createRangeHeaders,
  getMimeType,
  isCompressed,
  isSuccess,
  isUrlRefusal,
  parseContentRange,
  requireSuccess,
} from './network/responses';
import type { Session } from './network/session';

const RANGE_NOT_SATISFIABLE = 416;

/** The first response for a URL. */
export interface Probe extends ResponseHead {
  /** The URL after redirects. */
  url: string;
  requestedUrl: string;
  /** The format by the first bytes, else declaredFormat. */
  format: ContentFormat | null;
  /** The format by the content type, else by the extension. */
  declaredFormat: ContentFormat | null;
  /** A prefix of the resource. Null when the response was too large to read. */
  bytes: Uint8Array | null;
  byteLength: number | null;
  acceptsRanges: boolean;
}

function getDeclaredFormat(
  head: ResponseHead,
  url: string,
): ContentFormat | null {
  const mimeType = getMimeType(head);
  return /^image\/|json$/.test(mimeType)
    ? null
    : (getFormatByMimeType(mimeType) ?? getFormatByUrl(url));
}

function getByteLength(response: HttpResponse): number | null {
  if (response.status === 206) {
    return parseContentRange(response)?.totalLength ?? null;
  }

  const contentLength = Number(response.headers['content-length']) || null;
  return (
    response.body?.length ?? (isCompressed(response) ? null : contentLength)
  );
}

/** Object stores send a file that was uploaded compressed as it is, and a range of that is useless. */
function isRangeRefused(head: ResponseHead): boolean {
  return (
    head.status === RANGE_NOT_SATISFIABLE ||
    (isSuccess(head) && isCompressed(head))
  );
}

function createProbe(response: HttpResponse, requestedUrl: string): Probe {
  const { status, headers, finalUrl } = requireSuccess(response);
  const startsAtZero =
    status !== 206 || parseContentRange(response)?.start === 0;
  const bytes = startsAtZero ? response.body : null;
  const byteLength = getByteLength(response);
  const declaredFormat =
    getDeclaredFormat(response, finalUrl) ??
    getDeclaredFormat(response, requestedUrl);
  const sniffedFormat =
    bytes && (getFormatBySignature(bytes) ?? getFormatByText(bytes));
  return {
    status,
    headers,
    url: finalUrl,
    requestedUrl,
    format: sniffedFormat ?? declaredFormat,
    declaredFormat,
    bytes,
    byteLength,
    acceptsRanges: status === 206 && startsAtZero && byteLength !== null,
  };
}

/**
 * Identifies url with one GET, which is ranged unless the extension names a page or a playlist.
 * maxPageBytes lowers the limit for callers that discard pages.
 */
export async function probeUrl(
  session: Session,
  url: string,
  maxPageBytes = MAX_PAGE_BYTES,
): Promise<Probe> {
  function getBodyLimit(head: ResponseHead): number {
    if (!isSuccess(head)) {
      return 0;
    }
    const format = getDeclaredFormat(head, url);
    if (format === 'playlist' || getFormatByUrl(url) === 'playlist') {
      return MAX_PLAYLIST_BYTES;
    }
    return format === 'page' ? maxPageBytes : MAX_UNRANGED_FILE_BYTES;
  }

  async function sendProbe(
    targetUrl: string,
    isRanged: boolean,
  ): Promise<Probe> {
    const response = await session.sendRequest({
      url: targetUrl,
      headers: isRanged ? createRangeHeaders(0, PROBE_BYTES) : {},
      getBodyLimit: head =>
        isRanged && isRangeRefused(head) ? 0 : getBodyLimit(head),
    });
    return isRanged && isRangeRefused(response)
      ? sendProbe(targetUrl, false)
      : createProbe(response, url);
  }

  const isRanged = !isDocumentFormat(getFormatByUrl(url));
  const probe = await sendProbe(url, isRanged);
  // A redirect can drop the Range header, so a 200 then says nothing about the final server.
  const isRangeUntested =
    probe.status !== 206 && (!isRanged || probe.url !== url);
  if (!isRangeUntested || isDocumentFormat(probe.format)) {
    return probe;
  }
  return sendProbe(probe.url, true).catch(error => {
    if (probe.url === url || !isUrlRefusal(error)) {
      throw error;
    }
    // The redirect's target is single-use, so each request must start at url.
    return { ...probe, url };
  });
}

export function isProbeComplete({ bytes, byteLength }: Probe): boolean {
  return bytes !== null && bytes.length === byteLength;
}
