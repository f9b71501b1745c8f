import CheckCheck from 'lucide-react-native/icons/check-check';
import Eye from 'lucide-react-native/icons/eye';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useApiQuery, useApiWrite, usePagedQuery } from '../../api';
import { useFormat, useTranslate } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { Avatar, Chips, DataList, ListRow, ProgressBar, QueryView, Screen, useConfirm } from '../../ui';
import { AnnouncementPanel } from './AnnouncementPanel';

const RECEIPT_STATUSES = ['unread', 'read'] as const;

export default function AnnouncementScreen({ params }: ScreenProps<'Announcement'>) {
  const t = useTranslate();
  const { formatDateTime } = useFormat();
  const navigation = useAppNavigation();
  const confirmAction = useConfirm();
  const [status, setStatus] = useState<(typeof RECEIPT_STATUSES)[number]>('unread');
  const query = useApiQuery('announcements.get', params);
  const receiptsQuery = usePagedQuery('announcements.listReceipts', { ...params, status });
  const deleteAnnouncement = useApiWrite('announcements.delete');

  async function confirmDeletion() {
    const request = {
      title: t('announcements.delete'),
      message: t('announcements.deleteMessage'),
      confirmLabel: t('common.delete'),
    };
    if (!(await confirmAction(request))) return;
    await deleteAnnouncement(params);
    navigation.goBack();
  }

  return (
    <Screen
      width="narrow"
      title={t('announcements.announcement')}
      menu={[
        query.data?.canDelete === true && {
          label: t('announcements.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
    >
      <QueryView query={query}>
        {({ readCount, recipientCount, ...announcement }) => (
          <DataList
            query={receiptsQuery}
            header={
              <>
                <AnnouncementPanel announcement={announcement} />
                <ProgressBar
                  label={t('announcements.readBy', { readCount, recipientCount })}
                  fraction={readCount / Math.max(1, recipientCount)}
                />
                <Chips
                  label={t('announcements.receipts')}
                  options={RECEIPT_STATUSES.map((value) => ({
                    value,
                    label: t(`announcements.receiptStatus.${value}`),
                  }))}
                  value={status}
                  onChange={setStatus}
                />
              </>
            }
            empty={{
              icon: status === 'read' ? Eye : CheckCheck,
              title: t(`announcements.noReceipts.${status}`),
            }}
            renderRow={({ studentName, readAt }) => (
              <ListRow
                leading={<Avatar name={studentName} />}
                title={studentName}
                subtitle={readAt ? formatDateTime(readAt) : undefined}
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
