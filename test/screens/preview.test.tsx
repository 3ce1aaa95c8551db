import { fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createMediaOption } from '../fakes/fakeLookupClient';
import { launchApp, runAction } from './support/appHarness';
import {
  CLIP,
  COMPLETED,
  createClip,
  createJobs,
  RIGHTS_ACKNOWLEDGED,
  RIGHTS_LABEL,
  THUMBNAIL_URI,
} from './support/fixtures';
import {
  expectHeader,
  expectNoControl,
  expectNoText,
  expectText,
  getControl,
  getCurrentTab,
  listCheckedLabels,
  listImageUris,
  listLabels,
} from './support/queries';
import { createStreamResources, STREAM_LINK } from './support/streamFixtures';
import {
  launchOnPreview,
  lookUpLink,
  openTab,
  performAccessibilityAction,
  pressControl,
  pressDownload,
  pressTwice,
  typeText,
} from './support/userActions';

function createClipWithOptions(...optionFields) {
  return createClip('Harbour', {
    options: optionFields.map(fields => createMediaOption(fields)),
  });
}

function reportPlayerEvent(event) {
  return runAction(() =>
    fireEvent(screen.getByTestId('player'), 'event', event),
  );
}

function launchWithSavedClip() {
  return launchOnPreview(CLIP, {
    jobs: createJobs({ Harbour: COMPLETED }),
    clips: [CLIP],
  });
}

describe('clip', () => {
  test('shows the title, thumbnail, duration, host and player', async () => {
    await launchOnPreview();

    expectHeader('Harbour');
    expectText('videos.example · 1:00');
    expect(listImageUris()).toEqual([THUMBNAIL_URI]);
    expect(screen.getByTestId('player')).toHaveProp(
      'sourceUrl',
      CLIP.previewUrl,
    );
  });

  test('shows the host alone, and no Trim, when the duration is unknown', async () => {
    await launchOnPreview(createClip('Harbour', { durationSec: null }));

    expectText('videos.example');
    expectNoControl('Trim');
  });

  test.each(['A long title '.repeat(30).trim(), 'غروب الشمس في الميناء'])(
    'shows the title %#, which is long or right-to-left, on at most three lines',
    async title => {
      await launchOnPreview({ ...CLIP, title });

      expect(screen.getByRole('header', { name: title })).toHaveProp(
        'numberOfLines',
        3,
      );
    },
  );
});

describe('player', () => {
  test('stays paused behind the poster until Play is tapped', async () => {
    const { player } = await launchOnPreview();
    await reportPlayerEvent('ready');
    expect(player.commands).toEqual([]);

    await pressControl('Play preview');

    expect(player.commands).toEqual([{ type: 'play' }]);
    expect(listImageUris()).toEqual([]);
  });

  test('offers Play without a thumbnail', async () => {
    await launchOnPreview(createClip('Harbour', { thumbnailUrl: null }));

    expect(listImageUris()).toEqual([]);
    expect(getControl('Play preview')).toBeEnabled();
  });

  test('has a frame that is taller than wide for a portrait clip', async () => {
    const { player } = await launchOnPreview(
      createClip('Harbour', { aspectRatio: 9 / 16 }),
    );

    const frame = screen.UNSAFE_getByType(player.Player).parent;
    const { width, height } = StyleSheet.flatten(frame.props.style);
    expect(width / height).toBeCloseTo(9 / 16);
  });

  test('pauses when the app leaves the foreground', async () => {
    const app = await launchOnPreview();
    await pressControl('Play preview');

    await runAction(() => app.appLifecycle.setForeground(false));

    expect(app.player.commands.at(-1)).toEqual({ type: 'pause' });
  });

  test('a failure is explained, and the clip can still be downloaded', async () => {
    const app = await launchOnPreview();

    await reportPlayerEvent('failed');
    expectText("This clip can't be previewed here");
    await pressDownload();

    expect(app.listJobs()).toMatchObject([{ state: 'completed' }]);
  });
});

