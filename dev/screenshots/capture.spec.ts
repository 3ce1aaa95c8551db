import { join } from 'node:path';
import { test } from '../preview/testing/fixtures';
import { ADD_SCENARIOS } from './addScenarios';
import { EMPTY } from './jobFixtures';
import { PREVIEW_SCENARIOS } from './previewScenarios';
import type { Scenario } from './scenario';
import { TAB_SCENARIOS } from './tabScenarios';

const OUTPUT_DIRECTORY = join(__dirname, '../../.data/screenshots');
const ANIMATION_SETTLE_MS = 900;
const THEME_SETTLE_MS = 700;

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
};

function registerCapture(
  name: string,
  scenario: Scenario,
  viewportName: keyof typeof VIEWPORTS,
): void {
  test(`${viewportName}/${name}`, async ({ page, controls, previewServer }) => {
    const { fixture = EMPTY, tab, prepare } = scenario;
    await page.setViewportSize(VIEWPORTS[viewportName]);
    await page.addInitScript(
      queueFixture => Object.assign(window, { queueFixture }),
      typeof fixture === 'function' ? fixture() : fixture,
    );
    await page.goto('/screenshots/app.html');
    await page.getByRole('tab', { name: tab ?? 'Add' }).click();
    await controls.updateSettings({ serverBytesPerSec: null });
    await prepare?.({
      page,
      controls,
      sampleServer: previewServer.sampleServer,
    });
    await page.waitForTimeout(ANIMATION_SETTLE_MS);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(THEME_SETTLE_MS);
      await page.screenshot({
        path: join(
          OUTPUT_DIRECTORY,
          viewportName,
          `${name}-${colorScheme}.png`,
        ),
      });
    }
  });
}

for (const [name, scenario] of Object.entries({
  ...ADD_SCENARIOS,
  ...PREVIEW_SCENARIOS,
  ...TAB_SCENARIOS,
})) {
  const viewportNames = scenario.isMainScreen
    ? (['phone', 'small', 'landscape', 'tablet'] as const)
    : (['phone'] as const);
  viewportNames.forEach(viewportName =>
    registerCapture(name, scenario, viewportName),
  );
}
