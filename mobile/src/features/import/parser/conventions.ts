import { DISTANCE_UNITS, type DistanceUnit } from '@tankwatt/contract';

import type { IsoDate } from '../../../domain/dates';
import { DATE_ORDERS, parseCalendarDate, splitDateText } from '../values/date-text';
import {
  findDecimalMark,
  getOtherMark,
  isAmbiguousNumber,
  splitNumberText,
} from '../values/number-text';
import { FILE_QUANTITY_UNITS, findDistanceUnits } from '../values/unit-text';
import type {
  ConventionQuestion,
  Conventions,
  DateOrder,
  DecimalMark,
  FileQuantityUnit,
} from './import-types';
import { findRecordQuantityUnits } from './record-unit';
import type { SourceFile, SourceRecord } from './source-file';

/** What the records of a file show about its conventions. */
export interface Evidence {
  /** Each distinct list of the orders in which some date is valid. */
  validOrderLists: Map<string, DateOrder[]>;
  ambiguousDate: string | null;
  provenMarks: Set<DecimalMark>;
  ambiguousNumber: { digits: string; likelyMark: DecimalMark } | null;
  hasDistanceWithoutUnit: boolean;
  /** The units that the first quantity without a definite unit can have. */
  openQuantityUnits: FileQuantityUnit[] | null;
}

const NUMBER_FIELDS = [
  ['odometer', 'distance'],
  ['evOdometer', 'distance'],
  ['quantity', 'quantity'],
  ['unitPrice', 'amount'],
  ['totalCost', 'amount'],
] as const;

export function createEvidence(): Evidence {
  return {
    validOrderLists: new Map(),
    ambiguousDate: null,
    provenMarks: new Set(),
    ambiguousNumber: null,
    hasDistanceWithoutUnit: false,
    openQuantityUnits: null,
  };
}

function addDateEvidence(evidence: Evidence, cell: string, today: IsoDate | undefined): void {
  const text = splitDateText(cell);
  if (text === null || text.orders.length === 1) return;

  const readings = text.orders.flatMap((order) => {
    const date = parseCalendarDate(text, order);
    if (date === null) return [];
    // Almost every dd/mm/yy date is also a valid yy/mm/dd date, but rarely all in the past.
    return order === 'ymd' && today !== undefined && date > today ? [] : [{ order, date }];
  });
  const validOrders = readings.map(({ order }) => order);
  evidence.validOrderLists.set(validOrders.join(), validOrders);
  if (readings.some(({ date }) => date !== readings[0]?.date)) evidence.ambiguousDate ??= cell;
}

export function addEvidence(evidence: Evidence, record: SourceRecord, today?: IsoDate): void {
  addDateEvidence(evidence, record.date ?? '', today);

  for (const [field, dimension] of NUMBER_FIELDS) {
    const text = splitNumberText(record[field]);
    if (text === null) continue;
    if (dimension === 'distance' && findDistanceUnits(text.affix).length === 0) {
      evidence.hasDistanceWithoutUnit = true;
    }

    const mark = findDecimalMark(text);
    if (mark === null) continue;
    // No quantity reaches a thousand, so its separator is always the decimal mark.
    if (dimension === 'quantity' || !isAmbiguousNumber(text)) {
      evidence.provenMarks.add(mark);
    } else {
      const likelyMark = dimension === 'distance' ? getOtherMark(mark) : mark;
      evidence.ambiguousNumber ??= { digits: text.digits, likelyMark };
    }
  }

  if (record.quantity && evidence.openQuantityUnits === null) {
    const units = findRecordQuantityUnits(record);
    if (units.length > 1) evidence.openQuantityUnits = units;
  }
}

/** An order is ruled out only by another that reads every date that it reads, and more. */
function listDateOrders(evidence: Evidence, datePattern = ''): DateOrder[] {
  const lists = [...evidence.validOrderLists.values()];
  function readsAllDatesOf(order: DateOrder, otherOrder: DateOrder): boolean {
    return lists.every((list) => list.includes(order) || !list.includes(otherOrder));
  }
  const orders = DATE_ORDERS.filter((order) =>
    DATE_ORDERS.every((other) => readsAllDatesOf(order, other) || !readsAllDatesOf(other, order)),
  );
  if (evidence.ambiguousDate === null) return orders.slice(0, 1);

  const patternShape = datePattern.replace(/[dmy]/gi, '0');
  const patternOrder = datePattern.toLowerCase().replace(/([dmy])\1*\W*/g, '$1');
  const declaredOrder = orders.find((order) => order === patternOrder);
  const isSpelledAsDeclared = evidence.ambiguousDate.replace(/\d/g, '0').startsWith(patternShape);
  return declaredOrder && isSpelledAsDeclared ? [declaredOrder] : orders;
}

function listDecimalMarks({ provenMarks, ambiguousNumber }: Evidence): DecimalMark[] {
  if (ambiguousNumber === null || provenMarks.size === 1) return [...provenMarks].slice(0, 1);
  return [ambiguousNumber.likelyMark, getOtherMark(ambiguousNumber.likelyMark)];
}

function listDistanceUnits(evidence: Evidence, statedUnits: DistanceUnit[] = []): DistanceUnit[] {
  const isOpen = statedUnits.length === 0 && evidence.hasDistanceWithoutUnit;
  return isOpen ? [...DISTANCE_UNITS] : statedUnits;
}

function listQuantityUnits(
  { openQuantityUnits }: Evidence,
  statedUnits: FileQuantityUnit[] = [],
): FileQuantityUnit[] {
  const possibleUnits = openQuantityUnits ?? FILE_QUANTITY_UNITS;
  const units = statedUnits.filter((unit) => possibleUnits.includes(unit));
  return units.length > 0 ? units : (openQuantityUnits ?? []);
}

/** An answer overrides the file. A convention with several choices becomes a question. */
export function resolveConventions(
  source: SourceFile,
  evidence: Evidence,
  answers: Partial<Conventions>,
): { conventions: Conventions; questions: ConventionQuestion[] } {
  const dateOrders = listDateOrders(evidence, source.datePattern);
  const decimalMarks = listDecimalMarks(evidence);
  const distanceUnits = listDistanceUnits(evidence, source.distanceUnits);
  const quantityUnits = listQuantityUnits(evidence, source.quantityUnits);

  const candidates: ConventionQuestion[] = [
    { kind: 'dateOrder', choices: dateOrders, example: evidence.ambiguousDate ?? '' },
    { kind: 'decimalMark', choices: decimalMarks, example: evidence.ambiguousNumber?.digits ?? '' },
    { kind: 'distanceUnit', choices: distanceUnits, example: '' },
    { kind: 'quantityUnit', choices: quantityUnits, example: '' },
  ];
  return {
    conventions: {
      dateOrder: answers.dateOrder ?? dateOrders[0] ?? 'dmy',
      decimalMark: answers.decimalMark ?? decimalMarks[0] ?? '.',
      distanceUnit: answers.distanceUnit ?? distanceUnits[0] ?? 'km',
      quantityUnit: answers.quantityUnit ?? quantityUnits[0] ?? 'L',
    },
    questions: candidates.filter(({ choices }) => choices.length > 1),
  };
}
