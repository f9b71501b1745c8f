export const QUESTION_KINDS = ['single', 'multiple', 'numerical'] as const;
export type QuestionKind = (typeof QUESTION_KINDS)[number];

export const OPTION_LETTERS = ['A', 'B', 'C', 'D', 'E', 'F'];

/** The accepted answers. Each is sorted option letters (`AC`), a number, `2 – 3` or `45.8 ± 0.2`. */
export type AnswerKey = string[];

const DECIMAL_COUNT = 6;
const DECIMAL_PATTERN = /^([+-]?)(?=\.?\d)(\d{0,9})(?:\.(\d{0,6}))?$/;
const INTERVAL_PATTERN = /^([+-]?[\d.]+)(?: ?(±|to|से|-) ?([+-]?[\d.]+))?$/i;
const DEVANAGARI_ZERO = 0x966;

/** Parses decimal text as an integer count of millionths, so that comparisons are exact. */
export function parseMillionths(text: string): number | null {
  const match = DECIMAL_PATTERN.exec(text);
  if (!match) return null;
  const [, sign = '', whole = '', fraction = ''] = match;
  return Number(sign + whole + fraction.padEnd(DECIMAL_COUNT, '0'));
}

/** Converts full-width forms, Devanagari digits, dashes and runs of white space to their ASCII forms. */
export function normalizeSymbols(text: string): string {
  return text
    .replace(/[\uFF01-\uFF5E]/g, (character) => character.normalize('NFKC'))
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO))
    .replace(/[−–—]/g, '-')
    .replace(/\+\/?-/g, '±')
    .replace(/\u200B/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the inclusive bounds in millionths, and the canonical text. */
export function parseInterval(text: string): { minimum: number; maximum: number; text: string } | null {
  const [, firstText = '', operator, secondText = firstText] =
    INTERVAL_PATTERN.exec(normalizeSymbols(text)) ?? [];
  const first = parseMillionths(firstText);
  const second = parseMillionths(secondText);
  if (first === null || second === null) return null;
  const interval =
    operator === '±'
      ? { minimum: first - second, maximum: first + second, text: `${firstText} ± ${secondText}` }
      : { minimum: first, maximum: second, text: operator ? `${firstText} – ${secondText}` : firstText };
  return interval.minimum <= interval.maximum ? interval : null;
}

/** Converts a label such as `b` or `2` to a zero-based index. The result is negative for any other text. */
export function getOptionIndex(label: string): number {
  return /^\d$/.test(label) ? Number(label) - 1 : OPTION_LETTERS.indexOf(label.toUpperCase());
}

function parseOptionSet(text: string, optionCount: number): string | null {
  if (/\d\.?\d/.test(text)) return null;
  const labels = text.replace(/\b(and|options?|both)\b|और|[\s,;&().[\]]/gi, '').split('');
  const indexes = labels.map(getOptionIndex);
  const letters = OPTION_LETTERS.slice(0, optionCount).filter((_letter, index) => indexes.includes(index));
  return letters.length > 0 && letters.length === labels.length ? letters.join('') : null;
}

/** Parses a typed answer, or returns null. An `optionCount` of 0 means a numerical question. */
export function parseAnswerKey(text: string, optionCount: number): AnswerKey | null {
  const separator = optionCount === 0 ? / or | या |\|/i : / or | या |[|/]/i;
  const answers = normalizeSymbols(text)
    .split(separator)
    .map((part) =>
      optionCount === 0 ? (parseInterval(part)?.text ?? null) : parseOptionSet(part, optionCount),
    );
  return answers.every((answer) => answer !== null) ? [...new Set(answers)] : null;
}

export function inferQuestionKind(key: AnswerKey, optionCount: number): QuestionKind {
  if (optionCount === 0) return 'numerical';
  return key.some((answer) => answer.length > 1) ? 'multiple' : 'single';
}

/** As `parseAnswerKey`, but also null for a set of options on a single-choice question. */
export function parseAnswerKeyOfKind(
  text: string,
  kind: QuestionKind,
  optionCount: number,
): AnswerKey | null {
  const key = parseAnswerKey(text, optionCount);
  return key && kind === 'single' && inferQuestionKind(key, optionCount) !== 'single' ? null : key;
}

/** Formats `key` as text that `parseAnswerKey` reads back. */
export function serializeAnswerKey(key: AnswerKey): string {
  return key.join(' or ');
}
