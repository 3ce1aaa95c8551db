import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { test } from '../../dev/preview/testing/fixtures';
import { startTouch } from '../../dev/preview/testing/touch';
import { getMediaPath } from '../../dev/samples/sampleMedia';
import { readProgressPercent } from './helpers';

/** Queues "Clip 1" to "Clip <clipCount>", at a speed at which none of them completes. */
async function queueClips({ app, controls, previewServer }, clipCount) {
  const content = readFileSync(getMediaPath('coast.mp4'));
  const urls = Array.from(
    { length: clipCount },
    (_, index) => `https://clips.example/Clip%20${index + 1}.mp4`,
  );
  urls.forEach(url => previewServer.sampleServer.addResource(url, { content }));
  await controls.updateSettings({ serverBytesPerSec: null });
  await controls.shareText(urls.join('\n'));
  await expect(
    app.getByText(`${clipCount} of ${clipCount} ready`),
  ).toBeVisible();
  await controls.updateSettings({ serverBytesPerSec: 3_000 });
  await app.getByRole('checkbox', { name: 'I own this' }).tap();
  await app.getByRole('button', { name: /^Download/ }).tap();
  await expect(app.getByTestId('queue-row')).toHaveCount(clipCount);
}

function getRow(app, clipNumber) {
  return app
    .getByTestId('queue-row')
    .filter({ has: app.getByText(`Clip ${clipNumber}`, { exact: true }) });
}

/** Rows are positioned by transforms, so their DOM order is not their order on screen. */
function readClipOrder(app) {
  return app
    .getByTestId('queue-row')
    .evaluateAll(rows =>
      rows
        .sort(
          (first, second) =>
            first.getBoundingClientRect().y - second.getBoundingClientRect().y,
        )
        .map(row => Number(/Clip (\d)/.exec(row.textContent)[1])),
    );
}

/** Holds row until it grows, which shows that the drag has started. */
async function startDrag(row) {
  const touch = await startTouch(row.getByText(/^Clip \d$/));
  await expect
    .poll(() =>
      row.evaluate(
        element => element.getBoundingClientRect().width - element.offsetWidth,
      ),
    )
    .toBeGreaterThan(5);
  return touch;
}

async function expectOrderAfterReload(app, expectedOrder) {
  await expect.poll(() => readClipOrder(app)).toEqual(expectedOrder);
  await app.reload();
  await app.getByRole('tab', { name: /^Queue/ }).tap();
  await expect.poll(() => readClipOrder(app)).toEqual(expectedOrder);
}

test('a drag reorders the queue while progress updates', async ({
  app,
  controls,
  previewServer,
}) => {
  await queueClips({ app, controls, previewServer }, 4);
  const rowHeight = (await getRow(app, 4).boundingBox()).height;

  const touch = await startDrag(getRow(app, 4));
  const initialPercent = await readProgressPercent(getRow(app, 1));
  await expect
    .poll(() => readProgressPercent(getRow(app, 1)))
    .toBeGreaterThan(initialPercent);
  await touch.moveBy(0, -rowHeight);
  await touch.release();

  await expect(getRow(app, 4)).toContainText('Next in line');
  await expectOrderAfterReload(app, [1, 2, 4, 3]);
});

test('a drag to the bottom edge scrolls the queue', async ({
  app,
  controls,
  previewServer,
}) => {
  await queueClips({ app, controls, previewServer }, 8);
  await expect(getRow(app, 8)).not.toBeInViewport();

  const touch = await startDrag(getRow(app, 3));
  await touch.moveBy(0, 330);
  await expect.poll(() => readClipOrder(app)).toEqual([1, 2, 4, 5, 6, 7, 8, 3]);
  await expect(app.getByText('Hold and drag to reorder')).toBeInViewport();
  await touch.release();

  await expect(getRow(app, 4)).toContainText('Next in line');
  await expectOrderAfterReload(app, [1, 2, 4, 5, 6, 7, 8, 3]);
});
