import { AppError } from '../../src/domain/errors';

/**
 * A file's content is a list of spans, `{ sourceId, start, end }`, so that a large file costs no
 * memory. Adjacent spans are merged: a correct download of a resource is exactly one span.
 */
export function createContent(sourceId, end, start = 0) {
  return start < end ? [{ sourceId, start, end }] : [];
}

export function countBytes(content) {
  return content.reduce((sum, { start, end }) => sum + end - start, 0);
}

export function concatenateContents(contents) {
  const spans = [];
  contents.flat().forEach(span => {
    const lastSpan = spans.at(-1);
    if (lastSpan?.sourceId === span.sourceId && lastSpan.end === span.start) {
      lastSpan.end = span.end;
    } else {
      spans.push({ ...span });
    }
  });
  return spans;
}

function getParent(path) {
  return path.slice(0, path.lastIndexOf('/'));
}

export function createFakeFileSystem({ capacityBytes = 64e9 } = {}) {
  const rootDirectory = '/data';
  const files = new Map();
  const directories = new Set([rootDirectory]);
  let usedBytes = 0;

  function getContent(path) {
    if (!files.has(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
    return files.get(path);
  }

  function removeFile(path) {
    usedBytes -= countBytes(files.get(path) ?? []);
    files.delete(path);
  }

  function setContent(path, content) {
    if (!directories.has(getParent(path))) {
      throw new Error(`ENOENT: ${getParent(path)}`);
    }
    const addedBytes = countBytes(content) - countBytes(files.get(path) ?? []);
    if (addedBytes > 0 && usedBytes + addedBytes > fileSystem.capacityBytes) {
      throw new AppError('not_enough_storage', `ENOSPC: ${path}`);
    }
    files.set(path, content);
    usedBytes += addedBytes;
    fileSystem.peakBytes = Math.max(fileSystem.peakBytes, usedBytes);
  }

  const fileSystem = {
    rootDirectory,
    files,
    directories,
    capacityBytes,
    peakBytes: 0,
    getContent,
    setContent,

    async createDirectory(path) {
      for (let directory = path; directory; directory = getParent(directory)) {
        directories.add(directory);
      }
    },
    async listDirectory(path) {
      return [...directories, ...files.keys()]
        .filter(entryPath => getParent(entryPath) === path)
        .map(entryPath => ({
          name: entryPath.slice(path.length + 1),
          byteLength: countBytes(files.get(entryPath) ?? []),
        }));
    },
    getFileSize: async path =>
      files.has(path) ? countBytes(files.get(path)) : null,
    async moveFile(sourcePath, destinationPath) {
      if (files.has(destinationPath)) {
        throw new Error(`EEXIST: ${destinationPath}`);
      }
      const content = getContent(sourcePath);
      setContent(destinationPath, []);
      files.set(destinationPath, content);
      files.delete(sourcePath);
    },
    async removePath(path) {
      const isRemoved = entryPath => `${entryPath}/`.startsWith(`${path}/`);
      [...files.keys()].filter(isRemoved).forEach(removeFile);
      [...directories]
        .filter(isRemoved)
        .forEach(directory => directories.delete(directory));
    },
    readTextFile: async path => getContent(path)[0]?.sourceId ?? '',
    writeFile: async (path, text) =>
      setContent(path, createContent(text, text.length)),
    joinFiles: async (sourcePaths, destinationPath) =>
      setContent(
        destinationPath,
        concatenateContents(sourcePaths.map(getContent)),
      ),
    getFreeBytes: async () => fileSystem.capacityBytes - usedBytes,
    getFileUri: path => `file://${path}`,
  };
  return fileSystem;
}
