import type { DownloadJob, JobProgress } from '../../../domain/job';

const PUBLISH_INTERVAL_MS = 250;
/** The speed is the average over this many publish intervals. */
const SPEED_SAMPLE_COUNT = 12;

export type ByteCounts = Pick<DownloadJob, 'bytesDone' | 'bytesTotal'>;

export interface ProgressReporter {
  getByteCounts(): ByteCounts;
  updateProgress(changes: Partial<Omit<JobProgress, 'bytesPerSec'>>): void;
  /** Records bytes that arrived from the network, from which the speed is computed. */
  countReceivedBytes(byteCount: number): void;
  stopReporting(): void;
}

function isSameProgress(first: JobProgress, second: JobProgress): boolean {
  return (Object.keys(first) as (keyof JobProgress)[]).every(
    key => first[key] === second[key],
  );
}

/** Publishes at once, then at most every PUBLISH_INTERVAL_MS, and undefined when stopped. */
export function startProgressReporter(
  { bytesDone, bytesTotal }: ByteCounts,
  publishProgress: (progress: JobProgress | undefined) => void,
): ProgressReporter {
  const progress: JobProgress = {
    bytesDone,
    bytesTotal,
    bytesPerSec: null,
    processingFraction: null,
    retryAtMs: null,
  };
  let publishedProgress = { ...progress };
  let receivedBytes = 0;
  const samples = [{ timeMs: Date.now(), receivedBytes }];

  function measureSpeed(): number | null {
    const timeMs = Date.now();
    const oldestSample = samples[0];
    samples.push({ timeMs, receivedBytes });
    samples.splice(0, samples.length - SPEED_SAMPLE_COUNT);
    const isTransferring =
      progress.retryAtMs === null && progress.processingFraction === null;
    if (!oldestSample || !isTransferring || timeMs <= oldestSample.timeMs) {
      return null;
    }
    const byteCount = receivedBytes - oldestSample.receivedBytes;
    const elapsedSec = (timeMs - oldestSample.timeMs) / 1000;
    return byteCount > 0 ? Math.round(byteCount / elapsedSec) : null;
  }

  const timer = setInterval(() => {
    progress.bytesPerSec = measureSpeed();
    if (!isSameProgress(progress, publishedProgress)) {
      publishedProgress = { ...progress };
      publishProgress(publishedProgress);
    }
  }, PUBLISH_INTERVAL_MS);
  publishProgress(publishedProgress);

  return {
    getByteCounts: () => ({
      bytesDone: progress.bytesDone,
      bytesTotal: progress.bytesTotal,
    }),
    updateProgress(changes) {
      Object.assign(progress, changes);
    },
    countReceivedBytes(byteCount) {
      receivedBytes += byteCount;
    },
    stopReporting() {
      clearInterval(timer);
      publishProgress(undefined);
    },
  };
}
