import { dirname } from 'node:path';
import {
  createFileContent,
  createPaddedMp4Content,
  hashContent,
} from '../../../dev/samples/content';
import { getMediaPath } from '../../../dev/samples/sampleMedia';
import { setUpPipeline, waitUntil } from './pipelineHarness';

const FILE_URL = 'https://files.example/clip.mp4';
const ONE_PART_BYTES = 1_000_000;
const FOUR_PART_BYTES = 4_000_000;

const harness = setUpPipeline({ usesFfmpeg: false });

/** Returns the hash of the served file. */
function serveFile(byteLength, seed = 0) {
  const content = createPaddedMp4Content(
    getMediaPath('coast.mp4'),
    byteLength,
    seed,
  );
  harness.server.addResource(FILE_URL, { content });
  return hashContent(content);
}

async function lookUpFile(byteLength) {
  const expectedHash = serveFile(byteLength);
  return { expectedHash, clip: await harness.lookUpClip(FILE_URL) };
}

function expectSavedHash(job, expectedHash) {
  expect(job).toMatchObject({ state: 'completed', errorCode: null });
  expect(hashContent(createFileContent(harness.getAssetPath(job)))).toBe(
    expectedHash,
  );
}

function applyOnce(fault) {
  return (_request, requestIndex) => (requestIndex === 0 ? fault : null);
}

/** The lookup's requests, unlike a part's, have no If-Range. */
function isPartRequest(request) {
  return 'if-range' in request.headers;
}

function startPausedJob(clip) {
  return harness.startPausedJob(clip, FILE_URL, 400_000);
}

function listPartRanges() {
  return harness.server.requests
    .filter(isPartRequest)
    .map(({ headers }) => headers.range);
}

describe('a pause', () => {
  test('survives the end of the process, with its bytes', async () => {
    const { clip, expectedHash } = await lookUpFile(ONE_PART_BYTES);
    const jobId = await startPausedJob(clip);

    await harness.service.stop();
    await harness.launchPipeline();
    expect(harness.getJob(jobId)).toMatchObject({
      state: 'paused',
      bytesDone: 400_000,
    });

    harness.service.resumeJob(jobId);
    expectSavedHash(await harness.waitForOutcome(jobId), expectedHash);
    expect(listPartRanges()).toEqual(['bytes=400000-999999']);
  });

  test('during which the signed URL expires keeps its bytes', async () => {
    const linkUrl = 'https://go.example/clip';
    const expectedHash = serveFile(ONE_PART_BYTES);
    harness.server.setFault(linkUrl, { redirectUrl: `${FILE_URL}?sig=1` });
    const jobId = await startPausedJob(await harness.lookUpClip(linkUrl));

    harness.server.setFault(linkUrl, { redirectUrl: `${FILE_URL}?sig=2` });
    harness.server.setFault(FILE_URL, ({ url }) =>
      url.endsWith('sig=1') ? { status: 403 } : null,
    );
    harness.service.resumeJob(jobId);

    expectSavedHash(await harness.waitForOutcome(jobId), expectedHash);
    expect(listPartRanges()).toEqual(['bytes=400000-999999']);
  });

  test('whose resume is answered with 200 and the entire file restarts', async () => {
    const { clip, expectedHash } = await lookUpFile(ONE_PART_BYTES);
    const jobId = await startPausedJob(clip);

    harness.server.setFault(FILE_URL, request => ({
      ignoresRange: isPartRequest(request),
    }));
    harness.service.resumeJob(jobId);

    expectSavedHash(await harness.waitForOutcome(jobId), expectedHash);
  });

  test('after the last byte resumes without a request', async () => {
    const { clip, expectedHash } = await lookUpFile(FOUR_PART_BYTES);
    jest
      .spyOn(harness.device.fileSystem, 'joinFiles')
      .mockImplementationOnce(async () => {
        harness.service.pauseAll();
        throw new Error('The join did not run.');
      });
    const jobId = await harness.enqueueClip(clip);
    await waitUntil(() => harness.getJob(jobId).state === 'paused');

    harness.service.resumeJob(jobId);

    expectSavedHash(await harness.waitForOutcome(jobId), expectedHash);
    expect(harness.server.requests).toHaveLength(4);
  });
});

describe('ranges', () => {
  test.each([
    ['serves', {}],
    ['caps', { maxRangeBytes: 300_000 }],
    ['shifts forward', { rangeShiftBytes: 10 }],
    ['shifts backward', { rangeShiftBytes: -10 }],
    ['ignores', { ignoresRange: true }],
    ['omits the Content-Length of', { omitsContentLength: true }],
  ])('a server that %s them gives the exact file', async (_name, fault) => {
    const { clip, expectedHash } = await lookUpFile(FOUR_PART_BYTES);
    harness.server.setFault(FILE_URL, request =>
      isPartRequest(request) ? fault : null,
    );

    expectSavedHash(await harness.downloadClip(clip), expectedHash);
  });

  test('a file that changes between requests is not mixed', async () => {
    const { clip } = await lookUpFile(FOUR_PART_BYTES);
    let expectedHash;
    harness.server.setFault(FILE_URL, (_request, requestIndex) => {
      if (requestIndex === 2) {
        expectedHash = serveFile(FOUR_PART_BYTES, 1);
      }
    });

    const job = await harness.downloadClip(clip);

    expectSavedHash(job, expectedHash);
  });

  test('429 above two connections lowers their count', async () => {
    const { clip, expectedHash } = await lookUpFile(16_000_000);
    harness.server.setNetwork({ roundTripMs: 20 });
    harness.server.setFault(FILE_URL, ({ concurrentCount }) =>
      concurrentCount > 2 ? { status: 429 } : null,
    );

    expectSavedHash(await harness.downloadClip(clip), expectedHash);
    const refusals = harness.server.requests.filter(
      ({ status }) => status === 429,
    );
    expect(refusals.length).toBeLessThan(32);
  });
});

