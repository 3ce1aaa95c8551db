import type { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import type { NetworkConditions } from './serverTypes';

const MAX_CHUNK_BYTES = 64 * 1024;
const CHUNKS_PER_SEC = 50;
/** One for TCP and one for TLS 1.3. */
const HANDSHAKE_ROUND_TRIP_COUNT = 2;
/** A sender may make up for this much delay, because timers fire late. */
const MAX_BURST_MS = 10;

interface Channel {
  busyUntilMs: number;
}

export interface SimulatedNetwork {
  setConditions(changes: Partial<NetworkConditions>): void;
  waitForRoundTrips(isNewConnection: boolean): Promise<void>;
  getChunkLength(): number;
  /** Resolves when the link and socket have had the time to carry byteCount bytes. */
  waitForBandwidth(socket: Socket, byteCount: number): Promise<void>;
}

/** Returns the delay in milliseconds until channel has carried byteCount more bytes. */
function reserveChannel(
  channel: Channel,
  byteCount: number,
  bytesPerSec: number | null,
): number {
  if (bytesPerSec === null) {
    return 0;
  }
  const nowMs = performance.now();
  channel.busyUntilMs =
    Math.max(channel.busyUntilMs, nowMs - MAX_BURST_MS) +
    (byteCount / bytesPerSec) * 1000;
  return channel.busyUntilMs - nowMs;
}

async function waitForDelay(delayMs: number): Promise<void> {
  if (delayMs > 0) {
    await sleep(delayMs);
  }
}

export function createSimulatedNetwork(): SimulatedNetwork {
  const conditions: NetworkConditions = {
    linkBytesPerSec: null,
    connectionBytesPerSec: null,
    roundTripMs: 0,
  };
  const link: Channel = { busyUntilMs: 0 };
  const connections = new WeakMap<Socket, Channel>();

  return {
    setConditions(changes) {
      Object.assign(conditions, changes);
    },

    waitForRoundTrips(isNewConnection) {
      const handshakeCount = isNewConnection ? HANDSHAKE_ROUND_TRIP_COUNT : 0;
      return waitForDelay(conditions.roundTripMs * (1 + handshakeCount));
    },

    getChunkLength() {
      const bytesPerSec = Math.min(
        conditions.linkBytesPerSec ?? Infinity,
        conditions.connectionBytesPerSec ?? Infinity,
      );
      return Math.min(MAX_CHUNK_BYTES, Math.ceil(bytesPerSec / CHUNKS_PER_SEC));
    },

    waitForBandwidth(socket, byteCount) {
      const connection = connections.get(socket) ?? { busyUntilMs: 0 };
      connections.set(socket, connection);
      return waitForDelay(
        Math.max(
          reserveChannel(link, byteCount, conditions.linkBytesPerSec),
          reserveChannel(
            connection,
            byteCount,
            conditions.connectionBytesPerSec,
          ),
        ),
      );
    },
  };
}
