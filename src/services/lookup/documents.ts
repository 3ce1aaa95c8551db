import { AppError } from '../../domain/errors';
import { MAX_PAGE_BYTES, MAX_PLAYLIST_BYTES } from './limits';
import { fetchWhole } from './network/responses';
import type { Session } from './network/session';
import { isProbeComplete, type Probe } from './probe';

export interface TextDocument {
  url: string;
  bytes: Uint8Array;
}

const DOCUMENT_LIMITS = {
  page: { maxBytes: MAX_PAGE_BYTES, errorCode: 'page_too_large' },
  playlist: { maxBytes: MAX_PLAYLIST_BYTES, errorCode: 'playlist_too_large' },
} as const;

type DocumentFormat = keyof typeof DOCUMENT_LIMITS;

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
