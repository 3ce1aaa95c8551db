import { createStatusError, getErrorCode } from '../../../domain/errors';
import type {
  HttpResponse,
  ResponseHead,
} from '../../../domain/interfaces/http';
import type { Session } from './session';

export interface ContentRange {
  start: number;
  /** Null when the server does not know the length. */
  totalLength: number | null;
}

export function isSuccess({ status }: ResponseHead): boolean {
  return status >= 200 && status < 300;
}

export function requireSuccess(response: HttpResponse): HttpResponse {
  if (!isSuccess(response)) {
    throw createStatusError(response.status);
  }
  return response;
}

/** Whether error is the 4xx status with which a server refuses a used or expired URL. */
export function isUrlRefusal(error: unknown): boolean {
  return ['not_public', 'link_unavailable'].includes(getErrorCode(error));
}

/** Returns the lower-case type without its parameters, or '' when there is none. */
export function getMimeType({ headers }: ResponseHead): string {
  return (headers['content-type'] ?? '')
    .replace(/[;,].*/, '')
    .trim()
    .toLowerCase();
}

export function isCompressed({ headers }: ResponseHead): boolean {
  return /gzip|br|deflate|zstd/i.test(headers['content-encoding'] ?? '');
}

/** Returns a strong ETag, else Last-Modified, else a weak ETag. */
export function getValidator({ headers }: ResponseHead): string | null {
  return headers.etag && !headers.etag.startsWith('W/')
    ? headers.etag
    : (headers['last-modified'] ?? headers.etag ?? null);
}

export function parseContentRange(head: ResponseHead): ContentRange | null {
  const match = /(\d+)-\d+\/(\d+|\*)/.exec(head.headers['content-range'] ?? '');
  return head.status === 206 && match
    ? { start: Number(match[1]), totalLength: Number(match[2]) || null }
    : null;
}

/** end is exclusive. Offsets and lengths refer to the stored bytes only without compression. */
export function createRangeHeaders(
  start: number,
  end: number,
): Record<string, string> {
  return { Range: `bytes=${start}-${end - 1}`, 'Accept-Encoding': 'identity' };
}

/** Requests all of url and requires a 2xx status. The body is null past maxBytes. */
export async function fetchWhole(
  session: Session,
  url: string,
  maxBytes: number,
): Promise<HttpResponse> {
  return requireSuccess(
    await session.sendRequest({
      url,
      headers: {},
      getBodyLimit: head => (isSuccess(head) ? maxBytes : 0),
    }),
  );
}
