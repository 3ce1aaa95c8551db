import { v4 as createUuid } from 'uuid';
import type { DownloadJob, JobRequest } from '../../../domain/job';
import { getOptionLabel } from '../../../domain/options';

function getDurationSec({ clip, trimRange }: JobRequest): number | null {
  return trimRange ? trimRange.endSec - trimRange.startSec : clip.durationSec;
}

export function createJob(request: JobRequest, position: number): DownloadJob {
  const { clip, option, trimRange } = request;
  // A trimmed stream downloads a share of its segments, which is unknown before planning.
  const isSizeKnown = option.delivery === 'file' || trimRange === null;
  return {
    id: createUuid(),
    clipId: clip.id,
    sourceUrl: clip.sourceUrl,
    title: request.title.trim() || clip.title,
    thumbnailUrl: clip.thumbnailUrl,
    thumbnailPath: null,
    optionId: option.id,
    label: getOptionLabel(option),
    kind: option.kind,
    container: option.container,
    durationSec: getDurationSec(request),
    trimRange,
    audioLanguageId: request.audioLanguageId,
    state: 'queued',
    position,
    bytesDone: 0,
    bytesTotal: isSizeKnown ? option.downloadBytes : null,
    attempts: 0,
    errorCode: null,
    tempPath: null,
    galleryAssetId: null,
    createdAt: new Date().toISOString(),
    completedAt: null,
  };
}

export function isDuplicate(job: DownloadJob, request: JobRequest): boolean {
  const defaultLanguageId = request.clip.audioLanguages[0]?.id;
  return (
    job.state !== 'failed' &&
    job.sourceUrl === request.clip.sourceUrl &&
    job.optionId === request.option.id &&
    job.trimRange?.startSec === request.trimRange?.startSec &&
    job.trimRange?.endSec === request.trimRange?.endSec &&
    (job.audioLanguageId ?? defaultLanguageId) ===
      (request.audioLanguageId ?? defaultLanguageId)
  );
}
