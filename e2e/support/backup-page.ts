import type { Page } from '@playwright/test';

export async function chooseBackupFile(page: Page, content: string): Promise<void> {
  const fileChooserEvent = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Restore from a file' }).click();
  const fileChooser = await fileChooserEvent;
  await fileChooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(content),
  });
}
