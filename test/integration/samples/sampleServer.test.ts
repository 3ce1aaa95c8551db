import { createGeneratedContent } from '../../../dev/samples/content';
import { startSampleServer } from '../../../dev/samples/sampleServer';
import { createNodeHttpClient } from '../../../dev/node/nodeHttpClient';

const FILE_URL = 'https://files.example/file.bin';
const FILE_BYTES = createGeneratedContent(1000).readChunk(0, 1000);

let server;
let httpClient;

beforeEach(async () => {
  server = await startSampleServer();
  server.addResource(FILE_URL, { content: FILE_BYTES, etag: '"first"' });
  httpClient = createNodeHttpClient({
    sampleOriginUrl: server.originUrl,
    routesAllHosts: true,
  });
});

afterEach(() => server.close());

function sendRequest(headers = {}, overrides = {}) {
  return httpClient.sendRequest({
    url: FILE_URL,
    headers,
    getBodyLimit: () => Infinity,
    signal: new AbortController().signal,
    ...overrides,
  });
}

test.each([
  ['a closed range', 'bytes=100-199', null, 100, 199],
  ['an open range', 'bytes=400-', null, 400, 999],
  ['a suffix range', 'bytes=-10', null, 990, 999],
  ['a range past the end', 'bytes=900-5000', null, 900, 999],
  ['a capped range', 'bytes=100-', { maxRangeBytes: 50 }, 100, 149],
  ['a shifted range', 'bytes=100-199', { rangeShiftBytes: -20 }, 80, 199],
])('serves %s', async (_name, range, fault, firstByte, lastByte) => {
  server.setFault(FILE_URL, fault);

  const { status, headers, body } = await sendRequest({
    Range: range,
    'If-Range': '"first"',
  });

  expect(status).toBe(206);
  expect(headers['content-range']).toBe(`bytes ${firstByte}-${lastByte}/1000`);
  expect(Buffer.from(body)).toEqual(
    FILE_BYTES.subarray(firstByte, lastByte + 1),
  );
});

test('refuses a range that starts past the end', async () => {
  expect((await sendRequest({ Range: 'bytes=1000-' })).status).toBe(416);
});

test.each([
  ['Range is ignored', { ignoresRange: true }],
  ['the ETag has changed', { etag: '"second"' }],
])('serves the whole content when %s', async (_name, fault) => {
  server.setFault(FILE_URL, fault);

  const { status, body } = await sendRequest({
    Range: 'bytes=400-',
    'If-Range': '"first"',
  });

  expect([status, body.length]).toEqual([200, 1000]);
});

test('routes by host as well as by path', async () => {
  const { status } = await sendRequest(
    {},
    { url: 'https://other.example/file.bin' },
  );

  expect(status).toBe(404);
});

test('passes the request index to a fault script', async () => {
  server.setFault(FILE_URL, (_, requestIndex) =>
    requestIndex === 0 ? { status: 503 } : null,
  );

  await sendRequest();
  await sendRequest();

  expect(server.requests).toMatchObject([
    { url: FILE_URL, status: 503, bytesSent: 0 },
    { url: FILE_URL, status: 200, bytesSent: 1000 },
  ]);
});

test('counts a stalled response as a concurrent request', async () => {
  server.setFault(FILE_URL, request =>
    request.concurrentCount > 1 ? { status: 429 } : { stallAfterBytes: 10 },
  );
  await new Promise(resolve => {
    const getBodyLimit = () => {
      resolve();
      return Infinity;
    };
    sendRequest({}, { getBodyLimit }).catch(resolve);
  });

  expect((await sendRequest()).status).toBe(429);
});

test('serves a range beyond 4 GB of generated content', async () => {
  const content = createGeneratedContent(5e9);
  server.addResource(FILE_URL, { content });

  const { body } = await sendRequest({ Range: 'bytes=4999999990-' });

  expect(Buffer.from(body)).toEqual(content.readChunk(4_999_999_990, 10));
});
