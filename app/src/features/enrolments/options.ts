import type { EnrolmentStatus } from '@tuition/core/enrolments';
import { useApiQuery } from '../../api';
import { useTranslate } from '../../i18n';
import { useWorkspace } from '../../session';
import type { Option } from '../../ui';

export const STATUSES_IN_ORDER: EnrolmentStatus[] = ['active', 'pending', 'expired', 'removed', 'rejected'];
const TEACHER_STATUSES: EnrolmentStatus[] = ['active', 'expired'];

export function useStatusOptions(): Option<EnrolmentStatus>[] {
  const t = useTranslate();
  const statuses = useWorkspace().hasPermission('students.manage') ? STATUSES_IN_ORDER : TEACHER_STATUSES;
  return statuses.map((value) => ({ value, label: t(`enrolments.statuses.${value}`) }));
}

/** The workspace's running batches. The list is empty until they load. */
export function useBatchOptions(): Option<string>[] {
  const { data: batches = [] } = useApiQuery('batches.list', { workspaceId: useWorkspace().workspaceId });
  return batches.map(({ id, title }) => ({ value: id, label: title }));
}
