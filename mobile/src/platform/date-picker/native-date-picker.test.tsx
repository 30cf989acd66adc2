import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { ServicesContext } from '../services';
import { androidDatePicker, iosDatePicker } from './native-date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_DATE = new Date('2027-03-05T09:41:00Z');
const PICKED_DATE_TIME = new Date('2027-03-05T18:30:00Z');

function renderPicker({ Picker }, mode) {
  const handlers = { onChange: jest.fn(), onDismiss: jest.fn() };
  render(
    <ServicesContext value={{ deviceLocale: { uses24HourClock: true } }}>
      <Picker mode={mode} value={new Date(0)} locale="de-DE" colorScheme="dark" {...handlers} />
    </ServicesContext>,
  );
  return handlers;
}

function getOpenDialog() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
}

describe('iOS', () => {
  it("shows an inline picker in the app's language and theme", () => {
    renderPicker(iosDatePicker, 'datetime');

    expect(screen.root.props).toMatchObject({
      mode: 'datetime',
      display: 'inline',
      locale: 'de-DE',
      themeVariant: 'dark',
    });
  });

  it('reports each change', () => {
    const { onChange } = renderPicker(iosDatePicker, 'date');

    fireEvent(screen.root, 'valueChange', {}, PICKED_DATE);

    expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
  });
});

describe('Android', () => {
  it('reports the confirmed date', () => {
    const { onChange } = renderPicker(androidDatePicker, 'date');

    getOpenDialog().onValueChange({}, PICKED_DATE);

    expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
  });

  it('opens the time dialog on the confirmed date', () => {
    renderPicker(androidDatePicker, 'datetime');

    getOpenDialog().onValueChange({}, PICKED_DATE);

    expect(getOpenDialog()).toMatchObject({ mode: 'time', value: PICKED_DATE, is24Hour: true });
  });

  it('reports a date and time once, after both dialogs', () => {
    const { onChange } = renderPicker(androidDatePicker, 'datetime');

    getOpenDialog().onValueChange({}, PICKED_DATE);
    getOpenDialog().onValueChange({}, PICKED_DATE_TIME);

    expect(onChange.mock.calls).toEqual([[PICKED_DATE_TIME]]);
  });

  it('changes nothing when the time dialog is cancelled', () => {
    const { onChange, onDismiss } = renderPicker(androidDatePicker, 'datetime');

    getOpenDialog().onValueChange({}, PICKED_DATE);
    getOpenDialog().onDismiss();

    expect(onChange).not.toHaveBeenCalled();
    expect(onDismiss).toHaveBeenCalled();
  });
});
