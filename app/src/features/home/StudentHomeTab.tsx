import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useApiQuery } from '../../api';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useAccount } from '../../session';
import { Columns, EmptyState, QueryView, Screen, ScrollBody, Stack } from '../../ui';
import { FeesOwedNotice } from '../fees';
import { JoinLiveBanner } from '../live';
import { NotificationBell, PushPermissionNotice } from '../notifications';
import { StudentSwitcher, useSelectedStudents } from '../students';
import { AnnouncementsSection } from './AnnouncementsSection';
import { DueWorkSection } from './DueWorkSection';
import { EnrolmentNotices } from './EnrolmentNotices';
import { MyBatchesSection } from './MyBatchesSection';
import { NextClassSection } from './NextClassSection';

export default function StudentHomeTab() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const account = useAccount();
  const selectedStudents = useSelectedStudents();
  const name = selectedStudents[0]?.name ?? account.name;
  const query = useApiQuery('home.getStudentHome', undefined);
  const profiles = (query.data?.profiles ?? []).filter((profile) =>
    selectedStudents.some(({ studentId }) => studentId === profile.studentId),
  );
  const hasActiveBatch = profiles.some(({ batches }) => batches.some(({ status }) => status === 'active'));
  return (
    <Screen tabs={<StudentSwitcher />} title={t('home.greeting', { name })} accessory={<NotificationBell />}>
      <QueryView query={query}>
        {() =>
          profiles.length === 0 ? (
            <EmptyState
              icon={GraduationCap}
              title={t('home.noBatchesTitle')}
              message={t('home.noBatchesMessage')}
              action={
                account.isRestricted
                  ? undefined
                  : { label: t('joining.title'), onPress: () => navigation.navigate('Join') }
              }
            />
          ) : (
            <ScrollBody>
              {profiles.flatMap((profile) =>
                profile.liveSessions.map((session) => (
                  <JoinLiveBanner key={profile.studentId + session.id} student={profile} session={session} />
                )),
              )}
              {profiles.map((profile) => (
                <EnrolmentNotices key={profile.studentId} profile={profile} />
              ))}
              <PushPermissionNotice isDismissible />
              <Columns>
                {hasActiveBatch && (
                  <Stack gap="xl">
                    <NextClassSection profiles={profiles} />
                    <DueWorkSection profiles={profiles} />
                  </Stack>
                )}
                <Stack gap="xl">
                  <FeesOwedNotice profiles={profiles} />
                  <MyBatchesSection profiles={profiles} />
                  <AnnouncementsSection profiles={profiles} />
                </Stack>
              </Columns>
            </ScrollBody>
          )
        }
      </QueryView>
    </Screen>
  );
}
