import { createStore } from 'zustand/vanilla';
import { AppError } from '../../../src/domain/errors';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { createDownloadService } from '../../../src/services/download/createDownloadService';
import { createFakeAppLifecycle } from '../../fakes/fakeAppLifecycle';
import { createFakeBackgroundExecution } from '../../fakes/fakeBackgroundExecution';
import { createFakeDownloader } from '../../fakes/fakeDownloader';
import { createFakeFileSystem } from '../../fakes/fakeFileSystem';
import { createFakeMediaStoreWriter } from '../../fakes/fakeMediaStoreWriter';
import { createFakeNotifier } from '../../fakes/fakeNotifier';
import { createFakeStorage } from '../../fakes/fakeStorage';
import { createFakeTranscoder } from '../../fakes/fakeTranscoder';

export const PLATFORMS = ['android', 'ios'];

/** Runs every pending microtask, and the timers of the next durationMs. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function createPendingPromise() {
  return new Promise(() => {});
}

export function createRequest(clip, { optionId = 'video', ...fields } = {}) {
  return {
    clip,
    option: clip.options.find(({ id }) => id === optionId),
    title: clip.title,
    trimRange: null,
    audioLanguageId: null,
    ...fields,
  };
}

/** Once isAlive is false, every method of dependency does nothing and never settles. */
function bindToProcess(dependency, isAlive) {
  return new Proxy(dependency, {
    get(target, key) {
      const member = target[key];
      return typeof member === 'function' && key !== 'getState'
        ? (...args) => (isAlive() ? member(...args) : createPendingPromise())
        : member;
    },
  });
}

function createDependencies(platform, settings, clips) {
  const fileSystem = createFakeFileSystem();
  const lookups = [];
  return {
    fileSystem,
    downloader: createFakeDownloader(fileSystem, platform),
    transcoder: createFakeTranscoder(fileSystem),
    mediaStoreWriter: createFakeMediaStoreWriter(fileSystem, platform),
    storage: createFakeStorage(),
    appLifecycle: createFakeAppLifecycle(),
    notifier: createFakeNotifier(),
    backgroundExecution: createFakeBackgroundExecution(),
    settingsStore: createStore(() => ({ ...DEFAULT_SETTINGS, ...settings })),
    connectionStore: createStore(() => ({ connection: 'wifi' })),
    thumbnailClient: {
      fetchThumbnail: async () => ({ mimeType: 'image/png', base64: 'AAAA' }),
    },
    lookupClient: {
      lookups,
      async lookup(url, { bypassCache }) {
        lookups.push({ url, bypassCache });
        if (!clips.has(url)) {
          throw new AppError('link_unavailable', `No clip at ${url}.`);
        }
        return clips.get(url);
      },
    },
    playlistReader: {
      readSegments: async url =>
        [...clips.values()].find(clip => clip.playlists?.[url]).playlists[url],
    },
  };
}

/** Starts the real service over fakes and Jest's fake timers. */
export async function startHarness(platform = 'android', settings = {}) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.clearAllTimers();
  const clips = new Map();
  const dependencies = createDependencies(platform, settings, clips);
  const { fileSystem, downloader, mediaStoreWriter } = dependencies;
  let processId = 0;

  const harness = {
    ...dependencies,
    service: null,
    /** Called with each new service, before it starts. */
    onLaunch: () => {},

    async launchProcess() {
      const ownProcessId = processId;
      const isAlive = () => processId === ownProcessId;
      harness.service = createDownloadService(
        Object.fromEntries(
          Object.entries(dependencies).map(([name, dependency]) => [
            name,
            bindToProcess(dependency, isAlive),
          ]),
        ),
      );
      harness.onLaunch(harness.service);
      await harness.service.start();
      await advanceTime();
    },
    killProcess() {
      processId += 1;
      downloader.killProcess();
      // This only ends the dead process's subscriptions and timers.
      harness.service.stop();
    },
    restartProcess() {
      harness.killProcess();
      return harness.launchProcess();
    },

    /** Makes clip the answer to later lookups and requests. */
    publishClip(clip) {
      clips.set(clip.sourceUrl, clip);
      downloader.addClip(clip);
    },
    /** Resolves with the job's id, once the job has gone as far as it can without a timer. */
    async enqueueClip(clip, requestFields) {
      harness.publishClip(clip);
      const request = createRequest(clip, requestFields);
      const { id } = await harness.service.enqueueJob(request);
      await advanceTime();
      return id;
    },
    /** Calls a command of the service, then lets its effects settle. */
    async runCommand(name, argument) {
      harness.service[name](argument);
      await advanceTime();
    },
    async setConnection(connection) {
      dependencies.connectionStore.setState({ connection });
      await advanceTime();
    },
    async setSettings(changes) {
      dependencies.settingsStore.setState(changes);
      await advanceTime();
    },
    async holdAt(fraction) {
      downloader.holdAt(fraction);
      await advanceTime();
    },

    listJobs: () => harness.service.jobsStore.getState().jobs,
    getJob: jobId => harness.listJobs().find(({ id }) => id === jobId),
    getStates: jobIds => jobIds.map(jobId => harness.getJob(jobId)?.state),
    getProgress: jobId => harness.service.progressStore.getState()[jobId],
    getSavedContent: jobId =>
      mediaStoreWriter.assets.get(harness.getJob(jobId).galleryAssetId)
        ?.content,
    listAssetNames: () =>
      [...mediaStoreWriter.assets.values()].map(asset => asset.fileName),
    listTemporaryPaths: () =>
      [...fileSystem.directories, ...fileSystem.files.keys()].filter(path =>
        path.startsWith('/data/jobs/'),
      ),
  };
  await harness.launchProcess();
  return harness;
}
