import { randomUUID } from 'node:crypto';

import logins from '../../dev/demo/logins.json';
import { getDemoAccount } from '../support/api';
import { captureScreen } from '../support/capture';
import { fillField, pressButton } from '../support/controls';
import { API_URL } from '../support/environment';
import { expect, openApp, test } from '../support/fixtures';
import { setOffline } from '../support/network';

test('feed and post', async ({ page }) => {
  await openApp(page, await getDemoAccount(), '/feed');
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await captureScreen(page, 'feed');

  await page.mouse.click(100, 300);
  await captureScreen(page, 'post');

  await pressButton(page, 'Report or hide');
  await pressButton(page, 'Report');
  await captureScreen(page, 'post-report');
});

test('new post', async ({ page }) => {
  await openApp(page, await getDemoAccount(), '/feed');
  await pressButton(page, 'New post');
  await captureScreen(page, 'post-outfit-picker');

  await pressButton(page, /\d items$/);
  await fillField(page, 'Caption', 'Layers for a cold commute');
  await captureScreen(page, 'post-form');
});

test('feed states', async ({ page, account }) => {
  await openApp(page, account, '/feed?styleTag=evening');
  await expect(page.getByText('No posts yet')).toBeVisible();
  await captureScreen(page, 'feed-empty');

  await page.route(`${API_URL}/posts*`, () => {});
  await page.reload();
  await captureScreen(page, 'feed-loading');

  await page.route(`${API_URL}/posts*`, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await captureScreen(page, 'feed-error');

  await setOffline(page, true);
  await captureScreen(page, 'feed-offline');
});

test('missing post', async ({ page, account }) => {
  await openApp(page, account, `/posts/${randomUUID()}`);
  await captureScreen(page, 'post-missing');
});

test('profile', async ({ page, account }) => {
  await openApp(page, await getDemoAccount(), '/profile');
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await captureScreen(page, 'profile');

  await openApp(page, account, '/profile');
  await captureScreen(page, 'profile-empty');
});

test('moderation', async ({ page }) => {
  await openApp(page, await getDemoAccount(logins.emails.moderator), '/profile');
  await pressButton(page, 'Moderation');
  await captureScreen(page, 'moderation');
});

test('a post that is loading or fails to load', async ({ page, account }) => {
  await page.route(`${API_URL}/posts/*`, () => {});
  await openApp(page, account, `/posts/${randomUUID()}`);
  await page.getByRole('heading', { name: 'Post' }).waitFor();
  await captureScreen(page, 'post-loading');

  await setOffline(page, true);
  await page.reload();
  await page.getByText('We couldn’t load this post').waitFor();
  await captureScreen(page, 'post-offline');
});

test('profile states', async ({ page, account }) => {
  await page.route(`${API_URL}/profile/posts*`, () => {});
  await openApp(page, account, '/profile');
  await page.getByRole('radio', { name: 'Saved' }).waitFor();
  await captureScreen(page, 'profile-loading');

  await page.getByRole('radio', { name: 'Saved' }).click();
  await page.getByText('Posts you save appear here').waitFor();
  await captureScreen(page, 'profile-saved-empty');

  await setOffline(page, true);
  await captureScreen(page, 'profile-offline');
});

test('posting without an outfit', async ({ page, account }) => {
  await openApp(page, account, '/feed');
  await pressButton(page, 'New post');
  await captureScreen(page, 'post-outfit-picker-empty');

  await pressButton(page, 'Create an outfit');
  await expect(page.getByText('Add some clothes first')).toBeVisible();
});

test('moderation states', async ({ page }) => {
  const queuePattern = `${API_URL}/moderation/posts*`;
  await page.route(queuePattern, () => {});
  await openApp(page, await getDemoAccount(logins.emails.moderator), '/profile');
  await pressButton(page, 'Moderation');
  await captureScreen(page, 'moderation-loading');

  await page.route(queuePattern, (route) => route.fulfill({ status: 500 }));
  await page.goto('/profile');
  await pressButton(page, 'Moderation');
  await page.getByText('We couldn’t load the queue').waitFor();
  await captureScreen(page, 'moderation-error');

  await page.route(queuePattern, (route) =>
    route.fulfill({ json: { items: [], next_cursor: null } }),
  );
  await pressButton(page, 'Retry');
  await page.getByText('Nothing to review').waitFor();
  await captureScreen(page, 'moderation-empty');
});
