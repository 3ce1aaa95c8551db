import { expect } from '@playwright/test';
import { test } from '../../dev/preview/testing/fixtures';
import { SAMPLE_LINKS } from '../../dev/samples/sampleLinks';
import { expectPlayback, getPlayerVideo } from './helpers';

for (const { label, url } of [
  SAMPLE_LINKS.directMp4,
  SAMPLE_LINKS.directMp3,
  SAMPLE_LINKS.hlsSeparateAudio,
]) {
  test(`plays a shared link: ${label}`, async ({ app, controls }) => {
    await controls.shareText(url);

    await app.getByRole('button', { name: 'Play preview' }).tap();

    await expectPlayback(getPlayerVideo(app));
  });
}

test('says so when the player cannot decode the clip', async ({
  app,
  controls,
}) => {
  await app.route('**/sample-hosts/**', route =>
    route.fulfill({ contentType: 'video/mp4', body: 'not a video' }),
  );

  await controls.shareText(SAMPLE_LINKS.directMp4.url);

  await expect(
    app.getByText("This clip can't be previewed here"),
  ).toBeVisible();
});
