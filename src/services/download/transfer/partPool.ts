import { MAX_CONNECTIONS_PER_HOST } from '../../../domain/connections';
import { getErrorCode, throwIfAborted } from '../../../domain/errors';
import type { DownloadContext, JobRun } from '../jobRun';
import { raceAbort } from '../promises';
import type { ConnectionLease } from './connectionLimiter';
import type { Part } from './parts';
import { isRetryable, mayBeConnectionRefusal } from './transferErrors';
import type { PartResult, PartTransfer } from './transferPart';

interface PoolParts {
  newParts: readonly Part[];
  /** Parts that the system already holds. All are adopted at once, so that Pause stops them. */
  detachedParts: readonly Part[];
}

interface Task {
  part: Part;
  controller: AbortController;
  /** Null for a batched or detached iOS transfer, whose connections the system limits. */
  lease: ConnectionLease | null;
  isWaiting: boolean;
}

/**
 * Transfers parts concurrently, and settles once no transfer is writing. After a retryable error
 * the other parts continue, but no new one starts until one of them succeeds.
 */
export async function runPartPool(
  {
    connectionLimiter,
    downloader,
    appLifecycle,
    settingsStore,
  }: DownloadContext,
  { job, signal }: JobRun,
  { newParts, detachedParts }: PoolParts,
  transferPart: (transfer: PartTransfer) => Promise<PartResult>,
): Promise<void> {
  const partStack = [...newParts].reverse();
  const tasks = new Set<Task>();
  let retryableError: unknown = null;
  let fatalError: unknown = null;
  let isAwaitingSuccess = false;
  let allowsBatch = downloader.runsWhileSuspended;
  let resolveDrained: () => void;

  function abortAllTasks(): void {
    tasks.forEach(task => task.controller.abort());
  }

  function abortWaitingTasks(): void {
    tasks.forEach(task => task.isWaiting && task.controller.abort());
  }

  function isConnectionRefusal({ lease }: Task, error: unknown): boolean {
    if (!mayBeConnectionRefusal(error)) {
      return false;
    }
    allowsBatch = false;
    return lease?.recordRefusal() ?? true;
  }

  function handleResult(task: Task, result: PartResult): void {
    const { remainingPart, error } = result;
    const wasAborted =
      task.controller.signal.aborted && getErrorCode(error) === 'aborted';
    if (error === null || wasAborted || isConnectionRefusal(task, error)) {
      isAwaitingSuccess &&= error !== null;
      if (remainingPart) {
        partStack.push(remainingPart);
      }
    } else if (isRetryable(error)) {
      retryableError = error;
      isAwaitingSuccess = true;
      abortWaitingTasks();
    } else if (fatalError === null) {
      fatalError = error;
      abortAllTasks();
    }
  }

  async function executeTask(task: Task): Promise<PartResult> {
    const { part, controller, lease } = task;
    try {
      if (lease) {
        await raceAbort(lease.grant, controller.signal);
        throwIfAborted(controller.signal);
      }
      task.isWaiting = false;
      const onAccept = (): void => lease?.recordAcceptance();
      return await transferPart({ part, controller, onAccept });
    } catch (error) {
      return { remainingPart: part, error };
    }
  }

  async function runTask(part: Part, isBatched: boolean): Promise<void> {
    const controller = new AbortController();
    const lease = isBatched
      ? null
      : connectionLimiter.requestLease(part.resource.url, job.id, () =>
          controller.abort(),
        );
    const task = { part, controller, lease, isWaiting: true };
    tasks.add(task);
    const result = await executeTask(task);
    tasks.delete(task);
    handleResult(task, result);
    lease?.release();
    startTasks();
  }

  // JavaScript is suspended in the iOS background, so every remaining part is submitted first.
  function shouldSubmitBatch(): boolean {
    return allowsBatch && !appLifecycle.isForeground();
  }

  function startTasks(): void {
    const isBatched = shouldSubmitBatch();
    const maxTaskCount = isBatched ? Infinity : MAX_CONNECTIONS_PER_HOST;
    const mayStart =
      !signal.aborted && fatalError === null && !isAwaitingSuccess;
    while (mayStart && tasks.size < maxTaskCount && partStack.length > 0) {
      runTask(partStack.pop() as Part, isBatched);
    }
    if (tasks.size === 0) {
      resolveDrained();
    }
  }

  throwIfAborted(signal);
  const subscriptions = [
    appLifecycle.subscribe(() => {
      if (shouldSubmitBatch()) {
        abortWaitingTasks();
        startTasks();
      }
    }),
    // A transfer keeps the allowsMobileData of its request, so it is submitted again.
    settingsStore.subscribe(({ wifiOnly }, previousSettings) => {
      if (
        downloader.runsWhileSuspended &&
        wifiOnly !== previousSettings.wifiOnly
      ) {
        abortAllTasks();
      }
    }),
  ];
  signal.addEventListener('abort', abortAllTasks);
  await new Promise<void>(resolve => {
    resolveDrained = resolve;
    detachedParts.forEach(part => runTask(part, true));
    startTasks();
  });
  signal.removeEventListener('abort', abortAllTasks);
  subscriptions.forEach(unsubscribe => unsubscribe());

  throwIfAborted(signal);
  if (fatalError !== null || retryableError !== null) {
    throw fatalError ?? retryableError;
  }
}