describe('options', () => {
  test('are grouped as Video and Audio, each with its estimated size', async () => {
    await launchOnPreview();

    expect(listLabels('radio', within(getControl('Video')))).toEqual([
      '720p MP4, 10 MB',
    ]);
    expect(listLabels('radio', within(getControl('Audio')))).toEqual([
      'MP3, 1.4 MB',
      'M4A, 1.0 MB',
    ]);
    expectText('MP4 · 10 MB');
    expectText('192 kbps · 1.4 MB');
  });

  test('a source without audio has no Audio group', async () => {
    await launchOnPreview(createClipWithOptions({ audioSource: null }));

    expect(listLabels('radio')).toEqual(['720p MP4, 1 KB']);
    expectNoText('Audio');
  });

  test('a source without video has no Video group, and preselects the default audio format', async () => {
    await launchOnPreview(
      createClipWithOptions({ container: 'mp3' }, { container: 'm4a' }),
      { settings: { defaultAudio: 'm4a' } },
    );

    expectNoText('Video');
    expect(listCheckedLabels()).toEqual(['M4A, 1 KB']);
  });

  test.each([
    [[2160, 1440, 1080, 720, 480, 360], 1080],
    [[2160, 480, 360], 480],
    [[2160, 1440], 1440],
  ])(
    'of the heights %j, the default of 1080 preselects %d',
    async (heights, expectedHeight) => {
      await launchOnPreview(
        createClipWithOptions(...heights.map(height => ({ height }))),
      );

      expect(listLabels('radio')).toHaveLength(heights.length);
      expect(listCheckedLabels()).toEqual([`${expectedHeight}p MP4, 1 KB`]);
    },
  );

  test('an unknown height and size are named as such', async () => {
    await launchOnPreview(
      createClipWithOptions({ height: null, estBytes: null }),
    );

    expect(listLabels('radio')).toEqual(['Original MP4, Size unknown']);
    expect(getControl('Download')).toBeEnabled();
  });

  test('a selection replaces the previous one and updates the size on the button', async () => {
    await launchOnPreview();

    await pressControl('M4A, 1.0 MB');

    expect(listCheckedLabels()).toEqual(['M4A, 1.0 MB']);
    expect(getControl('Download · 1.0 MB')).toBeOnTheScreen();
  });
});

describe('download', () => {
  test('creates a job, moves to Queue and empties the link field', async () => {
    const app = await launchOnPreview();
    app.downloader.holdAt(0);

    await pressDownload();

    expect(getCurrentTab()).toBe('Queue');
    expect(app.listJobs()).toMatchObject([
      { sourceUrl: CLIP.sourceUrl, title: 'Harbour', label: '720p MP4' },
    ]);
    await openTab('Add');
    expect(getControl('Video link')).toHaveDisplayValue('');
  });

  test('a double tap creates one job', async () => {
    const app = await launchOnPreview();

    await pressTwice(/^Download/);

    expect(app.listJobs()).toHaveLength(1);
    expectNoText('Already saved – save again?');
  });

  test('a tap without the rights box prompts for it', async () => {
    await launchOnPreview(CLIP, { settings: undefined });

    await pressDownload();

    expectText('I own this or have permission to save it');
    expectText('Tick the box to continue.');
  });

  test('the rights box is gone after the first save, also after a relaunch', async () => {
    const app = await launchOnPreview(CLIP, { settings: undefined });
    await pressControl(RIGHTS_LABEL);
    await pressDownload();

    await app.relaunch();
    await lookUpLink(CLIP.sourceUrl);

    expectHeader('Preview');
    expectNoControl(RIGHTS_LABEL);
  });

  test('the first job requests the permissions, and refused notifications only turn alerts off', async () => {
    const app = await launchOnPreview();
    const { notifier, mediaStoreWriter } = app;
    notifier.promptAnswer = 'denied';
    expect([notifier.promptCount, mediaStoreWriter.permissionRequests]).toEqual(
      [0, []],
    );

    await pressDownload();

    expect([notifier.promptCount, mediaStoreWriter.permissionRequests]).toEqual(
      [1, ['video']],
    );
    expect(app.listJobs()).toMatchObject([{ state: 'completed' }]);
    expect(notifier.alerts).toEqual([]);
  });

  test('a job that cannot be stored is reported, and Preview stays open', async () => {
    const app = await launchOnPreview();
    app.storage.setItem = () => Promise.reject(new Error('The disk is full.'));

    await pressDownload();

    expectText(
      "The download couldn't be added. Free up some space and try again.",
    );
    expectHeader('Preview');
  });

  test.each([
    ['Save again', 2, 'Queue'],
    ['Cancel', 1, null],
  ])(
    'a duplicate asks first, and "%s" leaves %d jobs',
    async (answer, jobCount, tabName) => {
      const app = await launchWithSavedClip();

      await pressDownload();
      expectHeader('Already saved – save again?');
      await pressControl(answer);

      expect(app.listJobs()).toHaveLength(jobCount);
      expect(getCurrentTab()).toBe(tabName);
    },
  );

  test('another option of a saved clip is not a duplicate', async () => {
    const app = await launchWithSavedClip();

    await pressControl('MP3, 1.4 MB');
    await pressDownload();

    expect(app.listJobs()).toHaveLength(2);
  });
});

describe('rename', () => {
  test.each([
    ['Boats', 'Boats'],
    ['   ', 'Harbour'],
  ])(
    'the name "%s" gives the title and file name "%s"',
    async (name, expectedTitle) => {
      const app = await launchOnPreview();

      await pressControl('Rename');
      await typeText('Name', name);
      await pressControl('Done');
      expectNoControl('Name');
      expectHeader(expectedTitle);
      await pressDownload();

      expect(app.listAssets()).toMatchObject([
        { fileName: `${expectedTitle} (720p MP4).mp4` },
      ]);
    },
  );
});

