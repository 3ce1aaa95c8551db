import type { ClipInfo } from '../clip';
import type { Segment } from '../playlist';

export interface LookupOptions {
  signal?: AbortSignal;
  bypassCache?: boolean;
}

export interface LookupClient {
  /** Rejects only with an AppError. */
  lookup(url: string, options?: LookupOptions): Promise<ClipInfo>;
}

export interface FlagSource {
  /** Resolves with the blocked host names. */
  fetchFlags(): Promise<string[]>;
}

export interface PlaylistReader {
  /** Reads an HLS media playlist under the checks and limits of a lookup. */
  readSegments(url: string, signal: AbortSignal): Promise<Segment[]>;
}

export interface ThumbnailImage {
  mimeType: string;
  base64: string;
}

export interface ThumbnailClient {
  /** Resolves with null when the URL is refused, fails or is not an image. Never rejects. */
  fetchThumbnail(url: string): Promise<ThumbnailImage | null>;
}

export interface LookupServices {
  lookupClient: LookupClient;
  playlistReader: PlaylistReader;
  thumbnailClient: ThumbnailClient;
}
