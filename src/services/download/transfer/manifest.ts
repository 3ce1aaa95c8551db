import { z } from 'zod';
import type { FileSystem } from '../../../domain/interfaces/fileSystem';
import { parseJson } from '../../../domain/json';

const trackSchema = z.object({
  startSec: z.number(),
  segments: z.array(
    z.object({
      path: z.string().nullable(),
      initPath: z.string().nullable(),
      durationSec: z.number(),
      discontinuitySequence: z.number(),
    }),
  ),
});

const manifestSchema = z.object({
  /** Equal for two lookups of the same bytes, also when their URLs are signed differently. */
  fingerprint: z.string(),
  resourceNames: z.array(z.string()),
  needsProcessing: z.boolean(),
  expectsAudio: z.boolean(),
  /** A TranscodeInput whose paths are resource names. */
  input: z.discriminatedUnion('delivery', [
    z.object({
      delivery: z.literal('file'),
      path: z.string(),
      durationSec: z.number().nullable(),
    }),
    z.object({
      delivery: z.literal('hls'),
      mainTrack: trackSchema,
      audioTrack: trackSchema.nullable(),
    }),
  ]),
});

/** Identifies the source of a job's parts, and suffices to finish the job without a lookup. */
export type Manifest = z.infer<typeof manifestSchema>;

/** Resolves with null when the file is missing or was cut short by a crash. */
export async function readManifest(
  fileSystem: FileSystem,
  manifestPath: string,
): Promise<Manifest | null> {
  if ((await fileSystem.getFileSize(manifestPath)) === null) {
    return null;
  }
  return parseJson(await fileSystem.readTextFile(manifestPath), manifestSchema);
}
