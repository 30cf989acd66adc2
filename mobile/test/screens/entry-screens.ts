import type { Entry } from '@tankwatt/contract';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { NO_HISTORY_FILTERS } from '../../src/data/history/history-filters';
import { getHistoryPage } from '../../src/data/history/history-repository';
import type { Database } from '../../src/platform/database';
import { fillFields } from './user-actions';

export async function submitEntryForm(textsByLabel: Record<string, string> = {}): Promise<void> {
  await fillFields(textsByLabel);
  await userEvent.press(await screen.findByRole('button', { name: /^Save/ }));
}

/** Completes a swipe. Jest has no layout to drag across; the Playwright flows do that. */
export async function swipeEntryRow(label: RegExp, direction: 'left' | 'right'): Promise<void> {
  const row = await screen.findByLabelText(label);
  await act(async () => fireEvent(row, 'swipeableWillOpen', direction));
}

/** Newest first. */
export function listStoredEntries(database: Database): Entry[] {
  return getHistoryPage(database, NO_HISTORY_FILTERS, null).items.map((item) => item.entry);
}
