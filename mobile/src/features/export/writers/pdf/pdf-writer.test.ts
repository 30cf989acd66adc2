import {
  buildEntry,
  buildFuelType,
  buildServiceRecord,
  buildVehicle,
} from '../../../../../test/builders';
import {
  buildReport,
  createReportContext,
  MARCH_ENTRIES,
} from '../../../../../test/fixtures/reports';
import { LANGUAGES } from '../../../../i18n/languages';
import { writePdf } from './pdf-writer';

async function exportDocument(seed, { settings, scope, regionCode } = {}) {
  return writePdf(await buildReport(seed, scope), createReportContext(settings, regionCode));
}

/** Returns the document's text, with a bar between the contents of its elements. */
async function exportText(seed, options) {
  const { html } = await exportDocument(seed, options);
  return html.replace(/(\s*<[^>]+>\s*)+/g, '|');
}

it.each([
  ['vehicle and period', 'Corolla|1 Mar 2027 to 31 Mar 2027'],
  ['odometer readings', 'Opening odometer|10,000\u00a0km|Closing odometer|11,000\u00a0km'],
  ['distance and its cost', 'Distance|1,000\u00a0km|Cost per 100 km|€12.50'],
  ['entries', '12 Mar 2027|Diesel|10,750\u00a0km|36.00 L|€1.25/L|€45.00'],
  ['totals by fuel type', 'Diesel|2|76.00 L|€95.00|E20|1|24.00 L|€30.00'],
  [
    'signature lines below the grand total',
    "Grand total|€125.00|Claimant's name|Signature|Date|Approved by|Signature|Date",
  ],
  ['page number', 'Page 1 of 1'],
])('prints the %s', async (_, expected) => {
  expect(await exportText({ entries: MARCH_ENTRIES })).toContain(expected);
});

it("uses the user's units and currency", async () => {
  const settings = { distanceUnit: 'mi', volumeUnit: 'galUS', currency: 'USD' };

  const text = await exportText({ entries: [buildEntry()] }, { settings, regionCode: 'US' });

  expect(text).toContain('Mar 10, 2027|95|6,462.3\u00a0mi|10.567 gal|$4.7318/gal|$50.00');
});

it('prints a dash for the cost per distance when the distance is 0', async () => {
  expect(await exportText({ entries: [buildEntry({ odometer: 10_000 })] })).toContain(
    'Cost per 100 km|—',
  );
});

it('prints included service records with their own total', async () => {
  const seed = { entries: MARCH_ENTRIES, serviceRecords: [buildServiceRecord()] };

  expect(await exportText(seed, { scope: { includesService: true } })).toContain(
    'Oil change|—|€120.00|Total|€120.00|Fuel and charging|€125.00|Service|€120.00|Grand total|€245.00',
  );
});

it('escapes markup in every text that a user can type', async () => {
  const text = '<b>"A" & B';
  const fuelType = buildFuelType({ name: text });
  const seed = {
    vehicles: [buildVehicle({ name: text })],
    fuelTypes: [fuelType],
    entries: [buildEntry({ fuelTypeId: fuelType.id, note: text })],
    serviceRecords: [buildServiceRecord({ title: text, note: text })],
  };

  const { html } = await exportDocument(seed, { scope: { includesService: true } });

  expect(html).not.toContain('<b>');
  expect(html).toContain('&lt;b&gt;&quot;A&quot; &amp; B');
});

it.each([
  ['US', 612, 792],
  ['MX', 612, 792],
  ['TH', 595, 842],
  [null, 595, 842],
])('prints region %s on %i by %i points', async (regionCode, width, height) => {
  const { page } = await exportDocument({ entries: MARCH_ENTRIES }, { regionCode });

  expect(page).toMatchObject({ width, height });
});

it.each(LANGUAGES)(
  'declares the language and direction of $englishName',
  async ({ code, direction }) => {
    const { html } = await exportDocument(
      { entries: MARCH_ENTRIES },
      { settings: { language: code } },
    );

    expect(html).toContain(`<html lang="${code}" dir="${direction}">`);
  },
);
