import { PermissionsAndroid, Platform } from 'react-native';
import {
  containerSchema,
  type Container,
  type MediaKind,
} from '../domain/clip';
import { AppError } from '../domain/errors';
import type {
  AssetStatus,
  MediaStoreWriter,
} from '../domain/interfaces/mediaStoreWriter';
import { isAndroidApiAtLeast } from './androidApiLevel';
import { getDocumentPath, hasDocument, saveDocument } from './documentsStore';
import NativeGallery from './specs/NativeGallery';
import { convertNativeError } from './transfer/nativeErrors';

const SCOPED_STORAGE_API_LEVEL = 29;
const MIME_TYPES: Record<Container, string> = {
  mp4: 'video/mp4',
  webm: 'video/webm',
  mp3: 'audio/mpeg',
  m4a: 'audio/mp4',
};

function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

function getExtension(path: string): string {
  return path.slice(path.lastIndexOf('.') + 1);
}

function getMimeType(path: string): string {
  return MIME_TYPES[containerSchema.parse(getExtension(path))];
}

/** On iOS, everything except MP4 video goes to Documents. */
function canGalleryHold(path: string): boolean {
  return Platform.OS === 'android' || getExtension(path) === 'mp4';
}

/** The id of a document is its file name. Content URIs and Photos identifiers contain a slash. */
function isDocumentId(assetId: string): boolean {
  return !assetId.includes('/');
}

function getNativeAssetId(assetId: string): string {
  return isDocumentId(assetId) ? getDocumentPath(assetId) : assetId;
}

function hasErrorCode(error: unknown, code: string): boolean {
  return (error as { code?: string }).code === code;
}

function throwGalleryError(error: unknown): never {
  throw hasErrorCode(error, 'no_gallery_permission')
    ? new AppError('no_gallery_permission', String(error))
    : convertNativeError(error, 'gallery_failed');
}

async function requestStoragePermission(): Promise<void> {
  if (!isAndroidApiAtLeast(SCOPED_STORAGE_API_LEVEL)) {
    // Android 8 and 9 grant only the permissions that are named. One prompt covers both.
    await PermissionsAndroid.requestMultiple([
      PermissionsAndroid.PERMISSIONS.READ_EXTERNAL_STORAGE,
      PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE,
    ]);
  }
}

async function saveFile(
  path: string,
  saveToGallery: (mimeType: string) => Promise<string>,
): Promise<string> {
  if (canGalleryHold(path)) {
    try {
      return await saveToGallery(getMimeType(path));
    } catch (error) {
      if (!hasErrorCode(error, 'unsupported_media')) {
        throw error;
      }
    }
  }
  return saveDocument(path, getFileName(path));
}

async function findAsset(
  kind: MediaKind,
  fileName: string,
  album: string,
): Promise<string | null> {
  if (Platform.OS === 'ios' && (await hasDocument(fileName))) {
    return fileName;
  }
  if (!canGalleryHold(fileName)) {
    return null;
  }
  return kind === 'video'
    ? NativeGallery.findVideo(fileName, album)
    : NativeGallery.findAudio(fileName);
}

async function getAssetStatus(assetId: string): Promise<AssetStatus> {
  if (isDocumentId(assetId)) {
    return (await hasDocument(assetId)) ? 'present' : 'missing';
  }
  const status = await NativeGallery.getAssetStatus(assetId).catch(() => null);
  return status === 'present' || status === 'missing' ? status : 'unknown';
}

export function createMediaStoreWriter(): MediaStoreWriter {
  let storagePermissionRequest: Promise<void> | null = null;

  return {
    async requestPermission(kind) {
      if (Platform.OS === 'android') {
        // After a refusal, Android would prompt again for each link of a batch.
        storagePermissionRequest ??= requestStoragePermission();
        await storagePermissionRequest;
      } else if (kind === 'video') {
        await NativeGallery.requestPermission();
      }
    },
    getAssetStatus,
    saveVideo: (path, album) =>
      saveFile(path, mimeType =>
        NativeGallery.saveVideo(path, album, mimeType),
      ).catch(throwGalleryError),
    saveAudio: path =>
      saveFile(path, mimeType => NativeGallery.saveAudio(path, mimeType)).catch(
        throwGalleryError,
      ),
    findAsset: (kind, fileName, album) =>
      findAsset(kind, fileName, album).catch(throwGalleryError),
    getAssetLocation: assetId => (isDocumentId(assetId) ? 'files' : 'gallery'),
    openAsset: assetId =>
      NativeGallery.openAsset(getNativeAssetId(assetId)).catch(
        throwGalleryError,
      ),
    shareAsset: assetId =>
      NativeGallery.shareAsset(getNativeAssetId(assetId)).catch(
        throwGalleryError,
      ),
  };
}
