import { AppError, type ErrorCode } from '../../domain/errors';

const DISK_FULL_CODES = [
  'not_enough_storage',
  'NSPOSIXErrorDomain:28', // ENOSPC
  'NSCocoaErrorDomain:640', // NSFileWriteOutOfSpaceError
  'NSURLErrorDomain:-3003', // NSURLErrorCannotWriteToFile
];

function isDiskFullError(error: unknown): boolean {
  const { code = '', message = '' } = error as {
    code?: string;
    message?: string;
  };
  // On Android, react-native-fs passes on only the exception's message.
  return DISK_FULL_CODES.includes(code) || message.includes('ENOSPC');
}

/** Converts a rejection of react-native-fs or of the file joiner. */
export function convertNativeError(
  error: unknown,
  defaultErrorCode: ErrorCode,
): AppError {
  return new AppError(
    isDiskFullError(error) ? 'not_enough_storage' : defaultErrorCode,
    String(error),
  );
}
