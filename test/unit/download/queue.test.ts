import { createFileClip } from './clipFixtures';
import { advanceTime, createRequest, startHarness } from './serviceHarness';

async function startQueue(jobCount, settings) {
  const harness = await startHarness('android', settings);
  await harness.holdAt(0.4);
  const jobIds = [];
  for (let index = 0; index < jobCount; index += 1) {
    jobIds.push(await harness.enqueueClip(createFileClip(`clip${index}`)));
  }
  return { harness, jobIds };
}

describe('scheduling', () => {
  test('runs the first maxParallel jobs', async () => {
    const { harness, jobIds } = await startQueue(3, { maxParallel: 2 });

    expect(harness.getStates(jobIds)).toEqual([
      'downloading',
      'downloading',
      'queued',
    ]);
  });

  test.each([
    [3, ['downloading', 'downloading', 'downloading']],
    [1, ['downloading', 'queued', 'queued']],
  ])('maxParallel %i takes effect at once', async (maxParallel, states) => {
    const { harness, jobIds } = await startQueue(3, { maxParallel: 2 });

    await harness.setSettings({ maxParallel });

    expect(harness.getStates(jobIds)).toEqual(states);
  });

  test('Resume returns a job to the queue when no slot is free', async () => {
    const { harness, jobIds } = await startQueue(2, { maxParallel: 1 });

    await harness.runCommand('pauseJob', jobIds[0]);
    await harness.runCommand('resumeJob', jobIds[0]);

    expect(harness.getStates(jobIds)).toEqual(['queued', 'downloading']);
  });

  test('Pause all starts no queued job', async () => {
    const { harness, jobIds } = await startQueue(2, { maxParallel: 1 });

    await harness.runCommand('pauseAll');

    expect(harness.getStates(jobIds)).toEqual(['paused', 'paused']);
    expect(harness.lookupClient.lookups).toHaveLength(1);
  });

  test.each(['resumeJob', 'retryJob'])(
    '%s leaves a running job alone',
    async command => {
      const { harness, jobIds } = await startQueue(1);
      const jobs = harness.listJobs();

      await harness.runCommand(command, jobIds[0]);
      await harness.runCommand(command, 'unknown');

      expect(harness.listJobs()).toBe(jobs);
    },
  );

  test('removeFromHistory leaves an unfinished job alone', async () => {
    const { harness, jobIds } = await startQueue(1);

    await harness.runCommand('removeFromHistory', jobIds);

    expect(harness.getStates(jobIds)).toEqual(['downloading']);
  });
});

describe('reordering', () => {
  test('a job dragged above the running one does not interrupt it', async () => {
    const { harness, jobIds } = await startQueue(3, { maxParallel: 1 });

    await harness.runCommand('reorderJobs', [jobIds[2], jobIds[0], jobIds[1]]);

    expect(jobIds.map(jobId => harness.getJob(jobId).position)).toEqual([
      1, 2, 0,
    ]);
    expect(harness.getStates(jobIds)).toEqual([
      'downloading',
      'queued',
      'queued',
    ]);
  });

  test('the job dragged to the top starts next', async () => {
    const { harness, jobIds } = await startQueue(3, { maxParallel: 1 });

    await harness.runCommand('reorderJobs', [jobIds[2], jobIds[0], jobIds[1]]);
    await harness.holdAt(null);

    expect(harness.listAssetNames()).toEqual(
      [0, 2, 1].map(index => `clip${index} (720p MP4).mp4`),
    );
  });

  test('concurrent enqueues get ascending positions', async () => {
    const harness = await startHarness();
    const request = createRequest(createFileClip('a'));

    const jobs = await Promise.all(
      [1, 2, 3].map(() => harness.service.enqueueJob(request)),
    );

    expect(jobs.map(job => job.position)).toEqual([0, 1, 2]);
  });
});

