import { formatInteger, formatRupees } from '@tuition/core/common';
import type { TutorHome } from '@tuition/core/home';
import LibraryBig from 'lucide-react-native/icons/library-big';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useApiQuery } from '../../api';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useWorkspace } from '../../session';
import {
  Columns,
  EmptyState,
  Notice,
  QueryView,
  Screen,
  ScrollBody,
  StatGrid,
  useIsWideLayout,
  WorkspaceAvatar,
} from '../../ui';
import { RevenueChart } from '../fees';
import { NotificationBell, PushPermissionNotice } from '../notifications';
import { InvitationsNotice } from '../team';
import { PendingSubmissionsSection } from './PendingSubmissionsSection';
import { QuickActions } from './QuickActions';
import { SetupChecklist, useSetupStep, type SetupStep } from './SetupChecklist';
import { TodaysClassesSection } from './TodaysClassesSection';

function Dashboard({ home, setupStep }: { home: TutorHome; setupStep: SetupStep | null }) {
  const t = useTranslate();
  const isWide = useIsWideLayout();
  const navigation = useAppNavigation();
  const { workspaceId } = useWorkspace();

  function openTab(screen: string, params?: Record<string, string>) {
    navigation.navigate('StaffTabs', { workspaceId, screen, params });
  }

  return (
    <ScrollBody>
      <InvitationsNotice />
      {home.joinRequestCount !== null && home.joinRequestCount > 0 && (
        <Notice
          tone="warning"
          icon={UserPlus}
          text={t('home.joinRequests', { count: home.joinRequestCount })}
          action={{ label: t('home.review'), onPress: () => openTab('Students', { status: 'pending' }) }}
        />
      )}
      {setupStep && <SetupChecklist step={setupStep} />}
      <StatGrid
        stats={[
          {
            label: t('home.activeStudents'),
            value: formatInteger(home.activeStudentCount),
            onPress: () => openTab('Students', { status: 'active' }),
          },
          {
            label: t('home.batches'),
            value: formatInteger(home.batchCount),
            onPress: () => openTab('Batches'),
          },
          home.pendingSubmissions !== null && {
            label: t('home.toEvaluate'),
            value: formatInteger(home.pendingSubmissions.count),
            onPress: () => navigation.navigate('PendingSubmissions', { workspaceId }),
          },
          home.feeDuesInr !== null && {
            label: t('home.feeDues'),
            value: formatRupees(home.feeDuesInr),
            onPress: () => navigation.navigate('Fees', { workspaceId }),
          },
        ]}
      />
      {home.batchCount === 0 && !setupStep && (
        <EmptyState
          icon={LibraryBig}
          title={t('batches.emptyTitle')}
          message={t('batches.emptyAssignedMessage')}
        />
      )}
      {home.batchCount > 0 && !setupStep && !isWide && <QuickActions />}
      {home.batchCount > 0 && (
        <Columns>
          <TodaysClassesSection classes={home.todaysClasses} />
          {home.pendingSubmissions && <PendingSubmissionsSection pending={home.pendingSubmissions} />}
        </Columns>
      )}
      {home.revenueByMonth && (
        <RevenueChart
          months={home.revenueByMonth}
          action={{
            label: t('common.seeAll'),
            onPress: () => navigation.navigate('Fees', { workspaceId, section: 'revenue' }),
          }}
        />
      )}
      <PushPermissionNotice isDismissible />
    </ScrollBody>
  );
}

export default function TutorHomeTab() {
  const t = useTranslate();
  const { workspaceId, workspaceName, logoPath, plan, role } = useWorkspace();
  const query = useApiQuery('home.getTutorHome', { workspaceId });
  const setupStep = useSetupStep(query.data);
  return (
    <Screen
      leading={logoPath ? <WorkspaceAvatar name={workspaceName} logoPath={logoPath} /> : null}
      title={workspaceName}
      subtitle={
        role === 'owner'
          ? t('workspaces.planLabel', { plan: t(`workspaces.planNames.${plan}`) })
          : t(`account.roles.${role}`)
      }
      accessory={<NotificationBell />}
      mainAction={setupStep?.mainAction}
    >
      <QueryView query={query}>{(home) => <Dashboard home={home} setupStep={setupStep} />}</QueryView>
    </Screen>
  );
}
