import { ORPCError, ValidationError } from '@orpc/server';
import { describeIssues, STATUS_BY_ERROR_CODE, type ErrorCode, type ErrorData } from '@tuition/core/common';
import { translateToEnglish, type Message, type MessageKey, type MessageParams } from '@tuition/core/i18n';
import type * as z from 'zod';
import { isDatabaseUnavailableError } from './db/errors';
import { isStorageUnavailableError } from './ports/FileStore';

export type ApiError = ORPCError<ErrorCode, ErrorData>;

export function createError(code: ErrorCode, key: MessageKey, params?: MessageParams): ApiError {
  return new ORPCError(code, {
    status: STATUS_BY_ERROR_CODE[code],
    message: translateToEnglish(key, params),
    data: { message: { key, params } },
  });
}

function createValidationError(fields: Record<string, Message>): ApiError {
  const details = Object.entries(fields).map(
    ([path, { key, params }]) => `${path}: ${translateToEnglish(key, params)}`,
  );
  const [firstMessage, secondMessage] = Object.values(fields);
  const message: Message = firstMessage && !secondMessage ? firstMessage : { key: 'errors.badRequest' };
  return new ORPCError('BAD_REQUEST', { message: details.join('; '), data: { message, fields } });
}

/** Creates a 400 error that a form shows beside the field at the dotted `path`. */
export function createFieldError(path: string, key: MessageKey, params?: MessageParams): ApiError {
  return createValidationError({ [path]: { key, params } });
}

export function createNotFoundError(): ApiError {
  return createError('NOT_FOUND', 'errors.notFound');
}

export function createForbiddenError(): ApiError {
  return createError('FORBIDDEN', 'errors.forbidden');
}

export function createUnavailableError(): ApiError {
  return createError('SERVICE_UNAVAILABLE', 'errors.unavailable');
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ORPCError && error.code === code;
}

const MAX_REPORTED_ISSUES = 50;

/** Converts anything thrown into the error that the client receives. */
export function toApiError(error: unknown): ApiError {
  if (isDatabaseUnavailableError(error) || isStorageUnavailableError(error)) return createUnavailableError();
  if (!(error instanceof ORPCError) || error.status === 500) {
    return createError('INTERNAL_SERVER_ERROR', 'errors.unexpected');
  }
  if (error.cause instanceof ValidationError) {
    const issues = error.cause.issues.slice(0, MAX_REPORTED_ISSUES) as z.core.$ZodIssue[];
    return createValidationError(describeIssues(issues));
  }
  // oRPC's own decoding errors carry no data.
  return error.data ? (error as ApiError) : createError('BAD_REQUEST', 'errors.badRequest');
}
