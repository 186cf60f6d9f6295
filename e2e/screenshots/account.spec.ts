import { randomUUID } from 'node:crypto';

import { enterMailedCode, signIn } from '../support/accountSteps';
import { createAccount, getDemoAccount } from '../support/api';
import { captureScreen } from '../support/capture';
import { fillField, pressButton } from '../support/controls';
import { expect, openApp, test } from '../support/fixtures';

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
