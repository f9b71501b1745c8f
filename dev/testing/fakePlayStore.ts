import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { auth, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { buildAccountToken, PRODUCT_IDS, type PaidPlan } from '@tuition/core/plans';
import express from 'express';
import { createPlayBilling } from '../../server/adapters/playBilling';
import { serveOnLoopback } from './serveOnLoopback';

const PURCHASES_PATH = '/androidpublisher/v3/applications/com.tuition/purchases';
const ACCESS_TOKEN = 'fake-access-token';

type PlayPurchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2;

/** The real adapter, with a ready access token so that it never asks Google for one. */
async function createAdapter(rootUrl: string) {
  const directory = await mkdtemp(path.join(tmpdir(), 'tuition-play-'));
  const keyPath = path.join(directory, 'service-account.json');
  await writeFile(
    keyPath,
    JSON.stringify({ client_email: 'billing@tuition.example', private_key: 'unused' }),
  );
  const authClient = new auth.OAuth2({ credentials: { access_token: ACCESS_TOKEN } });
  const adapter = createPlayBilling(
    { PLAY_PACKAGE_NAME: 'com.tuition', PLAY_SERVICE_ACCOUNT_FILE: keyPath },
    { rootUrl, auth: authClient },
  );
  await rm(directory, { recursive: true });
  return adapter;
}

/** Serves the two Play Developer API methods that the adapter calls. */
export async function startFakePlayStore() {
  const purchasesByToken = new Map<string, PlayPurchase>();
  const failures = { isDown: false, failsToAcknowledge: false };
  const listener = await serveOnLoopback(
    express()
      .use((request, response, next) => {
        if (request.get('authorization') !== `Bearer ${ACCESS_TOKEN}`) response.sendStatus(401);
        else if (failures.isDown) response.sendStatus(503);
        else next();
      })
      .get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, (request, response) => {
        const purchase = purchasesByToken.get(request.params.token);
        if (purchase) response.json(purchase);
        else response.status(400).json({ error: { code: 400, message: 'Invalid Value' } });
      })
      .post(`${PURCHASES_PATH}/subscriptions/:productId/tokens/:call`, (request, response) => {
        const purchase = purchasesByToken.get(request.params.call.replace(/:acknowledge$/, ''));
        if (!purchase || failures.failsToAcknowledge) return void response.sendStatus(500);
        purchase.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
        response.sendStatus(204);
      }),
  );

  return {
    billing: await createAdapter(listener.url),
    purchasesByToken,
    failures,
    stop: () => listener.stop(),
    /** Returns the purchase token. */
    sellPlan(workspaceId: string, plan: PaidPlan, expiresAt: Date, fields: PlayPurchase = {}): string {
      const token = `purchase.${randomUUID()}`;
      purchasesByToken.set(token, {
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        externalAccountIdentifiers: { obfuscatedExternalAccountId: buildAccountToken(workspaceId) },
        lineItems: [{ productId: PRODUCT_IDS[plan], expiryTime: expiresAt.toISOString() }],
        ...fields,
      });
      return token;
    },
  };
}
