import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { Settings } from '../../domain/settings';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDeviceRefreshOnFocus } from '../../hooks/useDeviceRefreshOnFocus';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { useServices } from '../../state/appContext';
import {
  DEVICE_QUERY_KEY,
  useNotificationPermission,
} from '../../state/deviceState';
import { useSettings } from '../../state/settingsState';

type SettingsSheet = 'video' | 'audio' | null;

export interface SettingsScreenModel {
  settings: Settings;
  /** True when the user wants notifications and the system refuses them. */
  areNotificationsBlocked: boolean;
  openSheet: SettingsSheet;
  setOpenSheet(sheet: SettingsSheet): void;
  updateSettings(changes: Partial<Settings>): void;
  setNotify(notify: boolean): Promise<void>;
  openSystemSettings(): void;
  openAbout(): void;
}

export function useSettingsScreen(): SettingsScreenModel {
  const { notifier, systemLauncher } = useServices();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const notificationPermission = useNotificationPermission();
  const [openSheet, setOpenSheet] = useState<SettingsSheet>(null);
  useDeviceRefreshOnFocus();

  async function setNotify(notify: boolean): Promise<void> {
    updateSettings({ notify });
    if (notify) {
      await notifier.requestPermission();
      await queryClient.invalidateQueries({ queryKey: DEVICE_QUERY_KEY });
    }
  }

  return {
    settings,
    areNotificationsBlocked:
      settings.notify && notificationPermission === 'denied',
    openSheet,
    setOpenSheet,
    updateSettings,
    setNotify,
    openSystemSettings: () => systemLauncher.openAppSettings(),
    openAbout: () => navigation.navigate('About'),
  };
}
