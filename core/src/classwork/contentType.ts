import * as z from 'zod';

export const contentTypeSchema = z.enum(['material', 'dpp', 'assignment', 'test']);
export type ContentType = z.infer<typeof contentTypeSchema>;
