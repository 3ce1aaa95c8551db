import { IS_IOS, waitUntil } from './fakes/fakePhone';
import { createFileHandler } from './fakes/fakeServer';
import {
  BODY,
  createTransferFixture,
  FILE_URL,
  RANGE,
  RANGE_BODY,
} from './fakes/transferFixture';

// Each result holds on both platforms. Only iOS continues a transfer to reach it.
const WHOLE_RANGE_HEAD = {
  status: 206,
  headers: {
    'content-range': 'bytes 200000-599999/1000000',
    'content-length': '400000',
  },
};

let fixture;
let server;

beforeEach(async () => {
  fixture = await createTransferFixture();
  server = fixture.server;
});

async function interruptTransfer(overrides = {}) {
  const transfer = await fixture.startStalledTransfer(100_000, overrides);
  transfer.controller.abort();
  await transfer.head.catch(() => {});
  server.allowBytes(Infinity);
}

async function killProcessDuringTransfer() {
  await fixture.startStalledTransfer(100_000);
  fixture.appProcess.kill();
  fixture.appProcess = fixture.launchProcess();
}

describe('after an interruption', () => {
  test('requests only the remaining bytes on iOS', async () => {
    await interruptTransfer();

    await fixture.startTransfer().head;

    expect(server.requests.at(-1).range).toBe(
      IS_IOS ? 'bytes=300000-599999' : RANGE,
    );
    expect(fixture.hasFileContent(RANGE_BODY)).toBe(true);
  });

  test('describes the whole requested range', async () => {
    await interruptTransfer();

    const { head, onResponse } = fixture.startTransfer();

    expect(await head).toMatchObject(WHOLE_RANGE_HEAD);
    expect(onResponse.mock.calls).toMatchObject([[WHOLE_RANGE_HEAD]]);
  });

  test('describes an unranged transfer as a 200', async () => {
    await interruptTransfer({ headers: {} });

    const { status, headers } = await fixture.startTransfer({ headers: {} })
      .head;

    expect([
      status,
      headers['content-length'],
      headers['content-range'],
    ]).toEqual([200, '1000000', undefined]);
    expect(fixture.hasFileContent(BODY)).toBe(true);
  });

  test('uses the new URL when the original one has expired', async () => {
    const url = `${FILE_URL}?signature=2`;
    await interruptTransfer();
    server.setHandler(FILE_URL, () => ({
      status: 403,
      body: Buffer.from('no'),
    }));
    server.setHandler(url, createFileHandler(BODY));

    const { head, onResponse } = fixture.startTransfer({ url });

    await head;
    expect(onResponse.mock.calls).toMatchObject([[WHOLE_RANGE_HEAD]]);
    expect(fixture.hasFileContent(RANGE_BODY)).toBe(true);
  });

  test('starts again when the continuation is another range', async () => {
    await interruptTransfer();
    server.setHandler(FILE_URL, ({ range }) =>
      createFileHandler(BODY)({
        range: range === RANGE ? range : 'bytes=100000-',
      }),
    );

    await fixture.startTransfer().head;

    expect(fixture.hasFileContent(RANGE_BODY)).toBe(true);
  });

  test('starts again when mobile data is no longer allowed', async () => {
    await interruptTransfer();

    await fixture.startTransfer({ allowsMobileData: false }).head;

    expect(server.requests.at(-1).range).toBe(RANGE);
  });

  test('starts again once the directory is discarded', async () => {
    await interruptTransfer();

    await fixture.appProcess.downloader.discardTransfers(fixture.directory);
    await fixture.startTransfer().head;

    expect(server.requests.at(-1).range).toBe(RANGE);
  });
});

describe('after process death', () => {
  test('lists the detached transfer on iOS', async () => {
    await killProcessDuringTransfer();

    expect(await fixture.appProcess.downloader.listDetachedTransfers()).toEqual(
      IS_IOS ? [fixture.destinationPath] : [],
    );
  });

  test('adopts a running transfer on iOS', async () => {
    await killProcessDuringTransfer();

    const { head } = fixture.startTransfer();
    server.allowBytes(Infinity);

    expect(await head).toMatchObject(WHOLE_RANGE_HEAD);
    expect(server.requests).toHaveLength(IS_IOS ? 1 : 2);
  });

  test('adopts a finished transfer with its response on iOS', async () => {
    await killProcessDuringTransfer();
    server.allowBytes(Infinity);
    await waitUntil(() => server.countConnections() === 0);

    const { head, onResponse } = fixture.startTransfer();

    await head;
    expect(onResponse.mock.calls).toMatchObject([[WHOLE_RANGE_HEAD]]);
    expect(server.requests).toHaveLength(IS_IOS ? 1 : 2);
  });

  test('has no open connection once the directory is discarded', async () => {
    await killProcessDuringTransfer();

    await fixture.appProcess.downloader.discardTransfers(fixture.directory);

    expect(server.countConnections()).toBe(0);
  });
});
