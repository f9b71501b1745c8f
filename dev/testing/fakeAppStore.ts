import { generateKeyPairSync } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { APIError, AppStoreServerAPIClient, AutoRenewStatus, Status } from '@apple/app-store-server-library';
import { buildAccountToken, PRODUCT_IDS, type PaidPlan } from '@tuition/core/plans';
import { jwtVerify, type JWTPayload } from 'jose';
import { createAppStoreBilling } from '../../server/adapters/appStoreBilling';
import { createAppStoreSigner } from './appStoreSigner';

interface AppStoreSubscription {
  status: Status;
  transaction: JWTPayload;
  renewal: JWTPayload;
}

type MakeFetchRequest = AppStoreServerAPIClient['makeFetchRequest'];

/** Runs the real adapter and Apple's library against an in-memory store. No request leaves the process. */
export async function createFakeAppStore({ acceptsSandbox = false } = {}) {
  const { rootCertificate, signPayload } = await createAppStoreSigner();
  const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const subscriptionsById = new Map<string, AppStoreSubscription>();
  const failures = { isDown: false };

  async function getStatuses(originalTransactionId: string): Promise<Response> {
    if (failures.isDown)
      return Response.json({ errorCode: APIError.GENERAL_INTERNAL_RETRYABLE }, { status: 500 });
    const subscription = subscriptionsById.get(originalTransactionId);
    if (!subscription)
      return Response.json({ errorCode: APIError.TRANSACTION_ID_NOT_FOUND }, { status: 404 });
    const lastTransaction = {
      originalTransactionId,
      status: subscription.status,
      signedTransactionInfo: await signPayload(subscription.transaction),
      signedRenewalInfo: await signPayload(subscription.renewal),
    };
    return Response.json({ data: [{ lastTransactions: [lastTransaction] }] });
  }

  class FakeApiClient extends AppStoreServerAPIClient {
    protected override async makeFetchRequest(...[requestPath, , , , headers]: Parameters<MakeFetchRequest>) {
      await jwtVerify(headers.Authorization?.replace('Bearer ', '') ?? '', apiKey.publicKey, {
        issuer: 'test-issuer',
      });
      // The library reads only `ok`, `status` and `json` of node-fetch's Response.
      const response: unknown = await getStatuses(requestPath.replace('/inApps/v1/subscriptions/', ''));
      return response as Awaited<ReturnType<MakeFetchRequest>>;
    }
  }

  const directory = await mkdtemp(path.join(tmpdir(), 'tuition-app-store-'));
  const variables = {
    APP_STORE_BUNDLE_ID: 'com.tuition',
    APP_STORE_APP_ID: '1234',
    APP_STORE_ISSUER_ID: 'test-issuer',
    APP_STORE_KEY_ID: 'test-key',
    APP_STORE_KEY_FILE: path.join(directory, 'key.p8'),
    APP_STORE_ROOT_CERTIFICATE_FILE: path.join(directory, 'root.cer'),
    APP_STORE_ACCEPTS_SANDBOX: String(acceptsSandbox),
  };
  await writeFile(variables.APP_STORE_KEY_FILE, apiKey.privateKey.export({ type: 'pkcs8', format: 'pem' }));
  await writeFile(variables.APP_STORE_ROOT_CERTIFICATE_FILE, rootCertificate);
  const billing = createAppStoreBilling(variables, {
    ApiClient: FakeApiClient,
    checksRevocationOnline: false,
  });
  await rm(directory, { recursive: true });

  return {
    billing,
    failures,
    /** Returns the signed transaction, and the store's record of it for the test to change. */
    async sellPlan(workspaceId: string, plan: PaidPlan, expiresAt: Date, fields: JWTPayload = {}) {
      const transaction = {
        originalTransactionId: String(2_000_000_000 + subscriptionsById.size),
        bundleId: 'com.tuition',
        environment: 'Production',
        productId: PRODUCT_IDS[plan],
        appAccountToken: buildAccountToken(workspaceId),
        expiresDate: expiresAt.getTime(),
        ...fields,
      };
      const renewal = { environment: transaction.environment, autoRenewStatus: AutoRenewStatus.ON };
      const subscription: AppStoreSubscription = { status: Status.ACTIVE, transaction, renewal };
      subscriptionsById.set(transaction.originalTransactionId, subscription);
      return { receipt: await signPayload(transaction), subscription };
    },
  };
}
