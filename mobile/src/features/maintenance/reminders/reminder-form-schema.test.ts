import { VEHICLE_ID } from '../../../../test/builders';
import { createTestLocalization } from '../../../../test/localization';
import { createReminderFormSchema } from './reminder-form-schema';

const { t } = createTestLocalization();
const schema = createReminderFormSchema(t, 'km');
const values = {
  vehicleId: VEHICLE_ID,
  title: 'Oil change',
  mode: 'both',
  dueDate: '2027-06-01',
  dueOdometer: '25,000',
  repeatDays: '',
  repeatDistance: '10000',
  noticeDays: '0',
  noticeDistance: '500',
};

it('converts the typed text to stored values', () => {
  expect(schema.parse(values)).toEqual({
    ...values,
    dueOdometer: 25_000,
    repeatDays: null,
    repeatDistance: 10_000,
    noticeDays: 0,
    noticeDistance: 500,
  });
});

it.each([
  ['title', ' ', 'Fill this in'],
  ['dueDate', '', 'Fill this in'],
  ['dueOdometer', '', 'Fill this in'],
  ['dueOdometer', '10000001', 'This number is too large'],
  ['repeatDays', '0', 'Enter a number above 0'],
  ['repeatDays', '3651', 'This number is too large'],
  ['noticeDistance', '-5', 'Enter a number'],
])('rejects %s "%s" with "%s"', (name, text, message) => {
  const { error } = schema.safeParse({ ...values, [name]: text });

  expect(error?.issues).toMatchObject([{ path: [name], message }]);
});

it('ignores invalid odometer fields in date mode', () => {
  const fields = schema.parse({ ...values, mode: 'date', dueOdometer: 'x', noticeDistance: '' });

  expect(fields).toMatchObject({ dueOdometer: null, repeatDistance: null, noticeDistance: 500 });
});

it('ignores invalid date fields in odometer mode', () => {
  const fields = schema.parse({ ...values, mode: 'odometer', repeatDays: 'x', noticeDays: '' });

  expect(fields).toMatchObject({ dueDate: null, repeatDays: null, noticeDays: 3 });
});
