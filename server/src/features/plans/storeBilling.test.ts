import { DAY_MS } from '@tuition/core/common';
import { buildAccountToken, PRODUCT_IDS } from '@tuition/core/plans';
import {
  createInstitute,
  getStoredCollection,
  listNotifications,
  startTestServer,
} from '@tuition/dev/testing';
import { addDays } from 'date-fns';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { createLocalPlanBilling } from '../../../../dev/standIns/localPlanBilling';
import { buildLocalReceipt } from '../../../../dev/standIns/localReceipt';
import { createAppStoreSigner } from '../../../../dev/testing/appStoreSigner';
import { createFakeAppStore } from '../../../../dev/testing/fakeAppStore';
import { startFakePlayStore } from '../../../../dev/testing/fakePlayStore';
import { workspaceCollection } from '../../access';
import { subscriptionCollection } from './store';

const [play, appStore] = await Promise.all([startFakePlayStore(), createFakeAppStore()]);
const server = await startTestServer({
  services: { planBilling: { play: play.billing, appStore: appStore.billing } },
});
afterAll(() => server.stop());
afterAll(() => play.stop());
afterEach(async () => {
  Object.assign(play.failures, { isDown: false, failsToAcknowledge: false });
  appStore.failures.isDown = false;
  await getStoredCollection(server, subscriptionCollection).deleteMany({});
});

function getTimeInDays(dayCount) {
  return addDays(server.clock.now(), dayCount);
}

function verifyReceipt({ owner, workspaceId, store, receipt }) {
  return owner.api.plans.verifyPurchase({ workspaceId, store, receipt });
}

function readWorkspace({ workspaceId }) {
  return getStoredCollection(server, workspaceCollection).findOneOrThrow({ _id: workspaceId });
}

async function readPlan(purchase) {
  return (await readWorkspace(purchase)).plan;
}

async function runJobAfterDays(dayCount) {
  server.clock.advanceTime(dayCount * DAY_MS);
  await server.runJob('check-subscriptions');
}

async function buyOnPlay(fields = {}, expiresAt = getTimeInDays(30)) {
  const institute = await createInstitute(server);
  const receipt = play.sellPlan(institute.workspaceId, 'growth', expiresAt, fields);
  return { ...institute, store: 'play', receipt, record: play.purchasesByToken.get(receipt) };
}

async function buyOnAppStore(fields = {}) {
  const institute = await createInstitute(server);
  const { receipt, subscription } = await appStore.sellPlan(
    institute.workspaceId,
    'growth',
    getTimeInDays(30),
    fields,
  );
  return { ...institute, store: 'appStore', receipt, record: subscription };
}

async function buyAndVerify(buyPlan, fields = {}) {
  const purchase = await buyPlan(fields);
  await verifyReceipt(purchase);
  return purchase;
}

describe.each([
  ['Google Play', play.billing, (id) => play.sellPlan(id, 'growth', getTimeInDays(30))],
  [
    'the App Store',
    appStore.billing,
    async (id) => (await appStore.sellPlan(id, 'growth', getTimeInDays(30))).receipt,
  ],
  ['the local store', createLocalPlanBilling(server.clock), (id) => buildLocalReceipt(id, 'growth')],
])('the PlanBilling of %s', (_name, billing, createReceipt) => {
  const workspaceId = 'a'.repeat(24);

  test('reports a new purchase as active for its workspace', async () => {
    const subscriptionId = await billing.findSubscriptionId(await createReceipt(workspaceId));
    expect(await billing.findSubscription(subscriptionId)).toMatchObject({
      productId: PRODUCT_IDS.growth,
      accountToken: buildAccountToken(workspaceId),
      state: 'active',
      expiresAt: expect.any(Date),
      replacedSubscriptionId: null,
    });
  });

  test('answers null for an unknown subscription', async () => {
    expect(await billing.findSubscription('Production:1')).toBeNull();
  });
});

