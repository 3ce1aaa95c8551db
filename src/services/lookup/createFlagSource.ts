import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { AppError, createStatusError } from '../../domain/errors';
import type { HttpClient } from '../../domain/interfaces/http';
import type { FlagSource } from '../../domain/interfaces/lookup';
import { parseJson } from '../../domain/json';
import { FLAG_TIMEOUT_MS, flagFileSchema } from './network/hostFlags';
import { runWithTimeout } from './network/runWithTimeout';

const MAX_FLAG_FILE_BYTES = 1024 * 1024;

export function createFlagSource(
  httpClient: HttpClient,
  hostFlagsUrl: string,
): FlagSource {
  async function readFlagFile(signal: AbortSignal): Promise<string[]> {
    const { status, body } = await httpClient.sendRequest({
      url: hostFlagsUrl,
      headers: { 'Cache-Control': 'no-cache' },
      getBodyLimit: () => MAX_FLAG_FILE_BYTES,
      signal,
    });
    if (status !== 200) {
      throw createStatusError(status);
    }
    // trim also removes a byte order mark, which JSON.parse rejects.
    const flagFile = parseJson(
      body && utf8toStringLoose(body).trim(),
      flagFileSchema,
    );
    if (!flagFile) {
      throw new AppError(
        'server_error',
        'The flag file is not a JSON object with a blockedHosts array.',
      );
    }
    return flagFile.blockedHosts;
  }

  return { fetchFlags: () => runWithTimeout(FLAG_TIMEOUT_MS, readFlagFile) };
}
