import { createGeneratedContent } from '../../../../dev/samples/content';
import { createFakePhone, waitUntil } from './fakePhone';
import { createFileHandler } from './fakeServer';

export const FILE_URL = 'https://media.example/clip.mp4';
export const BODY = createGeneratedContent(1_000_000).readChunk(0, 1_000_000);
export const RANGE = 'bytes=200000-599999';
export const RANGE_BODY = BODY.subarray(200_000, 600_000);

/** A phone with a running process, and one request for RANGE of FILE_URL. */
export async function createTransferFixture() {
  const phone = createFakePhone();
  const { server, disk } = phone;
  const appProcess = phone.launchProcess();
  const directory = `${appProcess.fileSystem.rootDirectory}/parts`;
  const destinationPath = `${directory}/part.tmp`;
  await appProcess.fileSystem.createDirectory(directory);
  server.setHandler(FILE_URL, createFileHandler(BODY));

  function startTransfer(overrides = {}) {
    const controller = new AbortController();
    const request = {
      url: FILE_URL,
      headers: { Range: RANGE },
      destinationPath,
      allowsMobileData: true,
      signal: controller.signal,
      onResponse: jest.fn(),
      onProgress: jest.fn(),
      ...overrides,
    };
    const head = fixture.appProcess.downloader.downloadFile(request);
    return { ...request, head, controller };
  }

  /** Resolves once the server has sent byteCount bytes and then nothing more. */
  async function startStalledTransfer(byteCount, overrides = {}) {
    server.allowBytes(byteCount);
    const transfer = startTransfer(overrides);
    await waitUntil(server.isBlocked);
    return transfer;
  }

  const fixture = {
    ...phone,
    appProcess,
    directory,
    destinationPath,
    startTransfer,
    startStalledTransfer,
    hasFileContent: content => disk.files.get(destinationPath).equals(content),
  };
  return fixture;
}
