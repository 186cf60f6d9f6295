import { getDemoAccount } from '../support/api';
import { captureScreen } from '../support/capture';
import { createItem } from '../support/closetApi';
import { getControl, pressButton } from '../support/controls';
import { openApp, test } from '../support/fixtures';

test('stats of the demo closet', async ({ page }) => {
  await openApp(page, await getDemoAccount(), '/stats');
  await page.getByText('of your closet worn').waitFor();
  await captureScreen(page, 'stats');

  for (const period of [90, 365]) {
    await page.getByRole('radio', { name: `${period} days` }).click();
    await captureScreen(
      page,
      `stats-${period}-days`,
      getControl(page, 'heading', 'Wear frequency'),
    );
  }
  await captureScreen(page, 'stats-categories', getControl(page, 'heading', 'Categories'));
  await captureScreen(
    page,
    'stats-cost-per-wear',
    getControl(page, 'heading', 'Best cost per wear'),
  );
  await pressButton(page, 'Review');
  await captureScreen(page, 'stats-unworn');
});

test('stats of a new closet', async ({ page, account }) => {
  await openApp(page, account, '/stats');
  await page.getByText('No stats yet').waitFor();
  await captureScreen(page, 'stats-empty');

  await createItem(account);
  await page.reload();
  await page.getByText('of your closet worn').waitFor();
  await captureScreen(page, 'stats-no-wears');
});
