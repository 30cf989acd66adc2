import type { Page } from '@playwright/test';

import { chooseFile } from './user-actions';

export async function chooseBackupFile(page: Page, content: string): Promise<void> {
  await chooseFile(
    page.getByRole('button', { name: 'Restore from a file' }),
    'backup.json',
    content,
  );
}
