import { existsSync, readFileSync } from 'node:fs';
import { expectSynchronizedVideo } from '../processing/mediaAssertions';
import {
  generateSeparateTracks,
  generateTrack,
  joinTracks,
} from '../processing/mediaFixtures';
import { setUpPipeline, waitUntil } from './pipelineHarness';

const BASE_URL = 'https://hls.example';

const harness = setUpPipeline({ usesFfmpeg: true });
const tracks = {};

beforeAll(async () => {
  [tracks.mpegts, tracks.fmp4, tracks.separate] = await Promise.all([
    generateTrack(),
    generateTrack({ segmentType: 'fmp4' }),
    generateSeparateTracks(),
  ]);
});

function servePlaylist(name, lines) {
  const url = `${BASE_URL}/${name}.m3u8`;
  harness.server.addResource(url, {
    content: ['#EXTM3U', ...lines, ''].join('\n'),
  });
  return url;
}

function serveMediaPlaylist(name, lines) {
  return servePlaylist(name, [
    '#EXT-X-TARGETDURATION:10',
    ...lines,
    '#EXT-X-ENDLIST',
  ]);
}

function serveTrack(name, { segments }) {
  function serveSegment(id, path) {
    const url = `${BASE_URL}/${name}-${id}.ts`;
    harness.server.addResource(url, { content: readFileSync(path) });
    return url;
  }

  const { initPath } = segments[0];
  return serveMediaPlaylist(name, [
    ...(initPath ? [`#EXT-X-MAP:URI="${serveSegment('init', initPath)}"`] : []),
    ...segments.flatMap(
      ({ path, durationSec, discontinuitySequence }, index) => [
        ...(discontinuitySequence > segments[index - 1]?.discontinuitySequence
          ? ['#EXT-X-DISCONTINUITY']
          : []),
        `#EXTINF:${durationSec},`,
        serveSegment(index, path),
      ],
    ),
  ]);
}

function serveSeparateTracks() {
  const { mainTrack, audioTrack } = tracks.separate;
  const createRendition = (name, attributes) =>
    `#EXT-X-MEDIA:TYPE=AUDIO,GROUP-ID="a",LANGUAGE="en",NAME="${name}",${attributes}URI="${serveTrack(name, audioTrack)}"`;
  return servePlaylist('master', [
    createRendition(
      'described',
      'CHARACTERISTICS="public.accessibility.describes-video",',
    ),
    createRendition('audio', ''),
    '#EXT-X-STREAM-INF:BANDWIDTH=100000,RESOLUTION=64x64,CODECS="avc1.64000a,mp4a.40.2",AUDIO="a"',
    serveTrack('video', mainTrack),
  ]);
}

async function downloadLink(url, fields) {
  const job = await harness.downloadClip(await harness.lookUpClip(url), fields);
  expect(job.errorCode).toBeNull();
  return harness.getAssetPath(job);
}

function listBoxTypes(bytes) {
  const types = [];
  for (
    let offset = 0;
    offset < bytes.length;
    offset += bytes.readUInt32BE(offset)
  ) {
    types.push(bytes.toString('latin1', offset + 4, offset + 8));
  }
  return types.filter(type => type !== 'free');
}

test.each(['mpegts', 'fmp4'])(
  '%s segments become a non-fragmented MP4',
  async segmentType => {
    const path = await downloadLink(serveTrack('main', tracks[segmentType]));

    expect(listBoxTypes(readFileSync(path))).toEqual(['ftyp', 'moov', 'mdat']);
  },
);

test('a separate audio track is combined in sync', async () => {
  await expectSynchronizedVideo(
    await downloadLink(serveSeparateTracks()),
    8,
    [5],
  );
});

test('the audio description is not downloaded', async () => {
  await downloadLink(serveSeparateTracks());

  const names = harness.server.requests.map(
    ({ url }) => /(\w+)-\d+\.ts/.exec(url)?.[1],
  );
  expect(new Set(names.filter(Boolean))).toEqual(new Set(['video', 'audio']));
});

test('a trim of separate tracks is in sync', async () => {
  const path = await downloadLink(serveSeparateTracks(), {
    trimRange: { startSec: 3, endSec: 7 },
  });

  await expectSynchronizedVideo(path, 4, [2]);
});

test('two 10 s segments around a discontinuity last 20 s', async () => {
  const track = await generateTrack({ durationSec: 10, segmentSec: 10 });

  const path = await downloadLink(serveTrack('main', joinTracks(track, track)));

  await expectSynchronizedVideo(path, 20, [5, 15]);
});

