import { addDaysToDate } from '@tuition/core/common';
import { getEffectiveStatus } from '@tuition/core/enrolments';
import {
  computeValidity,
  rebaseValidity,
  type RecordedPayment,
  type ValidityHistory,
} from '@tuition/core/fees';
import { clamp, sortBy, sumBy } from 'es-toolkit';
import { enrolmentCollection, getCollection } from '../../access';
import type { WorkspaceScope } from '../../scope';
import { selectAdmissible, setEnrolmentStatus, setExpiryDate } from '../enrolments';
import { sumPaymentShare } from './ledger/allocations';
import { getNetFeeInr, type Ledger, type LedgerEnrolment } from './ledger/Ledger';
import type { Allocation } from './store';

/** How many days before its expiry date a student is asked to renew. */
export const RENEWAL_NOTICE_DAYS = 3;

/** An active or expired enrolment that has an expiry date. */
interface Subscription {
  enrolment: LedgerEnrolment;
  history: ValidityHistory;
  feeInr: number;
}

/** Returns the subscriptions, soonest to end first. Each `history` is the ledger's own, brought up to date. */
function loadSubscriptions(ledger: Ledger): Subscription[] {
  return sortBy(ledger.enrolments, ['validUntil']).flatMap((enrolment) => {
    const { status, validUntil, terms } = enrolment;
    if (validUntil === null || (status !== 'active' && status !== 'expired')) return [];
    terms.validity = rebaseValidity(terms.validity, validUntil);
    return [{ enrolment, history: terms.validity, feeInr: getNetFeeInr(enrolment) }];
  });
}

function isRenewable({ enrolment, feeInr }: Subscription): boolean {
  return feeInr > 0 && !enrolment.isBatchArchived;
}

function getNextMonthPriceInr({ history, feeInr }: Subscription): number {
  return feeInr - (computeValidity(history).remainderInr % feeInr);
}

/** Lists what extends, by a month, each validity that has ended or ends within the notice period. */
export function listRenewals(scope: WorkspaceScope, ledger: Ledger) {
  const lastDate = addDaysToDate(scope.today, RENEWAL_NOTICE_DAYS);
  return loadSubscriptions(ledger)
    .filter(
      (subscription) =>
        isRenewable(subscription) && computeValidity(subscription.history).validUntil <= lastDate,
    )
    .map((subscription) => ({
      batchTitle: subscription.enrolment.batchTitle,
      amountInr: getNextMonthPriceInr(subscription),
    }));
}

/**
 * Counts an allocated payment toward validity. What paid a monthly fee counts for that enrolment, an advance
 * is shared month by month, and what paid a one-off charge does not count. Pass the result to `saveValidity`.
 */
export function addPaymentToValidity(
  scope: WorkspaceScope,
  ledger: Ledger,
  paymentId: string,
): Subscription[] {
  const subscriptions = loadSubscriptions(ledger).filter(isRenewable);
  const [firstToEnd] = subscriptions;
  if (!firstToEnd) return [];

  function addShare({ history }: Subscription, amountInr: number, feeInr: number): void {
    if (amountInr === 0) return;
    history.payments.push({ paymentId, amountInr, withdrawnInr: 0, feeInr, recordedOn: scope.today });
  }

  for (const record of sortBy(ledger.records, ['dueOn']).filter(({ kind }) => kind === 'monthly')) {
    const subscription =
      subscriptions.find(({ enrolment }) => enrolment._id === record.enrolmentId) ??
      subscriptions.find(({ enrolment }) => enrolment.terms.previousEnrolmentId === record.enrolmentId);
    if (!subscription) continue;
    const billedFeeInr = record.grossInr - record.concessionInr;
    addShare(
      subscription,
      sumPaymentShare(record.allocations, paymentId),
      billedFeeInr || subscription.feeInr,
    );
  }

  const advanceInr = sumPaymentShare(ledger.account.credits, paymentId);
  const totalFeeInr = sumBy(subscriptions, (subscription) => subscription.feeInr);
  const wholeMonthCount = Math.floor(advanceInr / totalFeeInr);
  let remainderInr = advanceInr % totalFeeInr;
  for (const subscription of subscriptions) {
    const partInr = Math.min(remainderInr, getNextMonthPriceInr(subscription));
    remainderInr -= partInr;
    addShare(subscription, wholeMonthCount * subscription.feeInr + partInr, subscription.feeInr);
  }
  addShare(firstToEnd, remainderInr, firstToEnd.feeInr);
  return subscriptions;
}

/** Stops counting parts of payments toward validity. A negative `amountInr` counts that part again. */
export function withdrawFromValidity(ledger: Ledger, withdrawals: Allocation[]): Subscription[] {
  const subscriptions = loadSubscriptions(ledger);
  const shares = subscriptions.flatMap(({ history }) => history.payments).toReversed();
  for (const withdrawal of withdrawals) {
    let remainingInr = withdrawal.amountInr;
    for (const share of shares.filter(({ paymentId }) => paymentId === withdrawal.paymentId)) {
      const changeInr = clamp(remainingInr, -share.withdrawnInr, share.amountInr - share.withdrawnInr);
      share.withdrawnInr += changeInr;
      remainingInr -= changeInr;
    }
  }
  return subscriptions;
}

/** Sets the expiry date without failing for want of room. Returns whether the enrolment is then active. */
async function moveExpiryDate(
  scope: WorkspaceScope,
  stored: LedgerEnrolment,
  validUntil: string,
): Promise<boolean> {
  const enrolment = { ...stored, status: getEffectiveStatus(stored, scope.today) };
  await setEnrolmentStatus(scope, [stored], enrolment.status);
  const isValid = validUntil >= scope.today;
  const needsSeat = isValid && enrolment.status === 'expired';
  if (needsSeat && (enrolment.isBatchArchived || (await selectAdmissible(scope, [enrolment])).length === 0)) {
    await getCollection(scope, enrolmentCollection).updateOne(
      { _id: enrolment._id },
      { $set: { validUntil } },
    );
    return false;
  }
  await setExpiryDate(scope, enrolment, validUntil);
  return isValid;
}

/** Writes each changed expiry date. Call it after `saveLedgers`: a change of status reads the ledger again. */
export async function saveValidity(
  scope: WorkspaceScope,
  subscriptions: Subscription[],
): Promise<RecordedPayment['extensions']> {
  const changes: RecordedPayment['extensions'] = [];
  for (const { enrolment, history } of subscriptions) {
    const { validUntil } = computeValidity(history);
    if (validUntil === enrolment.validUntil) continue;
    const isActive = await moveExpiryDate(scope, enrolment, validUntil);
    changes.push({ enrolmentId: enrolment._id, validUntil, isActive });
  }
  return changes;
}
