import dayjs from 'dayjs';

import { getDemoAccount } from '../support/api';
import { captureScreen } from '../support/capture';
import { pressButton } from '../support/controls';
import { expect, openApp, test } from '../support/fixtures';

test('a month of wears', async ({ page }) => {
  await openApp(page, await getDemoAccount(), '/calendar');
  await pressButton(page, 'Previous month');
  await page.getByRole('radio', { name: /worn/ }).nth(8).click();
  await captureScreen(page, 'calendar');
});

test('planning', async ({ page }) => {
  const getDatePath = (dayCount: number): string =>
    `/calendar?date=${dayjs().add(dayCount, 'day').format('YYYY-MM-DD')}`;
  await openApp(page, await getDemoAccount(), getDatePath(1));
  await expect(page.getByText('Tap a suggestion to plan it')).toBeVisible();
  await captureScreen(page, 'calendar-suggestions');

  await page.goto(getDatePath(2));
  await page.getByRole('button', { name: 'From closet' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'calendar-plan');
});

test('an empty month', async ({ page, account }) => {
  await openApp(page, account, '/calendar');
  await expect(page.getByRole('button', { name: 'From closet' })).toBeVisible();
  await captureScreen(page, 'calendar-empty');

  await pressButton(page, 'From closet');
  await captureScreen(page, 'item-picker-empty');
});
