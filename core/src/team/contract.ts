import * as z from 'zod';
import { ROLES } from '../access';
import {
  defineRoute,
  emailSchema,
  emptyResponseSchema,
  idSchema,
  instantSchema,
  WORKSPACE_PATH,
  workspaceParamsSchema,
} from '../common';

export const INVITATION_LIFETIME_DAYS = 7;

export const teamRoleSchema = z.enum(['teacher', 'manager']);

export const memberAccessSchema = z.object({
  role: teamRoleSchema,
  /** Ignored for a manager, who reaches every batch. */
  batchIds: z.array(idSchema).max(1_000),
});
export type MemberAccess = z.infer<typeof memberAccessSchema>;

export const invitationFieldsSchema = memberAccessSchema.extend({ email: emailSchema });
export type InvitationFields = z.output<typeof invitationFieldsSchema>;

const teamMemberSchema = z.object({
  userId: z.string(),
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  photoPath: z.string().nullable(),
  role: z.enum(ROLES),
  batchIds: z.array(z.string()),
});
export type TeamMember = z.infer<typeof teamMemberSchema>;

const sentInvitationSchema = memberAccessSchema.extend({
  id: z.string(),
  email: z.string(),
  expiresAt: instantSchema,
  isExpired: z.boolean(),
});
export type SentInvitation = z.output<typeof sentInvitationSchema>;

const teamSchema = z.object({
  members: z.array(teamMemberSchema),
  invitations: z.array(sentInvitationSchema),
});
export type Team = z.output<typeof teamSchema>;

/** The same address for everyone: it shows the invitations of whoever signs in. */
export function buildInvitationsUrl(serverUrl: string): string {
  return `${serverUrl}/invitations`;
}

const ownerAccess = { staff: 'workspace.manage' } as const;
const MEMBER_PATH = `${WORKSPACE_PATH}/members/{userId}`;
const memberParamsSchema = workspaceParamsSchema.extend({ userId: idSchema });
const invitationParamsSchema = z.object({ invitationId: idSchema });

export const teamContract = {
  get: defineRoute('GET', `${WORKSPACE_PATH}/team`, { access: ownerAccess })
    .input(workspaceParamsSchema)
    .output(teamSchema),
  /** Inviting an address again renews its invitation. */
  invite: defineRoute('POST', `${WORKSPACE_PATH}/invitations`, {
    access: ownerAccess,
    write: 'external',
    timeoutMs: 20_000,
  })
    .input(workspaceParamsSchema.extend(invitationFieldsSchema.shape))
    .output(z.object({ id: z.string(), isMailSent: z.boolean() })),
  cancelInvitation: defineRoute('DELETE', `${WORKSPACE_PATH}/invitations/{invitationId}`, {
    access: ownerAccess,
    write: 'serial',
  })
    .input(workspaceParamsSchema.extend(invitationParamsSchema.shape))
    .output(emptyResponseSchema),
  acceptInvitation: defineRoute('POST', '/account/invitations/{invitationId}', { access: 'account' })
    .input(invitationParamsSchema)
    .output(emptyResponseSchema),
  declineInvitation: defineRoute('DELETE', '/account/invitations/{invitationId}', { access: 'account' })
    .input(invitationParamsSchema)
    .output(emptyResponseSchema),
  updateMember: defineRoute('PUT', MEMBER_PATH, { access: ownerAccess, write: 'serial' })
    .input(memberParamsSchema.extend(memberAccessSchema.shape))
    .output(emptyResponseSchema),
  removeMember: defineRoute('DELETE', MEMBER_PATH, { access: ownerAccess, write: 'serial' })
    .input(memberParamsSchema)
    .output(emptyResponseSchema),
  leave: defineRoute('DELETE', `${WORKSPACE_PATH}/membership`, {
    access: { staff: 'workspace.view' },
    write: 'serial',
  })
    .input(workspaceParamsSchema)
    .output(emptyResponseSchema),
  transferOwnership: defineRoute('PUT', `${WORKSPACE_PATH}/owner`, { access: ownerAccess, write: 'serial' })
    .input(memberParamsSchema)
    .output(emptyResponseSchema),
};
