import { getOrCreate } from '../collections';

const MAX_CONNECTIONS_PER_HOST = 16;

export type HostLimiter = <Value>(
  host: string,
  runTask: () => Promise<Value>,
) => Promise<Value>;

interface HostQueue {
  activeCount: number;
  waitingTasks: (() => void)[];
}

/** Returns a function that runs at most MAX_CONNECTIONS_PER_HOST tasks per host at once. */
export function createHostLimiter(): HostLimiter {
  const queues = new Map<string, HostQueue>();

  function releaseSlot(host: string, queue: HostQueue): void {
    const startNextTask = queue.waitingTasks.shift();
    if (startNextTask) {
      startNextTask();
      return;
    }
    queue.activeCount -= 1;
    if (queue.activeCount === 0) {
      queues.delete(host);
    }
  }

  return async (host, runTask) => {
    const queue = getOrCreate<string, HostQueue>(queues, host, () => ({
      activeCount: 0,
      waitingTasks: [],
    }));
    if (queue.activeCount < MAX_CONNECTIONS_PER_HOST) {
      queue.activeCount += 1;
    } else {
      await new Promise<void>(resolve => queue.waitingTasks.push(resolve));
    }
    try {
      return await runTask();
    } finally {
      releaseSlot(host, queue);
    }
  };
}
