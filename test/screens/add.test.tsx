import { ERROR_TEXTS } from '../../src/constants/strings';
import { advanceTime, launchApp, runAction } from './support/appHarness';
import {
  CLIP,
  COMPLETED,
  createClip,
  createJobs,
  FAILED,
} from './support/fixtures';
import {
  expectHeader,
  expectNoControl,
  expectNoText,
  expectText,
  getControl,
  getCurrentTab,
  listLabels,
} from './support/queries';
import {
  launchOnPreview,
  launchOnTab,
  lookUpLink,
  pressControl,
  pressTwice,
  shareText,
  typeText,
} from './support/userActions';

const LINK = CLIP.sourceUrl;
const OTHER_CLIP = createClip('Dunes');

/** Holds the lookups of CLIP until the returned function is called. */
function holdLookup(app) {
  let resolveLookup;
  app.lookupClient.responses[LINK] = new Promise(
    resolve => (resolveLookup = resolve),
  );
  return () => runAction(() => resolveLookup(CLIP));
}

describe('link field', () => {
  test('the first run shows an empty field, a disabled arrow and the rights reminder', async () => {
    await launchApp();

    expect(getCurrentTab()).toBe('Add');
    expect(getControl('Video link')).toHaveDisplayValue('');
    expect(getControl('Look up link')).toBeDisabled();
    expectText('Save only what you own or are allowed to save.');
    expectHeader('How it works');
  });

  test.each([
    LINK,
    'http://videos.example/a',
    `  ${LINK} `,
    'HTTPS://videos.example/a',
  ])('enables the arrow for "%s"', async link => {
    await launchApp();

    await typeText('Video link', link);

    expect(getControl('Look up link')).toBeEnabled();
  });

  test.each([
    ['no scheme', 'videos.example/a', /^That doesn't look like a web link/],
    ['no host', 'https://', /^That doesn't look like a web link/],
    [
      'a local host',
      'http://localhost/a',
      /^This link points to a private network/,
    ],
    [
      'a private address',
      'http://192.168.1.2/a',
      /^This link points to a private network/,
    ],
    [
      '2,049 characters',
      'https://videos.example/'.padEnd(2049, 'a'),
      /^This link is too long/,
    ],
  ])(
    'disables the arrow and shows a hint for a link with %s',
    async (_name, link, hint) => {
      await launchApp();

      await typeText('Video link', link);

      expect(getControl('Look up link')).toBeDisabled();
      expectText(hint);
    },
  );

  test('Paste takes the link from the copied text and starts no lookup', async () => {
    const app = await launchApp();
    app.clipboard.text = `Look at this (${LINK}).`;

    await pressControl('Paste');

    expect(getControl('Video link')).toHaveDisplayValue(LINK);
    expect(app.lookupClient.lookups).toEqual([]);
  });

  test('Paste with an empty clipboard says what to do', async () => {
    await launchApp();

    await pressControl('Paste');

    expectText('Copy a link first, then tap Paste');
  });

  test('Clear empties the field and removes the lookup error', async () => {
    await launchApp();
    await lookUpLink('https://videos.example/empty');

    await pressControl('Clear link');

    expect(getControl('Video link')).toHaveDisplayValue('');
    expectNoText('No public video found at this link');
  });

  test('the offline banner and the disabled arrow last until the connection returns', async () => {
    const app = await launchApp();
    await typeText('Video link', LINK);

    await runAction(() => app.networkMonitor.setConnection('offline'));
    expectText("You're offline");
    expect(getControl('Look up link')).toBeDisabled();

    await runAction(() => app.networkMonitor.setConnection('mobile'));
    expectNoText("You're offline");
    expect(getControl('Look up link')).toBeEnabled();
  });
});

describe('lookup', () => {
  test('shows a spinner, then opens Preview', async () => {
    const releaseLookup = holdLookup(await launchApp());

    await lookUpLink(LINK);
    expect(getControl('Looking for the video…')).toBeOnTheScreen();

    await releaseLookup();
    expectHeader('Preview');
  });

  test.each([
    [
      'No public video found at this link',
      { contentType: 'text/html', body: '<title>Blog</title>' },
    ],
    ["This video isn't public", { status: 401 }],
    ["This video isn't public", { status: 403 }],
    ['The site took too long to answer', { hangs: true }],
  ])('shows "%s" with Retry for %j', async (message, resource) => {
    await launchApp({ resources: { [LINK]: resource } });

    await lookUpLink(LINK);
    await advanceTime(15_000);

    expectText(message);
    expect(getControl('Retry')).toBeEnabled();
  });

  test('refuses a host that the remote flags block', async () => {
    await launchApp({
      resources: {},
      prepareDevice: ({ flagSource }) =>
        (flagSource.outcome = ['videos.example']),
    });

    await lookUpLink(LINK);

    expectText("Saving from this site isn't available");
  });

  test('shows the message and the hint of every error code', async () => {
    const app = await launchApp();
    await typeText('Video link', LINK);

    for (const [errorCode, { message, hint }] of Object.entries(ERROR_TEXTS)) {
      app.lookupClient.responses[LINK] = errorCode;
      await pressControl('Look up link');
      expectText(message);
      expectText(hint);
    }
  });

  test('Retry repeats a failed lookup', async () => {
    const app = await launchApp();
    app.lookupClient.responses[LINK] = 'server_error';
    await lookUpLink(LINK);
    app.lookupClient.responses[LINK] = CLIP;

    await pressControl('Retry');

    expectHeader('Preview');
  });

  test('Cancel aborts the request, keeps the link and shows no error', async () => {
    const app = await launchApp({ resources: { [LINK]: { hangs: true } } });
    await lookUpLink(LINK);

    await pressControl('Cancel');

    expect(app.httpClient.requests).toMatchObject([
      { signal: { aborted: true } },
    ]);
    expect(getControl('Video link')).toHaveDisplayValue(LINK);
    expect(getControl('Look up link')).toBeEnabled();
    expectNoControl('Retry');
  });

  test('editing the link discards the lookup in flight', async () => {
    const releaseLookup = holdLookup(await launchApp());
    await lookUpLink(LINK);

    await typeText('Video link', `${LINK}?a`);
    await releaseLookup();

    expect(getCurrentTab()).toBe('Add');
    expectNoControl('Retry');
  });

  test('a superseded lookup does not replace the Preview of the newer one', async () => {
    const app = await launchApp({ clips: [OTHER_CLIP] });
    const releaseLookup = holdLookup(app);
    await lookUpLink(LINK);

    await shareText(app, OTHER_CLIP.sourceUrl);
    await releaseLookup();

    expectHeader('Dunes');
    await pressControl('Back');
    expect(getCurrentTab()).toBe('Add');
  });

  test('a double tap on the arrow opens one Preview', async () => {
    await launchApp();
    await typeText('Video link', LINK);

    await pressTwice('Look up link');
    await pressControl('Back');

    expect(getCurrentTab()).toBe('Add');
    expectNoControl('Retry');
  });
});

describe('share-in', () => {
  test('prefills Add with the link in the shared text and starts its lookup', async () => {
    const app = await launchOnTab('Settings');
    holdLookup(app);

    await shareText(app, `Watch this: ${LINK}!`);

    expect(getCurrentTab()).toBe('Add');
    expect(getControl('Video link')).toHaveDisplayValue(LINK);
    expectText('Looking for the video…');
  });

  test('handles the share that launched the app', async () => {
    await launchApp({
      prepareDevice: ({ shareReceiver }) => shareReceiver.shareText(LINK),
    });
    await advanceTime();

    expectHeader('Harbour');
  });

  test('text without a link shows "No link found" and keeps the typed link', async () => {
    const app = await launchApp();
    await typeText('Video link', LINK);

    await shareText(app, 'Just some words');

    expectText('No link found');
    expect(getControl('Video link')).toHaveDisplayValue(LINK);
  });

  test('replaces the open Preview', async () => {
    const app = await launchOnPreview(CLIP, { clips: [OTHER_CLIP] });

    await shareText(app, OTHER_CLIP.sourceUrl);

    expectHeader('Dunes');
    await pressControl('Back');
    expect(getCurrentTab()).toBe('Add');
  });

  test('keeps a link that is shared while offline', async () => {
    const app = await launchApp({
      prepareDevice: ({ networkMonitor }) =>
        networkMonitor.setConnection('offline'),
    });

    await shareText(app, LINK);

    expect(getControl('Video link')).toHaveDisplayValue(LINK);
    expectText("You're offline");
    expect(app.lookupClient.lookups).toEqual([]);
  });
});

describe('recently saved', () => {
  test('lists completed clips, newest first, in place of the introduction', async () => {
    await launchApp({
      jobs: createJobs({ Dunes: COMPLETED, Broken: FAILED, Forest: COMPLETED }),
    });

    expectHeader('Recently saved');
    expectNoText('How it works');
    expect(
      listLabels('button').filter(label => label.startsWith('Open')),
    ).toEqual(['Open: Dunes', 'Open: Forest']);
  });

  test('a tap opens the gallery item', async () => {
    const app = await launchApp({ jobs: createJobs({ Dunes: COMPLETED }) });

    await pressControl('Open: Dunes');

    expect(app.mediaStoreWriter.openedAssetIds).toEqual(['gallery:Dunes']);
  });
});
