/* eslint-disable @typescript-eslint/explicit-function-return-type -- The page's types are inferred from these tables. */
import { mkdirSync, readdirSync, statSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { MediaKind } from '../../../src/domain/clip';
import type { FileSystem } from '../../../src/domain/interfaces/fileSystem';
import type {
  MediaExpectation,
  TranscodeRequest,
} from '../../../src/domain/interfaces/transcoder';
import { createTranscoder } from '../../../src/services/processing/createTranscoder';
import { createByteCopyTranscoder } from '../../byteCopyTranscoder';
import { createDirectoryGallery } from '../../node/directoryGallery';
import { createNodeFfmpegRunner } from '../../node/nodeFfmpegRunner';
import type { GalleryFile } from '../protocol';
import { ignoreContext, type CallContext } from './bridgeServer';
import { assertPathInside } from './pathGuard';

type TranscodeParameters = Omit<TranscodeRequest, 'signal' | 'onProgress'>;

function listTranscodePaths({
  input,
  outputPath,
  workDirectory,
  coverPath,
}: TranscodeParameters): string[] {
  const inputPaths =
    input.delivery === 'file'
      ? [input.path]
      : [
          ...input.mainTrack.segments,
          ...(input.audioTrack?.segments ?? []),
        ].flatMap(segment => [segment.path, segment.initPath]);
  return [...inputPaths, outputPath, workDirectory, coverPath].filter(
    path => path !== null,
  );
}

/** The bridge exposes the Transcoder, not the FfmpegRunner, so that a page supplies no FFmpeg argument list. */
export function createTranscoderMethods(
  fileSystem: FileSystem,
  hasFfmpeg: boolean,
) {
  const filesDirectory = fileSystem.rootDirectory;
  const transcoder = hasFfmpeg
    ? createTranscoder(createNodeFfmpegRunner(), fileSystem)
    : createByteCopyTranscoder(fileSystem);
  return {
    transcode(
      { signal, emitEvent }: CallContext,
      request: TranscodeParameters,
    ) {
      listTranscodePaths(request).forEach(path =>
        assertPathInside(filesDirectory, path),
      );
      return transcoder.transcode({
        ...request,
        signal,
        onProgress: fraction => emitEvent('onProgress', fraction),
      });
    },
    verifyFile: ignoreContext((path: string, expectation: MediaExpectation) => {
      assertPathInside(filesDirectory, path);
      return transcoder.verifyFile(path, expectation);
    }),
    extractThumbnail: ignoreContext((videoPath: string, outputPath: string) => {
      assertPathInside(filesDirectory, videoPath);
      assertPathInside(filesDirectory, outputPath);
      return transcoder.extractThumbnail(videoPath, outputPath);
    }),
  };
}

/** Newest first. A hidden file is an unfinished copy. */
function listGalleryFiles(galleryDirectory: string): GalleryFile[] {
  return readdirSync(galleryDirectory)
    .filter(name => !name.startsWith('.'))
    .map(assetId => ({
      assetId,
      stats: statSync(join(galleryDirectory, assetId)),
    }))
    .sort((first, second) => second.stats.mtimeMs - first.stats.mtimeMs)
    .map(({ assetId, stats }) => ({ assetId, byteLength: stats.size }));
}

export function createGalleryMethods(
  filesDirectory: string,
  galleryDirectory: string,
) {
  const gallery = createDirectoryGallery(galleryDirectory);
  mkdirSync(galleryDirectory, { recursive: true });

  function assertAssetId(assetId: string): void {
    assertPathInside(galleryDirectory, join(galleryDirectory, assetId));
  }

  return {
    saveVideo: ignoreContext((path: string, album: string) => {
      assertPathInside(filesDirectory, path);
      return gallery.saveVideo(path, album);
    }),
    saveAudio: ignoreContext((path: string) => {
      assertPathInside(filesDirectory, path);
      return gallery.saveAudio(path);
    }),
    findAsset: ignoreContext(
      (kind: MediaKind, fileName: string, album: string) => {
        assertAssetId(fileName);
        return gallery.findAsset(kind, fileName, album);
      },
    ),
    getAssetStatus: ignoreContext((assetId: string) => {
      assertAssetId(assetId);
      return gallery.getAssetStatus(assetId);
    }),
    listGalleryFiles: async () => listGalleryFiles(galleryDirectory),
    deleteGalleryFile: ignoreContext((assetId: string) => {
      assertAssetId(assetId);
      return rm(join(galleryDirectory, assetId), { force: true });
    }),
  };
}
