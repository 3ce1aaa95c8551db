import { createSettingsService } from '../../../src/services/settings/createSettingsService';
import { createFakeStorage } from '../../fakes/fakeStorage';

async function loadSettings(storage) {
  const settingsService = createSettingsService(storage);
  await settingsService.loadSettings();
  return settingsService.settingsStore.getState();
}

test('starts with the default settings', async () => {
  expect(await loadSettings(createFakeStorage())).toEqual({
    theme: 'system',
    defaultVideo: 1080,
    defaultAudio: 'mp3',
    wifiOnly: false,
    maxParallel: 2,
    notify: true,
    rightsAcknowledged: false,
  });
});

test('loads a change after a restart', async () => {
  const storage = createFakeStorage();
  await createSettingsService(storage).updateSettings({ theme: 'dark' });

  expect(await loadSettings(storage)).toMatchObject({ theme: 'dark' });
});

test('keeps the valid fields when one stored field is invalid', async () => {
  const storage = createFakeStorage({
    settings: '{"formatVersion":1,"maxParallel":9,"wifiOnly":true}',
  });

  expect(await loadSettings(storage)).toMatchObject({
    maxParallel: 2,
    wifiOnly: true,
  });
});

test('uses the defaults when the stored record is not JSON', async () => {
  const storage = createFakeStorage({ settings: '{"theme":' });

  expect(await loadSettings(storage)).toMatchObject({ theme: 'system' });
});
