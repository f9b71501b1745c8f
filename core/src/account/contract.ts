import * as z from 'zod';
import { ROLES } from '../access';
import { defineRoute, emptyResponseSchema, personNameSchema } from '../common';
import { planSchema } from '../workspaces';

const userKindSchema = z.enum(['tutor', 'student']);
export type UserKind = z.infer<typeof userKindSchema>;

const membershipSchema = z.object({
  workspaceId: z.string(),
  workspaceName: z.string(),
  role: z.enum(ROLES),
  plan: planSchema,
  utcOffsetMinutes: z.number(),
});
export type Membership = z.infer<typeof membershipSchema>;

const accountSchema = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string().nullable(),
  kind: userKindSchema.nullable(),
  memberships: z.array(membershipSchema),
  students: z.array(z.object({ workspaceId: z.string(), studentId: z.string(), name: z.string() })),
});
export type Account = z.infer<typeof accountSchema>;

export const profileFieldsSchema = z.object({ name: personNameSchema });

export const accountContract = {
  get: defineRoute('GET', '/account', { access: 'anySession' }).output(accountSchema),
  update: defineRoute('PATCH', '/account', { access: 'account' })
    .input(profileFieldsSchema.extend({ kind: userKindSchema }).partial())
    .output(emptyResponseSchema),
};
