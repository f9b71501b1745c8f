import type { InvitationFields } from '@tuition/core/team';
import { defineTenantCollection, type TenantDocument } from '../../db';

const EXPIRED_RETENTION_SECONDS = 30 * 86_400;

export interface InvitationDocument extends TenantDocument, InvitationFields {
  /** A `pending` invitation is counted in the workspace's `usage.teamMembers`. */
  state: 'pending' | 'expired';
  expiresAt: Date;
}

export const invitationCollection = defineTenantCollection<InvitationDocument>('invitations', {
  indexes: [{ key: { email: 1 }, unique: true }],
  crossWorkspaceIndexes: [
    { key: { email: 1 } },
    { key: { state: 1, expiresAt: 1 } },
    {
      key: { expiresAt: 1 },
      expireAfterSeconds: EXPIRED_RETENTION_SECONDS,
      partialFilterExpression: { state: 'expired' },
    },
  ],
});
