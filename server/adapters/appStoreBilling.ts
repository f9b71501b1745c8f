import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment as StoreEnvironment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import type { SubscriptionState } from '@tuition/core/plans';
import { withTimeout } from 'es-toolkit';
import * as z from 'zod';
import type { PlanBilling, StoreSubscription } from '../src/ports/PlanBilling';
import { parseEnvironment, type Environment } from '../src/settings';
import { readSettingsFile } from './readSettingsFile';

const REQUEST_TIMEOUT_MS = 10_000;
const UNKNOWN_PURCHASE_ERRORS: unknown[] = [
  APIError.INVALID_TRANSACTION_ID,
  APIError.TRANSACTION_ID_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
];

const STATES_BY_STATUS: Partial<Record<number, SubscriptionState>> = {
  [Status.ACTIVE]: 'active',
  [Status.BILLING_GRACE_PERIOD]: 'grace',
  [Status.BILLING_RETRY]: 'suspended',
  [Status.EXPIRED]: 'ended',
  [Status.REVOKED]: 'ended',
};

const settingsSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_KEY_FILE: z.string(),
  APP_STORE_ROOT_CERTIFICATE_FILE: z.string(),
  APP_STORE_ACCEPTS_SANDBOX: z.stringbool().default(false),
});

interface StoreConnection {
  environment: StoreEnvironment;
  client: AppStoreServerAPIClient;
  verifier: SignedDataVerifier;
}

async function findOriginalTransactionId({ verifier }: StoreConnection, signedTransaction: string) {
  try {
    return (await verifier.verifyAndDecodeTransaction(signedTransaction)).originalTransactionId ?? null;
  } catch (error) {
    const isInvalid =
      error instanceof VerificationException &&
      error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
    if (isInvalid) return null;
    throw error;
  }
}

/** An expired or refunded transaction still has a valid signature, so the state is always read from the store. */
async function readSubscription(
  { client, verifier }: StoreConnection,
  originalTransactionId: string,
): Promise<StoreSubscription | null> {
  const response = await withTimeout(
    () => client.getAllSubscriptionStatuses(originalTransactionId),
    REQUEST_TIMEOUT_MS,
  ).catch((error: unknown) => {
    if (error instanceof APIException && UNKNOWN_PURCHASE_ERRORS.includes(error.apiError)) return null;
    throw error;
  });
  const latest = response?.data
    ?.flatMap((group) => group.lastTransactions ?? [])
    .find((item) => item.originalTransactionId === originalTransactionId);
  if (!latest) return null;

  const transaction = await verifier.verifyAndDecodeTransaction(latest.signedTransactionInfo ?? '');
  const renewal = await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo ?? '');
  const state = STATES_BY_STATUS[latest.status ?? 0];
  if (!state || !transaction.productId)
    throw new Error(`The App Store reported status=${latest.status}, productId=${transaction.productId}`);
  const expiryTime = state === 'grace' ? renewal.gracePeriodExpiresDate : transaction.expiresDate;
  return {
    productId: transaction.productId,
    accountToken: transaction.appAccountToken ?? null,
    state: state === 'active' && renewal.autoRenewStatus === AutoRenewStatus.OFF ? 'cancelled' : state,
    expiresAt: expiryTime ? new Date(expiryTime) : null,
    // An upgrade keeps the original transaction id.
    replacedSubscriptionId: null,
  };
}

/** A subscription id is `{environment}:{original transaction id}`. */
export function createAppStoreBilling(
  variables: Environment,
  { ApiClient = AppStoreServerAPIClient, checksRevocationOnline = true } = {},
): PlanBilling | undefined {
  if (!variables.APP_STORE_BUNDLE_ID && !variables.APP_STORE_KEY_FILE) return undefined;
  const settings = parseEnvironment(settingsSchema, variables);
  const bundleId = settings.APP_STORE_BUNDLE_ID;
  const signingKey = readSettingsFile('APP_STORE_KEY_FILE', settings.APP_STORE_KEY_FILE).toString();
  const rootCertificate = readSettingsFile(
    'APP_STORE_ROOT_CERTIFICATE_FILE',
    settings.APP_STORE_ROOT_CERTIFICATE_FILE,
  );

  // The library skips signatures in its other environments, so only these two may ever be listed.
  const environments = [
    StoreEnvironment.PRODUCTION,
    ...(settings.APP_STORE_ACCEPTS_SANDBOX ? [StoreEnvironment.SANDBOX] : []),
  ];
  const connections = environments.map((environment) => ({
    environment,
    client: new ApiClient(
      signingKey,
      settings.APP_STORE_KEY_ID,
      settings.APP_STORE_ISSUER_ID,
      bundleId,
      environment,
    ),
    verifier: new SignedDataVerifier(
      [rootCertificate],
      checksRevocationOnline,
      environment,
      bundleId,
      settings.APP_STORE_APP_ID,
    ),
  }));

  return {
    async findSubscriptionId(receipt) {
      for (const connection of connections) {
        const originalTransactionId = await findOriginalTransactionId(connection, receipt);
        if (originalTransactionId) return `${connection.environment}:${originalTransactionId}`;
      }
      return null;
    },

    async findSubscription(subscriptionId) {
      const connection = connections.find(({ environment }) => subscriptionId.startsWith(`${environment}:`));
      return connection
        ? readSubscription(connection, subscriptionId.slice(connection.environment.length + 1))
        : null;
    },
  };
}
