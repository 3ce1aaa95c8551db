import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { createDirectoryGallery } from '../../../dev/node/directoryGallery';
import { createFileStorage } from '../../../dev/node/fileStorage';
import { createNodeDownloader } from '../../../dev/node/nodeDownloader';
import { createNodeHttpClient } from '../../../dev/node/nodeHttpClient';
import { startSampleServer } from '../../../dev/samples/sampleServer';

const FILE_URL = 'https://files.example/file.bin';
const FILE_TEXT = '0123456789'.repeat(100);

let server;
let routing;
let directoryPath;
let filePath;

beforeEach(async () => {
  server = await startSampleServer();
  server.addResource(FILE_URL, { content: FILE_TEXT });
  routing = { sampleOriginUrl: server.originUrl, routesAllHosts: true };
  directoryPath = fs.mkdtempSync(path.join(os.tmpdir(), 'amberclip-test-'));
  filePath = path.join(directoryPath, 'Clip.mp4');
});

afterEach(async () => {
  await server.close();
  fs.rmSync(directoryPath, { recursive: true });
});

describe('HttpClient', () => {
  function sendRequest(url, bodyLimit = Infinity) {
    return createNodeHttpClient(routing).sendRequest({
      url,
      headers: {},
      getBodyLimit: () => bodyLimit,
      signal: new AbortController().signal,
    });
  }

  test('reports the final URL of a redirect', async () => {
    server.setFault('https://go.example/v', { redirectUrl: FILE_URL });

    expect(await sendRequest('https://go.example/v')).toMatchObject({
      status: 200,
      finalUrl: FILE_URL,
    });
  });

  test('rejects a redirect loop', async () => {
    server.setFault(FILE_URL, { redirectUrl: FILE_URL });

    await expect(sendRequest(FILE_URL)).rejects.toMatchObject({
      errorCode: 'network_error',
    });
  });

  test.each([false, true])(
    'returns no body past the limit (omitsContentLength: %s)',
    async omitsContentLength => {
      server.setFault(FILE_URL, { omitsContentLength });

      expect(await sendRequest(FILE_URL, 999)).toMatchObject({
        status: 200,
        body: null,
      });
    },
  );

  test('decompresses gzip', async () => {
    server.addResource(FILE_URL, {
      content: gzipSync(FILE_TEXT),
      headers: { 'content-encoding': 'gzip' },
    });

    const { body } = await sendRequest(FILE_URL);

    expect(Buffer.from(body).toString()).toBe(FILE_TEXT);
  });
});

describe('Downloader', () => {
  function downloadFile(
    downloader = createNodeDownloader(routing),
    overrides = {},
  ) {
    return downloader.downloadFile({
      url: FILE_URL,
      headers: {},
      destinationPath: filePath,
      signal: new AbortController().signal,
      onResponse: () => {},
      onProgress: () => {},
      ...overrides,
    });
  }

  test('overwrites its destination', async () => {
    fs.writeFileSync(filePath, 'x'.repeat(2000));

    await downloadFile();

    expect(fs.readFileSync(filePath, 'utf8')).toBe(FILE_TEXT);
  });

  test('leaves a prefix when the connection closes early', async () => {
    server.setFault(FILE_URL, { closeAfterBytes: 600 });

    await expect(downloadFile()).rejects.toMatchObject({
      errorCode: 'network_error',
    });

    expect(fs.readFileSync(filePath, 'utf8')).toBe(FILE_TEXT.slice(0, 600));
  });

  test('writes nothing when onResponse aborts', async () => {
    const controller = new AbortController();
    const overrides = {
      signal: controller.signal,
      onResponse: () => controller.abort(),
    };

    await expect(downloadFile(undefined, overrides)).rejects.toMatchObject({
      errorCode: 'aborted',
    });

    expect(fs.existsSync(filePath)).toBe(false);
  });

  test.each([true, false])(
    'honours reusesConnections: %s',
    async reusesConnections => {
      const downloader = createNodeDownloader({
        ...routing,
        reusesConnections,
      });

      await downloadFile(downloader);
      await downloadFile(downloader);

      expect(server.requests[1].isNewConnection).toBe(!reusesConnections);
    },
  );
});

test('the gallery never replaces an asset', async () => {
  const galleryPath = path.join(directoryPath, 'gallery');
  const gallery = createDirectoryGallery(galleryPath);

  for (const text of ['first', 'second']) {
    fs.writeFileSync(filePath, text);
    await gallery.saveVideo(filePath, 'Saved videos');
  }

  expect(fs.readdirSync(galleryPath).sort()).toEqual([
    'Clip (2).mp4',
    'Clip.mp4',
  ]);
  expect(fs.readFileSync(path.join(galleryPath, 'Clip.mp4'), 'utf8')).toBe(
    'first',
  );
});

test('a second storage instance reads a key that is no valid file name', async () => {
  const key = `../clip\n${'é'.repeat(2048)}`;
  await createFileStorage(directoryPath).setItem(key, 'first\nsecond');

  const storage = createFileStorage(directoryPath);

  expect(await storage.getMany(await storage.getAllKeys())).toEqual({
    [key]: 'first\nsecond',
  });
});
