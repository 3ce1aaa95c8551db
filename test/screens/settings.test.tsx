import { screen, within } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import licences from '../../src/assets/licences.json';
import { runAction } from './support/appHarness';
import { createJobs, QUEUED } from './support/fixtures';
import {
  expectNoControl,
  expectNoText,
  expectQueueText,
  expectText,
  getControl,
  getCurrentTab,
  listBackgroundColors,
  listCheckedLabels,
  listLabels,
} from './support/queries';
import {
  launchOnTab,
  openTab,
  pressControl,
  pressTwice,
} from './support/userActions';

function launchWithHeldJobs(fieldsByTitle) {
  return launchOnTab('Settings', {
    jobs: createJobs(fieldsByTitle),
    prepareDevice: ({ downloader }) => downloader.holdAt(0),
  });
}

describe('settings', () => {
  test('a fresh install shows every setting at its default', async () => {
    await launchOnTab('Settings');

    expect(listLabels('radio')).toEqual([
      'Theme: System',
      'Theme: Light',
      'Theme: Dark',
      'Parallel downloads: 1',
      'Parallel downloads: 2',
      'Parallel downloads: 3',
    ]);
    expect(listCheckedLabels()).toEqual([
      'Theme: System',
      'Parallel downloads: 2',
    ]);
    expect(getControl('Video quality, 1080p')).toBeOnTheScreen();
    expect(getControl('Audio format, MP3')).toBeOnTheScreen();
    expectText('Wi-Fi only downloads');
    expect(getControl('Wi-Fi only downloads')).not.toBeChecked();
    expect(getControl('Notifications')).toBeChecked();
  });

  test.each([
    ['Video quality', ['2160p', '1440p', '1080p', '720p', '480p', '360p']],
    ['Audio format', ['MP3', 'M4A']],
  ])('the %s sheet offers %j and closes on a choice', async (name, choices) => {
    await launchOnTab('Settings');

    await pressControl(new RegExp(`^${name},`));
    expect(listLabels('radio', within(getControl(name)))).toEqual(choices);
    await pressControl(choices.at(-1));

    expectNoControl(name);
    expect(getControl(`${name}, ${choices.at(-1)}`)).toBeOnTheScreen();
  });

  test('every change survives a relaunch', async () => {
    const app = await launchOnTab('Settings');
    const labels = [
      'Theme: Dark',
      'Video quality, 1080p',
      '480p',
      'Audio format, MP3',
      'M4A',
      'Wi-Fi only downloads',
      'Parallel downloads: 3',
      'Notifications',
    ];
    for (const label of labels) {
      await pressControl(label);
    }

    await app.relaunch();
    await openTab('Settings');

    expect(listCheckedLabels()).toEqual([
      'Theme: Dark',
      'Parallel downloads: 3',
    ]);
    expect(getControl('Video quality, 480p')).toBeOnTheScreen();
    expect(getControl('Audio format, M4A')).toBeOnTheScreen();
    expect(getControl('Wi-Fi only downloads')).toBeChecked();
    expect(getControl('Notifications')).not.toBeChecked();
  });

  test('a change that cannot be stored is reported and still applies', async () => {
    const app = await launchOnTab('Settings');
    app.storage.setItem = () => Promise.reject(new Error('The disk is full.'));

    await pressControl('Wi-Fi only downloads');

    expectText(
      "That change couldn't be stored. It lasts until you close the app.",
    );
    expect(getControl('Wi-Fi only downloads')).toBeChecked();
  });

  test('a stored Dark theme overrides a light device from the first frame', async () => {
    const app = await launchOnTab('Settings', { settings: { theme: 'dark' } });

    expect(listBackgroundColors()).toEqual(['#0C0B0A']);
    expect(app.nativeTheme.applyTheme.mock.calls).toEqual([['dark']]);
  });

  test('System returns to the theme of the device', async () => {
    useColorScheme.mockReturnValue('dark');
    const app = await launchOnTab('Settings', { settings: { theme: 'light' } });

    await pressControl('Theme: System');

    expect(listBackgroundColors()).toEqual(['#0C0B0A']);
    expect(app.nativeTheme.applyTheme).toHaveBeenLastCalledWith('system');
  });

  test('Wi-Fi only stops a download on mobile data', async () => {
    const app = await launchWithHeldJobs({ Dunes: QUEUED });
    await runAction(() => app.networkMonitor.setConnection('mobile'));

    await pressControl('Wi-Fi only downloads');
    await openTab('Queue');

    expectQueueText('Dunes', 'Waiting for Wi-Fi');
    expect(app.downloader.countOpenTransfers()).toBe(0);
  });

  test.each([1, 3])(
    'a parallel limit of %d applies to the running queue',
    async maxParallel => {
      await launchWithHeldJobs({
        First: QUEUED,
        Second: QUEUED,
        Third: QUEUED,
        Fourth: QUEUED,
      });

      await pressControl(`Parallel downloads: ${maxParallel}`);
      await openTab('Queue');

      expect(screen.getAllByText('Downloading')).toHaveLength(maxParallel);
    },
  );

  test('with notifications off, a completed job sends no alert', async () => {
    const app = await launchWithHeldJobs({ Dunes: QUEUED });
    app.notifier.permission = 'granted';

    await pressControl('Notifications');
    await runAction(() => app.downloader.holdAt(null));

    expect(app.listJobs()).toMatchObject([{ state: 'completed' }]);
    expect(app.notifier.alerts).toEqual([]);
  });

  test('notifications that the system refuses are explained until they are allowed', async () => {
    const app = await launchOnTab('Settings', { settings: { notify: false } });
    app.notifier.promptAnswer = 'denied';

    await pressControl('Notifications');
    expectText('Notifications are turned off');
    await pressControl('Open settings');
    expect(app.systemLauncher.openAppSettings).toHaveBeenCalledTimes(1);

    app.notifier.permission = 'granted';
    await runAction(() => app.appLifecycle.setForeground(true));
    expectNoText('Notifications are turned off');
  });
});

describe('About', () => {
  async function launchOnAbout() {
    const app = await launchOnTab('Settings');
    await pressControl('About Amberclip');
    return app;
  }

  test('shows the version, and Contact support opens a mail draft', async () => {
    const app = await launchOnAbout();
    expectText('Version 1.2.3');

    await pressControl('Contact support');

    expect(app.systemLauncher.openMailDraft.mock.calls).toEqual([
      ['help@amberclip.example', 'Amberclip 1.2.3 support'],
    ]);
    expectNoText('No mail app found');
  });

  test('without a mail app, shows the address with Copy', async () => {
    const app = await launchOnAbout();
    app.systemLauncher.openMailDraft.mockResolvedValue(false);

    await pressControl('Contact support');
    expectText('Write to us at help@amberclip.example');
    await pressControl('Copy');

    expect(app.clipboard.text).toBe('help@amberclip.example');
    expectText('Address copied');
  });

  test('a licence expands to its text', async () => {
    const [{ name, licence, text }] = licences;
    const [firstParagraph] = text.split('\n\n');
    await launchOnAbout();
    await pressControl('Open-source licences');
    expectNoText(firstParagraph);

    await pressControl(`${name}, ${licence}`);

    expectText(firstParagraph);
  });

  test('a double tap opens one page', async () => {
    await launchOnTab('Settings');

    await pressTwice('About Amberclip');
    await pressControl('Back');

    expect(getCurrentTab()).toBe('Settings');
  });
});
