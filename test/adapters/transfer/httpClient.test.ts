import { createFakePhone, IS_IOS, waitUntil } from './fakes/fakePhone';
import { createFileHandler } from './fakes/fakeServer';

const FILE_URL = 'https://media.example/clip.mp4';
const BODY = Buffer.alloc(1_000_000, Buffer.from([0xff, 0x00, 0x80]));

let server;
let appProcess;

beforeEach(() => {
  const phone = createFakePhone();
  server = phone.server;
  server.setHandler(FILE_URL, createFileHandler(BODY));
  appProcess = phone.launchProcess();
});

function sendRequest(overrides = {}) {
  return appProcess.httpClient.sendRequest({
    url: FILE_URL,
    headers: {},
    getBodyLimit: () => BODY.length,
    signal: new AbortController().signal,
    ...overrides,
  });
}

function serveWithoutLength() {
  server.setHandler(FILE_URL, () => ({
    status: 200,
    body: BODY,
    isChunked: true,
  }));
}

test('resolves with the exact bytes and lower-case header names', async () => {
  const response = await sendRequest({ headers: { Range: 'bytes=0-2' } });

  expect(response).toMatchObject({
    status: 206,
    headers: { 'content-range': 'bytes 0-2/1000000' },
    body: new Uint8Array([0xff, 0x00, 0x80]),
  });
});

test('sends the constant User-Agent and disables cookies and caching', async () => {
  await sendRequest();

  expect(appProcess.networking.requests).toMatchObject([
    {
      headers: { 'user-agent': 'Amberclip', 'cache-control': 'no-store' },
      withCredentials: false,
    },
  ]);
});

test('resolves for an error status with an empty body', async () => {
  const response = await sendRequest({ url: 'https://media.example/missing' });

  expect(response).toMatchObject({ status: 404, body: new Uint8Array() });
});

test('accepts a body of exactly the limit', async () => {
  const response = await sendRequest();

  expect(response.body).toHaveLength(BODY.length);
});

test('reports the final URL of a response that exceeds the limit', async () => {
  const url = 'https://short.example/1';
  server.setHandler(url, () => ({
    status: 302,
    headers: { Location: FILE_URL },
  }));

  const response = await sendRequest({ url, getBodyLimit: () => 10 });

  expect(response).toMatchObject({ finalUrl: FILE_URL, body: null });
});

test('closes the connection at the headers when Content-Length exceeds the limit', async () => {
  server.allowBytes(0);

  const response = await sendRequest({ getBodyLimit: () => BODY.length - 1 });

  expect(response).toMatchObject({ status: 200, body: null });
  expect(server.countConnections()).toBe(0);
});

test('closes the connection when a body of unknown length passes the limit', async () => {
  serveWithoutLength();

  const response = await sendRequest({ getBodyLimit: () => 100_000 });

  expect(response.body).toBeNull();
  expect(server.countConnections()).toBe(0);
  expect(server.sentBytes).toBeLessThan(BODY.length);
});

test('applies the limit to a body that arrives without progress events', async () => {
  serveWithoutLength();
  appProcess.networking.throttlesProgress = true;

  const response = await sendRequest({ getBodyLimit: () => 100_000 });

  expect(response.body).toBeNull();
});

test('rejects with the error that getBodyLimit throws', async () => {
  const error = new Error('Refused.');

  const response = sendRequest({
    getBodyLimit() {
      throw error;
    },
  });

  await expect(response).rejects.toBe(error);
  expect(server.countConnections()).toBe(0);
});

test('rejects with network_error when the connection is reset', async () => {
  server.allowBytes(10);
  const response = sendRequest();
  await waitUntil(server.isBlocked);

  server.resetConnections();

  await expect(response).rejects.toMatchObject({ errorCode: 'network_error' });
});

test('cancels the native request when aborted before it has an id', async () => {
  const controller = new AbortController();
  server.allowBytes(0);
  const response = sendRequest({ signal: controller.signal });

  controller.abort();

  await expect(response).rejects.toMatchObject({ errorCode: 'aborted' });
  await waitUntil(() => server.countConnections() === 0);
});

test('sends nothing when the signal is already aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  const response = sendRequest({ signal: controller.signal });

  await expect(response).rejects.toMatchObject({ errorCode: 'aborted' });
  expect(appProcess.networking.requests).toEqual([]);
});

test('escapes what NSURL refuses, and keeps existing escapes', async () => {
  await sendRequest({ url: 'http://[2001:db8::1]/a[1]%20b?s=x|y%2F&p=5%#top' });

  expect(server.requests[0].url).toBe(
    IS_IOS
      ? 'http://[2001:db8::1]/a%5B1%5D%20b?s=x%7Cy%2F&p=5%25'
      : 'http://[2001:db8::1]/a[1]%20b?s=x|y%2F&p=5%',
  );
});
