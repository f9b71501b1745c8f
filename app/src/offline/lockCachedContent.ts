import type { Query, QueryClient } from '@tanstack/react-query';
import { hasPermission } from '@tuition/core/access';
import type { Membership } from '@tuition/core/account';
import { listRoutes, type StudentBatchParams } from '@tuition/core/common';
import { contract } from '@tuition/core/contract';
import type { AccountStorage } from './accountStorage';
import { deleteReferencedDownloads } from './downloads';

interface CurrentAccess {
  memberships: Pick<Membership, 'workspaceId' | 'role'>[];
  activeEnrolments: StudentBatchParams[];
  /** When these were requested, in epoch milliseconds. A response fetched later has its own, newer check. */
  checkedAt: number;
}

const accessRulesByRouteName = new Map(listRoutes(contract).map(({ name, meta }) => [name, meta.access]));

/** True for the cached response of an endpoint that needs an active enrolment which the login no longer has. */
function isLocked({ queryKey, state }: Query, access: CurrentAccess): boolean {
  const [resource, action, input] = queryKey as [string, string, Partial<StudentBatchParams> | null];
  const rule = accessRulesByRouteName.get(`${resource}.${action}`);
  if (typeof rule !== 'object' || rule.student !== 'active' || !input) return false;
  if (state.data === undefined || state.dataUpdatedAt > access.checkedAt) return false;

  const membership = access.memberships.find(({ workspaceId }) => workspaceId === input.workspaceId);
  if (membership && rule.staff && hasPermission(membership.role, rule.staff)) return false;
  return !access.activeEnrolments.some(
    ({ workspaceId, batchId, studentId }) =>
      workspaceId === input.workspaceId &&
      (!input.batchId || batchId === input.batchId) &&
      (!input.studentId || studentId === input.studentId),
  );
}

/** Removes from the device the content and attachments of expired and removed enrolments, opened again or not. */
export async function lockCachedContent(
  accountStorage: AccountStorage,
  queryClient: QueryClient,
  access: CurrentAccess,
): Promise<void> {
  const lockedQueries = queryClient
    .getQueryCache()
    .findAll({ predicate: (query) => isLocked(query, access) });
  if (lockedQueries.length === 0) return;
  const lockedData = lockedQueries.map((query) => query.state.data);
  // Not awaited: it clears the data at once, and then refetches a shown query to get the server's reason.
  void queryClient.resetQueries({ predicate: (query) => lockedQueries.includes(query) });
  await deleteReferencedDownloads(accountStorage, queryClient, lockedData);
}
