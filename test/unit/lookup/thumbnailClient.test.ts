import { createHarness, ORIGIN } from './lookupHarness';

const IMAGE_URL = `${ORIGIN}/poster`;
const JPEG = Uint8Array.from(
  { length: 100_000 },
  (_, index) => [0xff, 0xd8, 0xff][index] ?? index,
);

test('identifies an image by its bytes and encodes all of them', async () => {
  const { thumbnailClient } = createHarness({
    [IMAGE_URL]: { contentType: 'text/plain', body: JPEG },
  });

  expect(await thumbnailClient.fetchThumbnail(IMAGE_URL)).toEqual({
    mimeType: 'image/jpeg',
    base64: Buffer.from(JPEG).toString('base64'),
  });
});

test.each([
  ['an HTML page', { contentType: 'image/jpeg', body: '<html>' }, []],
  ['an error status', { status: 500, body: JPEG }, []],
  ['an image past 5 MB', { body: JPEG, byteLength: 6e6 }, []],
  ['a redirect to a private host', { redirectUrl: 'http://10.0.0.1/' }, []],
  ['a blocked host', JPEG, ['v.example']],
])('resolves with null for %s', async (_, resource, blockedHosts) => {
  const { thumbnailClient } = createHarness(
    { [IMAGE_URL]: resource, 'http://10.0.0.1/': JPEG },
    { blockedHosts },
  );

  expect(await thumbnailClient.fetchThumbnail(IMAGE_URL)).toBeNull();
});

test('shares one request between concurrent and later callers', async () => {
  const { thumbnailClient, httpClient } = createHarness({ [IMAGE_URL]: JPEG });

  await Promise.all(
    [1, 2].map(() => thumbnailClient.fetchThumbnail(IMAGE_URL)),
  );
  await thumbnailClient.fetchThumbnail(IMAGE_URL);

  expect(httpClient.requests).toHaveLength(1);
});

test('remembers only the last four images', async () => {
  const urls = [1, 2, 3, 4, 5, 1].map(index => `${IMAGE_URL}${index}`);
  const { thumbnailClient, httpClient } = createHarness(
    Object.fromEntries(urls.map(url => [url, JPEG])),
  );

  for (const url of urls) {
    await thumbnailClient.fetchThumbnail(url);
  }

  expect(httpClient.getRequestedUrls()).toEqual(urls);
});

test('requests an image again after a failure', async () => {
  const { thumbnailClient, httpClient } = createHarness({});
  await thumbnailClient.fetchThumbnail(IMAGE_URL);

  httpClient.resources[IMAGE_URL] = JPEG;

  expect(await thumbnailClient.fetchThumbnail(IMAGE_URL)).not.toBeNull();
});
