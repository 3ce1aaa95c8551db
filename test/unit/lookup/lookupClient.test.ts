import { createFakeHttpClient } from '../../fakes/fakeHttpClient';
import { createFakeStorage } from '../../fakes/fakeStorage';
import {
  captureErrorCode,
  createHarness,
  createLongPlaylist,
  createPage,
  FILE_URL,
  findOption,
  getLabels,
  lookUp,
  OPAQUE_VIDEO,
  ORIGIN,
  PAGE_URL,
  PLAYLIST_URL,
} from './lookupHarness';

const MEBIBYTE = 1024 * 1024;
const FILE_RESOURCES = { [FILE_URL]: OPAQUE_VIDEO };

afterEach(() => jest.useRealTimers());

describe('failures', () => {
  test.each([
    [{ status: 401 }, 'not_public'],
    [{ status: 403 }, 'not_public'],
    [{ status: 404 }, 'link_unavailable'],
    [{ status: 429 }, 'rate_limited'],
    [{ status: 503 }, 'server_error'],
    [{ isUnreachable: true }, 'network_error'],
    [{ contentType: 'video/mp4', body: '' }, 'no_video_found'],
    [{ contentType: 'video/mp4', body: '<html>Gone</html>' }, 'no_video_found'],
    [{ contentType: 'application/json', body: '{}' }, 'no_video_found'],
    [{ contentType: 'text/plain', body: 'Gone' }, 'no_video_found'],
    [
      { contentType: 'image/heic', body: '\0\0\0\x10ftypheic\0\0\0\0' },
      'no_video_found',
    ],
  ])('%j gives %s', async (resource, errorCode) => {
    expect(await captureErrorCode(lookUp({ [FILE_URL]: resource }))).toBe(
      errorCode,
    );
  });

  test('gives offline without a request', async () => {
    const harness = createHarness(FILE_RESOURCES);
    harness.networkMonitor.setConnection('offline');

    expect(await captureErrorCode(harness.lookUp())).toBe('offline');
    expect(harness.httpClient.requests).toEqual([]);
  });

  test('gives offline when the connection drops during a request', async () => {
    jest.useFakeTimers();
    const harness = createHarness(
      { [FILE_URL]: { isUnreachable: true } },
      { latencyMs: 100 },
    );

    const errorCode = captureErrorCode(harness.lookUp());
    await jest.advanceTimersByTimeAsync(50);
    harness.networkMonitor.setConnection('offline');
    await jest.advanceTimersByTimeAsync(50);

    expect(await errorCode).toBe('offline');
  });

  test('ends a response that never completes at 15 s', async () => {
    jest.useFakeTimers();
    const harness = createHarness({ [FILE_URL]: { hangs: true } });

    const errorCode = captureErrorCode(harness.lookUp());
    await jest.advanceTimersByTimeAsync(14_999);
    const [{ signal }] = harness.httpClient.requests;
    expect(signal.aborted).toBe(false);
    await jest.advanceTimersByTimeAsync(1);

    expect(await errorCode).toBe('timeout');
    expect(signal.aborted).toBe(true);
  });
});

describe('concurrency', () => {
  test('aborting one lookup cancels its request and leaves another running', async () => {
    const harness = createHarness({
      [PAGE_URL]: { hangs: true },
      ...FILE_RESOURCES,
    });
    const controller = new AbortController();

    const errorCode = captureErrorCode(
      harness.lookUp(PAGE_URL, { signal: controller.signal }),
    );
    const clip = await harness.lookUp(FILE_URL);
    controller.abort();

    expect(clip.sourceUrl).toBe(FILE_URL);
    expect(await errorCode).toBe('aborted');
    expect(harness.httpClient.requests[0].signal.aborted).toBe(true);
  });

  test('repeats the requests that a server refuses above two connections', async () => {
    const urls = Array.from(
      { length: 10 },
      (_, index) => `${ORIGIN}/${index}.mp4`,
    );
    const resources = Object.fromEntries(urls.map(url => [url, OPAQUE_VIDEO]));
    const server = createFakeHttpClient(resources, { latencyMs: 1 });
    let connectionCount = 0;
    async function sendRequest(request) {
      if (connectionCount === 2) {
        return { status: 429, headers: {}, finalUrl: request.url, body: null };
      }
      connectionCount += 1;
      return server.sendRequest(request).finally(() => (connectionCount -= 1));
    }
    const harness = createHarness(resources, { httpClient: { sendRequest } });

    const clips = await Promise.all(urls.map(url => harness.lookUp(url)));

    expect(clips.map(clip => clip.sourceUrl)).toEqual(urls);
  });

  test('stops repeating requests that are also refused alone', async () => {
    const urls = [FILE_URL, PAGE_URL, PLAYLIST_URL];
    const harness = createHarness(
      Object.fromEntries(urls.map(url => [url, { status: 403 }])),
      { latencyMs: 1 },
    );

    const errorCodes = await Promise.all(
      urls.map(url => captureErrorCode(harness.lookUp(url))),
    );

    expect(errorCodes).toEqual(urls.map(() => 'not_public'));
  });

  test('opens at most 16 connections to one host', async () => {
    jest.useFakeTimers();
    const urls = Array.from(
      { length: 50 },
      (_, index) => `${ORIGIN}/${index}.mp4`,
    );
    const resources = Object.fromEntries(urls.map(url => [url, OPAQUE_VIDEO]));
    const harness = createHarness(resources, { latencyMs: 100 });

    const clips = Promise.all(urls.map(url => harness.lookUp(url)));
    await jest.advanceTimersByTimeAsync(50);
    expect(harness.httpClient.requests).toHaveLength(16);
    await jest.advanceTimersByTimeAsync(1000);

    expect((await clips).map(clip => clip.sourceUrl)).toEqual(urls);
  });
});