test('byte ranges of one file are downloaded from a server that caps them', async () => {
  const { segments } = tracks.mpegts;
  const contents = segments.map(({ path }) => readFileSync(path));
  const fileUrl = `${BASE_URL}/all.ts`;
  harness.server.addResource(fileUrl, { content: Buffer.concat(contents) });
  const clip = await harness.lookUpClip(
    serveMediaPlaylist(
      'main',
      segments.flatMap(({ durationSec }, index) => [
        `#EXTINF:${durationSec},`,
        `#EXT-X-BYTERANGE:${contents[index].length}${index === 0 ? '@0' : ''}`,
        fileUrl,
      ]),
    ),
  );
  harness.server.setFault(fileUrl, { maxRangeBytes: 3000 });

  const job = await harness.downloadClip(clip);

  await expectSynchronizedVideo(harness.getAssetPath(job), 8, [5]);
});

test('a paused segment continues with a range request', async () => {
  const segmentUrl = `${BASE_URL}/main-2.ts`;
  const clip = await harness.lookUpClip(serveTrack('main', tracks.mpegts));
  const jobId = await harness.startPausedJob(clip, segmentUrl, 100);

  harness.service.resumeJob(jobId);

  await expectSynchronizedVideo(
    harness.getAssetPath(await harness.waitForOutcome(jobId)),
    8,
    [5],
  );
  const { headers } = harness.server.requests.findLast(
    ({ url }) => url === segmentUrl,
  );
  expect(headers.range).toMatch(/^bytes=100-/);
});

test.each(['text/html', 'video/mp2t'])(
  'an HTML page served as a %s segment fails',
  async contentType => {
    const clip = await harness.lookUpClip(serveTrack('main', tracks.mpegts));
    harness.server.addResource(`${BASE_URL}/main-2.ts`, {
      content: '<html>Expired</html>',
      contentType,
    });

    const job = await harness.downloadClip(clip);

    expect(job.errorCode).toBe('invalid_media');
    expect(harness.listAssets()).toEqual([]);
  },
);

test('a segment served as text/html is saved', async () => {
  const url = serveTrack('main', tracks.mpegts);
  harness.server.addResource(`${BASE_URL}/main-2.ts`, {
    content: readFileSync(tracks.mpegts.segments[2].path),
    contentType: 'text/html',
  });

  await expectSynchronizedVideo(await downloadLink(url), 8, [5]);
});

test.each([
  ['is downloaded again when the stream was replaced', 188, [undefined]],
  ['is kept when the stream is unchanged', 0, []],
])(
  'after Resume, a stored segment %s',
  async (_, addedBytes, expectedRanges) => {
    const segmentUrl = `${BASE_URL}/main-0.ts`;
    const content = readFileSync(tracks.mpegts.segments[0].path);
    const clip = await harness.lookUpClip(serveTrack('main', tracks.mpegts));
    harness.server.setFault(`${BASE_URL}/main-2.ts`, { stallAfterBytes: 0 });
    const jobId = await harness.enqueueClip(clip);
    const { rootDirectory } = harness.device.fileSystem;
    await waitUntil(() =>
      existsSync(`${rootDirectory}/jobs/${jobId}/source/inputs/main-0.ts`),
    );
    harness.service.pauseJob(jobId);
    harness.server.setFault(`${BASE_URL}/main-2.ts`, null);
    harness.server.addResource(segmentUrl, {
      content: Buffer.concat([content, content.subarray(0, addedBytes)]),
    });
    harness.server.requests.length = 0;

    harness.service.resumeJob(jobId);
    await harness.waitForOutcome(jobId);

    const ranges = harness.server.requests
      .filter(({ url }) => url === segmentUrl)
      .map(({ headers }) => headers.range);
    expect(ranges.slice(ranges.indexOf('bytes=0-0'))).toEqual([
      'bytes=0-0',
      ...expectedRanges,
    ]);
  },
);

test('fails when a segment without a length or chunks is cut short', async () => {
  const url = serveTrack('cut', tracks.mpegts);
  harness.server.setFault(`${BASE_URL}/cut-2.ts`, {
    omitsContentLength: true,
    omitsChunking: true,
    closeAfterBytes: Math.floor(
      readFileSync(tracks.mpegts.segments[2].path).length / 2,
    ),
  });

  const job = await harness.downloadClip(await harness.lookUpClip(url));

  expect(job).toMatchObject({ state: 'failed', errorCode: 'invalid_media' });
});
