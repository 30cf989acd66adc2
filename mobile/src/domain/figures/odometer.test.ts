import { calculateDrivingPace } from './odometer';

const buildReading = (date, odometerKm) => ({ date, odometerKm });

describe('calculateDrivingPace', () => {
  it('divides the distance by the days between the first and the last reading', () => {
    const readings = [
      buildReading('2027-03-01', 10_400),
      buildReading('2027-03-02', 10_800),
      buildReading('2027-03-11', 10_900),
    ];

    expect(calculateDrivingPace(readings)).toBe(50);
  });

  it.each([
    ['no reading', []],
    [
      'readings of one date',
      [buildReading('2027-03-01', 10_400), buildReading('2027-03-01', 10_900)],
    ],
    [
      'an unchanged odometer',
      [buildReading('2027-03-01', 10_400), buildReading('2027-03-11', 10_400)],
    ],
  ])('returns null for %s', (_, readings) => {
    expect(calculateDrivingPace(readings)).toBeNull();
  });
});