describe.each([
  ['Google Play', buyOnPlay, play.failures],
  ['the App Store', buyOnAppStore, appStore.failures],
])('a purchase from %s', (_name, buyPlan, failures) => {
  test('is refused for another workspace', async () => {
    const purchase = await buyAndVerify(buyPlan);
    await expect(verifyReceipt({ ...purchase, ...(await createInstitute(server)) })).rejects.toThrow(
      'another workspace',
    );
  });

  test('is logged once, however often it is restored', async () => {
    const purchase = await buyPlan();
    await Promise.all([1, 2, 3].map(() => verifyReceipt(purchase)));
    const { items } = await purchase.owner.api.activity.list({ workspaceId: purchase.workspaceId });
    expect(items.map(({ message }) => message.key)).toEqual(['plans.changed.growth']);
  });

  test.each(['made-up', '..', 'a.b.c', 'a/b?c'])('with the receipt %j is refused', async (receipt) => {
    await expect(verifyReceipt({ ...(await buyPlan()), receipt })).rejects.toThrow('does not recognise');
  });

  test('is reported as delayed during an outage', async () => {
    failures.isDown = true;
    await expect(verifyReceipt(await buyPlan())).rejects.toThrow('could not confirm your purchase yet');
  });

  test('outlasts its expiry date during an outage', async () => {
    const purchase = await buyAndVerify(buyPlan);
    failures.isDown = true;
    await runJobAfterDays(45);
    expect(await readPlan(purchase)).toBe('growth');
  });
});

