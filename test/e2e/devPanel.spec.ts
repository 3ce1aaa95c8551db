import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { test } from '../../dev/preview/testing/fixtures';
import { SAMPLE_LINKS } from '../../dev/samples/sampleLinks';
import { getMediaPath } from '../../dev/samples/sampleMedia';
import {
  clickPanelButton,
  expectPlayback,
  openPreviewPage,
  readProgressPercent,
  startFirstDownload,
} from './helpers';

const VIDEO_FILE_NAME = 'Morning at the cove (720p MP4).mp4';

test.use({ viewport: { width: 1440, height: 900 } });

let phone;
let panel;

test.beforeEach(async ({ page }) => {
  ({ phone, panel } = await openPreviewPage(page));
  await clickPanelButton(panel, SAMPLE_LINKS.directMp4.label, 'Share');
  await expect(phone.getByRole('heading', { name: 'Preview' })).toBeVisible();
});

async function startSlowDownload(controls) {
  await controls.updateSettings({ serverBytesPerSec: 5_000 });
  await startFirstDownload(phone, '720p MP4');
  await expect.poll(() => readProgressPercent(phone)).toBeGreaterThan(0);
}

test('going offline interrupts a running transfer', async ({ controls }) => {
  await startSlowDownload(controls);

  await clickPanelButton(panel, 'Network', 'Offline');

  await expect(phone.getByText(/Retrying in \d+ s/)).toBeVisible();
});

test('a download continues after a restart of the app', async ({
  controls,
  previewServer,
}) => {
  await startSlowDownload(controls);

  await panel.getByRole('button', { name: 'Restart app' }).click();
  await clickPanelButton(panel, 'Server speed', 'Max');

  await expect(panel.getByText(VIDEO_FILE_NAME)).toBeVisible();
  const savedBytes = readFileSync(
    join(previewServer.galleryDirectory, VIDEO_FILE_NAME),
  );
  expect(savedBytes.equals(readFileSync(getMediaPath('coast.mp4')))).toBe(true);
});

test('the progress notification pauses the queue', async ({ controls }) => {
  await startSlowDownload(controls);

  await panel.getByRole('button', { name: 'Pause all' }).click();

  await expect(phone.getByRole('button', { name: 'Resume all' })).toBeVisible();
  await expect(panel.getByRole('button', { name: 'Resume all' })).toBeVisible();
});

test('an alert opens History, whose entry opens in the gallery player', async () => {
  await startFirstDownload(phone, 'MP3');

  await panel.getByRole('button', { name: 'Tap' }).click();
  await phone
    .getByTestId('history-row')
    .getByRole('button', { name: /^Morning at the cove, MP3/ })
    .click();

  await expectPlayback(panel.locator('audio'));
});

test('a denied gallery permission fails the job and offers the settings', async () => {
  await clickPanelButton(panel, 'Gallery permission', 'Deny');
  await startFirstDownload(phone, '720p MP4');

  await phone
    .getByRole('button', { name: /^Open settings/ })
    .first()
    .click();

  await expect(panel.getByText('System settings')).toBeVisible();
});
