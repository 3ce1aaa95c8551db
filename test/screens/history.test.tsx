import { screen } from '@testing-library/react-native';
import { advanceTime, runAction } from './support/appHarness';
import {
  COMPLETED,
  COMPLETED_AUDIO,
  createJobs,
  FAILED,
  getLink,
  PAUSED,
} from './support/fixtures';
import {
  expectHeader,
  expectNoControl,
  expectNoText,
  expectText,
  getControl,
  getCurrentTab,
  listHistoryTitles,
  listQueueTitles,
} from './support/queries';
import {
  launchOnPreview,
  launchOnTab,
  longPress,
  openTab,
  pressControl,
  pressDownload,
  pressTwice,
  swipeEntry,
  typeText,
} from './support/userActions';

const UNDO_DURATION_MS = 5000;
const ENTRIES = {
  Dunes: COMPLETED,
  'Café Tango': COMPLETED_AUDIO,
  Forest: FAILED,
};
const ALL_TITLES = Object.keys(ENTRIES);

function launchOnHistory(fieldsByTitle = ENTRIES) {
  return launchOnTab('History', { jobs: createJobs(fieldsByTitle) });
}

describe('list', () => {
  test('the empty state has a button that goes to Add', async () => {
    await launchOnHistory({ Held: PAUSED });
    expectText('Nothing saved yet');
    expectNoControl('Clear history');

    await pressControl('Add a link');

    expect(getCurrentTab()).toBe('Add');
  });

  test('shows completed and failed jobs, newest first, grouped by day', async () => {
    const finishedOn = (day, hour) =>
      new Date(2026, 5, day, hour).toISOString();
    await launchOnHistory({
      Oldest: { ...COMPLETED, completedAt: finishedOn(14, 9) },
      Held: PAUSED,
      Newest: { ...COMPLETED, completedAt: finishedOn(15, 11) },
      Middle: { ...FAILED, completedAt: finishedOn(15, 8) },
    });

    const texts = screen.getAllByText(
      /^(Today|Yesterday|Oldest|Held|Newest|Middle)$/,
    );
    expect(texts.map(text => text.props.children)).toEqual([
      'Today',
      'Newest',
      'Middle',
      'Yesterday',
      'Oldest',
    ]);
  });

  test('an entry shows its label and size, or why it failed', async () => {
    await launchOnHistory();

    expectText('720p MP4 · 10 MB');
    expectText('MP3 · 10 MB');
    expectText('The connection failed');
  });

  test('a job that completes appears at the top', async () => {
    await launchOnHistory({ Held: PAUSED, Dunes: COMPLETED });
    await openTab('Queue');

    await pressControl('Resume: Held');
    await openTab('History');

    expect(listHistoryTitles()).toEqual(['Held', 'Dunes']);
  });
});

describe('entry', () => {
  test('a tap on a completed job opens its gallery item', async () => {
    const app = await launchOnHistory();

    await pressControl(/^Dunes,/);

    expect(app.mediaStoreWriter.openedAssetIds).toEqual(['gallery:Dunes']);
  });

  test('a tap on a failed job offers Retry, which queues it again', async () => {
    const app = await launchOnHistory();
    app.downloader.holdAt(0);

    await pressControl(/^Forest,/);
    await pressControl('Retry');

    expect(listHistoryTitles()).not.toContain('Forest');
    await pressControl('View');
    expect(listQueueTitles()).toEqual(['Forest']);
  });

  test('a job that failed on the gallery permission offers the system settings', async () => {
    const app = await launchOnHistory({
      Forest: { ...FAILED, errorCode: 'no_gallery_permission' },
    });

    await pressControl(/^Forest,/);
    await pressControl('Open settings');

    expect(app.systemLauncher.openAppSettings).toHaveBeenCalledTimes(1);
  });

  test('Share hands over the saved file', async () => {
    const app = await launchOnHistory();

    await pressControl('Share: Café Tango');

    expect(app.mediaStoreWriter.sharedAssetIds).toEqual(['gallery:Café Tango']);
  });

  test('a double tap in the sheet shares once', async () => {
    const app = await launchOnHistory();
    await longPress(/^Dunes,/);

    await pressTwice('Share');

    expect(app.mediaStoreWriter.sharedAssetIds).toEqual(['gallery:Dunes']);
  });

  test('Copy link copies the source link', async () => {
    const app = await launchOnHistory();

    await longPress(/^Dunes,/);
    await pressControl('Copy link');

    expect(app.clipboard.text).toBe(getLink('Dunes'));
    expectText('Link copied');
  });

  test('a file deleted in the gallery is marked "File removed" on return to the app', async () => {
    const app = await launchOnHistory();
    expectNoText('File removed');

    await runAction(() => {
      app.appLifecycle.setForeground(false);
      app.mediaStoreWriter.assets.delete('gallery:Dunes');
      app.appLifecycle.setForeground(true);
    });

    expect(getControl('Dunes, File removed')).toBeOnTheScreen();
    expectText('File removed');
    expectNoControl('Share: Dunes');
  });

  test('a file that cannot be opened is reported and marked', async () => {
    const app = await launchOnHistory();
    app.mediaStoreWriter.assets.delete('gallery:Dunes');

    await pressControl(/^Dunes,/);

    expectText("This file couldn't be opened");
    expectText('File removed');
  });
});

