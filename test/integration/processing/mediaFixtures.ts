import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createNodeFfmpegRunner } from '../../../dev/node/nodeFfmpegRunner';
import { createNodeFileSystem } from '../../../dev/node/nodeFileSystem';
import { createTranscoder } from '../../../src/services/processing/createTranscoder';

export const H264_ARGUMENTS =
  '-c:v libx264 -preset veryfast -threads 1 -g 50 -sc_threshold 0';
export const HEVC_ARGUMENTS =
  '-c:v libx265 -preset ultrafast -x265-params keyint=50:scenecut=0:open-gop=0:pools=1:log-level=error';
export const VP9_ARGUMENTS = '-c:v libvpx-vp9 -deadline realtime -g 50';
export const SYNC_TOLERANCE_SEC = 0.05;

// Every path in these tests has a space and an apostrophe.
export const rootDirectory = mkdtempSync(join(tmpdir(), "Amberclip's test "));
export const fileSystem = createNodeFileSystem(rootDirectory);
export const ffmpegRunner = createNodeFfmpegRunner();
export const transcoder = createTranscoder(ffmpegRunner, fileSystem);

afterAll(() => rmSync(rootDirectory, { recursive: true }));

export function createDirectory() {
  return mkdtempSync(join(rootDirectory, 'directory-'));
}

/** Splits commandLine at white space outside double quotes. */
function parseArguments(commandLine) {
  return [...commandLine.matchAll(/"(.*?)"|\S+/g)].map(
    ([text, quotedText]) => quotedText ?? text,
  );
}

/** Runs ffmpeg in directory. */
export function executeFfmpeg(
  commandLine,
  directory = rootDirectory,
  extraArguments = [],
) {
  return promisify(execFile)(
    'ffmpeg',
    [
      ...['-hide_banner', '-filter_threads', '1'],
      ...extraArguments,
      ...parseArguments(commandLine),
    ],
    { cwd: directory },
  );
}

/** A black, silent clip with a simultaneous flash and beep at markerSec. */
function createSourceArguments({
  durationSec = 8,
  markerSec = 5,
  size = '64x64',
  sampleRate = 48000,
}) {
  const marker = `between(t,${markerSec},${markerSec + 0.2})`;
  return `-f lavfi -i color=black:s=${size}:r=25:d=${durationSec},drawbox=c=white:t=fill:enable='${marker}'
    -f lavfi -i sine=f=1000:r=${sampleRate}:d=${durationSec}:samples_per_frame=${Math.round(sampleRate / 100)},volume='4*${marker}':eval=frame`;
}

const generatedDirectories = new Map();

/** Resolves with the directory of commandLine's output, which tests share and must not modify. */
function generateMedia(commandLine) {
  if (!generatedDirectories.has(commandLine)) {
    const directory = createDirectory();
    generatedDirectories.set(
      commandLine,
      executeFfmpeg(commandLine, directory).then(() => directory),
    );
  }
  return generatedDirectories.get(commandLine);
}

export async function generateFile(name, outputArguments, sourceOptions = {}) {
  const directory = await generateMedia(
    `${createSourceArguments(sourceOptions)} ${outputArguments} ${name}`,
  );
  return join(directory, name);
}

function readTrack(directory, playlistName) {
  const playlist = readFileSync(join(directory, playlistName), 'utf8');
  const initName = /#EXT-X-MAP:URI="(.+)"/.exec(playlist)?.[1];
  const segments = [...playlist.matchAll(/#EXTINF:(.+),\n(.+)/g)].map(
    ([, duration, name]) => ({
      path: join(directory, name),
      initPath: initName ? join(directory, initName) : null,
      durationSec: Number(duration),
      discontinuitySequence: 0,
    }),
  );
  return { startSec: 0, segments };
}

/** Generates a LocalTrack with the video and the audio in the same segments. */
export async function generateTrack({
  outputArguments = H264_ARGUMENTS,
  segmentType = 'mpegts',
  segmentSec = 2,
  ...sourceOptions
} = {}) {
  const directory = await generateMedia(
    `${createSourceArguments(sourceOptions)} ${outputArguments} -c:a aac
    -f hls -hls_time ${segmentSec} -hls_playlist_type vod -hls_segment_type ${segmentType}
    -hls_fmp4_init_filename init.ts -hls_segment_filename %d.ts index.m3u8`,
  );
  return readTrack(directory, 'index.m3u8');
}

/** Generates a video track and an audio track that share their timestamps. */
export async function generateSeparateTracks({
  segmentType = 'mpegts',
  segmentSec = 2,
  ...sourceOptions
} = {}) {
  const directory = await generateMedia(
    `${createSourceArguments(sourceOptions)} -map 0 -map 1 ${H264_ARGUMENTS} -c:a aac
    -f hls -hls_time ${segmentSec} -hls_playlist_type vod -hls_segment_type ${segmentType}
    -hls_fmp4_init_filename init-%v.ts -hls_segment_filename %v-%d.ts -var_stream_map "v:0 a:0" %v.m3u8`,
  );
  return {
    mainTrack: readTrack(directory, '0.m3u8'),
    audioTrack: readTrack(directory, '1.m3u8'),
  };
}

export function mapSegments(track, mapSegment) {
  return { ...track, segments: track.segments.map(mapSegment) };
}

/** Joins tracks with a discontinuity between each two. */
export function joinTracks(...tracks) {
  return {
    startSec: 0,
    segments: tracks.flatMap((track, discontinuitySequence) =>
      track.segments.map(segment => ({ ...segment, discontinuitySequence })),
    ),
  };
}

/** Omits the segments before startIndex, as a trimmed download does. */
export function sliceTrack({ segments }, startIndex) {
  return {
    startSec: segments
      .slice(0, startIndex)
      .reduce((sum, segment) => sum + segment.durationSec, 0),
    segments: segments.slice(startIndex),
  };
}

export function createHlsInput(mainTrack, audioTrack = null) {
  return { delivery: 'hls', mainTrack, audioTrack };
}

export function createFileInput(path, durationSec = null) {
  return { delivery: 'file', path, durationSec };
}

export function createRequest(input, overrides = {}) {
  const workDirectory = createDirectory();
  return {
    input,
    container: 'mp4',
    outputPath: join(workDirectory, 'output'),
    workDirectory,
    expectsAudio: true,
    trimRange: null,
    title: 'Title',
    coverPath: null,
    signal: new AbortController().signal,
    onProgress: () => {},
    ...overrides,
  };
}

/** Resolves with the output path. */
export async function transcodeInput(input, overrides = {}) {
  const request = createRequest(input, overrides);
  await transcoder.transcode(request);
  return request.outputPath;
}
