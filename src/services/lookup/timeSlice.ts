import { throwIfAborted } from '../../domain/errors';

// Leaves room below 50 ms for the step that each concurrent parser has already begun.
const TIME_SLICE_MS = 20;

// The state is per module because all parsers share the one JavaScript thread.
let sliceStartTime = 0;
let nextSlice: Promise<void> | null = null;

/** Call when the event loop has just run, so that idle time does not count as parsing. */
export function startTimeSlice(): void {
  sliceStartTime = Date.now();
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

/** Yields to the event loop only when the slice has elapsed, since a timer costs up to a frame. */
export async function yieldWhenDue(signal: AbortSignal): Promise<void> {
  while (Date.now() - sliceStartTime >= TIME_SLICE_MS) {
    await waitForNextSlice();
  }
  throwIfAborted(signal);
}
