import { createFlagSource } from '../../../src/services/lookup/createFlagSource';
import { createFakeFlagSource } from '../../fakes/fakeFlagSource';
import { createFakeHttpClient } from '../../fakes/fakeHttpClient';
import { createFakeStorage } from '../../fakes/fakeStorage';
import {
  captureErrorCode,
  createHarness,
  createMediaPlaylist,
  createMetaTag,
  createPage,
  FILE_URL,
  OPAQUE_VIDEO,
  PAGE_URL,
  PLAYLIST_URL,
} from './lookupHarness';

const FLAGS_URL = 'https://owner.example/flags.json';
const MEDIA_URL = 'https://cdn.media.example/a.mp4';
const FILE_RESOURCES = { [FILE_URL]: OPAQUE_VIDEO };

function serveFlags(resource) {
  return createFlagSource(
    createFakeHttpClient({ [FLAGS_URL]: resource }),
    FLAGS_URL,
  );
}

function createCachedFlags() {
  return createFakeStorage({ hostFlags: '{"blockedHosts":["v.example"]}' });
}

async function lookUpAfterTimeout(overrides) {
  const errorCode = captureErrorCode(
    createHarness(FILE_RESOURCES, overrides).lookUp(),
  );
  await jest.advanceTimersByTimeAsync(5000);
  return errorCode;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a flag source that returns a list', () => {
  test('blocks its hosts without a cache', async () => {
    const flagSource = serveFlags('\ufeff{"blockedHosts":["v.example"]}');

    expect(await lookUpAfterTimeout({ flagSource })).toBe('blocked_host');
  });

  test('replaces the cached list', async () => {
    const storage = createCachedFlags();
    const flagSource = serveFlags('{"blockedHosts":["other.example"]}');

    expect(await lookUpAfterTimeout({ flagSource, storage })).toBeNull();
    expect(storage.items.get('hostFlags')).toBe(
      '{"blockedHosts":["other.example"]}',
    );
  });
});

describe.each([
  ['throws', () => createFakeFlagSource('throw')],
  ['hangs', () => createFakeFlagSource('hang')],
  ['has a server that hangs', () => serveFlags({ hangs: true })],
  [
    'gets status 500',
    () => serveFlags({ status: 500, body: '{"blockedHosts":[]}' }),
  ],
  ['gets invalid JSON', () => serveFlags('{"blockedHosts":')],
  [
    'gets JSON of another shape',
    () => serveFlags('{"blockedHosts":"v.example"}'),
  ],
])('a flag source that %s', (_, createSource) => {
  test('allows everything without a cache', async () => {
    expect(await lookUpAfterTimeout({ flagSource: createSource() })).toBeNull();
  });

  test('falls back to the cached list', async () => {
    expect(
      await lookUpAfterTimeout({
        flagSource: createSource(),
        storage: createCachedFlags(),
      }),
    ).toBe('blocked_host');
  });
});

test('sends no request while the flag fetch is in flight', async () => {
  const { lookUp, httpClient } = createHarness(FILE_RESOURCES, {
    blockedHosts: 'hang',
  });

  const clip = lookUp();
  await jest.advanceTimersByTimeAsync(4999);
  expect(httpClient.requests).toHaveLength(0);
  await jest.advanceTimersByTimeAsync(1);

  expect((await clip).sourceUrl).toBe(FILE_URL);
});

test('fetches flags at launch and on return to the foreground, and not per lookup', async () => {
  const { lookUp, flagSource, appLifecycle } = createHarness(FILE_RESOURCES);

  await lookUp();
  appLifecycle.setForeground(false);
  expect(flagSource.fetchCount).toBe(1);
  appLifecycle.setForeground(true);

  expect(flagSource.fetchCount).toBe(2);
});

test.each([
  ['media.example', 'blocked_host'],
  [' Media.Example. ', 'blocked_host'],
  ['*.media.example', 'blocked_host'],
  ['https://media.example/', 'blocked_host'],
  ['edia.example', null],
  ['www.cdn.media.example', null],
  ['', null],
])('the entry %j gives %s for cdn.media.example', async (entry, errorCode) => {
  const { lookUp } = createHarness(
    { [MEDIA_URL]: OPAQUE_VIDEO },
    { blockedHosts: [entry] },
  );

  expect(await captureErrorCode(lookUp())).toBe(errorCode);
});

describe.each([
  ['a redirect target', { [FILE_URL]: { redirectUrl: MEDIA_URL } }],
  [
    "a page's media",
    { [PAGE_URL]: createPage(createMetaTag('og:video', MEDIA_URL)) },
  ],
  [
    'a segment',
    { [PLAYLIST_URL]: createMediaPlaylist('#EXTINF:1,', MEDIA_URL) },
  ],
])('the host of %s', (_, linkResources) => {
  const resources = { ...linkResources, [MEDIA_URL]: OPAQUE_VIDEO };

  test('is refused when blocked', async () => {
    const { lookUp, httpClient } = createHarness(resources, {
      blockedHosts: ['media.example'],
    });

    expect(await captureErrorCode(lookUp())).toBe('blocked_host');
    expect(httpClient.getRequestedUrls()).not.toContain(MEDIA_URL);
  });

  test('is refused when blocked after the clip was cached', async () => {
    const { lookUp, flagSource, appLifecycle } = createHarness(resources);
    await lookUp();

    flagSource.outcome = ['media.example'];
    appLifecycle.setForeground(true);

    expect(await captureErrorCode(lookUp())).toBe('blocked_host');
  });
});

test('refuses the segments of a playlist that was read before their host was blocked', async () => {
  const { lookUp, readSegments, flagSource, appLifecycle } = createHarness({
    [PLAYLIST_URL]: createMediaPlaylist('#EXTINF:1,', MEDIA_URL),
  });
  await lookUp();

  flagSource.outcome = ['media.example'];
  appLifecycle.setForeground(true);

  expect(await captureErrorCode(readSegments(PLAYLIST_URL))).toBe(
    'blocked_host',
  );
});
