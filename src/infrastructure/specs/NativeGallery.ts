import { TurboModuleRegistry, type TurboModule } from 'react-native';

/**
 * MediaStore on Android and PhotoKit on iOS. Rejection codes are 'no_gallery_permission',
 * 'not_enough_storage', 'unsupported_media' (Photos refused the file) and 'gallery_failed'.
 */
export interface Spec extends TurboModule {
  /** Prompts for Photos access on iOS. Resolves at once on Android, which uses PermissionsAndroid. */
  requestPermission(): Promise<void>;
  /** Resolves with a content URI on Android and a local identifier on iOS. */
  saveVideo(path: string, album: string, mimeType: string): Promise<string>;
  /** Android only: iOS rejects with 'unsupported_media'. */
  saveAudio(path: string, mimeType: string): Promise<string>;
  findVideo(fileName: string, album: string): Promise<string | null>;
  findAudio(fileName: string): Promise<string | null>;
  /** Resolves with 'present', 'missing' or 'unknown'. */
  getAssetStatus(assetId: string): Promise<string>;
  /** On iOS, assetId can also be the absolute path of a file in Documents. */
  openAsset(assetId: string): Promise<void>;
  /** On iOS, assetId can also be the absolute path of a file in Documents. */
  shareAsset(assetId: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AmberclipGallery');
