import SystemClipboard from '@react-native-clipboard/clipboard';
import { Appearance, Linking, NativeModules } from 'react-native';
import { createAppInfo } from '../../src/infrastructure/appInfo';
import { createClipboard } from '../../src/infrastructure/clipboard';
import { createNativeTheme } from '../../src/infrastructure/nativeTheme';
import { createSystemLauncher } from '../../src/infrastructure/systemLauncher';

jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('../../src/infrastructure/specs/NativeProcess', () => ({
  getAppVersion: () => '2.3.4',
}));

describe('systemLauncher', () => {
  const launcher = createSystemLauncher();

  test('opens a mail draft with an encoded subject', async () => {
    Linking.openURL.mockResolvedValue(true);

    const isOpened = await launcher.openMailDraft('help@a.example', 'Q&A 1.0');

    expect(isOpened).toBe(true);
    expect(Linking.openURL).toHaveBeenLastCalledWith(
      'mailto:help@a.example?subject=Q%26A%201.0',
    );
  });

  test('resolves with false when no mail app is installed', async () => {
    Linking.openURL.mockRejectedValue(new Error('No Activity found'));

    expect(await launcher.openMailDraft('help@a.example', 'Help')).toBe(false);
  });

  test("opens the app's system settings", async () => {
    await launcher.openAppSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

test('clipboard reads the text that it wrote', async () => {
  SystemClipboard.setString = text => {
    SystemClipboard.getString = async () => text;
  };
  const clipboard = createClipboard();

  clipboard.writeText('https://v.example/a');

  expect(await clipboard.readText()).toBe('https://v.example/a');
});

test.each([
  ['tick', 'impactLight'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
])('haptics plays %s as %s, under the system setting', (effect, expected) => {
  NativeModules.RNHapticFeedback ??= { trigger: jest.fn() };
  const { createHaptics } = require('../../src/infrastructure/haptics');

  createHaptics().playEffect(effect);

  expect(NativeModules.RNHapticFeedback.trigger).toHaveBeenLastCalledWith(
    expected,
    expect.objectContaining({ ignoreAndroidSystemSettings: false }),
  );
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('nativeTheme applies %s as the color scheme %s', (theme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createNativeTheme().applyTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

test('appInfo has the version of the native build', () => {
  expect(createAppInfo('help@a.example')).toEqual({
    version: '2.3.4',
    supportEmail: 'help@a.example',
  });
});
