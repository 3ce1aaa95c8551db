import { createFileClip } from './clipFixtures';
import { advanceTime, createRequest, startHarness } from './serviceHarness';
import storedRecords from './storedJobs.v1.json';

const CLIP = createFileClip('a');

async function rejectOperation() {
  throw new Error('SQLITE_IOERR');
}

async function startWithRecords() {
  const harness = await startHarness();
  Object.entries(storedRecords).forEach(([key, record]) =>
    harness.storage.items.set(key, JSON.stringify(record)),
  );
  return harness;
}

describe('loading', () => {
  test('reads format version 1, with and without the optional fields', async () => {
    const harness = await startWithRecords();

    await harness.restartProcess();

    expect(harness.listJobs()).toEqual([
      {
        ...storedRecords['job:completed'].job,
        trimRange: null,
        audioLanguageId: null,
      },
      storedRecords['job:paused'].job,
    ]);
  });

  test.each([
    '{"formatVersion":1,"job":{"id":"corr',
    '{"formatVersion":1,"job":{"id":"corrupt"}}',
    JSON.stringify({
      formatVersion: 2,
      job: { ...storedRecords['job:paused'].job, id: 'corrupt' },
    }),
  ])('skips unreadable record %#, and keeps it and its files', async text => {
    const harness = await startWithRecords();
    harness.storage.items.set('job:corrupt', text);
    await harness.fileSystem.createDirectory('/data/jobs/corrupt');

    await harness.restartProcess();

    expect(harness.listJobs()).toHaveLength(2);
    expect(harness.storage.items.get('job:corrupt')).toBe(text);
    expect(harness.listTemporaryPaths()).toEqual(['/data/jobs/corrupt']);
  });

  test('a record whose read fails costs no other', async () => {
    const harness = await startWithRecords();
    const { getMany } = harness.storage;
    harness.storage.getMany = keys =>
      keys.includes('job:paused') ? rejectOperation() : getMany(keys);

    await harness.restartProcess();

    expect(harness.listJobs()).toMatchObject([{ id: 'completed' }]);
  });
});

describe('orphaned files', () => {
  async function startWithOrphans() {
    const harness = await startHarness();
    await harness.holdAt(0.4);
    await harness.enqueueClip({
      ...CLIP,
      thumbnailUrl: 'https://cdn.example/a.png',
    });
    harness.storage.items.clear();
    return harness;
  }

  test('are deleted at launch', async () => {
    const harness = await startWithOrphans();

    await harness.restartProcess();

    expect(harness.fileSystem.files.size).toBe(0);
  });

  test('are kept when the keys cannot be listed', async () => {
    const harness = await startWithOrphans();
    const paths = [...harness.fileSystem.files.keys()];
    harness.storage.getAllKeys = rejectOperation;

    await harness.restartProcess();

    expect([...harness.fileSystem.files.keys()]).toEqual(paths);
  });
});

describe('writing', () => {
  async function completeWithoutWrites() {
    const harness = await startHarness();
    await harness.holdAt(0.4);
    const jobId = await harness.enqueueClip(CLIP);
    const setItem = jest
      .spyOn(harness.storage, 'setItem')
      .mockImplementation(rejectOperation);
    await harness.holdAt(null);
    setItem.mockRestore();
    return { harness, jobId };
  }

  test('a job that cannot be stored is not queued', async () => {
    const harness = await startHarness();
    harness.storage.setItem = rejectOperation;

    await expect(
      harness.service.enqueueJob(createRequest(CLIP)),
    ).rejects.toThrow();
    expect(harness.listJobs()).toEqual([]);
  });

  test('failed writes do not stop a job', async () => {
    const { harness, jobId } = await completeWithoutWrites();

    expect(harness.getJob(jobId).state).toBe('completed');
  });

  test('a failed write is repeated when the app leaves the foreground', async () => {
    const { harness, jobId } = await completeWithoutWrites();

    harness.appLifecycle.setForeground(false);
    await advanceTime();

    expect(harness.storage.items.get(`job:${jobId}`)).toContain(
      '"state":"completed"',
    );
  });

  test('a completion that was never stored leads to no second copy', async () => {
    const { harness, jobId } = await completeWithoutWrites();

    await harness.restartProcess();

    expect(harness.getJob(jobId).state).toBe('completed');
    expect(harness.mediaStoreWriter.assets.size).toBe(1);
  });

  test("a job's changes write only its own record", async () => {
    const harness = await startWithRecords();
    await harness.restartProcess();
    const setItem = jest.spyOn(harness.storage, 'setItem');

    const jobId = await harness.enqueueClip(CLIP);

    expect(new Set(setItem.mock.calls.map(([key]) => key))).toEqual(
      new Set([`job:${jobId}`]),
    );
  });
});
