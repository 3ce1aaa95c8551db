import { AppError, createAbortError } from '../../../domain/errors';

/**
 * Rejects with 'timeout' after timeoutMs, or with 'aborted' when callerSignal aborts.
 * The task's signal aborts on every outcome, which cancels the requests still in flight.
 */
export async function runWithTimeout<Value>(
  timeoutMs: number,
  runTask: (signal: AbortSignal) => Promise<Value>,
  callerSignal?: AbortSignal,
): Promise<Value> {
  if (callerSignal?.aborted) {
    throw createAbortError();
  }
  const controller = new AbortController();
  let rejectTask: (error: AppError) => void;
  const interruption = new Promise<never>((_, reject) => {
    rejectTask = reject;
  });
  const handleAbort = (): void => rejectTask(createAbortError());
  const timer = setTimeout(
    () => rejectTask(new AppError('timeout', `No result in ${timeoutMs} ms.`)),
    timeoutMs,
  );
  callerSignal?.addEventListener('abort', handleAbort);
  try {
    return await Promise.race([runTask(controller.signal), interruption]);
  } finally {
    clearTimeout(timer);
    callerSignal?.removeEventListener('abort', handleAbort);
    controller.abort();
  }
}
