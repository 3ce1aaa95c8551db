import type {
  DirectoryEntry,
  FileSystem,
} from '../../../domain/interfaces/fileSystem';
import type { JobPaths } from '../jobFiles';
import type { Part } from './parts';

const STORED_PART_NAME = /^(.+)_(\d+)_of_(\d+)\.part$/;

interface PartialResource {
  resourceLength: number;
  filesByOffset: Map<number, DirectoryEntry>;
}

/** A job's progress, as recorded by its files. Both maps are by resource name. */
export interface Inventory {
  inputLengths: Map<string, number>;
  partialResources: Map<string, PartialResource>;
  /** Destinations of transfers that were never verified. */
  unverifiedFiles: { path: string; byteLength: number }[];
}

export function getUnverifiedPath(paths: JobPaths, part: Part): string {
  const name = `${part.resource.name}_${part.start}_to_${part.end ?? 'end'}`;
  return `${paths.partsDirectory}/${name}.tmp`;
}

/** Returns where byteCount verified bytes from the start of part are stored. */
export function getVerifiedPath(
  paths: JobPaths,
  { resource, start }: Part,
  byteCount: number,
  resourceLength: number,
): string {
  return byteCount === resourceLength
    ? `${paths.inputsDirectory}/${resource.name}`
    : `${paths.partsDirectory}/${resource.name}_${start}_of_${resourceLength}.part`;
}

export async function readInventory(
  fileSystem: FileSystem,
  { inputsDirectory, partsDirectory }: JobPaths,
): Promise<Inventory> {
  const [inputEntries, partEntries] = await Promise.all([
    fileSystem.listDirectory(inputsDirectory),
    fileSystem.listDirectory(partsDirectory),
  ]);
  const inventory: Inventory = {
    inputLengths: new Map(
      inputEntries.map(({ name, byteLength }) => [name, byteLength]),
    ),
    partialResources: new Map(),
    unverifiedFiles: [],
  };
  partEntries.forEach(entry => {
    const [, name, offset, length] = STORED_PART_NAME.exec(entry.name) ?? [];
    if (name === undefined || entry.byteLength === 0) {
      const path = `${partsDirectory}/${entry.name}`;
      inventory.unverifiedFiles.push({ path, byteLength: entry.byteLength });
    } else if (!inventory.inputLengths.has(name)) {
      const resource = inventory.partialResources.get(name) ?? {
        resourceLength: Number(length),
        filesByOffset: new Map(),
      };
      resource.filesByOffset.set(Number(offset), entry);
      inventory.partialResources.set(name, resource);
    }
  });
  return inventory;
}

export function countStoredBytes(inventory: Inventory): number {
  let byteCount = 0;
  inventory.inputLengths.forEach(byteLength => {
    byteCount += byteLength;
  });
  inventory.partialResources.forEach(({ filesByOffset }) =>
    filesByOffset.forEach(({ byteLength }) => {
      byteCount += byteLength;
    }),
  );
  return byteCount;
}

/** Returns the part files that cover resource exactly, in order, or null when it has a gap. */
export function listContiguousParts(
  resource: PartialResource | undefined,
): string[] | null {
  const fileNames: string[] = [];
  let offset = 0;
  let file = resource?.filesByOffset.get(offset);
  while (file) {
    fileNames.push(file.name);
    offset += file.byteLength;
    file = resource?.filesByOffset.get(offset);
  }
  return offset === resource?.resourceLength ? fileNames : null;
}
