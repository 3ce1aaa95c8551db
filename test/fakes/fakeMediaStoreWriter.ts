import { AppError } from '../../src/domain/errors';

/** On 'ios', audio and WebM go to the Files app, as they do on the phone. */
export function createFakeMediaStoreWriter(fileSystem, platform = 'android') {
  const assets = new Map();
  let assetCount = 0;

  async function saveAsset(kind, path, album) {
    await writer.beforeSave();
    if (!writer.isPermissionGranted) {
      throw new AppError('no_gallery_permission', 'Permission was refused.');
    }
    const fileName = path.split('/').at(-1);
    const fitsPhotos = kind === 'video' && !fileName.endsWith('.webm');
    const location = platform === 'ios' && !fitsPhotos ? 'files' : 'gallery';
    const content = fileSystem.getContent(path);
    assetCount += 1;
    const assetId = `${location}:${assetCount}`;
    assets.set(assetId, { kind, fileName, album, content });
    await writer.afterSave();
    return assetId;
  }

  function recordAccess(assetIds) {
    return async assetId => {
      if (!assets.has(assetId)) {
        throw new AppError('gallery_failed', `Asset ${assetId} is missing.`);
      }
      assetIds.push(assetId);
    };
  }

  const openedAssetIds = [];
  const sharedAssetIds = [];
  const writer = {
    /** `{ kind, fileName, album, content }` by asset id. Delete an entry to lose the asset. */
    assets,
    openedAssetIds,
    sharedAssetIds,
    permissionRequests: [],
    isPermissionGranted: true,
    /** Replace these to hold or fail a save, before or after its asset exists. */
    beforeSave: async () => {},
    afterSave: async () => {},

    async requestPermission(kind) {
      writer.permissionRequests.push(kind);
    },
    saveVideo: (path, album) => saveAsset('video', path, album),
    saveAudio: path => saveAsset('audio', path, null),
    findAsset: async (kind, fileName) =>
      [...assets].find(
        ([, asset]) => asset.kind === kind && asset.fileName === fileName,
      )?.[0] ?? null,
    getAssetStatus: async assetId =>
      assets.has(assetId) ? 'present' : 'missing',
    getAssetLocation: assetId =>
      assetId.startsWith('files:') ? 'files' : 'gallery',
    openAsset: recordAccess(openedAssetIds),
    shareAsset: recordAccess(sharedAssetIds),
  };
  return writer;
}
