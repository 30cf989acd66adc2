import { parseISO } from 'date-fns/parseISO';

import { toRecordedDateTime } from '../dates';

const LOCAL_FIELDS_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

/** Returns the date at which a picker in the device's time zone shows the recorded local time. */
export function toPickerDate(dateTime: string): Date {
  return parseISO(dateTime.slice(0, LOCAL_FIELDS_LENGTH));
}

/** An entry recorded in another time zone keeps its UTC offset; any other takes the device's. */
export function applyPickedDate(dateTime: string, pickedDate: Date): string {
  const pickedDateTime = toRecordedDateTime(pickedDate);
  const isInDeviceTimeZone = toPickerDate(dateTime).getTime() === Date.parse(dateTime);
  if (isInDeviceTimeZone) return pickedDateTime;
  return pickedDateTime.slice(0, LOCAL_FIELDS_LENGTH) + dateTime.slice(LOCAL_FIELDS_LENGTH);
}