describe('search and filters', () => {
  test.each(['cafe', 'CAFÉ', ' tango caf '])(
    '"%s" matches regardless of case, accents and word order',
    async query => {
      await launchOnHistory();

      await typeText('Search history', query);

      expect(listHistoryTitles()).toEqual(['Café Tango']);
    },
  );

  test('each filter keeps its kind of entry', async () => {
    await launchOnHistory();
    const expectedTitles = {
      Video: ['Dunes'],
      Audio: ['Café Tango'],
      Failed: ['Forest'],
      All: ALL_TITLES,
    };

    for (const [filter, titles] of Object.entries(expectedTitles)) {
      await pressControl(filter);
      expect(getControl(filter)).toBeChecked();
      expect(listHistoryTitles()).toEqual(titles);
    }
  });

  test('a search combines with the filter, and no match offers to reset both', async () => {
    await launchOnHistory();
    await pressControl('Audio');

    await typeText('Search history', 'dunes');
    expectText('No matches');

    await pressControl('Show everything');
    expect(listHistoryTitles()).toEqual(ALL_TITLES);
  });
});

describe('removal', () => {
  async function launchWithKeptFile() {
    const app = await launchOnPreview();
    app.mediaStoreWriter.isPermissionGranted = false;
    await pressDownload();
    await openTab('History');
    return app;
  }

  test('a short swipe removes nothing', async () => {
    await launchOnHistory();

    await swipeEntry('job-0', -60);

    expect(listHistoryTitles()).toEqual(ALL_TITLES);
  });

  test('Undo restores a swiped entry permanently', async () => {
    await launchOnHistory();
    await swipeEntry('job-0');
    expectText('Removed from history');

    await pressControl('Undo');
    await advanceTime(UNDO_DURATION_MS);

    expect(listHistoryTitles()).toEqual(ALL_TITLES);
  });

  test("a failed job's temporary files are deleted only when Undo expires", async () => {
    const app = await launchWithKeptFile();

    await swipeEntry(app.listJobs()[0].id);
    await advanceTime(UNDO_DURATION_MS - 1000);
    expect(app.listTemporaryFiles()).not.toEqual([]);

    await advanceTime(1000);
    expectNoControl('Undo');
    expect(app.listTemporaryFiles()).toEqual([]);
  });

  test("Undo keeps a failed job's temporary files", async () => {
    const app = await launchWithKeptFile();
    const temporaryFiles = app.listTemporaryFiles();
    await swipeEntry(app.listJobs()[0].id);

    await pressControl('Undo');
    await advanceTime(UNDO_DURATION_MS);

    expect(app.listTemporaryFiles()).toEqual(temporaryFiles);
  });

  test('after two swipes, Undo restores the second entry only', async () => {
    const app = await launchOnHistory();
    await swipeEntry('job-0');
    await swipeEntry('job-1', 200);

    await pressControl('Undo');

    expect(listHistoryTitles()).toEqual(['Café Tango', 'Forest']);
    expect(app.listJobs()).toHaveLength(2);
  });

  test('another toast does not end Undo', async () => {
    await launchOnHistory();
    await swipeEntry('job-0');
    await pressControl('Retry: Forest');

    await pressControl('Undo');

    expect(listHistoryTitles()).toContain('Dunes');
  });

  test('Undo works after a double tap on "Remove from history"', async () => {
    await launchOnHistory();
    await longPress(/^Dunes,/);
    // On a phone each dismissal resolves after its animation, so the two taps act in turn.
    const { dismiss } = screen.UNSAFE_getByProps({
      initialDetentIndex: 0,
    }).instance;
    dismiss.mockImplementation(
      () => new Promise(resolve => setTimeout(resolve, 300)),
    );
    await pressControl('Remove from history');
    await advanceTime(100);
    await pressControl('Remove from history');
    await advanceTime(200);
    await advanceTime(200);

    await pressControl('Undo');

    expect(listHistoryTitles()).toEqual(ALL_TITLES);
  });

  test.each([
    ['Clear', []],
    ['Cancel', ALL_TITLES],
  ])(
    '"Clear history" asks first, and "%s" leaves %j and every gallery file',
    async (answer, expectedTitles) => {
      const app = await launchOnHistory({ ...ENTRIES, Held: PAUSED });

      await pressControl('Clear history');
      expectHeader('Clear history?');
      expect(app.listJobs()).toHaveLength(4);
      await pressControl(answer);

      expect(listHistoryTitles()).toEqual(expectedTitles);
      expect(app.listJobs().map(job => job.title)).toEqual([
        ...expectedTitles,
        'Held',
      ]);
      expect(app.listAssets()).toHaveLength(2);
    },
  );
});
