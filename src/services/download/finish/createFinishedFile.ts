import { getErrorCode, throwIfAborted } from '../../../domain/errors';
import type {
  LocalTrack,
  TranscodeInput,
  VerifiedMedia,
} from '../../../domain/interfaces/transcoder';
import { getFinishedPath } from '../jobFiles';
import type { DownloadContext, JobRun } from '../jobRun';
import { raceAbort } from '../promises';
import type { Manifest } from '../transfer/manifest';

interface VerifiedFile extends VerifiedMedia {
  path: string;
}

function resolveInput(
  input: TranscodeInput,
  inputsDirectory: string,
): TranscodeInput {
  const resolveName = (name: string): string => `${inputsDirectory}/${name}`;
  const resolveTrack = (track: LocalTrack): LocalTrack => ({
    ...track,
    segments: track.segments.map(segment => ({
      ...segment,
      path: segment.path && resolveName(segment.path),
      initPath: segment.initPath && resolveName(segment.initPath),
    })),
  });
  return input.delivery === 'file'
    ? { ...input, path: resolveName(input.path) }
    : {
        ...input,
        mainTrack: resolveTrack(input.mainTrack),
        audioTrack: input.audioTrack && resolveTrack(input.audioTrack),
      };
}

async function getCoverPath(
  { repository, thumbnails, jobFiles }: DownloadContext,
  { job, signal }: JobRun,
): Promise<string | null> {
  await raceAbort(thumbnails.fetchThumbnail(job), signal);
  const thumbnailPath = repository.getJob(job.id)?.thumbnailPath;
  return thumbnailPath ? jobFiles.resolvePath(thumbnailPath) : null;
}

async function transcodeInput(
  context: DownloadContext,
  run: JobRun,
  input: TranscodeInput,
  expectsAudio: boolean,
): Promise<VerifiedFile> {
  const { job, paths, signal, progress } = run;
  const outputPath = `${paths.workDirectory}/transcoded.${job.container}`;
  run.updateJob({ state: 'processing' });
  await context.fileSystem.removePath(paths.workDirectory);
  await context.fileSystem.createDirectory(paths.workDirectory);
  const verifiedMedia = await context.transcoder.transcode({
    input,
    container: job.container,
    outputPath,
    workDirectory: paths.workDirectory,
    expectsAudio,
    mayBeTruncated:
      (await context.fileSystem.getFileSize(paths.unverifiedEndMarkerPath)) !==
      null,
    trimRange: job.trimRange,
    title: job.title,
    coverPath: job.kind === 'audio' ? await getCoverPath(context, run) : null,
    signal,
    onProgress: processingFraction =>
      progress.updateProgress({ processingFraction }),
  });
  return { ...verifiedMedia, path: outputPath };
}

async function createVerifiedFile(
  context: DownloadContext,
  run: JobRun,
  manifest: Manifest,
): Promise<VerifiedFile> {
  const { kind, trimRange } = run.job;
  const { expectsAudio } = manifest;
  const input = resolveInput(manifest.input, run.paths.inputsDirectory);
  // Audio is always transcoded, to write its title and cover.
  const isSavedUnchanged =
    input.delivery === 'file' &&
    kind === 'video' &&
    trimRange === null &&
    !manifest.needsProcessing;
  if (!isSavedUnchanged) {
    return transcodeInput(context, run, input, expectsAudio);
  }
  const verifiedMedia = await context.transcoder.verifyFile(input.path, {
    kind,
    expectsAudio,
    durationSec: input.durationSec,
  });
  return { ...verifiedMedia, path: input.path };
}

/** Turns the downloaded inputs into the job's verified finished file. */
export async function createFinishedFile(
  context: DownloadContext,
  run: JobRun,
  manifest: Manifest,
): Promise<VerifiedMedia> {
  const { fileSystem, jobFiles } = context;
  try {
    const file = await createVerifiedFile(context, run, manifest);
    throwIfAborted(run.signal);
    await fileSystem.moveFile(
      file.path,
      jobFiles.resolvePath(getFinishedPath(run.job)),
    );
    return file;
  } catch (error) {
    // Retry must download invalid inputs again. Valid ones are kept.
    if (getErrorCode(error) === 'invalid_media') {
      await jobFiles.removeDirectory(run.job.id, 'directory');
      run.progress.updateProgress({ bytesDone: 0 });
    } else {
      await fileSystem.removePath(run.paths.workDirectory);
    }
    throw error;
  }
}
