import { basename, dirname } from 'node:path';
import { Platform } from 'react-native';

export function createNativeError(code, message = code) {
  return Object.assign(new Error(message), { code });
}

export function createDiskFullError() {
  return Platform.OS === 'ios'
    ? createNativeError('NSPOSIXErrorDomain:28', 'No space left on device')
    : createNativeError(
        'RNFS',
        'write failed: ENOSPC (No space left on device)',
      );
}

export function isAtOrUnder(path, rootPath) {
  return path === rootPath || path.startsWith(`${rootPath}/`);
}

/** The state of the phone's storage, which survives process death. */
export function createFakeDisk() {
  return {
    files: new Map(),
    directories: new Set(['/']),
    freeBytes: 1e10,
  };
}

/** The file methods of the native module, with the rejections of the library's source. */
export function createNativeFileMethods(disk) {
  const { files, directories } = disk;
  const exists = path => files.has(path) || directories.has(path);

  function requirePath(path) {
    if (!exists(path)) {
      throw Platform.OS === 'ios'
        ? createNativeError('NSCocoaErrorDomain:260')
        : createNativeError('RNFS', 'File does not exist');
    }
  }

  function describePath(path) {
    return { name: basename(path), path, size: files.get(path)?.length ?? 64 };
  }

  return {
    exists: async path => exists(path),
    getFSInfo: async () => ({ freeSpace: disk.freeBytes }),

    async stat(path) {
      requirePath(path);
      return describePath(path);
    },

    async readDir(path) {
      requirePath(path);
      return [...files.keys(), ...directories]
        .filter(childPath => dirname(childPath) === path)
        .map(describePath);
    },

    async readFile(path) {
      requirePath(path);
      return files.get(path).toString('base64');
    },

    async mkdir(path) {
      for (let parent = path; !exists(parent); parent = dirname(parent)) {
        directories.add(parent);
      }
    },

    async writeFile(path, base64) {
      requirePath(dirname(path));
      if (disk.freeBytes === 0) {
        // iOS reports every failed write as a missing file.
        throw Platform.OS === 'ios'
          ? createNativeError('ENOENT')
          : createDiskFullError();
      }
      files.set(path, Buffer.from(base64, 'base64'));
    },

    async moveFile(sourcePath, destinationPath) {
      requirePath(sourcePath);
      requirePath(dirname(destinationPath));
      if (Platform.OS === 'ios' && exists(destinationPath)) {
        throw createNativeError('NSCocoaErrorDomain:516');
      }
      files.set(destinationPath, files.get(sourcePath));
      files.delete(sourcePath);
    },

    async unlink(rootPath) {
      requirePath(rootPath);
      [...files.keys(), ...directories]
        .filter(path => isAtOrUnder(path, rootPath))
        .forEach(path => files.delete(path) || directories.delete(path));
    },
  };
}

export function createNativeFileJoiner(disk) {
  return {
    async joinFiles(sourcePaths, destinationPath) {
      const content = Buffer.concat(
        sourcePaths.map(path => disk.files.get(path)),
      );
      if (content.length > disk.freeBytes) {
        throw createNativeError('not_enough_storage');
      }
      disk.files.set(destinationPath, content);
    },
  };
}
