// Looks up links on the Hermes VM against resources in memory, and logs one LookupRun per link.
import './phoneGlobals';
import { fromHex } from '@exodus/bytes/hex.js';
import type { ClipInfo } from '../../src/domain/clip';
import type {
  HttpRequest,
  HttpResponse,
} from '../../src/domain/interfaces/http';
import { createLookupServices } from '../../src/services/lookup/createLookupServices';

export interface LookupInput {
  urls: string[];
  /** The body of each URL, in hexadecimal. */
  bodies: Record<string, string>;
}

export interface LookupRun {
  clip: ClipInfo | null;
  error: string | null;
  elapsedMs: number;
  /** The longest time for which the event loop did not run. */
  longestTaskMs: number;
}

declare const hermesInput: LookupInput;

const bodies = new Map(
  Object.entries(hermesInput.bodies).map(([url, hex]) => [url, fromHex(hex)]),
);

function waitForNextTask(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

async function sendRequest({
  url,
  headers,
}: HttpRequest): Promise<HttpResponse> {
  await waitForNextTask();
  const body = bodies.get(url) ?? null;
  const range = /(\d+)-(\d+)/.exec(headers.Range ?? '');
  if (!body || !range) {
    return { status: body ? 200 : 404, headers: {}, finalUrl: url, body };
  }
  const start = Number(range[1]);
  const end = Math.min(body.length, Number(range[2]) + 1);
  return {
    status: 206,
    headers: { 'content-range': `bytes ${start}-${end - 1}/${body.length}` },
    finalUrl: url,
    body: body.subarray(start, end),
  };
}

const { lookupClient } = createLookupServices({
  httpClient: { sendRequest },
  flagSource: { fetchFlags: async () => [] },
  storage: {
    getAllKeys: async () => [],
    getItem: async () => null,
    getMany: async () => ({}),
    setItem: async () => {},
    removeMany: async () => {},
  },
  networkMonitor: {
    readConnection: async () => 'wifi',
    subscribe: () => () => {},
  },
  appLifecycle: { isForeground: () => true, subscribe: () => () => {} },
});

async function runLookup(url: string): Promise<LookupRun> {
  const startTime = Date.now();
  const run: LookupRun = {
    clip: null,
    error: null,
    elapsedMs: 0,
    longestTaskMs: 0,
  };
  lookupClient.lookup(url).then(
    clip => (run.clip = clip),
    error => (run.error = String(error)),
  );
  while (!run.clip && !run.error) {
    await waitForNextTask();
    const elapsedMs = Date.now() - startTime;
    run.longestTaskMs = Math.max(run.longestTaskMs, elapsedMs - run.elapsedMs);
    run.elapsedMs = elapsedMs;
  }
  return run;
}

async function runLookups(): Promise<void> {
  for (const url of hermesInput.urls) {
    await waitForNextTask();
    console.log(JSON.stringify(await runLookup(url)));
  }
}

runLookups();
