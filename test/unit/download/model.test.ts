import fc from 'fast-check';
import { canTransition, isRunning } from '../../../src/domain/jobStates';
import { getWaitReason } from '../../../src/domain/network';
import {
  createFileClip,
  createStreamClip,
  getExpectedContent,
} from './clipFixtures';
import {
  advanceTime,
  createRequest,
  PLATFORMS,
  startHarness,
} from './serviceHarness';

const CLIP_FACTORIES = [
  name => createFileClip(name, { byteLength: 20_000 }),
  name => createFileClip(name, { byteLength: 5e6 }),
  name => createFileClip(name, { byteLength: 20e6 }),
  name => createFileClip(name, { byteLength: 3e6, acceptsRanges: false }),
  name => createStreamClip(name, { segmentCount: 3 }),
];
const FAULTS = [
  null,
  { isUnreachable: true },
  { status: 404 },
  { status: 429 },
  { status: 500 },
  { closeAfterBytes: 15_000 },
  { stallAfterBytes: 15_000 },
  ({ range }) => range && { headers: { etag: '"other"' } },
  (_request, index) => (index % 3 === 0 ? { status: 503 } : null),
];

function selectItem(items, choice) {
  return items[choice % items.length];
}

function createJobCommand(name) {
  return ({ harness }, choice) =>
    harness.service[name](selectItem(harness.listJobs(), choice)?.id);
}

function createRemoval(name, removableStates) {
  return ({ harness, clipsByJobId }, choice) => {
    const job = selectItem(harness.listJobs(), choice);
    if (job && removableStates.test(job.state)) {
      clipsByJobId.delete(job.id);
    }
    harness.service[name](name === 'cancelJob' ? job?.id : [job?.id]);
  };
}

async function enqueueJob(model, choice) {
  model.clipCount += 1;
  const clip = selectItem(CLIP_FACTORIES, choice)(`clip${model.clipCount}`);
  model.harness.publishClip(clip);
  const request = createRequest(clip, {
    title: 'One title',
    optionId: choice % 3 === 0 ? 'mp3' : 'video',
  });
  const job = await model.harness.service.enqueueJob(request);
  model.clipsByJobId.set(job.id, clip);
}

const ACTIONS = {
  enqueueJob,
  pauseJob: createJobCommand('pauseJob'),
  resumeJob: createJobCommand('resumeJob'),
  retryJob: createJobCommand('retryJob'),
  pauseAll: createJobCommand('pauseAll'),
  resumeAll: createJobCommand('resumeAll'),
  cancelJob: createRemoval('cancelJob', /^(?!completed)/),
  removeFromHistory: createRemoval('removeFromHistory', /completed|failed/),
  reorderJobs({ harness }, choice) {
    const jobIds = harness.listJobs().map(job => job.id);
    harness.service.reorderJobs([selectItem(jobIds, choice), ...jobIds]);
  },
  setMaxParallel: ({ harness }, choice) =>
    harness.settingsStore.setState({ maxParallel: 1 + (choice % 3) }),
  setWifiOnly: ({ harness }, choice) =>
    harness.settingsStore.setState({ wifiOnly: choice % 2 === 0 }),
  setConnection: ({ harness }, choice) =>
    harness.connectionStore.setState({
      connection: selectItem(['wifi', 'wifi', 'mobile', 'offline'], choice),
    }),
  setForeground: ({ harness }, choice) =>
    harness.appLifecycle.setForeground(choice % 2 === 0),
  setFault: ({ harness }, choice) =>
    harness.downloader.setFault(selectItem(FAULTS, choice)),
  cutNetwork: ({ harness }) => harness.downloader.cutNetwork(),
  holdTransfers: ({ harness }, choice) =>
    harness.downloader.holdAt(selectItem([null, null, 0.3, 0.7], choice)),
  setPermission({ harness }, choice) {
    harness.mediaStoreWriter.isPermissionGranted = choice % 2 === 0;
  },
  advanceTime: (_model, choice) =>
    advanceTime(selectItem([0, 2000, 9000], choice)),
  async restartProcess({ harness, clipsByJobId }) {
    // A removal is durable only once its write has ended.
    while (harness.storage.items.size > clipsByJobId.size) {
      await Promise.resolve();
    }
    await harness.restartProcess();
  },
};

