import type {
  TranscodeInput,
  TranscodeRequest,
} from '../../domain/interfaces/transcoder';
import {
  createInputArguments,
  formatSeconds,
  type ProcessingContext,
} from './ffmpegCommand';
import {
  probeInput,
  probePacketEnd,
  selectStreams,
  type MediaProbe,
} from './mediaProbe';
import {
  getDurationTolerance,
  hasExactDuration,
  requireStreams,
  verifyLookupDuration,
  verifyMinimumDuration,
} from './mediaVerification';
import {
  getStreamExpectation,
  intersectTrimRange,
  writeOutput,
} from './outputWriter';

/** These formats have no keyframe index, so a seek can land after the keyframe that the range needs. */
const UNINDEXED_FORMATS = ['mpegts', 'mpeg'];
const UNINDEXED_SEEK_MARGIN_SEC = 12;

function getSeekTime({ format }: MediaProbe, startSec: number): number {
  return UNINDEXED_FORMATS.includes(format.format_name)
    ? Math.max(0, startSec - UNINDEXED_SEEK_MARGIN_SEC)
    : startSec;
}

/**
 * FFmpeg exits with 0 at the end of a truncated input. A short output can also come from a track
 * that is shorter than its file, so the input's last packets decide.
 */
export async function transcodeFile(
  context: ProcessingContext,
  request: TranscodeRequest,
  input: Extract<TranscodeInput, { delivery: 'file' }>,
): Promise<MediaProbe> {
  const { trimRange } = request;
  const inputArguments = createInputArguments(input.path);
  const inputProbe = await probeInput(context, inputArguments);
  const streams = requireStreams(
    selectStreams(inputProbe),
    getStreamExpectation(request),
  );
  verifyLookupDuration(inputProbe, input.durationSec);
  const declaredEndSec = hasExactDuration(inputProbe)
    ? Number(inputProbe.format.duration)
    : null;
  const seekSec = getSeekTime(inputProbe, trimRange?.startSec ?? 0);
  const outputRange = intersectTrimRange(trimRange, {
    startSec: seekSec,
    endSec: declaredEndSec ?? Infinity,
  });
  const durationSec = outputRange.endSec - outputRange.startSec;
  const outputProbe = await writeOutput(context, request, {
    inputArguments: [
      ...(seekSec > 0 ? ['-ss', formatSeconds(seekSec)] : []),
      // AVI and MPEG program streams omit the presentation timestamps that MP4 requires.
      ...['-fflags', '+genpts', ...inputArguments],
    ],
    streams,
    trimRange: trimRange && outputRange,
    hasVaryingParameterSets: false,
    hasDiscontinuities: false,
    expectedDurationSec: Number.isFinite(durationSec)
      ? durationSec
      : (inputProbe.format.duration ?? input.durationSec),
  });
  const outputDurationSec = outputProbe.format.duration ?? 0;
  verifyMinimumDuration(outputDurationSec, 0);
  if (
    declaredEndSec !== null &&
    outputDurationSec < durationSec - getDurationTolerance(durationSec)
  ) {
    verifyMinimumDuration(
      await probePacketEnd(context, inputArguments),
      declaredEndSec,
    );
  }
  return outputProbe;
}
