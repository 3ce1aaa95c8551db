import path from 'node:path';

export type Scene = 'coast' | 'dunes' | 'forest' | 'night' | 'ridge';

export const SAMPLE_DURATION_SEC = 12;
export const SAMPLE_SEGMENT_SEC = 3;

/** Returns the absolute path of a file or directory that generateSamples.ts writes. */
export function getMediaPath(relativePath: string): string {
  return path.join(__dirname, 'media', relativePath);
}
