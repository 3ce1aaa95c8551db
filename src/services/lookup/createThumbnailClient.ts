import { toBase64 } from '@exodus/bytes/base64.js';
import type {
  ThumbnailClient,
  ThumbnailImage,
} from '../../domain/interfaces/lookup';
import { getOrCreate } from './collections';
import { readAscii } from './contentFormat';
import { MAX_THUMBNAIL_BYTES } from './limits';
import { fetchWhole } from './network/responses';
import type { Session, SessionRunner } from './network/session';
import { runInTimeSlice } from './timeSlice';

const MAX_REMEMBERED_COUNT = 4;
// A multiple of 3, so that the encoded chunks need no padding between them.
const BASE64_CHUNK_BYTES = 3 * 8192;

const IMAGE_SIGNATURES: [mimeType: string, signature: RegExp][] = [
  ['image/jpeg', /^\xff\xd8\xff/],
  ['image/png', /^\x89PNG/],
  ['image/gif', /^GIF8/],
  ['image/webp', /^RIFF[^]{4}WEBP/],
  ['image/avif', /^[^]{4}ftypavi[fs]/],
];

interface FetchedThumbnail {
  image: ThumbnailImage;
  hosts: ReadonlySet<string>;
}

async function encodeBase64(
  bytes: Uint8Array,
  signal: AbortSignal,
): Promise<string> {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += BASE64_CHUNK_BYTES) {
    const chunk = bytes.subarray(offset, offset + BASE64_CHUNK_BYTES);
    chunks.push(await runInTimeSlice(signal, () => toBase64(chunk)));
  }
  return chunks.join('');
}

async function fetchImage(
  session: Session,
  url: string,
): Promise<FetchedThumbnail> {
  const { body } = await fetchWhole(session, url, MAX_THUMBNAIL_BYTES);
  const signature = body ? readAscii(body, 0, 12) : '';
  const [mimeType] =
    IMAGE_SIGNATURES.find(([, pattern]) => pattern.test(signature)) ?? [];
  if (!body || !mimeType) {
    throw new TypeError(
      `The response is not an image of at most ${MAX_THUMBNAIL_BYTES} bytes.`,
    );
  }
  const base64 = await encodeBase64(body, session.signal);
  return { image: { mimeType, base64 }, hosts: session.hosts };
}

export function createThumbnailClient(
  runSession: SessionRunner,
): ThumbnailClient {
  // Preview and the queue ask for the same image, and share one request through this map.
  const thumbnails = new Map<string, Promise<FetchedThumbnail>>();

  async function readThumbnail(
    session: Session,
    url: string,
  ): Promise<ThumbnailImage> {
    const thumbnail = getOrCreate(thumbnails, url, () =>
      fetchImage(session, url),
    );
    [...thumbnails.keys()]
      .slice(0, -MAX_REMEMBERED_COUNT)
      .forEach(oldUrl => thumbnails.delete(oldUrl));
    const { image, hosts } = await thumbnail;
    hosts.forEach(host => session.requireAllowedHost(host));
    return image;
  }

  return {
    fetchThumbnail: url =>
      runSession(session => readThumbnail(session, url)).catch(() => {
        thumbnails.delete(url);
        return null;
      }),
  };
}
