import { TextDecoder } from '@exodus/bytes/encoding.js';
import { runInTimeSlice } from './timeSlice';

// At most about 10 ms of HTML parsing on Hermes.
const CHUNK_BYTES = 4096;

/** Decodes bytes chunk by chunk, yielding to the event loop in between. */
export async function forEachTextChunk(
  bytes: Uint8Array,
  encoding: string,
  signal: AbortSignal,
  handleChunk: (text: string) => void,
): Promise<void> {
  const decoder = new TextDecoder(encoding);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const end = offset + CHUNK_BYTES;
    const chunk = bytes.subarray(offset, end);
    await runInTimeSlice(signal, () =>
      handleChunk(decoder.decode(chunk, { stream: end < bytes.length })),
    );
  }
}
