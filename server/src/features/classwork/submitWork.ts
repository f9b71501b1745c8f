import type { ApiInputs } from '@tuition/core/contract';
import { getCollection } from '../../access';
import { createId } from '../../db';
import { createError } from '../../errors';
import { publishChange } from '../../realtime';
import type { StudentScope } from '../../scope';
import { attachFiles, detachFiles } from '../files';
import { getContent } from './getContent';
import { submissionCollection } from './store';

export async function submitWork(
  scope: StudentScope,
  input: ApiInputs['submissions']['submit'],
): Promise<string> {
  const { batchId, contentId, studentId } = input;
  const content = await getContent(scope, input);
  if (content.type === 'material') throw createError('CONFLICT', 'submissions.notAccepted');

  const submissions = getCollection(scope, submissionCollection);
  const previous = await submissions.findOne({ contentId, studentId }, { fields: ['status'] });
  if (previous?.status === 'evaluated') throw createError('CONFLICT', 'submissions.alreadyEvaluated');

  const submissionId = previous?._id ?? createId();
  const files = await attachFiles(scope, input.fileIds, {
    kind: 'submission',
    ownerId: submissionId,
    label: content.title,
    batchId,
    staffPermission: 'classwork.manage',
    students: { studentId },
  });
  if (previous) await detachFiles(scope, submissionId, input.fileIds);

  const isLate = content.dueAt !== null && scope.now > content.dueAt;
  await submissions.updateOne(
    { contentId, studentId },
    {
      $set: {
        text: input.text,
        files,
        isLate,
        status: isLate ? 'late' : 'submitted',
        submittedAt: scope.now,
        savedAt: input.savedAt ? new Date(input.savedAt) : null,
      },
      $inc: { version: 1 },
      $setOnInsert: { _id: submissionId, batchId, marks: null, feedback: '' },
    },
    { upsert: true },
  );
  publishChange(scope, [`staff:${scope.workspace._id}`], ['submissions', 'home']);
  return submissionId;
}
