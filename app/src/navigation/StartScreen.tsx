import { useFocusEffect } from '@react-navigation/native';
import type { Account } from '@tuition/core/account';
import { useCallback } from 'react';
import { useAccount } from '../session';
import { useAppNavigation, type ScreenName } from './screens';
import { STUDY_AREA } from './useCurrentArea';

function chooseHomeRoute(account: Account, area: string | null): { name: ScreenName; params?: object } {
  const { memberships, students, kind } = account;
  const lastMembership = memberships.find(({ workspaceId }) => workspaceId === area);
  const prefersStudy = students.length > 0 && (area === STUDY_AREA || kind === 'student');
  const membership = lastMembership ?? (prefersStudy ? undefined : memberships[0]);
  if (membership) return { name: 'StaffTabs', params: { workspaceId: membership.workspaceId } };
  return { name: students.length > 0 || kind === 'student' ? 'StudentTabs' : 'Welcome' };
}

/** Redirects to the home that the user last had open, or to the first one that they have. */
export function StartScreen({ area }: { area: string | null }) {
  const navigation = useAppNavigation();
  const account = useAccount();
  useFocusEffect(
    useCallback(
      () => navigation.reset({ routes: [chooseHomeRoute(account, area)] }),
      [navigation, account, area],
    ),
  );
  return null;
}
