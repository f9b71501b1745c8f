import { hasPermission, type Permission } from '@tuition/core/access';
import type { Account, Membership } from '@tuition/core/account';
import type { Session } from '@tuition/core/auth';
import { getDateAtOffset } from '@tuition/core/common';
import { createContext } from 'react';
import { useNow } from '../react/useNow';
import { useRequiredContext } from '../react/useRequiredContext';

export interface ActiveSession extends Session {
  /** Forgets the session on this device. `useSignOut` also revokes it and clears the cache. */
  endSession: () => Promise<void>;
}

export const SessionContext = createContext<ActiveSession | null>(null);
export const AccountContext = createContext<Account | null>(null);
/** Provided to every screen whose path starts with `w/:workspaceId`. */
export const MembershipContext = createContext<Membership | null>(null);

export function useSession(): ActiveSession {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

/** The signed-in user's membership of the workspace that the current staff screen shows. */
export function useWorkspace() {
  const membership = useRequiredContext(MembershipContext, 'MembershipContext');
  return {
    ...membership,
    hasPermission: (permission: Permission) => hasPermission(membership.role, permission),
  };
}

/** Today's date (`YYYY-MM-DD`) in the time zone of the current staff screen's workspace. */
export function useWorkspaceToday(): string {
  return getDateAtOffset(useNow(), useWorkspace().utcOffsetMinutes);
}
