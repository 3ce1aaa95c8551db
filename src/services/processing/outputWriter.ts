import { AppError } from '../../domain/errors';
import type {
  MediaExpectation,
  TranscodeRequest,
} from '../../domain/interfaces/transcoder';
import type { TrimRange } from '../../domain/job';
import {
  createInputArguments,
  runFfmpeg,
  type ProcessingContext,
} from './ffmpegCommand';
import { probeInput, selectStreams, type MediaProbe } from './mediaProbe';
import { requireStreams } from './mediaVerification';
import { createOutputArguments, type OutputPlan } from './outputArguments';

export interface TranscodePlan extends OutputPlan {
  /** Input 0, and any additional output that reads it. */
  inputArguments: string[];
  expectedDurationSec: number | null;
}

export function getStreamExpectation({
  container,
  expectsAudio,
}: TranscodeRequest): Omit<MediaExpectation, 'durationSec'> {
  const isAudio = container === 'mp3' || container === 'm4a';
  return { kind: isAudio ? 'audio' : 'video', expectsAudio };
}

/** Returns the part of trimRange that lies in mediaRange, measured from mediaRange.startSec. */
export function intersectTrimRange(
  trimRange: TrimRange | null,
  mediaRange: TrimRange,
): TrimRange {
  const { startSec, endSec } = trimRange ?? mediaRange;
  const intersection = {
    startSec: Math.max(startSec, mediaRange.startSec) - mediaRange.startSec,
    endSec: Math.min(endSec, mediaRange.endSec) - mediaRange.startSec,
  };
  if (intersection.endSec <= intersection.startSec) {
    throw new AppError(
      'invalid_media',
      `The input has no media from ${startSec} s to ${endSec} s.`,
    );
  }
  return intersection;
}

/** Writes request.outputPath, verifies that it has the planned streams and resolves with its probe. */
export async function writeOutput(
  context: ProcessingContext,
  request: TranscodeRequest,
  plan: TranscodePlan,
): Promise<MediaProbe> {
  await runFfmpeg(
    context,
    [...plan.inputArguments, ...createOutputArguments(request, plan)],
    outputTimeSec => {
      if (plan.expectedDurationSec) {
        request.onProgress(outputTimeSec / plan.expectedDurationSec);
      }
    },
  );
  const outputProbe = await probeInput(
    context,
    createInputArguments(request.outputPath),
  );
  requireStreams(selectStreams(outputProbe), {
    ...getStreamExpectation(request),
    expectsAudio: plan.streams.audio !== null,
  });
  return outputProbe;
}
