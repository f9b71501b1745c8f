import Megaphone from 'lucide-react-native/icons/megaphone';
import { usePagedQuery } from '../../api';
import { useTranslate } from '../../i18n';
import { DataList, Screen } from '../../ui';
import { NotificationBell } from '../notifications';
import { StudentAnnouncementRow } from './StudentAnnouncementRow';

export default function StudentAnnouncementsTab() {
  const t = useTranslate();
  const query = usePagedQuery('announcements.listForStudent', {});
  return (
    <Screen width="narrow" title={t('announcements.title')} accessory={<NotificationBell />}>
      <DataList
        query={query}
        empty={{
          icon: Megaphone,
          title: t('announcements.emptyTitle'),
          message: t('announcements.emptyStudentMessage'),
        }}
        renderRow={(announcement) => <StudentAnnouncementRow announcement={announcement} />}
      />
    </Screen>
  );
}
