import { parseISO } from 'date-fns/parseISO';

import { getLocalDateTime, toRecordedDateTime } from '../dates';

/** Returns the date at which a picker in the device's time zone shows the recorded local time. */
export function toPickerDate(dateTime: string): Date {
  return parseISO(getLocalDateTime(dateTime));
}

/** An entry recorded in another time zone keeps its UTC offset; any other takes the device's. */
export function applyPickedDate(dateTime: string, pickedDate: Date): string {
  const pickedDateTime = toRecordedDateTime(pickedDate);
  const isInDeviceTimeZone = toPickerDate(dateTime).getTime() === Date.parse(dateTime);
  if (isInDeviceTimeZone) return pickedDateTime;
  const utcOffset = dateTime.slice(getLocalDateTime(dateTime).length);
  return getLocalDateTime(pickedDateTime) + utcOffset;
}
