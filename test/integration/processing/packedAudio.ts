import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createDirectory, executeFfmpeg } from './mediaFixtures';

const TIMESTAMP_OWNER = 'com.apple.streaming.transportStreamTimestamp\0';

/** The ID3 tag that carries a packed audio segment's 90 kHz timestamp (RFC 8216, section 3.4). */
function createTimestampTag(startSec) {
  const timestamp = Buffer.alloc(8);
  timestamp.writeBigUInt64BE(BigInt(Math.round(startSec * 90_000)));
  const frameLength = TIMESTAMP_OWNER.length + timestamp.length;
  return Buffer.concat([
    Buffer.from([...Buffer.from('ID3'), 4, 0, 0, 0, 0, 0, frameLength + 10]),
    Buffer.from([...Buffer.from('PRIV'), 0, 0, 0, frameLength, 0, 0]),
    Buffer.from(TIMESTAMP_OWNER),
    timestamp,
  ]);
}

/** Converts a track of MPEG-TS audio segments to ADTS segments with ID3 timestamps. */
export async function convertToPackedAudio(track) {
  const segments = await Promise.all(
    track.segments.map(async segment => {
      const directory = createDirectory();
      const path = join(directory, 'packed.ts');
      // A short segment is too small for format detection.
      const { stderr } = await executeFfmpeg(
        '-c copy -f adts packed.ts',
        directory,
        ['-f', 'mpegts', '-i', segment.path],
      );
      const startSec = Number(/start: ([\d.]+)/.exec(stderr)[1]);
      writeFileSync(
        path,
        Buffer.concat([createTimestampTag(startSec), readFileSync(path)]),
      );
      return { ...segment, path };
    }),
  );
  return { ...track, segments };
}
