import type { DownloadContext, JobRun } from '../jobRun';
import { listContiguousParts, readInventory } from './inventory';

/**
 * Joins each resource that arrived in several parts into its input file. Resolves with false,
 * and changes nothing, when bytes of a resource are missing.
 */
export async function joinParts(
  { fileSystem, jobFiles }: DownloadContext,
  { job, paths, progress }: JobRun,
  resourceNames: readonly string[],
): Promise<boolean> {
  const { inputLengths, partialResources } = await readInventory(
    fileSystem,
    paths,
  );
  const partNamesByResource = new Map<string, string[]>();
  let byteCount = 0;
  for (const name of resourceNames) {
    const resource = partialResources.get(name);
    const partNames = listContiguousParts(resource);
    if (partNames) {
      partNamesByResource.set(name, partNames);
    } else if (!inputLengths.has(name)) {
      return false;
    }
    byteCount += Number(inputLengths.get(name) ?? resource?.resourceLength);
  }

  progress.updateProgress({ bytesDone: byteCount, bytesTotal: byteCount });
  const joinedPath = `${paths.partsDirectory}/joined.tmp`;
  for (const [name, partNames] of partNamesByResource) {
    try {
      await fileSystem.joinFiles(
        partNames.map(partName => `${paths.partsDirectory}/${partName}`),
        joinedPath,
      );
    } catch (error) {
      await fileSystem.removePath(joinedPath);
      throw error;
    }
    await fileSystem.moveFile(joinedPath, `${paths.inputsDirectory}/${name}`);
  }
  await jobFiles.removeDirectory(job.id, 'partsDirectory');
  return true;
}
