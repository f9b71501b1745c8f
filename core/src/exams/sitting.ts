import type { QuestionKind } from '../questions';
import { PAPER_PAGE_SIZE, type Answers } from './schemas';

export function getPaperPageIndex(questionIndex: number): number {
  return Math.floor(questionIndex / PAPER_PAGE_SIZE);
}

/** Keeps the highest revision of each question's answer. */
export function mergeAnswers(...answerSets: Answers[]): Answers {
  const merged: Answers = {};
  for (const [index, answer] of answerSets.flatMap((answers) => Object.entries(answers))) {
    if (answer.revision > (merged[index]?.revision ?? -1)) merged[index] = answer;
  }
  return merged;
}

/** Returns the answer after a tap on `letter`. A tap on a selected option clears it. */
export function toggleOption(kind: QuestionKind, value: string, letter: string): string {
  if (value.includes(letter)) return value.replace(letter, '');
  return kind === 'multiple' ? (value + letter).split('').sort().join('') : letter;
}

/** Formats a duration as `m:ss` or `h:mm:ss`, rounded up to a second. */
export function formatCountdown(durationMs: number): string {
  const seconds = Math.max(0, Math.ceil(durationMs / 1000));
  const minutes = Math.floor(seconds / 60);
  const padNumber = (value: number) => String(value).padStart(2, '0');
  const leadingPart = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${padNumber(minutes % 60)}`;
  return `${leadingPart}:${padNumber(seconds % 60)}`;
}
