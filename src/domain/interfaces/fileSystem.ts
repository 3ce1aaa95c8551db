export interface DirectoryEntry {
  name: string;
  byteLength: number;
}

/** Paths are absolute and under rootDirectory. A write to a full disk rejects with 'not_enough_storage'. */
export interface FileSystem {
  /** Private to the app and excluded from backup. Its location can change between launches. */
  readonly rootDirectory: string;
  /** Creates missing parent directories too. */
  createDirectory(path: string): Promise<void>;
  /** Lists files and subdirectories. Resolves with no entries when the directory is missing. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Resolves with null when the file is missing. */
  getFileSize(path: string): Promise<number | null>;
  /** destinationPath must not exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  removePath(path: string): Promise<void>;
  readTextFile(path: string): Promise<string>;
  writeFile(
    path: string,
    content: string,
    encoding: 'utf8' | 'base64',
  ): Promise<void>;
  /** Overwrites destinationPath with the concatenation of sourcePaths, in native code. */
  joinFiles(
    sourcePaths: readonly string[],
    destinationPath: string,
  ): Promise<void>;
  getFreeBytes(): Promise<number>;
  /** Returns the URI from which an Image component loads path. */
  getFileUri(path: string): string;
}
