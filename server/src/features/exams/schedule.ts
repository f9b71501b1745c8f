import type { ApiInputs } from '@tuition/core/contract';
import type { ExamSchedule } from '@tuition/core/exams';
import { addMinutes } from 'date-fns/addMinutes';
import { min as getEarliestDate } from 'date-fns/min';
import { isEqual } from 'es-toolkit';
import { getCollection } from '../../access';
import { createFieldError } from '../../errors';
import type { StaffScope, WorkspaceScope } from '../../scope';
import { updateQuestionContent } from '../classwork';
import { getExam, publishExamChange, toContentFields } from './readExam';
import { attemptCollection, examCollection, type ExamDocument } from './store';

/** A student who starts late gets only the time until the test closes. A practice set has no deadline. */
export function getAttemptDeadline(
  { durationMinutes, closesAt }: Pick<ExamDocument, 'durationMinutes' | 'closesAt'>,
  startedAt: Date,
): Date | null {
  if (durationMinutes === null || closesAt === null) return null;
  return getEarliestDate([addMinutes(startedAt, durationMinutes), closesAt]);
}

/** Validates a form's fields and converts them to their stored form. */
export function resolveSchedule(
  now: Date,
  type: ExamDocument['type'],
  fields: ExamSchedule,
  previousClosesAt: Date | null = null,
) {
  const isTest = type === 'test';
  const opensAt = fields.opensAt ? new Date(fields.opensAt) : now;
  const closesAt = fields.closesAt ? new Date(fields.closesAt) : null;
  if (isTest && closesAt === null) throw createFieldError('closesAt', 'validation.required');
  if (isTest && fields.durationMinutes === null)
    throw createFieldError('durationMinutes', 'validation.required');
  const isMovedToPast = closesAt !== null && closesAt <= now && !isEqual(closesAt, previousClosesAt);
  if (isMovedToPast || (closesAt && closesAt <= opensAt))
    throw createFieldError('closesAt', 'exams.closesTooEarly');
  return {
    title: fields.title,
    opensAt,
    closesAt,
    durationMinutes: isTest ? fields.durationMinutes : null,
    releasesAtClose: isTest && fields.releasesAtClose,
  };
}

/** Stores `changes`, keeps the content item consistent with them, and returns the changed exam. */
export async function updateExam(
  scope: WorkspaceScope,
  previous: ExamDocument,
  changes: Partial<ExamDocument>,
): Promise<ExamDocument> {
  const exam = { ...previous, ...changes };
  await getCollection(scope, examCollection).updateOne({ _id: exam._id }, { $set: changes });
  await updateQuestionContent(scope, { ...previous, dueAt: previous.closesAt }, toContentFields(exam));
  publishExamChange(scope, exam.batchId);
  return exam;
}

/** Running attempts follow the new times. After the release, only the title changes. */
export async function updateSchedule(
  scope: StaffScope,
  request: ApiInputs['exams']['updateSchedule'],
): Promise<void> {
  const previous = await getExam(scope, request);
  const changes = previous.releasedAt
    ? { title: request.title }
    : resolveSchedule(scope.now, previous.type, request, previous.closesAt);
  const exam = await updateExam(scope, previous, changes);
  const attempts = getCollection(scope, attemptCollection);
  const running = await attempts.find(
    { contentId: exam._id, endsAt: { $gt: scope.now } },
    { fields: ['startedAt'] },
  );
  await attempts.bulkUpdate(
    running.map(({ _id, startedAt }) => ({
      filter: { _id },
      update: { $set: { endsAt: getAttemptDeadline(exam, startedAt) } },
    })),
  );
}
