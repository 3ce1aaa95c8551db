import type { Connection } from '../network';
import type { Settings } from '../settings';
import type {
  AppInfo,
  AppLifecycle,
  Clipboard,
  Haptics,
  KeyValueStorage,
  NativeTheme,
  NetworkMonitor,
  ShareReceiver,
  SystemLauncher,
} from './device';
import type { Downloader } from './downloader';
import type { DownloadService } from './downloadService';
import type { FileSystem } from './fileSystem';
import type { HttpClient } from './http';
import type { FlagSource, LookupServices } from './lookup';
import type { MediaStoreWriter } from './mediaStoreWriter';
import type { BackgroundExecution, Notifier } from './notifications';
import type { ReadonlyStore } from './store';
import type { Transcoder } from './transcoder';

/** What lookups and downloads need from the device. The CLI provides these alone. */
export interface PipelineDevice {
  httpClient: HttpClient;
  flagSource: FlagSource;
  downloader: Downloader;
  fileSystem: FileSystem;
  transcoder: Transcoder;
  mediaStoreWriter: MediaStoreWriter;
  storage: KeyValueStorage;
  networkMonitor: NetworkMonitor;
  appLifecycle: AppLifecycle;
  notifier: Notifier;
  backgroundExecution: BackgroundExecution;
}

/** Everything that an entry point provides. */
export interface DeviceServices extends PipelineDevice {
  shareReceiver: ShareReceiver;
  clipboard: Clipboard;
  haptics: Haptics;
  systemLauncher: SystemLauncher;
  nativeTheme: NativeTheme;
  appInfo: AppInfo;
}

export interface SettingsService {
  readonly settingsStore: ReadonlyStore<Settings>;
  loadSettings(): Promise<void>;
  /** Applies changes at once. Rejects when they cannot be stored. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export interface PipelineServices extends LookupServices {
  settingsService: SettingsService;
  downloadService: DownloadService;
  connectionStore: ReadonlyStore<{ connection: Connection }>;
  /** Resolves once settings, the connection and the stored jobs are loaded. */
  startup: Promise<void>;
}

export type AppServices = DeviceServices & PipelineServices;
