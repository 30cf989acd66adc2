import type { CsvRow } from './csv-rows';
import { countCells, normalizeHeader } from './tables';

interface Sections<Name extends string> {
  /** The rows of the first section with each requested name. */
  sections: Partial<Record<Name, CsvRow[]>>;
  /** The titles of all other sections that have rows below their header. */
  ignoredSections: string[];
}

/** Splits a file at marker rows such as `## Log`. `names` are normalized titles. */
export function splitSections<Name extends string>(
  rows: readonly CsvRow[],
  names: readonly Name[],
): Sections<Name> {
  const titledSections: { title: string; rows: CsvRow[] }[] = [];
  for (const row of rows) {
    const firstCell = row.cells[0]?.trim() ?? '';
    if (firstCell.startsWith('##') && countCells(row.cells) === 1) {
      titledSections.push({ title: firstCell.slice(2).trim(), rows: [] });
    } else {
      titledSections.at(-1)?.rows.push(row);
    }
  }

  const result: Sections<Name> = { sections: {}, ignoredSections: [] };
  for (const section of titledSections) {
    const name = names.find((candidate) => candidate === normalizeHeader(section.title));
    if (name !== undefined && !(name in result.sections)) result.sections[name] = section.rows;
    else if (section.rows.length > 1) result.ignoredSections.push(section.title);
  }
  return result;
}
