import { ignoreError } from '../promises';

/**
 * Runs the tasks of each job in sequence, so that a new run or a deletion never touches files
 * that an interrupted run is still writing.
 */
export interface JobTaskQueue {
  /** A rejection is ignored: it is an interrupted run, or a deletion that the next launch repeats. */
  appendTask(jobId: string, task: () => Promise<unknown>): void;
  waitUntilIdle(): Promise<void>;
}

export function createJobTaskQueue(): JobTaskQueue {
  const lastTasks = new Map<string, Promise<void>>();

  return {
    appendTask(jobId, task) {
      const lastTask = (lastTasks.get(jobId) ?? Promise.resolve())
        .then(task)
        .catch(ignoreError)
        .then(() => {
          if (lastTasks.get(jobId) === lastTask) {
            lastTasks.delete(jobId);
          }
        });
      lastTasks.set(jobId, lastTask);
    },

    async waitUntilIdle() {
      await Promise.all(lastTasks.values());
    },
  };
}
