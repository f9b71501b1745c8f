import { isOpenStatus } from '@tuition/core/enrolments';
import { buildRecipientPath } from '@tuition/core/notifications';
import Hourglass from 'lucide-react-native/icons/hourglass';
import UserX from 'lucide-react-native/icons/user-x';
import { useApiQuery } from '../../api';
import { useTranslate } from '../../i18n';
import { useAppNavigation, useExtensions, type ScreenProps } from '../../navigation';
import { useAccount } from '../../session';
import { EmptyState, joinDetails, QueryPlaceholder, Screen, Stack } from '../../ui';
import { BatchJoinLiveBanners } from '../live';
import { useMarkPathRead } from '../notifications';
import { useSiblings } from '../students';
import { ExpiredNotice } from './ExpiredNotice';
import { SectionTabs } from './SectionTabs';

export default function StudentBatchScreen({
  params: { section: sectionName, ...params },
}: ScreenProps<'StudentBatch'>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { isRestricted } = useAccount();
  const query = useApiQuery('batches.getForStudent', params);
  const sections = useExtensions('studentBatchSections');
  const section = sections.find(({ name }) => name === sectionName) ?? sections[0];
  const batch = query.data;
  const sibling = useSiblings().findSibling(params.studentId);
  const titles = {
    title: batch?.title ?? t('batches.batch'),
    subtitle: joinDetails(sibling?.shortName, batch?.workspaceName),
  };
  useMarkPathRead(buildRecipientPath(params.workspaceId, params.studentId, `/batches/${params.batchId}`));

  if (batch?.status === 'pending') {
    return (
      <Screen {...titles}>
        <EmptyState
          icon={Hourglass}
          title={t('batches.waitingTitle')}
          message={t('batches.waitingMessage', { workspace: batch.workspaceName })}
        />
      </Screen>
    );
  }
  if (batch && !isOpenStatus(batch.status)) {
    return (
      <Screen {...titles}>
        <EmptyState
          icon={UserX}
          title={t('batches.rejectedTitle')}
          message={t('batches.rejectedMessage')}
          action={
            isRestricted
              ? undefined
              : { label: t('joining.title'), onPress: () => navigation.navigate('Join') }
          }
        />
      </Screen>
    );
  }
  return (
    <Screen
      {...titles}
      tabs={batch && section && <SectionTabs sections={sections} selectedName={section.name} />}
    >
      {!batch && <QueryPlaceholder query={query} />}
      {batch?.status === 'expired' && (
        <Stack padding="lg">
          <ExpiredNotice student={params} batch={batch} />
        </Stack>
      )}
      <BatchJoinLiveBanners params={params} />
      {/* The section loads beside the batch, and stays hidden until the enrolment is known to allow it. */}
      <Stack fills gap="none" style={!batch && { display: 'none' }}>
        {section && <section.Component params={params} />}
      </Stack>
    </Screen>
  );
}
