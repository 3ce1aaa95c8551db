import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { OUTSIDE_TEXT, startPreviewHarness } from './previewHarness';

let harness;

beforeAll(async () => {
  harness = await startPreviewHarness();
});

afterAll(() => harness.close());

describe('Host and Origin', () => {
  test.each(['127.0.0.1', 'localhost'])(
    'serves a page of %s',
    async hostname => {
      const host = `${hostname}:${new URL(harness.server.originUrl).port}`;

      const response = await harness.sendRequest('/', {
        host,
        origin: `http://${host}`,
      });

      expect(response.text).toBe('page');
    },
  );

  test('serves a navigation from a link on another site', async () => {
    const response = await harness.sendRequest('/', {
      'sec-fetch-site': 'cross-site',
      'sec-fetch-dest': 'document',
    });

    expect(response.text).toBe('page');
  });

  const FOREIGN_HEADERS = [
    { host: 'other.example' },
    { host: 'localhost.other.example' },
    { origin: 'https://other.example' },
    { origin: 'http://127.0.0.1:1' },
    { origin: 'null' },
    { 'sec-fetch-site': 'cross-site', 'sec-fetch-dest': 'video' },
    { 'sec-fetch-site': 'same-site', 'sec-fetch-dest': 'iframe' },
  ];

  test.each(FOREIGN_HEADERS)('refuses a request with %j', async headers => {
    expect((await harness.sendRequest('/', headers)).status).toBe(403);
  });

  test.each(FOREIGN_HEADERS)(
    'refuses a bridge connection with %j',
    async headers => {
      await expect(harness.connectPage({ headers })).rejects.toThrow('403');
    },
  );
});

describe('file routes', () => {
  test.each([
    '/files/../../outside.txt',
    '/files/..%2F..%2Foutside.txt',
    '/gallery/%2e%2e/%2e%2e/outside.txt',
  ])('refuses %s', async path => {
    expect((await harness.sendRequest(path)).status).toBe(403);
  });

  test('forbids scripts in a served file', async () => {
    writeFileSync(join(harness.filesDirectory, 'page.html'), '<p>page</p>');

    const response = await harness.sendRequest('/files/page.html');

    expect(response.status).toBe(200);
    expect(response.headers['content-security-policy']).toBe(
      "script-src 'none'",
    );
  });
});

describe('bridge paths', () => {
  const URL_FIELDS = { url: 'https://films.example/about', headers: {} };

  function createTranscodeRequest(insidePath, overrides) {
    return {
      input: { delivery: 'file', path: insidePath, durationSec: null },
      container: 'mp3',
      outputPath: `${insidePath}.mp3`,
      workDirectory: `${insidePath}.work`,
      coverPath: null,
      ...overrides,
    };
  }

  function createHlsInput(segment) {
    return {
      delivery: 'hls',
      mainTrack: { segments: [] },
      audioTrack: { segments: [segment] },
    };
  }

  const CALLS = {
    readTextFile: outside => ['readTextFile', outside],
    writeFile: outside => ['writeFile', outside, 'changed', 'utf8'],
    removePath: outside => ['removePath', outside],
    moveFile: (outside, inside) => ['moveFile', outside, inside],
    joinFiles: (outside, inside) => ['joinFiles', [outside], inside],
    downloadFile: outside => [
      'downloadFile',
      { ...URL_FIELDS, destinationPath: outside },
    ],
    saveVideo: outside => ['saveVideo', outside, 'album'],
    saveAudio: outside => ['saveAudio', outside],
    findAsset: () => ['findAsset', 'video', '../../outside.txt', 'album'],
    getAssetStatus: () => ['getAssetStatus', '../../outside.txt'],
    deleteGalleryFile: () => ['deleteGalleryFile', '../../outside.txt'],
    verifyFile: outside => ['verifyFile', outside, {}],
    'verifyFile, relative': () => ['verifyFile', 'file:outside.txt', {}],
    'extractThumbnail, input': (outside, inside) => [
      'extractThumbnail',
      outside,
      inside,
    ],
    'extractThumbnail, output': (outside, inside) => [
      'extractThumbnail',
      inside,
      outside,
    ],
    ...Object.fromEntries(
      Object.entries({
        input: path => ({ input: { delivery: 'file', path } }),
        segment: path => ({ input: createHlsInput({ path, initPath: null }) }),
        'init segment': initPath => ({
          input: createHlsInput({ path: null, initPath }),
        }),
        outputPath: outputPath => ({ outputPath }),
        workDirectory: workDirectory => ({ workDirectory }),
        coverPath: coverPath => ({ coverPath }),
      }).map(([name, createOverrides]) => [
        `transcode, ${name}`,
        (outside, inside) => [
          'transcode',
          createTranscodeRequest(inside, createOverrides(outside)),
        ],
      ]),
    ),
  };

  test.each(Object.entries(CALLS))(
    'refuses a path outside the data directory: %s',
    async (_name, createCall) => {
      const page = await harness.connectPage();
      const [method, ...parameters] = createCall(
        `${harness.filesDirectory}/../../outside.txt`,
        join(harness.filesDirectory, 'inside'),
      );

      await expect(page.callMethod(method, parameters)).rejects.toThrow(
        'is outside',
      );
      expect(readFileSync(harness.outsidePath, 'utf8')).toBe(OUTSIDE_TEXT);
    },
  );

  test.each(['executeCommand', 'constructor'])(
    'has no method %s',
    async method => {
      const page = await harness.connectPage();

      await expect(page.callMethod(method, [])).rejects.toThrow(
        'has no method',
      );
    },
  );
});
