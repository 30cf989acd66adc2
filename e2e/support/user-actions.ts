import type { Locator, Page } from '@playwright/test';

export async function clickButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function fillFields(page: Page, textsByLabel: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

/** Clicks `button` and answers the file chooser that it opens. */
export async function chooseFile(
  button: Locator,
  name: string,
  content: string | Buffer,
): Promise<void> {
  const fileChooserEvent = button.page().waitForEvent('filechooser');
  await button.click();
  const fileChooser = await fileChooserEvent;
  await fileChooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}
