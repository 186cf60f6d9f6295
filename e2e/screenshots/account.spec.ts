import { randomUUID } from 'node:crypto';

import { enterMailedCode, signIn } from '../support/accountSteps';
import { createAccount, getDemoAccount } from '../support/api';
import { captureScreen } from '../support/capture';
import { fillField, pressButton } from '../support/controls';
import { API_URL } from '../support/environment';
import { expect, openApp, test } from '../support/fixtures';
import { setOffline } from '../support/network';

test('sign-in', async ({ page, account }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await captureScreen(page, 'sign-in');

  await signIn(page, account.email, 'not the password');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-error');

  await pressButton(page, 'Forgot password?');
  await enterMailedCode(page, account.email);
  await expect(page.getByText('Choose a new password')).toBeVisible();
  await captureScreen(page, 'reset-password');
});

test('sign-up', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Create account');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'sign-up-invalid');

  await fillField(page, 'Email', `${randomUUID().slice(0, 8)}@example.com`);
  await fillField(page, 'Password', 'a long password');
  await pressButton(page, 'Continue');
  await fillField(page, 'Six-digit code', '000000');
  await captureScreen(page, 'verify-email-error');
});

test('onboarding', async ({ page }) => {
  await openApp(page, await createAccount({ is_onboarded: false, has_city: false }));
  await fillField(page, 'Your name', 'Tester');
  await captureScreen(page, 'onboarding-name');

  await pressButton(page, 'Continue');
  await pressButton(page, 'Use my location');
  await captureScreen(page, 'onboarding-location-denied');

  await pressButton(page, 'Choose a city');
  await captureScreen(page, 'city-search-empty');

  await fillField(page, 'Search cities', 'sao');
  await captureScreen(page, 'city-search');

  await pressButton(page, /^São Paulo/);
  await pressButton(page, 'Continue');
  await captureScreen(page, 'onboarding-unit');

  await pressButton(page, 'Continue');
  await captureScreen(page, 'onboarding-body-photo');
});

test('settings', async ({ page }) => {
  await openApp(page, await getDemoAccount(), '/settings');
  await expect(page.getByText('Currency')).toBeVisible();
  await captureScreen(page, 'settings');
  await captureScreen(page, 'settings-scrolled', page.getByText('Privacy and data'));

  await pressButton(page, /^Currency/);
  await captureScreen(page, 'settings-currency');

  await pressButton(page, 'Close');
  await pressButton(page, /^Try-on photo/);
  await captureScreen(page, 'settings-body-photo');

  await pressButton(page, 'Close');
  await pressButton(page, 'Password');
  await captureScreen(page, 'change-password');

  await pressButton(page, 'Close');
  await pressButton(page, 'Data credits');
  await captureScreen(page, 'credits');
});

test('signing in offline', async ({ page, account }) => {
  await page.goto('/');
  await setOffline(page, true);
  await signIn(page, account.email, account.password);
  await page.getByText('Check your connection').waitFor();
  await captureScreen(page, 'sign-in-offline');
});

test('city search states', async ({ page, account }) => {
  await openApp(page, account, '/settings');
  await pressButton(page, /^City/);
  await fillField(page, 'Search cities', 'qqqq');
  await page.getByText('No city found').waitFor();
  await captureScreen(page, 'city-search-no-matches');

  await page.route(`${API_URL}/cities*`, () => {});
  await fillField(page, 'Search cities', 'paris');
  await captureScreen(page, 'city-search-loading');

  await setOffline(page, true);
  await fillField(page, 'Search cities', 'rome');
  await page.getByText('We couldn’t search cities').waitFor();
  await captureScreen(page, 'city-search-offline');
});

test('a long display name', async ({ page, account }) => {
  await openApp(page, account, '/profile');
  await pressButton(page, 'Settings');
  await pressButton(page, /^Name/);
  await fillField(page, 'Your name', 'A tester with a very long name');
  await captureScreen(page, 'edit-name');

  await pressButton(page, 'Save');
  await page.getByRole('switch', { name: 'Morning reminder' }).click();
  await captureScreen(page, 'settings-long-name');
  await pressButton(page, 'Back');
  await captureScreen(page, 'profile-long-name');
});
