import Copy from 'lucide-react-native/icons/copy';
import { useTranslate } from '../../i18n';
import { Badge, Button, Panel, Row, Stack, Text, useConfirm, useSharing } from '../../ui';
import { AttachmentList } from '../files';
import { useDeleteDraft, type WrittenDraft } from './useWrittenDrafts';

export function DraftPanel({ draft, onOpen }: { draft: WrittenDraft; onOpen?: () => void }) {
  const t = useTranslate();
  const confirmAction = useConfirm();
  const { copyText } = useSharing();
  const deleteDraft = useDeleteDraft();
  const { label, text, files } = draft;

  async function discardDraft() {
    const request = {
      title: t('offline.discardTitle'),
      message: t('submissions.discardChangesMessage'),
      confirmLabel: t('offline.discard'),
    };
    if (await confirmAction(request)) await deleteDraft(draft);
  }

  return (
    <Panel>
      <Row align="flex-start">
        <Stack fills>
          <Text variant="strong">{t(label.key, label.params)}</Text>
        </Stack>
        <Badge label={t('content.states.draft')} />
      </Row>
      {text !== '' && <Text selectable>{text}</Text>}
      {/* A local file belongs to no workspace yet. */}
      <AttachmentList workspaceId="" files={files} pictureHeight={120} />
      <Row wraps>
        {onOpen && <Button variant="secondary" label={t('offline.open')} onPress={onOpen} />}
        {text !== '' && (
          <Button
            variant={onOpen ? 'text' : 'secondary'}
            icon={Copy}
            label={t('common.copy')}
            onPress={() => copyText(text)}
          />
        )}
        <Button variant="text" label={t('offline.discard')} onPress={discardDraft} />
      </Row>
    </Panel>
  );
}
