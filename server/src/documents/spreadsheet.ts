import { Readable } from 'node:stream';
import { buffer as readBuffer } from 'node:stream/consumers';
import { formatNumericDate, MIME_TYPES_BY_FORMAT, type SpreadsheetFormat } from '@tuition/core/common';
import { stringify } from 'csv-stringify';
import writeXlsxFile, { type Cell as XlsxCell } from 'write-excel-file/node';
import { createDownloadResponse } from '../http/download';

/** A string always stays text. `{ date }` is a calendar date, `YYYY-MM-DD`. */
export type Cell = string | number | { date: string } | null;

export interface Sheet {
  /** At most 31 characters, without `[]:*?/\`. It must not be a user's text. */
  name: string;
  columns: string[];
  rows: Iterable<Cell[]> | AsyncIterable<Cell[]>;
}

const COLUMN_WIDTH = 18;
const FORMULA_START_PATTERN = /^[=+\-@\t\r\uFF1D\uFF0B\uFF0D\uFF20]/;

export function streamCsv({ columns, rows }: Sheet): Readable {
  const stringifier = stringify({
    bom: true,
    header: true,
    columns,
    cast: {
      // The library's `escape_formulas` would also turn a negative number into text.
      string: (text) => (FORMULA_START_PATTERN.test(text) ? `'${text}` : text),
      object: (cell) => formatNumericDate(String(cell.date)),
    },
  });
  return Readable.from(rows).compose(stringifier);
}

function toXlsxCell(cell: Cell): XlsxCell {
  if (typeof cell === 'string') return { type: String, value: cell };
  if (typeof cell === 'number') return { type: Number, value: cell };
  return cell && { type: Date, value: new Date(cell.date), format: 'dd/mm/yyyy' };
}

async function buildXlsx({ name, columns, rows }: Sheet): Promise<Buffer> {
  const xlsxRows: XlsxCell[][] = [columns.map((value) => ({ type: String, value, fontWeight: 'bold' }))];
  for await (const row of rows) xlsxRows.push(row.map(toXlsxCell));
  const options = { sheet: name, columns: columns.map(() => ({ width: COLUMN_WIDTH })), stickyRowsCount: 1 };
  return writeXlsxFile(xlsxRows, options).toBuffer();
}

export async function createSheetResponse(sheet: Sheet, format: SpreadsheetFormat) {
  const body = await (format === 'xlsx' ? buildXlsx(sheet) : readBuffer(streamCsv(sheet)));
  return createDownloadResponse({
    name: `${sheet.name}.${format}`,
    mime: MIME_TYPES_BY_FORMAT[format],
    body,
  });
}
