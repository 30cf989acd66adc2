import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type { DatePicker } from '../../src/platform/date-picker/date-picker';

export const fakeDatePicker: DatePicker = {
  presentation: 'dialog',
  Picker: (props) => <View testID="date-picker" {...props} />,
};

/** Confirms the open date dialog. `value` is an ISO date or timestamp. */
export async function pickDate(value: string) {
  const picker = await screen.findByTestId('date-picker', { includeHiddenElements: true });
  await act(async () => picker.props.onChange(new Date(value)));
}
