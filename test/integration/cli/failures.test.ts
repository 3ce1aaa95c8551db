import fs from 'node:fs';
import { SAMPLE_LINKS } from '../../../dev/samples/sampleLinks';
import { ERROR_TEXTS } from '../../../src/constants/strings';
import { setUpCliFixture } from './cliFixture';

const cli = setUpCliFixture();
const { url: MP4_URL } = SAMPLE_LINKS.directMp4;
const SEGMENT_URL = 'https://stream.example/ridge/720/2.m2ts';

function runDownload(commandArguments, environment = {}) {
  return cli.runCli(
    [
      'download',
      ...commandArguments,
      '--output-directory',
      cli.outputDirectory,
    ],
    environment,
  );
}

test.each([
  ['invalid_link', ['ftp://films.example/clip.mp4']],
  ['not_public', [SAMPLE_LINKS.loginPage.url]],
  ['option_unavailable', [MP4_URL, '--option-label', '1440p MP4']],
  ['invalid_trim_range', [MP4_URL, '--trim-range', '5-60']],
])(
  "fails with %s and the app's message, and saves nothing",
  async (errorCode, commandArguments) => {
    const result = await runDownload(commandArguments);

    expect(result).toEqual({
      exitCode: 1,
      output: { errorCode, message: ERROR_TEXTS[errorCode].message },
    });
    expect(cli.listOutputFiles()).toEqual([]);
  },
);

test.each([
  ['--output-directory is required', ['download', MP4_URL]],
  ["Unknown option '--quality'", ['lookup', MP4_URL, '--quality', '720']],
])('reports bad arguments: %s', async (problem, commandArguments) => {
  expect(await cli.runCli(commandArguments)).toEqual({
    exitCode: 1,
    output: {
      errorCode: 'invalid_arguments',
      message: expect.stringContaining(problem),
    },
  });
});

test('leaves no file and no part when a segment request fails', async () => {
  cli.server.setFault(SEGMENT_URL, { status: 404 });

  const result = await runDownload([
    SAMPLE_LINKS.hls.url,
    '--data-directory',
    cli.dataDirectory,
  ]);

  expect(result).toMatchObject({
    exitCode: 1,
    output: {
      state: 'failed',
      errorCode: 'link_unavailable',
      message: ERROR_TEXTS.link_unavailable.message,
    },
  });
  expect(cli.listOutputFiles()).toEqual([]);
  const entries = fs.readdirSync(cli.dataDirectory + '/files', {
    recursive: true,
    withFileTypes: true,
  });
  expect(entries.filter(entry => entry.isFile())).toEqual([]);
});

test('removes its temporary directory after a failure', async () => {
  cli.server.setFault(SEGMENT_URL, { status: 404 });
  fs.mkdirSync(cli.dataDirectory);

  const { exitCode } = await runDownload([SAMPLE_LINKS.hls.url], {
    TMPDIR: cli.dataDirectory,
    TSX_DISABLE_CACHE: '1',
  });

  expect(exitCode).toBe(1);
  expect(fs.readdirSync(cli.dataDirectory)).toEqual([]);
});

test('names FFmpeg and saves nothing when it is not on PATH', async () => {
  const result = await runDownload([MP4_URL, '--option-label', 'MP3'], {
    PATH: cli.outputDirectory,
  });

  expect(result).toEqual({
    exitCode: 1,
    output: {
      errorCode: 'processing_failed',
      message: expect.stringContaining('FFmpeg is not installed'),
    },
  });
  expect(cli.listOutputFiles()).toEqual([]);
});
