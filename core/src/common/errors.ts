import type * as z from 'zod';
import { isMessageKey, type Message, type MessageKey } from '../i18n';

export const STATUS_BY_ERROR_CODE = {
  BAD_REQUEST: 400,
  UNAUTHORIZED: 401,
  PLAN_LIMIT: 402,
  FORBIDDEN: 403,
  NOT_FOUND: 404,
  CONFLICT: 409,
  GONE: 410,
  PAYLOAD_TOO_LARGE: 413,
  UNSUPPORTED_MEDIA_TYPE: 415,
  TOO_MANY_REQUESTS: 429,
  INTERNAL_SERVER_ERROR: 500,
  BAD_GATEWAY: 502,
  SERVICE_UNAVAILABLE: 503,
  STORAGE_FULL: 507,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** The `data` of every error response. `fields` is keyed by the dotted path of the input field. */
export interface ErrorData {
  message: Message;
  fields?: Record<string, Message>;
}

/** Type-checks a message key that is used as the message of a zod issue. */
export function toValidationMessage(key: MessageKey): string {
  return key;
}

function describeIssue(issue: z.core.$ZodIssue): Message {
  if (isMessageKey(issue.message)) return { key: issue.message };
  if (issue.code === 'too_small') {
    const params = { minimum: Number(issue.minimum) };
    if (issue.origin === 'array') return { key: 'validation.tooFew', params };
    if (issue.origin !== 'string') return { key: 'validation.tooSmall', params };
    return params.minimum === 1 ? { key: 'validation.required' } : { key: 'validation.tooShort', params };
  }
  if (issue.code === 'too_big') {
    const params = { maximum: Number(issue.maximum) };
    if (issue.origin === 'array') return { key: 'validation.tooMany', params };
    return { key: issue.origin === 'string' ? 'validation.tooLong' : 'validation.tooBig', params };
  }
  return { key: 'validation.invalid' };
}

/** Maps each invalid field's dotted path to the message for its first issue. */
export function describeIssues(issues: readonly z.core.$ZodIssue[]): Record<string, Message> {
  const fields: Record<string, Message> = {};
  for (const issue of issues) fields[issue.path.join('.')] ??= describeIssue(issue);
  return fields;
}
