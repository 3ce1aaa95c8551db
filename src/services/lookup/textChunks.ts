import { TextDecoder } from '@exodus/bytes/encoding.js';
import { yieldWhenDue } from './timeSlice';

// About 3 ms of HTML parsing on Hermes.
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
    await yieldWhenDue(signal);
    const end = offset + CHUNK_BYTES;
    handleChunk(
      decoder.decode(bytes.subarray(offset, end), {
        stream: end < bytes.length,
      }),
    );
  }
}
