import type { ApiInputs } from '@tuition/core/contract';
import { getCollection } from '../../access';
import { createError, createFieldError } from '../../errors';
import { publishChange } from '../../realtime';
import type { StaffScope } from '../../scope';
import { recordActivity } from '../activity';
import { queueNotification } from '../notifications';
import { getContent } from './getContent';
import { submissionCollection } from './store';

export async function evaluateSubmission(
  scope: StaffScope,
  input: ApiInputs['submissions']['evaluate'],
): Promise<void> {
  const { batchId, contentId, marks, feedback } = input;
  const { maxMarks, title } = await getContent(scope, input);
  const areMarksValid = maxMarks === null ? marks === null : marks !== null && marks <= maxMarks;
  if (!areMarksValid) throw createFieldError('marks', 'submissions.marksRange', { maximum: maxMarks ?? 0 });

  const submissions = getCollection(scope, submissionCollection);
  const { _id, studentId, version } = await submissions.findOneOrThrow({
    _id: input.submissionId,
    contentId,
  });
  if (version !== input.version) throw createError('CONFLICT', 'submissions.resubmitted');
  await submissions.updateOne({ _id }, { $set: { status: 'evaluated', marks, feedback } });

  await recordActivity(scope, [
    {
      category: 'marks',
      studentId,
      message: { key: 'submissions.evaluatedActivity', params: { title, marks: marks ?? '–' } },
    },
  ]);
  await queueNotification(scope, {
    kind: 'marks',
    audience: { type: 'students', studentIds: [studentId] },
    message: { key: 'submissions.evaluatedNotification', params: { title } },
    path: `/batches/${batchId}/content/${contentId}`,
  });
  publishChange(scope, [`student:${studentId}`], ['content', 'home']);
}
