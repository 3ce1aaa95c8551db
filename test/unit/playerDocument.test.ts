import { createHash } from 'node:crypto';
import { createContext, runInContext } from 'node:vm';
import { DomUtils, parseDocument } from 'htmlparser2';
import {
  createCommandScript,
  createPlayerDocument,
  parsePlayerEvent,
} from '../../src/domain/playerDocument';

const SOURCE_URL = 'https://films.example/clip.mp4';

function findElements(tagName, sourceUrl = SOURCE_URL) {
  const root = parseDocument(createPlayerDocument(sourceUrl));
  return DomUtils.getElementsByTagName(tagName, root);
}

function readScript() {
  return DomUtils.textContent(findElements('script'));
}

function readMetaContent(key) {
  return findElements('meta').find(
    ({ attribs }) => (attribs.name ?? attribs['http-equiv']) === key,
  ).attribs.content;
}

/** Runs the document's script against a fake video element. */
function loadPlayer(videoOverrides = {}) {
  const events = [];
  const video = Object.assign(new EventTarget(), {
    HAVE_NOTHING: 0,
    readyState: 0,
    videoWidth: 1280,
    currentTime: 0,
    controls: false,
    dataset: { src: SOURCE_URL },
    play: jest.fn(async () => {}),
    pause: jest.fn(),
    ...videoOverrides,
  });
  const context = createContext({
    document: { querySelector: () => video },
    window: {
      ReactNativeWebView: { postMessage: event => events.push(event) },
    },
  });
  runInContext(readScript(), context);
  return {
    video,
    events,
    dispatchEvent: type => video.dispatchEvent(new Event(type)),
    async sendCommand(command) {
      runInContext(createCommandScript(command), context);
      await new Promise(setImmediate);
    },
  };
}

describe('the document', () => {
  test('has one inline video that preloads metadata and has no controls', () => {
    expect(findElements('video').map(video => video.attribs)).toEqual([
      {
        'data-src': SOURCE_URL,
        preload: 'metadata',
        playsinline: '',
        controlslist: 'nodownload',
        disableremoteplayback: '',
      },
    ]);
  });

  test('keeps markup in sourceUrl as attribute text', () => {
    const sourceUrl = `${SOURCE_URL}?a=1&amp;b='"></video><script>run()</script>`;

    expect(findElements('video', sourceUrl)[0].attribs['data-src']).toBe(
      sourceUrl,
    );
    expect(findElements('script', sourceUrl)).toHaveLength(1);
  });

  test('allows only its own script', () => {
    const hash = createHash('sha256').update(readScript()).digest('base64');

    expect(readMetaContent('Content-Security-Policy').split('; ')).toEqual(
      expect.arrayContaining([
        "default-src 'none'",
        `script-src 'sha256-${hash}'`,
      ]),
    );
  });

  test('sends no referrer', () => {
    expect(readMetaContent('referrer')).toBe('no-referrer');
  });
});

describe('events', () => {
  test('posts ready once for the first frame', () => {
    const player = loadPlayer();

    player.dispatchEvent('loadeddata');
    player.dispatchEvent('seeked');

    expect(player.events).toEqual(['ready']);
  });

  test('does not post ready for a source without a picture', () => {
    const player = loadPlayer({ videoWidth: 0 });

    player.dispatchEvent('loadeddata');

    expect(player.events).toEqual([]);
  });

  test.each([
    ['playing', 'playing'],
    ['error', 'failed'],
  ])('maps the media event %s to %s', (mediaEvent, expectedEvent) => {
    const player = loadPlayer();

    player.dispatchEvent(mediaEvent);

    expect(player.events).toEqual([expectedEvent]);
  });

  test.each([
    ['NotAllowedError', ['failed']],
    ['AbortError', []],
  ])('when play() rejects with %s, posts %j', async (name, expectedEvents) => {
    const player = loadPlayer({ play: () => Promise.reject({ name }) });

    await player.sendCommand({ type: 'play' });

    expect(player.events).toEqual(expectedEvents);
  });

  test.each([
    ['ready', 'ready'],
    ['playing', 'playing'],
    ['failed', 'failed'],
    ['{"type":"ready"}', null],
  ])('parses the message %s as %s', (message, expectedEvent) => {
    expect(parsePlayerEvent(message)).toBe(expectedEvent);
  });
});

describe('commands', () => {
  test('play starts playback and shows the controls', async () => {
    const player = loadPlayer();

    await player.sendCommand({ type: 'play' });

    expect(player.video.play).toHaveBeenCalledTimes(1);
    expect(player.video.controls).toBe(true);
  });

  test('pause stops playback', async () => {
    const player = loadPlayer();

    await player.sendCommand({ type: 'pause' });

    expect(player.video.pause).toHaveBeenCalledTimes(1);
  });

  test('seek applies at once when metadata is loaded', async () => {
    const player = loadPlayer({ readyState: 1 });

    await player.sendCommand({ type: 'seek', positionSec: 7 });

    expect(player.video.currentTime).toBe(7);
  });

  test('seek before metadata applies when metadata loads', async () => {
    const player = loadPlayer();

    await player.sendCommand({ type: 'seek', positionSec: 7 });
    player.dispatchEvent('loadedmetadata');

    expect(player.video.currentTime).toBe(7);
  });
});
