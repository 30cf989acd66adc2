import { scaleWork, visitItems, type ChunkedWork } from '../../../domain/chunked-work';
import { recognizeFormat } from '../formats/recognize-format';
import { addEvidence, createEvidence, resolveConventions, type Evidence } from './conventions';
import { convertRecords, type NumberedRecord } from './convert-records';
import type { CsvRow } from './csv-rows';
import type { Ambiguity, ImportOptions, ParsedFile } from './import-types';
import { RefusedFileError } from './refusal';
import { createRowError, type RowError } from './row-error';
import type { SourceFile } from './source-file';
import { fitsTable } from './tables';

interface SourceContent {
  records: NumberedRecord[];
  evidence: Evidence;
  rowErrors: RowError[];
}

function* readSource(source: SourceFile, options: ImportOptions): ChunkedWork<SourceContent> {
  const tableRows = source.tables.flatMap((table) => table.rows.map((row) => ({ table, row })));
  if (tableRows.length === 0) throw new RefusedFileError('noRecords');

  const content: SourceContent = { records: [], evidence: createEvidence(), rowErrors: [] };
  yield* visitItems(tableRows, ({ table, row }) => {
    if (!fitsTable(row, table)) {
      content.rowErrors.push(createRowError(row.rowNumber, 'malformedRow'));
      return;
    }
    for (const record of table.readRow(row.cells)) {
      addEvidence(content.evidence, record, options.today);
      content.records.push({ rowNumber: row.rowNumber, record });
    }
  });
  return content;
}

/**
 * Takes two passes, because any row can settle how the dates and numbers of all others are read.
 * Throws `RefusedFileError` when `rows` hold no table with data.
 */
export function* parseRows(
  rows: readonly CsvRow[],
  options: ImportOptions,
): ChunkedWork<ParsedFile> {
  const source = recognizeFormat(rows, options.columns);
  if (source === null) throw new RefusedFileError('noRecords');

  const content = yield* scaleWork(readSource(source, options), 0, 0.4);
  const { conventions, questions } = resolveConventions(source, content.evidence, options);
  const fileContext = { conventions, options, fileCurrency: source.currency ?? null };
  const converted = yield* scaleWork(convertRecords(content.records, fileContext), 0.4, 1);

  return {
    format: source.format,
    vehicles: converted.vehicles,
    rowErrors: [...content.rowErrors, ...converted.rowErrors].sort(
      (first, second) => first.rowNumber - second.rowNumber,
    ),
    conventions,
    questions: source.columnsQuestion ? [source.columnsQuestion, ...questions] : questions,
    ignoredSections: source.ignoredSections ?? [],
  };
}

export function listOpenQuestions(file: ParsedFile, options: ImportOptions): Ambiguity[] {
  return file.questions.filter((question) => options[question.kind] === undefined);
}
