/** Rewrites dev/samples/media from dev/samples/artwork. Requires ffmpeg and rsvg-convert on PATH. */
import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { getHlsArguments, runFfmpeg, splitArguments } from './ffmpegCommands';
import { getMediaPath, SAMPLE_SEGMENT_SEC, type Scene } from './sampleMedia';
import {
  getLandscapeSize,
  writeLivePlaylist,
  writeMultivariantPlaylist,
  type Language,
} from './samplePlaylists';
import {
  createPanInput,
  createSoundtrackInput,
  FRAME_RATE,
  renderScene,
  type FrameSize,
} from './sceneInputs';

const ROOT_NOTES_HZ: Record<Scene, number> = {
  coast: 262,
  dunes: 196,
  forest: 294,
  night: 175,
  ridge: 220,
};
/** Each language has its own key, so that a listener can tell which one was saved. */
const LANGUAGE_NOTES_HZ: Record<Language, number> = { en: 175, es: 247 };
const RIDGE_HEIGHTS = [360, 480, 720, 1080, 1440, 2160];
const NIGHT_HEIGHTS = [360, 1080];
const THUMBNAIL_WIDTH = 960;

const H264 = splitArguments(`-c:v libx264 -preset faster -crf 27 -profile:v high
  -level 5.1 -g ${FRAME_RATE * SAMPLE_SEGMENT_SEC} -sc_threshold 0`);
const AAC = splitArguments('-c:a aac -b:a 48k');
const MP4 = [...H264, ...AAC, '-movflags', '+faststart'];
const WEBM =
  splitArguments(`-c:v libvpx-vp9 -crf 36 -b:v 0 -cpu-used 5 -row-mt 1
  -c:a libopus -b:a 32k`);

const workDirectory = fs.mkdtempSync(
  path.join(os.tmpdir(), 'amberclip-samples-'),
);

async function encodeScene(
  scene: Scene,
  frameSize: FrameSize,
  outputArguments: string[],
): Promise<void> {
  console.log(`Encoding ${path.relative('.', outputArguments.at(-1) ?? '')}`);
  const { inputArguments, filterArguments } = await createPanInput(
    scene,
    frameSize,
    workDirectory,
  );
  await runFfmpeg([
    ...inputArguments,
    ...createSoundtrackInput(ROOT_NOTES_HZ[scene]),
    ...filterArguments,
    ...outputArguments,
  ]);
}

function prepareHlsOutput(
  relativePath: string,
  segmentType: 'mpegts' | 'fmp4',
): string[] {
  const directoryPath = getMediaPath(`hls/${relativePath}`);
  fs.mkdirSync(directoryPath, { recursive: true });
  return getHlsArguments(directoryPath, SAMPLE_SEGMENT_SEC, segmentType);
}

async function generateThumbnails(): Promise<void> {
  const pngPath = path.join(workDirectory, 'thumbnail.png');
  for (const scene of Object.keys(ROOT_NOTES_HZ) as Scene[]) {
    await renderScene(scene, THUMBNAIL_WIDTH, pngPath);
    await runFfmpeg(['-i', pngPath, '-q:v', '2', getMediaPath(`${scene}.jpg`)]);
  }
}

async function generateFiles(): Promise<void> {
  await encodeScene('coast', getLandscapeSize(720), [
    ...MP4,
    getMediaPath('coast.mp4'),
  ]);
  await encodeScene('forest', getLandscapeSize(1080), [
    ...MP4,
    getMediaPath('forest.mp4'),
  ]);
  await encodeScene('dunes', getLandscapeSize(480), [
    ...WEBM,
    getMediaPath('dunes.webm'),
  ]);
  await encodeScene('dunes', getLandscapeSize(720), [
    ...MP4,
    '-an',
    getMediaPath('dunes-silent.mp4'),
  ]);
  await encodeScene('dunes', { width: 720, height: 1280 }, [
    ...MP4,
    getMediaPath('dunes-portrait.mp4'),
  ]);
  await runFfmpeg([
    ...createSoundtrackInput(ROOT_NOTES_HZ.night),
    ...splitArguments('-c:a libmp3lame -b:a 64k'),
    getMediaPath('night.mp3'),
  ]);
}

async function generateMuxedStream(): Promise<void> {
  for (const height of RIDGE_HEIGHTS) {
    await encodeScene('ridge', getLandscapeSize(height), [
      ...H264,
      ...AAC,
      ...prepareHlsOutput(`ridge/${height}`, 'mpegts'),
    ]);
  }
  writeMultivariantPlaylist('hls/ridge/all.m3u8', RIDGE_HEIGHTS);
  writeMultivariantPlaylist('hls/ridge/three.m3u8', [360, 720, 2160]);
  writeLivePlaylist('hls/ridge/360/index.m3u8', 'hls/ridge/360/live.m3u8');
}

async function generateSeparateAudioStream(): Promise<void> {
  for (const height of NIGHT_HEIGHTS) {
    await encodeScene('night', getLandscapeSize(height), [
      ...H264,
      '-an',
      ...prepareHlsOutput(`night/${height}`, 'fmp4'),
    ]);
  }
  for (const [language, rootHz] of Object.entries(LANGUAGE_NOTES_HZ)) {
    await runFfmpeg([
      ...createSoundtrackInput(rootHz),
      ...AAC,
      ...prepareHlsOutput(`night/${language}`, 'fmp4'),
    ]);
  }
  writeMultivariantPlaylist('hls/night/english.m3u8', NIGHT_HEIGHTS, ['en']);
  writeMultivariantPlaylist('hls/night/languages.m3u8', NIGHT_HEIGHTS, [
    'en',
    'es',
  ]);
}

/** The key is discarded, because the app must never request it. */
async function generateEncryptedStream(): Promise<void> {
  const keyPath = path.join(workDirectory, 'stream.key');
  const keyInfoPath = path.join(workDirectory, 'stream.keyinfo');
  fs.writeFileSync(keyPath, randomBytes(16));
  fs.writeFileSync(keyInfoPath, `stream.key\n${keyPath}\n`);
  await encodeScene('coast', getLandscapeSize(360), [
    ...H264,
    ...splitArguments(`-an -t ${SAMPLE_SEGMENT_SEC} -hls_key_info_file`),
    keyInfoPath,
    ...prepareHlsOutput('encrypted', 'mpegts'),
  ]);
}

async function generateSamples(): Promise<void> {
  fs.rmSync(getMediaPath('.'), { recursive: true, force: true });
  fs.mkdirSync(getMediaPath('.'));
  await generateThumbnails();
  await generateFiles();
  await generateMuxedStream();
  await generateSeparateAudioStream();
  await generateEncryptedStream();
}

generateSamples().finally(() => fs.rmSync(workDirectory, { recursive: true }));
