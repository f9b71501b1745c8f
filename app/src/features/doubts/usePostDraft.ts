import type { StudentBatchParams } from '@tuition/core/common';
import type { DoubtParams } from '@tuition/core/doubts';
import { buildRecipientPath } from '@tuition/core/notifications';
import { UserFacingError } from '../../api';
import { useDraft, useOutbox, type OutboxItem } from '../../offline';
import { isLocalFile, type Attachment } from '../files';

export type UnsentPost = OutboxItem<'doubts.ask'> | OutboxItem<'doubts.reply'>;

const EMPTY_DRAFT = { text: '', attachments: [] as Attachment[], isPrivate: false };

/** The draft of a doubt or a reply. `screenPath` is the screen that edits it, which Unsent work links to. */
export function usePostDraft(name: string, screenPath: string) {
  const outbox = useOutbox();
  const state = useDraft(name, { ...EMPTY_DRAFT, screenPath });
  const { draft, updateDraft } = state;

  /** Returns what goes into the outbox. Throws when the draft is empty. */
  function getPostContent() {
    const text = draft.text.trim();
    if (text === '' && draft.attachments.length === 0) throw new UserFacingError({ key: 'doubts.emptyPost' });
    return { text, files: draft.attachments.filter(isLocalFile) };
  }

  /** Moves a post from the outbox into the draft, before whatever has been typed since. */
  async function restorePost(item: UnsentPost) {
    await updateDraft({
      text: [item.input.text, draft.text].filter(Boolean).join('\n'),
      attachments: [...item.files, ...draft.attachments],
      isPrivate: draft.isPrivate || ('isPrivate' in item.input && item.input.isPrivate === true),
    });
    await outbox.removeItem(item, { keepsFiles: true });
  }

  return { ...state, getPostContent, restorePost };
}

export type PostDraft = ReturnType<typeof usePostDraft>;

export function useDoubtDraft({ workspaceId, studentId, batchId }: StudentBatchParams): PostDraft {
  const screenPath = buildRecipientPath(workspaceId, studentId, `/batches/${batchId}/ask-doubt`);
  return usePostDraft(`doubt:${studentId}:${batchId}`, screenPath);
}

export function buildReplyDraftName({ studentId, doubtId }: DoubtParams): string {
  return `reply:${studentId ?? 'staff'}:${doubtId}`;
}