/** A step ends after microtaskCount microtasks, so the next one interrupts work at any await. */
const stepsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom(
      ...Object.keys(ACTIONS),
      ...Array(4).fill('enqueueJob'),
      'restartProcess',
      'holdTransfers',
    ),
    choice: fc.noBias(fc.nat(999)),
    microtaskCount: fc.noBias(fc.nat(150)),
  }),
  { minLength: 20, maxLength: 50 },
);

function listViolations(harness, jobs, previousJobs) {
  const { maxParallel, wifiOnly } = harness.settingsStore.getState();
  const waitReason = getWaitReason(
    harness.connectionStore.getState().connection,
    wifiOnly,
  );
  const mayStart = job => waitReason === null || job.tempPath !== null;

  return jobs.flatMap(job => {
    const previousState = previousJobs.find(({ id }) => id === job.id)?.state;
    if (!previousState || previousState === job.state) {
      return [];
    }
    const hasStarted = job.state === 'downloading';
    const checks = {
      'is illegal': !canTransition(previousState, job.state),
      'ignores the network': hasStarted && !mayStart(job),
      'exceeds maxParallel':
        hasStarted &&
        jobs.filter(({ state }) => isRunning(state)).length > maxParallel,
      'ignores the order':
        hasStarted &&
        jobs.some(
          other =>
            other.state === 'queued' &&
            other.position < job.position &&
            mayStart(other),
        ),
    };
    return Object.keys(checks)
      .filter(name => checks[name])
      .map(name => `${previousState} -> ${job.state} ${name}`);
  });
}

async function startModel(platform) {
  const harness = await startHarness(platform);
  const model = {
    harness,
    clipsByJobId: new Map(),
    clipCount: 0,
    violations: [],
  };
  harness.onLaunch = service =>
    service.jobsStore.subscribe(({ jobs }, { jobs: previousJobs }) => {
      model.violations.push(...listViolations(harness, jobs, previousJobs));
    });
  harness.onLaunch(harness.service);
  return model;
}

async function completeAllJobs(harness) {
  harness.downloader.setFault(null);
  harness.mediaStoreWriter.isPermissionGranted = true;
  harness.appLifecycle.setForeground(true);
  await harness.holdAt(null);
  await harness.setConnection('wifi');
  await harness.runCommand('resumeAll');
  // Transfers that began under a fault stall, then wait for a retry, in up to three slots.
  await advanceTime(100_000);
  harness.listJobs().forEach(job => harness.service.retryJob(job.id));
  await advanceTime();
}

async function checkSteps(platform, steps) {
  const model = await startModel(platform);
  const { harness, clipsByJobId } = model;
  for (const { action, choice, microtaskCount } of steps) {
    await ACTIONS[action](model, choice);
    for (let index = 0; index < microtaskCount; index += 1) {
      await Promise.resolve();
    }
    expect(new Set(harness.listJobs().map(job => job.id))).toEqual(
      new Set(clipsByJobId.keys()),
    );
  }
  await completeAllJobs(harness);

  expect(model.violations).toEqual([]);
  clipsByJobId.forEach((clip, jobId) => {
    expect(harness.getJob(jobId).state).toBe('completed');
    expect(harness.getSavedContent(jobId)).toEqual(getExpectedContent(clip));
  });
  const assets = [...harness.mediaStoreWriter.assets.values()];
  expect(new Set(assets.map(({ content }) => content[0].sourceId)).size).toBe(
    assets.length,
  );
  expect(new Set(harness.listAssetNames()).size).toBe(assets.length);
  const thumbnailPaths = harness
    .listJobs()
    .flatMap(({ thumbnailPath }) =>
      thumbnailPath ? `/data/${thumbnailPath}` : [],
    );
  expect([...harness.fileSystem.files.keys()].sort()).toEqual(
    thumbnailPaths.sort(),
  );
  expect(harness.listTemporaryPaths()).toEqual([]);
}

test.each(PLATFORMS)(
  'random actions, faults and restarts keep the invariants on %s',
  platform =>
    fc.assert(
      fc.asyncProperty(stepsArbitrary, steps => checkSteps(platform, steps)),
      { seed: 4, numRuns: 40 },
    ),
);
