import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../domain/interfaces/device';

// Each key is an SQL variable, and SQLite allows 999 per statement before Android 12.
const MAX_BATCH_SIZE = 900;

function splitIntoBatches(keys: string[]): string[][] {
  return Array.from(
    { length: Math.ceil(keys.length / MAX_BATCH_SIZE) },
    (_, index) =>
      keys.slice(index * MAX_BATCH_SIZE, (index + 1) * MAX_BATCH_SIZE),
  );
}

export function createStorage(): KeyValueStorage {
  const database = createAsyncStorage('amberclip');
  return {
    getAllKeys: () => database.getAllKeys(),
    getItem: key => database.getItem(key),
    setItem: (key, value) => database.setItem(key, value),
    async getMany(keys) {
      const batches = await Promise.all(
        splitIntoBatches(keys).map(batch => database.getMany(batch)),
      );
      return Object.assign({}, ...batches);
    },
    async removeMany(keys) {
      await Promise.all(
        splitIntoBatches(keys).map(batch => database.removeMany(batch)),
      );
    },
  };
}
