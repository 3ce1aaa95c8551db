import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import type { KeyValueStorage } from '../../src/domain/interfaces/device';

const ITEM_EXTENSION = '.item';

/**
 * Stores one file per key: a line with the percent-encoded key, then the value. Calls are
 * synchronous, so that they take effect in the order in which they are made, as on the phone.
 */
export function createFileStorage(directoryPath: string): KeyValueStorage {
  fs.mkdirSync(directoryPath, { recursive: true });

  /** A key can be longer than a file name, so the name is its hash. */
  function getItemPath(key: string): string {
    const keyHash = createHash('sha256').update(key).digest('hex');
    return path.join(directoryPath, keyHash + ITEM_EXTENSION);
  }

  function readItemFile(itemPath: string): { key: string; value: string } {
    const text = fs.readFileSync(itemPath, 'utf8');
    const newlineIndex = text.indexOf('\n');
    return {
      key: decodeURIComponent(text.slice(0, newlineIndex)),
      value: text.slice(newlineIndex + 1),
    };
  }

  function readValue(key: string): string | null {
    const itemPath = getItemPath(key);
    return fs.existsSync(itemPath) ? readItemFile(itemPath).value : null;
  }

  return {
    getAllKeys: async () =>
      fs
        .readdirSync(directoryPath)
        .filter(name => name.endsWith(ITEM_EXTENSION))
        .map(name => readItemFile(path.join(directoryPath, name)).key),

    getItem: async key => readValue(key),

    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, readValue(key)])),

    async setItem(key, value) {
      const temporaryPath = `${getItemPath(key)}.tmp`;
      fs.writeFileSync(temporaryPath, `${encodeURIComponent(key)}\n${value}`);
      fs.renameSync(temporaryPath, getItemPath(key));
    },

    async removeMany(keys) {
      keys.forEach(key => fs.rmSync(getItemPath(key), { force: true }));
    },
  };
}
