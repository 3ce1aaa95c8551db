import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { advanceTime, launchApp, runAction } from './support/appHarness';
import {
  CLIP,
  COMPLETED,
  createClip,
  createJobs,
  PAUSED,
  QUEUED,
} from './support/fixtures';
import {
  expectHeader,
  expectNoText,
  expectText,
  getCurrentTab,
  listTabs,
} from './support/queries';
import {
  launchOnPreview,
  launchOnTab,
  lookUpLink,
  openTab,
  pressControl,
  pressDownload,
  shareText,
} from './support/userActions';

describe('navigation', () => {
  test('the tabs are Add, Queue, History and Settings', async () => {
    await launchApp();
    const names = ['Add', 'Queue', 'History', 'Settings'];
    expect(listTabs().map(tab => tab.props.accessibilityLabel)).toEqual(names);

    for (const name of names.slice(1)) {
      await openTab(name);
      expectHeader(name);
      expect(getCurrentTab()).toBe(name);
    }
  });

  test('each tap on a notification opens History, also from Preview', async () => {
    const app = await launchOnPreview();

    await runAction(app.notifier.pressAlert);
    expect(getCurrentTab()).toBe('History');

    await openTab('Settings');
    await runAction(app.notifier.pressAlert);
    expect(getCurrentTab()).toBe('History');
  });

  test('the notification tap that launched the app opens History', async () => {
    await launchApp({ prepareDevice: ({ notifier }) => notifier.pressAlert() });

    expect(getCurrentTab()).toBe('History');
  });

  test('a share closes the sheet of the tab that it leaves', async () => {
    const app = await launchOnTab('Settings');
    await pressControl(/^Video quality,/);

    await shareText(app, CLIP.sourceUrl);

    // A native sheet stays in front of a hidden tab.
    expect(
      screen.queryByLabelText('480p', { includeHiddenElements: true }),
    ).toBeNull();
  });

  test('a share closes the dialog of the screen that it leaves', async () => {
    const otherClip = createClip('Dunes');
    const app = await launchOnPreview(CLIP, {
      jobs: createJobs({ Harbour: COMPLETED }),
      clips: [otherClip],
    });
    await pressDownload();

    await shareText(app, otherClip.sourceUrl);

    expectNoText('Already saved – save again?');
    expectHeader('Dunes');
  });
});

describe('toasts', () => {
  test('a saved video has a toast whose Open shows the file', async () => {
    const app = await launchOnPreview();
    await pressDownload();
    expectText('Saved “Harbour”');

    await pressControl('Open');

    expect(app.mediaStoreWriter.openedAssetIds).toEqual([
      app.listJobs()[0].galleryAssetId,
    ]);
    expectNoText('Saved “Harbour”');
  });

  test('saved audio offers Open on Android and the share sheet on iOS', async () => {
    const { mediaStoreWriter } = await launchOnPreview();
    const [message, actionLabel, assetIds] = Platform.select({
      android: ['Saved “Harbour”', 'Open', mediaStoreWriter.openedAssetIds],
      ios: [
        'Saved “Harbour” to Files',
        'Share',
        mediaStoreWriter.sharedAssetIds,
      ],
    });
    await pressControl('MP3, 1.4 MB');
    await pressDownload();

    expectText(message);
    await pressControl(actionLabel);

    expect(assetIds).toHaveLength(1);
  });

  test('a failure on another tab has a toast whose View opens Queue', async () => {
    const app = await launchOnTab('Settings', {
      jobs: createJobs({ Dunes: QUEUED }),
      prepareDevice: ({ downloader }) => downloader.holdAt(0),
    });
    app.mediaStoreWriter.isPermissionGranted = false;

    await runAction(() => app.downloader.holdAt(null));
    expectText('Dunes · Amberclip needs access to your gallery');
    await pressControl('View');

    expect(getCurrentTab()).toBe('Queue');
  });

  test('a toast closes after five seconds', async () => {
    await shareText(await launchApp(), 'No link here');

    await advanceTime(4900);
    expectText('No link found');
    await advanceTime(100);
    expectNoText('No link found');
  });
});

describe('failures', () => {
  test('a screen that throws shows Try again, which renders it again', async () => {
    const { player } = await launchApp();
    player.renderError = new Error('The player failed to render.');

    await lookUpLink(CLIP.sourceUrl);
    expectHeader('Something went wrong');
    expectNoText(/failed to render/);
    expect(console.error).toHaveBeenCalledTimes(1);
    console.error.mockClear();

    player.renderError = null;
    await pressControl('Try again');
    expectHeader('Harbour');
  });

  test('a stacked screen that throws can be left with Back', async () => {
    const { player } = await launchApp();
    player.renderError = new Error('The player failed to render.');
    await lookUpLink(CLIP.sourceUrl);
    console.error.mockClear();

    await pressControl('Back');

    expect(getCurrentTab()).toBe('Add');
  });

  test('a tab that throws leaves the other tabs usable', async () => {
    await launchOnTab('Queue', {
      jobs: createJobs({ Dunes: PAUSED }),
      prepareDevice({ fileSystem }) {
        fileSystem.getFileUri = () => {
          throw new Error('getFileUri failed.');
        };
      },
    });
    expectHeader('Something went wrong');
    expect(console.error).toHaveBeenCalledTimes(1);
    console.error.mockClear();

    await openTab('Settings');

    expectHeader('Settings');
  });

  test('unreadable storage at launch is explained', async () => {
    await launchApp({
      prepareDevice({ storage }) {
        storage.getItem = () =>
          Promise.reject(new Error('The database is locked.'));
      },
    });

    expectText(/^Amberclip couldn't read its data/);
  });
});
