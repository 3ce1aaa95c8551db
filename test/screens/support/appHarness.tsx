import { act, cleanupAsync, render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, useColorScheme } from 'react-native';
import { App } from '../../../src/app/App';
import { serializeJob } from '../../../src/services/download/queue/jobRecord';
import { startPipeline } from '../../../src/services/startPipeline';
import { createFakeAppLifecycle } from '../../fakes/fakeAppLifecycle';
import { createFakeBackgroundExecution } from '../../fakes/fakeBackgroundExecution';
import { createFakeDownloader } from '../../fakes/fakeDownloader';
import { createFakeFileSystem } from '../../fakes/fakeFileSystem';
import { createFakeFlagSource } from '../../fakes/fakeFlagSource';
import { createFakeHttpClient } from '../../fakes/fakeHttpClient';
import { createFakeLookupServices } from '../../fakes/fakeLookupClient';
import { createFakeMediaStoreWriter } from '../../fakes/fakeMediaStoreWriter';
import { createFakeNetworkMonitor } from '../../fakes/fakeNetworkMonitor';
import { createFakeNotifier } from '../../fakes/fakeNotifier';
import { createFakePlayer } from '../../fakes/fakePlayer';
import { createFakeStorage } from '../../fakes/fakeStorage';
import {
  createFakeClipboard,
  createFakeShareReceiver,
  createFakeSystemLauncher,
} from '../../fakes/fakeSystemServices';
import { createFakeTranscoder } from '../../fakes/fakeTranscoder';
import { CLIP, createClipFor, THUMBNAILS } from './fixtures';

const SETTLE_ROUND_COUNT = 3;

/** The drag list causes these: Jest has no native views, and the list passes web-only arguments. */
const DRAG_LIST_WARNINGS = [
  '[Reanimated] measure() cannot be used with Jest',
  '[Reanimated] animatedRef is not initialized in useScrollOffset',
  '[Reanimated] Dependencies should only be used on the web',
];

let runningServices = null;

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(2026, 5, 15, 12),
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
  useColorScheme.mockReturnValue('light');
  AccessibilityInfo.announceForAccessibility.mockClear();
  AccessibilityInfo.getRecommendedTimeoutMillis.mockImplementation(
    async timeoutMs => timeoutMs,
  );
  jest.spyOn(console, 'error').mockReset();
  jest.spyOn(console, 'warn').mockReset();
});

afterEach(async () => {
  await quitApp();
  const warnings = console.warn.mock.calls.filter(
    ([message]) =>
      !DRAG_LIST_WARNINGS.some(prefix => String(message).startsWith(prefix)),
  );
  expect([...console.error.mock.calls, ...warnings]).toEqual([]);
});

/**
 * Runs the timers of the next durationMs. React commits when act ends, so each further round
 * runs the zero-delay timers that the previous commit started.
 */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** Calls action, which changes a fake or fires events, and lets its effects settle. */
export async function runAction(action) {
  await act(async () => {
    action();
  });
  await advanceTime();
}

function createDevice({ resources, settings, jobs }) {
  const fileSystem = createFakeFileSystem();
  const mediaStoreWriter = createFakeMediaStoreWriter(fileSystem, Platform.OS);
  const storage = createFakeStorage();
  if (settings) {
    storage.items.set('settings', JSON.stringify(settings));
  }
  jobs.forEach(job => {
    storage.items.set(`job:${job.id}`, serializeJob(job));
    if (job.galleryAssetId) {
      mediaStoreWriter.assets.set(job.galleryAssetId, { kind: job.kind });
    }
  });
  return {
    fileSystem,
    mediaStoreWriter,
    storage,
    httpClient: createFakeHttpClient(resources),
    flagSource: createFakeFlagSource(),
    downloader: createFakeDownloader(fileSystem, Platform.OS),
    transcoder: createFakeTranscoder(fileSystem),
    networkMonitor: createFakeNetworkMonitor(),
    appLifecycle: createFakeAppLifecycle(),
    notifier: createFakeNotifier(),
    backgroundExecution: createFakeBackgroundExecution(),
    shareReceiver: createFakeShareReceiver(),
    clipboard: createFakeClipboard(),
    systemLauncher: createFakeSystemLauncher(),
    haptics: { playEffect: jest.fn() },
    nativeTheme: { applyTheme: jest.fn() },
    appInfo: { version: '1.2.3', supportEmail: 'help@amberclip.example' },
  };
}

async function quitApp() {
  await cleanupAsync();
  await runningServices?.downloadService.stop();
  runningServices = null;
  jest.clearAllTimers();
}

/**
 * Starts the real pipeline and App over fakes, and resolves with the fakes and the services.
 * - resources: served by the HttpClient to the real lookup. Without it the lookup is a fake that
 *   knows CLIP, clips and the clip of each job.
 * - settings, jobs: the stored data.
 * - prepareDevice: receives the fakes before the launch.
 */
export async function launchApp({
  resources,
  clips = [],
  settings,
  jobs = [],
  prepareDevice,
} = {}) {
  const device = createDevice({ resources, settings, jobs });
  const knownClips = [CLIP, ...jobs.map(createClipFor), ...clips];
  const lookupServices = resources
    ? undefined
    : createFakeLookupServices(
        Object.fromEntries(knownClips.map(clip => [clip.sourceUrl, clip])),
        { thumbnails: THUMBNAILS },
      );
  knownClips.forEach(device.downloader.addClip);
  prepareDevice?.(device);

  const app = {
    player: createFakePlayer(),
    listJobs: () => app.downloadService.jobsStore.getState().jobs,
    listAssets: () => [...device.mediaStoreWriter.assets.values()],
    listTemporaryFiles: () =>
      [...device.fileSystem.files.keys()].filter(path =>
        path.startsWith('/data/jobs/'),
      ),
    /** Starts a new pipeline and App over the same device. */
    async relaunch() {
      await quitApp();
      runningServices = { ...device, ...startPipeline(device, lookupServices) };
      Object.assign(app, runningServices);
      render(<App services={runningServices} Player={app.player.Player} />);
      await advanceTime();
    },
  };
  await app.relaunch();
  return app;
}
