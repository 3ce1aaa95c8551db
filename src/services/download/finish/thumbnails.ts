import type { DownloadJob } from '../../../domain/job';
import type { DownloadDependencies } from '../dependencies';
import type { JobFiles } from '../jobFiles';
import { ignoreError } from '../promises';
import type { JobRepository } from '../queue/jobRepository';

/** Each file name in it is a job id, a dot and a suffix. */
export const THUMBNAILS_DIRECTORY = 'thumbnails';

export interface Thumbnails {
  /** Stores the image at the job's thumbnailUrl, at most once per process. Never rejects. */
  fetchThumbnail(job: DownloadJob): Promise<void>;
  /** Stores a frame of videoPath when the job is a video without a thumbnail. */
  extractFrame(jobId: string, videoPath: string): Promise<void>;
  removeThumbnail(job: DownloadJob): Promise<void>;
}

export function createThumbnails(
  { fileSystem, thumbnailClient, transcoder }: DownloadDependencies,
  repository: JobRepository,
  { resolvePath }: JobFiles,
): Thumbnails {
  const fetchesByJobId = new Map<string, Promise<void>>();

  async function storeThumbnail(
    jobId: string,
    suffix: string,
    writeImage: (path: string) => Promise<void>,
  ): Promise<void> {
    const thumbnailPath = `${THUMBNAILS_DIRECTORY}/${jobId}.${suffix}`;
    await fileSystem.createDirectory(resolvePath(THUMBNAILS_DIRECTORY));
    const isWritten = await writeImage(resolvePath(thumbnailPath)).then(
      () => true,
      () => false,
    );
    // The job may have been removed, or given another thumbnail, during the write.
    const job = repository.getJob(jobId);
    if (isWritten && job?.thumbnailPath === null) {
      repository.replaceJobs([{ ...job, thumbnailPath }]);
    } else {
      await fileSystem.removePath(resolvePath(thumbnailPath));
    }
  }

  async function fetchImage(job: DownloadJob): Promise<void> {
    if (job.thumbnailUrl === null || job.thumbnailPath !== null) {
      return;
    }
    const image = await thumbnailClient.fetchThumbnail(job.thumbnailUrl);
    if (image) {
      const extension = /^image\/(\w+)/.exec(image.mimeType)?.[1] ?? 'jpeg';
      await storeThumbnail(job.id, extension, path =>
        fileSystem.writeFile(path, image.base64, 'base64'),
      );
    }
  }

  return {
    fetchThumbnail(job) {
      const imageFetch =
        fetchesByJobId.get(job.id) ?? fetchImage(job).catch(ignoreError);
      fetchesByJobId.set(job.id, imageFetch);
      return imageFetch;
    },

    async extractFrame(jobId, videoPath) {
      const job = repository.getJob(jobId);
      if (job?.kind === 'video' && job.thumbnailPath === null) {
        await storeThumbnail(jobId, 'frame.jpg', path =>
          transcoder.extractThumbnail(videoPath, path),
        );
      }
    },

    async removeThumbnail({ id, thumbnailPath }) {
      fetchesByJobId.delete(id);
      if (thumbnailPath !== null) {
        await fileSystem.removePath(resolvePath(thumbnailPath));
      }
    },
  };
}
