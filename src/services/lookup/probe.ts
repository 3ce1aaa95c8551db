import { AppError } from '../../domain/errors';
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
  fetchWhole,
  getMimeType,
  isSuccess,
  parseContentRange,
  requireSuccess,
} from './network/responses';
import type { Session } from './network/session';

const RANGE_NOT_SATISFIABLE = 416;

/** The first response for a URL. */
export interface Probe extends ResponseHead {
  /** The URL after redirects. */
  url: string;
  /** The format by the first bytes, else declaredFormat. */
  format: ContentFormat | null;
  /** The format by the content type, else by the extension. */
  declaredFormat: ContentFormat | null;
  /** A prefix of the resource. Null when the response was too large to read. */
  bytes: Uint8Array | null;
  byteLength: number | null;
  acceptsRanges: boolean;
}

export interface TextDocument {
  url: string;
  bytes: Uint8Array;
}

const DOCUMENT_LIMITS = {
  page: { maxBytes: MAX_PAGE_BYTES, errorCode: 'page_too_large' },
  playlist: { maxBytes: MAX_PLAYLIST_BYTES, errorCode: 'playlist_too_large' },
} as const;

type DocumentFormat = keyof typeof DOCUMENT_LIMITS;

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
  const isCompressed = /gzip|br|deflate|zstd/i.test(
    response.headers['content-encoding'] ?? '',
  );
  const contentLength = Number(response.headers['content-length']) || null;
  return response.body?.length ?? (isCompressed ? null : contentLength);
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
      getBodyLimit,
    });
    return isRanged && response.status === RANGE_NOT_SATISFIABLE
      ? sendProbe(targetUrl, false)
      : createProbe(response, url);
  }

  const isRanged = !isDocumentFormat(getFormatByUrl(url));
  const probe = await sendProbe(url, isRanged);
  // A redirect can drop the Range header, so a 200 then says nothing about the final server.
  const isRangeUntested =
    probe.status !== 206 && (!isRanged || probe.url !== url);
  return isRangeUntested && !isDocumentFormat(probe.format)
    ? sendProbe(probe.url, true)
    : probe;
}

export function isProbeComplete({ bytes, byteLength }: Probe): boolean {
  return bytes !== null && bytes.length === byteLength;
}

function createTooLargeError(format: DocumentFormat): AppError {
  const { maxBytes, errorCode } = DOCUMENT_LIMITS[format];
  return new AppError(errorCode, `The ${format} exceeds ${maxBytes} bytes.`);
}

export async function fetchDocument(
  session: Session,
  url: string,
  format: DocumentFormat,
): Promise<TextDocument> {
  const { maxBytes } = DOCUMENT_LIMITS[format];
  const { finalUrl, body } = await fetchWhole(session, url, maxBytes);
  if (!body) {
    throw createTooLargeError(format);
  }
  return { url: finalUrl, bytes: body };
}

/** Returns the whole document, with a second request when probe holds only a range of it. */
export async function completeDocument(
  session: Session,
  probe: Probe,
  format: DocumentFormat,
): Promise<TextDocument> {
  const { url, bytes, byteLength, status } = probe;
  const isPastLimit = (byteLength ?? 0) > DOCUMENT_LIMITS[format].maxBytes;
  if (isPastLimit || (!bytes && status !== 206)) {
    throw createTooLargeError(format);
  }
  return bytes && isProbeComplete(probe)
    ? { url, bytes }
    : fetchDocument(session, url, format);
}
