import { RECORD_TYPES, type Change, type RecordType } from '@tankwatt/contract';

export type AnyRecord = Change['record'];

/** Keeps the order within a type, and omits the types that have no record. */
export function groupRecordsByType(changes: readonly Change[]): [RecordType, AnyRecord[]][] {
  return RECORD_TYPES.map((type): [RecordType, AnyRecord[]] => [
    type,
    changes.filter((change) => change.type === type).map((change) => change.record),
  ]).filter(([, records]) => records.length > 0);
}
