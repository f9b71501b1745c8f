import { defineTenantCollection, type TenantDocument } from '../../db';

export interface LiveSessionDocument extends TenantDocument {
  /** The month of `startedAt` in the workspace's time zone. Its video minutes count against that month. */
  month: string;
  startedAt: Date;
  endedAt: Date | null;
}

export const liveSessionCollection = defineTenantCollection<LiveSessionDocument>('liveSessions', {
  indexes: [{ key: { month: 1, startedAt: 1, endedAt: 1 } }],
});
