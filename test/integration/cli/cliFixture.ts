import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';
import { startSampleServer } from '../../../dev/samples/sampleServer';

const PROJECT_ROOT = path.join(__dirname, '../../..');

/** Gives each test its own server and directories, in the fields of the returned object. */
export function setUpCliFixture() {
  const fixture = { startCli, runCli, runDownload, listOutputFiles };
  let rootDirectory;

  beforeEach(async () => {
    rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'amberclip-test-'));
    fixture.server = await startSampleServer();
    fixture.outputDirectory = path.join(rootDirectory, 'output');
    fixture.dataDirectory = path.join(rootDirectory, 'data');
    fs.mkdirSync(fixture.outputDirectory);
  });

  afterEach(async () => {
    await fixture.server.close();
    fs.rmSync(rootDirectory, { recursive: true });
  });

  /** The CLI is the child process itself, so that a signal reaches it. */
  function startCli(commandArguments, environment = {}) {
    return spawn(
      process.execPath,
      ['--import', 'tsx', 'dev/cli/main.ts', ...commandArguments],
      {
        cwd: PROJECT_ROOT,
        env: {
          ...process.env,
          SAMPLE_ORIGIN_URL: fixture.server.originUrl,
          ...environment,
        },
        stdio: ['ignore', 'pipe', 'ignore'],
      },
    );
  }

  async function runCli(commandArguments, environment = {}) {
    const childProcess = startCli(commandArguments, environment);
    const [stdout, [exitCode]] = await Promise.all([
      readText(childProcess.stdout),
      once(childProcess, 'close'),
    ]);
    return { exitCode, output: JSON.parse(stdout) };
  }

  /** Asserts that the job completes, and resolves with the path of the saved file. */
  async function runDownload(url, ...optionArguments) {
    const result = await runCli([
      'download',
      url,
      '--output-directory',
      fixture.outputDirectory,
      ...optionArguments,
    ]);
    expect(result).toMatchObject({
      exitCode: 0,
      output: { state: 'completed', errorCode: null },
    });
    return path.join(fixture.outputDirectory, result.output.galleryAssetId);
  }

  function listOutputFiles() {
    return fs.readdirSync(fixture.outputDirectory).sort();
  }

  return fixture;
}
