import { runFfmpeg, type ProcessingContext } from '../ffmpegCommand';
import {
  createPeriodInputArguments,
  writeMediaPlaylist,
} from './localPlaylists';
import type { TimedSegment } from './periods';

/** FFmpeg probes 2 KB and then 50 frames. Silent AAC fills 2 KB in about 4 s. */
const READ_AHEAD_SEC = 6;

/** Consecutive segments without a gap. */
type SegmentRun = [TimedSegment, ...TimedSegment[]];

function splitAtGaps(segments: TimedSegment[]): SegmentRun[] {
  const runs: SegmentRun[] = [];
  for (const segment of segments) {
    const run = runs.at(-1);
    if (run?.at(-1)?.endSec === segment.startSec) {
      run.push(segment);
    } else {
      runs.push([segment]);
    }
  }
  return runs;
}

function getDuration(segments: TimedSegment[]): number {
  return segments.reduce((sum, { durationSec }) => sum + durationSec, 0);
}

/** Within one file, only the first ID3 timestamp counts. */
async function joinLeadingSegments(
  { fileSystem }: ProcessingContext,
  run: SegmentRun,
  path: string,
): Promise<TimedSegment[]> {
  const [firstSegment] = run;
  const leadingSegments = run.filter(
    ({ startSec }) => startSec < firstSegment.startSec + READ_AHEAD_SEC,
  );
  if (leadingSegments.length === 1) {
    return run;
  }
  await fileSystem.joinFiles(
    leadingSegments.map(segment => segment.path),
    path,
  );
  return [
    { ...firstSegment, path, durationSec: getDuration(leadingSegments) },
    ...run.slice(leadingSegments.length),
  ];
}

/** Remuxes run to one MPEG-TS segment with the same timestamps. */
async function remuxRun(
  context: ProcessingContext,
  run: SegmentRun,
  pathPrefix: string,
): Promise<TimedSegment> {
  const playlistPath = await writeMediaPlaylist(
    context,
    await joinLeadingSegments(context, run, `${pathPrefix}-joined.ts`),
    `${pathPrefix}.m3u8`,
  );
  const path = `${pathPrefix}.ts`;
  await runFfmpeg(context, [
    ...['-copyts', ...createPeriodInputArguments(playlistPath)],
    ...['-map', '0:v?', '-map', '0:a?', '-c', 'copy'],
    ...['-mpegts_copyts', '1', '-f', 'mpegts', path],
  ]);
  return { ...run[0], path, durationSec: getDuration(run) };
}

/**
 * When FFmpeg's probe of packed audio reads into the second segment, it applies that segment's ID3
 * timestamp to the first. Resolves with equivalent segments whose first one outlasts the probe, or
 * with MPEG-TS segments when a gap comes too early for that.
 */
export async function preparePackedAudio(
  context: ProcessingContext,
  segments: TimedSegment[],
  pathPrefix: string,
): Promise<TimedSegment[]> {
  const runs = splitAtGaps(segments);
  const [firstRun] = runs;
  if (!firstRun || firstRun[0].initPath !== null) {
    return segments;
  }
  if (runs.length === 1 || getDuration(firstRun) >= READ_AHEAD_SEC) {
    return [
      ...(await joinLeadingSegments(context, firstRun, `${pathPrefix}.ts`)),
      ...segments.slice(firstRun.length),
    ];
  }
  const remuxedSegments: TimedSegment[] = [];
  for (const [index, run] of runs.entries()) {
    remuxedSegments.push(
      await remuxRun(context, run, `${pathPrefix}-${index}`),
    );
  }
  return remuxedSegments;
}
