import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Resolves with ffprobe's JSON for path: `format` and `streams`. Durations and bit rates are strings. */
export async function probeMedia(path) {
  const { stdout } = await promisify(execFile)('ffprobe', [
    ...['-v', 'error', '-show_format', '-show_streams', '-of', 'json'],
    path,
  ]);
  return JSON.parse(stdout);
}
