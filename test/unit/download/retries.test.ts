import { createStatusError } from '../../../src/domain/errors';
import {
  createFileClip,
  createStreamClip,
  getExpectedContent,
} from './clipFixtures';
import { advanceTime, PLATFORMS, startHarness } from './serviceHarness';

const SMALL_CLIP = createFileClip('a', { byteLength: 1000 });

describe.each(PLATFORMS)('on %s', platform => {
  async function startFaultyJob(fault, clip = SMALL_CLIP) {
    const harness = await startHarness(platform);
    harness.downloader.setFault(fault);
    return { harness, jobId: await harness.enqueueClip(clip) };
  }

  test.each([
    [{ isUnreachable: true }, 'network_error'],
    [{ status: 500 }, 'server_error'],
    [{ status: 503 }, 'server_error'],
  ])('%j retries after 2, 8 and 30 s, then fails', async (fault, errorCode) => {
    const requestTimesMs = [];
    const { harness, jobId } = await startFaultyJob(() => {
      requestTimesMs.push(Date.now());
      return fault;
    });

    await advanceTime(60_000);

    expect(requestTimesMs.map(timeMs => timeMs - requestTimesMs[0])).toEqual([
      0, 2000, 10_000, 40_000,
    ]);
    expect(harness.getJob(jobId)).toMatchObject({
      state: 'failed',
      errorCode,
      attempts: 0,
    });
  });

  test('progress shows when the next retry is due', async () => {
    const { harness, jobId } = await startFaultyJob({ status: 500 });
    const retryAtMs = Date.now() + 2000;

    await advanceTime(250);

    expect(harness.getProgress(jobId).retryAtMs).toBe(retryAtMs);
  });

  test.each([
    [404, 'link_unavailable'],
    [429, 'rate_limited'],
  ])(
    'status %i on a single connection fails at once',
    async (status, errorCode) => {
      const { harness, jobId } = await startFaultyJob({ status });

      expect(harness.getJob(jobId).errorCode).toBe(errorCode);
      expect(harness.downloader.requests).toHaveLength(1);
    },
  );

  test('a 403 on every connection fails after one fresh lookup', async () => {
    const { harness, jobId } = await startFaultyJob(
      { status: 403 },
      createFileClip('a'),
    );

    expect(harness.getJob(jobId).errorCode).toBe('not_public');
    expect(harness.lookupClient.lookups).toHaveLength(2);
  });

  test.each([401, 403, 410])(
    'a URL that expires with status %i is looked up again',
    async status => {
      const harness = await startHarness(platform);
      harness.downloader.setFault(({ url }, requestIndex) => {
        if (requestIndex < 20 || !url.endsWith('sig=1')) {
          return null;
        }
        harness.publishClip(
          createFileClip('a', { byteLength: 62e6, query: '?sig=2' }),
        );
        return { status };
      });

      const clip = createFileClip('a', { byteLength: 62e6, query: '?sig=1' });
      const jobId = await harness.enqueueClip(clip);

      expect(harness.getSavedContent(jobId)).toEqual(getExpectedContent(clip));
      expect(harness.downloader.sentBytes).toBe(62e6);
    },
  );

  test('an expired playlist URL of a cached clip is looked up again', async () => {
    const harness = await startHarness(platform);
    jest
      .spyOn(harness.playlistReader, 'readSegments')
      .mockRejectedValueOnce(createStatusError(403));

    const jobId = await harness.enqueueClip(createStreamClip('a'));

    expect(harness.getJob(jobId).state).toBe('completed');
    expect(harness.lookupClient.lookups.at(-1).bypassCache).toBe(true);
  });

  test('new bytes reset the retry count', async () => {
    const { harness, jobId } = await startFaultyJob(
      (_request, requestIndex) => ({
        // iOS counts from the start of the transfer that it continues.
        closeAfterBytes: platform === 'ios' ? 100 * (requestIndex + 1) : 100,
      }),
    );

    await advanceTime(9 * 2000);

    expect(harness.getSavedContent(jobId)).toEqual(
      getExpectedContent(SMALL_CLIP),
    );
  });

  test('bytes that are downloaded again do not reset the retry count', async () => {
    const { harness, jobId } = await startFaultyJob(
      { closeAfterBytes: 600 },
      createFileClip('a', { byteLength: 1000, acceptsRanges: false }),
    );

    await advanceTime(40_000);

    expect(harness.getJob(jobId).errorCode).toBe('network_error');
  });

  test('a failed segment does not hold back the others', async () => {
    const { harness } = await startFaultyJob(
      ({ url }) => (url.endsWith('/3.ts') ? { status: 500 } : null),
      createStreamClip('a', { segmentCount: 40 }),
    );

    expect(harness.downloader.requests).toHaveLength(40);
  });

  test('a transfer that receives nothing for 30 s is retried', async () => {
    const { harness, jobId } = await startFaultyJob({ stallAfterBytes: 990 });
    harness.downloader.setFault(null);

    await advanceTime(29_000);
    expect(harness.downloader.countOpenTransfers()).toBe(1);

    await advanceTime(4000);
    expect(harness.getSavedContent(jobId)).toEqual(
      getExpectedContent(SMALL_CLIP),
    );
  });

  test('time spent suspended is not a stall', async () => {
    const { harness } = await startFaultyJob({ stallAfterBytes: 990 });

    jest.setSystemTime(Date.now() + 3_600_000);
    await advanceTime(5000);

    expect(harness.downloader.requests).toHaveLength(1);
    expect(harness.downloader.countOpenTransfers()).toBe(1);
  });

  async function startOfflineJob() {
    const harness = await startHarness(platform, { wifiOnly: true });
    await harness.holdAt(0.4);
    const jobId = await harness.enqueueClip(createFileClip('a'));
    harness.downloader.cutNetwork();
    await harness.setConnection('offline');
    return { harness, jobId };
  }

  test('a job that goes offline stays downloading until its retries end', async () => {
    const { harness, jobId } = await startOfflineJob();

    await advanceTime(39_000);
    expect(harness.getJob(jobId).state).toBe('downloading');

    await advanceTime(1000);
    expect(harness.getJob(jobId).state).toBe('failed');
  });

  test('Retry counts an attempt and keeps the bytes', async () => {
    const { harness, jobId } = await startOfflineJob();
    await advanceTime(40_000);

    harness.downloader.setFault(null);
    await harness.holdAt(null);
    await harness.setConnection('wifi');
    await harness.runCommand('retryJob', jobId);

    expect(harness.getJob(jobId)).toMatchObject({
      state: 'completed',
      attempts: 1,
      errorCode: null,
    });
    expect(harness.downloader.sentBytes).toBe(10e6);
  });

  test('Pause ends the wait for a retry', async () => {
    const { harness, jobId } = await startFaultyJob({ status: 500 });

    await harness.runCommand('pauseJob', jobId);
    await advanceTime(60_000);

    expect(harness.getJob(jobId).state).toBe('paused');
    expect(harness.downloader.requests).toHaveLength(1);
  });
});
