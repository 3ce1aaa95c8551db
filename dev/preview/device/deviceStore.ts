import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  NotificationText,
  QueueActivity,
} from '../../../src/domain/interfaces/notifications';
import type { Connection } from '../../../src/domain/network';
import type { GalleryFile } from '../protocol';
import type { DisconnectReason } from './bridgeClient';

export type PermissionAnswer = 'granted' | 'denied';

/** What the dev panel sets. It survives a reload, as a phone's state outlives an app's process. */
export interface DeviceSettings {
  connection: Connection;
  /** The sample server's total speed; null for no limit. */
  serverBytesPerSec: number | null;
  galleryAnswer: PermissionAnswer;
  notificationAnswer: PermissionAnswer;
  hasMailApp: boolean;
  /** Null for the computer's own free space. At 0, running transfers fail too. */
  freeBytes: number | null;
}

export interface ReceivedAlert extends NotificationText {
  jobId: string;
}

export interface SystemCall {
  type: 'openAsset' | 'shareAsset' | 'openAppSettings' | 'openMailDraft';
  /** The asset id or the mail address. */
  target: string | null;
}

export interface DeviceState {
  settings: DeviceSettings;
  hasPromptedForNotifications: boolean;
  clipboardText: string;
  /** Newest first. */
  alerts: ReceivedAlert[];
  queueActivity: QueueActivity;
  /** Oldest first. */
  systemCalls: SystemCall[];
  galleryFiles: GalleryFile[];
  hasFfmpeg: boolean;
  disconnectReason: DisconnectReason | null;
}

export type DeviceStore = StoreApi<DeviceState>;

const INITIAL_STATE: DeviceState = {
  settings: {
    connection: 'wifi',
    // Sample files are small, so without a limit their progress is too brief to see.
    serverBytesPerSec: 250_000,
    galleryAnswer: 'granted',
    notificationAnswer: 'granted',
    hasMailApp: true,
    freeBytes: null,
  },
  hasPromptedForNotifications: false,
  clipboardText: '',
  alerts: [],
  queueActivity: { mode: 'idle' },
  systemCalls: [],
  galleryFiles: [],
  hasFfmpeg: true,
  disconnectReason: null,
};

export function createDeviceStore(): DeviceStore {
  return createStore<DeviceState>()(
    persist(() => INITIAL_STATE, {
      name: 'preview-device',
      partialize: ({
        settings,
        hasPromptedForNotifications,
        clipboardText,
        alerts,
      }) => ({
        settings,
        hasPromptedForNotifications,
        clipboardText,
        alerts,
      }),
    }),
  );
}

export function recordSystemCall(store: DeviceStore, call: SystemCall): void {
  store.setState(state => ({ systemCalls: [...state.systemCalls, call] }));
}

export function removeAlert(store: DeviceStore, jobId: string): void {
  store.setState(state => ({
    alerts: state.alerts.filter(alert => alert.jobId !== jobId),
  }));
}
