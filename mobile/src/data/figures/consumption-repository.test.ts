import { buildDatedEntry, buildVehicle } from '../../../test/builders';
import { createTestDataContext } from '../../../test/test-database';
import { getEntryConsumptions } from './consumption-repository';

const FIRST_ENTRY = buildDatedEntry('2026-01-10', { odometer: 10_000 });
const LISTED_ENTRY = buildDatedEntry('2027-02-10', { odometer: 10_500, quantity: 30 });

async function getListedConsumption(otherEntries) {
  const entries = [FIRST_ENTRY, LISTED_ENTRY, ...otherEntries];
  const { database } = await createTestDataContext({ vehicles: [buildVehicle()], entries });
  return getEntryConsumptions(database, [LISTED_ENTRY]).get(LISTED_ENTRY.id).quantityPer100Km;
}

describe('getEntryConsumptions', () => {
  it('includes a partial entry that is not listed', async () => {
    const partialEntry = buildDatedEntry('2026-06-10', {
      odometer: 10_200,
      quantity: 10,
      full: false,
    });

    expect(await getListedConsumption([partialEntry])).toBe(8);
  });

  it('includes later top-ups that are not listed', async () => {
    const topUps = ['2027-02-20', '2027-03-20'].map((date) =>
      buildDatedEntry(date, { odometer: 10_500, quantity: 5 }),
    );

    expect(await getListedConsumption(topUps)).toBe(8);
  });

  it('skips a deleted full entry', async () => {
    const deletedEntry = buildDatedEntry('2026-06-10', { odometer: 10_200, deleted: true });

    expect(await getListedConsumption([deletedEntry])).toBe(6);
  });
});
