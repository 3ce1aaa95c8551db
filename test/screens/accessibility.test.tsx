import {
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { launchApp } from './support/appHarness';
import {
  CLIP,
  COMPLETED,
  createClip,
  createJobs,
  FAILED,
  getLink,
  PAUSED,
} from './support/fixtures';
import {
  expectHeader,
  getControl,
  listAnnouncements,
  listHistoryTitles,
  listQueueTitles,
} from './support/queries';
import {
  launchOnPreview,
  launchOnTab,
  longPress,
  lookUpLink,
  performAccessibilityAction,
  pressControl,
  pressDownload,
  shareText,
  transferUntil,
  typeText,
} from './support/userActions';

const THREE_PAUSED_JOBS = { First: PAUSED, Second: PAUSED, Third: PAUSED };

/** Controls are found by their handlers, so that one without a role or a label is found too. */
function listControls() {
  return screen.root.findAll(
    element =>
      typeof element.type === 'string' &&
      [
        'onClick',
        'onPress',
        'onResponderGrant',
        'onAccessibilityAction',
        'onChangeText',
      ].some(name => element.props[name]) &&
      !isHiddenFromAccessibility(element),
  );
}

function expectLabelledControls() {
  const controls = listControls().map(({ type, props }) => ({
    // The platform gives a text input its role.
    role: type === 'TextInput' ? 'textbox' : props.accessibilityRole,
    label: props.accessibilityLabel,
  }));
  expect(controls).not.toEqual([]);
  expect(controls.filter(({ role, label }) => !role || !label)).toEqual([]);
}

/** Checks the current screen, and again after each step. A string step presses that control. */
async function expectLabelledControlsAfterEach(...steps) {
  expectLabelledControls();
  for (const step of steps) {
    await (typeof step === 'function' ? step() : pressControl(step));
    expectLabelledControls();
  }
}

describe('each control has a role and a label', () => {
  test('on Add, with a recent clip, an error and a running lookup', async () => {
    const app = await launchApp({ jobs: createJobs({ Dunes: COMPLETED }) });
    app.lookupClient.responses[CLIP.sourceUrl] = new Promise(() => {});

    await expectLabelledControlsAfterEach(
      () => lookUpLink(getLink('Unknown')),
      () => lookUpLink(CLIP.sourceUrl),
    );
  });

  test('on Preview, its sheets and the duplicate dialog', async () => {
    const audioLanguages = [
      { id: 'en', name: 'English' },
      { id: 'de', name: 'Deutsch' },
    ];
    await launchOnPreview(createClip('Harbour', { audioLanguages }), {
      jobs: createJobs({ Harbour: COMPLETED }),
      settings: undefined,
    });

    await expectLabelledControlsAfterEach(
      'Rename',
      'Done',
      'Trim',
      'Done',
      /^I own this/,
      pressDownload,
      'Cancel',
    );
  });

  test('on the list of several links', async () => {
    await shareText(await launchApp(), CLIP.sourceUrl, getLink('Unknown'));

    expectHeader('2 links');
    expectLabelledControls();
  });

  test('on Queue, its cancel dialog and its empty state', async () => {
    await launchOnTab('Queue', {
      jobs: createJobs({
        Dunes: PAUSED,
        Forest: { ...FAILED, errorCode: 'no_gallery_permission' },
      }),
    });

    await expectLabelledControlsAfterEach(
      'Cancel: Dunes',
      'Cancel download',
      'Cancel: Forest',
      'Cancel download',
    );
  });

  test('on History, its sheets, its Undo toast, its clear dialog and its empty state', async () => {
    await launchOnTab('History', {
      jobs: createJobs({ Dunes: COMPLETED, Forest: FAILED }),
    });

    await expectLabelledControlsAfterEach(
      () => longPress(/^Dunes,/),
      'Copy link',
      /^Forest,/,
      'Remove from history',
      () => typeText('Search history', 'no match'),
      'Clear history',
      'Clear',
    );
  });

  test('on Settings, its sheets, About, the mail dialog and the licences', async () => {
    const app = await launchOnTab('Settings', {
      prepareDevice: ({ notifier }) => (notifier.permission = 'denied'),
    });
    app.systemLauncher.openMailDraft.mockResolvedValue(false);

    await expectLabelledControlsAfterEach(
      /^Video quality,/,
      '720p',
      /^Audio format,/,
      'M4A',
      'About Amberclip',
      'Contact support',
      'Close',
      'Open-source licences',
    );
  });
});

describe('gesture alternatives', () => {
  test.each([
    ['Move up', 'Third', ['First', 'Third', 'Second']],
    ['Move down', 'First', ['Second', 'First', 'Third']],
    ['Move up', 'First', ['First', 'Second', 'Third']],
    ['Move down', 'Third', ['First', 'Second', 'Third']],
  ])('%s on %s gives %j', async (actionLabel, title, expectedTitles) => {
    await launchOnTab('Queue', { jobs: createJobs(THREE_PAUSED_JOBS) });

    await performAccessibilityAction(new RegExp(`^${title},`), actionLabel);

    expect(listQueueTitles()).toEqual(expectedTitles);
  });

  test('Remove takes an entry out of History and offers Undo', async () => {
    await launchOnTab('History', {
      jobs: createJobs({ Dunes: COMPLETED, Forest: COMPLETED }),
    });

    await performAccessibilityAction(/^Dunes,/, 'Remove');

    expect(listHistoryTitles()).toEqual(['Forest']);
    expect(getControl('Undo')).toBeOnTheScreen();
  });

  test("More opens an entry's sheet", async () => {
    await launchOnTab('History', { jobs: createJobs({ Dunes: COMPLETED }) });

    await performAccessibilityAction(/^Dunes,/, 'More');

    expect(getControl('Copy link')).toBeOnTheScreen();
  });
});

describe('announcements', () => {
  test('a lookup error is announced', async () => {
    await launchApp();

    await lookUpLink(getLink('Unknown'));

    expect(listAnnouncements().at(-1)).toBe(
      'No public video found at this link',
    );
  });

  test("a job's state changes are announced, and its progress is not", async () => {
    const app = await launchOnTab('Queue', {
      jobs: createJobs({ Dunes: PAUSED, Forest: FAILED }),
    });
    app.downloader.holdAt(0);
    AccessibilityInfo.announceForAccessibility.mockClear();

    await pressControl('Resume: Dunes');
    await transferUntil(app, 0.5);
    await pressControl('Pause: Dunes');

    expect(listAnnouncements()).toEqual([
      'Downloading: Dunes',
      'Paused: Dunes',
    ]);
  });

  test('a move announces the new position', async () => {
    await launchOnTab('Queue', { jobs: createJobs(THREE_PAUSED_JOBS) });

    await performAccessibilityAction(/^First,/, 'Move down');

    expect(listAnnouncements().at(-1)).toBe('Position 2 of 3');
  });

  test('opening Queue does not announce each job', async () => {
    await launchOnTab('Queue', {
      jobs: createJobs({ ...THREE_PAUSED_JOBS, Broken: FAILED }),
    });

    expect(listAnnouncements()).toEqual([]);
  });
});
