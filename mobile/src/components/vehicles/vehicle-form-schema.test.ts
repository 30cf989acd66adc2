import { createTestLocalization } from '../../../test/localization';
import { createVehicleFormSchema } from './vehicle-form-schema';

const VALID_VALUES = {
  name: 'Deepal',
  kind: 'reev',
  startOdometer: '10,000',
  startEvOdometer: '',
  defaultFuelTypeId: null,
};
const FIRST_READINGS = { odometer: { readingKm: 10_400, date: '2027-03-10' }, evOdometer: null };

function parseValues(values: object, distanceUnit: 'km' | 'mi' = 'km') {
  const { t, formatter } = createTestLocalization({ distanceUnit });
  const schema = createVehicleFormSchema({
    t,
    formatter,
    distanceUnit,
    firstReadings: FIRST_READINGS,
  });
  return schema.safeParse({ ...VALID_VALUES, ...values });
}

it('stores a start odometer typed in miles as kilometres', () => {
  expect(parseValues({ startOdometer: '100' }, 'mi').data?.startOdometer).toBeCloseTo(160.9344, 9);
});

it.each([
  ['name', '  ', 'Fill this in'],
  ['startOdometer', '', 'Fill this in'],
  ['startEvOdometer', '10,001', "Can't be more than the odometer"],
  [
    'startOdometer',
    '10,401',
    'Odometer out of order. The entry on 10 Mar 2027 shows 10,400\u00a0km.',
  ],
])('rejects %s "%s"', (fieldName, text, message) => {
  expect(parseValues({ [fieldName]: text }).error?.issues).toMatchObject([
    { path: [fieldName], message },
  ]);
});

it('accepts a start odometer that equals the first reading once rounded to miles', () => {
  expect(parseValues({ startOdometer: '6,462.3' }, 'mi').success).toBe(true);
});
