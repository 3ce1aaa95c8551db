import { createFileName } from '../../../domain/fileNames';
import { VIDEO_ALBUM_NAME } from '../../../domain/interfaces/mediaStoreWriter';
import type { DownloadJob } from '../../../domain/job';
import type { DownloadDependencies } from '../dependencies';
import { getFinishedPath, type JobFiles } from '../jobFiles';

interface NamedFile {
  name: string;
  path: string;
  byteLength: number;
}

export interface SavedFile extends NamedFile {
  assetId: string;
}

/**
 * A finished file is moved to the job's gallery directory, under an unused name, before it is
 * written to the gallery. After a crash, an asset with that name is therefore the job's own.
 */
export interface GallerySaver {
  hasFinishedFile(job: DownloadJob): Promise<boolean>;
  saveFinishedFile(job: DownloadJob): Promise<SavedFile>;
  /** Gives up the name of a file whose write created no asset, before another job takes it. */
  rollBackUnsavedFile(job: DownloadJob): Promise<void>;
}

export function createGallerySaver(
  { fileSystem, mediaStoreWriter }: DownloadDependencies,
  { getPaths, resolvePath }: JobFiles,
): GallerySaver {
  /** Lower case, because shared storage ignores letter case. */
  const reservedNames = new Set<string>();

  function findAsset(job: DownloadJob, name: string): Promise<string | null> {
    return mediaStoreWriter.findAsset(job.kind, name, VIDEO_ALBUM_NAME);
  }

  async function findNamedFile(job: DownloadJob): Promise<NamedFile | null> {
    const { galleryDirectory } = getPaths(job.id);
    const entries = await fileSystem.listDirectory(galleryDirectory);
    // A killed gallery write can leave its temporary copy beside the file.
    const entry = entries.find(({ name }) =>
      name.endsWith(`.${job.container}`),
    );
    return entry
      ? {
          // iOS lists names in decomposed form.
          name: entry.name.normalize('NFC'),
          path: `${galleryDirectory}/${entry.name}`,
          byteLength: entry.byteLength,
        }
      : null;
  }

  /** Resolves with the file when its asset exists. Otherwise moves it back, if there is one. */
  async function recoverNamedFile(job: DownloadJob): Promise<SavedFile | null> {
    const file = await findNamedFile(job);
    if (!file) {
      return null;
    }
    const assetId = await findAsset(job, file.name);
    if (assetId !== null) {
      return { ...file, assetId };
    }
    await fileSystem.moveFile(file.path, resolvePath(getFinishedPath(job)));
    return null;
  }

  async function writeAsset(
    job: DownloadJob,
    name: string,
  ): Promise<SavedFile> {
    const { galleryDirectory } = getPaths(job.id);
    const finishedPath = resolvePath(getFinishedPath(job));
    const path = `${galleryDirectory}/${name}`;
    const byteLength = Number(await fileSystem.getFileSize(finishedPath));
    await fileSystem.createDirectory(galleryDirectory);
    await fileSystem.moveFile(finishedPath, path);
    try {
      const assetId = await (job.kind === 'video'
        ? mediaStoreWriter.saveVideo(path, VIDEO_ALBUM_NAME)
        : mediaStoreWriter.saveAudio(path));
      return { name, path, byteLength, assetId };
    } catch (error) {
      await fileSystem.moveFile(path, finishedPath);
      throw error;
    }
  }

  /** Resolves with null when an asset or a concurrent job has name. */
  async function saveUnderName(
    job: DownloadJob,
    name: string,
  ): Promise<SavedFile | null> {
    const reservedName = name.toLowerCase();
    if (reservedNames.has(reservedName)) {
      return null;
    }
    reservedNames.add(reservedName);
    try {
      const isUnused = (await findAsset(job, name)) === null;
      return isUnused ? await writeAsset(job, name) : null;
    } finally {
      reservedNames.delete(reservedName);
    }
  }

  return {
    async hasFinishedFile(job) {
      const [byteLength, namedFile] = await Promise.all([
        fileSystem.getFileSize(resolvePath(getFinishedPath(job))),
        findNamedFile(job),
      ]);
      return byteLength !== null || namedFile !== null;
    },

    async saveFinishedFile(job) {
      let savedFile = await recoverNamedFile(job);
      for (let copyNumber = 1; !savedFile; copyNumber += 1) {
        savedFile = await saveUnderName(job, createFileName(job, copyNumber));
      }
      return savedFile;
    },

    async rollBackUnsavedFile(job) {
      await recoverNamedFile(job);
    },
  };
}
