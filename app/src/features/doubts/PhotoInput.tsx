import { MAX_POST_PHOTOS } from '@tuition/core/doubts';
import { AttachmentInput } from '../files';
import type { PostDraft } from './usePostDraft';

export function PhotoInput({ workspaceId, postDraft }: { workspaceId: string; postDraft: PostDraft }) {
  return (
    <AttachmentInput
      workspaceId={workspaceId}
      sources={['camera', 'photos']}
      maxCount={MAX_POST_PHOTOS}
      value={postDraft.draft.attachments}
      onChange={(attachments) => postDraft.updateDraft({ attachments })}
    />
  );
}
