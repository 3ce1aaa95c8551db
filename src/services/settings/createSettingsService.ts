import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../domain/interfaces/device';
import type { SettingsService } from '../../domain/interfaces/services';
import { parseJson } from '../../domain/json';
import {
  DEFAULT_SETTINGS,
  settingsSchema,
  type Settings,
} from '../../domain/settings';

const SETTINGS_KEY = 'settings';
const FORMAT_VERSION = 1;

export function createSettingsService(
  storage: KeyValueStorage,
): SettingsService {
  const settingsStore = createStore<Settings>(() => DEFAULT_SETTINGS);

  return {
    settingsStore,

    async loadSettings() {
      const storedText = await storage.getItem(SETTINGS_KEY);
      settingsStore.setState(
        parseJson(storedText, settingsSchema) ?? DEFAULT_SETTINGS,
      );
    },

    updateSettings(changes) {
      settingsStore.setState(changes);
      const record = {
        formatVersion: FORMAT_VERSION,
        ...settingsStore.getState(),
      };
      return storage.setItem(SETTINGS_KEY, JSON.stringify(record));
    },
  };
}
