import { AppError } from '../../../domain/errors';
import type { ResponseHead } from '../../../domain/interfaces/http';
import type { Part, Resource } from './parts';
import { RangeMismatchError, StatusError } from './transferErrors';

const CONTENT_RANGE = /^bytes[ =]\s*(\d+)-(\d+)\/(\d+|\*)$/i;

/** What a verified response head promises about its body. */
export interface BodyExtent {
  byteCount: number | null;
  resourceLength: number | null;
  /** Whether a range request can continue a prefix of the body. */
  isResumable: boolean;
  /** False when only the connection's close ends the body, so that a cut looks like its end. */
  hasVerifiableEnd: boolean;
}

export function createPartHeaders({
  resource,
  start,
  end,
}: Part): Record<string, string> {
  const headers: Record<string, string> = { 'Accept-Encoding': 'identity' };
  if (end !== null) {
    const offset = resource.byteRange?.offset ?? 0;
    headers.Range = `bytes=${offset + start}-${offset + end - 1}`;
    // If-Range never matches a weak ETag, so only hasOtherValidator compares one.
    if (resource.validator?.startsWith('W/') === false) {
      headers['If-Range'] = resource.validator;
    }
  }
  return headers;
}

function isEncoded({ headers }: ResponseHead): boolean {
  const encoding = headers['content-encoding']?.trim().toLowerCase();
  return Boolean(encoding) && encoding !== 'identity';
}

/** The Downloader decodes a body, after which its Content-Length says nothing about the file. */
function getContentLength(head: ResponseHead): number | null {
  const value = head.headers['content-length']?.trim() ?? '';
  return /^\d+$/.test(value) && !isEncoded(head) ? Number(value) : null;
}

function removeWeakPrefix(validator: string): string {
  return validator.replace(/^W\//, '');
}

/** Detects a changed file on a server that ignores If-Range. */
function hasOtherValidator(
  { validator }: Resource,
  { headers }: ResponseHead,
): boolean {
  const value = validator?.endsWith(' GMT')
    ? headers['last-modified']
    : headers.etag;
  return (
    validator !== null &&
    value !== undefined &&
    removeWeakPrefix(value) !== removeWeakPrefix(validator)
  );
}

function verifyPartialResponse(part: Part, head: ResponseHead): BodyExtent {
  const { byteRange, byteLength } = part.resource;
  const contentRange = head.headers['content-range']?.trim() ?? '';
  const [, first, last, total] = CONTENT_RANGE.exec(contentRange) ?? [];
  const byteCount = Number(last) - Number(first) + 1;
  const resourceLength = byteLength ?? Number(total);
  // A server may send less than requested, but only from the requested offset.
  const isRequestedRange =
    Number(first) === (byteRange?.offset ?? 0) + part.start &&
    byteCount > 0 &&
    part.start + byteCount <= (part.end ?? resourceLength);
  const isSameLength =
    byteRange !== null || total === '*' || Number(total) === resourceLength;
  if (
    !isRequestedRange ||
    !isSameLength ||
    isEncoded(head) ||
    hasOtherValidator(part.resource, head)
  ) {
    throw new RangeMismatchError(
      `Content-Range "${contentRange}" is not offset ${part.start} of the planned ${part.resource.name}.`,
    );
  }
  return {
    byteCount,
    resourceLength,
    isResumable: true,
    hasVerifiableEnd: true,
  };
}

function verifyFullResponse(part: Part, head: ResponseHead): BodyExtent {
  const { resource, start, end } = part;
  const contentLength = getContentLength(head);
  const isPlannedLength =
    contentLength !== null && contentLength === resource.byteLength;
  const isHtml = /html/i.test(head.headers['content-type'] ?? '');
  const isEntireResource =
    end === null ||
    (start === 0 && end === contentLength && !resource.byteRange?.offset);
  const isPlannedVersion =
    (contentLength === null || isPlannedLength) &&
    !hasOtherValidator(resource, head);

  const hasOtherLength =
    contentLength !== null && resource.byteLength !== null && !isPlannedLength;

  // Some servers label media as HTML. Where no length tells it from a page, verification does.
  if (isHtml && (hasOtherLength || (!isEntireResource && !isPlannedLength))) {
    throw new AppError('invalid_media', `${resource.name} is an HTML page.`);
  }
  if (!isEntireResource || (resource.acceptsRanges && !isPlannedVersion)) {
    throw new RangeMismatchError(
      `Status ${head.status} is not offset ${start} of the planned ${resource.name}.`,
    );
  }
  const byteCount = contentLength ?? resource.byteLength;
  const acceptsRanges =
    resource.acceptsRanges ?? head.headers['accept-ranges'] === 'bytes';
  return {
    byteCount,
    resourceLength: byteCount,
    // Without a Content-Length, a short body may be an error message and not a prefix.
    isResumable: acceptsRanges && contentLength !== null,
    hasVerifiableEnd:
      byteCount !== null ||
      isEncoded(head) ||
      /chunked/i.test(head.headers['transfer-encoding'] ?? ''),
  };
}

/** Throws unless the body of head is the bytes of part, or a prefix of them. */
export function verifyResponse(part: Part, head: ResponseHead): BodyExtent {
  if (head.status === 416) {
    throw new RangeMismatchError(
      `Offset ${part.start} of ${part.resource.name} is not satisfiable.`,
    );
  }
  if (head.status < 200 || head.status > 299) {
    throw new StatusError(head.status);
  }
  return head.status === 206
    ? verifyPartialResponse(part, head)
    : verifyFullResponse(part, head);
}
