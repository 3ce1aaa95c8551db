import type { Page } from '@playwright/test';
import type { RemoteControls } from '../preview/testing/fixtures';
import type { SampleServer } from '../samples/serverTypes';
import type { QueueFixture } from './jobFixtures';

export interface ScenarioContext {
  page: Page;
  controls: RemoteControls;
  sampleServer: SampleServer;
}

export interface Scenario {
  fixture?: QueueFixture | (() => QueueFixture);
  tab?: 'Queue' | 'History' | 'Settings';
  /** Also captured on a small phone, in landscape and on a tablet. */
  isMainScreen?: boolean;
  /** Brings the app into the state to capture. */
  prepare?(context: ScenarioContext): Promise<unknown>;
}

export type Scenarios = Record<string, Scenario>;

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}
