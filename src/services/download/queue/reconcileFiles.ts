import { THUMBNAILS_DIRECTORY } from '../finish/thumbnails';
import { JOBS_DIRECTORY } from '../jobFiles';
import type { DownloadContext } from '../jobRun';

/** Lists the jobs that have a directory, or a transfer that an earlier process submitted. */
async function listJobIdsWithFiles({
  fileSystem,
  downloader,
  jobFiles,
}: DownloadContext): Promise<string[]> {
  const jobsDirectory = jobFiles.resolvePath(JOBS_DIRECTORY);
  const [entries, detachedPaths] = await Promise.all([
    fileSystem.listDirectory(jobsDirectory),
    downloader.listDetachedTransfers(),
  ]);
  const detachedJobIds = detachedPaths
    .filter(path => path.startsWith(`${jobsDirectory}/`))
    .flatMap(path => path.slice(jobsDirectory.length + 1).split('/', 1));
  return [...new Set([...entries.map(({ name }) => name), ...detachedJobIds])];
}

/**
 * Brings the files in line with the loaded jobs, before any job starts. storedJobIds is null
 * when the keys could not be listed; no file is then considered an orphan.
 */
export async function reconcileFiles(
  context: DownloadContext,
  storedJobIds: ReadonlySet<string> | null,
): Promise<void> {
  const { repository, fileSystem, jobFiles, gallerySaver } = context;

  function isOrphan(jobId: string): boolean {
    return storedJobIds?.has(jobId) === false && !repository.getJob(jobId);
  }

  async function reconcileJob(jobId: string): Promise<void> {
    const job = repository.getJob(jobId);
    if (isOrphan(jobId) || job?.state === 'completed') {
      await jobFiles.removeDirectory(jobId, 'directory');
    } else if (job) {
      await gallerySaver.rollBackUnsavedFile(job);
    }
  }

  async function reconcileJobs(): Promise<void> {
    const jobIds = await listJobIdsWithFiles(context);
    await Promise.allSettled(jobIds.map(reconcileJob));
  }

  // A crash can fall between the write of a thumbnail and that of its job's record.
  function isUnusedThumbnail(fileName: string): boolean {
    const jobId = fileName.replace(/\..*/, '');
    const job = storedJobIds?.has(jobId) ? repository.getJob(jobId) : undefined;
    return job
      ? job.thumbnailPath !== `${THUMBNAILS_DIRECTORY}/${fileName}`
      : isOrphan(jobId);
  }

  async function removeUnusedThumbnails(): Promise<void> {
    const directory = jobFiles.resolvePath(THUMBNAILS_DIRECTORY);
    const entries = await fileSystem.listDirectory(directory);
    await Promise.all(
      entries
        .filter(({ name }) => isUnusedThumbnail(name))
        .map(({ name }) => fileSystem.removePath(`${directory}/${name}`)),
    );
  }

  await Promise.allSettled([reconcileJobs(), removeUnusedThumbnails()]);
}
