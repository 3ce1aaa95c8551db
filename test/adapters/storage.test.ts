import { NativeModules } from 'react-native';

const SQLITE_VARIABLE_LIMIT = 999;
const KEYS = Array.from({ length: 5000 }, (_, index) => `job:${index}`);
const entries = new Map();

function checkVariableCount(keys) {
  if (keys.length > SQLITE_VARIABLE_LIMIT) {
    throw new Error('too many SQL variables');
  }
}

NativeModules.RNAsyncStorage = {
  getKeys: async () => [...entries.keys()],
  async getValues(_databaseName, keys) {
    checkVariableCount(keys);
    return keys.map(key => ({ key, value: entries.get(key) ?? null }));
  },
  async setValues(_databaseName, values) {
    values.forEach(({ key, value }) => entries.set(key, value));
  },
  async removeValues(_databaseName, keys) {
    checkVariableCount(keys);
    keys.forEach(key => entries.delete(key));
  },
};

const storage = require('../../src/infrastructure/storage').createStorage();

beforeEach(() => entries.clear());

test('reads a stored value', async () => {
  await storage.setItem('settings', '{}');

  expect(await storage.getItem('settings')).toBe('{}');
});

test('reads more keys than one SQL statement allows', async () => {
  KEYS.forEach(key => entries.set(key, `value of ${key}`));

  expect(await storage.getMany(KEYS)).toEqual(Object.fromEntries(entries));
});

test('removes more keys than one SQL statement allows', async () => {
  [...KEYS, 'settings'].forEach(key => entries.set(key, '{}'));

  await storage.removeMany(KEYS);

  expect(await storage.getAllKeys()).toEqual(['settings']);
});

test('reads an empty key list', async () => {
  expect(await storage.getMany([])).toEqual({});
});
