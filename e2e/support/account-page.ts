import type { Page } from '@playwright/test';

import { TEST_PASSWORD } from '../../server/test/test-accounts';

export async function clickButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function submitCredentials(
  page: Page,
  email: string,
  buttonName = 'Sign in',
): Promise<void> {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', TEST_PASSWORD);
  await clickButton(page, buttonName);
}
