import type { ActivityCategory } from '@tuition/core/activity';
import type { Message } from '@tuition/core/i18n';
import { defineTenantCollection, type TenantDocument } from '../../db';

export interface ActivityDocument extends TenantDocument {
  category: ActivityCategory;
  /** Its `student` and `member` parameters are filled from the ids when the log is read, so no name is stored. */
  message: Message;
  studentId: string | null;
  memberUserId?: string;
  /** Null for a job or a webhook. */
  actorId: string | null;
  at: Date;
}

export const activityCollection = defineTenantCollection<ActivityDocument>('activity', {
  indexes: [{ key: { at: -1, _id: -1 } }, { key: { category: 1, at: -1, _id: -1 } }],
});
