import * as z from 'zod';
import { ROLES } from '../access';
import {
  createOptionalSchema,
  defineDownloadRoute,
  defineRoute,
  emptyResponseSchema,
  idSchema,
  personNameSchema,
  phoneSchema,
} from '../common';
import { LANGUAGE_CODES } from '../i18n';
import { teamRoleSchema } from '../team';
import { planSchema } from '../workspaces';

const userKindSchema = z.enum(['tutor', 'student']);
export type UserKind = z.infer<typeof userKindSchema>;

/** `logoPath`, like `photoPath`, is relative to the server's origin and needs no session. */
const workspaceSummarySchema = z.object({
  workspaceId: z.string(),
  workspaceName: z.string(),
  logoPath: z.string().nullable(),
});

const membershipSchema = workspaceSummarySchema.extend({
  role: z.enum(ROLES),
  plan: planSchema,
  utcOffsetMinutes: z.number(),
});
export type Membership = z.infer<typeof membershipSchema>;

const receivedInvitationSchema = workspaceSummarySchema.extend({ id: z.string(), role: teamRoleSchema });
export type ReceivedInvitation = z.infer<typeof receivedInvitationSchema>;

const accountSchema = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  photoPath: z.string().nullable(),
  kind: userKindSchema.nullable(),
  languageCode: z.string(),
  /** True in a session that was opened by a student's personal link. */
  isRestricted: z.boolean(),
  memberships: z.array(membershipSchema),
  students: z.array(workspaceSummarySchema.extend({ studentId: z.string(), name: z.string() })),
  invitations: z.array(receivedInvitationSchema),
});
export type Account = z.infer<typeof accountSchema>;

export const profileFieldsSchema = z.object({
  name: personNameSchema,
  phone: createOptionalSchema(phoneSchema),
});

export const DATA_EXPORT_FILE = { name: 'my-tuition-data.json', mime: 'application/json' };

export const accountContract = {
  get: defineRoute('GET', '/account', { access: 'anySession' }).output(accountSchema),
  update: defineRoute('PATCH', '/account', { access: 'account' })
    .input(profileFieldsSchema.extend({ phone: phoneSchema.nullable(), kind: userKindSchema }).partial())
    .output(emptyResponseSchema),
  /** Sets the language of push notifications. A response follows its request's `Accept-Language` instead. */
  setLanguage: defineRoute('PUT', '/account/language', { access: 'anySession', write: 'idempotent' })
    .input(z.object({ languageCode: z.enum(LANGUAGE_CODES) }))
    .output(emptyResponseSchema),
  /** A PUT of a picture to `uploadPath` makes it the profile photo. */
  createPhotoUpload: defineRoute('POST', '/account/photo', { access: 'account', write: 'idempotent' }).output(
    z.object({ uploadPath: z.string() }),
  ),
  removePhoto: defineRoute('DELETE', '/account/photo', { access: 'account', write: 'idempotent' }).output(
    emptyResponseSchema,
  ),
  /** `photoId` is random, so only those who were shown the photo know its address. */
  downloadPhoto: defineDownloadRoute('/users/{userId}/photos/{photoId}', { access: 'public' }).input(
    z.object({ userId: idSchema, photoId: z.uuid() }),
  ),
  downloadData: defineDownloadRoute('/account/data', { access: 'account', timeoutMs: 60_000 }),
  delete: defineRoute('DELETE', '/account', { access: 'account' }).output(emptyResponseSchema),
};
