import { screen, userEvent } from '@testing-library/react-native';

/** Waits until the button is enabled. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Replaces the text of each field and leaves it. */
export async function fillFields(textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await userEvent.paste(await screen.findByLabelText(label), text);
  }
}
