import dayjs from 'dayjs';

import { callApi } from '../support/api';
import { BASIC_CLOSET, createItems, getServerCloset } from '../support/closetApi';
import { pressButton } from '../support/controls';
import { expect, openApp, test } from '../support/fixtures';
import { setOffline } from '../support/network';
import { getOutfitPages } from '../support/todaySteps';

test('an offline cold start shows aged weather and outfits, and a wear syncs later', async ({
  page,
  account,
}) => {
  await createItems(account, BASIC_CLOSET);
  await openApp(page, account);
  await expect(getOutfitPages(page)).toHaveCount(1);
  await expect
    .poll(() => page.evaluate(async () => (await (await caches.open('documents')).keys()).length))
    .toBe(3);

  await setOffline(page, true);
  await page.clock.install({ time: dayjs().add(125, 'minute').toDate() });
  await page.reload();

  await expect(page.getByText('Offline · updated 2 hours ago')).toBeVisible();
  await expect
    .poll(() =>
      getOutfitPages(page)
        .locator('img')
        .evaluateAll(
          (images: HTMLImageElement[]) => images.filter((image) => image.naturalWidth > 0).length,
        ),
    )
    .toBe(3);
  await pressButton(page, 'Wear this');
  await setOffline(page, false);
  await expect.poll(async () => (await getServerCloset(account)).wear_logs.length).toBe(1);
});

test('2 °C shows as 36° in Fahrenheit, also after an offline restart', async ({
  page,
  account,
}) => {
  await callApi('PATCH', '/profile', { account, body: { temp_unit: 'F' } });
  await openApp(page, account);
  await expect(page.getByText('Light rain, feels like 36°')).toBeVisible();

  await setOffline(page, true);
  await page.reload();

  await expect(page.getByText('Light rain, feels like 36°')).toBeVisible();
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a wear at 19:30 is logged on the local date', async ({ page, account }) => {
    await createItems(account, BASIC_CLOSET);
    await page.clock.install({ time: new Date('2026-03-10T19:30:00-07:00') });
    await openApp(page, account);

    await pressButton(page, 'Wear this');

    await expect
      .poll(async () => (await getServerCloset(account)).wear_logs)
      .toMatchObject([{ worn_on: '2026-03-10', temp_c: 3 }]);
  });

  test('Today moves to the new date at midnight', async ({ page, account }) => {
    await createItems(account, BASIC_CLOSET);
    await page.clock.install({ time: new Date('2026-03-10T23:50:00-07:00') });
    await openApp(page, account);
    await pressButton(page, 'Wear this');
    await expect(page.getByText('You’re wearing')).toBeVisible();

    await page.clock.fastForward('11:00');

    await expect(page.getByText('Wed 11 Mar · London')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Wear this' })).toBeVisible();
  });
});
