import type { Message } from '../i18n';
import { normalizeSymbols, parseAnswerKey, type AnswerKey } from './answerKey';

export const DIGIT_MEANINGS = ['options', 'numbers'] as const;
type DigitMeaning = (typeof DIGIT_MEANINGS)[number];

const BUBBLE_COUNT = 4;
const NUMBER_PREFIX = String.raw`(?:Q\.? ?)?0*`;
// A hyphen after a space and before a digit is a minus sign, not a separator.
const NUMBER_SEPARATOR = String.raw`(?: ?[.):=,;]|-| -(?![\d.])| |(?=[A-D(]))`;
const BARE_DIGITS_PATTERN = /^[1-4](?:(?: ?, ?| or )[1-4])*$/;

interface KeyList {
  entries: { number: number; key: AnswerKey; optionCount: number }[];
  /** True when an answer such as `3` could be an option or a number. */
  hasBareDigits: boolean;
  problem: Message | null;
}

/** Prefers the start of a line, because the same digits may also occur inside a numerical answer. */
function findQuestionNumber(text: string, number: number): RegExpExecArray | null {
  const marker = `${NUMBER_PREFIX}${number}${NUMBER_SEPARATOR}`;
  return new RegExp(`\n${marker}`, 'i').exec(text) ?? new RegExp(`[ ,;]${marker}`, 'i').exec(text);
}

function splitAnswers(text: string): { number: number; answer: string }[] {
  if (!/\d/.test(text)) {
    const groups = text.split(text.includes('\n') ? '\n' : /[ ,;]+/);
    return (groups.length === 1 ? text.split('') : groups).map((answer, index) => ({
      number: index + 1,
      answer,
    }));
  }
  const answers = [];
  let number = Number(new RegExp(`^${NUMBER_PREFIX}(\\d{1,3})`, 'im').exec(text)?.[1] ?? 1);
  let remainder = `\n${text}`;
  let marker = findQuestionNumber(remainder, number);
  while (marker) {
    remainder = remainder.slice(marker.index + marker[0].length).replace(/^ /, '');
    marker = findQuestionNumber(remainder, number + 1);
    answers.push({ number, answer: remainder.slice(0, marker?.index).replace(/[ ,;.]{1,3}$/, '') });
    number += 1;
  }
  return answers;
}

/** Parses the typed key of a printed paper: `1. B 2. A, C 3. 45.8 ± 0.2`, or single letters without numbers. */
export function parseKeyList(typedText: string, digitMeaning: DigitMeaning | null): KeyList {
  const text = typedText
    .split(/[\r\n]+/)
    .map(normalizeSymbols)
    .filter(Boolean)
    .join('\n');
  const isNumbered = /\d/.test(text);
  const answers = splitAnswers(text);
  const hasBareDigits = answers.some(({ answer }) => BARE_DIGITS_PATTERN.test(answer));
  const createFailure = (problem: Message): KeyList => ({ entries: [], hasBareDigits, problem });
  if (answers.length === 0) return createFailure({ key: 'exams.unreadableKey', params: { number: 1 } });
  if (hasBareDigits && digitMeaning === null) return createFailure({ key: 'exams.ambiguousKey' });

  const entries = [];
  for (const { number, answer } of answers) {
    const isChoice = BARE_DIGITS_PATTERN.test(answer) ? digitMeaning === 'options' : /^[a-z(]/i.test(answer);
    const optionCount = isChoice ? BUBBLE_COUNT : 0;
    // A letter beside a digit is a skipped question number. Without numbers, `AB` could be one answer or two.
    const isAmbiguous = isNumbered ? /\b[a-d]+\b/i.test(answer) && /\d/.test(answer) : answer.length > 1;
    const key = isAmbiguous ? null : parseAnswerKey(answer, optionCount);
    if (!key) return createFailure({ key: 'exams.unreadableKey', params: { number } });
    entries.push({ number, key, optionCount });
  }
  return { entries, hasBareDigits, problem: null };
}
