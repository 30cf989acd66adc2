import type { Page } from '@playwright/test';
import type { Entry, Settings } from '@tankwatt/contract';

import type { Report } from '../../mobile/src/data/reports/reports-repository';
import { addDaysToDate } from '../../mobile/src/domain/dates';
import { calculateTotalCost } from '../../mobile/src/domain/money';
import { writePdf } from '../../mobile/src/features/export/writers/pdf/pdf-writer';
import {
  buildCharge,
  buildEntry,
  buildFuelType,
  buildServiceRecord,
  buildVehicle,
} from '../../mobile/test/builders';
import {
  buildReport,
  createReportContext,
  SPECIAL_NOTES,
} from '../../mobile/test/fixtures/reports';

interface LongReportOptions {
  entryCount?: number;
  vehicleName?: string;
  chargerName?: string;
  /** Multiplies every price. */
  priceScale?: number;
  getNote?: (index: number) => string;
}

const YEAR_2026 = { startDate: '2026-01-01', endDate: '2026-12-31' };
const SAMPLE_NOTES = ['Client visit in Rotterdam', ...SPECIAL_NOTES];

function getSampleNote(index: number): string {
  return index % 5 === 2 ? (SAMPLE_NOTES[index % SAMPLE_NOTES.length] ?? '') : '';
}

/** A REEV with one entry a day from January 2026, and two service records. */
export function buildLongReport({
  entryCount = 300,
  vehicleName = 'Van 1/2',
  chargerName = 'Home charging',
  priceScale = 1,
  getNote = getSampleNote,
}: LongReportOptions = {}): Promise<Report> {
  const charger = buildFuelType({ name: chargerName, energy: 'electric' });
  const entries = Array.from({ length: entryCount }, (_, index): Entry => {
    const isFuel = index % 6 === 0;
    const quantity = 18 + ((index * 37) % 200) / 10;
    const unitPrice = (isFuel ? 1.769 : 0.28) * priceScale;
    const fields = {
      dateTime: `${addDaysToDate(YEAR_2026.startDate, index)}T18:00:00+01:00`,
      odometer: 10_000 + (index + 1) * 164,
      evOdometer: 4_000 + (index + 1) * 121,
      quantity,
      unitPrice,
      totalCost: calculateTotalCost(quantity, unitPrice, 'EUR'),
      note: getNote(index),
    };
    return isFuel ? buildEntry(fields) : buildCharge({ ...fields, fuelTypeId: charger.id });
  });
  const serviceRecords = [
    buildServiceRecord({
      date: '2026-04-14',
      odometer: 27_000,
      cost: 189 * priceScale,
      note: 'Invoice 2041',
    }),
    buildServiceRecord({ date: '2026-10-20', title: 'Winter tyres', cost: null }),
  ];
  const vehicles = [buildVehicle({ name: vehicleName, kind: 'reev', startEvOdometer: 4_000 })];
  return buildReport(
    { vehicles, fuelTypes: [charger], entries, serviceRecords },
    { range: YEAR_2026, includesService: true },
  );
}

/** Has names and notes of the maximum length, and amounts in the millions. */
export function buildOversizedReport(): Promise<Report> {
  const notes = [
    'WAREHOUSE MEETING ',
    '高速道路で充電しました。',
    'ग्राहक से मुलाक़ात ',
    '⛽🚗',
    'Toll receipt, northbound\n',
  ];
  return buildLongReport({
    entryCount: 40,
    vehicleName: 'Volkswagen Multivan eHybrid Long Edition',
    chargerName: 'Motorway fastcharger',
    priceScale: 100_000,
    getNote: (index) => ''.padEnd(198, notes[index % notes.length]),
  });
}

/** Leaves the report's document open in `page`. */
export async function printReport(
  page: Page,
  report: Report,
  settings: Partial<Settings>,
  regionCode: string,
): Promise<Buffer> {
  const { html } = await writePdf(report, createReportContext(settings, regionCode));
  await page.setContent(html);
  return page.pdf({ preferCSSPageSize: true });
}
