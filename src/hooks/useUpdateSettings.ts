import { COMMON_TEXTS } from '../constants/strings';
import type { Settings } from '../domain/settings';
import { useServices } from '../state/appContext';
import { useShowToast } from './useFeedback';

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settingsService } = useServices();
  const showToast = useShowToast();
  return changes => {
    settingsService
      .updateSettings(changes)
      .catch(() => showToast({ message: COMMON_TEXTS.settingNotStored }));
  };
}
