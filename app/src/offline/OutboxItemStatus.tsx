import { useStore } from 'zustand';
import { useTranslate } from '../i18n';
import { Badge, Button, ProgressBar, Row, Stack, Text, useConfirm } from '../ui';
import type { OutboxItem } from './Outbox';
import { useOutbox } from './OutboxProvider';

/** Returns a function that asks for confirmation and then deletes an item with its files. */
export function useDiscardOutboxItem(): (item: OutboxItem) => Promise<void> {
  const t = useTranslate();
  const outbox = useOutbox();
  const confirmAction = useConfirm();
  return async (item) => {
    const request = {
      title: t('offline.discardTitle'),
      message: t('offline.discardMessage'),
      confirmLabel: t('offline.discard'),
    };
    if (await confirmAction(request)) await outbox.removeItem(item);
  };
}

/** Shows "Waiting to send", the upload's progress, or why the server refused the item and what to do next. */
export function OutboxItemStatus({ item, onEdit }: { item: OutboxItem; onEdit?: () => unknown }) {
  const t = useTranslate();
  const outbox = useOutbox();
  const discardItem = useDiscardOutboxItem();
  const progress = useStore(outbox.store, ({ sending }) =>
    sending?.itemId === item.id ? sending.progress : null,
  );

  if (progress !== null) return <ProgressBar label={t('offline.sending')} fraction={progress} />;
  const isRefused = item.state === 'refused';
  return (
    <Stack gap="sm" align="flex-start">
      <Badge
        tone={isRefused ? 'danger' : 'warning'}
        label={t(isRefused ? 'offline.refused' : 'offline.waiting')}
      />
      {item.problem && <Text variant="caption">{t(item.problem.key, item.problem.params)}</Text>}
      {item.problem && (
        <Row wraps>
          {onEdit && <Button variant="secondary" label={t('common.edit')} onPress={onEdit} />}
          <Button variant="secondary" label={t('common.retry')} onPress={() => outbox.retryItem(item)} />
          <Button variant="text" label={t('offline.discard')} onPress={() => discardItem(item)} />
        </Row>
      )}
    </Stack>
  );
}
