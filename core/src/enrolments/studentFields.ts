import * as z from 'zod';
import {
  createOptionalSchema,
  createTextSchema,
  emailSchema,
  personNameSchema,
  phoneSchema,
} from '../common';

/** What staff enter about a student. Only the name is required. */
export const studentFieldsSchema = z.object({
  name: personNameSchema,
  rollNumber: createOptionalSchema(createTextSchema(1, 20)),
  phone: createOptionalSchema(phoneSchema),
  email: createOptionalSchema(emailSchema),
  guardianName: createOptionalSchema(personNameSchema),
  guardianPhone: createOptionalSchema(phoneSchema),
});
export type StudentFields = z.output<typeof studentFieldsSchema>;