describe('an incomplete body', () => {
  test('after a closed connection is continued', async () => {
    const { clip, expectedHash } = await lookUpFile(ONE_PART_BYTES);
    harness.server.setFault(FILE_URL, applyOnce({ closeAfterBytes: 600_000 }));

    expectSavedHash(await harness.downloadClip(clip), expectedHash);
    expect(harness.server.requests).toHaveLength(2);
  });

  test('after a stall at 99% is continued', async () => {
    const { clip, expectedHash } = await lookUpFile(ONE_PART_BYTES);
    harness.server.setFault(FILE_URL, applyOnce({ stallAfterBytes: 990_000 }));
    jest.useFakeTimers({
      doNotFake: [
        'setTimeout',
        'clearTimeout',
        'setImmediate',
        'nextTick',
        'queueMicrotask',
      ],
    });
    const [, jobId] = await Promise.all([
      harness.waitForBytes(FILE_URL, 990_000),
      harness.enqueueClip(clip),
    ]);

    jest.advanceTimersByTime(31_000);

    expectSavedHash(await harness.waitForOutcome(jobId), expectedHash);
    expect(listPartRanges()).toEqual(['bytes=990000-999999']);
  });
});

test('a file of unknown length has indeterminate progress and completes', async () => {
  const fault = { ignoresRange: true, omitsContentLength: true };
  harness.server.setFault(FILE_URL, fault);
  const { clip, expectedHash } = await lookUpFile(20_000_000);
  harness.server.setNetwork({ linkBytesPerSec: 100_000 });
  const jobId = await harness.enqueueClip(clip);

  await waitUntil(() => harness.getProgress(jobId)?.bytesDone > 0);
  expect(harness.getProgress(jobId).bytesTotal).toBeNull();

  harness.server.setNetwork({ linkBytesPerSec: null });
  expectSavedHash(await harness.waitForOutcome(jobId), expectedHash);
});

test.each([
  ['no bytes', ONE_PART_BYTES, { status: 200 }],
  ['an HTML page', ONE_PART_BYTES, { body: '<html>Expired</html>' }],
  [
    'an HTML page for each range',
    FOUR_PART_BYTES,
    { body: '<html>Expired</html>' },
  ],
])(
  'status 200 with %s fails and saves nothing',
  async (_name, byteLength, fault) => {
    const { clip } = await lookUpFile(byteLength);
    harness.server.setFault(FILE_URL, fault);

    const job = await harness.downloadClip(clip);

    expect(job.errorCode).toBe('invalid_media');
    expect(harness.listAssets()).toEqual([]);
  },
);

test('the parts of a job that no longer exists are deleted at launch', async () => {
  const jobId = await startPausedJob((await lookUpFile(ONE_PART_BYTES)).clip);
  await harness.service.stop();
  await harness.device.storage.removeMany([`job:${jobId}`]);
  expect(harness.listJobDirectories()).toEqual([jobId]);

  await harness.launchPipeline();
  await harness.service.stop();

  expect(harness.listJobDirectories()).toEqual([]);
});

test.each(['🎬'.repeat(80), '...and then', '../a/b'])(
  'the title %s gives a visible file in the gallery',
  async title => {
    const { clip } = await lookUpFile(ONE_PART_BYTES);

    await harness.downloadClip(clip, { title });

    expect(harness.listAssets()).toEqual([
      expect.stringMatching(/^[^.].* \(\d+p MP4\)\.mp4$/),
    ]);
  },
);

test('a file whose weak ETag changes between parts is downloaded in one request', async () => {
  const content = createPaddedMp4Content(
    getMediaPath('coast.mp4'),
    FOUR_PART_BYTES,
    0,
  );
  harness.server.addResource(FILE_URL, { content, etag: 'W/"1"' });
  const clip = await harness.lookUpClip(FILE_URL);
  harness.server.setFault(FILE_URL, ({ headers }) =>
    headers.range?.startsWith('bytes=0-') ? null : { etag: 'W/"2"' },
  );

  await harness.downloadClip(clip);

  expect(harness.server.requests.at(-1).headers.range).toBeUndefined();
});

test('a short body without Content-Length is not kept as a prefix', async () => {
  const { clip, expectedHash } = await lookUpFile(ONE_PART_BYTES);
  const { downloader } = harness.device;
  jest
    .spyOn(downloader, 'downloadFile')
    .mockImplementationOnce(async ({ destinationPath }) => {
      await harness.device.fileSystem.writeFile(
        destinationPath,
        '{"error":1}',
        'utf8',
      );
      return { status: 200, headers: { 'content-type': 'application/json' } };
    });

  expectSavedHash(await harness.downloadClip(clip), expectedHash);
});

test('the temporary copy of an interrupted gallery write is ignored', async () => {
  const { clip, expectedHash } = await lookUpFile(ONE_PART_BYTES);
  const { fileSystem, mediaStoreWriter } = harness.device;
  jest
    .spyOn(mediaStoreWriter, 'saveVideo')
    .mockImplementationOnce(async path => {
      await fileSystem.writeFile(
        `${dirname(path)}/.pending-1`,
        'partial',
        'utf8',
      );
      throw new Error('The write was interrupted.');
    });
  const { id } = await harness.downloadClip(clip);

  harness.service.retryJob(id);
  await waitUntil(() => harness.getJob(id).state === 'completed');

  expectSavedHash(harness.getJob(id), expectedHash);
});
