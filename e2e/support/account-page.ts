import type { Page } from '@playwright/test';

import { TEST_PASSWORD } from '../../server/test/test-accounts';
import { clickButton, fillFields } from './user-actions';

export async function submitCredentials(
  page: Page,
  email: string,
  buttonName = 'Sign in',
): Promise<void> {
  await fillFields(page, { Email: email, Password: TEST_PASSWORD });
  await clickButton(page, buttonName);
}
