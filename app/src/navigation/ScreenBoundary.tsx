import { useIsFetching } from '@tanstack/react-query';
import { hasPermission, type Permission } from '@tuition/core/access';
import Lock from 'lucide-react-native/icons/lock';
import { Suspense, type ReactNode } from 'react';
import { buildQueryKey } from '../api';
import { useTranslate } from '../i18n';
import { MembershipContext, useAccount } from '../session';
import { EmptyState, Screen } from '../ui';
import { ErrorBoundary } from './ErrorBoundary';
import { LoadingScreen } from './lazyComponents';
import { useAppNavigation } from './screens';

export function ScreenBoundary({ children }: { children: ReactNode }) {
  return (
    <ErrorBoundary>
      <Suspense fallback={<LoadingScreen />}>{children}</Suspense>
    </ErrorBoundary>
  );
}

/** Renders a staff screen only for a member of `workspaceId` whose role has `permission`. */
export function MembershipGate({
  workspaceId,
  permission = 'workspace.view',
  children,
}: {
  workspaceId: string | undefined;
  permission?: Permission;
  children: ReactNode;
}) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const membership = useAccount().memberships.find((candidate) => candidate.workspaceId === workspaceId);
  // A membership that was just created arrives with the refetch of the account.
  const isAccountLoading = useIsFetching({ queryKey: buildQueryKey('account.get', undefined) }) > 0;

  if (membership && hasPermission(membership.role, permission))
    return <MembershipContext value={membership}>{children}</MembershipContext>;
  if (isAccountLoading) return <LoadingScreen />;
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon={Lock}
        title={t('errors.forbidden')}
        action={{
          label: t('common.goHome'),
          onPress: () => navigation.reset({ routes: [{ name: 'Start' }] }),
        }}
      />
    </Screen>
  );
}
