import type { DoubtParams, DoubtThread, Post } from '@tuition/core/doubts';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ComponentRef } from 'react';
import { ScrollView } from 'react-native';
import { useApiWrite } from '../../api';
import { useTranslate } from '../../i18n';
import { useOutboxItems } from '../../offline';
import { ActionMenu, Stack, useConfirm } from '../../ui';
import { buildThreadPath } from './buildThreadPath';
import { Bubble, PostBubble } from './PostBubble';
import { ReplyComposer } from './ReplyComposer';
import { UnsentPostContent } from './UnsentPostContent';
import { buildReplyDraftName, usePostDraft } from './usePostDraft';

function ReplyMenu({ params, reply }: { params: DoubtParams; reply: Post }) {
  const t = useTranslate();
  const confirmAction = useConfirm();
  const deleteReply = useApiWrite('doubts.deleteReply');

  async function confirmDeletion() {
    const request = {
      title: t('doubts.deleteReply'),
      message: t('doubts.deleteReplyMessage'),
      confirmLabel: t('common.delete'),
    };
    if (await confirmAction(request)) await deleteReply({ ...params, replyId: reply.id });
  }
  return (
    <ActionMenu
      title={t('doubts.replyBy', { name: reply.authorName })}
      actions={[
        { label: t('doubts.deleteReply'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
      ]}
    />
  );
}

export function ThreadView({ params, thread }: { params: DoubtParams; thread: DoubtThread }) {
  const { workspaceId, doubtId, studentId } = params;
  const postDraft = usePostDraft(buildReplyDraftName(params), buildThreadPath(params));
  const unsentReplies = useOutboxItems('doubts.reply').filter(
    ({ input }) => input.doubtId === doubtId && input.studentId === studentId,
  );
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const shownReplyCount = useRef(0);
  const isStaff = studentId === undefined;

  function scrollToNewReply() {
    const replyCount = thread.replies.length + unsentReplies.length;
    if (replyCount > shownReplyCount.current) scrollViewRef.current?.scrollToEnd({ animated: false });
    shownReplyCount.current = replyCount;
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={scrollToNewReply}
      >
        <Stack gap="sm" padding="lg">
          <PostBubble workspaceId={workspaceId} post={thread.question} />
          {thread.replies.map((reply) => (
            <PostBubble
              key={reply.id}
              workspaceId={workspaceId}
              post={reply}
              menu={(isStaff || reply.isMine) && <ReplyMenu params={params} reply={reply} />}
            />
          ))}
          {unsentReplies.map((item) => (
            <Bubble key={item.id} isMine>
              <UnsentPostContent item={item} onEdit={() => postDraft.restorePost(item)} />
            </Bubble>
          ))}
        </Stack>
      </ScrollView>
      {postDraft.isLoaded && <ReplyComposer params={params} postDraft={postDraft} />}
    </>
  );
}
