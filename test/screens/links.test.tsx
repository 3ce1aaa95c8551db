import { createMediaOption } from '../fakes/fakeLookupClient';
import { launchApp } from './support/appHarness';
import {
  COMPLETED,
  createClip,
  createJobs,
  getLink,
  RIGHTS_ACKNOWLEDGED,
  RIGHTS_LABEL,
} from './support/fixtures';
import {
  expectHeader,
  expectNoText,
  expectText,
  getControl,
  listQueueTitles,
} from './support/queries';
import { pressControl, pressTwice, shareText } from './support/userActions';

const CLIPS = ['Dunes', 'Forest'].map(title => createClip(title));
const [DUNES_LINK, FOREST_LINK] = CLIPS.map(clip => clip.sourceUrl);
const UNKNOWN_LINK = getLink('Unknown');

async function launchOnLinks(links, options = {}) {
  const app = await launchApp({
    clips: CLIPS,
    settings: RIGHTS_ACKNOWLEDGED,
    ...options,
  });
  app.downloader.holdAt(0);
  await shareText(app, links.join('\n'));
  return app;
}

function createNumberedClips(clipCount) {
  return Array.from({ length: clipCount }, (_, index) =>
    createClip(`Clip ${index}`),
  );
}

test('pasted text with several links is counted, and the arrow lists each result', async () => {
  const app = await launchApp({ clips: CLIPS });
  app.clipboard.text = `First ${DUNES_LINK},\nthen ${FOREST_LINK}. Again: ${DUNES_LINK}`;

  await pressControl('Paste');
  expectText('2 links found');
  await pressControl('Look up link');

  expectHeader('2 links');
  expectText('Dunes');
  expectText('Forest');
});

test('shares that arrive together are listed together', async () => {
  const app = await launchApp({ clips: CLIPS });

  await shareText(app, DUNES_LINK, 'No link here', FOREST_LINK);

  expectText('2 of 2 ready, at your default quality');
  expectNoText('No link found');
});

test('one button queues the clips in order, at the default quality', async () => {
  const options = [1080, 480, 360].map(height => createMediaOption({ height }));
  const app = await launchOnLinks([FOREST_LINK, DUNES_LINK], {
    clips: CLIPS.map(clip => ({ ...clip, options })),
    settings: { ...RIGHTS_ACKNOWLEDGED, defaultVideo: 720 },
  });

  await pressControl('Download 2 clips');

  expect(listQueueTitles()).toEqual(['Forest', 'Dunes']);
  expect(app.listJobs().map(job => job.label)).toEqual([
    '480p MP4',
    '480p MP4',
  ]);
});

test('each failed link shows its error and costs no other link', async () => {
  await launchOnLinks([UNKNOWN_LINK, 'http://localhost/a.mp4', DUNES_LINK]);

  expectText('No public video found at this link');
  expectText('This link points to a private network');
  expectText('1 of 3 ready, at your default quality');
  await pressControl('Download 1 clip');
  expect(listQueueTitles()).toEqual(['Dunes']);
});

test('Retry repeats the lookup of one link', async () => {
  const app = await launchOnLinks([UNKNOWN_LINK, DUNES_LINK]);
  app.lookupClient.responses[UNKNOWN_LINK] = createClip('Unknown');

  await pressControl(`Retry: ${UNKNOWN_LINK}`);

  expect(getControl('Download 2 clips')).toBeEnabled();
  expect(app.lookupClient.lookups).toHaveLength(3);
});

test('the button is disabled when every link fails', async () => {
  await launchOnLinks([UNKNOWN_LINK, getLink('Missing')]);

  expect(getControl('Nothing to download')).toBeDisabled();
});

test('the button is disabled during the lookups, and Back aborts them', async () => {
  const resources = {
    [DUNES_LINK]: { hangs: true },
    [FOREST_LINK]: { hangs: true },
  };
  const app = await launchOnLinks([DUNES_LINK, FOREST_LINK], { resources });
  expect(getControl('Looking up…')).toBeDisabled();

  await pressControl('Back');

  expect(app.httpClient.requests.map(({ signal }) => signal.aborted)).toEqual([
    true,
    true,
  ]);
});

test('the rights box blocks the first save', async () => {
  const app = await launchOnLinks([DUNES_LINK, FOREST_LINK], {
    settings: undefined,
  });

  await pressControl('Download 2 clips');
  expectText('Tick the box to continue.');
  expect(app.listJobs()).toEqual([]);

  await pressControl(RIGHTS_LABEL);
  await pressControl('Download 2 clips');
  expect(listQueueTitles()).toEqual(['Dunes', 'Forest']);
});

test.each([
  ['Skip', ['Forest']],
  ['Save again', ['Dunes', 'Forest']],
])(
  'a duplicate asks first, and "%s" queues %j',
  async (answer, expectedTitles) => {
    await launchOnLinks([DUNES_LINK, FOREST_LINK], {
      jobs: createJobs({ Dunes: COMPLETED }),
    });

    await pressControl('Download 2 clips');
    expectHeader('Already saved – save again?');
    await pressControl(answer);

    expect(listQueueTitles()).toEqual(expectedTitles);
  },
);

test('closing the duplicate dialog without an answer queues nothing', async () => {
  const app = await launchOnLinks([DUNES_LINK, FOREST_LINK], {
    jobs: createJobs({ Dunes: COMPLETED }),
  });
  await pressControl('Download 2 clips');

  await pressControl('Close dialog');

  expectHeader('2 links');
  expect(app.listJobs()).toHaveLength(1);
});

test('two spellings of one link are queued once', async () => {
  await launchOnLinks([DUNES_LINK, `${DUNES_LINK}#t=5`, FOREST_LINK]);

  await pressControl(/^Download \d/);

  expect(listQueueTitles()).toEqual(['Dunes', 'Forest']);
});

test('a double tap queues each clip once', async () => {
  await launchOnLinks([DUNES_LINK, FOREST_LINK]);

  await pressTwice('Download 2 clips');

  expect(listQueueTitles()).toEqual(['Dunes', 'Forest']);
});

test('50 links are accepted', async () => {
  const clips = createNumberedClips(50);

  await launchOnLinks(
    clips.map(clip => clip.sourceUrl),
    { clips },
  );

  expect(getControl('Download 50 clips')).toBeEnabled();
});

test('51 links are refused without a lookup', async () => {
  const app = await launchOnLinks(
    createNumberedClips(51).map(clip => clip.sourceUrl),
  );

  expectText('You can add up to 50 links at a time');
  expect(getControl('Look up link')).toBeDisabled();
  expect(app.lookupClient.lookups).toEqual([]);
});
