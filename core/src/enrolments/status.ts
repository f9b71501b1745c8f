import * as z from 'zod';

export const enrolmentStatusSchema = z.enum(['pending', 'active', 'expired', 'rejected', 'removed']);
export type EnrolmentStatus = z.infer<typeof enrolmentStatusSchema>;

/** Returns the status on `today`, whether or not the expiry job has run. `validUntil` is inclusive. */
export function getEffectiveStatus(
  enrolment: { status: EnrolmentStatus; validUntil: string | null },
  today: string,
): EnrolmentStatus {
  const hasLapsed = enrolment.validUntil !== null && enrolment.validUntil < today;
  return enrolment.status === 'active' && hasLapsed ? 'expired' : enrolment.status;
}

/** True unless staff rejected or removed the student. */
export function isOpenStatus(status: EnrolmentStatus): boolean {
  return status !== 'rejected' && status !== 'removed';
}
