import * as ReactNativeFs from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';
import { removePath } from './fileSystem';

export function getDocumentPath(fileName: string): string {
  return `${ReactNativeFs.DocumentDirectoryPath}/${fileName}`;
}

export function hasDocument(fileName: string): Promise<boolean> {
  return ReactNativeFs.exists(getDocumentPath(fileName));
}

/** Relies on moveFile, which on iOS rejects instead of replacing an existing file. */
async function moveToUnusedName(
  sourcePath: string,
  preferredName: string,
): Promise<string> {
  for (let copyNumber = 1; ; copyNumber += 1) {
    const fileName =
      copyNumber === 1
        ? preferredName
        : preferredName.replace(/\.\w+$/, ` (${copyNumber})$&`);
    try {
      await ReactNativeFs.moveFile(sourcePath, getDocumentPath(fileName));
      return fileName;
    } catch (error) {
      if (!(await hasDocument(fileName))) {
        throw error;
      }
    }
  }
}

/**
 * Copies sourcePath to the directory that the iOS Files app shows, and resolves with its name
 * there. The copy is made elsewhere and then renamed, so that a partial file is never visible.
 */
export async function saveDocument(
  sourcePath: string,
  preferredName: string,
): Promise<string> {
  const temporaryPath = `${ReactNativeFs.TemporaryDirectoryPath}/${createUuid()}`;
  try {
    await ReactNativeFs.copyFile(sourcePath, temporaryPath);
    return await moveToUnusedName(temporaryPath, preferredName);
  } catch (error) {
    await removePath(temporaryPath);
    throw error;
  }
}
