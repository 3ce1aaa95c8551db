import type { MediaKind } from '../../domain/clip';
import { AppError } from '../../domain/errors';
import type {
  MediaExpectation,
  VerifiedMedia,
} from '../../domain/interfaces/transcoder';
import { createInputArguments, type ProcessingContext } from './ffmpegCommand';
import {
  probeInput,
  probePacketEnd,
  selectStreams,
  type MediaProbe,
  type StreamSelection,
} from './mediaProbe';

const ELEMENTARY_AUDIO_FORMATS = ['aac', 'mp3', 'ac3', 'eac3'];

/** Returns the streams that an output of this kind holds, or throws when a required one is absent. */
export function requireStreams(
  { video, audio }: StreamSelection,
  { kind, expectsAudio }: { kind: MediaKind; expectsAudio: boolean },
): StreamSelection {
  if (kind === 'video' && !video) {
    throw new AppError('invalid_media', 'The media has no video stream.');
  }
  if ((kind === 'audio' || expectsAudio) && !audio) {
    throw new AppError('invalid_media', 'The media has no audio stream.');
  }
  return { video: kind === 'video' ? video : null, audio };
}

/** Allows for encoder padding and for a last frame without a duration: 1%, from 0.5 to 5 s. */
export function getDurationTolerance(durationSec: number): number {
  return Math.min(5, Math.max(0.5, durationSec / 100));
}

export function verifyMinimumDuration(
  actualSec: number,
  expectedSec: number,
  toleranceSec: number = getDurationTolerance(expectedSec),
): void {
  if (actualSec <= 0 || actualSec < expectedSec - toleranceSec) {
    throw new AppError(
      'invalid_media',
      `The media lasts ${actualSec} s, but ${expectedSec} s were expected.`,
    );
  }
}

/**
 * Elementary audio has only a duration estimated from its first frames' bitrate. The exception is
 * an MP3 with a LAME header, which FFmpeg reports with the encoder delay as its start time.
 */
export function hasExactDuration({ format }: MediaProbe): boolean {
  return (
    format.duration !== undefined &&
    (!ELEMENTARY_AUDIO_FORMATS.includes(format.format_name) ||
      Boolean(format.start_time))
  );
}

/** lookupDurationSec can be rounded, or be that of a page's longest source, so only a large shortfall is a failure. */
export function verifyLookupDuration(
  probe: MediaProbe,
  lookupDurationSec: number | null,
): void {
  if (lookupDurationSec !== null && hasExactDuration(probe)) {
    verifyMinimumDuration(
      Number(probe.format.duration),
      lookupDurationSec,
      1 + lookupDurationSec / 5,
    );
  }
}

/** The header of a truncated file still declares the full duration, so this also reads its last packets. */
export async function verifyFile(
  context: ProcessingContext,
  path: string,
  expectation: MediaExpectation,
): Promise<VerifiedMedia> {
  const inputArguments = createInputArguments(path);
  const [probe, packetEndSec] = await Promise.all([
    probeInput(context, inputArguments),
    probePacketEnd(context, inputArguments).catch(() => 0),
  ]);
  requireStreams(selectStreams(probe), expectation);
  verifyLookupDuration(probe, expectation.durationSec);
  const durationSec = probe.format.duration ?? null;
  if (durationSec !== null && hasExactDuration(probe)) {
    verifyMinimumDuration(packetEndSec, durationSec);
  }
  return { durationSec };
}
