import { defineConfig } from '@playwright/test';
import { BROWSER_CONFIG } from './dev/preview/testing/browserConfig';

export default defineConfig(BROWSER_CONFIG, { testDir: 'test/e2e' });
