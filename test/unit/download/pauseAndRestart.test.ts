import {
  createFileClip,
  createStreamClip,
  getExpectedContent,
} from './clipFixtures';
import { advanceTime, PLATFORMS, startHarness } from './serviceHarness';

const CLIP_CASES = [
  ['a small file', createFileClip('a', { byteLength: 1000 }), 1000],
  ['a large file', createFileClip('a', { byteLength: 62e6 }), 62e6],
  ['a stream', createStreamClip('a'), 500_000],
];

describe.each(PLATFORMS)('on %s', platform => {
  async function startHeldJob(clip = createFileClip('a')) {
    const harness = await startHarness(platform);
    await harness.holdAt(0.4);
    return { harness, jobId: await harness.enqueueClip(clip) };
  }

  async function startPausedJob(clip) {
    const { harness, jobId } = await startHeldJob(clip);
    await harness.runCommand('pauseJob', jobId);
    harness.downloader.requests.length = 0;
    return { harness, jobId };
  }

  async function resumeToEnd(harness, jobId) {
    await harness.holdAt(null);
    await harness.runCommand('resumeJob', jobId);
  }

  describe.each(CLIP_CASES)('%s', (_name, clip, byteLength) => {
    test('shows its bytes while paused at 40%', async () => {
      const { harness, jobId } = await startPausedJob(clip);

      expect(harness.getJob(jobId)).toMatchObject({
        state: 'paused',
        bytesDone: byteLength * 0.4,
        bytesTotal: byteLength,
      });
      expect(harness.downloader.countOpenTransfers()).toBe(0);
    });

    test('continues from 40% with range requests', async () => {
      const { harness, jobId } = await startPausedJob(clip);

      await harness.runCommand('resumeJob', jobId);
      await advanceTime(250);

      expect(harness.getProgress(jobId).bytesDone).toBe(byteLength * 0.4);
      expect(harness.downloader.requests[0].range).toMatch(/^bytes=[1-9]/);
    });

    test('downloads no byte twice across a pause', async () => {
      const { harness, jobId } = await startPausedJob(clip);

      await resumeToEnd(harness, jobId);

      expect(harness.getSavedContent(jobId)).toEqual(getExpectedContent(clip));
      expect(harness.downloader.sentBytes).toBe(byteLength);
    });

    test('completes after process death', async () => {
      const { harness, jobId } = await startHeldJob(clip);

      await harness.restartProcess();
      await harness.holdAt(null);

      expect(harness.getSavedContent(jobId)).toEqual(getExpectedContent(clip));
      expect(harness.listTemporaryPaths()).toEqual([]);
    });
  });

  test('a paused job is still paused after a restart, with its bytes', async () => {
    const { harness, jobId } = await startPausedJob();

    await harness.restartProcess();
    expect(harness.getJob(jobId)).toMatchObject({
      state: 'paused',
      bytesDone: 4e6,
    });

    await resumeToEnd(harness, jobId);
    expect(harness.downloader.sentBytes).toBe(10e6);
  });

  test('Resume repeats the lookup without the cache', async () => {
    const { harness, jobId } = await startPausedJob();

    await resumeToEnd(harness, jobId);

    const { lookups } = harness.lookupClient;
    expect(lookups.map(lookup => lookup.bypassCache)).toEqual([false, true]);
  });

  test('a stream keeps its segments when their signatures change', async () => {
    const { harness, jobId } = await startPausedJob(
      createStreamClip('a', { query: '?sig=1' }),
    );

    harness.publishClip(createStreamClip('a', { query: '?sig=2' }));
    await resumeToEnd(harness, jobId);

    expect(harness.getJob(jobId).state).toBe('completed');
    expect(harness.downloader.sentBytes).toBe(500_000);
  });

  test.each([
    ['file', createFileClip('a'), createFileClip('a', { validator: '"v2"' })],
    [
      'stream',
      createStreamClip('a'),
      createStreamClip('b', {
        sourceUrl: 'https://page.example/a',
        segmentCount: 6,
      }),
    ],
  ])(
    'a %s that changes during a pause is not mixed',
    async (_name, clip, changedClip) => {
      const { harness, jobId } = await startPausedJob(clip);

      harness.publishClip(changedClip);
      await resumeToEnd(harness, jobId);

      expect(harness.getSavedContent(jobId)).toEqual(
        getExpectedContent(changedClip),
      );
    },
  );

  test('a file without range support restarts after a pause', async () => {
    const clip = createFileClip('a', { acceptsRanges: false });
    const { harness, jobId } = await startPausedJob(clip);

    await resumeToEnd(harness, jobId);

    expect(harness.downloader.requests).toMatchObject([{ range: undefined }]);
    expect(harness.getSavedContent(jobId)).toEqual(getExpectedContent(clip));
  });

  test('Resume fails when the option is gone', async () => {
    const { harness, jobId } = await startPausedJob();

    harness.publishClip({ ...createFileClip('a'), options: [] });
    await resumeToEnd(harness, jobId);

    expect(harness.getJob(jobId).errorCode).toBe('option_unavailable');
  });

  test('rapid pauses and resumes save one correct file', async () => {
    const clip = createFileClip('a');
    const { harness, jobId } = await startHeldJob(clip);

    for (let tapIndex = 0; tapIndex < 20; tapIndex += 1) {
      harness.service.pauseJob(jobId);
      harness.service.resumeJob(jobId);
      await Promise.resolve();
    }
    await harness.holdAt(null);

    expect(harness.getSavedContent(jobId)).toEqual(getExpectedContent(clip));
    expect(harness.mediaStoreWriter.assets.size).toBe(1);
  });

  test('a job whose bytes are all on disk makes no request after a restart', async () => {
    const harness = await startHarness(platform);
    const releaseTranscoder = harness.transcoder.holdAt(0.5);
    const jobId = await harness.enqueueClip(createStreamClip('a'));

    harness.killProcess();
    releaseTranscoder();
    await harness.launchProcess();

    expect(harness.getJob(jobId).state).toBe('completed');
    expect(harness.lookupClient.lookups).toHaveLength(1);
    expect(harness.downloader.requests).toHaveLength(5);
  });

  test('Cancel removes the job, its record and its files', async () => {
    const { harness, jobId } = await startHeldJob(
      createFileClip('a', { thumbnailUrl: 'https://cdn.example/a.png' }),
    );

    await harness.runCommand('cancelJob', jobId);

    expect(harness.listJobs()).toEqual([]);
    expect(harness.storage.items.size).toBe(0);
    expect(harness.fileSystem.files.size).toBe(0);
  });

  test('stop interrupts a job without changing its stored state', async () => {
    const { harness, jobId } = await startHeldJob();

    await harness.service.stop();

    const record = JSON.parse(harness.storage.items.get(`job:${jobId}`));
    expect(record.job.state).toBe('downloading');
    expect(harness.downloader.countOpenTransfers()).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
  });
});
