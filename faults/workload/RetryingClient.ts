import { randomUUID } from 'node:crypto';
import { request as createRequest } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { ORPCError } from '@orpc/client';
import { sample } from 'es-toolkit';
import { createApiClient, type ApiClient } from '../../dev/support/apiClient';

/** Shorter than the server's deadline at first, so that a retry often overlaps the request that it repeats. */
const TIMEOUT_STEP_MS = 1_500;
const MAX_TIMEOUT_MS = 10_000;
const RETRY_DELAY_MS = 100;
/** Lets the server start to read a body before its connection is reset. */
const CUT_DELAY_MS = 50;
const RETRYABLE_STATUSES = [429, 503];

interface CallOptions {
  signal: AbortSignal;
  context: { idempotencyKey: string };
}

function isRetryableError(error: unknown, signal: AbortSignal): boolean {
  if (signal.aborted) return true;
  if (error instanceof ORPCError) return RETRYABLE_STATUSES.includes(error.status);
  // fetch reports a refused or reset connection as the cause of its error.
  return error instanceof Error && error.cause !== undefined;
}

/** Sends the first `byteCount` bytes of `body`, and resets the connection without reading a response. */
async function sendCutUpload(url: string, body: Buffer, byteCount: number): Promise<void> {
  const request = createRequest(url, {
    method: 'PUT',
    agent: false,
    headers: { 'content-length': body.length },
  });
  await new Promise<void>((resolve, reject) => {
    request.on('error', (cause) => reject(new Error('Upload connection failed', { cause })));
    request.on('socket', (socket) => socket.once('connect', resolve));
    request.write(body.subarray(0, byteCount));
  });
  await sleep(CUT_DELAY_MS);
  request.socket?.resetAndDestroy();
}

/** Repeats each request on a random server until it is acknowledged. Any other refusal is thrown. */
export class RetryingClient {
  retryCount = 0;
  /** The fraction of its body after which each of the next upload attempts is cut. */
  private readonly pendingCuts: { fraction: number; onCut: () => void }[] = [];

  constructor(private readonly serverUrls: string[]) {}

  private async retryRequest<Result>(
    send: (serverUrl: string, signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    for (let attemptCount = 1; ; attemptCount += 1) {
      const signal = AbortSignal.timeout(Math.min(attemptCount * TIMEOUT_STEP_MS, MAX_TIMEOUT_MS));
      try {
        return await send(sample(this.serverUrls), signal);
      } catch (error) {
        if (!isRetryableError(error, signal)) throw error;
        this.retryCount += 1;
        await sleep(RETRY_DELAY_MS);
      }
    }
  }

  /** Every attempt carries the same idempotency key, as the app's attempts do. */
  callApi<Result>(
    { token }: { token: string },
    call: (api: ApiClient, options: CallOptions) => Promise<Result>,
  ): Promise<Result> {
    const context = { idempotencyKey: randomUUID() };
    return this.retryRequest((serverUrl, signal) =>
      call(createApiClient(serverUrl, token), { signal, context }),
    );
  }

  async uploadBytes(uploadPath: string, body: Buffer): Promise<void> {
    const cut = this.pendingCuts.shift();
    if (cut) {
      const byteCount = Math.ceil(body.length * cut.fraction);
      await this.retryRequest((serverUrl) => sendCutUpload(serverUrl + uploadPath, body, byteCount));
      cut.onCut();
    }
    await this.retryRequest(async (serverUrl, signal) => {
      const response = await fetch(serverUrl + uploadPath, {
        method: 'PUT',
        body: new Uint8Array(body),
        signal,
      });
      if (response.ok) return;
      throw new ORPCError('UPLOAD_FAILED', { status: response.status, message: await response.text() });
    });
  }

  /** Resolves once an upload has been cut after that `fraction` of its body. */
  cutNextUpload(fraction: number): Promise<void> {
    return new Promise((onCut) => this.pendingCuts.push({ fraction, onCut }));
  }
}
