import { createCipheriv } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { expectInvalidMedia } from './mediaAssertions';
import {
  createDirectory,
  createFileInput,
  createHlsInput,
  createRequest,
  generateFile,
  generateSeparateTracks,
  generateTrack,
  H264_ARGUMENTS,
  joinTracks,
  mapSegments,
  transcoder,
  VP9_ARGUMENTS,
} from './mediaFixtures';
import { convertToPackedAudio } from './packedAudio';

const VIDEO_EXPECTATION = {
  kind: 'video',
  expectsAudio: true,
  durationSec: null,
};
const INVALID_MEDIA_ERROR = { errorCode: 'invalid_media' };

/** Each returns the invalid content for a segment's bytes, or null for a missing file. */
const CORRUPTIONS = {
  missing: () => null,
  empty: () => '',
  HTML: () => '<!DOCTYPE html><html><body>404 Not Found</body></html>',
  encrypted: bytes =>
    createCipheriv('aes-128-cbc', Buffer.alloc(16), Buffer.alloc(16)).update(
      bytes,
    ),
};

const tracks = {};

beforeAll(async () => {
  let separateTracks;
  [tracks.mpegts, tracks.fmp4, separateTracks] = await Promise.all([
    generateTrack(),
    generateTrack({ segmentType: 'fmp4' }),
    generateSeparateTracks(),
  ]);
  tracks.video = separateTracks.mainTrack;
  tracks.packed = await convertToPackedAudio(separateTracks.audioTrack);
});

function corruptSegment(track, segmentIndex, createContent) {
  const path = join(createDirectory(), 'invalid.ts');
  const content = createContent(
    readFileSync(track.segments[segmentIndex].path),
  );
  if (content !== null) {
    writeFileSync(path, content);
  }
  return mapSegments(track, (segment, index) =>
    index === segmentIndex ? { ...segment, path } : segment,
  );
}

function createTruncatedCopy(path) {
  const bytes = readFileSync(path);
  const truncatedPath = join(createDirectory(), basename(path));
  writeFileSync(
    truncatedPath,
    bytes.subarray(0, Math.floor(bytes.length * 0.6)),
  );
  return truncatedPath;
}

describe.each(Object.entries(CORRUPTIONS))(
  'a segment that is %s',
  (_, createContent) => {
    test.each(['mpegts', 'fmp4'])(
      'is refused in the middle of an %s stream',
      async segmentType => {
        await expectInvalidMedia(
          createHlsInput(corruptSegment(tracks[segmentType], 2, createContent)),
        );
      },
    );

    test('is refused in a separate packed audio track', async () => {
      await expectInvalidMedia(
        createHlsInput(
          tracks.video,
          corruptSegment(tracks.packed, 2, createContent),
        ),
      );
    });

    test('is refused in an MP3 job', async () => {
      await expectInvalidMedia(
        createHlsInput(corruptSegment(tracks.mpegts, 1, createContent)),
        { container: 'mp3' },
      );
    });
  },
);

test.each([0, 3, 4, 7])(
  'refuses an HTML segment at index %i, at the edge of a period',
  async index => {
    const track = joinTracks(tracks.mpegts, tracks.mpegts);

    await expectInvalidMedia(
      createHlsInput(corruptSegment(track, index, CORRUPTIONS.HTML)),
    );
  },
);

test('refuses an invalid first segment of a trimmed stream', async () => {
  await expectInvalidMedia(
    createHlsInput(corruptSegment(tracks.mpegts, 0, CORRUPTIONS.HTML)),
    {
      trimRange: { startSec: 1, endSec: 4.5 },
    },
  );
});

describe('a segment that is cut in half', () => {
  const cutInHalf = bytes => bytes.subarray(0, bytes.length / 2);

  test.each([
    ['mpegts', 1],
    ['mpegts', 3],
    ['fmp4', 1],
    ['fmp4', 3],
  ])(
    'is refused in an %s stream at index %i when the transfer could not verify its end',
    async (segmentType, index) => {
      await expectInvalidMedia(
        createHlsInput(corruptSegment(tracks[segmentType], index, cutInHalf)),
        { mayBeTruncated: true },
      );
    },
  );

  test('is refused when FFmpeg drops the fMP4 segments after it', async () => {
    await expectInvalidMedia(
      createHlsInput(corruptSegment(tracks.fmp4, 1, cutInHalf)),
    );
  });
});

