import { expect } from '@playwright/test';

/** Opens the page with the phone frame and the dev panel. */
export async function openPreviewPage(page) {
  await page.goto('/');
  return {
    phone: page.frameLocator('iframe[title="Amberclip"]'),
    panel: page.getByRole('complementary', { name: 'Dev panel' }),
  };
}

export function clickPanelButton(panel, groupName, buttonName) {
  return panel
    .getByRole('group', { name: groupName, exact: true })
    .getByRole('button', { name: buttonName, exact: true })
    .click();
}

export function getPlayerVideo(app) {
  return app.frameLocator('iframe[title="Player"]').locator('video');
}

export async function expectPlayback(mediaElement) {
  await expect
    .poll(() => mediaElement.evaluate(media => media.currentTime))
    .toBeGreaterThan(0.3);
}

/** Ticks the rights box, which only the first download shows. */
export async function startFirstDownload(app, optionLabel) {
  await app.getByRole('radio', { name: optionLabel }).click();
  await app.getByRole('checkbox', { name: 'I own this' }).click();
  await app.getByRole('button', { name: /^Download/ }).click();
}

export async function readProgressPercent(app) {
  return Number(
    await app.getByRole('progressbar').getAttribute('aria-valuenow'),
  );
}
