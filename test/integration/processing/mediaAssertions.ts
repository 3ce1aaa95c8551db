import { existsSync } from 'node:fs';
import { probeMedia } from '../../support/probeMedia';
import {
  createRequest,
  executeFfmpeg,
  rootDirectory,
  SYNC_TOLERANCE_SEC,
  transcoder,
} from './mediaFixtures';

/** Decodes path and resolves with the start time of each flash and each beep. */
export async function detectMarkers(path) {
  const { stderr } = await executeFfmpeg(
    '-vf scale=64:64,blackdetect=d=0.1 -af aresample=async=1,silencedetect=n=-30dB:d=0.1 -f null -',
    rootDirectory,
    ['-copyts', '-reinit_filter', '0', '-threads', '1', '-i', path],
  );
  const [, minutes, seconds] = /Duration: 00:(\d+):([\d.]+)/.exec(stderr);
  const durationSec = 60 * Number(minutes) + Number(seconds);
  // Both detectors also report the end of the stream.
  const parseTimes = pattern =>
    [...stderr.matchAll(pattern)]
      .map(match => Number(match[1]))
      .filter(timeSec => timeSec < durationSec - 0.5);
  return {
    durationSec,
    flashTimes: parseTimes(/black_end:([\d.]+)/g),
    beepTimes: parseTimes(/silence_end: ([\d.]+)/g),
  };
}

export function expectNear(actual, expected, tolerance) {
  expect(Number(actual)).toBeGreaterThanOrEqual(expected - tolerance);
  expect(Number(actual)).toBeLessThanOrEqual(expected + tolerance);
}

/** Expects the duration, and a flash with a simultaneous beep at each of markerTimes. */
export async function expectSynchronizedVideo(path, durationSec, markerTimes) {
  const { flashTimes, beepTimes, ...media } = await detectMarkers(path);
  expectNear(media.durationSec, durationSec, 0.25);
  expect(flashTimes).toHaveLength(markerTimes.length);
  markerTimes.forEach((markerSec, index) => {
    expectNear(flashTimes[index], markerSec, 0.15);
    expectNear(beepTimes[index], flashTimes[index], SYNC_TOLERANCE_SEC);
  });
}

export async function expectAudio(path, durationSec, markerSec) {
  const media = await detectMarkers(path);
  expectNear(media.durationSec, durationSec, 0.15);
  expectNear(media.beepTimes[0], markerSec, 0.1);
}

export async function listCodecs(path) {
  return (await probeMedia(path)).streams.map(stream => stream.codec_name);
}

/** Expects a rejection with 'invalid_media' that leaves no output. */
export async function expectInvalidMedia(input, overrides = {}) {
  const request = createRequest(input, overrides);
  await expect(transcoder.transcode(request)).rejects.toMatchObject({
    errorCode: 'invalid_media',
  });
  expect(existsSync(request.outputPath)).toBe(false);
}
