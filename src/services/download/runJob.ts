import { getErrorCode, throwIfAborted } from '../../domain/errors';
import { createFinishedFile } from './finish/createFinishedFile';
import type { SavedFile } from './finish/gallerySaver';
import { getFinishedPath } from './jobFiles';
import type { DownloadContext, JobRun } from './jobRun';
import { ignoreError } from './promises';
import { downloadSource } from './transfer/downloadSource';

async function produceAsset(
  context: DownloadContext,
  run: JobRun,
): Promise<SavedFile> {
  const { gallerySaver, jobFiles } = context;
  const { job } = run;
  if (!(await gallerySaver.hasFinishedFile(job))) {
    if (job.tempPath !== null) {
      run.updateJob({ tempPath: null });
    }
    const manifest = await downloadSource(context, run);
    const { durationSec } = await createFinishedFile(context, run, manifest);
    run.updateJob({ durationSec: durationSec ?? job.durationSec });
  }
  run.updateJob({ state: 'saving', tempPath: getFinishedPath(job) });
  // The gallery write is a copy, so keeping the inputs would triple the disk use.
  await jobFiles.removeDirectory(job.id, 'sourceDirectory');
  throwIfAborted(run.signal);
  return gallerySaver.saveFinishedFile(job);
}

/** Takes a job from 'downloading' to its outcome, continuing from the files on disk. */
export async function runJob(
  context: DownloadContext,
  run: JobRun,
): Promise<void> {
  const { repository, thumbnails, jobFiles } = context;
  const jobId = run.job.id;
  let savedFile: SavedFile;
  try {
    savedFile = await produceAsset(context, run);
  } catch (error) {
    run.updateJob({
      state: 'failed',
      errorCode: getErrorCode(error),
      completedAt: new Date().toISOString(),
    });
    return;
  }

  run.updateJob({
    state: 'completed',
    galleryAssetId: savedFile.assetId,
    bytesDone: savedFile.byteLength,
    bytesTotal: savedFile.byteLength,
    tempPath: null,
    completedAt: new Date().toISOString(),
  });
  await thumbnails.extractFrame(jobId, savedFile.path).catch(ignoreError);
  // Until 'completed' is stored, the directory is what prevents a second copy after a restart.
  if (await repository.flushWrites()) {
    await jobFiles.removeDirectory(jobId, 'directory');
  }
}
