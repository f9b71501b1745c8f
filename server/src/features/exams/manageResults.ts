import type { ApiInputs } from '@tuition/core/contract';
import { getMaxMarks, mergeAnswers } from '@tuition/core/exams';
import { parseAnswerKeyOfKind } from '@tuition/core/questions';
import { min as getEarliestDate } from 'date-fns/min';
import { getCollection } from '../../access';
import { createFieldError, createNotFoundError } from '../../errors';
import type { StaffScope, WorkspaceScope } from '../../scope';
import { recordActivity } from '../activity';
import { shareExamFiles } from './examFiles';
import { markAttempts, saveScores } from './markAttempts';
import { areResultsVisible, buildExamFilter, getExam, publishExamChange } from './readExam';
import { updateExam } from './schedule';
import { attemptCollection, examCollection, type ExamDocument } from './store';

/** Closes the test and ends running attempts, so that nobody can still answer once the solutions are visible. */
export async function releaseResults(scope: WorkspaceScope, previous: ExamDocument): Promise<void> {
  if (areResultsVisible(previous)) return;
  const { now } = scope;
  const exam = await updateExam(scope, previous, {
    releasedAt: now,
    opensAt: getEarliestDate([previous.opensAt, now]),
    closesAt: getEarliestDate([previous.closesAt ?? now, now]),
  });
  await getCollection(scope, attemptCollection).updateMany(
    { contentId: exam._id, endsAt: { $gt: now } },
    { $set: { endsAt: now } },
  );
  await shareExamFiles(scope, exam._id, 'paper');
  await shareExamFiles(scope, exam._id, 'solutions');
  await markAttempts(scope, exam);
}

export async function correctKey(
  scope: StaffScope,
  request: ApiInputs['exams']['correctKey'],
): Promise<void> {
  const exam = await getExam(scope, request);
  const question = exam.questions[request.index];
  if (!question) throw createNotFoundError();
  const key = parseAnswerKeyOfKind(request.answer, question.kind, question.optionCount);
  if (!key) throw createFieldError('answer', 'questions.invalidAnswer');
  const questions = exam.questions.with(request.index, { ...question, key, status: request.status });
  if (getMaxMarks(questions) === 0) throw createFieldError('status', 'exams.lastQuestion');

  await markAttempts(scope, await updateExam(scope, exam, { questions }));
  const params = { number: question.number, title: exam.title };
  await recordActivity(scope, [
    { category: 'marks', studentId: null, message: { key: 'exams.keyChangedActivity', params } },
  ]);
}

export async function resolveLateAnswers(
  scope: StaffScope,
  request: ApiInputs['exams']['resolveLateAnswers'],
): Promise<void> {
  const exam = await getExam(scope, request);
  const attempts = getCollection(scope, attemptCollection);
  const { _id, studentId, endsAt, answers, lateAnswers } = await attempts.findOneOrThrow({
    _id: request.attemptId,
    contentId: exam._id,
  });
  const acceptedAnswers = request.isAccepted ? mergeAnswers(answers, lateAnswers) : answers;
  await attempts.updateOne(
    { _id },
    { $set: { answers: acceptedAnswers, lateAnswers: {}, lateReceivedAt: null } },
  );
  publishExamChange(scope, exam.batchId);
  if (!request.isAccepted) return;

  const isFinished = endsAt !== null && endsAt <= scope.now;
  if (isFinished) await saveScores(scope, exam, [{ _id, studentId, answers: acceptedAnswers }]);
  const params = { title: exam.title };
  await recordActivity(scope, [
    { category: 'marks', studentId, message: { key: 'exams.lateAcceptedActivity', params } },
  ]);
}

export async function setTopRanks(
  scope: StaffScope,
  request: ApiInputs['exams']['setTopRanks'],
): Promise<void> {
  const { matchedCount } = await getCollection(scope, examCollection).updateOne(buildExamFilter(request), {
    $set: { showsTopRanks: request.showsTopRanks },
  });
  if (matchedCount === 0) throw createNotFoundError();
  publishExamChange(scope, request.batchId);
}
