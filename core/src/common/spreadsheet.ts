import * as z from 'zod';

export const spreadsheetFormatSchema = z.enum(['xlsx', 'csv']);
export type SpreadsheetFormat = z.infer<typeof spreadsheetFormatSchema>;

export const MIME_TYPES_BY_FORMAT = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
} as const;
