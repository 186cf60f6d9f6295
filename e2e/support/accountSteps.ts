import type { Page } from '@playwright/test';

import { readLatestMail } from './api';
import { fillField, pressButton } from './controls';
import { expect } from './fixtures';

export async function signIn(page: Page, email: string, password: string): Promise<void> {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

export async function submitSignUp(page: Page, email: string, password: string): Promise<void> {
  await pressButton(page, 'Create account');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Continue');
  await expect(page.getByText('Check your email')).toBeVisible();
}

export async function enterMailedCode(page: Page, email: string): Promise<void> {
  await expect(page.getByText('Check your email')).toBeVisible();
  await fillField(page, 'Six-digit code', (await readLatestMail(email)).code);
}

/** Completes onboarding with London as the city and no body photo. */
export async function completeOnboarding(page: Page): Promise<void> {
  await fillField(page, 'Your name', 'Tester');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Choose a city');
  await fillField(page, 'Search cities', 'london');
  await pressButton(page, /^London, .*United Kingdom/);
  await expect(page.getByRole('button', { name: 'London, Change' })).toBeVisible();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Finish without a photo');
  await expectSignedIn(page);
}

export async function expectSignedIn(page: Page): Promise<void> {
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
}
