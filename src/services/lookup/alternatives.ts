import { AppError, getErrorCode, type ErrorCode } from '../../domain/errors';

export interface Outcomes<Value> {
  values: Value[];
  errors: unknown[];
}

/** These errors describe the whole stream, so no other variant or rendition may replace it. */
export const STREAM_REFUSALS: readonly ErrorCode[] = [
  'aborted',
  'blocked_host',
  'protected',
  'live_stream',
];

export function createNoVideoError(message: string): AppError {
  return new AppError('no_video_found', message);
}

export function rethrowIfFatal(
  error: unknown,
  fatalCodes: readonly ErrorCode[],
): void {
  if (fatalCodes.includes(getErrorCode(error))) {
    throw error;
  }
}

/** Waits for all tasks and keeps their order. Rejects at the first error in fatalCodes. */
export async function collectOutcomes<Value>(
  tasks: Promise<Value>[],
  fatalCodes: readonly ErrorCode[],
): Promise<Outcomes<Value>> {
  const outcomes = await Promise.all(
    tasks.map(task =>
      task.then(
        (value): Outcomes<Value> => ({ values: [value], errors: [] }),
        (error): Outcomes<Value> => {
          rethrowIfFatal(error, fatalCodes);
          return { values: [], errors: [error] };
        },
      ),
    ),
  );
  return {
    values: outcomes.flatMap(({ values }) => values),
    errors: outcomes.flatMap(({ errors }) => errors),
  };
}

/** Reads alternatives in order until one succeeds. Otherwise rejects with the first error. */
export async function readFirstAvailable<Alternative, Value>(
  alternatives: readonly Alternative[],
  readAlternative: (alternative: Alternative) => Promise<Value>,
  fatalCodes: readonly ErrorCode[],
): Promise<Value> {
  let firstError: unknown;
  for (const alternative of alternatives) {
    try {
      return await readAlternative(alternative);
    } catch (error) {
      rethrowIfFatal(error, fatalCodes);
      firstError ??= error;
    }
  }
  throw firstError ?? createNoVideoError('alternatives is empty.');
}
