import { normalizeSearchText } from '../../../domain/text/search-text';
import { splitNumberText } from '../values/number-text';
import { FILE_QUANTITY_UNITS, findQuantityUnits, hasUnsupportedUnit } from '../values/unit-text';
import type { FileQuantityUnit } from './import-types';
import type { SourceRecord } from './source-file';

const ELECTRICITY_NAME = /^ev$|el+e[ckt]?tr|strom|charg|kwh|электр|електр|电|電|ไฟฟ้า/;
const COMPRESSED_GAS_NAME = /\b(cng|gnv|gnc|ngv|erdgas|metano)\b|метан/;

/**
 * Returns the units that the quantity of `record` can have, judged by the record alone.
 * The list is empty for a unit that cannot be stored.
 */
export function findRecordQuantityUnits(record: SourceRecord): FileQuantityUnit[] {
  const unitText = splitNumberText(record.quantity)?.affix || (record.unit ?? '');
  const statedUnits = findQuantityUnits(unitText);
  if (statedUnits.length > 0) return statedUnits;

  const fuelName = normalizeSearchText(record.fuelType ?? '');
  if (hasUnsupportedUnit(unitText) || COMPRESSED_GAS_NAME.test(fuelName)) return [];
  return ELECTRICITY_NAME.test(fuelName) ? ['kWh'] : FILE_QUANTITY_UNITS;
}
