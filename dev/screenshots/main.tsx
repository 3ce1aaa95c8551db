// The entry point for screenshots. Lookups are real, but the jobs are fixed, because states such
// as saving last too briefly to capture.
import { createRoot } from 'react-dom/client';
import { createStore } from 'zustand/vanilla';
import { App } from '../../src/app/App';
import { createEmitter } from '../../src/domain/emitter';
import type { AppServices } from '../../src/domain/interfaces/services';
import type { DownloadJob } from '../../src/domain/job';
import { startPipeline } from '../../src/services/startPipeline';
import { exposeControls } from '../preview/controls';
import { createPreviewDevice } from '../preview/device/createPreviewDevice';
import { IframePlayer } from '../preview/device/IframePlayer';
import { SAMPLES_ROUTE } from '../preview/protocol';
import { MISSING_ASSET_ID, type QueueFixture } from './jobFixtures';

declare global {
  interface Window {
    queueFixture: QueueFixture;
    emitOutcome(job: DownloadJob): void;
  }
}

const { jobs, progress = {}, hasCrashingPlayer } = window.queueFixture;
const { device, controls } = await createPreviewDevice();
const pipeline = startPipeline(device);
const outcomes = createEmitter<DownloadJob>();

const services: AppServices = {
  ...device,
  ...pipeline,
  fileSystem: {
    ...device.fileSystem,
    getFileUri: path =>
      `${SAMPLES_ROUTE}media.example/${path.split('/').at(-1)}`,
  },
  mediaStoreWriter: {
    ...device.mediaStoreWriter,
    getAssetStatus: async assetId =>
      assetId === MISSING_ASSET_ID ? 'missing' : 'present',
  },
  downloadService: {
    ...pipeline.downloadService,
    jobsStore: createStore(() => ({ jobs })),
    progressStore: createStore(() => progress),
    findDuplicate: ({ title }) => jobs.find(job => job.title === title) ?? null,
    subscribeToOutcomes: outcomes.subscribe,
  },
};

function CrashingPlayer(): never {
  throw new Error('hasCrashingPlayer is set.');
}

window.emitOutcome = outcomes.emit;
exposeControls(controls);
createRoot(document.getElementById('root')!, {
  onCaughtError: hasCrashingPlayer ? () => {} : undefined,
}).render(
  <App
    services={services}
    Player={hasCrashingPlayer ? CrashingPlayer : IframePlayer}
  />,
);
