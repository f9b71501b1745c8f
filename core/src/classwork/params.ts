import {
  BATCH_PATH,
  batchParamsSchema,
  idSchema,
  STUDENT_BATCH_PATH,
  studentBatchParamsSchema,
} from '../common';

export const CONTENT_PATH = `${BATCH_PATH}/content/{contentId}`;
export const STUDENT_CONTENT_PATH = `${STUDENT_BATCH_PATH}/content/{contentId}`;

export const contentParamsSchema = batchParamsSchema.extend({ contentId: idSchema });
export const studentContentParamsSchema = studentBatchParamsSchema.extend({ contentId: idSchema });
