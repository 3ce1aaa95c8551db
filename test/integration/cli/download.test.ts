import fs from 'node:fs';
import { SAMPLE_LINKS } from '../../../dev/samples/sampleLinks';
import { getMediaPath } from '../../../dev/samples/sampleMedia';
import { probeMedia } from '../../support/probeMedia';
import { setUpCliFixture } from './cliFixture';

const cli = setUpCliFixture();

function expectSameBytes(filePath, mediaPath) {
  expect(
    fs.readFileSync(filePath).equals(fs.readFileSync(getMediaPath(mediaPath))),
  ).toBe(true);
}

async function expectMedia(filePath, expectedStreams, durationSec = 12) {
  const { format, streams } = await probeMedia(filePath);
  expect(streams).toMatchObject(expectedStreams);
  expect(Number(format.duration)).toBeCloseTo(durationSec, 0);
  return format;
}

function createVideoStreams(height) {
  return [{ codec_name: 'h264', height }, { codec_name: 'aac' }];
}

test('saves a direct MP4 byte for byte', async () => {
  const filePath = await cli.runDownload(SAMPLE_LINKS.directMp4.url);

  expect(cli.listOutputFiles()).toEqual(['Morning at the cove (720p MP4).mp4']);
  expectSameBytes(filePath, 'coast.mp4');
  await expectMedia(filePath, createVideoStreams(720));
});

test("saves a page's video under --title", async () => {
  const filePath = await cli.runDownload(
    SAMPLE_LINKS.jsonLdPage.url,
    '--title',
    'My ride',
  );

  expect(cli.listOutputFiles()).toEqual(['My ride (1080p MP4).mp4']);
  await expectMedia(filePath, createVideoStreams(1080));
});

test('saves the preselected variant of an HLS stream as MP4', async () => {
  const filePath = await cli.runDownload(SAMPLE_LINKS.hls.url);

  const format = await expectMedia(filePath, createVideoStreams(720));
  expect(format.format_name).toContain('mp4');
});

test('combines an HLS variant with its separate audio', async () => {
  const filePath = await cli.runDownload(
    SAMPLE_LINKS.hlsSeparateAudio.url,
    '--option-label',
    '360p MP4',
  );

  await expectMedia(filePath, createVideoStreams(360));
});

test.each([
  ['MP3', { codec_name: 'mp3', bit_rate: '192000' }],
  ['M4A', { codec_name: 'aac' }],
])('saves an %s with its title and cover art', async (label, audioStream) => {
  const filePath = await cli.runDownload(
    SAMPLE_LINKS.openGraphPage.url,
    '--option-label',
    label,
    '--title',
    'Café; 100% = "cove"',
  );

  const format = await expectMedia(filePath, [
    audioStream,
    { disposition: { attached_pic: 1 } },
  ]);
  expect(format.tags.title).toBe('Café; 100% = "cove"');
});

test('trims a direct file', async () => {
  const filePath = await cli.runDownload(
    SAMPLE_LINKS.directMp4.url,
    '--trim-range',
    '2.5-7',
  );

  await expectMedia(filePath, createVideoStreams(720), 4.5);
});

test('trims an HLS stream and downloads only the segments in range', async () => {
  const filePath = await cli.runDownload(
    SAMPLE_LINKS.hls.url,
    '--trim-range',
    '4-8',
  );

  await expectMedia(filePath, createVideoStreams(720), 4);
  const segmentNames = cli.server.requests.flatMap(
    ({ url }) => url.match(/720\/\d+\.m2ts$/) ?? [],
  );
  expect(segmentNames.sort()).toEqual(['720/1.m2ts', '720/2.m2ts']);
});

test('saves again with a suffix when a completed command is repeated', async () => {
  const commandArguments = [
    SAMPLE_LINKS.directWebm.url,
    '--data-directory',
    cli.dataDirectory,
  ];
  await cli.runDownload(...commandArguments);

  const filePath = await cli.runDownload(...commandArguments);

  expect(cli.listOutputFiles()).toEqual([
    'Dunes time-lapse (480p WebM) (2).webm',
    'Dunes time-lapse (480p WebM).webm',
  ]);
  expectSameBytes(filePath, 'dunes.webm');
});
