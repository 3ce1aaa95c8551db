import type { LookupServices } from '../../domain/interfaces/lookup';
import type { PipelineDevice } from '../../domain/interfaces/services';
import type { ReadonlyStore } from '../../domain/interfaces/store';
import type { Connection } from '../../domain/network';
import type { Settings } from '../../domain/settings';

export interface DownloadDependencies
  extends
    Omit<PipelineDevice, 'httpClient' | 'flagSource' | 'networkMonitor'>,
    LookupServices {
  settingsStore: ReadonlyStore<Settings>;
  connectionStore: ReadonlyStore<{ connection: Connection }>;
}
