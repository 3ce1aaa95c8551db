import {
  isHermesAvailable,
  runOnHermes,
} from '../../../dev/hermes/runOnHermes';
import {
  createJsonLdScript,
  createMediaPlaylist,
  createPlaylist,
  FILE_URL,
  getLabels,
  ORIGIN,
  PAGE_URL,
  PLAYLIST_URL,
} from '../../unit/lookup/lookupHarness';
import { createMediaFiles } from './mediaFixtures';

// The first bundle transforms every module, which takes minutes on a busy machine.
const BUNDLE_TIMEOUT_MS = 600_000;
const WEBM_URL = `${ORIGIN}/a.webm`;

const describeOnHermes = isHermesAvailable() ? describe : describe.skip;

describeOnHermes('the Metro bundle on the Hermes VM', () => {
  let runs;

  beforeAll(async () => {
    const files = createMediaFiles([
      '-c copy 1.ts',
      '-c:v libvpx -deadline realtime a.webm',
    ]);
    const videoObject = {
      '@type': 'VideoObject',
      name: '\x93\xae\x89\xe6 &amp; more',
      contentUrl: '../a.mp4',
    };
    const bodies = {
      [FILE_URL]: files['source.mp4'],
      [WEBM_URL]: files['a.webm'],
      [PAGE_URL]: Buffer.from(
        `<meta charset="shift_jis">${createJsonLdScript(videoObject)}`,
        'latin1',
      ),
      [PLAYLIST_URL]: createPlaylist(
        '#EXT-X-STREAM-INF:BANDWIDTH=1000',
        'child.m3u8',
      ),
      [`${ORIGIN}/child.m3u8`]: createMediaPlaylist('#EXTINF:2,', '1.ts'),
      [`${ORIGIN}/1.ts`]: files['1.ts'],
    };
    const urls = [FILE_URL, WEBM_URL, PAGE_URL, PLAYLIST_URL];
    const output = await runOnHermes('dev/hermes/lookupEntry.ts', {
      urls,
      bodies: Object.fromEntries(
        Object.entries(bodies).map(([url, body]) => [
          url,
          Buffer.from(body).toString('hex'),
        ]),
      ),
    });
    const lines = output.trim().split('\n');
    runs = Object.fromEntries(
      urls.map((url, index) => [url, JSON.parse(lines[index])]),
    );
  }, BUNDLE_TIMEOUT_MS);

  test.each([
    ['an MP4 header', FILE_URL, '480p MP4', 'a'],
    ['a WebM header', WEBM_URL, '480p WebM', 'a'],
    ['a Shift JIS page', PAGE_URL, '480p MP4', '動画 & more'],
    ['a playlist and its first segment', PLAYLIST_URL, '480p MP4', 'index'],
  ])('reads %s', (_, url, videoLabel, title) => {
    expect(runs[url]).toMatchObject({
      error: null,
      clip: { title, durationSec: 2 },
    });
    expect(getLabels(runs[url].clip)).toEqual([videoLabel, 'MP3', 'M4A']);
  });
});
