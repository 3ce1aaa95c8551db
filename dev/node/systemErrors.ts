import { AppError, type ErrorCode } from '../../src/domain/errors';

export function hasSystemCode(error: unknown, code: string): boolean {
  return (error as NodeJS.ErrnoException | null)?.code === code;
}

/** Maps a full disk to 'not_enough_storage' and any other error to defaultErrorCode. */
export function mapSystemError(
  error: unknown,
  defaultErrorCode: ErrorCode,
): AppError {
  return new AppError(
    hasSystemCode(error, 'ENOSPC') ? 'not_enough_storage' : defaultErrorCode,
    String(error),
  );
}
