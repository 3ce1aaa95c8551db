import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { ERROR_TEXTS } from '../../src/constants/strings';
import type { PipelineDevice } from '../../src/domain/interfaces/services';
import { getOptionLabel } from '../../src/domain/options';
import { createLookupServices } from '../../src/services/lookup/createLookupServices';
import { createNodeDevice } from '../node/nodeDevice';
import { isFfmpegInstalled } from '../node/nodeFfmpegRunner';
import { startSampleServer } from '../samples/sampleServer';
import { downloadClip } from './downloadClip';
import { CliError } from './failures';
import type { Command } from './parseCommand';

export interface CommandResult {
  exitCode: 0 | 1;
  output: object;
}

function createDirectory(directoryPath: string): void {
  try {
    fs.mkdirSync(directoryPath, { recursive: true });
  } catch (error) {
    throw new CliError('invalid_arguments', (error as Error).message);
  }
}

async function runOnDevice(
  device: PipelineDevice,
  { url, download }: Command,
  signal: AbortSignal,
): Promise<CommandResult> {
  if (!download) {
    const clip = await createLookupServices(device).lookupClient.lookup(url, {
      signal,
    });
    const options = clip.options.map(option => ({
      ...option,
      label: getOptionLabel(option),
    }));
    return { exitCode: 0, output: { ...clip, options } };
  }
  // A file that is saved byte for byte is still verified with ffprobe.
  if (!isFfmpegInstalled()) {
    throw new CliError(
      'processing_failed',
      'FFmpeg is not installed: download requires ffmpeg and ffprobe on PATH.',
    );
  }
  createDirectory(download.outputDirectory);
  const job = await downloadClip(device, url, download, signal);
  return job.errorCode === null
    ? { exitCode: 0, output: job }
    : {
        exitCode: 1,
        output: { ...job, message: ERROR_TEXTS[job.errorCode].message },
      };
}

/** Runs command in its data directory, or in a temporary one that is then removed. */
export async function runCommand(
  command: Command,
  signal: AbortSignal,
): Promise<CommandResult> {
  const sampleServer = command.sampleOriginUrl
    ? null
    : await startSampleServer();
  const dataDirectory =
    command.dataDirectory ??
    fs.mkdtempSync(path.join(os.tmpdir(), 'amberclip-'));
  try {
    createDirectory(dataDirectory);
    const device = createNodeDevice({
      routing: {
        sampleOriginUrl: sampleServer?.originUrl ?? command.sampleOriginUrl,
        routesAllHosts: !sampleServer,
      },
      dataDirectory,
      galleryDirectory: command.download?.outputDirectory ?? dataDirectory,
    });
    return await runOnDevice(device, command, signal);
  } finally {
    await sampleServer?.close();
    if (!command.dataDirectory) {
      fs.rmSync(dataDirectory, { recursive: true, force: true });
    }
  }
}
