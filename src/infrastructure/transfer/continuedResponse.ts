import type { ResponseHead } from '../../domain/interfaces/http';

const RANGE_PATTERN = /^bytes=(\d+)-(\d*)$/;
const CONTENT_RANGE_PATTERN = /^bytes (\d+)-(\d+)\/(\d+|\*)$/;

/**
 * iOS continues an interrupted transfer with a request for the remaining bytes, appends them, and
 * reports only that last response. Returns the head that describes the whole file, or null when
 * head is not the end of what rangeHeader requested.
 *
 * The file's length verifies the start offset: given the right end offset, it equals the returned
 * Content-Length only if the remainder began where the earlier bytes ended.
 */
export function describeWholeTransfer(
  head: ResponseHead,
  rangeHeader: string | undefined,
): ResponseHead | null {
  if (head.status === 200) {
    return rangeHeader === undefined ? head : null;
  }
  const { 'content-range': contentRange = '', ...otherHeaders } = head.headers;
  const received = CONTENT_RANGE_PATTERN.exec(contentRange);
  const requested = RANGE_PATTERN.exec(rangeHeader ?? 'bytes=0-');
  if (head.status !== 206 || !received || !requested) {
    return null;
  }

  const totalLength = received[3];
  const startOffset = Number(requested[1]);
  const endOffset = requested[2]
    ? Number(requested[2])
    : Number(totalLength) - 1;
  if (Number(received[1]) < startOffset || Number(received[2]) !== endOffset) {
    return null;
  }

  const headers = {
    ...otherHeaders,
    'content-length': String(endOffset - startOffset + 1),
  };
  if (rangeHeader === undefined) {
    return { status: 200, headers };
  }
  const wholeRange = `bytes ${startOffset}-${endOffset}/${totalLength}`;
  return { status: 206, headers: { ...headers, 'content-range': wholeRange } };
}
