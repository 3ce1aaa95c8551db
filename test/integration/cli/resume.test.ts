import { once } from 'node:events';
import {
  createFileContent,
  createPaddedMp4Content,
  hashContent,
} from '../../../dev/samples/content';
import { SAMPLE_LINKS } from '../../../dev/samples/sampleLinks';
import { getMediaPath } from '../../../dev/samples/sampleMedia';
import { MAX_CONNECTIONS_PER_HOST } from '../../../src/domain/connections';
import { setUpCliFixture } from './cliFixture';

const FILE_URL = 'https://files.example/Long.mp4';
const FILE_BYTES = 48_000_000;
const content = createPaddedMp4Content(getMediaPath('coast.mp4'), FILE_BYTES);
const cli = setUpCliFixture();

beforeEach(() => cli.server.addResource(FILE_URL, { content }));

/** The requests of a lookup have no If-Range. */
function isPartRequest({ headers }) {
  return 'if-range' in headers;
}

function getRangeStart({ headers }) {
  return Number(/\d+/.exec(headers.range));
}

/** Stalls each part in the second half of the file, and kills the CLI once every connection waits on one. */
async function killDownloadAtHalf() {
  const childProcess = cli.startCli([
    'download',
    FILE_URL,
    '--output-directory',
    cli.outputDirectory,
    '--data-directory',
    cli.dataDirectory,
  ]);
  let stalledCount = 0;
  cli.server.setFault(FILE_URL, request => {
    if (!isPartRequest(request) || getRangeStart(request) < FILE_BYTES / 2) {
      return null;
    }
    stalledCount += 1;
    if (stalledCount === MAX_CONNECTIONS_PER_HOST) {
      childProcess.kill('SIGKILL');
    }
    return { stallAfterBytes: 1000 };
  });
  expect(await once(childProcess, 'close')).toEqual([null, 'SIGKILL']);
  cli.server.setFault(FILE_URL, null);
  cli.server.requests.length = 0;
}

function expectSecondHalfOnly() {
  const partRequests = cli.server.requests.filter(isPartRequest);
  expect(Math.min(...partRequests.map(getRangeStart))).toBeGreaterThanOrEqual(
    FILE_BYTES / 2,
  );
}

test('repeating a command that was killed at 50% requests only the rest and gives identical bytes', async () => {
  await killDownloadAtHalf();
  expect(cli.listOutputFiles()).toEqual([]);

  const filePath = await cli.runDownload(
    FILE_URL,
    '--data-directory',
    cli.dataDirectory,
  );

  expectSecondHalfOnly();
  expect(hashContent(createFileContent(filePath))).toBe(hashContent(content));
  expect(cli.listOutputFiles()).toEqual(['Long (720p MP4).mp4']);
});

test('resumes a killed job although an earlier one with the same link has completed', async () => {
  await cli.runDownload(FILE_URL, '--data-directory', cli.dataDirectory);
  await killDownloadAtHalf();

  await cli.runDownload(FILE_URL, '--data-directory', cli.dataDirectory);

  expectSecondHalfOnly();
});

test('a command for another link does not run the killed job', async () => {
  await killDownloadAtHalf();

  await cli.runDownload(
    SAMPLE_LINKS.directMp3.url,
    '--data-directory',
    cli.dataDirectory,
  );

  expect(cli.server.requests.filter(({ url }) => url === FILE_URL)).toEqual([]);
  expect(cli.listOutputFiles()).toEqual(['Night sky talk (MP3).mp3']);
});
