import { useLinkTo } from '@react-navigation/native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Trash from 'lucide-react-native/icons/trash';
import { useIsOnline } from '../../api';
import { useFormat, useTranslate } from '../../i18n';
import {
  OutboxItemStatus,
  useAllOutboxItems,
  useDiscardOutboxItem,
  useOutbox,
  type OutboxItem,
} from '../../offline';
import { ActionMenu, EmptyState, Panel, Row, Screen, ScrollBody, Section, Stack, Text } from '../../ui';
import { AttachmentList } from '../files';
import { DraftPanel } from './DraftPanel';
import { useWrittenDrafts, type WrittenDraft } from './useWrittenDrafts';

function UnsentItemPanel({ item }: { item: OutboxItem }) {
  const t = useTranslate();
  const { formatDateTime } = useFormat();
  const linkTo = useLinkTo();
  const discardItem = useDiscardOutboxItem();
  const { screenPath } = item;
  const title = t(item.label.key, item.label.params);
  const { text } = item.input as { text?: string };
  const openScreen = screenPath ? () => linkTo(screenPath) : undefined;
  return (
    <Panel>
      <Row align="flex-start">
        <Stack fills gap="none">
          <Text variant="strong">{title}</Text>
          <Text variant="caption">{formatDateTime(item.queuedAt)}</Text>
        </Stack>
        {item.state === 'waiting' && (
          <ActionMenu
            title={title}
            actions={[
              openScreen !== undefined && {
                label: t('offline.open'),
                icon: ExternalLink,
                onPress: openScreen,
              },
              {
                label: t('offline.discard'),
                icon: Trash,
                isDestructive: true,
                onPress: () => discardItem(item),
              },
            ]}
          />
        )}
      </Row>
      {text ? <Text selectable>{text}</Text> : null}
      <AttachmentList workspaceId={item.input.workspaceId} files={item.files} pictureHeight={120} />
      <OutboxItemStatus item={item} onEdit={openScreen} />
    </Panel>
  );
}

function LinkedDraftPanel({ draft }: { draft: WrittenDraft }) {
  const linkTo = useLinkTo();
  const { screenPath } = draft;
  return <DraftPanel draft={draft} onOpen={screenPath ? () => linkTo(screenPath) : undefined} />;
}

export default function UnsentWorkScreen() {
  const t = useTranslate();
  const outbox = useOutbox();
  const items = useAllOutboxItems();
  const drafts = useWrittenDrafts();
  const canSend = useIsOnline() && items.some((item) => item.state === 'waiting');
  return (
    <Screen
      width="narrow"
      title={t('offline.title')}
      mainAction={canSend && { label: t('offline.sendNow'), onPress: () => outbox.sendWaitingItems() }}
    >
      <ScrollBody gap="md">
        {items.length === 0 && drafts?.length === 0 && (
          <EmptyState icon={CloudCheck} title={t('offline.emptyTitle')} message={t('offline.emptyMessage')} />
        )}
        {items.length > 0 && <Text color="muted">{t('offline.intro')}</Text>}
        {items.map((item) => (
          <UnsentItemPanel key={item.id} item={item} />
        ))}
        {drafts !== undefined && drafts.length > 0 && (
          <Section title={t('offline.drafts')}>
            <Text color="muted">{t('offline.draftsIntro')}</Text>
            {drafts.map((draft) => (
              <LinkedDraftPanel key={draft.name} draft={draft} />
            ))}
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
}
