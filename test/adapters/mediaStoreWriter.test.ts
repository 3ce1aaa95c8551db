import * as ReactNativeFs from '@dr.pogodin/react-native-fs';
import { PermissionsAndroid, Platform } from 'react-native';
import { createMediaStoreWriter } from '../../src/infrastructure/mediaStoreWriter';
import NativeGallery from '../../src/infrastructure/specs/NativeGallery';

// Like iOS, copyFile can fail partway and moveFile refuses to replace a file.
const mockFiles = new Map();
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/Documents',
  TemporaryDirectoryPath: '/tmp',
  exists: async path => mockFiles.has(path),
  unlink: async path => mockFiles.delete(path),
  copyFile: jest.fn(async (from, to) => mockFiles.set(to, mockFiles.get(from))),
  async moveFile(from, to) {
    if (mockFiles.has(to)) {
      throw new Error('The destination exists.');
    }
    mockFiles.set(to, mockFiles.get(from));
    mockFiles.delete(from);
  },
}));
jest.mock('../../src/infrastructure/specs/NativeFileJoiner', () => ({}));
jest.mock('../../src/infrastructure/specs/NativeGallery', () => ({}));

const ALBUM = 'Saved videos';
const VIDEO_PATH = '/jobs/Coast (720p MP4).mp4';
const ASSET_ID = Platform.select({
  android: 'content://media/external/video/media/7',
  ios: '9F983DBA-EC35-42B8-8773-B597CF782EDD/L0/001',
});
const writer = createMediaStoreWriter();

function createNativeError(code) {
  return Object.assign(new Error('The native call failed.'), { code });
}

beforeEach(() => {
  mockFiles.clear();
  Object.assign(NativeGallery, {
    requestPermission: jest.fn().mockResolvedValue(undefined),
    saveVideo: jest.fn().mockResolvedValue(ASSET_ID),
    saveAudio: jest.fn().mockResolvedValue(ASSET_ID),
    findVideo: jest.fn().mockResolvedValue(null),
    findAudio: jest.fn().mockResolvedValue(null),
    getAssetStatus: jest.fn(),
    openAsset: jest.fn().mockResolvedValue(undefined),
    shareAsset: jest.fn().mockResolvedValue(undefined),
  });
});

test('saves an MP4 to the album', async () => {
  const assetId = await writer.saveVideo(VIDEO_PATH, ALBUM);

  expect(NativeGallery.saveVideo.mock.calls).toEqual([
    [VIDEO_PATH, ALBUM, 'video/mp4'],
  ]);
  expect(writer.getAssetLocation(assetId)).toBe('gallery');
});

test.each([
  ['no_gallery_permission', 'no_gallery_permission'],
  ['not_enough_storage', 'not_enough_storage'],
  ['gallery_failed', 'gallery_failed'],
  ['EUNSPECIFIED', 'gallery_failed'],
])('converts the native code %s to %s', async (code, errorCode) => {
  NativeGallery.saveVideo.mockRejectedValue(createNativeError(code));

  await expect(writer.saveVideo(VIDEO_PATH, ALBUM)).rejects.toMatchObject({
    errorCode,
  });
});

test('finds a video by its name in the album', async () => {
  NativeGallery.findVideo.mockImplementation(async (fileName, album) =>
    fileName === 'a.mp4' && album === ALBUM ? ASSET_ID : null,
  );

  expect(await writer.findAsset('video', 'a.mp4', ALBUM)).toBe(ASSET_ID);
  expect(await writer.findAsset('video', 'b.mp4', ALBUM)).toBeNull();
});

test.each(['present', 'missing', 'unknown'])(
  'reports the gallery status %s',
  async status => {
    NativeGallery.getAssetStatus.mockResolvedValue(status);

    expect(await writer.getAssetStatus(ASSET_ID)).toBe(status);
  },
);

test('reports a failed status query as unknown, not as missing', async () => {
  NativeGallery.getAssetStatus.mockRejectedValue(new Error('Query failed.'));

  expect(await writer.getAssetStatus(ASSET_ID)).toBe('unknown');
});

test('rejects when no app can open the asset', async () => {
  NativeGallery.openAsset.mockRejectedValue(new Error('No Activity found'));

  await expect(writer.openAsset(ASSET_ID)).rejects.toMatchObject({
    errorCode: 'gallery_failed',
  });
});

