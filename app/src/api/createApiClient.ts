import { ORPCError } from '@orpc/client';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import { onlineManager } from '@tanstack/react-query';
import { DEFAULT_REQUEST_TIMEOUT_MS, IDEMPOTENCY_KEY_HEADER } from '@tuition/core/common';
import { contract } from '@tuition/core/contract';
import { english } from '@tuition/core/i18n';
import { delay } from 'es-toolkit';
import { nanoid } from 'nanoid';
import { getCurrentLanguage } from '../i18n/languageStore';
import { hasErrorCode, isTransientError, NetworkError } from './errors';
import { getRoute, type RouteInput, type RouteName, type RouteOutput } from './routes';

const RETRY_DELAYS_MS = [500, 1_500, 4_000];
/** Added to the server's own deadline, for the transfer on a weak signal. */
const TRANSFER_TIMEOUT_MS = 22_000;

export interface ApiClient {
  serverUrl: string;
  /** Returns the session and language headers of a request. */
  getHeaders: () => Record<string, string>;
  /** Retries a transient failure three times, with backoff and the same idempotency key. */
  callRoute<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
    idempotencyKey?: string,
  ): Promise<RouteOutput<Name>>;
}

export function createApiClient(
  serverUrl: string,
  session?: { token: string; onExpired: () => void },
): ApiClient {
  const authHeaders: Record<string, string> = session ? { authorization: `Bearer ${session.token}` } : {};
  const getHeaders = () => ({ ...authHeaders, 'accept-language': (getCurrentLanguage() ?? english).code });
  const link = new OpenAPILink<{ idempotencyKey: string }>(contract, {
    url: `${serverUrl}/api`,
    headers: ({ context }) => ({ ...getHeaders(), [IDEMPOTENCY_KEY_HEADER]: context.idempotencyKey }),
  });

  async function sendRequest(name: RouteName, input: unknown, idempotencyKey: string): Promise<unknown> {
    const controller = new AbortController();
    const timeoutMs = (getRoute(name).meta.timeoutMs ?? DEFAULT_REQUEST_TIMEOUT_MS) + TRANSFER_TIMEOUT_MS;
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      return await link.call(name.split('.'), input, {
        context: { idempotencyKey },
        signal: controller.signal,
      });
    } catch (error) {
      if (hasErrorCode(error, 'UNAUTHORIZED')) session?.onExpired();
      // Any other error is a failed, timed-out or truncated transfer.
      throw error instanceof ORPCError
        ? error
        : new NetworkError(`Request ${name} got no response`, { cause: error });
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    serverUrl,
    getHeaders,
    async callRoute<Name extends RouteName>(
      name: Name,
      input: RouteInput<Name>,
      idempotencyKey: string = nanoid(),
    ) {
      for (const delayMs of RETRY_DELAYS_MS) {
        try {
          return (await sendRequest(name, input, idempotencyKey)) as RouteOutput<Name>;
        } catch (error) {
          if (!isTransientError(error) || !onlineManager.isOnline()) throw error;
          await delay(delayMs);
        }
      }
      return (await sendRequest(name, input, idempotencyKey)) as RouteOutput<Name>;
    },
  };
}
