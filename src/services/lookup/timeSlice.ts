import { throwIfAborted } from '../../domain/errors';

// Leaves room below 50 ms for the step that begins just before the slice ends.
const TIME_SLICE_MS = 25;

// The state is per module because all parsers share the one JavaScript thread.
let sliceStartTime = 0;
let nextSlice: Promise<void> | null = null;

/** Call when the event loop has just run, so that idle time does not count as parsing. */
export function startTimeSlice(): void {
  // While a parser waits for its slice, more slices would queue up ahead of the UI's events.
  if (!nextSlice) {
    sliceStartTime = Date.now();
  }
}

function waitForNextSlice(): Promise<void> {
  nextSlice ??= new Promise(resolve => {
    setTimeout(() => {
      nextSlice = null;
      startTimeSlice();
      resolve();
    }, 0);
  });
  return nextSlice;
}

/**
 * Runs a short synchronous step. It first yields to the event loop only when the slice has
 * elapsed, since a timer costs up to a frame on the phone.
 */
export async function runInTimeSlice<Value>(
  signal: AbortSignal,
  runStep: () => Value | Promise<Value>,
): Promise<Value> {
  while (Date.now() - sliceStartTime >= TIME_SLICE_MS) {
    await waitForNextSlice();
  }
  throwIfAborted(signal);
  return runStep();
}
