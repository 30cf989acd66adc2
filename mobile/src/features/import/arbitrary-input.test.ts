import { RECORD_SCHEMAS } from '@tankwatt/contract';
import fc from 'fast-check';

import {
  buildDrivvoFile,
  buildDrivvoRow,
  buildFuelioFile,
  buildFuellyFile,
  buildLubeLoggerFile,
  buildSpritmonitorFile,
  buildTableFile,
} from '../../../test/import/files';
import { importText, listRecords } from '../../../test/import/import-text';
import { parseText } from '../../../test/import/parse-text';
import { createTestDataContext } from '../../../test/test-database';
import { parseImportFile } from './parse-import-file';

const SEED = 20270109;
const VALID_FILES = [
  buildFuelioFile(),
  buildDrivvoFile(buildDrivvoRow(), buildDrivvoRow({ note: 'a "b"' })),
  buildFuellyFile('Pickup,Ranger,20,5000,200,10,3.509,2026-01-05,,,0,0'),
  buildSpritmonitorFile('05.01.2026;8000,00;;40,00;70,00;"CHF";3;7;""'),
  buildLubeLoggerFile('1/25/2026,5000,10,35.09,True,False,'),
  buildTableFile('2026-01-05,8000,40,70,x', '2026-02-05,8600,38,69,y'),
];

const cellArbitrary = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 6 }),
  fc.double().map(String),
  fc.constantFrom(
    '',
    '"',
    '\n',
    '##Log',
    '0',
    '-0',
    '1e12',
    '1e-99',
    '9'.repeat(30),
    '🚗'.repeat(101),
  ),
);

/** A valid file in which some cells are replaced. */
const damagedFileArbitrary = fc
  .tuple(
    fc.constantFrom(...VALID_FILES),
    fc.array(fc.tuple(fc.nat(), cellArbitrary), { maxLength: 4 }),
  )
  .map(([file, replacements]) => {
    const parts = file.split(/([,;\n])/);
    for (const [index, cell] of replacements) parts[(2 * index) % (parts.length + 1)] = cell;
    return parts.join('');
  });

describe('arbitrary input', () => {
  it('never crashes the parser as bytes', () => {
    const property = fc.property(fc.uint8Array({ maxLength: 500 }), (bytes) => {
      expect(() => parseImportFile(bytes)).not.toThrow();
    });
    fc.assert(property, { seed: SEED, numRuns: 1000 });
  });

  it('never crashes the parser as a damaged export', () => {
    const property = fc.property(damagedFileArbitrary, (text) => {
      expect(() => parseText(text)).not.toThrow();
    });
    fc.assert(property, { seed: SEED, numRuns: 1000 });
  });

  it('gives each row a record or an error', () => {
    const lineArbitrary = fc
      .array(cellArbitrary, { maxLength: 8 })
      .map((cells) => `2026-01-05,${cells.join().replace(/["\r\n]/g, '')}`);
    const property = fc.property(fc.array(lineArbitrary, { minLength: 1 }), (lines) => {
      const { entries, rowErrors } = parseText(buildLubeLoggerFile(...lines));

      const skippedRows = rowErrors.filter((error) => error.action === 'skipped');
      expect(entries.length + skippedRows.length).toBe(lines.length);
    });
    fc.assert(property, { seed: SEED, numRuns: 300 });
  });

  it('is stored only as records that the server accepts', async () => {
    const context = await createTestDataContext();
    const texts = fc.sample(damagedFileArbitrary, { seed: SEED, numRuns: 300 });

    for (const text of texts.filter((text) => parseText(text).format !== null))
      importText(context, text);

    for (const type of ['vehicle', 'fuelType', 'entry', 'serviceRecord'] as const) {
      const records = listRecords(context, type);
      expect(records).not.toEqual([]);
      expect(records.filter((record) => !RECORD_SCHEMAS[type].safeParse(record).success)).toEqual(
        [],
      );
    }
  }, 60_000);
});
