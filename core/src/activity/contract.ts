import * as z from 'zod';
import {
  createPageSchema,
  defineRoute,
  instantSchema,
  pageRequestShape,
  WORKSPACE_PATH,
  workspaceParamsSchema,
} from '../common';
import type { Message } from '../i18n';

export const activityCategorySchema = z.enum(['money', 'marks', 'students', 'roles']);
export type ActivityCategory = z.infer<typeof activityCategorySchema>;

const activityItemSchema = z.object({
  id: z.string(),
  category: activityCategorySchema,
  message: z.custom<Message>(),
  /** Null for a job or a webhook. `name` is null once that account is deleted. */
  actor: z.object({ name: z.string().nullable() }).nullable(),
  at: instantSchema,
});
export type ActivityItem = z.output<typeof activityItemSchema>;

export const activityContract = {
  list: defineRoute('GET', `${WORKSPACE_PATH}/activity`, { access: { staff: 'workspace.manage' } })
    .input(workspaceParamsSchema.extend({ ...pageRequestShape, category: activityCategorySchema.optional() }))
    .output(createPageSchema(activityItemSchema)),
};
