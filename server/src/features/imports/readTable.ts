import {
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
  type ImportField,
  type ImportPreview,
  type ImportRequest,
} from '@tuition/core/imports';
import { isEqual, range } from 'es-toolkit';
import { createError } from '../../errors';
import {
  dropRepeatedFields,
  findHeaderIndex,
  isAadhaarHeading,
  matchColumnsByHeading,
  matchColumnsByValue,
} from './matchColumns';
import { inferDateOrder } from './parseDate';
import { createTooManyRowsError, readSource } from './readSource';
import type { SourceSheet } from './readWorkbook';

const MAX_SHOWN_LENGTH = 60;
const TOTAL_PATTERN = /^((grand|sub)[ -]?)?(totals?|कुल|योग)([ :]|$)/i;

export interface TableRow {
  rowNumber: number;
  cells: Partial<Record<ImportField, string>>;
  /** True when the row has values beyond the last heading, as an unquoted comma causes. */
  hasExtraCells: boolean;
}

export interface Table extends Pick<
  ImportPreview,
  'sheetNames' | 'sheetIndex' | 'hasHeader' | 'dateOrder' | 'columns'
> {
  rows: TableRow[];
}

/** Collapses white space, and removes invisible marks and the `'` or `="…"` that keeps a cell as text. */
function cleanCell(cell: string): string {
  return cell
    .normalize('NFC')
    .replace(/[\u200B\u200E\u200F\u202A-\u202E\uFEFF]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(/^=?"(.*)"$|^'/, '$1');
}

function isTotalRow(cells: string[]): boolean {
  return TOTAL_PATTERN.test(cells.find((cell) => /\p{L}/u.test(cell)) ?? '');
}

function chooseSheetIndex(sheets: SourceSheet[]): number {
  const rollIndex = sheets.findIndex(({ rows }) =>
    matchColumnsByHeading(rows[findHeaderIndex(rows)] ?? []).includes('name'),
  );
  return Math.max(0, rollIndex);
}

/** Splits a sheet into its headings and data. Titles, empty rows, totals and repeated headings are skipped. */
function splitSheet(sheet: SourceSheet | undefined, hasHeader: boolean | undefined) {
  const rows = (sheet?.rows ?? [])
    .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map((cell) => cell && cleanCell(cell)) }))
    .filter(({ cells }) => cells.some(Boolean));
  const columnCount = rows.reduce((count, { cells }) => Math.max(count, cells.findLastIndex(Boolean) + 1), 0);
  if (columnCount > MAX_IMPORT_COLUMNS)
    throw createError('PAYLOAD_TOO_LARGE', 'imports.errors.tooManyColumns', { limit: MAX_IMPORT_COLUMNS });

  const detectedIndex = findHeaderIndex(rows.map((row) => row.cells));
  const headerIndex = (hasHeader ?? detectedIndex >= 0) ? Math.max(0, detectedIndex) : -1;
  const headings = rows[headerIndex]?.cells;
  const dataRows = rows
    .slice(headerIndex + 1)
    .filter(({ cells }) => !isTotalRow(cells) && !isEqual(cells, headings));
  if (dataRows.length === 0) throw createError('BAD_REQUEST', 'imports.errors.empty');
  if (dataRows.length > MAX_IMPORT_ROWS) throw createTooManyRowsError();
  return { headings, dataRows, columnCount };
}

/** Reads the request's source and assigns a field to each column. An Aadhaar column is never read. */
export async function readTable(request: Omit<ImportRequest, 'workspaceId'>): Promise<Table> {
  const sheets = await readSource(request.source);
  const sheetIndex = request.sheetIndex ?? chooseSheetIndex(sheets);
  const { headings, dataRows, columnCount } = splitSheet(sheets[sheetIndex], request.hasHeader);

  const columns = range(columnCount).map((index) => {
    const title = headings?.[index] ?? '';
    const isAadhaar = isAadhaarHeading(title);
    const example = isAadhaar ? '' : (dataRows.find(({ cells }) => cells[index])?.cells[index] ?? '');
    return {
      title: title.slice(0, MAX_SHOWN_LENGTH),
      example: example.slice(0, MAX_SHOWN_LENGTH),
      isAadhaar,
    };
  });
  const chosenFields =
    request.fields ??
    (headings
      ? matchColumnsByHeading(headings)
      : matchColumnsByValue(columns.map((column) => column.example)));
  const fields = dropRepeatedFields(
    columns.map(({ isAadhaar }, index) => (isAadhaar ? null : (chosenFields[index] ?? null))),
  );

  // A register is often numbered beyond its last student.
  const filledRows = dataRows.filter(({ cells }) => fields.some((field, index) => field && cells[index]));
  const rows = filledRows.map(({ rowNumber, cells }): TableRow => ({
    rowNumber,
    cells: Object.fromEntries(fields.flatMap((field, index) => (field ? [[field, cells[index]]] : []))),
    hasExtraCells: headings !== undefined && cells.slice(headings.length).some(Boolean),
  }));
  return {
    sheetNames: sheets.map((sheet) => sheet.name),
    sheetIndex,
    hasHeader: headings !== undefined,
    dateOrder: request.dateOrder ?? inferDateOrder(rows.map((row) => row.cells.joinedOn ?? '')),
    columns: columns.map((column, index) => ({ ...column, field: fields[index] ?? null })),
    rows,
  };
}
