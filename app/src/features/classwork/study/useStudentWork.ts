import { orderByPositions } from '@tuition/core/classwork';
import { partition } from 'es-toolkit';
import { UserFacingError, type RouteInput, type RouteOutput } from '../../../api';
import { useDraft, useOutbox, useOutboxItems } from '../../../offline';
import { isLocalFile, type Attachment } from '../../files';

export interface WorkContent {
  text: string;
  attachments: Attachment[];
}

const EMPTY_WORK: WorkContent = { text: '', attachments: [] };

export type StudentWorkState = ReturnType<typeof useStudentWork>;

export function buildWorkDraftName({ studentId, contentId }: RouteInput<'content.getForStudent'>): string {
  return `submission:${studentId}:${contentId}`;
}

/** A student's work on one item: a draft, then an outbox item, then a submission. */
export function useStudentWork(
  params: RouteInput<'content.getForStudent'>,
  content: RouteOutput<'content.getForStudent'>,
) {
  const { workspaceId, studentId, batchId, contentId } = params;
  const outbox = useOutbox();
  const label = { key: 'submissions.outboxLabel', params: { title: content.title } } as const;
  const screenPath = `/s/${workspaceId}/${studentId}/batches/${batchId}/content/${contentId}`;
  // The stored label names the draft in Unsent work, also after the item is deleted.
  const draftState = useDraft(buildWorkDraftName(params), { ...EMPTY_WORK, label, screenPath });
  const { draft, draftKey, updateDraft, clearDraft } = draftState;
  const unsentItem = useOutboxItems('submissions.submit').find(
    ({ input }) => input.contentId === contentId && input.studentId === studentId,
  );

  function getUnsentWork(): WorkContent {
    const { text = '', fileIds = [], filePositions = [] } = unsentItem?.input ?? {};
    const storedFiles = fileIds.flatMap(
      (fileId) => content.submission?.files.find(({ id }) => id === fileId) ?? [],
    );
    return {
      text,
      attachments: orderByPositions([...storedFiles, ...(unsentItem?.files ?? [])], filePositions),
    };
  }

  async function submitDraft() {
    if (draft.text.trim() === '' && draft.attachments.length === 0)
      throw new UserFacingError({ key: 'submissions.emptyWork' });
    const [files, storedFiles] = partition(draft.attachments, isLocalFile);
    await outbox.enqueueItem({
      route: 'submissions.submit',
      draftKey,
      input: {
        ...params,
        text: draft.text,
        fileIds: storedFiles.map((file) => file.id),
        // The outbox appends new files to `fileIds`, wherever the student put them among the kept pages.
        filePositions: [...storedFiles, ...files].map((file) => draft.attachments.indexOf(file)),
        savedAt: new Date().toISOString(),
      },
      files,
      label,
      screenPath,
    });
    await clearDraft();
  }

  async function editUnsentItem() {
    if (!unsentItem) return;
    await updateDraft(getUnsentWork());
    await outbox.removeItem(unsentItem, { keepsFiles: true });
  }

  const { answerMode, submission } = content;
  const acceptsWork = answerMode === 'upload' && submission?.status !== 'evaluated';
  return {
    ...draftState,
    unsentItem,
    acceptsWork,
    isEditing: acceptsWork && !unsentItem && (draftState.hasDraft || submission === null),
    getUnsentWork,
    submitDraft,
    editUnsentItem,
  };
}
