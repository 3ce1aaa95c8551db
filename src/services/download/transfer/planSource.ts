import type { ClipInfo, MediaOption, RemoteFile } from '../../../domain/clip';
import { AppError, getErrorCode, type ErrorCode } from '../../../domain/errors';
import { selectStreamUrls } from '../../../domain/options';
import type { DownloadContext, JobRun } from '../jobRun';
import type { Manifest } from './manifest';
import type { Resource } from './parts';
import { createHlsFingerprint, planTrack, type TrackPlan } from './planTrack';

const FILE_RESOURCE_NAME = 'file';
const EXPIRED_URL_CODES: readonly ErrorCode[] = [
  'not_public',
  'link_unavailable',
];

export interface SourcePlan {
  manifest: Manifest;
  /** In download order. */
  resources: Resource[];
  estimatedBytes: number | null;
  /** The free space that the job needs before its first byte. */
  requiredBytes: number;
}

/** Joining, processing and the gallery write each hold two copies of the media. */
function getRequiredBytes(option: MediaOption): number {
  return 2 * Math.max(option.downloadBytes ?? 0, option.estBytes ?? 0);
}

function expectsAudio(option: MediaOption): boolean {
  return option.kind === 'audio' || option.audioSource !== null;
}

function planFile(
  { durationSec }: ClipInfo,
  option: MediaOption,
  { byteLength, validator, acceptsRanges, needsProcessing }: RemoteFile,
): SourcePlan {
  const name = FILE_RESOURCE_NAME;
  const url = option.streamUrl;
  return {
    manifest: {
      fingerprint: JSON.stringify([byteLength, validator]),
      resourceNames: [name],
      needsProcessing,
      expectsAudio: expectsAudio(option),
      input: { delivery: 'file', path: name, durationSec },
    },
    resources: [
      { name, url, byteRange: null, byteLength, validator, acceptsRanges },
    ],
    estimatedBytes: byteLength,
    requiredBytes: getRequiredBytes(option),
  };
}

async function planStream(
  { playlistReader }: DownloadContext,
  { job, signal }: JobRun,
  option: MediaOption,
): Promise<SourcePlan> {
  async function readTrack(name: string, url: string): Promise<TrackPlan> {
    const segments = await playlistReader.readSegments(url, signal);
    return planTrack(name, segments, job.trimRange);
  }

  const { mainUrl, audioUrl } = selectStreamUrls(option, job.audioLanguageId);
  const [mainPlan, audioPlan] = await Promise.all([
    readTrack('main', mainUrl),
    audioUrl === null ? null : readTrack('audio', audioUrl),
  ]);
  const plans = audioPlan ? [mainPlan, audioPlan] : [mainPlan];
  // Interleaving the tracks makes the first resources a representative sample of the total size.
  const resources = plans
    .flatMap(plan => plan.resources)
    .sort((first, second) => first.startSec - second.startSec)
    .map(({ resource }) => resource);
  const { durationFraction } = mainPlan;
  return {
    manifest: {
      fingerprint: createHlsFingerprint(plans),
      resourceNames: resources.map(({ name }) => name),
      needsProcessing: true,
      expectsAudio: expectsAudio(option),
      input: {
        delivery: 'hls',
        mainTrack: mainPlan.track,
        audioTrack: audioPlan?.track ?? null,
      },
    },
    resources,
    estimatedBytes:
      option.downloadBytes &&
      Math.round(option.downloadBytes * durationFraction),
    requiredBytes: getRequiredBytes(option) * durationFraction,
  };
}

/** Looks the job's link up and lists what its option downloads. */
export async function planSource(
  context: DownloadContext,
  run: JobRun,
  bypassCache: boolean,
): Promise<SourcePlan> {
  const { sourceUrl, optionId, audioLanguageId } = run.job;
  const clip = await context.lookupClient.lookup(sourceUrl, {
    signal: run.signal,
    bypassCache,
  });
  const option = clip.options.find(({ id }) => id === optionId);
  const isLanguageOffered =
    audioLanguageId === null ||
    clip.audioLanguages.some(({ id }) => id === audioLanguageId);
  if (!option || !isLanguageOffered) {
    throw new AppError(
      'option_unavailable',
      `The link no longer offers optionId ${optionId} with audioLanguageId ${audioLanguageId}.`,
    );
  }
  if (option.file) {
    return planFile(clip, option, option.file);
  }
  return planStream(context, run, option).catch(error => {
    // The playlist URL of a cached clip may be signed, and have expired.
    if (!bypassCache && EXPIRED_URL_CODES.includes(getErrorCode(error))) {
      return planSource(context, run, true);
    }
    throw error;
  });
}
