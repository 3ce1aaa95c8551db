import { AppError } from '../../../src/domain/errors';
import {
  createFileClip,
  createStreamClip,
  getExpectedContent,
} from './clipFixtures';
import { createPendingPromise, startHarness } from './serviceHarness';

const CLIP = createFileClip('Harbour');

describe('saving', () => {
  test('a completed job records its asset, size and duration', async () => {
    const harness = await startHarness();

    const jobId = await harness.enqueueClip(CLIP);

    const job = harness.getJob(jobId);
    expect(job).toMatchObject({
      state: 'completed',
      bytesTotal: 10e6,
      durationSec: 60,
      tempPath: null,
    });
    expect(
      harness.mediaStoreWriter.assets.get(job.galleryAssetId),
    ).toMatchObject({
      fileName: 'Harbour (720p MP4).mp4',
      album: 'Saved videos',
    });
  });

  test('audio goes to the audio collection', async () => {
    const harness = await startHarness();

    await harness.enqueueClip(CLIP, { optionId: 'mp3' });

    expect([...harness.mediaStoreWriter.assets.values()]).toMatchObject([
      { kind: 'audio', fileName: 'Harbour (MP3).mp3' },
    ]);
  });

  test('concurrent and later jobs with one title get numbered names', async () => {
    const harness = await startHarness();
    await harness.holdAt(0.4);
    await harness.enqueueClip(CLIP);
    await harness.enqueueClip(CLIP);
    await harness.enqueueClip(CLIP);

    await harness.holdAt(null);

    expect(harness.listAssetNames().sort()).toEqual([
      'Harbour (720p MP4) (2).mp4',
      'Harbour (720p MP4) (3).mp4',
      'Harbour (720p MP4).mp4',
    ]);
  });

  test('removing a history entry keeps its asset and removes its thumbnail', async () => {
    const harness = await startHarness();
    const jobId = await harness.enqueueClip(CLIP);

    await harness.runCommand('removeFromHistory', [jobId]);

    expect(harness.mediaStoreWriter.assets.size).toBe(1);
    expect(harness.fileSystem.files.size).toBe(0);
    expect(harness.storage.items.size).toBe(0);
  });
});

describe('a refused permission', () => {
  async function startRefusedJob() {
    const harness = await startHarness();
    harness.mediaStoreWriter.isPermissionGranted = false;
    const jobId = await harness.enqueueClip(CLIP);
    harness.mediaStoreWriter.isPermissionGranted = true;
    return { harness, jobId };
  }

  test('fails the job', async () => {
    const { harness, jobId } = await startRefusedJob();

    expect(harness.getJob(jobId).errorCode).toBe('no_gallery_permission');
  });

  test('keeps the file, so Retry needs no network', async () => {
    const { harness, jobId } = await startRefusedJob();
    await harness.setConnection('offline');
    await harness.restartProcess();

    await harness.runCommand('retryJob', jobId);

    expect(harness.getSavedContent(jobId)).toEqual(getExpectedContent(CLIP));
    expect(harness.lookupClient.lookups).toHaveLength(1);
  });

  test('does not let Retry claim the asset of another job', async () => {
    const { harness, jobId } = await startRefusedJob();
    await harness.enqueueClip(createFileClip('b'), { title: 'Harbour' });

    await harness.runCommand('retryJob', jobId);

    expect(harness.getSavedContent(jobId)).toEqual(getExpectedContent(CLIP));
  });

  test('does not lead to a download over mobile data when the file is lost', async () => {
    const { harness, jobId } = await startRefusedJob();
    await harness.fileSystem.removePath('/data/jobs');
    await harness.setSettings({ wifiOnly: true });
    await harness.setConnection('mobile');

    await harness.runCommand('retryJob', jobId);

    expect(harness.getJob(jobId).state).toBe('queued');
    expect(harness.lookupClient.lookups).toHaveLength(1);
  });

  test('leaves no file once the job is removed from history', async () => {
    const { harness, jobId } = await startRefusedJob();

    await harness.runCommand('removeFromHistory', [jobId]);

    expect(harness.listTemporaryPaths()).toEqual([]);
  });
});

describe('a crash while saving', () => {
  async function crashAt(hookName) {
    const harness = await startHarness('android', { maxParallel: 1 });
    jest
      .spyOn(harness.mediaStoreWriter, hookName)
      .mockImplementationOnce(createPendingPromise);
    return { harness, jobId: await harness.enqueueClip(CLIP) };
  }

  test.each(['beforeSave', 'afterSave'])(
    'at %s leads to exactly one copy',
    async hookName => {
      const { harness, jobId } = await crashAt(hookName);

      await harness.restartProcess();

      expect(harness.getSavedContent(jobId)).toEqual(getExpectedContent(CLIP));
      expect(harness.listAssetNames()).toEqual(['Harbour (720p MP4).mp4']);
    },
  );

  test('does not claim the asset that another job saves first', async () => {
    const { harness, jobId } = await crashAt('beforeSave');
    const otherJobId = await harness.enqueueClip(createFileClip('b'), {
      title: 'Harbour',
    });
    await harness.runCommand('reorderJobs', [otherJobId, jobId]);

    await harness.restartProcess();

    expect(harness.getSavedContent(jobId)).toEqual(getExpectedContent(CLIP));
  });
});

describe('storage space', () => {
  test('less than twice the download fails before any request', async () => {
    const harness = await startHarness();
    harness.fileSystem.capacityBytes = 19e6;

    const jobId = await harness.enqueueClip(CLIP, { optionId: 'mp3' });

    expect(harness.getJob(jobId).errorCode).toBe('not_enough_storage');
    expect(harness.downloader.requests).toEqual([]);
  });

  test.each([
    ['a transfer', 6e6],
    ['the join', 15e6],
  ])(
    'a disk that fills during %s fails the job, which Retry completes',
    async (_stage, capacityBytes) => {
      const harness = await startHarness();
      await harness.holdAt(0.4);
      const jobId = await harness.enqueueClip(CLIP);

      harness.fileSystem.capacityBytes = capacityBytes;
      await harness.holdAt(null);
      expect(harness.getJob(jobId).errorCode).toBe('not_enough_storage');

      harness.fileSystem.capacityBytes = 21e6;
      await harness.runCommand('retryJob', jobId);
      expect(harness.getSavedContent(jobId)).toEqual(getExpectedContent(CLIP));
    },
  );

  test('peak use is twice the download', async () => {
    const harness = await startHarness();

    await harness.enqueueClip(CLIP, { optionId: 'mp3' });

    expect(harness.fileSystem.peakBytes / 10e6).toBeCloseTo(2);
  });

  test('only the finished file exists during the gallery write', async () => {
    const harness = await startHarness();
    harness.mediaStoreWriter.beforeSave = createPendingPromise;

    await harness.enqueueClip(createStreamClip('a'));

    expect(harness.fileSystem.files.size).toBe(1);
  });
});

describe('a rejected file', () => {
  test.each([
    ['invalid_media', 20e6],
    ['processing_failed', 10e6],
  ])(
    'after %s and Retry, %i bytes have been downloaded',
    async (errorCode, sentBytes) => {
      const harness = await startHarness();
      harness.transcoder.error = new AppError(errorCode, 'Scripted.');
      const jobId = await harness.enqueueClip(CLIP, { optionId: 'mp3' });
      expect(harness.getJob(jobId).errorCode).toBe(errorCode);
      expect(harness.listAssetNames()).toEqual([]);

      harness.transcoder.error = null;
      await harness.runCommand('retryJob', jobId);
      expect(harness.downloader.sentBytes).toBe(sentBytes);
    },
  );
});
