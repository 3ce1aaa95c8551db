import { defineConfig } from '@playwright/test';
import { BROWSER_CONFIG } from '../preview/testing/browserConfig';

export default defineConfig(BROWSER_CONFIG, {
  testDir: '.',
  outputDir: '../../.data/screenshot-failures',
  use: { deviceScaleFactor: 2, locale: 'en-GB' },
});
