import { formatInteger } from '@tuition/core/common';
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROWS,
  type ImportRequest,
} from '@tuition/core/imports';
import { detect as detectEncoding } from 'chardet';
import { CsvError, parse as parseCsv } from 'csv-parse/sync';
import { maxBy } from 'es-toolkit';
import { fileTypeFromBuffer } from 'file-type';
import iconv from 'iconv-lite';
import { createError, hasErrorCode } from '../../errors';
import { countKnownHeadings, HEADER_SEARCH_ROW_COUNT } from './matchColumns';
import { readWorkbook, type SourceSheet } from './readWorkbook';

const DELIMITERS = ['\t', ';', '|', ','];
/** Bounds the parser's work. It is above the row limit, because a sheet may have many empty rows. */
const MAX_LINE_COUNT = 100_000;

/** Prefers the delimiter that reveals the most headings. Without headings, it takes the first that occurs. */
function chooseDelimiter(text: string): string {
  const lines = text.slice(0, 64 * 1024).split(/[\r\n]+/, HEADER_SEARCH_ROW_COUNT);
  const candidates = DELIMITERS.filter((delimiter) => lines.some((line) => line.includes(delimiter)));
  const getHeadingCount = (delimiter: string) =>
    Math.max(...lines.map((line) => countKnownHeadings(line.split(delimiter))));
  return maxBy(candidates, getHeadingCount) ?? '\t';
}

function readDelimitedText(text: string): SourceSheet[] {
  if (text.includes('\0')) throw createError('UNSUPPORTED_MEDIA_TYPE', 'imports.errors.unreadable');
  if (text.split(/\r\n?|\n/, MAX_LINE_COUNT + 1).length > MAX_LINE_COUNT) throw createTooManyRowsError();
  try {
    const rows = parseCsv(text, {
      bom: true,
      delimiter: chooseDelimiter(text),
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
    });
    return [{ name: '', rows }];
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw createError('BAD_REQUEST', 'imports.errors.unclosedQuote', {
      rowNumber: Number(error.records) + 1,
    });
  }
}

export function createTooManyRowsError() {
  return createError('PAYLOAD_TOO_LARGE', 'imports.errors.tooManyRows', {
    limit: formatInteger(MAX_IMPORT_ROWS),
  });
}

function checkSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTES)
    throw createError('PAYLOAD_TOO_LARGE', 'imports.errors.tooLarge', { limit: MAX_IMPORT_MEGABYTES });
}

/** Reads pasted cells, delimited text or an xlsx workbook as text cells. A file's name plays no part. */
export async function readSource(source: ImportRequest['source']): Promise<SourceSheet[]> {
  if ('text' in source) {
    checkSize(Buffer.byteLength(source.text));
    return readDelimitedText(source.text);
  }
  const bytes = Buffer.from(source.fileBase64, 'base64');
  checkSize(bytes.length);
  const extension = (await fileTypeFromBuffer(bytes))?.ext;
  if (extension !== 'xlsx' && extension !== 'zip') {
    const encoding = detectEncoding(bytes) ?? 'utf-8';
    if (extension === 'pdf' || !iconv.encodingExists(encoding))
      throw createError('UNSUPPORTED_MEDIA_TYPE', 'imports.errors.unreadable');
    return readDelimitedText(iconv.decode(bytes, encoding));
  }
  return readWorkbook(bytes).catch((error: unknown) => {
    throw hasErrorCode(error, 'PAYLOAD_TOO_LARGE')
      ? error
      : createError('UNSUPPORTED_MEDIA_TYPE', 'imports.errors.unreadable');
  });
}
