import { within } from '@testing-library/react-native';
import { AppError } from '../../src/domain/errors';
import { createMediaOption } from '../fakes/fakeLookupClient';
import { advanceTime, runAction } from './support/appHarness';
import {
  COMPLETED,
  createClip,
  createJobs,
  FAILED,
  PAUSED,
  QUEUED,
} from './support/fixtures';
import {
  expectHeader,
  expectNoText,
  expectQueueText,
  expectText,
  getControl,
  getCurrentTab,
  getQueueRow,
  listImageUris,
  listLabels,
  listQueueTitles,
} from './support/queries';
import {
  dragQueueRow,
  launchOnPreview,
  launchOnTab,
  openTab,
  pressControl,
  pressDownload,
  pressTwice,
  transferUntil,
} from './support/userActions';

/** Transfers are held at their start. */
function launchOnQueue(fieldsByTitle, settings = { maxParallel: 1 }) {
  return launchOnTab('Queue', {
    settings,
    jobs: createJobs(fieldsByTitle),
    prepareDevice: ({ downloader }) => downloader.holdAt(0),
  });
}

function listActions(title) {
  return listLabels('button', within(getQueueRow(title))).map(
    label => label.split(':')[0],
  );
}

describe('list', () => {
  test('the empty state has a button that goes to Add', async () => {
    await launchOnQueue({ Saved: COMPLETED });
    expectText('No downloads yet');

    await pressControl('Add a link');

    expect(getCurrentTab()).toBe('Add');
  });

  test('a running job shows its thumbnail, title, label, progress, speed and state', async () => {
    const app = await launchOnQueue({ Dunes: QUEUED });

    await transferUntil(app, 0.25);

    expect(listImageUris(within(getQueueRow('Dunes')))).toEqual([
      'file:///data/thumbnails/job-0.png',
    ]);
    expectQueueText('Dunes', 'Dunes');
    expectQueueText('Dunes', '720p MP4');
    expectQueueText('Dunes', 'Downloading · 10 MB/s');
    expectQueueText('Dunes', '2.5 of 10 MB · 1 s left');
    expect(getControl('Progress')).toHaveAccessibilityValue({ now: 25 });
  });

  test('a download of unknown size has an indeterminate bar', async () => {
    const options = [createMediaOption({ downloadBytes: null })];
    const app = await launchOnPreview(createClip('Dunes', { options }));
    app.downloader.holdAt(0);
    app.downloader.setFault({ headers: { 'content-length': undefined } });
    await pressDownload();

    await transferUntil(app, 0.5);

    expectQueueText('Dunes', '50 KB');
    expect(getControl('Progress')).not.toHaveProp('aria-valuenow');
  });

  test('each job has the state text and the actions of its state', async () => {
    await launchOnQueue({
      Running: QUEUED,
      Next: QUEUED,
      Later: QUEUED,
      Held: PAUSED,
      Broken: FAILED,
    });

    expectQueueText('Next', 'Next in line');
    expectQueueText('Later', 'Queued');
    expectQueueText('Held', 'Paused');
    expect(['Running', 'Later', 'Held', 'Broken'].map(listActions)).toEqual([
      ['Pause', 'Cancel'],
      ['Pause', 'Cancel'],
      ['Resume', 'Cancel'],
      ['Retry', 'Cancel'],
    ]);
  });

  test('the tab counts the listed jobs', async () => {
    await launchOnQueue({ Dunes: QUEUED, Forest: PAUSED, Saved: COMPLETED });

    expectText('2', within(getControl('Queue, 2 downloads')));
  });

  test('processing shows its percentage and cannot be paused', async () => {
    const app = await launchOnQueue({
      Dunes: { trimRange: { startSec: 0, endSec: 10 } },
    });
    app.transcoder.holdAt(0.6);

    await transferUntil(app, null);

    expectQueueText('Dunes', 'Finishing the video');
    expectQueueText('Dunes', '60%');
    expect(listActions('Dunes')).toEqual(['Cancel']);
  });

  test('saving is shown until the gallery has the file', async () => {
    const app = await launchOnQueue({ Dunes: QUEUED });
    let releaseSave;
    app.mediaStoreWriter.beforeSave = () =>
      new Promise(resolve => (releaseSave = resolve));

    await transferUntil(app, null);
    expectQueueText('Dunes', 'Saving to gallery');

    await runAction(releaseSave);
    expectText('No downloads yet');
  });
});

