import { applyPickedDate, toPickerDate } from './entry-date';

const LOS_ANGELES_DATE_TIME = '2027-03-31T18:00:00-07:00';

describe('toPickerDate', () => {
  it('shows the time at the location of the entry', () => {
    expect(toPickerDate(LOS_ANGELES_DATE_TIME)).toEqual(new Date(2027, 2, 31, 18));
  });
});

describe('applyPickedDate', () => {
  it('keeps the offset of an entry from another time zone', () => {
    const dateTime = applyPickedDate(LOS_ANGELES_DATE_TIME, new Date(2027, 2, 30, 9));

    expect(dateTime).toBe('2027-03-30T09:00:00-07:00');
  });

  it("uses the device's offset for a local entry", () => {
    const dateTime = applyPickedDate('2027-03-31T18:00:00+00:00', new Date(2027, 2, 30, 9));

    expect(dateTime).toBe('2027-03-30T09:00:00Z');
  });
});
