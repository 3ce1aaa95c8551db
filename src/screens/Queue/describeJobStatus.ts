import { COMMON_TEXTS, QUEUE_TEXTS, WAIT_TEXTS } from '../../constants/strings';
import {
  formatBytes,
  formatBytesInUnitOf,
  formatSpeed,
} from '../../domain/format';
import type { DownloadJob, JobProgress } from '../../domain/job';
import type { WaitReason } from '../../domain/network';

export interface JobStatus {
  /** The state in words. It does not change with progress, so it is what gets announced. */
  phase: string;
  speed: string | null;
  detail: string | null;
  /** From 0 to 1, or null for an indeterminate bar. */
  fraction: number | null;
  isActive: boolean;
}

export interface JobStatusContext {
  progress: JobProgress | undefined;
  waitReason: WaitReason | null;
  isNext: boolean;
  nowMs: number;
}

type ByteCounts = Pick<JobProgress, 'bytesDone' | 'bytesTotal'>;

function describeBytes({ bytesDone, bytesTotal }: ByteCounts): string | null {
  if (bytesTotal === null) {
    return bytesDone > 0 ? formatBytes(bytesDone) : null;
  }
  return bytesDone > 0
    ? QUEUE_TEXTS.formatByteProgress(
        formatBytesInUnitOf(bytesDone, bytesTotal),
        formatBytes(bytesTotal),
      )
    : formatBytes(bytesTotal);
}

function getByteFraction({ bytesDone, bytesTotal }: ByteCounts): number | null {
  return bytesTotal ? Math.min(bytesDone / bytesTotal, 1) : null;
}

function describeIdleJob(phase: string, byteCounts: ByteCounts): JobStatus {
  return {
    phase,
    speed: null,
    detail: describeBytes(byteCounts),
    fraction: getByteFraction(byteCounts) ?? 0,
    isActive: false,
  };
}

function describeTransfer(
  job: DownloadJob,
  { progress, nowMs }: JobStatusContext,
): JobStatus {
  const byteCounts = progress ?? job;
  if (progress?.retryAtMs) {
    const seconds = Math.max(Math.ceil((progress.retryAtMs - nowMs) / 1000), 1);
    return {
      ...describeIdleJob(QUEUE_TEXTS.connectionLost, byteCounts),
      detail: QUEUE_TEXTS.formatRetry(seconds),
    };
  }
  const bytesPerSec = progress?.bytesPerSec ?? 0;
  const bytesLeft = (byteCounts.bytesTotal ?? 0) - byteCounts.bytesDone;
  return {
    phase: QUEUE_TEXTS.downloading,
    speed: bytesPerSec > 0 ? formatSpeed(bytesPerSec) : null,
    detail: COMMON_TEXTS.joinDetails(
      describeBytes(byteCounts),
      bytesPerSec > 0 &&
        bytesLeft > 0 &&
        QUEUE_TEXTS.formatTimeLeft(bytesLeft / bytesPerSec),
    ),
    fraction: getByteFraction(byteCounts),
    isActive: true,
  };
}

function describeWork(phase: string, fraction: number | null): JobStatus {
  const detail = fraction === null ? null : `${Math.floor(fraction * 100)}%`;
  return { phase, speed: null, detail, fraction, isActive: true };
}

function getQueuedPhase({ waitReason, isNext }: JobStatusContext): string {
  if (waitReason) {
    return WAIT_TEXTS[waitReason];
  }
  return isNext ? QUEUE_TEXTS.next : QUEUE_TEXTS.queued;
}

/** Describes a job that is neither finished nor failed. */
export function describeJobStatus(
  job: DownloadJob,
  context: JobStatusContext,
): JobStatus {
  switch (job.state) {
    case 'downloading':
      return describeTransfer(job, context);
    case 'processing':
      return describeWork(
        job.kind === 'audio'
          ? QUEUE_TEXTS.formatConverting(job.label)
          : QUEUE_TEXTS.finishing,
        context.progress?.processingFraction ?? null,
      );
    case 'saving':
      return describeWork(QUEUE_TEXTS.saving, null);
    case 'paused':
      return describeIdleJob(QUEUE_TEXTS.paused, job);
    default:
      return describeIdleJob(getQueuedPhase(context), job);
  }
}
