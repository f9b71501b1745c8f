import { describeIssues, emailSchema, parsePhone, rupeesSchema, toAsciiDigits } from '@tuition/core/common';
import type { StudentFields } from '@tuition/core/enrolments';
import type { Message, MessageKey, Messages } from '@tuition/core/i18n';
import type { DateOrder, ImportField } from '@tuition/core/imports';
import { compact } from 'es-toolkit';
import { parseDate } from './parseDate';
import type { TableRow } from './readTable';

const MAX_NAME_LENGTH = 80;
const MAX_QUOTED_LENGTH = 40;
const BLANK_PATTERN = /^((₹|rs\.?)? ?[-–—_.]*|#?n[./]?a\.?|nil|nill|none|null|nan)$/i;
const AADHAAR_PATTERN = /(?<!\d)\d{4}[ -]?\d{4}[ -]?\d{4}(?!\d)/;
const INACTIVE_STATUS_PATTERN =
  /^(left|inactive|dropped( out)?|discontinued|removed|rejected|expired|हटाए गए|नामंज़ूर|वैधता खत्म)$/i;

export interface ParsedRow {
  rowNumber: number;
  student: StudentFields;
  grade: string | null;
  batch: string | null;
  joinedOn: string | null;
  feeInr: number | null;
  balanceInr: number;
}

type Cause = keyof Messages['imports']['problems'];
type CellResult<Value> = { value: Value } | { cause: Cause };

const CAUSES_BY_AMOUNT_MESSAGE: Partial<Record<MessageKey, Cause>> = {
  'validation.amountFractional': 'fractionalAmount',
  'validation.amountNegative': 'negativeAmount',
  'validation.amountTooLarge': 'largeAmount',
};

function parseTextCell(text: string, maxLength: number): CellResult<string> {
  if (AADHAAR_PATTERN.test(toAsciiDigits(text))) return { cause: 'aadhaar' };
  // Excel's plain CSV format replaces each letter outside its code page with a question mark.
  if (/\?\?|\uFFFD/.test(text)) return { cause: 'lostLetters' };
  return text.length > maxLength ? { cause: 'tooLong' } : { value: text };
}

function parseNameCell(text: string): CellResult<string> {
  const result = parseTextCell(text, MAX_NAME_LENGTH);
  const isName = /\p{L}/u.test(text) && !/^[#*]|:|\d{4}/.test(text);
  return 'cause' in result || isName ? result : { cause: 'notName' };
}

function parsePhoneCell(text: string): CellResult<string> {
  if (/^[\d.,]+e\+?\d+$/i.test(text)) return { cause: 'roundedPhone' };
  // A cell with several numbers gives its first.
  const [firstNumber = ''] = text.replace(/\.0+$/, '').split(/[/,;&]| or /);
  const value = parsePhone(firstNumber) ?? parsePhone(text.replaceAll(',', ''));
  return value ? { value } : { cause: 'invalidPhone' };
}

function parseEmailCell(text: string): CellResult<string> {
  const { data: value } = emailSchema.safeParse(text);
  return value ? { value } : { cause: 'invalidEmail' };
}

function parseDateCell(text: string, order: DateOrder): CellResult<string> {
  const value = parseDate(toAsciiDigits(text), order);
  return value ? { value } : { cause: 'invalidDate' };
}

function parseAmountCell(text: string): CellResult<number> {
  // "3.000" is three rupees or three thousand, depending on who typed it.
  if (/\.\d{3}$/.test(text)) return { cause: 'invalidAmount' };
  const amountText = toAsciiDigits(text)
    .replace(/^\?/, '₹')
    .replace(/ ?(₹|rs\.?|inr)$/i, '')
    .replace(/^\((.*)\)$/, '-$1')
    .replace(/(?<=\d) (?=\d)/g, ',');
  const result = rupeesSchema.safeParse(amountText);
  if (result.success) return { value: result.data };
  const [message] = Object.values(describeIssues(result.error.issues));
  return { cause: (message && CAUSES_BY_AMOUNT_MESSAGE[message.key]) ?? 'invalidAmount' };
}

export function isInactiveRow({ cells }: TableRow): boolean {
  return INACTIVE_STATUS_PATTERN.test(cells.status ?? '');
}

/** Parses every cell of a row. The row can be imported only when `problems` is empty. */
export function parseRow(
  { rowNumber, cells, hasExtraCells }: TableRow,
  dateOrder: DateOrder,
): { row: ParsedRow; problems: Message[] } {
  const problems: Message[] = [];

  function getText(field: ImportField): string {
    const text = cells[field] ?? '';
    return BLANK_PATTERN.test(text) ? '' : text;
  }

  function parseCell<Value>(text: string, parseText: (text: string) => CellResult<Value>): Value | null {
    if (!text) return null;
    const result = parseText(text);
    if ('value' in result) return result.value;
    const value = result.cause === 'aadhaar' ? '' : text.slice(0, MAX_QUOTED_LENGTH);
    problems.push({ key: `imports.problems.${result.cause}`, params: { value } });
    return null;
  }

  const fullName = compact([getText('name'), getText('lastName')]).join(' ');
  if (!fullName) problems.push({ key: 'imports.problems.noName' });
  const row = {
    rowNumber,
    student: {
      name: parseCell(fullName, parseNameCell) ?? '',
      rollNumber: parseCell(getText('rollNumber'), (text) => parseTextCell(text, 20)),
      phone: parseCell(getText('phone'), parsePhoneCell),
      email: parseCell(getText('email'), parseEmailCell),
      guardianName: parseCell(getText('guardianName'), parseNameCell),
      guardianPhone: parseCell(getText('guardianPhone'), parsePhoneCell),
    },
    grade: parseCell(getText('grade'), (text) => parseTextCell(text, 34)),
    batch: parseCell(getText('batch'), (text) => parseTextCell(text, 150)),
    joinedOn: parseCell(getText('joinedOn'), (text) => parseDateCell(text, dateOrder)),
    feeInr: parseCell(getText('monthlyFee'), parseAmountCell),
    balanceInr: parseCell(getText('balance'), parseAmountCell) ?? 0,
  };
  return { row, problems: hasExtraCells ? [{ key: 'imports.problems.extraCells' }] : problems };
}
