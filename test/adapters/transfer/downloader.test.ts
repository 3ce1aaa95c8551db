import { IS_IOS } from './fakes/fakePhone';
import {
  BODY,
  createTransferFixture,
  FILE_URL,
  RANGE,
  RANGE_BODY,
} from './fakes/transferFixture';

let fixture;

beforeEach(async () => {
  fixture = await createTransferFixture();
});

test('runs while suspended only on iOS', () => {
  expect(fixture.appProcess.downloader.runsWhileSuspended).toBe(IS_IOS);
});

test('overwrites the destination with the requested range', async () => {
  fixture.disk.files.set(fixture.destinationPath, Buffer.from('old'));

  const head = await fixture.startTransfer().head;

  expect(head).toMatchObject({
    status: 206,
    headers: { 'content-range': 'bytes 200000-599999/1000000' },
  });
  expect(fixture.hasFileContent(RANGE_BODY)).toBe(true);
});

test('passes the headers and the network policy to the background session', async () => {
  await fixture.startTransfer({ allowsMobileData: false }).head;

  expect(fixture.downloadOptions).toMatchObject([
    {
      headers: { Range: RANGE, 'User-Agent': 'Amberclip' },
      background: true,
      allowsCellularAccess: false,
    },
  ]);
});

test('reports the response once, before any progress', async () => {
  const { head, onResponse, onProgress } = fixture.startTransfer();

  await head;

  expect(onResponse).toHaveBeenCalledTimes(1);
  expect(onResponse.mock.invocationCallOrder[0]).toBeLessThan(
    onProgress.mock.invocationCallOrder[0],
  );
});

test('reports the final length although progress is throttled', async () => {
  const { head, onProgress } = fixture.startTransfer();

  await head;

  expect(onProgress).toHaveBeenLastCalledWith(RANGE_BODY.length);
});

test('routes the events of concurrent transfers to their own requests', async () => {
  const first = fixture.startTransfer();
  const second = fixture.startTransfer({
    headers: { Range: 'bytes=0-9' },
    destinationPath: `${fixture.directory}/second.tmp`,
  });

  await Promise.all([first.head, second.head]);

  expect(second.onProgress.mock.calls).toEqual([[10], [10]]);
});

test('reports the response of an empty body', async () => {
  const transfer = fixture.startTransfer({ url: 'https://media.example/gone' });

  await transfer.head;

  expect(transfer.onResponse.mock.calls).toMatchObject([[{ status: 404 }]]);
});

test('resolves with an error status without waiting for its body', async () => {
  fixture.server.setHandler(FILE_URL, () => ({ status: 503, body: BODY }));
  fixture.server.allowBytes(10);

  const { head, onProgress } = fixture.startTransfer();

  expect(await head).toMatchObject({ status: 503 });
  expect(onProgress).not.toHaveBeenCalled();
  expect(fixture.server.countConnections()).toBe(0);
});

test('rejects a body that has already arrived when onResponse aborts', async () => {
  const transfer = fixture.startTransfer({
    headers: { Range: 'bytes=0-9' },
    onResponse: () => transfer.controller.abort(),
  });

  await expect(transfer.head).rejects.toMatchObject({ errorCode: 'aborted' });
  expect(fixture.disk.files.has(fixture.destinationPath)).toBe(!IS_IOS);
});

test('aborts a silent connection, leaving a prefix on Android and no file on iOS', async () => {
  const { head, controller } = await fixture.startStalledTransfer(100_000);

  controller.abort();

  await expect(head).rejects.toMatchObject({ errorCode: 'aborted' });
  expect(fixture.disk.files.get(fixture.destinationPath)?.length).toBe(
    IS_IOS ? undefined : 100_000,
  );
});

test('starts nothing when the signal is already aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  const { head } = fixture.startTransfer({ signal: controller.signal });

  await expect(head).rejects.toMatchObject({ errorCode: 'aborted' });
  expect(fixture.downloadOptions).toEqual([]);
});

test('rejects with network_error when the connection is reset', async () => {
  const { head } = await fixture.startStalledTransfer(100_000);

  fixture.server.resetConnections();

  await expect(head).rejects.toMatchObject({ errorCode: 'network_error' });
});

test('rejects with not_enough_storage when the disk is full at the start', async () => {
  fixture.disk.freeBytes = 0;

  await expect(fixture.startTransfer().head).rejects.toMatchObject({
    errorCode: 'not_enough_storage',
  });
});

test('rejects with not_enough_storage when the disk fills during the transfer', async () => {
  const { head } = await fixture.startStalledTransfer(100_000);

  fixture.disk.freeBytes = 0;
  fixture.server.allowBytes(Infinity);

  await expect(head).rejects.toMatchObject({ errorCode: 'not_enough_storage' });
});

test('does not disguise a wrong range as the requested one', async () => {
  const contentRange = 'bytes 300000-599999/1000000';
  fixture.server.setHandler(FILE_URL, () => ({
    status: 206,
    headers: { 'Content-Range': contentRange },
    body: BODY.subarray(300_000, 600_000),
  }));

  const head = await fixture.startTransfer().head;

  expect(head.headers['content-range']).toBe(contentRange);
});
