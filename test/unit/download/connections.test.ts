import {
  createFileClip,
  createStreamClip,
  getExpectedContent,
} from './clipFixtures';
import {
  advanceTime,
  createPendingPromise,
  PLATFORMS,
  startHarness,
} from './serviceHarness';

const LARGE_CLIP = createFileClip('a', { byteLength: 62e6 });

describe('parts', () => {
  test.each([
    [1e6, 1],
    [5e6, 5],
    [20e6, 16],
    [62e6, 48],
    [1e9, 176],
  ])(
    'a file of %i bytes takes %i requests',
    async (byteLength, requestCount) => {
      const harness = await startHarness();

      await harness.enqueueClip(createFileClip('a', { byteLength }));

      expect(harness.downloader.requests).toHaveLength(requestCount);
    },
  );

  async function listPartLengths() {
    const harness = await startHarness();
    await harness.enqueueClip(LARGE_CLIP);
    return harness.downloader.requests.map(({ range }) => {
      const [first, last] = range.match(/\d+/g).map(Number);
      return last - first + 1;
    });
  }

  test('the parts of the first round have different lengths', async () => {
    const partLengths = await listPartLengths();

    expect(new Set(partLengths.slice(0, 16)).size).toBe(16);
  });

  test('each connection gets the same total', async () => {
    const partLengths = await listPartLengths();

    const totals = partLengths
      .slice(0, 16)
      .map(
        (length, index) =>
          length + partLengths[index + 16] + partLengths[index + 32],
      );

    expect(Math.max(...totals) - Math.min(...totals)).toBeLessThan(10);
  });

  test('a small file needs no join', async () => {
    const harness = await startHarness();
    const joinFiles = jest.spyOn(harness.fileSystem, 'joinFiles');

    await harness.enqueueClip(createFileClip('a', { byteLength: 1e6 }));

    expect(joinFiles).not.toHaveBeenCalled();
  });

  test('a ranged request is conditional and uncompressed', async () => {
    const harness = await startHarness();

    await harness.enqueueClip(createFileClip('a'));

    expect(harness.downloader.requests[0].headers).toEqual({
      Range: 'bytes=0-999999',
      'If-Range': '"v1"',
      'Accept-Encoding': 'identity',
    });
  });

  test.each([
    [{ etag: '"v2"' }, 'another ETag'],
    [{ 'content-range': 'bytes 0-999999/20000000' }, 'another length'],
    [{ 'content-encoding': 'gzip' }, 'an encoding'],
  ])('a 206 with %j leads to one unranged request', async headers => {
    const harness = await startHarness();
    harness.downloader.setFault(({ range }) => range && { headers });
    const clip = createFileClip('a');

    const jobId = await harness.enqueueClip(clip);

    expect(harness.downloader.requests.at(-1).range).toBeUndefined();
    expect(harness.getSavedContent(jobId)).toEqual(getExpectedContent(clip));
  });

  test('a 206 without the Last-Modified validator is accepted', async () => {
    const harness = await startHarness();
    harness.downloader.setFault({ headers: { etag: 'W/"weak"' } });

    await harness.enqueueClip(
      createFileClip('a', { validator: 'Sun, 03 Jan 2027 10:00:00 GMT' }),
    );

    expect(harness.downloader.requests).toHaveLength(10);
  });

  test('the Content-Length of an encoded segment is ignored', async () => {
    const harness = await startHarness();
    harness.downloader.setFault({
      headers: { 'content-encoding': 'gzip', 'content-length': '70' },
    });
    const clip = createStreamClip('a');

    const jobId = await harness.enqueueClip(clip);

    expect(harness.getSavedContent(jobId)).toEqual(getExpectedContent(clip));
  });
});

