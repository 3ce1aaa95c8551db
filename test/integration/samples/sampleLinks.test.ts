import { hostFlagsUrl } from '../../../app.json';
import { createNodeHttpClient } from '../../../dev/node/nodeHttpClient';
import { SAMPLE_LINKS } from '../../../dev/samples/sampleLinks';
import { startSampleServer } from '../../../dev/samples/sampleServer';
import { getOptionLabel } from '../../../src/domain/options';
import { createFlagSource } from '../../../src/services/lookup/createFlagSource';
import { createLookupServices } from '../../../src/services/lookup/createLookupServices';
import { createFakeAppLifecycle } from '../../fakes/fakeAppLifecycle';
import { createFakeNetworkMonitor } from '../../fakes/fakeNetworkMonitor';
import { createFakeStorage } from '../../fakes/fakeStorage';

let server;
let lookupClient;

beforeAll(async () => {
  server = await startSampleServer();
  const httpClient = createNodeHttpClient({
    sampleOriginUrl: server.originUrl,
    routesAllHosts: true,
  });
  ({ lookupClient } = createLookupServices({
    httpClient,
    flagSource: createFlagSource(httpClient, hostFlagsUrl),
    storage: createFakeStorage(),
    networkMonitor: createFakeNetworkMonitor(),
    appLifecycle: createFakeAppLifecycle(),
  }));
});

afterAll(() => server.close());

test.each([
  [
    'hlsPage',
    'Sunset over the ridge',
    '2160p MP4, 1440p MP4, 1080p MP4, 720p MP4, 480p MP4, 360p MP4, MP3, M4A',
  ],
  ['directMp4', 'Morning at the cove', '720p MP4, MP3, M4A'],
  ['directWebm', 'Dunes time-lapse', '480p WebM, MP3, M4A'],
  ['directMp3', 'Night sky talk', 'MP3, M4A'],
  ['largeFile', 'Forest trail ride', '1080p MP4, MP3, M4A'],
  ['hls', 'Sunset over the ridge', '2160p MP4, 720p MP4, 360p MP4, MP3, M4A'],
  ['hlsSeparateAudio', 'Night sky talk', '1080p MP4, 360p MP4, MP3, M4A'],
  ['hlsLanguages', 'Night sky talk', '1080p MP4, 360p MP4, MP3, M4A'],
  ['openGraphPage', 'Morning at the cove', '720p MP4, MP3, M4A'],
  ['jsonLdPage', 'Forest trail ride', '1080p MP4, MP3, M4A'],
  ['portraitClip', 'Dunes at noon', '720p MP4, MP3, M4A'],
  ['silentClip', 'Dunes time-lapse', '720p MP4'],
  ['longTitlePage', '(part 1 of 12, uncut)', '1080p MP4, MP3, M4A'],
  ['rightToLeftPage', 'صباح هادئ على الخليج', '720p MP4, MP3, M4A'],
  ['unknownLength', 'Morning at the cove', '720p MP4, MP3, M4A'],
])('%s has its title and options', async (sampleName, title, labels) => {
  const clip = await lookupClient.lookup(SAMPLE_LINKS[sampleName].url);

  expect(clip.title).toContain(title);
  expect(clip.options.map(getOptionLabel).join(', ')).toBe(labels);
});

test('hlsLanguages has two audio languages', async () => {
  const clip = await lookupClient.lookup(SAMPLE_LINKS.hlsLanguages.url);

  expect(clip.audioLanguages.map(({ name }) => name)).toEqual([
    'English',
    'Español',
  ]);
});

test.each([
  ['encryptedHls', 'protected'],
  ['liveHls', 'live_stream'],
  ['loginPage', 'not_public'],
  ['blockedHost', 'blocked_host'],
  ['noVideoPage', 'no_video_found'],
  ['serverError', 'server_error'],
])('%s fails with %s', async (sampleName, errorCode) => {
  await expect(
    lookupClient.lookup(SAMPLE_LINKS[sampleName].url),
  ).rejects.toMatchObject({ errorCode });
});
