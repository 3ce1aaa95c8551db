import type { Connection } from '../network';
import type { Settings } from '../settings';
import type { Unsubscribe } from './store';

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getItem(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setItem(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface NetworkMonitor {
  readConnection(): Promise<Connection>;
  subscribe(listener: (connection: Connection) => void): Unsubscribe;
}

export interface AppLifecycle {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface ShareReceiver {
  /** Delivers each shared text exactly once, including those that arrived before subscribing. */
  subscribe(listener: (sharedText: string) => void): Unsubscribe;
}

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): void;
}

export type HapticEffect = 'tick' | 'success' | 'warning';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

export interface SystemLauncher {
  openAppSettings(): Promise<void>;
  /** Opens a mailto: link. Resolves with false when no mail app handles it. */
  openMailDraft(address: string, subject: string): Promise<boolean>;
}

export interface NativeTheme {
  /** Applies theme to what the system draws for the app: keyboard, sheets, navigation bar. */
  applyTheme(theme: Settings['theme']): void;
}

export interface AppInfo {
  version: string;
  supportEmail: string;
}
