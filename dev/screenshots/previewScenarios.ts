import type { Page } from '@playwright/test';
import { SAMPLE_LINKS } from '../samples/sampleLinks';
import { HISTORY } from './jobFixtures';
import {
  pressButton,
  type Scenario,
  type ScenarioContext,
  type Scenarios,
} from './scenario';

type SampleName = keyof typeof SAMPLE_LINKS;

async function openPreview(
  { page, controls }: ScenarioContext,
  sampleName: SampleName,
): Promise<void> {
  await controls.shareText(SAMPLE_LINKS[sampleName].url);
  await page.getByRole('button', { name: /^(Download|Try again)/ }).waitFor();
}

function createPreviewScenario(
  sampleName: SampleName,
  interact?: (page: Page) => Promise<unknown>,
): Scenario {
  return {
    async prepare(context) {
      await openPreview(context, sampleName);
      await interact?.(context.page);
    },
  };
}

async function trimClip(page: Page, endText: string): Promise<void> {
  await pressButton(page, 'Trim');
  await page.getByRole('textbox', { name: 'Start' }).fill('0:02');
  await page.getByRole('textbox', { name: 'End' }).fill(endText);
}

export const PREVIEW_SCENARIOS: Scenarios = {
  'preview-many-options': {
    ...createPreviewScenario('hlsPage', page =>
      page.getByRole('checkbox').click(),
    ),
    isMainScreen: true,
  },
  'preview-playing': createPreviewScenario('openGraphPage', page =>
    pressButton(page, 'Play preview'),
  ),
  'preview-player-failed': {
    async prepare(context) {
      await context.page.route('**/sample-hosts/**/*.mp4', route =>
        route.fulfill({ body: 'Not a video' }),
      );
      await openPreview(context, 'openGraphPage');
    },
  },
  'preview-no-thumbnail': createPreviewScenario('directWebm'),
  'preview-portrait': createPreviewScenario('portraitClip'),
  'preview-audio-only': createPreviewScenario('directMp3'),
  'preview-one-option': createPreviewScenario('silentClip'),
  'preview-unknown-size': {
    async prepare(context) {
      context.sampleServer.setFault(SAMPLE_LINKS.largeFile.url, {
        ignoresRange: true,
        omitsContentLength: true,
      });
      await openPreview(context, 'largeFile');
    },
  },
  'preview-long-title': createPreviewScenario('longTitlePage'),
  'preview-right-to-left': createPreviewScenario('rightToLeftPage'),
  'preview-languages': createPreviewScenario('hlsLanguages', page =>
    page.getByRole('radio').last().click(),
  ),
  'preview-rights-prompt': createPreviewScenario('jsonLdPage', page =>
    pressButton(page, /^Download/),
  ),
  'preview-duplicate': {
    ...createPreviewScenario('openGraphPage', async page => {
      await page.getByRole('checkbox').click();
      await pressButton(page, /^Download/);
    }),
    fixture: HISTORY,
  },
  'preview-rename': createPreviewScenario('hlsPage', page =>
    pressButton(page, 'Rename'),
  ),
  'preview-trim': {
    ...createPreviewScenario('openGraphPage', page => trimClip(page, '0:06')),
    isMainScreen: true,
  },
  'preview-trim-invalid': createPreviewScenario('openGraphPage', page =>
    trimClip(page, '9:00'),
  ),
  'preview-trimmed': createPreviewScenario('openGraphPage', async page => {
    await trimClip(page, '0:06');
    await pressButton(page, 'Done');
  }),
  'app-error-boundary': {
    ...createPreviewScenario('directMp4'),
    fixture: { jobs: [], hasCrashingPlayer: true },
  },
};
