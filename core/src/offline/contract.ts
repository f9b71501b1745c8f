import * as z from 'zod';
import { defineRoute, studentBatchParamsSchema } from '../common';

export const offlineContract = {
  /** The app locks its cached content of every other enrolment. */
  listActiveEnrolments: defineRoute('GET', '/study/active-enrolments', { access: 'anySession' }).output(
    z.array(studentBatchParamsSchema),
  ),
};
