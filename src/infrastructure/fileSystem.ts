import * as ReactNativeFs from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type {
  DirectoryEntry,
  FileSystem,
} from '../domain/interfaces/fileSystem';
import NativeFileJoiner from './specs/NativeFileJoiner';
import { convertNativeError } from './transfer/nativeErrors';

const FULL_DISK_THRESHOLD_BYTES = 10_000_000;

async function getFreeBytes(): Promise<number> {
  return (await ReactNativeFs.getFSInfo()).freeSpace;
}

/** A failed mkdir on Android, or writeFile on iOS, does not name its cause, so free space decides. */
async function awaitWrite(write: Promise<unknown>): Promise<void> {
  try {
    await write;
  } catch (error) {
    const isDiskFull = (await getFreeBytes()) < FULL_DISK_THRESHOLD_BYTES;
    throw convertNativeError(
      error,
      isDiskFull ? 'not_enough_storage' : 'unknown',
    );
  }
}

/** The library has no common error code for a missing path. Other failures still reject. */
async function awaitUnlessMissing<Value>(
  path: string,
  operation: Promise<Value>,
): Promise<Value | null> {
  try {
    return await operation;
  } catch (error) {
    if (await ReactNativeFs.exists(path)) {
      throw error;
    }
    return null;
  }
}

async function listDirectory(path: string): Promise<DirectoryEntry[]> {
  const items = await awaitUnlessMissing(path, ReactNativeFs.readDir(path));
  return (items ?? []).map(({ name, size }) => ({ name, byteLength: size }));
}

async function getFileSize(path: string): Promise<number | null> {
  const stats = await awaitUnlessMissing(path, ReactNativeFs.stat(path));
  return stats?.size ?? null;
}

export async function removePath(path: string): Promise<void> {
  await awaitUnlessMissing(path, ReactNativeFs.unlink(path));
}

export function createFileSystem(): FileSystem {
  // The system purges caches, and on iOS the Files app shows Documents. AppDelegate.swift and
  // Android's manifest exclude these directories from backup.
  const rootDirectory =
    Platform.OS === 'ios'
      ? `${ReactNativeFs.LibraryDirectoryPath}/Application Support/amberclip`
      : `${ReactNativeFs.DocumentDirectoryPath}/amberclip`;

  return {
    rootDirectory,
    listDirectory,
    getFileSize,
    removePath,
    getFreeBytes,
    createDirectory: path => awaitWrite(ReactNativeFs.mkdir(path)),
    moveFile: (sourcePath, destinationPath) =>
      awaitWrite(ReactNativeFs.moveFile(sourcePath, destinationPath)),
    readTextFile: path => ReactNativeFs.readFile(path, 'utf8'),
    writeFile: (path, content, encoding) =>
      awaitWrite(ReactNativeFs.writeFile(path, content, encoding)),
    joinFiles: (sourcePaths, destinationPath) =>
      awaitWrite(NativeFileJoiner.joinFiles([...sourcePaths], destinationPath)),
    getFileUri: path =>
      `file://${path.split('/').map(encodeURIComponent).join('/')}`,
  };
}
