import { readdirSync } from 'node:fs';
import { expect } from '@playwright/test';
import { test } from '../../dev/preview/testing/fixtures';
import { startTouch } from '../../dev/preview/testing/touch';
import { SAMPLE_LINKS } from '../../dev/samples/sampleLinks';
import { startFirstDownload } from './helpers';

test.beforeEach(async ({ app, controls }) => {
  await controls.updateSettings({ serverBytesPerSec: null });
  await controls.shareText(SAMPLE_LINKS.directMp4.url);
  await startFirstDownload(app, '720p MP4');
  await app.getByRole('tab', { name: 'History' }).tap();

  const touch = await startTouch(app.getByTestId('history-row'));
  await touch.moveBy(-170, 0);
  await touch.release();
});

test('a swipe removes the entry and keeps its gallery file', async ({
  app,
  previewServer,
}) => {
  await expect(app.getByText('Nothing saved yet')).toBeVisible();
  await expect(app.getByRole('button', { name: 'Undo' })).toBeHidden();

  expect(readdirSync(previewServer.galleryDirectory)).toHaveLength(1);
});

test('Undo restores a swiped entry', async ({ app }) => {
  await app.getByRole('button', { name: 'Undo' }).tap();

  await expect(app.getByTestId('history-row')).toBeInViewport({ ratio: 1 });
});
