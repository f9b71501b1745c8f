import type { StaffScope, WorkspaceScope } from '../../scope';
import { attachFiles, detachFiles, updateFileUse } from '../files';
import type { ExamDocument } from './store';

/** Each part has its own file use, because students are granted them at different times. */
type ExamPart = 'paper' | 'solutions';

function getOwnerId(contentId: string, part: ExamPart): string {
  return `${contentId}:${part}`;
}

export function attachExamFiles(
  scope: StaffScope,
  { _id, batchId, title }: Pick<ExamDocument, '_id' | 'batchId' | 'title'>,
  part: ExamPart,
  fileIds: string[],
) {
  return attachFiles(scope, fileIds, {
    kind: 'question',
    ownerId: getOwnerId(_id, part),
    label: title,
    batchId,
    staffPermission: 'classwork.manage',
    students: 'none',
  });
}

export function shareExamFiles(scope: WorkspaceScope, contentId: string, part: ExamPart): Promise<void> {
  return updateFileUse(scope, getOwnerId(contentId, part), { students: 'active' });
}

export function detachExamFiles(scope: WorkspaceScope, contentId: string): Promise<void> {
  return detachFiles(scope, [getOwnerId(contentId, 'paper'), getOwnerId(contentId, 'solutions')]);
}
