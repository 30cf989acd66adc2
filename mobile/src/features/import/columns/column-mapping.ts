import { SOURCE_FIELDS, type ColumnMapping, type SourceField } from '../parser/source-file';

const AMOUNT_FIELDS: SourceField[] = ['totalCost', 'quantity', 'chargeQuantity'];

export function findColumnField(mapping: ColumnMapping, columnIndex: number): SourceField | null {
  return SOURCE_FIELDS.find((field) => mapping[field] === columnIndex) ?? null;
}

/** A column has at most one field and a field at most one column. Null ignores the column. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: SourceField | null,
): ColumnMapping {
  const otherColumns = Object.fromEntries(
    Object.entries(mapping).filter(([, index]) => index !== columnIndex),
  );
  return field === null ? otherColumns : { ...otherColumns, [field]: columnIndex };
}

export function hasRequiredColumns(mapping: ColumnMapping): boolean {
  return 'date' in mapping && AMOUNT_FIELDS.some((field) => field in mapping);
}
