import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text as readText } from 'node:stream/consumers';
import { AppError, throwIfAborted } from '../../src/domain/errors';
import type {
  FfmpegCommand,
  FfmpegResult,
  FfmpegRunner,
} from '../../src/domain/interfaces/transcoder';

const MAX_LOG_LENGTH = 8_192;
const PROGRESS_ARGUMENTS = ['-nostats', '-progress', 'pipe:1'];
const PROGRESS_PATTERN = /^out_time_us=(\d+)$/;

export function isFfmpegInstalled(): boolean {
  return ['ffmpeg', 'ffprobe'].every(
    program => spawnSync(program, ['-version']).status === 0,
  );
}

/** Resolves with the exit code, or with 1 when a signal ended the process. */
async function waitForExit(childProcess: ChildProcess): Promise<number> {
  try {
    const [exitCode] = await once(childProcess, 'close');
    return exitCode ?? 1;
  } catch (error) {
    throw new AppError(
      'processing_failed',
      `${childProcess.spawnfile} did not start: ${String(error)}`,
    );
  }
}

async function executeCommand({
  commandArguments,
  signal,
  onProgress,
}: FfmpegCommand): Promise<FfmpegResult> {
  throwIfAborted(signal);
  const childProcess = spawn(
    'ffmpeg',
    [...PROGRESS_ARGUMENTS, ...commandArguments],
    { stdio: ['ignore', 'pipe', 'pipe'] },
  );
  let output = '';
  childProcess.stderr.setEncoding('utf8').on('data', (chunk: string) => {
    output = (output + chunk).slice(-MAX_LOG_LENGTH);
  });
  createInterface({ input: childProcess.stdout }).on('line', line => {
    const match = PROGRESS_PATTERN.exec(line);
    if (match) {
      onProgress(Number(match[1]) / 1_000_000);
    }
  });
  const killProcess = (): boolean => childProcess.kill('SIGKILL');
  signal.addEventListener('abort', killProcess);
  try {
    const exitCode = await waitForExit(childProcess);
    throwIfAborted(signal);
    return { exitCode, output };
  } finally {
    signal.removeEventListener('abort', killProcess);
  }
}

async function probeFile(commandArguments: string[]): Promise<FfmpegResult> {
  const childProcess = spawn('ffprobe', commandArguments, {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  const [exitCode, output] = await Promise.all([
    waitForExit(childProcess),
    readText(childProcess.stdout),
  ]);
  return { exitCode, output };
}

/** Runs the ffmpeg and ffprobe programs on PATH. */
export function createNodeFfmpegRunner(): FfmpegRunner {
  return { executeCommand, probeFile };
}
