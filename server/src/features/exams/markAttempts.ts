import { getTotalMarks, markQuestions } from '@tuition/core/exams';
import type { Filter } from 'mongodb';
import { getCollection } from '../../access';
import { publishChange } from '../../realtime';
import type { WorkspaceScope } from '../../scope';
import { getPublishedContentSummary, recordAwaitedResults } from '../classwork';
import { recordMarks } from '../marks';
import { areResultsVisible } from './readExam';
import { attemptCollection, type AttemptDocument, type ExamDocument } from './store';

type FinishedAttempt = Pick<AttemptDocument, '_id' | 'studentId' | 'answers'>;

/** Stores each attempt's marks. They reach the gradebook only once results are visible. */
export async function saveScores(
  scope: WorkspaceScope,
  exam: ExamDocument,
  finishedAttempts: AsyncIterable<FinishedAttempt> | FinishedAttempt[],
): Promise<void> {
  const scores = [];
  for await (const { _id, studentId, answers } of finishedAttempts) {
    const questions = markQuestions(exam.questions, answers);
    const correctIndexes = questions.filter(({ outcome }) => outcome === 'correct').map(({ index }) => index);
    scores.push({ _id, studentId, marks: getTotalMarks(questions), correctIndexes });
  }
  if (scores.length === 0) return;
  await getCollection(scope, attemptCollection).bulkUpdate(
    scores.map(({ _id, marks, correctIndexes }) => ({
      filter: { _id },
      update: { $set: { isMarked: true, marks, correctIndexes } },
    })),
  );

  const content = await getPublishedContentSummary(scope, { batchId: exam.batchId, contentId: exam._id });
  if (areResultsVisible(exam)) await recordMarks(scope, content, scores, { isSilent: exam.type === 'dpp' });
  else
    await recordAwaitedResults(
      scope,
      content,
      scores.map(({ studentId }) => studentId),
    );
  publishChange(scope, [`staff:${scope.workspace._id}`], ['exams']);
}

/** Marks the finished attempts that match `filter`. */
export async function markAttempts(
  scope: WorkspaceScope,
  exam: ExamDocument,
  filter: Filter<AttemptDocument> = {},
): Promise<void> {
  const finishedAttempts = getCollection(scope, attemptCollection).iterate(
    { ...filter, contentId: exam._id, endsAt: { $lte: scope.now } },
    { fields: ['studentId', 'answers'] },
  );
  await saveScores(scope, exam, finishedAttempts);
}