describe('network', () => {
  test.each([
    ['mobile', 'Waiting for Wi-Fi'],
    ['offline', 'Waiting for a connection'],
  ])(
    'with Wi-Fi only, a job on %s shows "%s" and starts on Wi-Fi',
    async (connection, note) => {
      const app = await launchOnQueue({ Dunes: PAUSED }, { wifiOnly: true });
      await runAction(() => app.networkMonitor.setConnection(connection));

      await pressControl('Resume: Dunes');
      expectQueueText('Dunes', note);
      expect(app.downloader.requests).toEqual([]);

      await runAction(() => app.networkMonitor.setConnection('wifi'));
      expectQueueText('Dunes', 'Downloading');
    },
  );

  test('the wait for a retry counts down each second', async () => {
    const app = await launchOnQueue({ Dunes: QUEUED });
    await runAction(app.downloader.cutNetwork);
    await advanceTime(2250);
    expectQueueText('Dunes', 'Retrying in 8 s');

    await advanceTime(3000);

    expectQueueText('Dunes', 'Retrying in 5 s');
  });
});

describe('actions', () => {
  test('pausing the running job starts the next one', async () => {
    await launchOnQueue({ Dunes: QUEUED, Forest: QUEUED });

    await pressControl('Pause: Dunes');

    expectQueueText('Dunes', 'Paused');
    expectQueueText('Forest', 'Downloading');
  });

  test('the header toggle pauses and resumes every job', async () => {
    await launchOnQueue({ Dunes: QUEUED, Forest: QUEUED });

    await pressControl('Pause all');
    expectText('2 downloads · All paused');

    await pressControl('Resume all');
    expectQueueText('Dunes', 'Downloading');
    expectQueueText('Forest', 'Next in line');
  });

  test('a confirmed Cancel removes the job and its temporary files', async () => {
    const app = await launchOnQueue({ Dunes: QUEUED });
    await transferUntil(app, 0.5);
    expect(app.listTemporaryFiles()).not.toEqual([]);

    await pressControl('Cancel: Dunes');
    expectHeader('Cancel this download?');
    await pressControl('Cancel download');

    expectText('No downloads yet');
    expect(app.listTemporaryFiles()).toEqual([]);
  });

  test('a declined Cancel keeps the job', async () => {
    await launchOnQueue({ Dunes: QUEUED });

    await pressControl('Cancel: Dunes');
    await pressControl('Keep it');

    expectNoText('Cancel this download?');
    expectQueueText('Dunes', 'Downloading');
  });

  test('a double tap on Retry counts one attempt', async () => {
    const app = await launchOnQueue({ Dunes: FAILED });

    await pressTwice('Retry: Dunes');

    expect(app.listJobs()).toMatchObject([
      { state: 'downloading', attempts: 1 },
    ]);
  });

  test('a drag gives a haptic tick, and its order survives a relaunch', async () => {
    const app = await launchOnQueue({
      First: PAUSED,
      Second: PAUSED,
      Third: PAUSED,
    });

    await dragQueueRow('First', 1);
    await app.relaunch();
    await openTab('Queue');

    expect(app.haptics.playEffect.mock.calls).toEqual([['tick']]);
    expect(listQueueTitles()).toEqual(['Second', 'First', 'Third']);
  });
});

describe('failures', () => {
  test.each([
    [
      'Not enough storage',
      'Free up some space, then try again.',
      app => (app.fileSystem.capacityBytes = 19_000_000),
    ],
    [
      "This link doesn't work any more",
      'The video may have moved. Check the link.',
      app => app.downloader.setFault({ status: 404 }),
    ],
    [
      "This video isn't public",
      'Use a link that opens without signing in.',
      app => app.downloader.setFault({ status: 403 }),
    ],
    [
      "The site didn't send a playable file",
      'Try again, or pick another quality.',
      app =>
        (app.transcoder.error = new AppError(
          'invalid_media',
          'The file has no tracks.',
        )),
    ],
  ])(
    '"%s" is shown with its remedy and Retry',
    async (message, hint, injectFault) => {
      injectFault(await launchOnPreview());

      await pressDownload();

      expectQueueText('Harbour', message);
      expectQueueText('Harbour', hint);
      expect(listActions('Harbour')).toEqual(['Retry', 'Cancel']);
    },
  );

  test('Retry after a gallery refusal saves the kept file without a request', async () => {
    const app = await launchOnPreview();
    app.mediaStoreWriter.isPermissionGranted = false;
    await pressDownload();
    app.mediaStoreWriter.isPermissionGranted = true;
    app.downloader.requests.length = 0;

    await pressControl('Retry: Harbour');

    expect(app.listAssets()).toMatchObject([{ album: 'Saved videos' }]);
    expect(app.downloader.requests).toEqual([]);
  });
});
