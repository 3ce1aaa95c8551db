import { AppError, throwIfAborted } from '../../domain/errors';
import {
  createInputArguments,
  runFfmpeg,
  type ProcessingContext,
} from './ffmpegCommand';

const IMAGE_FORMATS = 'image2,jpeg_pipe,png_pipe,webp_pipe,gif';
const MAX_COVER_PIXEL_COUNT = 40_000_000;
const COVER_MAX_SIDE = 1280;
const THUMBNAIL_MAX_SIDE = 640;
/** The first frame is often black. It is used only when the video is shorter than a second. */
const THUMBNAIL_SEEK_ARGUMENTS = [['-ss', '1'], []];

/** Resolves with whether the input had a decodable frame. Leaves no file when it had none. */
async function writeJpegFrame(
  context: ProcessingContext,
  inputArguments: string[],
  maxSide: number,
  outputPath: string,
): Promise<boolean> {
  const scaleFilter = `scale='min(iw,${maxSide})':'min(ih,${maxSide})':force_original_aspect_ratio=decrease`;
  const isWritten = await runFfmpeg(context, [
    ...inputArguments,
    ...['-map', '0:V:0', '-frames:v', '1', '-vf', scaleFilter],
    ...['-pix_fmt', 'yuvj420p', '-c:v', 'mjpeg', '-q:v', '3'],
    ...['-f', 'mjpeg', outputPath],
  ]).then(
    async () => Boolean(await context.fileSystem.getFileSize(outputPath)),
    () => false,
  );
  if (!isWritten) {
    await context.fileSystem.removePath(outputPath);
  }
  throwIfAborted(context.signal);
  return isWritten;
}

/** Converts imagePath to a JPEG, which MP3 and M4A both hold. Resolves with null for an unreadable image. */
export async function convertCover(
  context: ProcessingContext,
  imagePath: string,
  workDirectory: string,
): Promise<string | null> {
  const coverPath = `${workDirectory}/embedded-cover.jpg`;
  const inputArguments = [
    ...['-max_pixels', String(MAX_COVER_PIXEL_COUNT)],
    ...createInputArguments(imagePath, IMAGE_FORMATS),
  ];
  const isWritten = await writeJpegFrame(
    context,
    inputArguments,
    COVER_MAX_SIDE,
    coverPath,
  );
  return isWritten ? coverPath : null;
}

export async function extractThumbnail(
  context: ProcessingContext,
  videoPath: string,
  outputPath: string,
): Promise<void> {
  for (const seekArguments of THUMBNAIL_SEEK_ARGUMENTS) {
    const inputArguments = [
      ...seekArguments,
      ...createInputArguments(videoPath),
    ];
    if (
      await writeJpegFrame(
        context,
        inputArguments,
        THUMBNAIL_MAX_SIDE,
        outputPath,
      )
    ) {
      return;
    }
  }
  throw new AppError(
    'processing_failed',
    `${videoPath} has no decodable video frame.`,
  );
}