describe('Google Play', () => {
  test.each([
    ['ACTIVE', 30, 'active', 'growth'],
    ['IN_GRACE_PERIOD', 3, 'grace', 'growth'],
    ['CANCELED', 3, 'cancelled', 'growth'],
    ['CANCELED', -1, 'ended', 'basic'],
    ['PENDING', 30, 'pending', 'basic'],
    ['PENDING_PURCHASE_CANCELED', 30, 'ended', 'basic'],
    ['ON_HOLD', -1, 'suspended', 'basic'],
    ['PAUSED', -1, 'suspended', 'basic'],
    ['EXPIRED', -1, 'ended', 'basic'],
  ])('%s with %i days left is %s and gives %s', async (playState, dayCount, state, plan) => {
    const purchase = await buyOnPlay(
      { subscriptionState: `SUBSCRIPTION_STATE_${playState}` },
      getTimeInDays(dayCount),
    );
    expect(await verifyReceipt(purchase)).toMatchObject({ state });
    expect(await readPlan(purchase)).toBe(plan);
  });

  test('an unknown product is refused', async () => {
    await expect(verifyReceipt(await buyOnPlay({ lineItems: [{ productId: 'coins' }] }))).rejects.toThrow(
      'does not recognise',
    );
  });

  test('a paid purchase is acknowledged', async () => {
    const { record } = await buyAndVerify(buyOnPlay);
    expect(record.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
  });

  test('the job repeats a failed acknowledgement', async () => {
    play.failures.failsToAcknowledge = true;
    const { record } = await buyAndVerify(buyOnPlay);
    play.failures.failsToAcknowledge = false;
    await runJobAfterDays(0.05);
    expect(record.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
  });

  test('the job grants a pending payment once it arrives, without the app', async () => {
    const purchase = await buyAndVerify(buyOnPlay, { subscriptionState: 'SUBSCRIPTION_STATE_PENDING' });
    expect(purchase.record.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_PENDING');
    purchase.record.subscriptionState = 'SUBSCRIPTION_STATE_ACTIVE';
    await runJobAfterDays(0.05);
    expect(await readPlan(purchase)).toBe('growth');
  });

  test('a renewal moves the expiry date', async () => {
    const purchase = await buyAndVerify(buyOnPlay);
    const planExpiresAt = getTimeInDays(60);
    purchase.record.lineItems[0].expiryTime = planExpiresAt.toISOString();
    await runJobAfterDays(30);
    expect(await readWorkspace(purchase)).toMatchObject({ plan: 'growth', planExpiresAt });
  });

  test('a refund ends the plan within a day', async () => {
    const purchase = await buyAndVerify(buyOnPlay);
    purchase.record.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';
    await runJobAfterDays(1);
    expect(await readWorkspace(purchase)).toMatchObject({ plan: 'basic', planExpiresAt: null });
  });

  test('the owner is told once that a renewal failed', async () => {
    const { owner, record } = await buyAndVerify(buyOnPlay);
    record.subscriptionState = 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD';
    await runJobAfterDays(1);
    await runJobAfterDays(1);
    expect(await listNotifications(server, owner)).toMatchObject([
      { text: expect.stringContaining('payment failed') },
    ]);
  });

  test('a subscription that recovers from hold gets its plan back', async () => {
    const purchase = await buyAndVerify(buyOnPlay, { subscriptionState: 'SUBSCRIPTION_STATE_ON_HOLD' });
    purchase.record.subscriptionState = 'SUBSCRIPTION_STATE_ACTIVE';
    await runJobAfterDays(1);
    expect(await readPlan(purchase)).toBe('growth');
  });

  test.each([
    [1, 'growth'],
    [31, 'basic'],
  ])('a purchase that the store has forgotten after %i days gives %s', async (dayCount, plan) => {
    const purchase = await buyAndVerify(buyOnPlay);
    play.purchasesByToken.delete(purchase.receipt);
    await runJobAfterDays(dayCount);
    expect(await readPlan(purchase)).toBe(plan);
  });

  test.each([
    ['PENDING', 'enterprise'],
    ['ACTIVE', 'growth'],
  ])('a %s downgrade leaves %s, even when the old token is sent again', async (playState, plan) => {
    const purchase = await buyOnPlay({ subscriptionState: `SUBSCRIPTION_STATE_${playState}` });
    const oldToken = play.sellPlan(purchase.workspaceId, 'enterprise', getTimeInDays(30));
    purchase.record.linkedPurchaseToken = oldToken;
    for (const receipt of [oldToken, purchase.receipt, oldToken])
      await verifyReceipt({ ...purchase, receipt });
    expect(await readPlan(purchase)).toBe(plan);
  });
});

describe('the App Store', () => {
  test.each([
    [1, 'active', 'growth'],
    [2, 'ended', 'basic'],
    [3, 'suspended', 'basic'],
    [4, 'grace', 'growth'],
    [5, 'ended', 'basic'],
  ])('status %i is %s and gives %s, although the receipt is valid', async (status, state, plan) => {
    const purchase = await buyOnAppStore();
    purchase.record.status = status;
    expect(await verifyReceipt(purchase)).toMatchObject({ state });
    expect(await readPlan(purchase)).toBe(plan);
  });

  test('a subscription that does not renew is reported as cancelled', async () => {
    const purchase = await buyOnAppStore();
    purchase.record.renewal.autoRenewStatus = 0;
    expect(await verifyReceipt(purchase)).toMatchObject({ state: 'cancelled' });
  });

  test('a grace period extends the expiry date', async () => {
    const purchase = await buyAndVerify(buyOnAppStore);
    const planExpiresAt = getTimeInDays(46);
    purchase.record.status = 4;
    purchase.record.renewal.gracePeriodExpiresDate = planExpiresAt.getTime();
    await runJobAfterDays(31);
    expect(await readWorkspace(purchase)).toMatchObject({ plan: 'growth', planExpiresAt });
  });

  test('the job follows an upgrade that was made in the store', async () => {
    const purchase = await buyAndVerify(buyOnAppStore);
    purchase.record.transaction.productId = PRODUCT_IDS.enterprise;
    await runJobAfterDays(1);
    expect(await readPlan(purchase)).toBe('enterprise');
  });

  test('a subscription that is bought again for another workspace leaves the first', async () => {
    const first = await buyAndVerify(buyOnAppStore);
    const second = { ...first, ...(await createInstitute(server)) };
    first.record.transaction.appAccountToken = buildAccountToken(second.workspaceId);
    await verifyReceipt(second);
    expect([await readPlan(first), await readPlan(second)]).toEqual(['basic', 'growth']);
  });

  test.each([
    { environment: 'Sandbox' },
    { environment: 'Xcode' },
    { environment: 'LocalTesting' },
    { bundleId: 'com.other' },
  ])('a transaction with %j is refused', async (fields) => {
    await expect(verifyReceipt(await buyOnAppStore(fields))).rejects.toThrow('does not recognise');
  });

  test('a transaction that another authority signed is refused', async () => {
    const purchase = await buyOnAppStore();
    const receipt = await (await createAppStoreSigner()).signPayload(purchase.record.transaction);
    await expect(verifyReceipt({ ...purchase, receipt })).rejects.toThrow('does not recognise');
  });

  test('a sandbox transaction is accepted when the operator allows it', async () => {
    const sandbox = await createFakeAppStore({ acceptsSandbox: true });
    const { receipt } = await sandbox.sellPlan('a'.repeat(24), 'growth', getTimeInDays(1), {
      environment: 'Sandbox',
    });
    const subscriptionId = await sandbox.billing.findSubscriptionId(receipt);
    expect(await sandbox.billing.findSubscription(subscriptionId)).toMatchObject({ state: 'active' });
  });
});