describe('trim', () => {
  const POINTS_PER_SEC = 5;
  const TRACK_WIDTH = 60 * POINTS_PER_SEC + 36;

  async function launchOnTrimSheet() {
    const app = await launchOnPreview();
    await pressControl('Trim');
    return app;
  }

  /** fireEvent asks the responder about each event, so the handle's callbacks are called directly. */
  async function dragHandle(label, offsetSec) {
    fireEvent(getControl(label), 'layout', {
      nativeEvent: { layout: { width: TRACK_WIDTH } },
    });
    await runAction(() =>
      getControl(label).props.onResponderGrant({ nativeEvent: { pageX: 100 } }),
    );
    await runAction(() =>
      getControl(label).props.onResponderMove({
        nativeEvent: { pageX: 100 + offsetSec * POINTS_PER_SEC },
      }),
    );
  }

  async function typeEachCharacter(label, text) {
    fireEvent(getControl(label), 'focus');
    for (let length = 1; length <= text.length; length += 1) {
      await typeText(label, text.slice(0, length));
    }
  }

  test('the handles move the time fields', async () => {
    await launchOnTrimSheet();

    await dragHandle('Start handle', 10);
    await dragHandle('End handle', -20);

    expect(getControl('Start')).toHaveDisplayValue('0:10');
    expect(getControl('End')).toHaveDisplayValue('0:40');
  });

  test('a handle stops one second before the other', async () => {
    await launchOnTrimSheet();

    await dragHandle('Start handle', 90);

    expect(getControl('Start')).toHaveDisplayValue('0:59');
  });

  test('a screen reader can adjust a handle', async () => {
    await launchOnTrimSheet();

    await performAccessibilityAction('End handle', 'decrement');

    expect(getControl('End handle')).toHaveAccessibilityValue({ text: '0:58' });
  });

  test('a moved edge pauses the player and seeks to it', async () => {
    const { player } = await launchOnTrimSheet();

    await typeText('Start', '0:15');

    expect(player.commands).toEqual([
      { type: 'pause' },
      { type: 'seek', positionSec: 15 },
    ]);
    expect(listImageUris()).toEqual([]);
  });

  test('the range scales every size estimate', async () => {
    await launchOnTrimSheet();

    await typeEachCharacter('End', '0:30');
    expectText('0:30 selected · 5.0 MB');
    await pressControl('Done');

    expectText('Trimmed to 0:00–0:30');
    expect(listLabels('radio')).toEqual([
      '720p MP4, 5.0 MB',
      'MP3, 720 KB',
      'M4A, 500 KB',
    ]);
    expect(getControl('Download · 5.0 MB')).toBeOnTheScreen();
  });

  test('a time past the end shows the limits and trims nothing', async () => {
    await launchOnTrimSheet();

    await typeEachCharacter('End', '90');
    expectText('Enter 0:01 to 1:00');
    await pressControl('Done');

    expectNoText(/^Trimmed to/);
  });

  test('Reset selects the whole clip', async () => {
    await launchOnTrimSheet();
    await typeText('Start', '20');

    await pressControl('Reset');

    expect(getControl('Start')).toHaveDisplayValue('0:00');
    expectNoText(/^Trimmed to/);
  });

  test('a range of a saved clip is not a duplicate, and reaches the transcoder', async () => {
    const app = await launchWithSavedClip();
    await pressControl('Trim');
    await typeText('Start', '10');
    await typeText('End', '25');
    await pressControl('Done');

    await pressDownload();

    expect(getCurrentTab()).toBe('Queue');
    expect(app.transcoder.requests).toMatchObject([
      { trimRange: { startSec: 10, endSec: 25 } },
    ]);
  });
});

describe('audio language', () => {
  async function launchOnStream(languages) {
    const app = await launchApp({
      resources: createStreamResources([720], { languages }),
      settings: RIGHTS_ACKNOWLEDGED,
    });
    await lookUpLink(STREAM_LINK);
    return app;
  }

  test('is not offered for a stream with one language', async () => {
    await launchOnStream({ en: 'English' });

    expectHeader('Preview');
    expectNoText('Audio language');
  });

  test('starts at the default, and the chosen one is downloaded', async () => {
    const app = await launchOnStream({ en: 'English', de: 'Deutsch' });
    expect(getControl('English')).toBeChecked();

    await pressControl('Deutsch');
    await pressDownload();

    const requestedUrls = app.downloader.requests.map(({ url }) => url).join();
    expect(requestedUrls).toContain('/de-0.ts');
    expect(requestedUrls).not.toContain('/en-0.ts');
  });
});
