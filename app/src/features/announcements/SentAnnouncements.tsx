import Megaphone from 'lucide-react-native/icons/megaphone';
import { usePagedQuery } from '../../api';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useWorkspace } from '../../session';
import { DataList, Text } from '../../ui';
import { AnnouncementRow } from './AnnouncementRow';

export function SentAnnouncements() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { workspaceId } = useWorkspace();
  const query = usePagedQuery('announcements.list', { workspaceId });
  return (
    <DataList
      query={query}
      empty={{
        icon: Megaphone,
        title: t('announcements.emptyTitle'),
        message: t('announcements.emptyStaffMessage'),
      }}
      renderRow={({ readCount, recipientCount, ...announcement }) => (
        <AnnouncementRow
          announcement={announcement}
          workspaceLabel={t('announcements.allStudents')}
          onPress={() =>
            navigation.navigate('Announcement', { workspaceId, announcementId: announcement.id })
          }
        >
          <Text variant="label" color={readCount === recipientCount ? 'success' : 'info'}>
            {t('announcements.readBy', { readCount, recipientCount })}
          </Text>
        </AnnouncementRow>
      )}
    />
  );
}