describe('network', () => {
  test('with Wi-Fi only, mobile data returns a job to the queue with its bytes', async () => {
    const { harness, jobIds } = await startQueue(1, { wifiOnly: true });

    await harness.setConnection('mobile');

    expect(harness.getJob(jobIds[0])).toMatchObject({
      state: 'queued',
      bytesDone: 4e6,
    });
    expect(harness.downloader.countOpenTransfers()).toBe(0);
  });

  test('turning Wi-Fi only off starts a waiting job', async () => {
    const { harness, jobIds } = await startQueue(1, { wifiOnly: true });
    await harness.setConnection('mobile');

    await harness.setSettings({ wifiOnly: false });

    expect(harness.getStates(jobIds)).toEqual(['downloading']);
  });

  test('a job queued offline starts with the connection', async () => {
    const harness = await startHarness();
    await harness.setConnection('offline');
    const jobId = await harness.enqueueClip(createFileClip('a'));
    expect(harness.getJob(jobId).state).toBe('queued');

    await harness.setConnection('mobile');
    expect(harness.getJob(jobId).state).toBe('completed');
  });
});

describe('duplicates', () => {
  const clip = createFileClip('a', {
    audioLanguages: [{ id: 'en' }, { id: 'fr' }],
  });

  test.each([
    [{}, true],
    [{ title: 'Another title' }, true],
    [{ audioLanguageId: 'en' }, true],
    [{ audioLanguageId: 'fr' }, false],
    [{ optionId: 'mp3' }, false],
    [{ trimRange: { startSec: 0, endSec: 5 } }, false],
  ])('a request with %j is a duplicate: %s', async (fields, isDuplicate) => {
    const harness = await startHarness();
    await harness.enqueueClip(clip);

    const duplicate = harness.service.findDuplicate(
      createRequest(clip, fields),
    );

    expect(duplicate !== null).toBe(isDuplicate);
  });

  test('an unfinished duplicate is preferred to a completed one', async () => {
    const harness = await startHarness();
    await harness.enqueueClip(clip);
    await harness.setConnection('offline');
    const jobId = await harness.enqueueClip(clip);

    expect(harness.service.findDuplicate(createRequest(clip)).id).toBe(jobId);
  });

  test('a failed job is not a duplicate', async () => {
    const harness = await startHarness();
    harness.downloader.setFault({ status: 404 });
    await harness.enqueueClip(clip);

    expect(harness.service.findDuplicate(createRequest(clip))).toBeNull();
  });
});

describe('progress', () => {
  async function streamProgress(harness) {
    for (let step = 1; step <= 100; step += 1) {
      harness.downloader.holdAt(0.4 + step / 200);
      await advanceTime(20);
    }
  }

  test('changes at most four times a second', async () => {
    const { harness } = await startQueue(1);
    const listener = jest.fn();
    harness.service.progressStore.subscribe(listener);

    await streamProgress(harness);

    expect(listener).toHaveBeenCalledTimes(8);
  });

  test('changes neither the jobs nor the storage', async () => {
    const { harness } = await startQueue(1);
    const jobs = harness.listJobs();
    const setItem = jest.spyOn(harness.storage, 'setItem');

    await streamProgress(harness);

    expect(harness.listJobs()).toBe(jobs);
    expect(setItem).not.toHaveBeenCalled();
  });

  test('keeps the identity of an unchanged entry', async () => {
    const { harness, jobIds } = await startQueue(1);
    await advanceTime(5000);
    const progress = harness.getProgress(jobIds[0]);

    await harness.enqueueClip(createFileClip('b', { byteLength: 1000 }));
    await advanceTime(1000);

    expect(harness.getProgress(jobIds[0])).toBe(progress);
  });

  test('reports the recent speed', async () => {
    const { harness, jobIds } = await startQueue(1);

    await advanceTime(2000);

    expect(harness.getProgress(jobIds[0]).bytesPerSec).toBe(2e6);
  });

  test('has no entry once the job has an outcome', async () => {
    const { harness } = await startQueue(1);

    await harness.holdAt(null);

    expect(harness.service.progressStore.getState()).toEqual({});
  });
});
