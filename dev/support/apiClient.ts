import { randomUUID } from 'node:crypto';
import { createORPCClient } from '@orpc/client';
import type { ContractRouterClient } from '@orpc/contract';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import { IDEMPOTENCY_KEY_HEADER } from '@tuition/core/common';
import { contract, type Contract } from '@tuition/core/contract';

export type ApiClient = ContractRouterClient<Contract, { idempotencyKey?: string }>;

/** A typed HTTP client that never retries. Each call gets a new idempotency key unless its context has one. */
export function createApiClient(serverUrl: string, token?: string, acceptLanguage = 'en'): ApiClient {
  const link = new OpenAPILink<{ idempotencyKey?: string }>(contract, {
    url: `${serverUrl}/api`,
    headers: ({ context }) => ({
      'accept-language': acceptLanguage,
      authorization: token && `Bearer ${token}`,
      [IDEMPOTENCY_KEY_HEADER]: context.idempotencyKey ?? randomUUID(),
    }),
  });
  return createORPCClient(link);
}
