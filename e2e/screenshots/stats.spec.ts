import type { Page } from '@playwright/test';

import { getDemoAccount } from '../support/api';
import { captureScreen } from '../support/capture';
import { createItem } from '../support/closetApi';
import { pressButton } from '../support/controls';
import { openApp, test } from '../support/fixtures';

async function scrollToSection(page: Page, name: string): Promise<void> {
  await page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

test('stats of the demo closet', async ({ page }) => {
  await openApp(page, await getDemoAccount(), '/stats');
  await page.getByText('of your closet worn').waitFor();
  await captureScreen(page, 'stats');

  for (const period of [90, 365]) {
    await page.getByRole('radio', { name: `${period} days` }).click();
    await scrollToSection(page, 'Wear frequency');
    await captureScreen(page, `stats-${period}-days`);
  }
  await scrollToSection(page, 'Categories');
  await captureScreen(page, 'stats-categories');
  await scrollToSection(page, 'Best cost per wear');
  await captureScreen(page, 'stats-cost-per-wear');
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
