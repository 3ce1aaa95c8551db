import { isAbsolute, resolve, sep } from 'node:path';

/** Requires an absolute path, because FFmpeg reads a relative one as an option or a protocol. */
export function assertPathInside(directoryPath: string, path: string): void {
  if (!isAbsolute(path) || !resolve(path).startsWith(directoryPath + sep)) {
    throw new RangeError(`path ${path} is outside ${directoryPath}.`);
  }
}
