import type { DownloadJob } from '../../domain/job';
import type { DownloadDependencies } from './dependencies';

export const JOBS_DIRECTORY = 'jobs';

/** Absolute paths of one job's temporary files. */
export interface JobPaths {
  directory: string;
  /** Holds the next five paths, so that one call removes everything but the finished file. */
  sourceDirectory: string;
  manifestPath: string;
  /** An empty file that exists once an input has arrived without a verifiable end. */
  unverifiedEndMarkerPath: string;
  /** Transfers in flight, and verified parts of incomplete resources. */
  partsDirectory: string;
  /** Complete resources: the direct file, or HLS segments. */
  inputsDirectory: string;
  /** The Transcoder's intermediate files and output. */
  workDirectory: string;
  /** Holds the finished file under its gallery name, from the start of the gallery write. */
  galleryDirectory: string;
}

export interface JobFiles {
  getPaths(jobId: string): JobPaths;
  resolvePath(relativePath: string): string;
  /**
   * Bytes received by each unverified transfer of the job, by destination path. On iOS an entry
   * outlives an interruption, as the Downloader's resume data does.
   */
  getUnverifiedBytes(jobId: string): Map<string, number>;
  /** Drops the job's detached transfers and resume data. */
  discardTransfers(jobId: string): Promise<void>;
  /** Discards the job's transfers, then removes one of its directories. */
  removeDirectory(jobId: string, pathKey: keyof JobPaths): Promise<void>;
}

/** Returns the relative path of the verified file that awaits the gallery. */
export function getFinishedPath({ id, container }: DownloadJob): string {
  return `${JOBS_DIRECTORY}/${id}/finished.${container}`;
}

export function createJobFiles({
  fileSystem,
  downloader,
}: DownloadDependencies): JobFiles {
  const unverifiedBytesByJob = new Map<string, Map<string, number>>();

  function resolvePath(relativePath: string): string {
    return `${fileSystem.rootDirectory}/${relativePath}`;
  }

  function getPaths(jobId: string): JobPaths {
    const directory = resolvePath(`${JOBS_DIRECTORY}/${jobId}`);
    const sourceDirectory = `${directory}/source`;
    return {
      directory,
      sourceDirectory,
      manifestPath: `${sourceDirectory}/manifest.json`,
      unverifiedEndMarkerPath: `${sourceDirectory}/unverified-end`,
      partsDirectory: `${sourceDirectory}/parts`,
      inputsDirectory: `${sourceDirectory}/inputs`,
      workDirectory: `${sourceDirectory}/work`,
      galleryDirectory: `${directory}/gallery`,
    };
  }

  function discardTransfers(jobId: string): Promise<void> {
    unverifiedBytesByJob.delete(jobId);
    return downloader.discardTransfers(getPaths(jobId).directory);
  }

  return {
    getPaths,
    resolvePath,
    discardTransfers,

    getUnverifiedBytes(jobId) {
      const bytesByPath = unverifiedBytesByJob.get(jobId) ?? new Map();
      unverifiedBytesByJob.set(jobId, bytesByPath);
      return bytesByPath;
    },

    async removeDirectory(jobId, pathKey) {
      await discardTransfers(jobId);
      await fileSystem.removePath(getPaths(jobId)[pathKey]);
    },
  };
}
