import { z } from 'zod';
import { containerSchema, mediaKindSchema } from '../../../domain/clip';
import { ERROR_CODES } from '../../../domain/errors';
import { JOB_STATES, type DownloadJob } from '../../../domain/job';
import { parseJson } from '../../../domain/json';

const FORMAT_VERSION = 1;

const nullableString = z.string().nullable();
const nullableNumber = z.number().nullable();

const recordSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  job: z.object({
    // The id is a directory name.
    id: z.string().regex(/^[\w-]+$/),
    clipId: z.string(),
    sourceUrl: z.string(),
    title: z.string(),
    thumbnailUrl: nullableString,
    thumbnailPath: nullableString,
    optionId: z.string(),
    label: z.string(),
    kind: mediaKindSchema,
    container: containerSchema,
    durationSec: nullableNumber,
    trimRange: z
      .object({ startSec: z.number(), endSec: z.number() })
      .nullable()
      .default(null),
    audioLanguageId: nullableString.default(null),
    state: z.enum(JOB_STATES).exclude(['cancelled']),
    position: z.number(),
    bytesDone: z.number(),
    bytesTotal: nullableNumber,
    attempts: z.number(),
    errorCode: z.enum(ERROR_CODES).nullable(),
    tempPath: nullableString,
    galleryAssetId: nullableString,
    createdAt: z.string(),
    completedAt: nullableString,
  }),
});

export function serializeJob(job: DownloadJob): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, job });
}

/** Returns null for a corrupt record or another format version. */
export function parseJob(recordText: string | null): DownloadJob | null {
  return parseJson(recordText, recordSchema)?.job ?? null;
}
