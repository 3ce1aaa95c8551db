import type { ClipInfo, MediaOption } from '../../src/domain/clip';
import {
  AppError,
  createAbortError,
  throwIfAborted,
} from '../../src/domain/errors';
import type { DownloadService } from '../../src/domain/interfaces/downloadService';
import type { PipelineDevice } from '../../src/domain/interfaces/services';
import type { DownloadJob, JobRequest, TrimRange } from '../../src/domain/job';
import { getOptionLabel, selectDefaultOption } from '../../src/domain/options';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { createLookupServices } from '../../src/services/lookup/createLookupServices';
import { startPipeline } from '../../src/services/startPipeline';

/** What the user chooses on Preview. An absent field keeps the preselected value. */
export interface ClipSelection {
  optionLabel?: string;
  title?: string;
  trimRange?: TrimRange;
}

function selectOption(
  { options }: ClipInfo,
  optionLabel: string | undefined,
): MediaOption {
  if (optionLabel === undefined) {
    return selectDefaultOption(options, DEFAULT_SETTINGS);
  }
  const option = options.find(
    candidate =>
      getOptionLabel(candidate).toLowerCase() ===
      optionLabel.trim().toLowerCase(),
  );
  if (!option) {
    throw new AppError(
      'option_unavailable',
      `optionLabel "${optionLabel}" is not one of: ${options.map(getOptionLabel).join(', ')}.`,
    );
  }
  return option;
}

/** A clip's durationSec is rounded to whole seconds, so endSec is compared after rounding. */
function validateTrimRange(trimRange: TrimRange, clip: ClipInfo): TrimRange {
  const { startSec, endSec } = trimRange;
  const durationSec = clip.durationSec ?? Infinity;
  if (
    startSec >= Math.min(endSec, durationSec) ||
    Math.round(endSec) > durationSec
  ) {
    throw new AppError(
      'invalid_trim_range',
      `trimRange ${startSec}-${endSec} must be an ascending range within 0-${durationSec}.`,
    );
  }
  return trimRange;
}

function createJobRequest(
  clip: ClipInfo,
  selection: ClipSelection,
): JobRequest {
  return {
    clip,
    option: selectOption(clip, selection.optionLabel),
    title: selection.title?.trim() || clip.title,
    trimRange: selection.trimRange
      ? validateTrimRange(selection.trimRange, clip)
      : null,
    audioLanguageId: null,
  };
}

/** Resumes the job of a killed run with the same request, else queues one. Resolves with its id. */
async function submitJob(
  service: DownloadService,
  request: JobRequest,
): Promise<string> {
  const duplicate = service.findDuplicate(request);
  // The jobs of other killed runs belong to other commands and their output directories.
  service.jobsStore
    .getState()
    .jobs.filter(job => job.id !== duplicate?.id)
    .forEach(job => service.pauseJob(job.id));

  if (duplicate && duplicate.state !== 'completed') {
    if (duplicate.title === request.title) {
      service.resumeJob(duplicate.id);
      return duplicate.id;
    }
    service.cancelJob(duplicate.id);
  }
  return (await service.enqueueJob(request)).id;
}

function waitForOutcome(
  service: DownloadService,
  jobId: string,
  signal: AbortSignal,
): Promise<DownloadJob> {
  return new Promise((resolve, reject) => {
    throwIfAborted(signal);
    signal.addEventListener('abort', () => reject(createAbortError()));
    service.subscribeToOutcomes(job => {
      if (job.id === jobId) {
        resolve(job);
      }
    });
  });
}

/**
 * Resolves with the completed or failed job. The files of a failed job are removed.
 * Aborting signal keeps the job and its parts, for a later call to resume.
 */
export async function downloadClip(
  device: PipelineDevice,
  url: string,
  selection: ClipSelection,
  signal: AbortSignal,
): Promise<DownloadJob> {
  // The lookup precedes the pipeline, in which a stored job could finish before it is recognized.
  const lookupServices = createLookupServices(device);
  const clip = await lookupServices.lookupClient.lookup(url, { signal });
  const request = createJobRequest(clip, selection);

  const { downloadService, startup } = startPipeline(device, lookupServices);
  try {
    await startup;
    const jobId = await submitJob(downloadService, request);
    const job = await waitForOutcome(downloadService, jobId, signal);
    if (job.state === 'failed') {
      downloadService.removeFromHistory([jobId]);
    }
    return job;
  } finally {
    await downloadService.stop();
  }
}
