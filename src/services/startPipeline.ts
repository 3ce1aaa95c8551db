import { createStore } from 'zustand/vanilla';
import type { LookupServices } from '../domain/interfaces/lookup';
import type {
  PipelineDevice,
  PipelineServices,
} from '../domain/interfaces/services';
import type { Connection } from '../domain/network';
import { createDownloadService } from './download/createDownloadService';
import { createLookupServices } from './lookup/createLookupServices';
import { createSettingsService } from './settings/createSettingsService';

/**
 * Creates and starts the services that need no UI. An entry point calls this at module scope,
 * because Android can destroy the activity while downloads continue.
 */
export function startPipeline(
  device: PipelineDevice,
  lookupServices: LookupServices = createLookupServices(device),
): PipelineServices {
  const settingsService = createSettingsService(device.storage);
  const connectionStore = createStore<{ connection: Connection }>(() => ({
    connection: 'offline',
  }));
  const downloadService = createDownloadService({
    ...device,
    ...lookupServices,
    settingsStore: settingsService.settingsStore,
    connectionStore,
  });

  function setConnection(connection: Connection): void {
    connectionStore.setState({ connection });
  }

  async function loadState(): Promise<void> {
    device.networkMonitor.subscribe(setConnection);
    await Promise.all([
      settingsService.loadSettings(),
      device.networkMonitor.readConnection().then(setConnection),
    ]);
    await downloadService.start();
  }

  return {
    ...lookupServices,
    settingsService,
    downloadService,
    connectionStore,
    startup: loadState(),
  };
}