test.each(['mpegts', 'fmp4'])(
  'accepts a complete %s stream when the transfer could not verify its end',
  async segmentType => {
    const { durationSec } = await transcoder.transcode(
      createRequest(createHlsInput(tracks[segmentType]), {
        mayBeTruncated: true,
      }),
    );

    expect(durationSec).toBeCloseTo(8, 0);
  },
);

test('refuses a stream that has only gaps', async () => {
  await expectInvalidMedia(
    createHlsInput(
      mapSegments(tracks.mpegts, segment => ({ ...segment, path: null })),
    ),
  );
});

test('refuses a silent stream when audio is expected', async () => {
  await expectInvalidMedia(createHlsInput(tracks.video));
});

describe.each([
  [
    'a playlist',
    name =>
      `#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\n${name}\n#EXT-X-ENDLIST\n`,
  ],
  ['an ffconcat script', name => `ffconcat version 1.0\nfile ${name}\n`],
])('%s that names a sibling file', (_, createContent) => {
  function writeDisguisedFile(name) {
    const siblingPath = tracks.mpegts.segments[1].path;
    const path = join(dirname(siblingPath), name);
    writeFileSync(path, createContent(basename(siblingPath)));
    return path;
  }

  test('is refused as a file to convert', async () => {
    await expectInvalidMedia(createFileInput(writeDisguisedFile('video.mp4')));
  });

  test('is refused as a file to save', async () => {
    await expect(
      transcoder.verifyFile(writeDisguisedFile('video.mp4'), VIDEO_EXPECTATION),
    ).rejects.toMatchObject(INVALID_MEDIA_ERROR);
  });

  test.each([0, 1])('is refused as segment %i', async segmentIndex => {
    const path = writeDisguisedFile('disguised.ts');

    await expectInvalidMedia(
      createHlsInput(
        mapSegments(tracks.mpegts, (segment, index) =>
          index === segmentIndex ? { ...segment, path } : segment,
        ),
      ),
    );
  });
});

describe.each([
  ['video.mp4', `${H264_ARGUMENTS} -movflags +faststart`, 'video'],
  ['trailing-moov.mp4', H264_ARGUMENTS, 'video'],
  ['video.webm', `${VP9_ARGUMENTS} -c:a libopus -vbr off`, 'video'],
  ['audio.mp3', '-vn', 'audio'],
])('%s', (name, outputArguments, kind) => {
  const expectation = { ...VIDEO_EXPECTATION, kind };
  // With the beep first, the file's last bytes cover several seconds.
  const generateSource = () =>
    generateFile(name, outputArguments, { markerSec: 0.5 });

  test('passes verification when it is complete', async () => {
    const { durationSec } = await transcoder.verifyFile(
      await generateSource(),
      expectation,
    );

    expect(durationSec).toBeCloseTo(8, 0);
  });

  test('fails verification when it is truncated', async () => {
    const path = createTruncatedCopy(await generateSource());

    await expect(
      transcoder.verifyFile(path, expectation),
    ).rejects.toMatchObject(INVALID_MEDIA_ERROR);
  });

  test('is not converted when it is truncated', async () => {
    await expectInvalidMedia(
      createFileInput(createTruncatedCopy(await generateSource())),
      { container: 'm4a' },
    );
  });
});

test('refuses a truncated MPEG-TS file by the duration from the lookup', async () => {
  const path = createTruncatedCopy(
    await generateFile('video.ts', H264_ARGUMENTS),
  );

  await expectInvalidMedia(createFileInput(path, 8));
});

test('accepts a variable-bitrate MP3 whose duration is only an estimate', async () => {
  const path = await generateFile('audio.mp3', '-vn -q:a 2 -write_xing 0');

  await expect(
    transcoder.verifyFile(path, {
      kind: 'audio',
      expectsAudio: true,
      durationSec: 30,
    }),
  ).resolves.toBeDefined();
});

test('fails verification of a silent video when audio is expected', async () => {
  const path = await generateFile('video.mp4', `-an ${H264_ARGUMENTS}`);

  await expect(
    transcoder.verifyFile(path, VIDEO_EXPECTATION),
  ).rejects.toMatchObject(INVALID_MEDIA_ERROR);
});

test('refuses a trim range after the end of the file', async () => {
  await expectInvalidMedia(
    createFileInput(await generateFile('video.mp4', H264_ARGUMENTS)),
    {
      trimRange: { startSec: 20, endSec: 30 },
    },
  );
});