describe('limits', () => {
  // A frozen clock keeps the lookup timeout out of reach on a busy machine.
  beforeEach(() => jest.useFakeTimers());

  test.each([
    [
      'an endless page',
      PAGE_URL,
      { ...createPage('<html>'), byteLength: Infinity, acceptsRanges: false },
      'page_too_large',
    ],
    [
      'a page past 5 MB',
      PAGE_URL,
      { ...createPage('<html>'), byteLength: 5 * MEBIBYTE + 1 },
      'page_too_large',
    ],
    [
      'a playlist past 10 MB',
      PLAYLIST_URL,
      { body: '#EXTM3U', byteLength: 10 * MEBIBYTE + 1 },
      'playlist_too_large',
    ],
    [
      'a moov box past 16 MB',
      FILE_URL,
      { body: '\x02\0\0\0moov', byteLength: 4e9 },
      'header_too_large',
    ],
  ])('refuses %s without reading it', async (_, url, resource, errorCode) => {
    const harness = createHarness({ [url]: resource });

    expect(await captureErrorCode(harness.lookUp())).toBe(errorCode);
    expect(harness.httpClient.getReceivedBytes()).toBeLessThanOrEqual(65_536);
  });

  test('accepts 50,000 segments', async () => {
    const clip = await lookUp({ [PLAYLIST_URL]: createLongPlaylist(50_000) });

    expect(clip.durationSec).toBe(100_000);
  });

  test('refuses 50,001 segments', async () => {
    expect(
      await captureErrorCode(
        lookUp({ [PLAYLIST_URL]: createLongPlaylist(50_001) }),
      ),
    ).toBe('too_many_segments');
  });

  test.each([
    ['a.mp4', 'application/octet-stream', 4e9, ['Original MP4', 'MP3', 'M4A']],
    ['a', 'video/webm', 4e9, ['Original WebM', 'MP3', 'M4A']],
    ['a', 'audio/mpeg', 4e9, ['MP3', 'M4A']],
    ['a', 'video/mp4', Infinity, ['Original MP4', 'MP3', 'M4A']],
  ])(
    'offers %s as %s of %d bytes unread when the server ignores Range',
    async (name, contentType, byteLength, labels) => {
      const harness = createHarness({
        [`${ORIGIN}/${name}`]: {
          contentType,
          byteLength,
          acceptsRanges: false,
        },
      });

      const clip = await harness.lookUp();

      expect(getLabels(clip)).toEqual(labels);
      expect(clip.options[0].file.acceptsRanges).toBe(false);
      expect(harness.httpClient.getReceivedBytes()).toBe(0);
    },
  );
});

