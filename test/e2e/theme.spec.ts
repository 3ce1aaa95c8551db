import { expect } from '@playwright/test';
import { test } from '../../dev/preview/testing/fixtures';
import { COLORS } from '../../src/theme/colors';

test.use({ colorScheme: 'dark' });

function expectScheme(app, scheme) {
  const channels = [...Buffer.from(COLORS[scheme].text.slice(1), 'hex')];
  return expect(app.getByRole('heading').first()).toHaveCSS(
    'color',
    `rgb(${channels.join(', ')})`,
  );
}

test('the System theme follows the device', async ({ app }) => {
  await expectScheme(app, 'dark');

  await app.emulateMedia({ colorScheme: 'light' });

  await expectScheme(app, 'light');
});

test('the Light theme overrides a dark device, also after a reload', async ({
  app,
}) => {
  await app.getByRole('tab', { name: 'Settings' }).tap();

  await app.getByRole('radio', { name: 'Light' }).tap();

  await expectScheme(app, 'light');
  await app.reload();
  await expectScheme(app, 'light');
});