describe.each(PLATFORMS)('connections on %s', platform => {
  async function startTwoJobs() {
    const harness = await startHarness(platform);
    await harness.holdAt(0.01);
    const firstJobId = await harness.enqueueClip(LARGE_CLIP);
    harness.downloader.requests.length = 0;
    await harness.enqueueClip(createFileClip('b', { byteLength: 62e6 }));
    return { harness, firstJobId };
  }

  test('a second job on the host gets half of the 16 at once', async () => {
    const { harness } = await startTwoJobs();

    expect(harness.downloader.countOpenTransfers()).toBe(16);
    expect(harness.downloader.requests).toHaveLength(8);
  });

  test('a job that gives up connections loses no bytes', async () => {
    const { harness, firstJobId } = await startTwoJobs();

    await harness.holdAt(null);

    expect(harness.getSavedContent(firstJobId)).toEqual(
      getExpectedContent(LARGE_CLIP),
    );
    expect(harness.downloader.sentBytes).toBe(124e6);
  });

  test.each([403, 429, 503])(
    'status %i on additional connections is not a failure',
    async status => {
      const harness = await startHarness(platform);
      const { downloader } = harness;
      downloader.setFault(() =>
        downloader.countOpenTransfers() >= 2 ? { status } : null,
      );

      const jobId = await harness.enqueueClip(LARGE_CLIP);

      expect(harness.getSavedContent(jobId)).toEqual(
        getExpectedContent(LARGE_CLIP),
      );
      expect(harness.lookupClient.lookups).toHaveLength(1);
    },
  );
});

describe('the background', () => {
  async function leaveForeground(platform, settings) {
    const harness = await startHarness(platform, settings);
    await harness.holdAt(0.01);
    const jobId = await harness.enqueueClip(LARGE_CLIP);
    harness.appLifecycle.setForeground(false);
    await advanceTime();
    return { harness, jobId };
  }

  test.each([
    ['android', 16],
    ['ios', 48],
  ])('on %s, %i of 48 parts are submitted', async (platform, partCount) => {
    const { harness } = await leaveForeground(platform);

    expect(harness.downloader.countOpenTransfers()).toBe(partCount);
  });

  test('iOS also submits the parts that waited for a connection', async () => {
    const harness = await startHarness('ios');
    await harness.holdAt(0.01);
    await harness.enqueueClip(LARGE_CLIP);
    await harness.enqueueClip(createFileClip('b', { byteLength: 62e6 }));

    harness.appLifecycle.setForeground(false);
    await advanceTime();

    expect(harness.downloader.countOpenTransfers()).toBe(96);
  });

  test('Wi-Fi only is part of every request', async () => {
    const { harness } = await leaveForeground('ios', { wifiOnly: true });

    const values = harness.downloader.requests.map(
      request => request.allowsMobileData,
    );
    expect(new Set(values)).toEqual(new Set([false]));
  });

  test('turning Wi-Fi only on submits the open iOS transfers again', async () => {
    const { harness } = await leaveForeground('ios');
    harness.downloader.requests.length = 0;

    await harness.setSettings({ wifiOnly: true });

    const values = harness.downloader.requests.map(
      request => request.allowsMobileData,
    );
    expect(values).toEqual(Array(48).fill(false));
  });

  test('all detached transfers are adopted at once in the foreground', async () => {
    const { harness } = await leaveForeground('ios');
    harness.killProcess();
    harness.appLifecycle.setForeground(true);
    harness.downloader.downloadFile = jest.fn(createPendingPromise);

    await harness.launchProcess();

    expect(harness.downloader.downloadFile).toHaveBeenCalledTimes(48);
  });

  test('the bytes of detached transfers count toward the required space', async () => {
    const { harness, jobId } = await leaveForeground('ios');
    harness.fileSystem.capacityBytes = 125e6;

    await harness.restartProcess();

    expect(harness.getJob(jobId).state).toBe('completed');
  });

  test('an iOS transfer does not stall in the background', async () => {
    const { harness } = await leaveForeground('ios');

    await advanceTime(120_000);

    expect(harness.downloader.requests).toHaveLength(48);
  });

  test('transfers that iOS finished after process death are adopted, not repeated', async () => {
    const { harness, jobId } = await leaveForeground('ios');

    await harness.restartProcess();

    expect(harness.getSavedContent(jobId)).toEqual(
      getExpectedContent(LARGE_CLIP),
    );
    expect(harness.downloader.requests).toHaveLength(48);
  });

  test('the detached transfers of a job that no longer exists are discarded', async () => {
    const { harness } = await leaveForeground('ios');

    harness.storage.items.clear();
    await harness.restartProcess();

    expect(await harness.downloader.listDetachedTransfers()).toEqual([]);
  });
});
