import { createAbortError } from '../../domain/errors';

/** The rejection handler of work whose failure must not affect a job. */
export function ignoreError(): void {}

/** Settles as promise does, or rejects with 'aborted' as soon as signal is aborted. */
export function raceAbort<Value>(
  promise: Promise<Value>,
  signal: AbortSignal,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = (): void => reject(createAbortError());
    if (signal.aborted) {
      rejectAsAborted();
    }
    signal.addEventListener('abort', rejectAsAborted);
    promise
      .finally(() => signal.removeEventListener('abort', rejectAsAborted))
      .then(resolve, reject);
  });
}

export function waitForDelay(
  delayMs: number,
  signal: AbortSignal,
): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  const delay = new Promise<void>(resolve => {
    timer = setTimeout(resolve, delayMs);
  });
  return raceAbort(delay, signal).finally(() => clearTimeout(timer));
}
