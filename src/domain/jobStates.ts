import type { JobState } from './job';

/** A running job returns to 'queued' when it loses its slot, its network or its process. */
const NEXT_STATES: Record<JobState, readonly JobState[]> = {
  queued: ['downloading', 'paused', 'failed', 'cancelled'],
  downloading: [
    'processing',
    'saving',
    'paused',
    'queued',
    'failed',
    'cancelled',
  ],
  paused: ['downloading', 'queued', 'cancelled'],
  processing: ['saving', 'queued', 'failed', 'cancelled'],
  saving: ['completed', 'queued', 'failed', 'cancelled'],
  failed: ['queued', 'cancelled'],
  completed: [],
  cancelled: [],
};

export function canTransition(fromState: JobState, toState: JobState): boolean {
  return NEXT_STATES[fromState].includes(toState);
}

/** Whether a job in state occupies one of the maxParallel slots. */
export function isRunning(state: JobState): boolean {
  return (
    state === 'downloading' || state === 'processing' || state === 'saving'
  );
}

export function isUnfinished(state: JobState): boolean {
  return state === 'queued' || state === 'paused' || isRunning(state);
}
