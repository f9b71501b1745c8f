import { useQuery, useQueryClient } from '@tanstack/react-query';
import { buildQueryKey, useApiClient } from '../api';
import { useAccount } from '../session';
import { useAccountStorage } from './accountStorage';
import { lockCachedContent } from './lockCachedContent';

/** Checks the cache against the login's enrolments at every sync: on start, on reconnecting and on a change. */
export function CachedContentLock() {
  const { memberships, students } = useAccount();
  const accountStorage = useAccountStorage();
  const client = useApiClient();
  const queryClient = useQueryClient();
  const isStudent = students.length > 0;
  useQuery({
    queryKey: [...buildQueryKey('offline.listActiveEnrolments', undefined), isStudent, memberships],
    async queryFn() {
      const checkedAt = Date.now();
      const activeEnrolments = isStudent
        ? await client.callRoute('offline.listActiveEnrolments', undefined)
        : [];
      await lockCachedContent(accountStorage, queryClient, { memberships, activeEnrolments, checkedAt });
      return activeEnrolments;
    },
    meta: { isPersisted: false },
  });
  return null;
}
