import * as z from 'zod';
import { sessionSchema } from '../auth';
import {
  createPageSchema,
  createTextSchema,
  defineRoute,
  emptyResponseSchema,
  instantSchema,
  pageRequestShape,
  studentParamsSchema,
  WORKSPACE_PATH,
  workspaceParamsSchema,
} from '../common';
import { enrolmentSchema, studentFieldsSchema } from '../enrolments';

const rollEntrySchema = z.object({
  id: z.string(),
  name: z.string(),
  rollNumber: z.string().nullable(),
  /** Null for a teacher. */
  contact: z
    .object({
      phone: z.string().nullable(),
      email: z.string().nullable(),
      guardianName: z.string().nullable(),
      guardianPhone: z.string().nullable(),
    })
    .nullable(),
  /** A teacher gets only those of the assigned batches. */
  enrolments: z.array(enrolmentSchema),
});
export type RollEntry = z.infer<typeof rollEntrySchema>;

const studentDetailsSchema = rollEntrySchema.extend({
  enrolments: z.array(enrolmentSchema.extend({ joinedOn: z.string() })),
  /** `link` is a login that exists only through a personal link. */
  login: z.enum(['none', 'link', 'account']),
  photoPath: z.string().nullable(),
  /** Null unless an unused personal link is still valid. */
  linkExpiresAt: instantSchema.nullable(),
});
export type StudentDetails = z.infer<typeof studentDetailsSchema>;

const ROLL_PATH = `${WORKSPACE_PATH}/students`;
const ROLL_ENTRY_PATH = `${ROLL_PATH}/{studentId}`;
const LINK_PATH = '/personal-links/{token}';
const linkParamsSchema = z.object({ token: z.string().max(64) });
const viewAccess = { staff: 'students.view' } as const;
const manageAccess = { staff: 'students.manage' } as const;

export const studentsContract = {
  list: defineRoute('GET', ROLL_PATH, { access: viewAccess })
    .input(workspaceParamsSchema.extend({ search: createTextSchema(0, 80).default(''), ...pageRequestShape }))
    .output(createPageSchema(rollEntrySchema)),
  get: defineRoute('GET', ROLL_ENTRY_PATH, { access: viewAccess })
    .input(studentParamsSchema)
    .output(studentDetailsSchema),
  update: defineRoute('PUT', ROLL_ENTRY_PATH, { access: manageAccess })
    .input(studentParamsSchema.extend(studentFieldsSchema.shape))
    .output(emptyResponseSchema),
  // `idempotent` keeps the response, which has the secret, out of the stored idempotency record.
  createLink: defineRoute('POST', `${ROLL_ENTRY_PATH}/personal-link`, {
    access: manageAccess,
    write: 'idempotent',
  })
    .input(studentParamsSchema)
    .output(z.object({ url: z.string(), expiresAt: instantSchema })),
  revokeAccess: defineRoute('DELETE', `${ROLL_ENTRY_PATH}/login`, { access: manageAccess })
    .input(studentParamsSchema)
    .output(emptyResponseSchema),
  previewLink: defineRoute('GET', LINK_PATH, { access: 'public' })
    .input(linkParamsSchema)
    .output(z.object({ studentName: z.string(), workspaceName: z.string() })),
  claimLink: defineRoute('POST', `${LINK_PATH}/claim`, { access: 'account' })
    .input(linkParamsSchema)
    .output(emptyResponseSchema),
  signInByLink: defineRoute('POST', `${LINK_PATH}/session`, { access: 'public', write: 'idempotent' })
    .input(linkParamsSchema)
    .output(sessionSchema),
};
