import { MAX_POST_LENGTH } from '@tuition/core/doubts';
import { buildRecipientPath } from '@tuition/core/notifications';
import { useTranslate } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { useOutbox } from '../../offline';
import { Checkbox, Screen, ScrollBody, TextInput } from '../../ui';
import { useSiblings } from '../students';
import { PhotoInput } from './PhotoInput';
import { useDoubtDraft } from './usePostDraft';

export default function AskDoubtScreen({ params }: ScreenProps<'AskDoubt'>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const outbox = useOutbox();
  const sibling = useSiblings().findSibling(params.studentId);
  const postDraft = useDoubtDraft(params);
  const { isLoaded, draft, updateDraft } = postDraft;

  async function postDoubt() {
    const { text, files } = postDraft.getPostContent();
    await outbox.enqueueItem({
      route: 'doubts.ask',
      draftKey: postDraft.draftKey,
      input: { ...params, text, isPrivate: draft.isPrivate },
      files,
      label: { key: 'doubts.doubtOutboxLabel' },
      screenPath: buildRecipientPath(
        params.workspaceId,
        params.studentId,
        `/batches/${params.batchId}?section=doubts`,
      ),
    });
    await postDraft.clearDraft();
    navigation.popTo('StudentBatch', { ...params, section: 'doubts' });
  }

  return (
    <Screen
      width="narrow"
      title={t('doubts.ask')}
      subtitle={sibling?.name}
      mainAction={isLoaded && { label: t('doubts.post'), onPress: postDoubt }}
    >
      {isLoaded && (
        <ScrollBody gap="lg">
          <TextInput
            label={t('doubts.questionLabel')}
            placeholder={t('doubts.questionPlaceholder')}
            value={draft.text}
            onChangeText={(text) => void updateDraft({ text })}
            maxLength={MAX_POST_LENGTH}
            multiline
          />
          <PhotoInput workspaceId={params.workspaceId} postDraft={postDraft} />
          <Checkbox
            label={t('doubts.privateLabel')}
            hint={t('doubts.privateHint')}
            value={draft.isPrivate}
            onChange={(isPrivate) => void updateDraft({ isPrivate })}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}
