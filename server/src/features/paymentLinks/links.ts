import { randomBytes } from 'node:crypto';
import { DAY_MS } from '@tuition/core/common';
import { getCollection } from '../../access';
import { createWorkspaceScope, findWithWorkspace } from '../../access/crossWorkspace';
import { createId } from '../../db';
import { createError, createNotFoundError } from '../../errors';
import type { Checkout, Payee, PaymentLinks } from '../../ports/PaymentLinks';
import type { Scope, WorkspaceScope } from '../../scope';
import { getBill, type Bill } from '../fees';
import { findCollectingAdapter, getPayee } from './settings';
import { gatewayOrderCollection, paymentLinkCollection } from './store';

export const PAY_PATH = '/pay';
const LINK_LIFETIME_MS = 90 * DAY_MS;
const TOKEN_BYTE_COUNT = 16;

/** The scope of whoever holds a link. */
export interface LinkScope extends WorkspaceScope {
  studentId: string;
  pagePath: string;
}

/** Throws a 404 error for a token that is unknown or has expired. */
export async function loadLinkScope(scope: Scope, token: string): Promise<LinkScope> {
  const [link] = await findWithWorkspace(scope, paymentLinkCollection, {
    token,
    expiresAt: { $gt: scope.now },
  });
  if (!link) throw createNotFoundError();
  return {
    ...createWorkspaceScope(scope, link.workspace),
    studentId: link._id,
    pagePath: `${PAY_PATH}/${token}`,
  };
}

/** Reuses the student's unpaid order for that amount, if any. Returns null when the service fails. */
export async function prepareCheckout(
  scope: WorkspaceScope,
  { adapter, payee, studentId, bill }: { adapter: PaymentLinks; payee: Payee; studentId: string; bill: Bill },
): Promise<Checkout | null> {
  const { amountInr, studentName, lines } = bill;
  const orders = getCollection(scope, gatewayOrderCollection);
  const orderFields = {
    studentId,
    amountInr,
    adapterName: adapter.name,
    keyId: payee.gatewayKeys?.keyId ?? null,
    isPaid: false,
  };
  const unpaidOrder = await orders.findOne(orderFields);
  if (unpaidOrder) return unpaidOrder.checkout;

  const [firstLine, secondLine] = lines;
  const purpose = firstLine && !secondLine ? firstLine.purpose : scope.translate('fees.title');
  const checkoutId = createId();
  const checkout = await adapter
    .createCheckout(payee, { checkoutId, amountInr, studentName, purpose })
    .catch((error: unknown) => {
      scope.runtime.logger.warn({ err: error, adapter: adapter.name }, 'Creating a checkout failed');
      return null;
    });
  if (checkout?.kind === 'gateway') await orders.insertOne({ ...orderFields, _id: checkoutId, checkout });
  return checkout;
}

/** Returns the student's link, and restarts its lifetime. A link that has expired gets a new address. */
export async function createLink(scope: WorkspaceScope, studentId: string) {
  const [bill, payee] = await Promise.all([getBill(scope, studentId), getPayee(scope)]);
  const adapter = findCollectingAdapter(scope, payee);
  if (!adapter) throw createError('CONFLICT', 'paymentLinks.notConfigured');
  if (bill.amountInr === 0) throw createError('CONFLICT', 'paymentLinks.nothingToPay');
  // A link that could not be paid is not handed out.
  if (!(await prepareCheckout(scope, { adapter, payee, studentId, bill }))) {
    throw createError('BAD_GATEWAY', 'paymentLinks.creationFailed');
  }

  const newToken = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
  const renewal = {
    token: { $cond: [{ $gt: ['$expiresAt', scope.now] }, '$token', newToken] },
    expiresAt: new Date(scope.now.getTime() + LINK_LIFETIME_MS),
  };
  const link = await getCollection(scope, paymentLinkCollection).findOneAndUpdate(
    { _id: studentId },
    [{ $set: renewal }],
    { upsert: true },
  );
  if (!link) throw new Error(`Upserting the payment link of student ${studentId} returned no document`);
  return { url: `${scope.runtime.settings.publicUrl}${PAY_PATH}/${link.token}`, amountInr: bill.amountInr };
}
