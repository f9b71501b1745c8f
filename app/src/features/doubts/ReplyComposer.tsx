import { MAX_POST_LENGTH, type DoubtParams } from '@tuition/core/doubts';
import Camera from 'lucide-react-native/icons/camera';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useTranslate } from '../../i18n';
import { useOutbox } from '../../offline';
import { BareTextInput, createStyles, Footer, IconButton, Row, spacing, TOUCH_TARGET_SIZE } from '../../ui';
import { buildThreadPath } from './buildThreadPath';
import { PhotoInput } from './PhotoInput';
import type { PostDraft } from './usePostDraft';

/** About what fits on one line of the box on a small phone. */
const ONE_LINE_LENGTH = 30;

export function ReplyComposer({ params, postDraft }: { params: DoubtParams; postDraft: PostDraft }) {
  const t = useTranslate();
  const styles = useStyles();
  const outbox = useOutbox();
  const [isAddingPhoto, setIsAddingPhoto] = useState(false);
  const { draft, updateDraft } = postDraft;
  const isLongDraft = draft.text.length > ONE_LINE_LENGTH || draft.text.includes('\n');

  async function sendReply() {
    const { text, files } = postDraft.getPostContent();
    await outbox.enqueueItem({
      route: 'doubts.reply',
      draftKey: postDraft.draftKey,
      input: { ...params, text },
      files,
      label: { key: 'doubts.replyOutboxLabel' },
      screenPath: buildThreadPath(params),
    });
    setIsAddingPhoto(false);
    await postDraft.clearDraft();
  }

  return (
    <Footer>
      {(isAddingPhoto || draft.attachments.length > 0) && (
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.photos}>
          <PhotoInput workspaceId={params.workspaceId} postDraft={postDraft} />
        </ScrollView>
      )}
      <Row gap="none" align="flex-end" style={styles.row}>
        <IconButton
          icon={Camera}
          label={t('doubts.addPhoto')}
          onPress={() => setIsAddingPhoto(!isAddingPhoto)}
        />
        <BareTextInput
          label={t('doubts.replyLabel')}
          placeholder={t('doubts.replyLabel')}
          value={draft.text}
          onChangeText={(text) => void updateDraft({ text })}
          maxLength={MAX_POST_LENGTH}
          multiline
          style={[styles.input, isLongDraft && styles.tallInput]}
        />
        <IconButton icon={SendHorizontal} color="brand" label={t('doubts.sendReply')} onPress={sendReply} />
      </Row>
    </Footer>
  );
}

const useStyles = createStyles(() => ({
  photos: { maxHeight: 220 },
  row: { marginHorizontal: -spacing.md },
  input: { flex: 1, minHeight: TOUCH_TARGET_SIZE, maxHeight: 140 },
  tallInput: { minHeight: 100 },
}));
