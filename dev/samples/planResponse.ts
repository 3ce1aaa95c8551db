import type { IncomingHttpHeaders } from 'node:http';
import { createBufferContent, type Content } from './content';
import type { Fault } from './serverTypes';

export interface StoredResource {
  content: Content;
  headers: Record<string, string>;
}

/** The body is the bytes of content from start up to, and excluding, end. */
export interface ResponsePlan extends StoredResource {
  status: number;
  start: number;
  end: number;
}

function planWholeContent(
  status: number,
  { content, headers }: StoredResource,
): ResponsePlan {
  return { status, headers, content, start: 0, end: content.byteLength };
}

function planHtml(
  status: number,
  html = '',
  headers: Record<string, string> = {},
): ResponsePlan {
  return planWholeContent(status, {
    content: createBufferContent(html),
    headers: { 'content-type': 'text/html; charset=utf-8', ...headers },
  });
}

function parseRange(
  rangeHeader: string | undefined,
  byteLength: number,
): { start: number; end: number } | null {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/.exec(rangeHeader ?? '') ?? [];
  if (first) {
    const end = last ? Math.min(Number(last) + 1, byteLength) : byteLength;
    return { start: Number(first), end };
  }
  return last
    ? { start: Math.max(byteLength - Number(last), 0), end: byteLength }
    : null;
}

/** A weak ETag never matches (RFC 9110, section 13.1.5). */
function matchesIfRange(
  requestHeaders: IncomingHttpHeaders,
  headers: Record<string, string>,
): boolean {
  const validator = requestHeaders['if-range']?.toString();
  return (
    validator === undefined ||
    validator === headers['last-modified'] ||
    (validator === headers.etag && !validator.startsWith('W/'))
  );
}

function planResource(
  requestHeaders: IncomingHttpHeaders,
  { content, headers: resourceHeaders }: StoredResource,
  fault: Fault,
): ResponsePlan {
  const headers = {
    ...resourceHeaders,
    ...(fault.etag ? { etag: fault.etag } : {}),
    ...(fault.ignoresRange ? {} : { 'accept-ranges': 'bytes' }),
  };
  const { byteLength } = content;
  const range = parseRange(requestHeaders.range, byteLength);
  if (
    !range ||
    fault.ignoresRange ||
    !matchesIfRange(requestHeaders, headers)
  ) {
    return planWholeContent(200, { content, headers });
  }
  const start = Math.max(range.start + (fault.rangeShiftBytes ?? 0), 0);
  const end = Math.min(range.end, start + (fault.maxRangeBytes ?? Infinity));
  if (start >= end) {
    return planHtml(416, '', { 'content-range': `bytes */${byteLength}` });
  }
  const contentRange = `bytes ${start}-${end - 1}/${byteLength}`;
  return {
    status: 206,
    headers: { ...headers, 'content-range': contentRange },
    content,
    start,
    end,
  };
}

export function planResponse(
  requestHeaders: IncomingHttpHeaders,
  resource: StoredResource | undefined,
  fault: Fault,
): ResponsePlan {
  if (fault.redirectUrl !== undefined) {
    return planHtml(fault.status ?? 302, '', { location: fault.redirectUrl });
  }
  if (fault.status !== undefined || fault.body !== undefined) {
    return planHtml(fault.status ?? 200, fault.body);
  }
  return resource
    ? planResource(requestHeaders, resource, fault)
    : planHtml(404);
}
