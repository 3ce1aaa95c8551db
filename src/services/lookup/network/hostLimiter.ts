import {
  CONNECTION_REFUSAL_STATUSES,
  MAX_CONNECTIONS_PER_HOST,
} from '../../../domain/connections';
import type { HttpResponse } from '../../../domain/interfaces/http';
import { getOrCreate } from '../collections';

export type HostLimiter = (
  host: string,
  sendRequest: () => Promise<HttpResponse>,
) => Promise<HttpResponse>;

interface HostQueue {
  maxCount: number;
  activeCount: number;
  waitingRequests: (() => void)[];
}

function startWaitingRequests(queue: HostQueue): void {
  while (
    queue.activeCount < queue.maxCount &&
    queue.waitingRequests.length > 0
  ) {
    queue.activeCount += 1;
    queue.waitingRequests.shift()?.();
  }
}

function acquireSlot(queue: HostQueue): Promise<void> {
  return new Promise(resolve => {
    queue.waitingRequests.push(resolve);
    startWaitingRequests(queue);
  });
}

/**
 * Returns a function that bounds the concurrent requests per host. A request that is refused while
 * others run is repeated with half as many connections, until the host is idle again.
 */
export function createHostLimiter(): HostLimiter {
  const queues = new Map<string, HostQueue>();

  async function sendInTurn(
    host: string,
    sendRequest: () => Promise<HttpResponse>,
  ): Promise<HttpResponse> {
    const queue = getOrCreate<string, HostQueue>(queues, host, () => ({
      maxCount: MAX_CONNECTIONS_PER_HOST,
      activeCount: 0,
      waitingRequests: [],
    }));
    await acquireSlot(queue);
    try {
      const initialCount = queue.activeCount;
      const response = await sendRequest();
      const concurrentCount = Math.max(initialCount, queue.activeCount);
      if (
        concurrentCount === 1 ||
        !CONNECTION_REFUSAL_STATUSES.includes(response.status)
      ) {
        return response;
      }
      queue.maxCount = Math.min(
        queue.maxCount,
        Math.floor(concurrentCount / 2),
      );
      // Not awaited, so that this request's slot is released while its repeat waits for one.
      return sendInTurn(host, sendRequest);
    } finally {
      queue.activeCount -= 1;
      startWaitingRequests(queue);
      if (queue.activeCount === 0) {
        queues.delete(host);
      }
    }
  }

  return sendInTurn;
}
