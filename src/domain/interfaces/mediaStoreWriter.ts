import type { MediaKind } from '../clip';

export const VIDEO_ALBUM_NAME = 'Saved videos';

/** 'unknown' when the app lacks the access to tell. */
export type AssetStatus = 'present' | 'missing' | 'unknown';

/** 'files' is the app's directory in the iOS Files app, for media that Photos cannot hold. */
export type AssetLocation = 'gallery' | 'files';

/**
 * saveVideo and saveAudio copy the file under its own base name and resolve with the asset id.
 * An asset is visible only once complete, and never replaces another. They reject with
 * 'no_gallery_permission', 'not_enough_storage' or 'gallery_failed'.
 */
export interface MediaStoreWriter {
  /** Prompts when the platform requires a permission for kind and the user has not answered. */
  requestPermission(kind: MediaKind): Promise<void>;
  saveVideo(path: string, album: string): Promise<string>;
  saveAudio(path: string): Promise<string>;
  /** Returns the id of the complete asset that was saved as fileName, or null. */
  findAsset(
    kind: MediaKind,
    fileName: string,
    album: string,
  ): Promise<string | null>;
  getAssetStatus(assetId: string): Promise<AssetStatus>;
  getAssetLocation(assetId: string): AssetLocation;
  /** Opens the system viewer. Rejects when the asset is missing or no app can open it. */
  openAsset(assetId: string): Promise<void>;
  /** Opens the share sheet. Rejects when the asset is missing. */
  shareAsset(assetId: string): Promise<void>;
}
