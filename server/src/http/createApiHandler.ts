import { OpenAPIHandler } from '@orpc/openapi/node';
import type { Router } from '@orpc/server';
import { IDEMPOTENCY_KEY_HEADER } from '@tuition/core/common';
import type { Contract } from '@tuition/core/contract';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import { createError, createNotFoundError, toApiError, type ApiError } from '../errors';
import { getAcceptedLanguageCode } from '../language';
import type { Runtime } from '../scope';
import type { RequestContext } from './api';
import { createMalformedBodyError } from './parseJsonBody';

export type ApiRouter = Router<Contract, RequestContext>;

function reportError(runtime: Runtime, error: unknown): ApiError {
  const apiError = toApiError(error);
  if (apiError.status === 500) runtime.logger.error({ err: error }, 'Request failed');
  else if (apiError.status === 503) runtime.logger.warn({ err: error }, 'Request could not be served');
  return apiError;
}

/** oRPC copies every plain object of a response before it stringifies it. It passes this class on as it is. */
class JsonBody {
  constructor(private readonly value: unknown) {}

  toJSON(): unknown {
    return this.value;
  }
}

export function createApiHandler(runtime: Runtime, router: ApiRouter): RequestHandler {
  const handler = new OpenAPIHandler(router, {
    clientInterceptors: [
      async (call) => {
        const output: unknown = await call.next();
        const isJson = output !== undefined && call.procedure['~orpc'].route.outputStructure !== 'detailed';
        return isJson ? new JsonBody(output) : output;
      },
    ],
    interceptors: [
      (call) => call.next().catch((error: unknown) => Promise.reject(reportError(runtime, error))),
    ],
  });
  return async (request, response, next) => {
    response.setHeader('cache-control', 'no-store');
    const context: RequestContext = {
      runtime,
      request: {
        token: request.get('authorization')?.replace(/^Bearer /i, ''),
        idempotencyKey: request.get(IDEMPOTENCY_KEY_HEADER),
        ipAddress: request.ip ?? '',
        languageCode: getAcceptedLanguageCode(request),
      },
    };
    const { matched } = await handler.handle(request, response, { prefix: '/api', context });
    if (!matched) next(createNotFoundError());
  };
}

/** Converts the 4xx errors of express and its body parsers, which have a `status` and no `data`. */
function convertExpressError(error: unknown): unknown {
  if (!(error instanceof Error) || 'data' in error || !('status' in error)) return error;
  if (error.status === 413) return createError('PAYLOAD_TOO_LARGE', 'errors.tooLarge');
  if (error.status === 404) return createNotFoundError();
  return Number(error.status) < 500 ? createMalformedBodyError() : error;
}

export function createErrorHandler(runtime: Runtime): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const apiError = reportError(runtime, convertExpressError(error));
    // express's own handler would print the error without redaction.
    if (response.headersSent) response.destroy();
    else response.status(apiError.status).json(apiError.toJSON());
  };
}
