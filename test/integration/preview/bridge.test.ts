import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { REPLACED_CLOSE_CODE } from '../../../dev/preview/protocol';
import { startPreviewHarness } from './previewHarness';

const FILE_URL = 'https://test.example/digits.txt';
const FILE_TEXT = '0123456789';

let harness;
let page;

beforeEach(async () => {
  harness = await startPreviewHarness();
  harness.server.sampleServer.addResource(FILE_URL, { content: FILE_TEXT });
  page = await harness.connectPage();
});

afterEach(() => harness.close());

function downloadFile(callbacks) {
  const destinationPath = join(harness.filesDirectory, 'part');
  return page.callMethod(
    'downloadFile',
    [{ url: FILE_URL, headers: {}, destinationPath }],
    callbacks,
  );
}

/** Resolves once the transfer has received its first bytes, after which it gets no more. */
function startStalledTransfer() {
  harness.server.sampleServer.setFault(FILE_URL, { stallAfterBytes: 4 });
  return new Promise(resolve => {
    const transfer = downloadFile({ onProgress: () => resolve({ transfer }) });
  });
}

test.each([
  [10, FILE_TEXT],
  [9, null],
])(
  'applies the body limit %d that the page returns',
  async (bodyLimit, expectedText) => {
    const { body } = await page.callMethod(
      'sendRequest',
      [{ url: FILE_URL, headers: {} }],
      {
        getBodyLimit: () => bodyLimit,
      },
    );

    expect(body && Buffer.from(body).toString()).toBe(expectedText);
  },
);

test('reports the response and the progress of a transfer', async () => {
  const events = [];

  await downloadFile({
    onResponse: head => events.push(head.status),
    onProgress: receivedBytes => events.push(receivedBytes),
  });

  expect(events).toEqual([200, FILE_TEXT.length]);
});

test('an aborted transfer rejects and keeps its prefix', async () => {
  const { transfer } = await startStalledTransfer();

  page.abortLastCall();

  await expect(transfer).rejects.toMatchObject({ errorCode: 'aborted' });
  expect(readFileSync(join(harness.filesDirectory, 'part'), 'utf8')).toBe(
    '0123',
  );
});

test('closing the page closes the connection of its transfer', async () => {
  await startStalledTransfer();
  const [request] = harness.server.sampleServer.requests;

  page.socket.terminate();
  while (request.closedAtMs === null) {
    await setTimeout(10);
  }

  expect(request.bytesSent).toBe(4);
});

test('a second page replaces the first', async () => {
  const closeEvent = once(page.socket, 'close');

  await harness.connectPage();

  expect((await closeEvent)[0]).toBe(REPLACED_CLOSE_CODE);
});

test('stored items outlive the page', async () => {
  await page.callMethod('setItem', ['key', 'value']);

  const nextPage = await harness.connectPage();

  expect(await nextPage.callMethod('getItem', ['key'])).toBe('value');
});

test('the player route serves a range of a sample', async () => {
  const response = await harness.sendRequest(
    '/sample-hosts/test.example/digits.txt',
    { range: 'bytes=2-4' },
  );

  expect(response).toMatchObject({
    status: 206,
    text: '234',
    headers: { 'content-range': 'bytes 2-4/10' },
  });
});
