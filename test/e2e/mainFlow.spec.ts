import { expect } from '@playwright/test';
import { test } from '../../dev/preview/testing/fixtures';
import { SAMPLE_LINKS } from '../../dev/samples/sampleLinks';
import {
  clickPanelButton,
  expectPlayback,
  getPlayerVideo,
  openPreviewPage,
  readProgressPercent,
  startFirstDownload,
} from './helpers';

test.use({ viewport: { width: 1440, height: 900 } });

test('a pasted link becomes a playable gallery file and a History entry', async ({
  page,
  controls,
}) => {
  const { phone, panel } = await openPreviewPage(page);
  const historyEntry = phone
    .getByTestId('history-row')
    .getByRole('button', { name: /^Sunset over the ridge, 720p MP4/ });

  await test.step('paste a sample link', async () => {
    await clickPanelButton(panel, SAMPLE_LINKS.hlsPage.label, 'Copy');
    await phone.getByRole('button', { name: 'Paste' }).click();
    await phone.getByRole('button', { name: 'Look up link' }).click();
  });

  await test.step('play the preview', async () => {
    await phone.getByRole('button', { name: 'Play preview' }).click();
    await expectPlayback(getPlayerVideo(phone));
  });

  await test.step('pick an option and watch its progress', async () => {
    await controls.updateSettings({ serverBytesPerSec: 10_000 });
    await startFirstDownload(phone, '720p MP4');
    await expect.poll(() => readProgressPercent(phone)).toBeGreaterThan(0);
    const firstPercent = await readProgressPercent(phone);
    await expect
      .poll(() => readProgressPercent(phone))
      .toBeGreaterThan(firstPercent);
    await clickPanelButton(panel, 'Server speed', 'Max');
  });

  await test.step('play the gallery file', async () => {
    await clickPanelButton(
      panel,
      'Sunset over the ridge (720p MP4).mp4',
      'Play',
    );
    await expectPlayback(panel.locator('video'));
    await expect(panel.locator('video')).toHaveJSProperty('videoHeight', 720);
  });

  await test.step('find the History entry, also after a reload', async () => {
    await phone.getByRole('tab', { name: 'History' }).click();
    await expect(historyEntry).toBeVisible();
    await page.reload();
    await phone.getByRole('tab', { name: 'History' }).click();
    await expect(historyEntry).toBeVisible();
  });
});
