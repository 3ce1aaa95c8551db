import { fireEvent, screen, within } from '@testing-library/react-native';
import { StatusBar, useColorScheme } from 'react-native';
import { getSourceId } from '../fakes/fakeDownloader';
import { createContent } from '../fakes/fakeFileSystem';
import { advanceTime, launchApp, runAction } from './support/appHarness';
import {
  CLIP,
  createJobs,
  FILE_BYTES,
  QUEUED,
  RIGHTS_LABEL,
} from './support/fixtures';
import {
  expectHeader,
  expectNoControl,
  expectQueueText,
  expectText,
  getControl,
  getCurrentTab,
  listBackgroundColors,
  listCheckedLabels,
  listHistoryTitles,
  listLabels,
  listQueueTitles,
} from './support/queries';
import { createStreamResources, STREAM_LINK } from './support/streamFixtures';
import {
  dragQueueRow,
  launchOnPreview,
  launchOnTab,
  lookUpLink,
  openTab,
  pressControl,
  pressDownload,
  shareText,
  swipeEntry,
  transferUntil,
  typeText,
} from './support/userActions';

const CLIP_CONTENT = createContent(
  getSourceId(CLIP.sourceUrl, '"v1"'),
  FILE_BYTES,
);

test('1. Share-in: a shared MP4 link is prefilled on Add, opens Preview and plays', async () => {
  let releaseResponse;
  const app = await launchOnTab('History', {
    resources: {
      [CLIP.sourceUrl]: { contentType: 'video/mp4', byteLength: FILE_BYTES },
    },
    prepareDevice({ httpClient }) {
      const { sendRequest } = httpClient;
      const release = new Promise(resolve => (releaseResponse = resolve));
      httpClient.sendRequest = request =>
        release.then(() => sendRequest(request));
    },
  });
  expectText('Nothing saved yet');
  await openTab('Queue');
  expectText('No downloads yet');

  await shareText(app, CLIP.sourceUrl);
  expect(getCurrentTab()).toBe('Add');
  expect(getControl('Video link')).toHaveDisplayValue(CLIP.sourceUrl);

  await runAction(releaseResponse);
  expectHeader('Preview');
  expectHeader('Harbour');
  expect(screen.getByTestId('player')).toHaveProp('sourceUrl', CLIP.sourceUrl);

  await pressControl('Play preview');
  await runAction(() =>
    fireEvent(screen.getByTestId('player'), 'event', 'playing'),
  );
  expect(app.player.commands).toEqual([{ type: 'play' }]);
  expectNoControl('Play preview');
});

test('2. Invalid link: ftp://x leaves the arrow disabled and shows a hint', async () => {
  await launchApp();

  await typeText('Video link', 'ftp://x');

  expect(getControl('Look up link')).toBeDisabled();
  expectText(
    "That doesn't look like a web link. Links start with http:// or https://",
  );
});

test('3. HLS options: 360, 720 and 2160 are listed, and a default of 1080 preselects 720', async () => {
  await launchOnTab('Settings', {
    resources: createStreamResources([360, 720, 2160]),
    settings: { defaultVideo: 2160 },
  });
  await pressControl('Video quality, 2160p');
  await pressControl('1080p');
  await openTab('Add');

  await lookUpLink(STREAM_LINK);

  expect(listLabels('radio', within(getControl('Video')))).toEqual([
    '2160p MP4, 65 MB',
    '720p MP4, 22 MB',
    '360p MP4, 11 MB',
  ]);
  expect(listCheckedLabels()).toEqual(['720p MP4, 22 MB']);
});

test('4. Protected stream: the protected message appears, with no Download button', async () => {
  const keyTags = ['#EXT-X-KEY:METHOD=AES-128,URI="secret.key"'];
  const app = await launchApp({
    resources: createStreamResources([720], { keyTags }),
  });

  await lookUpLink(STREAM_LINK);

  expectText("This video is protected and can't be saved");
  expectNoControl(/^Download/);
  expect(app.httpClient.getRequestedUrls().join()).not.toContain('secret.key');
});

test('5. Rights acknowledgement: the first download is blocked until the box is ticked', async () => {
  const app = await launchOnPreview(CLIP, { settings: undefined });
  app.downloader.holdAt(0);
  expect(getControl(RIGHTS_LABEL)).not.toBeChecked();

  await pressDownload();
  expectHeader('Preview');
  expect(app.listJobs()).toEqual([]);

  await pressControl(RIGHTS_LABEL);
  await pressDownload();
  expect(getCurrentTab()).toBe('Queue');
  expect(listQueueTitles()).toEqual(['Harbour']);
});

test('6. Pause and resume: progress continues from 40 % with a byte-range request', async () => {
  const app = await launchOnPreview();
  const { downloader } = app;
  downloader.holdAt(0.4);
  await pressDownload();

  await pressControl('Pause: Harbour');
  expectQueueText('Harbour', 'Paused');
  expect(getControl('Progress')).toHaveProp('aria-valuenow', 40);
  expect(downloader.countOpenTransfers()).toBe(0);
  downloader.requests.length = 0;

  await pressControl('Resume: Harbour');
  await transferUntil(app, 0.4);
  expect(getControl('Progress')).toHaveProp('aria-valuenow', 40);
  await transferUntil(app, 0.5);
  expect(getControl('Progress')).toHaveProp('aria-valuenow', 50);
  expect(downloader.requests).not.toEqual([]);
  downloader.requests.forEach(({ range }) =>
    expect(range).toMatch(/^bytes=[1-9]\d*-/),
  );

  await transferUntil(app, null);
  expect(downloader.sentBytes).toBe(FILE_BYTES);
  expect(app.listAssets()).toMatchObject([{ content: CLIP_CONTENT }]);
});

