import type { Message } from '@tuition/core/i18n';
import { defineTenantCollection, type TenantDocument } from '../../db';

export interface ActivityDocument extends TenantDocument {
  category: 'money' | 'marks' | 'students' | 'roles';
  /** Its `student` parameter is filled from `studentId` when the log is read, so no name is stored. */
  message: Message;
  studentId: string | null;
  /** Null for a job or a webhook. */
  actorId: string | null;
  at: Date;
}

export const activityCollection = defineTenantCollection<ActivityDocument>('activity', {
  indexes: [{ key: { _id: -1 } }],
});
