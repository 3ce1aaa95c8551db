import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createByteCopyTranscoder } from '../../../dev/byteCopyTranscoder';
import { createNodeDevice } from '../../../dev/node/nodeDevice';
import { startSampleServer } from '../../../dev/samples/sampleServer';
import { getOptionLabel } from '../../../src/domain/options';
import { startPipeline } from '../../../src/services/startPipeline';

function listNames(directory) {
  return existsSync(directory) ? readdirSync(directory) : [];
}

export async function waitUntil(isDone) {
  while (!isDone()) {
    await new Promise(resolve => setTimeout(resolve, 10));
  }
}

/** Gives each test the real services, over the Node stand-ins and a loopback server of its own. */
export function setUpPipeline({ usesFfmpeg }) {
  let directory;
  let pipeline;

  const harness = {
    getJob: jobId =>
      harness.service.jobsStore.getState().jobs.find(({ id }) => id === jobId),
    getProgress: jobId => harness.service.progressStore.getState()[jobId],
    getAssetPath: job => join(directory, 'gallery', job.galleryAssetId),
    listAssets: () => listNames(join(directory, 'gallery')),
    listJobDirectories: () =>
      listNames(join(harness.device.fileSystem.rootDirectory, 'jobs')),

    async launchPipeline() {
      pipeline = startPipeline(harness.device);
      harness.service = pipeline.downloadService;
      await pipeline.startup;
    },
    /** Clears the server's record of requests afterwards, so that it holds only the job's. */
    async lookUpClip(url) {
      const clip = await pipeline.lookupClient.lookup(url);
      harness.server.requests.length = 0;
      return clip;
    },
    async enqueueClip(clip, { label, ...fields } = {}) {
      const { id } = await harness.service.enqueueJob({
        clip,
        option: clip.options.find(
          option => !label || getOptionLabel(option) === label,
        ),
        title: clip.title,
        trimRange: null,
        audioLanguageId: null,
        ...fields,
      });
      return id;
    },
    /** Resolves once a transfer of url has written exactly byteCount bytes. */
    waitForBytes(url, byteCount) {
      const { downloader } = harness.device;
      const { downloadFile } = downloader;
      return new Promise(resolve => {
        downloader.downloadFile = request =>
          downloadFile({
            ...request,
            onProgress(receivedBytes) {
              request.onProgress(receivedBytes);
              if (request.url.startsWith(url) && receivedBytes === byteCount) {
                resolve();
              }
            },
          });
      });
    },
    /** Pauses a job of clip once byteCount bytes of url are on disk. */
    async startPausedJob(clip, url, byteCount) {
      harness.server.setFault(url, { stallAfterBytes: byteCount });
      const [, jobId] = await Promise.all([
        harness.waitForBytes(url, byteCount),
        harness.enqueueClip(clip),
      ]);
      harness.service.pauseJob(jobId);
      harness.server.setFault(url, null);
      return jobId;
    },
    async waitForOutcome(jobId) {
      await waitUntil(() => harness.getJob(jobId).completedAt !== null);
      return harness.getJob(jobId);
    },
    async downloadClip(clip, fields) {
      return harness.waitForOutcome(await harness.enqueueClip(clip, fields));
    },
  };

  beforeEach(async () => {
    directory = mkdtempSync(join(tmpdir(), 'amberclip-download-'));
    harness.server = await startSampleServer();
    harness.device = createNodeDevice({
      routing: {
        sampleOriginUrl: harness.server.originUrl,
        routesAllHosts: true,
      },
      dataDirectory: join(directory, 'data'),
      galleryDirectory: join(directory, 'gallery'),
    });
    if (!usesFfmpeg) {
      harness.device.transcoder = createByteCopyTranscoder(
        harness.device.fileSystem,
      );
    }
    await harness.launchPipeline();
  });

  afterEach(async () => {
    await harness.service.stop();
    await harness.server.close();
    jest.useRealTimers();
    rmSync(directory, { recursive: true });
  });

  return harness;
}
