import { z } from 'zod';
import type { KeyValueStorage } from '../../../domain/interfaces/device';
import type { FlagSource } from '../../../domain/interfaces/lookup';
import { parseJson } from '../../../domain/json';
import { validateUrl } from '../../../domain/links';
import { runWithTimeout } from './runWithTimeout';

export const FLAG_TIMEOUT_MS = 5000;
const STORAGE_KEY = 'hostFlags';

export const flagFileSchema = z.object({ blockedHosts: z.array(z.string()) });

export interface HostFlags {
  refreshFlags(): void;
  /** Waits only for a refresh that is in flight. Never rejects. */
  readBlockedHosts(): Promise<ReadonlySet<string>>;
}

/** True when host or one of its parent domains is in blockedHosts. */
export function isHostBlocked(
  host: string,
  blockedHosts: ReadonlySet<string>,
): boolean {
  const labels = host.split('.');
  return labels.some((_, index) =>
    blockedHosts.has(labels.slice(index).join('.')),
  );
}

/** The flag file is edited by hand, so an entry may be a URL, a wildcard or in mixed case. */
function normalizeHosts(entries: string[]): Set<string> {
  return new Set(
    entries.flatMap(entry => {
      const host = entry.trim().replace(/^(https?:\/\/)?(\*?\.)?/i, '');
      const validation = validateUrl(`https://${host}`);
      return validation.isValid ? [validation.host] : [];
    }),
  );
}

export function createHostFlags(
  flagSource: FlagSource,
  storage: KeyValueStorage,
): HostFlags {
  let blockedHosts: ReadonlySet<string> | null = null;
  let pendingRefresh: Promise<void> | null = null;

  async function readStoredHosts(): Promise<Set<string>> {
    const text = await storage.getItem(STORAGE_KEY).catch(() => null);
    return normalizeHosts(parseJson(text, flagFileSchema)?.blockedHosts ?? []);
  }

  async function updateBlockedHosts(): Promise<void> {
    try {
      const entries = await runWithTimeout(FLAG_TIMEOUT_MS, () =>
        flagSource.fetchFlags(),
      );
      blockedHosts = normalizeHosts(entries);
      await storage.setItem(
        STORAGE_KEY,
        JSON.stringify({ blockedHosts: entries }),
      );
    } catch {
      blockedHosts ??= await readStoredHosts();
    }
  }

  return {
    refreshFlags() {
      pendingRefresh ??= updateBlockedHosts().finally(() => {
        pendingRefresh = null;
      });
    },
    async readBlockedHosts() {
      await pendingRefresh;
      return blockedHosts ?? new Set();
    },
  };
}
