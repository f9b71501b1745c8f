import { listRoutes } from '@tuition/core/common';
import { contract } from '@tuition/core/contract';
import express, { type RequestHandler, type Router } from 'express';
import { createError } from '../errors';

const DEFAULT_MAX_BODY_BYTES = 256 * 1024;
const MAX_NESTING_DEPTH = 16;

function exceedsDepth(value: unknown, remainingDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return (
    remainingDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, remainingDepth - 1))
  );
}

export function createMalformedBodyError() {
  return createError('BAD_REQUEST', 'errors.malformedBody', { maximum: MAX_NESTING_DEPTH });
}

const rejectDeepNesting: RequestHandler = (request, _response, next) => {
  next(exceedsDepth(request.body, MAX_NESTING_DEPTH) ? createMalformedBodyError() : undefined);
};

/** Every body is read as JSON here, whatever its content type, so that oRPC never buffers an unbounded one. */
function createParser(limit: number): RequestHandler {
  return express.json({ limit, type: () => true });
}

export function createJsonBodyParser(): Router {
  const router = express.Router();
  for (const { path, meta } of listRoutes(contract)) {
    if (meta.maxBodyBytes) router.all(path.replace(/\{(\w+)\}/g, ':$1'), createParser(meta.maxBodyBytes));
  }
  return router.use(createParser(DEFAULT_MAX_BODY_BYTES), rejectDeepNesting);
}
