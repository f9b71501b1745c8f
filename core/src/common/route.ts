import { isContractProcedure, oc, type AnyContractRouter, type HTTPPath } from '@orpc/contract';
import * as z from 'zod';
import type { AccessRule } from '../access';
import { idSchema } from './schemas';

/**
 * How the write wrapper runs a non-GET endpoint.
 * - `transaction` (default): in a transaction that also stores the idempotency key.
 * - `serial`: as `transaction`, queued per workspace. For writes that update shared counters.
 * - `manual`: the handler first does what cannot be in a transaction, and then calls `runSerialWrite`.
 * - `external`: the key is claimed first and no transaction is opened. For handlers that call a service.
 * - `idempotent`: no key is stored and no transaction is opened, because repeating the write is harmless.
 */
export type WriteMode = 'transaction' | 'serial' | 'manual' | 'external' | 'idempotent';

export interface RouteMeta {
  access: AccessRule;
  write?: WriteMode;
  /** Overrides the 8 s request deadline. */
  timeoutMs?: number;
  /** Overrides the 256 KB limit on the JSON body. */
  maxBodyBytes?: number;
}

export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';
export const DEFAULT_REQUEST_TIMEOUT_MS = 8_000;

/** Declares an endpoint. The access guard reads `workspaceId`, `batchId` and `studentId` from its input. */
export function defineRoute(
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  path: HTTPPath,
  meta: RouteMeta,
) {
  return oc.$meta<RouteMeta>(meta).route({ method, path });
}

/** Declares a GET endpoint that answers with a file. Its handler returns `createDownloadResponse(...)`. */
export function defineDownloadRoute(path: HTTPPath, meta: RouteMeta) {
  return defineRoute('GET', path, meta)
    .route({ outputStructure: 'detailed' })
    .output(z.object({ headers: z.looseObject({ 'content-type': z.string() }), body: z.unknown() }));
}

export interface RouteDescription {
  /** The dotted path in the contract, such as `batches.create`. */
  name: string;
  method: string;
  path: string;
  meta: RouteMeta;
}

export function listRoutes(router: AnyContractRouter, namePrefix: string[] = []): RouteDescription[] {
  if (isContractProcedure(router)) {
    const { method = 'POST', path = '/' } = router['~orpc'].route;
    return [{ name: namePrefix.join('.'), method, path, meta: router['~orpc'].meta as RouteMeta }];
  }
  return Object.entries(router).flatMap(([name, child]) => listRoutes(child, [...namePrefix, name]));
}

export const WORKSPACE_PATH = '/workspaces/{workspaceId}';
export const BATCH_PATH = `${WORKSPACE_PATH}/batches/{batchId}`;
export const STUDENT_PATH = `${WORKSPACE_PATH}/study/{studentId}`;
export const STUDENT_BATCH_PATH = `${STUDENT_PATH}/batches/{batchId}`;

export const workspaceParamsSchema = z.object({ workspaceId: idSchema });
export const batchParamsSchema = workspaceParamsSchema.extend({ batchId: idSchema });
export const studentParamsSchema = workspaceParamsSchema.extend({ studentId: idSchema });
export const studentBatchParamsSchema = studentParamsSchema.extend({ batchId: idSchema });

export type WorkspaceParams = z.infer<typeof workspaceParamsSchema>;
export type BatchParams = z.infer<typeof batchParamsSchema>;
export type StudentParams = z.infer<typeof studentParamsSchema>;
export type StudentBatchParams = z.infer<typeof studentBatchParamsSchema>;
