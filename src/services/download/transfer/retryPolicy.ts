import {
  isRetryable,
  mayBeExpiredUrl,
  RangeMismatchError,
} from './transferErrors';

const RETRY_DELAYS_MS = [2_000, 8_000, 30_000];

export type Recovery =
  | { action: 'retry'; delayMs: number }
  /** Repeat the lookup for a new signed URL, and keep the parts. */
  | { action: 'refresh' }
  /** Repeat the lookup and drop the parts. */
  | { action: 'restart'; usesRanges: boolean }
  | { action: 'fail' };

/** Decides how one run continues after each failed attempt. */
export interface RetryPolicy {
  selectRecovery(error: unknown, bytesDone: number): Recovery;
}

export function createRetryPolicy(): RetryPolicy {
  let maxBytesDone = 0;
  let retryCount = 0;
  let restartCount = 0;
  let hasRefreshed = false;

  return {
    selectRecovery(error, bytesDone) {
      // Bytes that an earlier attempt already had are not new, or retries would never end.
      if (bytesDone > maxBytesDone) {
        maxBytesDone = bytesDone;
        retryCount = 0;
        hasRefreshed = false;
      }
      const delayMs = RETRY_DELAYS_MS[retryCount];
      if (isRetryable(error) && delayMs !== undefined) {
        retryCount += 1;
        return { action: 'retry', delayMs };
      }
      if (mayBeExpiredUrl(error) && !hasRefreshed) {
        hasRefreshed = true;
        return { action: 'refresh' };
      }
      // One mismatch is a changed file. A second is a server whose ranges cannot be used.
      if (error instanceof RangeMismatchError && restartCount < 2) {
        restartCount += 1;
        maxBytesDone = 0;
        return { action: 'restart', usesRanges: restartCount === 1 };
      }
      return { action: 'fail' };
    },
  };
}
