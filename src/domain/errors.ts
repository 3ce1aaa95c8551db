export const ERROR_CODES = [
  'invalid_link',
  'link_too_long',
  'private_host',
  'blocked_host',
  'not_public',
  'link_unavailable',
  'rate_limited',
  'server_error',
  'no_video_found',
  'protected',
  'live_stream',
  'resolution_too_high',
  'page_too_large',
  'playlist_too_large',
  'too_many_segments',
  'header_too_large',
  'timeout',
  'offline',
  'network_error',
  'option_unavailable',
  'invalid_trim_range',
  'invalid_media',
  'not_enough_storage',
  'processing_failed',
  'no_gallery_permission',
  'gallery_failed',
  'aborted',
  'unknown',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/** `message` is for developers. Users see the text that ERROR_TEXTS maps `errorCode` to. */
export class AppError extends Error {
  readonly errorCode: ErrorCode;

  constructor(errorCode: ErrorCode, message: string) {
    super(message);
    this.name = 'AppError';
    this.errorCode = errorCode;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.errorCode : 'unknown';
}

export function createAbortError(): AppError {
  return new AppError('aborted', 'The signal was aborted.');
}

/** React Native's AbortSignal has no throwIfAborted method. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw createAbortError();
  }
}

/** Maps an HTTP status outside 200-299 to its error. */
export function createStatusError(status: number): AppError {
  const message = `The server responded with status ${status}.`;
  if (status === 401 || status === 403) {
    return new AppError('not_public', message);
  }
  if (status === 429) {
    return new AppError('rate_limited', message);
  }
  return new AppError(
    status >= 500 ? 'server_error' : 'link_unavailable',
    message,
  );
}
