import { getDateInZone } from '@tuition/core/common';
import { getEffectiveStatus } from '@tuition/core/enrolments';
import type { EnrolledAccountScope } from '../scope';
import type { LinkedEnrolment } from './store';

/** Lists the login's enrolments that are active today, across workspaces. */
export function listActiveEnrolments({ linkedEnrolments, now }: EnrolledAccountScope): LinkedEnrolment[] {
  return linkedEnrolments.filter(
    (enrolment) =>
      getEffectiveStatus(enrolment, getDateInZone(now, enrolment.workspace.timeZone)) === 'active',
  );
}
