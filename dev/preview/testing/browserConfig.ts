import { defineConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map(name => which.sync(name, { nothrow: true })).find(
      Boolean,
    );
  if (!path) {
    throw new Error(
      `None of ${CHROMIUM_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return path;
}

/** The Playwright settings that the end-to-end tests and the screenshot capture share. */
export const BROWSER_CONFIG = defineConfig({
  // Each worker runs its own Vite, and workers would race to fill one dependency cache.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--no-first-run',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--no-proxy-server',
        // No host resolves, so no request of the browser leaves loopback.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
});
