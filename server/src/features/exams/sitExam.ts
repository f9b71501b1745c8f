import type { ApiInputs } from '@tuition/core/contract';
import type { Answers, StudentExamParams } from '@tuition/core/exams';
import { getCollection } from '../../access';
import { createId } from '../../db';
import { createError } from '../../errors';
import { publishChange } from '../../realtime';
import type { StudentScope } from '../../scope';
import { runTransaction } from '../../writes';
import { getPublishedContentSummary, recordAwaitedResults } from '../classwork';
import { shareExamFiles } from './examFiles';
import { markAttempts } from './markAttempts';
import { buildAttemptFilter, buildExamFilter, getExam } from './readExam';
import { getAttemptDeadline } from './schedule';
import { attemptCollection, examCollection } from './store';

type AnswersRequest = ApiInputs['exams']['saveAnswers'];

/** Starts the student's only attempt. A repeated call leaves its deadline and answers unchanged. */
export async function startAttempt(scope: StudentScope, params: StudentExamParams): Promise<void> {
  const exams = getCollection(scope, examCollection);
  const exam = await exams.findOneOrThrow(buildExamFilter(params), {
    fields: ['type', 'opensAt', 'closesAt', 'durationMinutes', 'isPaperShared'],
  });
  const endsAt = getAttemptDeadline(exam, scope.now);
  if (scope.now < exam.opensAt) throw createError('CONFLICT', 'exams.notOpen');
  if (endsAt && endsAt <= scope.now) throw createError('CONFLICT', 'exams.closed');

  if (!exam.isPaperShared) {
    await shareExamFiles(scope, exam._id, 'paper');
    if (exam.type === 'dpp') await shareExamFiles(scope, exam._id, 'solutions');
    await exams.updateOne({ _id: exam._id }, { $set: { isPaperShared: true } });
  }
  const attempt = {
    _id: createId(),
    startedAt: scope.now,
    endsAt,
    answers: {},
    lateAnswers: {},
    lateReceivedAt: null,
    isMarked: false,
    marks: null,
    correctIndexes: [],
  };
  const { batchId, contentId, studentId } = params;
  // MongoDB retries a concurrent upsert only when the filter is exactly the unique index.
  await getCollection(scope, attemptCollection).updateOne(
    { contentId, studentId },
    { $setOnInsert: { ...attempt, batchId } },
    { upsert: true },
  );
}

/** MongoDB compares documents field by field, so `$max` with `revision` first keeps each newest answer. */
function buildMaxOperand(field: 'answers' | 'lateAnswers', answers: Answers) {
  return Object.fromEntries(
    Object.entries(answers).map(([index, { revision, value, isMarkedForReview }]) => [
      `${field}.${index}`,
      { revision, value, isMarkedForReview },
    ]),
  );
}

function selectChangedAnswers(answers: Answers, storedAnswers: Answers): Answers {
  const changedEntries = Object.entries(answers).filter(([index, { revision, value }]) => {
    const stored = storedAnswers[index];
    return revision > (stored?.revision ?? -1) && value !== (stored?.value ?? '');
  });
  return Object.fromEntries(changedEntries);
}

/** Stores the answers, or keeps them apart when the attempt has ended. `ending` applies only to a running attempt. */
export async function saveAnswers(
  scope: StudentScope,
  request: AnswersRequest,
  ending: { endsAt?: Date } = {},
): Promise<void> {
  const attempts = getCollection(scope, attemptCollection);
  const filter = buildAttemptFilter(request);
  const { matchedCount } = await attempts.updateOne(
    { ...filter, endsAt: { $gt: scope.now } },
    { $max: buildMaxOperand('answers', request.answers), $set: { ...ending, isMarked: false } },
  );
  if (matchedCount > 0) return;

  const attempt = await attempts.findOneOrThrow(filter, { fields: ['endsAt', 'answers'] });
  if (attempt.endsAt === null) {
    // The first answer in a practice set is final, because it unlocks the solution.
    const answers = { $mergeObjects: [{ $literal: request.answers }, '$answers'] };
    await attempts.updateOne({ ...filter, endsAt: null }, [{ $set: { ...ending, answers } }]);
    return;
  }
  const lateAnswers = selectChangedAnswers(request.answers, attempt.answers);
  if (Object.keys(lateAnswers).length === 0) return;
  await attempts.updateOne(filter, {
    $max: buildMaxOperand('lateAnswers', lateAnswers),
    $set: { lateReceivedAt: scope.now },
  });
  publishChange(scope, [`staff:${scope.workspace._id}`, `student:${request.studentId}`], ['exams']);
}

/** Ends the attempt. A job marks a test, so that a whole batch can submit at once. */
export async function submitAttempt(scope: StudentScope, request: AnswersRequest): Promise<void> {
  const { studentId } = request;
  const [content] = await Promise.all([
    getPublishedContentSummary(scope, request),
    saveAnswers(scope, request, { endsAt: scope.now }),
  ]);
  if (content.type === 'test') return recordAwaitedResults(scope, content, [studentId]);
  await runTransaction(scope, async (transactionScope) =>
    markAttempts(transactionScope, await getExam(transactionScope, request), { studentId }),
  );
}
