import { CONNECTION_REFUSAL_STATUSES } from '../../../domain/connections';
import {
  AppError,
  createStatusError,
  getErrorCode,
  type ErrorCode,
} from '../../../domain/errors';

const RETRYABLE_CODES: readonly ErrorCode[] = [
  'network_error',
  'timeout',
  'offline',
  'server_error',
];
const EXPIRED_URL_STATUSES = [401, 403, 410];

export class StatusError extends AppError {
  readonly status: number;

  constructor(status: number) {
    const { errorCode, message } = createStatusError(status);
    super(errorCode, message);
    this.status = status;
  }
}

/** A response is not the requested bytes: the source changed, or the server mishandles ranges. */
export class RangeMismatchError extends AppError {
  constructor(message: string) {
    super('invalid_media', message);
  }
}

function hasStatus(error: unknown, statuses: readonly number[]): boolean {
  return error instanceof StatusError && statuses.includes(error.status);
}

export function isRetryable(error: unknown): boolean {
  return RETRYABLE_CODES.includes(getErrorCode(error));
}

export function mayBeConnectionRefusal(error: unknown): boolean {
  return hasStatus(error, CONNECTION_REFUSAL_STATUSES);
}

export function mayBeExpiredUrl(error: unknown): boolean {
  return hasStatus(error, EXPIRED_URL_STATUSES);
}
