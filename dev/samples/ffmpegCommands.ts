import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export const runProgram = promisify(execFile);

export async function runFfmpeg(commandArguments: string[]): Promise<void> {
  await runProgram('ffmpeg', ['-v', 'error', '-y', ...commandArguments]);
}

/** Splits constant arguments at whitespace. Pass a path as an argument of its own. */
export function splitArguments(text: string): string[] {
  return text.trim().split(/\s+/);
}

/** Returns the FFmpeg output arguments for a VOD playlist, `index.m3u8`, in directoryPath. */
export function getHlsArguments(
  directoryPath: string,
  segmentSec: number,
  segmentType: 'mpegts' | 'fmp4',
): string[] {
  // tsc and ESLint would read a `.ts` segment as TypeScript.
  const extension = segmentType === 'mpegts' ? 'm2ts' : 'm4s';
  return [
    ...splitArguments(`-f hls -hls_playlist_type vod -hls_time ${segmentSec}
      -hls_segment_type ${segmentType} -hls_segment_filename`),
    `${directoryPath}/%d.${extension}`,
    `${directoryPath}/index.m3u8`,
  ];
}
