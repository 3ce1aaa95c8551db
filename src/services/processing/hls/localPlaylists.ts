import {
  createInputArguments,
  formatSeconds,
  type ProcessingContext,
} from '../ffmpegCommand';
import type { TimedSegment } from './periods';

export const SEGMENT_FORMATS = 'mpegts,mov,aac,mp3,ac3,eac3';

/** After a trim, one track can start a whole segment later than the other: beyond FFmpeg's default 5 s and 5 MB. */
const PROBE_OPTIONS = { analyzeduration: '30000000', probesize: '100000000' };

const PROBE_ARGUMENTS = Object.entries(PROBE_OPTIONS).flatMap(
  ([name, value]) => [`-${name}`, value],
);

export interface ConcatEntry {
  url: string;
  /** The next entry starts this long after the first timestamp of this one. */
  durationSec: number;
  demuxerOptions?: Record<string, string>;
}

function createMediaPlaylist(segments: TimedSegment[]): string {
  const maxDurationSec = segments.reduce(
    (durationSec, segment) => Math.max(durationSec, segment.durationSec),
    1,
  );
  return [
    '#EXTM3U',
    `#EXT-X-TARGETDURATION:${Math.ceil(maxDurationSec)}`,
    ...segments.flatMap(({ path, initPath, durationSec }, index) => [
      ...(initPath !== null && initPath !== segments[index - 1]?.initPath
        ? [`#EXT-X-MAP:URI="${initPath}"`]
        : []),
      `#EXTINF:${formatSeconds(durationSec)},`,
      path,
    ]),
    '#EXT-X-ENDLIST\n',
  ].join('\n');
}

/** Two separate inputs would each start at zero. One playlist keeps the offset between the tracks. */
function createMultivariantPlaylist(
  mainPath: string,
  audioPath: string,
): string {
  return [
    '#EXTM3U',
    // The variant comes first, so that its streams have the lowest indexes.
    '#EXT-X-STREAM-INF:BANDWIDTH=1,AUDIO="audio"',
    mainPath,
    `#EXT-X-MEDIA:TYPE=AUDIO,GROUP-ID="audio",NAME="audio",URI="${audioPath}"\n`,
  ].join('\n');
}

export async function writeMediaPlaylist(
  { fileSystem }: ProcessingContext,
  segments: TimedSegment[],
  path: string,
): Promise<string> {
  await fileSystem.writeFile(path, createMediaPlaylist(segments), 'utf8');
  return path;
}

/** Resolves with the path of the playlist that reads both tracks. */
export async function writePeriodPlaylist(
  context: ProcessingContext,
  mainSegments: TimedSegment[],
  audioSegments: TimedSegment[],
  pathPrefix: string,
): Promise<string> {
  const mainPath = await writeMediaPlaylist(
    context,
    mainSegments,
    `${pathPrefix}-main.m3u8`,
  );
  if (audioSegments.length === 0) {
    return mainPath;
  }
  const audioPath = await writeMediaPlaylist(
    context,
    audioSegments,
    `${pathPrefix}-audio.m3u8`,
  );
  const path = `${pathPrefix}-multivariant.m3u8`;
  await context.fileSystem.writeFile(
    path,
    createMultivariantPlaylist(mainPath, audioPath),
    'utf8',
  );
  return path;
}

export function createPeriodInputArguments(periodPath: string): string[] {
  return [
    ...PROBE_ARGUMENTS,
    ...createInputArguments(periodPath, `hls,${SEGMENT_FORMATS}`),
  ];
}

/** Writes an ffconcat script to scriptPath and resolves with the arguments that open it. */
export async function writeConcatScript(
  { fileSystem }: ProcessingContext,
  entries: ConcatEntry[],
  scriptPath: string,
): Promise<string[]> {
  const lines = entries.flatMap(
    ({ url, durationSec, demuxerOptions = PROBE_OPTIONS }) => [
      `file '${url.replaceAll("'", "'\\''")}'`,
      `duration ${formatSeconds(durationSec)}`,
      ...Object.entries(demuxerOptions).map(
        ([name, value]) => `option ${name} ${value}`,
      ),
    ],
  );
  await fileSystem.writeFile(
    scriptPath,
    ['ffconcat version 1.0', ...lines, ''].join('\n'),
    'utf8',
  );
  return [
    ...PROBE_ARGUMENTS,
    // Absolute paths and options require -safe 0. The script holds no text from the source.
    ...['-f', 'concat', '-safe', '0', '-protocol_whitelist', 'file,concat'],
    ...['-format_whitelist', `concat,hls,${SEGMENT_FORMATS}`, '-i', scriptPath],
  ];
}
