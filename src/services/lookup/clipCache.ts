import { z } from 'zod';
import { clipInfoSchema } from '../../domain/clip';
import type { KeyValueStorage } from '../../domain/interfaces/device';
import { parseJson } from '../../domain/json';

const KEY_PREFIX = 'clip:';
const MAX_AGE_MS = 30 * 60_000;

const cachedClipSchema = z.object({
  clip: clipInfoSchema,
  /** Every host that the lookup depended on, so that a later block applies to the clip. */
  hosts: z.array(z.string()),
});

export type CachedClip = z.infer<typeof cachedClipSchema>;

/** No method rejects, because a lookup works without its cache. */
export interface ClipCache {
  readClip(url: string): Promise<CachedClip | null>;
  writeClip(cachedClip: CachedClip): Promise<void>;
  removeExpiredClips(): Promise<void>;
}

function parseFreshClip(text: string | null): CachedClip | null {
  const cachedClip = parseJson(text, cachedClipSchema);
  const ageMs = Date.now() - Date.parse(cachedClip?.clip.fetchedAt ?? '');
  // A negative age means that the clock was set back.
  return ageMs >= 0 && ageMs < MAX_AGE_MS ? cachedClip : null;
}

export function createClipCache(storage: KeyValueStorage): ClipCache {
  async function removeExpiredClips(): Promise<void> {
    const allKeys = await storage.getAllKeys();
    const keys = allKeys.filter(key => key.startsWith(KEY_PREFIX));
    const texts = await storage.getMany(keys);
    await storage.removeMany(
      keys.filter(key => !parseFreshClip(texts[key] ?? null)),
    );
  }

  return {
    readClip: url =>
      storage.getItem(KEY_PREFIX + url).then(parseFreshClip, () => null),
    writeClip: cachedClip =>
      storage
        .setItem(
          KEY_PREFIX + cachedClip.clip.sourceUrl,
          JSON.stringify(cachedClip),
        )
        .catch(() => undefined),
    removeExpiredClips: () => removeExpiredClips().catch(() => undefined),
  };
}
