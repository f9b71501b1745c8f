import type { StudentProfile } from '@tuition/core/home';
import { orderBy, uniqBy } from 'es-toolkit';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { RowGroup, Section } from '../../ui';
import { StudentAnnouncementRow } from '../announcements';

export function AnnouncementsSection({ profiles }: { profiles: StudentProfile[] }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const announcements = uniqBy(
    profiles.flatMap((profile) => profile.announcements),
    ({ id }) => id,
  );
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('StudentTabs', { screen: 'Announcements' }),
  };
  if (announcements.length === 0) return null;
  return (
    <Section title={t('announcements.title')} action={seeAllAction}>
      <RowGroup>
        {orderBy(announcements, ['sentAt'], ['desc']).map((announcement) => (
          <StudentAnnouncementRow key={announcement.id} announcement={announcement} />
        ))}
      </RowGroup>
    </Section>
  );
}
