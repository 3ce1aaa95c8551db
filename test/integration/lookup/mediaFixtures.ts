import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const SOURCE_ARGUMENTS =
  '-f lavfi -i color=size=854x480:rate=5:duration=2 -f lavfi -i sine=duration=2 -preset ultrafast';

/**
 * Encodes a 2 s, 854x480 source.mp4, then runs FFmpeg on it once per entry of outputArguments.
 * Returns the bytes of every file written, by name.
 */
export function createMediaFiles(outputArguments = []) {
  const directory = mkdtempSync(path.join(tmpdir(), 'amberclip-lookup-'));
  const runFfmpeg = text =>
    execFileSync('ffmpeg', `-v error ${text}`.split(' '), { cwd: directory });
  try {
    runFfmpeg(`${SOURCE_ARGUMENTS} source.mp4`);
    outputArguments.forEach(text => runFfmpeg(`-i source.mp4 ${text}`));
    return Object.fromEntries(
      readdirSync(directory).map(name => [
        name,
        new Uint8Array(readFileSync(path.join(directory, name))),
      ]),
    );
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Returns a resource for mp4, which has a trailing moov box, with its mdat box grown to byteLength. */
export function growMediaData(mp4, byteLength) {
  const bytes = Buffer.from(mp4);
  const mediaDataStart = bytes.indexOf('mdat') - 4;
  const trailer = bytes.subarray(
    mediaDataStart + bytes.readUInt32BE(mediaDataStart),
  );
  const largeHeader = Buffer.from('\0\0\0\x01mdat\0\0\0\0\0\0\0\0');
  largeHeader.writeBigUInt64BE(
    BigInt(byteLength - trailer.length - mediaDataStart),
    8,
  );
  return {
    body: Buffer.concat([bytes.subarray(0, mediaDataStart), largeHeader]),
    trailer,
    byteLength,
  };
}

/** Returns mp4, which has a trailing moov box, with a free box of byteCount bytes inside that box. */
export function growMovieBox(mp4, byteCount) {
  const bytes = Buffer.concat([mp4, Buffer.alloc(byteCount)]);
  const movieStart = bytes.lastIndexOf('moov') - 4;
  bytes.writeUInt32BE(bytes.length - movieStart, movieStart);
  bytes.writeUInt32BE(byteCount, mp4.length);
  bytes.write('free', mp4.length + 4);
  return bytes;
}

/** Sets the first track's matrix, because FFmpeg's option for rotation differs between versions. */
export function rotateQuarterTurn(mp4) {
  const bytes = Buffer.from(mp4);
  const matrixStart = bytes.lastIndexOf('tkhd', bytes.lastIndexOf('vide')) + 44;
  [0, 65536, 0, -65536, 0].forEach((value, index) =>
    bytes.writeInt32BE(value, matrixStart + 4 * index),
  );
  return bytes;
}