if (Platform.OS === 'android') {
  test.each([
    [28, 1],
    [29, 0],
    [36, 0],
  ])('on API %i, prompts %i times', async (apiLevel, expectedCount) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    PermissionsAndroid.requestMultiple = jest.fn();

    await createMediaStoreWriter().requestPermission('audio');

    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledTimes(
      expectedCount,
    );
  });

  test('does not prompt again after a refusal', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(28);
    PermissionsAndroid.requestMultiple = jest.fn().mockResolvedValue({
      [PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE]: 'denied',
    });
    const legacyWriter = createMediaStoreWriter();

    await legacyWriter.requestPermission('video');
    await legacyWriter.requestPermission('audio');

    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledTimes(1);
  });

  test('saves WebM to the album', async () => {
    await writer.saveVideo('/jobs/a.webm', ALBUM);

    expect(NativeGallery.saveVideo.mock.calls).toEqual([
      ['/jobs/a.webm', ALBUM, 'video/webm'],
    ]);
  });

  test.each([
    ['/jobs/v1.2 (MP3).mp3', 'audio/mpeg'],
    ['/jobs/v1.2 (M4A).m4a', 'audio/mp4'],
  ])('saves %s to Music as %s', async (path, mimeType) => {
    await writer.saveAudio(path);

    expect(NativeGallery.saveAudio.mock.calls).toEqual([[path, mimeType]]);
  });

  test('finds audio in Music', async () => {
    NativeGallery.findAudio.mockResolvedValue(ASSET_ID);

    expect(await writer.findAsset('audio', 'a.mp3', ALBUM)).toBe(ASSET_ID);
  });
}

if (Platform.OS === 'ios') {
  test.each([
    ['video', 1],
    ['audio', 0],
  ])('for %s, prompts for Photos %i times', async (kind, expectedCount) => {
    await writer.requestPermission(kind);

    expect(NativeGallery.requestPermission).toHaveBeenCalledTimes(
      expectedCount,
    );
  });

  test('copies audio to Documents, with a relative id', async () => {
    mockFiles.set('/jobs/a.mp3', 'audio');

    expect(await writer.saveAudio('/jobs/a.mp3')).toBe('a.mp3');
    expect(Object.fromEntries(mockFiles)).toEqual({
      '/jobs/a.mp3': 'audio',
      '/Documents/a.mp3': 'audio',
    });
  });

  test('saves WebM to Documents without involving Photos', async () => {
    const assetId = await writer.saveVideo('/jobs/a.webm', ALBUM);

    expect(writer.getAssetLocation(assetId)).toBe('files');
    expect(NativeGallery.saveVideo).not.toHaveBeenCalled();
  });

  test('saves to Documents an MP4 that Photos refuses', async () => {
    NativeGallery.saveVideo.mockRejectedValue(
      createNativeError('unsupported_media'),
    );

    const assetId = await writer.saveVideo('/jobs/a.mp4', ALBUM);

    expect(await writer.findAsset('video', 'a.mp4', ALBUM)).toBe(assetId);
    expect(writer.getAssetLocation(assetId)).toBe('files');
  });

  test('replaces no document when two saves use one name', async () => {
    mockFiles.set('/first/a.mp3', 'first').set('/second/a.mp3', 'second');

    await Promise.all(['/first/a.mp3', '/second/a.mp3'].map(writer.saveAudio));

    expect(Object.fromEntries(mockFiles)).toMatchObject({
      '/Documents/a.mp3': 'first',
      '/Documents/a (2).mp3': 'second',
    });
  });

  test('leaves no partial copy when the disk fills', async () => {
    let partialPath;
    ReactNativeFs.copyFile.mockImplementationOnce(async (_from, to) => {
      partialPath = to;
      mockFiles.set(to, 'partial');
      throw createNativeError('NSCocoaErrorDomain:640');
    });

    await expect(writer.saveAudio('/jobs/a.mp3')).rejects.toMatchObject({
      errorCode: 'not_enough_storage',
    });
    expect(partialPath).not.toMatch(/^\/Documents/);
    expect(mockFiles.size).toBe(0);
  });

  test('reports whether a document still exists', async () => {
    mockFiles.set('/Documents/a.mp3', 'audio');

    expect(await writer.getAssetStatus('a.mp3')).toBe('present');
    expect(await writer.getAssetStatus('b.mp3')).toBe('missing');
  });

  test.each(['openAsset', 'shareAsset'])(
    '%s receives the absolute path of a document',
    async methodName => {
      await writer[methodName]('a.mp3');

      expect(NativeGallery[methodName]).toHaveBeenCalledWith(
        '/Documents/a.mp3',
      );
    },
  );
}
