import { SAMPLE_LINKS } from '../samples/sampleLinks';
import { HISTORY } from './jobFixtures';
import { pressButton, type Scenario, type Scenarios } from './scenario';

const FAILING_SAMPLES = [
  'noVideoPage',
  'loginPage',
  'encryptedHls',
  'liveHls',
  'blockedHost',
  'serverError',
] as const;
const FAULTY_URL = 'https://films.example/watch/another-clip';
const SEVERAL_LINKS = (
  ['hlsPage', 'jsonLdPage', 'loginPage', 'directMp3', 'openGraphPage'] as const
)
  .map(name => SAMPLE_LINKS[name].url)
  .join('\n');

function createTypingScenario(text: string): Scenario {
  return { prepare: ({ page }) => page.getByLabel('Video link').fill(text) };
}

function createErrorScenario(
  url: string,
  setUp?: Scenario['prepare'],
): Scenario {
  return {
    async prepare(context) {
      await setUp?.(context);
      await context.controls.shareText(url);
      await context.page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  };
}

export const ADD_SCENARIOS: Scenarios = {
  'add-first-run': {},
  'add-recently-saved': { fixture: HISTORY, isMainScreen: true },
  'add-valid-link': createTypingScenario(SAMPLE_LINKS.hlsPage.url),
  'add-invalid-link': createTypingScenario('ftp://x'),
  'add-several-links': createTypingScenario(SEVERAL_LINKS),
  'add-shared-and-looking-up': {
    async prepare({ controls, sampleServer }) {
      sampleServer.setNetwork({ roundTripMs: 4000 });
      await controls.shareText(`Look at this: ${SAMPLE_LINKS.hlsPage.url}`);
    },
  },
  ...Object.fromEntries(
    FAILING_SAMPLES.map(name => [
      `add-error-${name}`,
      createErrorScenario(SAMPLE_LINKS[name].url),
    ]),
  ),
  'add-error-missing': createErrorScenario(FAULTY_URL),
  'add-error-tooLarge': createErrorScenario(
    FAULTY_URL,
    async ({ sampleServer }) =>
      sampleServer.addResource(FAULTY_URL, {
        contentType: 'text/html',
        content: '<p>'.repeat(2_000_000),
      }),
  ),
  'add-error-timeout': createErrorScenario(
    SAMPLE_LINKS.hlsPage.url,
    async ({ sampleServer }) =>
      sampleServer.setFault(SAMPLE_LINKS.hlsPage.url, { stallAfterBytes: 0 }),
  ),
  'add-offline': {
    prepare: ({ controls }) =>
      controls.updateSettings({ connection: 'offline' }),
  },
  'add-no-link-found': {
    prepare: ({ controls }) => controls.shareText('See you at eight'),
  },
  'links-ready': {
    isMainScreen: true,
    async prepare({ page, controls }) {
      await controls.shareText(SEVERAL_LINKS);
      await page.getByRole('button', { name: 'Download 4 clips' }).waitFor();
    },
  },
  'links-looking-up': {
    async prepare({ page, sampleServer }) {
      sampleServer.setFault(SAMPLE_LINKS.jsonLdPage.url, {
        stallAfterBytes: 0,
      });
      await page.getByLabel('Video link').fill(SEVERAL_LINKS);
      await pressButton(page, 'Look up link');
      await page.getByText('3 of 5 ready').waitFor();
    },
  },
};
