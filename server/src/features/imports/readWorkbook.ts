import { buffer as readBuffer } from 'node:stream/consumers';
import readXlsxFile from 'read-excel-file/node';
import { fromBufferPromise } from 'yauzl';
import { ZipFile } from 'yazl';
import { createError } from '../../errors';

const MAX_ENTRY_COUNT = 1_000;
const MAX_UNCOMPRESSED_BYTES = 40 * 1024 ** 2;
const MAX_GRID_CELLS = 10_000_000;

export interface SourceSheet {
  name: string;
  /** Index 0 is the sheet's row 1. */
  rows: string[][];
}

function createTooLargeError() {
  return createError('PAYLOAD_TOO_LARGE', 'imports.errors.workbookTooLarge');
}

/** Inflates the XML parts. yauzl fails an entry that exceeds its declared size, so the declared total is a bound. */
async function extractXmlParts(bytes: Buffer): Promise<Map<string, Buffer>> {
  const archive = await fromBufferPromise(bytes);
  if (archive.entryCount > MAX_ENTRY_COUNT) throw createTooLargeError();
  const parts = new Map<string, Buffer>();
  let uncompressedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    if (!/\.(xml|rels)$/.test(entry.fileName)) continue;
    uncompressedBytes += entry.uncompressedSize;
    if (uncompressedBytes > MAX_UNCOMPRESSED_BYTES) throw createTooLargeError();
    parts.set(entry.fileName, await readBuffer(await archive.openReadStreamPromise(entry)));
  }
  return parts;
}

function parseColumnLetters(letters: string): number {
  return Buffer.from(letters).reduce((columnNumber, charCode) => columnNumber * 26 + charCode - 64, 0);
}

/** Returns how many cells the reader allocates for a sheet. It fills every gap before the last row and column. */
function countGridCells(sheetXml: string): number {
  let lastRowNumber = 0;
  let height = 0;
  let width = 0;
  for (const [, reference = ''] of sheetXml.matchAll(/(?<!xmlns)[\s:"']r\s*=\s*["']([^"']*)/g)) {
    const [, letters, digits] = /^([A-Z]{0,3})(\d+)$/.exec(reference) ?? [];
    if (!digits) return Infinity;
    lastRowNumber = Math.max(lastRowNumber, Number(digits));
    if (!letters) continue;
    height = lastRowNumber;
    width = Math.max(width, parseColumnLetters(letters));
  }
  return lastRowNumber + height * width;
}

function checkGridSize(parts: Map<string, Buffer>): void {
  // Several sheets can name one part, so the largest part is counted for each sheet.
  const sheetCount =
    parts
      .get('xl/workbook.xml')
      ?.toString()
      .match(/[<:]sheet\s/g)?.length ?? 1;
  const sheetParts = [...parts.values()].filter((part) => part.includes('sheetData'));
  if (sheetParts.some((part) => sheetCount * countGridCells(part.toString()) > MAX_GRID_CELLS))
    throw createTooLargeError();
}

function formatCell(cell: unknown): string {
  if (cell instanceof Date) return cell.toISOString().slice(0, 10);
  // Fifteen digits is a spreadsheet's own precision, beyond which a formula leaves floating-point error.
  if (typeof cell === 'number') return String(Number(cell.toPrecision(15)));
  return typeof cell === 'string' || typeof cell === 'boolean' ? String(cell) : '';
}

/** Reads an xlsx file. The reader has no size limit, so it gets a new archive of only the checked parts. */
export async function readWorkbook(bytes: Buffer): Promise<SourceSheet[]> {
  const parts = await extractXmlParts(bytes);
  checkGridSize(parts);
  const checkedArchive = new ZipFile();
  for (const [name, part] of parts) checkedArchive.addBuffer(part, name, { compress: false });
  checkedArchive.end();
  const sheets = await readXlsxFile(await readBuffer(checkedArchive.outputStream));
  return sheets
    .filter(({ data }) => data.length > 0)
    .map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(formatCell)) }));
}