describe('the file of an option', () => {
  const LAST_MODIFIED = 'Mon, 04 Jan 2027 10:00:00 GMT';

  test('is probed with one ranged, uncompressed GET, since servers may refuse HEAD', async () => {
    const harness = createHarness(FILE_RESOURCES);

    const clip = await harness.lookUp();

    expect(clip.options.filter(({ kind }) => kind === 'video')).toHaveLength(1);
    expect(harness.httpClient.requests.map(({ headers }) => headers)).toEqual([
      { Range: 'bytes=0-65535', 'Accept-Encoding': 'identity' },
    ]);
  });

  test('has no audioSource while its audio is unknown', async () => {
    expect(
      findOption(await lookUp(FILE_RESOURCES), 'Original MP4').audioSource,
    ).toBeNull();
  });

  test.each([
    [{ etag: '"a"', 'last-modified': LAST_MODIFIED }, '"a"'],
    [{ etag: 'W/"a"', 'last-modified': LAST_MODIFIED }, LAST_MODIFIED],
    [{ etag: 'W/"a"' }, 'W/"a"'],
  ])('takes from %j the validator %s', async (headers, validator) => {
    const clip = await lookUp({ [FILE_URL]: { ...OPAQUE_VIDEO, headers } });

    expect(clip.options[0].file.validator).toBe(validator);
  });

  test.each([
    ['a repeated lookup', { bypassCache: true }, true],
    ['a server without ranges', {}, false],
  ])(
    'is requested by its link when %s shows a single-use redirect',
    async (_, options, acceptsRanges) => {
      const linkUrl = 'https://go.example/v';
      const harness = createHarness({
        [linkUrl]: { redirectUrl: FILE_URL },
        get [FILE_URL]() {
          return harness.httpClient.requests.length > 1
            ? { status: 403 }
            : { ...OPAQUE_VIDEO, acceptsRanges };
        },
      });

      const clip = await harness.lookUp(linkUrl, options);

      expect(clip.options[0].streamUrl).toBe(linkUrl);
    },
  );

  test('is probed again at its final URL when a redirect drops Range', async () => {
    const clip = await lookUp({
      'https://go.example/v': { redirectUrl: FILE_URL, dropsRange: true },
      [FILE_URL]: { contentType: 'video/mp4', byteLength: 4e9 },
    });

    expect(clip.options[0]).toMatchObject({
      streamUrl: FILE_URL,
      estBytes: 4e9,
      file: { byteLength: 4e9, acceptsRanges: true },
    });
  });

  test.each([
    ['/My%20Trip.final.MP4?s=1', undefined, 'My Trip.final'],
    ['/100%.mp4', undefined, '100%'],
    ['/get', 'attachment; filename="dir/Report.mp4"', 'Report'],
    ['/get', "inline; filename*=UTF-8''%C3%89t%C3%A9.mp4", 'Été'],
    ['/get', 'attachment; filename="caf\xc3\xa9 100%.mp4"', 'café 100%'],
    ['/get', 'attachment; filename="caf\xe9.mp4"', 'café'],
    ['/get', ';;"', 'get'],
    ['/', undefined, 'v.example'],
  ])(
    'at %s with disposition %s has the title %s',
    async (path, disposition, title) => {
      const headers = { 'content-disposition': disposition };

      expect(
        (await lookUp({ [ORIGIN + path]: { ...OPAQUE_VIDEO, headers } })).title,
      ).toBe(title);
    },
  );
});

describe('the clip cache', () => {
  beforeEach(() => jest.useFakeTimers());

  test('answers for 30 minutes, also after a restart', async () => {
    const { lookUp: lookUpFirst, storage } = createHarness(FILE_RESOURCES);
    const clip = await lookUpFirst();
    const restarted = createHarness(FILE_RESOURCES, { storage });

    await jest.advanceTimersByTimeAsync(30 * 60_000 - 1);
    expect(await restarted.lookUp()).toEqual(clip);
    await jest.advanceTimersByTimeAsync(1);

    expect((await restarted.lookUp()).id).not.toBe(clip.id);
  });

  test('is skipped with bypassCache, and option ids survive a new signature', async () => {
    const harness = createHarness({
      [PAGE_URL]: { redirectUrl: FILE_URL },
      ...FILE_RESOURCES,
      [`${FILE_URL}?s=2`]: OPAQUE_VIDEO,
    });
    const [firstOption] = (await harness.lookUp()).options;
    harness.httpClient.resources[PAGE_URL].redirectUrl = `${FILE_URL}?s=2`;

    const clip = await harness.lookUp(PAGE_URL, { bypassCache: true });

    expect(clip.options[0]).toEqual({
      ...firstOption,
      streamUrl: `${FILE_URL}?s=2`,
    });
  });

  test('drops expired and unreadable clips, and no other key', async () => {
    const storage = createFakeStorage({
      'clip:x': '{"clip":1}',
      'job:1': '{}',
    });
    const harness = createHarness(FILE_RESOURCES, { storage });
    await harness.lookUp();

    await jest.advanceTimersByTimeAsync(30 * 60_000);
    harness.appLifecycle.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);

    expect([...storage.items.keys()]).toEqual(['job:1', 'hostFlags']);
  });

  test('does not fail a lookup when storage fails', async () => {
    const rejectCall = () => Promise.reject(new Error('The disk is full.'));
    const storage = {
      getAllKeys: rejectCall,
      getItem: rejectCall,
      setItem: rejectCall,
    };

    expect(
      (await createHarness(FILE_RESOURCES, { storage }).lookUp()).title,
    ).toBe('a');
  });
});
