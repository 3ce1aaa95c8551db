import {
  captureErrorCode,
  createHarness,
  createMediaPlaylist,
  createMetaTag,
  createPage,
  createPlaylist,
  FILE_URL,
  OPAQUE_VIDEO,
  PAGE_URL,
  PLAYLIST_URL,
} from './lookupHarness';
import { PRIVATE_HOSTS } from './privateHosts';

const REFERRERS = {
  'a page': url => ({ [PAGE_URL]: createPage(createMetaTag('og:video', url)) }),
  'a variant': url => ({
    [PLAYLIST_URL]: createPlaylist('#EXT-X-STREAM-INF:BANDWIDTH=1', url),
  }),
  'a later segment': url => ({
    [PLAYLIST_URL]: createMediaPlaylist(
      '#EXTINF:1,',
      '1.ts',
      '#EXTINF:1,',
      url,
    ),
  }),
  'an init segment': url => ({
    [PLAYLIST_URL]: createMediaPlaylist(
      `#EXT-X-MAP:URI="${url}"`,
      '#EXTINF:1,',
      '1.m4s',
    ),
  }),
  'a redirect': url => ({
    [FILE_URL]: { redirectUrl: url },
    [url]: OPAQUE_VIDEO,
  }),
};

test.each(Object.keys(REFERRERS))(
  'refuses every spelling of a private host that %s names, without requesting it',
  async referrer => {
    for (const host of PRIVATE_HOSTS) {
      const resources = REFERRERS[referrer](`http://${host}/a.mp4`);
      const { lookUp, httpClient } = createHarness(resources);

      expect([host, await captureErrorCode(lookUp())]).toEqual([
        host,
        'private_host',
      ]);
      expect(httpClient.getRequestedUrls()).toEqual([
        Object.keys(resources)[0],
      ]);
    }
  },
);

test('refuses a private link without a request', async () => {
  const { lookUp, httpClient } = createHarness({
    'http://10.0.0.1/a.mp4': OPAQUE_VIDEO,
  });

  expect(await captureErrorCode(lookUp())).toBe('private_host');
  expect(httpClient.requests).toEqual([]);
});

test('drops a thumbnail on a private host', async () => {
  const html =
    createMetaTag('og:video', FILE_URL) +
    createMetaTag('og:image', '//10.0.0.1/a.jpg');
  const { lookUp } = createHarness({
    [PAGE_URL]: createPage(html),
    [FILE_URL]: OPAQUE_VIDEO,
  });

  expect((await lookUp()).thumbnailUrl).toBeNull();
});
