import { readFileSync } from 'node:fs';
import { buffer as readBuffer } from 'node:stream/consumers';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@tuition/core/imports';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { ZipFile } from 'yazl';
import { matchColumnsByHeading } from './matchColumns';
import { inferDateOrder, parseDate } from './parseDate';
import { readTable } from './readTable';

const CLEAN_TEXT = readFileSync(new URL('../../../../samples/roll-clean.csv', import.meta.url), 'utf8');

function readFile(bytes) {
  return readTable({ source: { fileBase64: Buffer.from(bytes).toString('base64') } });
}

function createSheetArchive(sheetXml) {
  const archive = new ZipFile();
  archive.addBuffer(Buffer.from(sheetXml), 'xl/worksheets/sheet1.xml');
  archive.end();
  return readBuffer(archive.outputStream);
}

test.each([
  ['CRLF and a byte order mark', `\uFEFF${CLEAN_TEXT.replaceAll('\n', '\r\n')}`],
  ['semicolons', CLEAN_TEXT.replaceAll(',', ';')],
  ['every cell quoted', CLEAN_TEXT.replace(/[^,\n]+/g, '"$&"')],
  ['tabs in UTF-16', iconv.encode(CLEAN_TEXT.replaceAll(',', '\t'), 'utf-16')],
])('the roll saved with %s gives the same rows', async (_description, bytes) => {
  expect((await readFile(bytes)).rows).toEqual((await readFile(CLEAN_TEXT)).rows);
});

test.each(['windows-1252', 'utf-8'])('one accented name in %s is read intact', async (encoding) => {
  const { rows } = await readFile(iconv.encode('Name,Batch\nRenée D’Souza,JEE Physics\n', encoding));
  expect(rows[0].cells.name).toBe('Renée D’Souza');
});

test('the sheet with a name column is chosen', async () => {
  const workbook = writeXlsxFile([
    { sheet: 'Notes', data: [['Fees are due on the 5th']] },
    { sheet: 'Roll', data: [['Name'], ['Kabir Rao']] },
  ]);
  expect(await readFile(await workbook.toBuffer())).toMatchObject({
    sheetIndex: 1,
    rows: [{ cells: { name: 'Kabir Rao' } }],
  });
});

test('row numbers count the title and empty rows', async () => {
  expect((await readFile('Sunrise Classes\n\nName,Phone\n\nKabir Rao,\n')).rows).toMatchObject([
    { rowNumber: 5 },
  ]);
});

test.each([
  ['a decompression bomb', 'workbookTooLarge', () => createSheetArchive(Buffer.alloc(41 * 1024 ** 2))],
  [
    'a cell at the end of the grid',
    'workbookTooLarge',
    () => createSheetArchive('<sheetData><row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>'),
  ],
  ['a zip that is no workbook', 'unreadable', () => createSheetArchive('<a/>')],
  ['a PDF', 'unreadable', () => '%PDF-1.7\n1 0 obj'],
  ['an empty file', 'empty', () => ''],
  ['an unclosed quote', 'unclosedQuote', () => 'Name\n"Kabir Rao\nZoya Khan'],
  ['one row too many', 'tooManyRows', () => `Name\n${'Kabir\n'.repeat(MAX_IMPORT_ROWS + 1)}`],
  ['one byte too many', 'tooLarge', () => Buffer.alloc(MAX_IMPORT_BYTES + 1)],
  ['too many columns', 'tooManyColumns', () => `Name\n${'Kabir,'.repeat(101)}`],
])('%s is refused as %s', async (_description, cause, createBytes) => {
  await expect(readFile(await createBytes())).rejects.toMatchObject({
    data: { message: { key: `imports.errors.${cause}` } },
  });
});

test.each([
  ['Name of the Student', 'name'],
  ['छात्र का नाम', 'name'],
  ['पिता का नाम', 'guardianName'],
  ['Father / Guardian Name', 'guardianName'],
  ["Mother's WhatsApp No.", 'guardianPhone'],
  ['फ़ोन नंबर', 'phone'],
  ['Email ID', 'email'],
  ['Adm. No.', 'rollNumber'],
  ['Date of Admission', 'joinedOn'],
  ['Fee per month (Rs.)', 'monthlyFee'],
  ['Fees Due', 'balance'],
  ['Std', 'grade'],
  ['S.No', null],
  ['Fees paid', null],
  ['Date of birth', null],
  ['School name', null],
])('the heading "%s" is the field %s', (heading, field) => {
  expect(matchColumnsByHeading([heading])).toEqual([field]);
});

test.each([
  '2026-04-05',
  '05/04/2026',
  '5.4.26',
  '5-Apr-26',
  '5th April 2026',
  'Sunday, April 5, 2026',
  '2026-04-05T00:00:00',
  '46117',
])('parseDate reads "%s" as 5 April 2026', (text) => {
  expect(parseDate(text, 'dayFirst')).toBe('2026-04-05');
});

test.each([
  [['05/04/2026'], 'dayFirst'],
  [['4/5/2026', '6/16/2026'], 'monthFirst'],
  [['16/6/2026', '6/16/2026'], 'dayFirst'],
  [['2026-04-05'], null],
])('the dates %j have the order %s', (texts, order) => {
  expect(inferDateOrder(texts)).toBe(order);
});

test('a row with only a serial number is skipped', async () => {
  expect((await readFile('S.No,Name\n1,Kabir Rao\n2,\n3,')).rows).toHaveLength(1);
});

test('a dotted date stays day first in a month-first column', () => {
  expect(['04/05/26', '5.4.26'].map((text) => parseDate(text, 'monthFirst'))).toEqual([
    '2026-04-05',
    '2026-04-05',
  ]);
});
