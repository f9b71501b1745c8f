import { maxBy } from 'es-toolkit';
import { sumMarks } from '../common';
import { parseInterval, parseMillionths } from '../questions';
import type { Answers, ExamQuestion, Marking, Outcome } from './schemas';

export const MARKING_PRESETS = {
  jeeMain: { correctMarks: 4, penalty: 1, hasPartialCredit: false },
  jeeAdvanced: { correctMarks: 4, penalty: 2, hasPartialCredit: true },
  jeeAdvancedMinusOne: { correctMarks: 4, penalty: 1, hasPartialCredit: true },
  noPenalty: { correctMarks: 1, penalty: 0, hasPartialCredit: false },
} satisfies Record<string, Marking>;

export interface QuestionScore {
  outcome: Outcome;
  marks: number;
}

type KeyedQuestion = Pick<ExamQuestion, 'kind' | 'key' | 'status' | 'marking'>;

function isWithinInterval(value: string, accepted: string): boolean {
  const millionths = parseMillionths(value);
  const interval = parseInterval(accepted);
  return (
    millionths !== null &&
    interval !== null &&
    millionths >= interval.minimum &&
    millionths <= interval.maximum
  );
}

/** Returns null when `value` earns nothing against this accepted answer. */
function compareAnswer(
  { kind, marking }: KeyedQuestion,
  value: string,
  accepted: string,
): QuestionScore | null {
  const correctScore = { outcome: 'correct', marks: marking.correctMarks } as const;
  if (kind === 'numerical') return isWithinInterval(value, accepted) ? correctScore : null;
  const letters = [...new Set(value)];
  if (!letters.every((letter) => accepted.includes(letter))) return null;
  if (letters.length === accepted.length) return correctScore;
  return marking.hasPartialCredit
    ? { outcome: 'partial', marks: Math.min(letters.length, marking.correctMarks) }
    : null;
}

/** `value` is option letters or decimal text, and empty when unanswered. The best accepted answer counts. */
export function markAnswer(question: KeyedQuestion, value: string): QuestionScore {
  const { status, key, marking } = question;
  if (status === 'dropped') return { outcome: 'dropped', marks: 0 };
  if (status === 'bonus') return { outcome: 'bonus', marks: marking.correctMarks };
  // A sign or a point alone is what remains of a deleted number.
  if (/^[-.]*$/.test(value)) return { outcome: 'blank', marks: 0 };
  const scores = key.flatMap((accepted) => compareAnswer(question, value, accepted) ?? []);
  // Subtraction, because negating a penalty of 0 gives -0.
  return maxBy(scores, ({ marks }) => marks) ?? { outcome: 'wrong', marks: 0 - marking.penalty };
}

/** Adds `outcome` and `marks` to each question. */
export function markQuestions<Question extends KeyedQuestion>(questions: Question[], answers: Answers) {
  return questions.map((question, index) => ({
    ...question,
    ...markAnswer(question, answers[index]?.value ?? ''),
  }));
}

export function getTotalMarks(scores: QuestionScore[]): number {
  return sumMarks(scores.map(({ marks }) => marks));
}

export function getMaxMarks(questions: KeyedQuestion[]): number {
  return sumMarks(questions.map(({ status, marking }) => (status === 'dropped' ? 0 : marking.correctMarks)));
}
