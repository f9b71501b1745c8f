import { ORPCError } from '@orpc/client';
import type { ErrorCode, ErrorData } from '@tuition/core/common';
import type { Message } from '@tuition/core/i18n';

/** The request got no response. A write may or may not have taken effect. */
export class NetworkError extends Error {}

/** A failure on the device that has a message for the user. */
export class UserFacingError extends Error {
  constructor(readonly userMessage: Message) {
    super(userMessage.key);
  }
}

/** A write was not sent, because its record has changed since the screen loaded it. */
export class RecordChangedError extends UserFacingError {}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ORPCError && codes.some((code) => code === error.code);
}

function getErrorData(error: unknown): Partial<ErrorData> {
  return (error instanceof ORPCError && (error.data as Partial<ErrorData> | undefined)) || {};
}

/** True when the server or a proxy before it could not serve the request, so that repeating it may succeed. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof NetworkError) return true;
  if (!(error instanceof ORPCError)) return false;
  const isFromProxy = getErrorData(error).message === undefined;
  return error.status === 503 || (isFromProxy && error.status >= 500);
}

export function getErrorMessage(error: unknown): Message {
  if (error instanceof UserFacingError) return error.userMessage;
  if (error instanceof NetworkError) return { key: 'errors.network' };
  return (
    getErrorData(error).message ?? {
      key: isTransientError(error) ? 'errors.unavailable' : 'errors.unexpected',
    }
  );
}

export function getFieldMessages(error: unknown): Record<string, Message> {
  return getErrorData(error).fields ?? {};
}
