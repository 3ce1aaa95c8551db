import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  test as baseTest,
  expect,
  type Browser,
  type Frame,
  type Page,
} from '@playwright/test';
import type { DeviceCommands } from '../controls';
import { APP_PAGE_PATH } from '../protocol';
import { startFrontend, type Frontend } from '../server/frontend';
import {
  startPreviewServer,
  type PreviewServer,
} from '../server/previewServer';

const FIRST_BUILD_TIMEOUT_MS = 300_000;

export type RemoteControls = {
  [Name in keyof DeviceCommands]: (
    ...parameters: Parameters<DeviceCommands[Name]>
  ) => Promise<Awaited<ReturnType<DeviceCommands[Name]>>>;
};

interface TestFixtures {
  /** A server with empty data and its own sample server, to which every host is routed. */
  previewServer: PreviewServer;
  /** The page, with the app alone in it. For the phone frame and the dev panel, open `/` in `page`. */
  app: Page;
  /** Drives the app page, whether it is open alone or in the phone frame. */
  controls: RemoteControls;
  /** Console errors, console warnings and uncaught exceptions. Any entry fails the test. */
  consoleProblems: string[];
}

async function waitForApp(frame: Frame): Promise<void> {
  await frame.waitForFunction(() => window.previewControls !== undefined);
}

function createRemoteControls(page: Page): RemoteControls {
  function bindCommand<Name extends keyof DeviceCommands>(
    name: Name,
  ): RemoteControls[Name] {
    async function runCommand(...parameters: unknown[]): Promise<unknown> {
      const findAppFrame = (): Frame | null =>
        page.frame({ url: url => url.pathname.endsWith(APP_PAGE_PATH) });
      await expect
        .poll(findAppFrame, 'The app page must be open.')
        .not.toBeNull();
      const frame = findAppFrame()!;
      await waitForApp(frame);
      return frame.evaluate(
        call =>
          Reflect.apply(
            window.previewControls![call.name],
            null,
            call.parameters,
          ),
        { name: name as keyof DeviceCommands, parameters },
      );
    }
    return runCommand as RemoteControls[Name];
  }

  return {
    getState: bindCommand('getState'),
    updateSettings: bindCommand('updateSettings'),
    setClipboardText: bindCommand('setClipboardText'),
    shareText: bindCommand('shareText'),
    pressAlert: bindCommand('pressAlert'),
    sendQueueCommand: bindCommand('sendQueueCommand'),
    deleteGalleryFile: bindCommand('deleteGalleryFile'),
  };
}

async function withPreviewServer(
  frontend: Frontend,
  runWithServer: (server: PreviewServer) => Promise<void>,
): Promise<void> {
  const dataDirectory = await mkdtemp(join(tmpdir(), 'amberclip-preview-'));
  const server = await startPreviewServer({
    frontend,
    port: 0,
    dataDirectory,
    routesAllHosts: true,
  });
  try {
    await runWithServer(server);
  } finally {
    await server.close();
    await rm(dataDirectory, { recursive: true });
  }
}

/** Vite compiles on the first request, which must not count against a test's timeout. */
async function compileApp(frontend: Frontend, browser: Browser): Promise<void> {
  await withPreviewServer(frontend, async server => {
    const page = await browser.newPage();
    await page.goto(server.originUrl + APP_PAGE_PATH, {
      timeout: FIRST_BUILD_TIMEOUT_MS,
    });
    await page.close();
  });
}

export const test = baseTest.extend<TestFixtures, { frontend: Frontend }>({
  frontend: [
    async ({ browser }, provide) => {
      const frontend = await startFrontend({ watchesFiles: false });
      await compileApp(frontend, browser);
      await provide(frontend);
      await frontend.close();
    },
    { scope: 'worker', timeout: FIRST_BUILD_TIMEOUT_MS },
  ],

  previewServer: ({ frontend }, provide) =>
    withPreviewServer(frontend, provide),

  baseURL: ({ previewServer }, provide) => provide(previewServer.originUrl),

  app: async ({ page }, provide) => {
    await page.goto(APP_PAGE_PATH);
    await waitForApp(page.mainFrame());
    await provide(page);
  },

  controls: ({ page }, provide) => provide(createRemoteControls(page)),

  consoleProblems: [
    async ({ page }, provide) => {
      const problems: string[] = [];
      page.on('pageerror', error =>
        problems.push(error.stack ?? error.message),
      );
      page.on('console', message => {
        if (['error', 'warning'].includes(message.type())) {
          problems.push(`${message.text()} (${message.location().url})`);
        }
      });
      await provide(problems);
      expect(problems, 'The console must have no errors or warnings.').toEqual(
        [],
      );
    },
    { auto: true },
  ],
});
