import type { Page } from '@playwright/test';
import { startTouch } from '../preview/testing/touch';
import {
  BUSY_QUEUE,
  createFailedQueue,
  createTransientQueue,
  HISTORY,
  PAUSED_QUEUE,
  SAVED_JOB,
  WAITING_QUEUE,
} from './jobFixtures';
import { pressButton, type Scenario, type Scenarios } from './scenario';

const LONG_PRESS_MS = 700;

const QUEUE_SCENARIOS: Scenarios = {
  'queue-empty': {},
  'queue-busy': { fixture: BUSY_QUEUE, isMainScreen: true },
  'queue-transient-states': { fixture: createTransientQueue },
  'queue-all-paused': { fixture: PAUSED_QUEUE },
  'queue-waiting-for-connection': {
    fixture: WAITING_QUEUE,
    prepare: ({ controls }) =>
      controls.updateSettings({ connection: 'offline' }),
  },
  'queue-waiting-for-wifi': {
    fixture: WAITING_QUEUE,
    async prepare({ page, controls }) {
      await controls.updateSettings({ connection: 'mobile' });
      await page.getByRole('tab', { name: 'Settings' }).click();
      await page.getByRole('switch', { name: 'Wi-Fi only downloads' }).click();
      await page.getByRole('tab', { name: 'Queue' }).click();
    },
  },
  'queue-failed-device': {
    fixture: createFailedQueue([
      'no_gallery_permission',
      'not_enough_storage',
      'gallery_failed',
    ]),
  },
  'queue-failed-transfer': {
    fixture: createFailedQueue([
      'network_error',
      'server_error',
      'link_unavailable',
    ]),
  },
  'queue-failed-media': {
    fixture: createFailedQueue([
      'invalid_media',
      'processing_failed',
      'option_unavailable',
    ]),
  },
  'queue-dragging': {
    fixture: BUSY_QUEUE,
    async prepare({ page }) {
      const touch = await startTouch(page.getByTestId('queue-row').last());
      await page.waitForTimeout(LONG_PRESS_MS);
      await touch.moveBy(0, -170);
    },
  },
  'queue-cancel-confirmation': {
    fixture: BUSY_QUEUE,
    prepare: ({ page }) => pressButton(page, /^Cancel:/),
  },
  'queue-saved-toast': {
    fixture: PAUSED_QUEUE,
    prepare: ({ page }) =>
      page.evaluate(job => window.emitOutcome(job), SAVED_JOB),
  },
};

async function swipeRow(
  page: Page,
  distance: number,
): ReturnType<typeof startTouch> {
  const touch = await startTouch(page.getByTestId('history-row').nth(2));
  await touch.moveBy(-distance, 0);
  return touch;
}

function createHistoryScenario(
  interact: (page: Page) => Promise<unknown>,
): Scenario {
  return { fixture: HISTORY, prepare: ({ page }) => interact(page) };
}

const HISTORY_SCENARIOS: Scenarios = {
  'history-empty': {},
  'history-entries': { fixture: HISTORY, isMainScreen: true },
  'history-search': createHistoryScenario(page =>
    page.getByLabel('Search history').fill('DÜNES'),
  ),
  'history-no-matches': createHistoryScenario(page =>
    page.getByLabel('Search history').fill('glacier'),
  ),
  'history-audio-filter': createHistoryScenario(page =>
    page.getByRole('radio', { name: 'Audio' }).click(),
  ),
  'history-mid-swipe': createHistoryScenario(page => swipeRow(page, 140)),
  'history-undo': createHistoryScenario(async page =>
    (await swipeRow(page, 160)).release(),
  ),
  'history-saved-sheet': createHistoryScenario(page =>
    page
      .getByRole('button', { name: /^Morning at the cove,/ })
      .click({ delay: LONG_PRESS_MS }),
  ),
  'history-failed-sheet': createHistoryScenario(page =>
    pressButton(page, /Not enough storage/),
  ),
  'history-removed-sheet': createHistoryScenario(page =>
    pressButton(page, /File removed/),
  ),
  'history-clear-confirmation': createHistoryScenario(page =>
    pressButton(page, 'Clear history'),
  ),
};

function createPressScenario(...buttonNames: (string | RegExp)[]): Scenario {
  return {
    async prepare({ page, controls }) {
      await controls.updateSettings({ hasMailApp: false });
      for (const name of buttonNames) {
        await pressButton(page, name);
      }
    },
  };
}

const SETTINGS_SCENARIOS: Scenarios = {
  'settings-main': { isMainScreen: true },
  'settings-quality-sheet': createPressScenario(/^Video quality/),
  'settings-audio-sheet': createPressScenario(/^Audio format/),
  'settings-notifications-refused': {
    async prepare({ page, controls }) {
      await controls.updateSettings({ notificationAnswer: 'denied' });
      await page
        .getByRole('switch', { name: 'Notifications' })
        .click({ clickCount: 2, delay: 200 });
      await page.getByRole('button', { name: 'Open settings' }).waitFor();
    },
  },
  'settings-about': createPressScenario('About Amberclip'),
  'settings-licences': createPressScenario(
    'About Amberclip',
    'Open-source licences',
  ),
  'settings-licence-text': createPressScenario(
    'About Amberclip',
    'Open-source licences',
    /^FFmpeg/,
  ),
  'settings-no-mail-app': createPressScenario(
    'About Amberclip',
    'Contact support',
  ),
};

function assignTab(tab: Scenario['tab'], scenarios: Scenarios): Scenarios {
  return Object.fromEntries(
    Object.entries(scenarios).map(([name, scenario]) => [
      name,
      { ...scenario, tab },
    ]),
  );
}

export const TAB_SCENARIOS: Scenarios = {
  ...assignTab('Queue', QUEUE_SCENARIOS),
  ...assignTab('History', HISTORY_SCENARIOS),
  ...assignTab('Settings', SETTINGS_SCENARIOS),
};
