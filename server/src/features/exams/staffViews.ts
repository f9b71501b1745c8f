import type { ApiInputs } from '@tuition/core/contract';
import { getDistribution, getMaxMarks, getStanding, type ExamParams } from '@tuition/core/exams';
import { countBy, maxBy, orderBy, round, sumBy } from 'es-toolkit';
import { getCollection } from '../../access';
import { addId } from '../../db';
import type { StaffScope } from '../../scope';
import { addStudentNames } from '../students';
import { getExam, getMarksFrequencies, isAttemptFinished } from './readExam';
import { attemptCollection } from './store';

async function countCorrectAnswers(scope: StaffScope, contentId: string): Promise<Map<number, number>> {
  const groups = await getCollection(scope, attemptCollection).aggregate<{ _id: number; count: number }>([
    { $match: { contentId } },
    { $project: { correctIndexes: 1 } },
    { $unwind: '$correctIndexes' },
    { $group: { _id: '$correctIndexes', count: { $sum: 1 } } },
  ]);
  return new Map(groups.map(({ _id, count }) => [_id, count]));
}

export async function getExamForStaff(scope: StaffScope, params: ExamParams) {
  const [exam, frequencies, correctCountsByIndex] = await Promise.all([
    getExam(scope, params),
    getMarksFrequencies(scope, params.contentId),
    countCorrectAnswers(scope, params.contentId),
  ]);
  const maxMarks = getMaxMarks(exam.questions);
  const markedCount = sumBy(frequencies, ({ count }) => count);
  const marksTotal = sumBy(frequencies, ({ marks, count }) => marks * count);
  return {
    ...exam,
    maxMarks,
    markedCount,
    questions: exam.questions.map((question) => ({
      ...question,
      correctCount: correctCountsByIndex.get(question.index) ?? 0,
    })),
    averageMarks: markedCount === 0 ? null : round(marksTotal / markedCount, 1),
    highestMarks: maxBy(frequencies, ({ marks }) => marks)?.marks ?? null,
    distribution: getDistribution(frequencies, maxMarks),
  };
}

/** Lists attempts with late answers first, then by marks. The cursor is the last attempt's id. */
export async function listAttempts(
  scope: StaffScope,
  { batchId, contentId, cursor, limit }: ApiInputs['exams']['listAttempts'],
) {
  const attempts = await getCollection(scope, attemptCollection).find(
    { batchId, contentId },
    { fields: ['studentId', 'endsAt', 'marks', 'lateAnswers', 'lateReceivedAt'] },
  );
  const countsByMarks = countBy(
    attempts.flatMap(({ marks }) => marks ?? []),
    (marks) => marks,
  );
  const frequencies = Object.entries(countsByMarks).map(([marks, count]) => ({
    marks: Number(marks),
    count,
  }));
  const sorted = orderBy(
    attempts,
    [({ lateReceivedAt }) => lateReceivedAt !== null, ({ marks }) => marks ?? -Infinity, '_id'],
    ['desc', 'desc', 'asc'],
  );
  const startIndex = sorted.findIndex(({ _id }) => _id === cursor) + 1;
  const rows = sorted.slice(startIndex, startIndex + limit).map((attempt) => ({
    ...addId(attempt),
    isFinished: isAttemptFinished(attempt, scope.now),
    rank: attempt.marks === null ? null : getStanding(attempt.marks, frequencies).rank,
    lateAnswerCount: Object.keys(attempt.lateAnswers).length,
  }));
  const hasNextPage = startIndex + limit < sorted.length;
  return {
    items: await addStudentNames(scope, rows),
    nextCursor: hasNextPage ? (rows.at(-1)?.id ?? null) : null,
  };
}
