import type { DownloadDependencies } from '../dependencies';

const TICK_MS = 1000;
const STALL_TICK_COUNT = 30;

export interface StallWatch {
  recordActivity(): void;
  stopWatching(): void;
}

export interface StallMonitor {
  /** Calls onStall once after 30 s without recordActivity. */
  watchTransfer(onStall: () => void): StallWatch;
}

interface WatchedTransfer {
  lastActiveTick: number;
  hasResponse: boolean;
  onStall(): void;
}

/** Counts timer ticks instead of reading the clock, so time spent suspended does not count. */
export function createStallMonitor({
  downloader,
  appLifecycle,
}: DownloadDependencies): StallMonitor {
  const transfers = new Set<WatchedTransfer>();
  let timer: ReturnType<typeof setInterval> | undefined;
  let currentTick = 0;
  let lastActiveTickOfAny = 0;

  function getLastActiveTick(transfer: WatchedTransfer): number {
    // iOS holds submitted transfers back while others occupy its connections.
    return downloader.runsWhileSuspended && !transfer.hasResponse
      ? Math.max(transfer.lastActiveTick, lastActiveTickOfAny)
      : transfer.lastActiveTick;
  }

  function removeTransfer(transfer: WatchedTransfer): void {
    transfers.delete(transfer);
    if (transfers.size === 0) {
      clearInterval(timer);
      timer = undefined;
    }
  }

  function checkTransfers(): void {
    // In the background, iOS delivers no progress for transfers that it runs.
    if (downloader.runsWhileSuspended && !appLifecycle.isForeground()) {
      return;
    }
    currentTick += 1;
    transfers.forEach(transfer => {
      if (currentTick - getLastActiveTick(transfer) > STALL_TICK_COUNT) {
        removeTransfer(transfer);
        transfer.onStall();
      }
    });
  }

  return {
    watchTransfer(onStall) {
      const transfer = {
        lastActiveTick: currentTick,
        hasResponse: false,
        onStall,
      };
      transfers.add(transfer);
      timer ??= setInterval(checkTransfers, TICK_MS);
      return {
        recordActivity() {
          transfer.hasResponse = true;
          transfer.lastActiveTick = currentTick;
          lastActiveTickOfAny = currentTick;
        },
        stopWatching: () => removeTransfer(transfer),
      };
    },
  };
}
