import { mkdirSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { join, resolve, sep } from 'node:path';
import { pathToFileURL } from 'node:url';
import { AppError } from '../../src/domain/errors';
import type {
  DirectoryEntry,
  FileSystem,
} from '../../src/domain/interfaces/fileSystem';
import { hasSystemCode } from './systemErrors';

const JOIN_BUFFER_BYTES = 2 * 1024 * 1024;

async function mapDiskFullError(operation: Promise<unknown>): Promise<void> {
  try {
    await operation;
  } catch (error) {
    if (hasSystemCode(error, 'ENOSPC') || hasSystemCode(error, 'EDQUOT')) {
      throw new AppError('not_enough_storage', String(error));
    }
    throw error;
  }
}

async function mapMissingPathToNull<Value>(
  operation: Promise<Value>,
): Promise<Value | null> {
  try {
    return await operation;
  } catch (error) {
    if (hasSystemCode(error, 'ENOENT')) {
      return null;
    }
    throw error;
  }
}

async function readFileSize(path: string): Promise<number | null> {
  return (await mapMissingPathToNull(fs.stat(path)))?.size ?? null;
}

/** Omits an entry that is renamed or removed while the directory is being read. */
async function readDirectoryEntries(path: string): Promise<DirectoryEntry[]> {
  const names = (await mapMissingPathToNull(fs.readdir(path))) ?? [];
  const entries = await Promise.all(
    names.map(async name => {
      const byteLength = await readFileSize(join(path, name));
      return byteLength === null ? [] : [{ name, byteLength }];
    }),
  );
  return entries.flat();
}

async function appendFile(
  sourcePath: string,
  destination: fs.FileHandle,
  buffer: Buffer,
): Promise<void> {
  const source = await fs.open(sourcePath, 'r');
  try {
    let { bytesRead } = await source.read(buffer);
    while (bytesRead > 0) {
      await destination.appendFile(buffer.subarray(0, bytesRead));
      ({ bytesRead } = await source.read(buffer));
    }
  } finally {
    await source.close();
  }
}

async function concatenateFiles(
  sourcePaths: string[],
  destinationPath: string,
): Promise<void> {
  const buffer = Buffer.allocUnsafe(JOIN_BUFFER_BYTES);
  const destination = await fs.open(destinationPath, 'w');
  try {
    for (const sourcePath of sourcePaths) {
      await appendFile(sourcePath, destination, buffer);
    }
  } finally {
    await destination.close();
  }
}

/** Creates rootDirectory if it is missing. Every method refuses a path outside it. */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  const absoluteRoot = resolve(rootDirectory);
  mkdirSync(absoluteRoot, { recursive: true });

  function resolvePath(path: string): string {
    const absolutePath = resolve(path);
    if (!(absolutePath + sep).startsWith(absoluteRoot + sep)) {
      throw new RangeError(
        `path ${path} is outside rootDirectory ${absoluteRoot}.`,
      );
    }
    return absolutePath;
  }

  return {
    rootDirectory: absoluteRoot,
    createDirectory: async path =>
      mapDiskFullError(fs.mkdir(resolvePath(path), { recursive: true })),
    listDirectory: async path => readDirectoryEntries(resolvePath(path)),
    getFileSize: async path => readFileSize(resolvePath(path)),
    async moveFile(sourcePath, destinationPath) {
      const absoluteDestination = resolvePath(destinationPath);
      // rename() overwrites its destination, whereas the move fails on iOS.
      if ((await readFileSize(absoluteDestination)) !== null) {
        throw new Error(`destinationPath ${destinationPath} already exists.`);
      }
      await mapDiskFullError(
        fs.rename(resolvePath(sourcePath), absoluteDestination),
      );
    },
    removePath: async path =>
      fs.rm(resolvePath(path), { recursive: true, force: true }),
    readTextFile: async path => fs.readFile(resolvePath(path), 'utf8'),
    writeFile: async (path, content, encoding) =>
      mapDiskFullError(fs.writeFile(resolvePath(path), content, encoding)),
    joinFiles: async (sourcePaths, destinationPath) =>
      mapDiskFullError(
        concatenateFiles(
          sourcePaths.map(resolvePath),
          resolvePath(destinationPath),
        ),
      ),
    async getFreeBytes() {
      const { bavail, bsize } = await fs.statfs(absoluteRoot);
      return bavail * bsize;
    },
    getFileUri: path => pathToFileURL(resolvePath(path)).href,
  };
}
