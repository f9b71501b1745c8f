import { parsePhone } from '@tuition/core/common';
import { importFieldSchema, type ImportField } from '@tuition/core/imports';
import { compact, uniq } from 'es-toolkit';
import { splitWords } from '../students';

export const HEADER_SEARCH_ROW_COUNT = 30;
const MAX_HEADING_LENGTH = 80;

const FILLER_WORDS = new Set(
  's of the in no num number id address rs inr rupees amount amt dd mm yy yyyy का की के नंबर नं संख्या राशि'.split(
    ' ',
  ),
);
const STUDENT = '(students?|childs?|candidates?|pupils?|छात्रा?|विद्यार्थी)';
const GUARDIAN = '((fathers?|mothers?|parents?|guardians?|पिता|माता|अभिभावक|पालक)(or)?)+';
const PHONE = '(phone|ph|mobile|mob|cell|contact|tel|telephone|whatsapp|मोबाइल|फोन|संपर्क)+[12]?';
const FEE = '(fees?|फीस|शुल्क)';

/** Each pattern is tested against a heading's words, joined without spaces and without `FILLER_WORDS`. */
const HEADING_PATTERNS: Record<ImportField, RegExp> = {
  name: new RegExp(`^(${STUDENT}|${STUDENT}?(full|first)?(names?|नाम|नाव)${STUDENT}?)$`),
  lastName: /^(lastname|surname|familyname|उपनाम|सरनेम)$/,
  rollNumber: /^(roll|admission|adm|reg|registration|enroll?ment|gr|रोल|अनुक्रमांक)$/,
  phone: new RegExp(`^${STUDENT}?${PHONE}${STUDENT}?$`),
  email: new RegExp(`^(${STUDENT}|${GUARDIAN})?([eg]?mail|ईमेल)$`),
  guardianName: new RegExp(`^(name)?${GUARDIAN}(name|नाम)?$`),
  guardianPhone: new RegExp(`^(${GUARDIAN}${PHONE}|${PHONE}${GUARDIAN})$`),
  grade: /^(class|std|standard|grade|कक्षा)$/,
  batch: /^(batch|course|subject|group|बैच|विषय)(name|नाम)?$/,
  joinedOn:
    /^(doj|doa|joined(on)?|joining|date(joined|joining|admission)|(join|joined|joining|admission|start|enroll?ment)date|(प्रवेश|दाखिले)(तिथि|दिनांक|तारीख))$/,
  monthlyFee: new RegExp(`^(monthly|मासिक|महीने)?(tuition)?${FEE}(monthly|month|permonth|pm)?$`),
  balance: new RegExp(
    `^(opening|old|previous|total|पिछला)?${FEE}?(balance|bal|pending|dues?|arrears?|outstanding|बकाया|शेष)+${FEE}?$`,
  ),
  status: /^(status|स्थिति)$/,
};

function matchHeading(heading: string): ImportField | null {
  if (heading.length > MAX_HEADING_LENGTH) return null;
  const words = splitWords(heading);
  if (/^student (id|no|number)$/.test(words.join(' '))) return 'rollNumber';
  const key = words.filter((word) => !FILLER_WORDS.has(word)).join('');
  return importFieldSchema.options.find((field) => HEADING_PATTERNS[field].test(key)) ?? null;
}

export function countKnownHeadings(row: string[]): number {
  return uniq(compact(row.map(matchHeading))).length;
}

/** Returns the index of the early row with the most known headings, or -1 when no row has one. */
export function findHeaderIndex(rows: string[][]): number {
  const counts = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(countKnownHeadings);
  return counts.indexOf(Math.max(1, ...counts));
}

export function isAadhaarHeading(heading: string): boolean {
  return /\b(aa?dhaa?r|uid)|आधार/i.test(heading);
}

/** Keeps each field on the first column that has it. */
export function dropRepeatedFields(fields: (ImportField | null)[]): (ImportField | null)[] {
  return fields.map((field, index) => (fields.indexOf(field) === index ? field : null));
}

export function matchColumnsByHeading(headings: string[]): (ImportField | null)[] {
  return headings.map(matchHeading);
}

/** For a source without headings. `examples` has each column's first value. */
export function matchColumnsByValue(examples: string[]): (ImportField | null)[] {
  return examples.map((example) => {
    if (parsePhone(example)) return 'phone';
    if (example.includes('@')) return 'email';
    return /^\p{L}\D*$/u.test(example) ? 'name' : null;
  });
}
