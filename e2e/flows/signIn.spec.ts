import { randomUUID } from 'node:crypto';

import {
  completeOnboarding,
  enterMailedCode,
  expectSignedIn,
  signIn,
  submitSignUp,
} from '../support/accountSteps';
import { callApi, createAccount, readLatestMail } from '../support/api';
import { fillField, pressButton } from '../support/controls';
import { expect, openApp, test } from '../support/fixtures';
import { setOffline } from '../support/network';

test('a sign-up confirmed by its link keeps the chosen password', async ({ page }) => {
  const email = `${randomUUID()}@example.com`;
  await page.goto('/');
  await submitSignUp(page, email, 'a long password');

  await page.goto(`/sign-in?token=${(await readLatestMail(email)).token}`);
  await expect(page.getByText('What should we call you?')).toBeVisible();

  const body = { email, password: 'a long password' };
  expect((await callApi('POST', '/auth/sign-in', { body })).profile.email).toBe(email);
});

test('an address with spaces and capitals signs in', async ({ page, account }) => {
  await page.goto('/');

  await signIn(page, ` ${account.email.toUpperCase()} `, account.password);

  await expectSignedIn(page);
});

test('a wrong password shows "Wrong email or password"', async ({ page, account }) => {
  await page.goto('/');

  await signIn(page, account.email, 'not the password');

  await expect(page.getByRole('alert')).toHaveText('Wrong email or password');
});

test('signing in offline shows "Check your connection"', async ({ page, account }) => {
  await page.goto('/');
  await setOffline(page, true);

  await signIn(page, account.email, account.password);

  await expect(page.getByRole('alert')).toHaveText('Check your connection');
});

test('a mailed code signs in, and the session survives a restart', async ({ page, account }) => {
  await page.goto('/');
  await fillField(page, 'Email', account.email);
  await pressButton(page, 'Email me a link');
  await enterMailedCode(page, account.email);
  await expectSignedIn(page);

  await page.reload();

  await expectSignedIn(page);
});

test('a mailed code resets a forgotten password', async ({ page, account }) => {
  await page.goto('/');
  await fillField(page, 'Email', account.email);
  await pressButton(page, 'Forgot password?');
  await enterMailedCode(page, account.email);

  await fillField(page, 'New password', 'my new password');
  await pressButton(page, 'Save password');
  await expectSignedIn(page);

  const body = { email: account.email, password: 'my new password' };
  expect((await callApi('POST', '/auth/sign-in', { body })).profile.id).toBe(account.profile.id);
});

test('an expired session returns to sign-in with the address filled', async ({ page, account }) => {
  await callApi('POST', '/dev/sessions/expire', { body: { email: account.email } });

  await openApp(page, account);

  await expect(page.getByLabel('Email', { exact: true })).toHaveValue(account.email);
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US', timezoneId: 'America/Chicago' });

  test('onboarding saves the name, the city and the locale defaults', async ({ page }) => {
    const account = await createAccount({ is_onboarded: false, has_city: false });
    await openApp(page, account);

    await completeOnboarding(page);

    expect(await callApi('GET', '/profile', { account })).toMatchObject({
      display_name: 'Tester',
      city_name: 'London',
      temp_unit: 'F',
      time_zone: 'America/Chicago',
    });
  });
});
