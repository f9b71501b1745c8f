import type { StudentAnnouncement } from '@tuition/core/announcements';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { Badge } from '../../ui';
import { AnnouncementRow } from './AnnouncementRow';

export function StudentAnnouncementRow({ announcement }: { announcement: StudentAnnouncement }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { id, workspaceId, workspaceName, studentId, isRead } = announcement;
  return (
    <AnnouncementRow
      announcement={announcement}
      workspaceLabel={workspaceName}
      trailing={isRead ? undefined : <Badge tone="brand" label={t('announcements.unread')} />}
      onPress={() =>
        navigation.navigate('StudentAnnouncement', { workspaceId, studentId, announcementId: id })
      }
    />
  );
}
