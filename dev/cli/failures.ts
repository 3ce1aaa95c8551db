import { ERROR_TEXTS } from '../../src/constants/strings';
import { getErrorCode, type ErrorCode } from '../../src/domain/errors';

type CliErrorCode = ErrorCode | 'invalid_arguments';

/** A failure that has no text in the app. Its message is printed as it is. */
export class CliError extends Error {
  readonly errorCode: CliErrorCode;

  constructor(errorCode: CliErrorCode, message: string) {
    super(message);
    this.errorCode = errorCode;
  }
}

export function describeFailure(error: unknown): {
  errorCode: CliErrorCode;
  message: string;
} {
  if (error instanceof CliError) {
    return { errorCode: error.errorCode, message: error.message };
  }
  const errorCode = getErrorCode(error);
  return { errorCode, message: ERROR_TEXTS[errorCode].message };
}