test('7. Reordering: the third job, dragged to the top, starts next', async () => {
  const app = await launchOnTab('Queue', {
    settings: { maxParallel: 1, wifiOnly: true },
    jobs: createJobs({ First: QUEUED, Second: QUEUED, Third: QUEUED }),
    prepareDevice({ networkMonitor, downloader }) {
      networkMonitor.setConnection('mobile');
      downloader.holdAt(0);
    },
  });

  await dragQueueRow('Third', -2);
  expect(listQueueTitles()).toEqual(['Third', 'First', 'Second']);

  await runAction(() => app.networkMonitor.setConnection('wifi'));
  expectQueueText('Third', 'Downloading');
  expectQueueText('First', 'Next in line');
  expectQueueText('Second', 'Queued');
});

test('8. MP3 to gallery: the job passes through processing, saves its file and notifies', async () => {
  const app = await launchOnPreview();
  const releaseTranscoder = app.transcoder.holdAt(0.5);
  const states = new Set();
  app.downloadService.jobsStore.subscribe(({ jobs }) =>
    states.add(jobs[0].state),
  );

  await pressControl('MP3, 1.4 MB');
  await pressDownload();
  expectQueueText('Harbour', 'Converting to MP3');
  await runAction(releaseTranscoder);

  expect([...states]).toEqual([
    'queued',
    'downloading',
    'processing',
    'saving',
    'completed',
  ]);
  expect(app.transcoder.requests).toMatchObject([{ container: 'mp3' }]);
  // The fake transcoder copies bytes. test/integration/processing decodes a real MP3.
  expect(app.listAssets()).toMatchObject([
    { kind: 'audio', fileName: 'Harbour (MP3).mp3', content: CLIP_CONTENT },
  ]);
  expect(app.notifier.alerts).toMatchObject([
    { title: 'Saved', body: 'Harbour · MP3' },
  ]);
  await openTab('History');
  await pressControl(/^Harbour, MP3/);
  expect(app.mediaStoreWriter.openedAssetIds).toEqual([
    app.listJobs()[0].galleryAssetId,
  ]);
});

test('9. Gallery refusal: the job fails with the permission message and a settings button', async () => {
  const app = await launchOnPreview();
  app.mediaStoreWriter.isPermissionGranted = false;

  await pressDownload();

  expect(app.mediaStoreWriter.permissionRequests).toEqual(['video']);
  expect(app.listJobs()).toMatchObject([
    { state: 'failed', errorCode: 'no_gallery_permission' },
  ]);
  expectQueueText('Harbour', 'Amberclip needs access to your gallery');
  await pressControl('Open settings');
  expect(app.systemLauncher.openAppSettings).toHaveBeenCalledTimes(1);
});

test('10. Network retry: retries follow after 2, 8 and 30 s, then the job fails and can be retried', async () => {
  const app = await launchOnPreview();
  const { downloader } = app;
  downloader.holdAt(0.4);
  await pressDownload();

  const requestTimesMs = new Set([Date.now()]);
  await runAction(() => {
    downloader.cutNetwork();
    downloader.setFault(() => {
      requestTimesMs.add(Date.now());
      return { isUnreachable: true };
    });
  });
  await advanceTime(250);
  expectQueueText('Harbour', 'Retrying in 2 s');
  await advanceTime(2000);
  expectQueueText('Harbour', 'Retrying in 8 s');
  await advanceTime(8000);
  expectQueueText('Harbour', 'Retrying in 30 s');
  await advanceTime(30_000);

  const timesMs = [...requestTimesMs];
  expect(
    timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]),
  ).toEqual([2000, 8000, 30_000]);
  expect(app.listJobs()).toMatchObject([{ state: 'failed' }]);
  expectQueueText('Harbour', 'The connection failed');

  downloader.setFault(null);
  downloader.holdAt(null);
  await pressControl('Retry: Harbour');
  expect(app.listJobs()).toMatchObject([{ state: 'completed', attempts: 1 }]);
});

test('11. History deletion: a swiped entry is gone, and its file stays in the gallery', async () => {
  const app = await launchOnPreview();
  await pressDownload();
  await openTab('History');
  expect(listHistoryTitles()).toEqual(['Harbour']);

  await swipeEntry(app.listJobs()[0].id);
  expect(listHistoryTitles()).toEqual([]);

  await advanceTime(5000);
  await app.relaunch();
  await openTab('History');
  expectText('Nothing saved yet');
  expect(app.listAssets()).toMatchObject([
    { fileName: 'Harbour (720p MP4).mp4', content: CLIP_CONTENT },
  ]);
});

test('12. Dark theme: System renders dark on a dark device, and Light overrides it at once', async () => {
  useColorScheme.mockReturnValue('dark');
  await launchOnTab('Settings');
  expect(getControl('Theme: System')).toBeChecked();
  expect(listBackgroundColors()).toEqual(['#0C0B0A']);
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
    'light-content',
  );

  fireEvent.press(getControl('Theme: Light'));

  expect(listBackgroundColors()).toEqual(['#F7F2E9']);
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
    'dark-content',
  );
});
