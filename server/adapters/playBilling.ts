import { androidpublisher, auth, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import type { SubscriptionState } from '@tuition/core/plans';
import { attempt } from 'es-toolkit';
import * as z from 'zod';
import type { PlanBilling } from '../src/ports/PlanBilling';
import { parseEnvironment, SetupError, type Environment } from '../src/settings';
import { readSettingsFile } from './readSettingsFile';

const REQUEST_TIMEOUT_MS = 10_000;
/** Play answers 400 for a malformed token, 404 for an unknown one and 410 for one that expired long ago. */
const UNKNOWN_PURCHASE_STATUSES = [400, 404, 410];

const STATES_BY_PLAY_STATE: Partial<Record<string, SubscriptionState>> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'cancelled',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
  SUBSCRIPTION_STATE_PENDING: 'pending',
  SUBSCRIPTION_STATE_ON_HOLD: 'suspended',
  SUBSCRIPTION_STATE_PAUSED: 'suspended',
  SUBSCRIPTION_STATE_EXPIRED: 'ended',
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: 'ended',
};

const settingsSchema = z.object({ PLAY_PACKAGE_NAME: z.string(), PLAY_SERVICE_ACCOUNT_FILE: z.string() });
const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

function createAuthClient(filePath: string) {
  const fileText = readSettingsFile('PLAY_SERVICE_ACCOUNT_FILE', filePath).toString();
  const [, serviceAccount] = attempt(() => serviceAccountSchema.parse(JSON.parse(fileText)));
  if (!serviceAccount)
    throw new SetupError('PLAY_SERVICE_ACCOUNT_FILE: must be the JSON key of a service account.');
  return new auth.JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
    transporterOptions: { timeout: REQUEST_TIMEOUT_MS },
  });
}

/** The library's error holds the purchase token, which must stay out of the logs. */
function throwRequestError(error: { status?: number; code?: string }): never {
  throw new Error(`Google Play request failed: status=${error.status}, code=${error.code}`);
}

export function createPlayBilling(
  environment: Environment,
  clientOptions: Pick<androidpublisher_v3.Options, 'auth' | 'rootUrl'> = {},
): PlanBilling | undefined {
  if (!environment.PLAY_PACKAGE_NAME && !environment.PLAY_SERVICE_ACCOUNT_FILE) return undefined;
  const { PLAY_PACKAGE_NAME: packageName, PLAY_SERVICE_ACCOUNT_FILE } = parseEnvironment(
    settingsSchema,
    environment,
  );
  const { purchases } = androidpublisher({
    version: 'v3',
    auth: createAuthClient(PLAY_SERVICE_ACCOUNT_FILE),
    timeout: REQUEST_TIMEOUT_MS,
    // The app and the subscription job do the retrying.
    retry: false,
    ...clientOptions,
  });

  return {
    // The token becomes a segment of a URL path, where "." and ".." would be resolved.
    findSubscriptionId: async (receipt) => (/^\w[\w.-]*$/.test(receipt) ? receipt : null),

    async findSubscription(token) {
      const response = await purchases.subscriptionsv2
        .get({ packageName, token })
        .catch((error: { status?: number }) =>
          UNKNOWN_PURCHASE_STATUSES.includes(error.status ?? 0) ? null : throwRequestError(error),
        );
      if (!response) return null;

      const purchase = response.data;
      const state = STATES_BY_PLAY_STATE[purchase.subscriptionState ?? ''];
      const { productId, expiryTime } = purchase.lineItems?.[0] ?? {};
      if (!state || !productId)
        throw new Error(`Google Play reported state=${purchase.subscriptionState}, productId=${productId}`);
      // Resubscribing in the Play Store carries no identifiers of its own.
      const identifiers =
        purchase.externalAccountIdentifiers ??
        purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
      const acknowledgePurchase = async () => {
        await purchases.subscriptions
          .acknowledge({ packageName, subscriptionId: productId, token, requestBody: {} })
          .catch(throwRequestError);
      };
      return {
        productId,
        state,
        accountToken: identifiers?.obfuscatedExternalAccountId ?? null,
        expiresAt: expiryTime ? new Date(expiryTime) : null,
        replacedSubscriptionId: purchase.linkedPurchaseToken ?? null,
        ...(purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING' && { acknowledgePurchase }),
      };
    },
  };
}
