import { expect } from '@playwright/test';
import { test } from '../../dev/preview/testing/fixtures';
import { startTouch } from '../../dev/preview/testing/touch';
import { SAMPLE_LINKS } from '../../dev/samples/sampleLinks';
import { SAMPLE_DURATION_SEC } from '../../dev/samples/sampleMedia';
import { getPlayerVideo } from './helpers';

test('dragging a trim handle moves its edge and seeks the player', async ({
  app,
  controls,
}) => {
  await controls.shareText(SAMPLE_LINKS.directMp4.url);
  await app.getByRole('button', { name: 'Trim' }).tap();
  const startHandle = app.getByRole('slider', { name: 'Start handle' });
  const endHandle = app.getByRole('slider', { name: 'End handle' });

  const touch = await startTouch(startHandle);
  const [startBox, endBox] = await Promise.all([
    startHandle.boundingBox(),
    endHandle.boundingBox(),
  ]);
  const pointsPerSec =
    (endBox.x - startBox.x - startBox.width) / SAMPLE_DURATION_SEC;
  await touch.moveBy(4 * pointsPerSec, 0);
  await touch.release();

  await expect(app.getByRole('textbox', { name: 'Start' })).toHaveValue('0:04');
  await expect
    .poll(() => getPlayerVideo(app).evaluate(video => video.currentTime))
    .toBeCloseTo(4, 0);
});
