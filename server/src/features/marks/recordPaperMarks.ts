import type { ApiInputs } from '@tuition/core/contract';
import { createError, createFieldError } from '../../errors';
import type { StaffScope } from '../../scope';
import { leaveTransaction } from '../../writes';
import { getPublishedContentSummary } from '../classwork';
import { areEnrolled } from '../enrolments';
import { recordMarks } from './recordMarks';

/** Saves the marks grid of a paper test, wholly or not at all. Returns how many marks changed. */
export async function recordPaperMarks(
  scope: StaffScope,
  request: ApiInputs['marks']['record'],
): Promise<number> {
  const { batchId, entries } = request;
  const studentIds = [...new Set(entries.map(({ studentId }) => studentId))];
  const [content, areAllEnrolled] = await Promise.all([
    getPublishedContentSummary(scope, request),
    areEnrolled(leaveTransaction(scope), batchId, studentIds),
  ]);
  const { maxMarks } = content;
  if (content.answerMode !== 'paper' || maxMarks === null)
    throw createError('CONFLICT', 'marks.notRecordable');

  const invalidIndex = entries.findIndex(({ marks }) => marks !== null && marks > maxMarks);
  if (invalidIndex >= 0)
    throw createFieldError(`entries.${invalidIndex}.marks`, 'submissions.marksRange', { maximum: maxMarks });

  if (!areAllEnrolled) throw createError('NOT_FOUND', 'marks.notEnrolled');
  return recordMarks(scope, content, entries);
}
