import { useStore } from 'zustand';
import type { Settings } from '../domain/settings';
import { useServices } from './appContext';

export function useSettings(): Settings {
  return useStore(useServices().settingsService.settingsStore);
}
