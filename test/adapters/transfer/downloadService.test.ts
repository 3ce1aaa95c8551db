import { createStore } from 'zustand/vanilla';
import { createGeneratedContent } from '../../../dev/samples/content';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { createFakeAppLifecycle } from '../../fakes/fakeAppLifecycle';
import { createFakeBackgroundExecution } from '../../fakes/fakeBackgroundExecution';
import {
  createClipInfo,
  createFakeLookupServices,
  createMediaOption,
} from '../../fakes/fakeLookupClient';
import { createFakeMediaStoreWriter } from '../../fakes/fakeMediaStoreWriter';
import { createFakeNotifier } from '../../fakes/fakeNotifier';
import { createFakeStorage } from '../../fakes/fakeStorage';
import {
  bindToProcess,
  createFakePhone,
  IS_IOS,
  waitUntil,
} from './fakes/fakePhone';
import { createFileHandler } from './fakes/fakeServer';

const FILE_URL = 'https://media.example/clip.mp4';
const INTERRUPTION_BYTES = 1_200_000;

const setIntervalSpy = jest.spyOn(global, 'setInterval');

let phone;
let storage;
let gallery;
let app;
let video;
let clipsByUrl;

/** Starts the real download service over the real adapters. */
async function launchApp() {
  const appProcess = phone.launchProcess();
  const {
    createDownloadService,
  } = require('../../../src/services/download/createDownloadService');
  const {
    createByteCopyTranscoder,
  } = require('../../../dev/byteCopyTranscoder');
  const appLifecycle = createFakeAppLifecycle();
  const downloadService = createDownloadService({
    ...appProcess,
    ...createFakeLookupServices(clipsByUrl),
    appLifecycle,
    storage: bindToProcess(storage, appProcess.isAlive),
    mediaStoreWriter: gallery,
    transcoder: createByteCopyTranscoder(appProcess.fileSystem),
    notifier: createFakeNotifier(),
    backgroundExecution: createFakeBackgroundExecution(),
    settingsStore: createStore(() => DEFAULT_SETTINGS),
    connectionStore: createStore(() => ({ connection: 'wifi' })),
  });
  await downloadService.start();
  app = { downloadService, appLifecycle, kill: appProcess.kill };
}

/** A dead process runs no timers either. */
function killApp() {
  app.kill();
  setIntervalSpy.mock.results.forEach(({ value }) => clearInterval(value));
}

function getJob() {
  return app.downloadService.jobsStore.getState().jobs[0];
}

/** Resolves once the server has sent INTERRUPTION_BYTES of the job and then nothing more. */
async function startStalledJob(byteLength = 3_000_000) {
  const { readChunk } = createGeneratedContent(byteLength);
  video = Buffer.alloc(byteLength, readChunk(0, byteLength));
  phone.server.setHandler(FILE_URL, createFileHandler(video));
  const option = createMediaOption({
    streamUrl: FILE_URL,
    downloadBytes: byteLength,
  });
  const clip = createClipInfo({ sourceUrl: FILE_URL, options: [option] });
  clipsByUrl[FILE_URL] = clip;
  phone.server.allowBytes(INTERRUPTION_BYTES);
  await app.downloadService.enqueueJob({
    clip,
    option,
    title: 'Coast',
    trimRange: null,
    audioLanguageId: null,
  });
  await waitUntil(phone.server.isBlocked);
}

function waitForClosedConnections() {
  return waitUntil(() => phone.server.countConnections() === 0);
}

/** Lets the job finish. Resolves with the byte count that it requested from then on. */
async function finishJob() {
  const { server } = phone;
  const requestCount = server.requests.length;
  server.allowBytes(Infinity);
  await waitUntil(() => ['completed', 'failed'].includes(getJob().state));
  expect(getJob()).toMatchObject({ state: 'completed', errorCode: null });
  const assets = [...gallery.assets.values()];
  expect(assets.map(({ content }) => content.equals(video))).toEqual([true]);

  return server.requests
    .slice(requestCount)
    .map(({ range }) => range.match(/\d+/g).map(Number))
    .reduce((sum, [first, last]) => sum + last - first + 1, 0);
}

beforeEach(async () => {
  phone = createFakePhone();
  clipsByUrl = {};
  storage = createFakeStorage();
  gallery = createFakeMediaStoreWriter({
    getContent: path => phone.disk.files.get(path),
  });
  await launchApp();
});

afterEach(() => app.downloadService.stop());

test('requests only the missing bytes after a pause', async () => {
  await startStalledJob();
  app.downloadService.pauseJob(getJob().id);
  await waitForClosedConnections();

  app.downloadService.resumeJob(getJob().id);

  expect(await finishJob()).toBe(video.length - INTERRUPTION_BYTES);
});

test('keeps the bytes of a paused job across process death', async () => {
  await startStalledJob();
  app.downloadService.pauseJob(getJob().id);
  await app.downloadService.stop();
  killApp();
  await launchApp();

  app.downloadService.resumeJob(getJob().id);

  expect(await finishJob()).toBe(video.length - INTERRUPTION_BYTES);
});

test('retries only the missing bytes after a connection reset', async () => {
  await startStalledJob();

  phone.server.resetConnections();

  expect(await finishJob()).toBe(video.length - INTERRUPTION_BYTES);
});

test('adopts running transfers on iOS, and repeats them on Android, after process death', async () => {
  await startStalledJob();
  killApp();

  await launchApp();

  expect(await finishJob()).toBe(IS_IOS ? 0 : video.length);
});

test('submits every part on leaving the foreground on iOS, and adopts them at the next launch', async () => {
  await startStalledJob(32_000_000);
  app.appLifecycle.setForeground(false);
  await waitUntil(() => phone.server.countConnections() === (IS_IOS ? 32 : 16));
  killApp();
  phone.server.allowBytes(Infinity);
  await waitForClosedConnections();

  await launchApp();

  expect(await finishJob()).toBe(IS_IOS ? 0 : video.length);
});

test('leaves no file and no resume data after a cancellation', async () => {
  await startStalledJob();

  app.downloadService.cancelJob(getJob().id);

  await waitUntil(() => phone.disk.files.size === 0);
  expect(
    await phone.launchProcess().downloader.listDetachedTransfers(),
  ).toEqual([]);
});
