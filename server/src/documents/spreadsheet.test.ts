import { buffer as readBuffer } from 'node:stream/consumers';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { createSheetResponse } from './spreadsheet';

const sheet = {
  name: 'Payments',
  columns: ['Name', '=Total', 'Date'],
  rows: [
    ['=SUM(A1)', -500, { date: '2027-01-08' }],
    ['श्रद्धा', 1500, null],
  ],
};

async function exportSheet(format) {
  return readBuffer((await createSheetResponse(sheet, format)).body);
}

test('CSV escapes text that looks like a formula and leaves negative numbers numeric', async () => {
  expect(String(await exportSheet('csv'))).toBe(
    "\uFEFFName,'=Total,Date\n'=SUM(A1),-500,08/01/2027\nश्रद्धा,1500,\n",
  );
});

test('xlsx keeps the type of each cell', async () => {
  expect(await readSheet(await exportSheet('xlsx'))).toEqual([
    ['Name', '=Total', 'Date'],
    ['=SUM(A1)', -500, new Date('2027-01-08')],
    ['श्रद्धा', 1500, null],
  ]);
});
