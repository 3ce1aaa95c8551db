import { existsSync } from 'node:fs';
import { copyFile, link, mkdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import type { MediaStoreWriter } from '../../src/domain/interfaces/mediaStoreWriter';
import { hasSystemCode, mapSystemError } from './systemErrors';

/** An asset id is the name of a file in directoryPath. Albums are not represented. */
export function createDirectoryGallery(
  directoryPath: string,
): MediaStoreWriter {
  function hasAsset(assetId: string): boolean {
    return existsSync(path.join(directoryPath, assetId));
  }

  /**
   * The copy is made beside its source, so that a killed process leaves nothing in the gallery.
   * A hard link cannot cross file systems; in that case the copy is a hidden file in the gallery.
   */
  async function getPendingPath(sourcePath: string): Promise<string> {
    const [source, gallery] = await Promise.all([
      stat(sourcePath),
      stat(directoryPath),
    ]);
    return path.join(
      source.dev === gallery.dev ? path.dirname(sourcePath) : directoryPath,
      `.pending-${source.ino}`,
    );
  }

  /** Unlike rename, link fails when the destination exists. */
  async function publishFile(
    pendingPath: string,
    fileName: string,
  ): Promise<string> {
    const { name, ext } = path.parse(fileName);
    for (let copyNumber = 1; ; copyNumber += 1) {
      const assetId =
        copyNumber === 1 ? fileName : `${name} (${copyNumber})${ext}`;
      try {
        await link(pendingPath, path.join(directoryPath, assetId));
        return assetId;
      } catch (error) {
        if (!hasSystemCode(error, 'EEXIST')) {
          throw error;
        }
      }
    }
  }

  async function copyToGallery(sourcePath: string): Promise<string> {
    await mkdir(directoryPath, { recursive: true });
    const pendingPath = await getPendingPath(sourcePath);
    // A killed process can leave pendingPath linked to a published asset.
    await rm(pendingPath, { force: true });
    try {
      await copyFile(sourcePath, pendingPath);
      return await publishFile(pendingPath, path.basename(sourcePath));
    } finally {
      await rm(pendingPath, { force: true });
    }
  }

  function saveFile(sourcePath: string): Promise<string> {
    return copyToGallery(sourcePath).catch(error => {
      throw mapSystemError(error, 'gallery_failed');
    });
  }

  async function assertAssetExists(assetId: string): Promise<void> {
    await stat(path.join(directoryPath, assetId));
  }

  return {
    requestPermission: async () => {},
    saveVideo: saveFile,
    saveAudio: saveFile,
    findAsset: async (_kind, fileName) =>
      hasAsset(fileName) ? fileName : null,
    getAssetStatus: async assetId =>
      hasAsset(assetId) ? 'present' : 'missing',
    getAssetLocation: () => 'gallery',
    openAsset: assertAssetExists,
    shareAsset: assertAssetExists,
  };
}
