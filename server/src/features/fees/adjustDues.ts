import { formatRupees, getMonthOfDate } from '@tuition/core/common';
import type { AdjustmentFields, TermsFields } from '@tuition/core/fees';
import type { EnrolmentDocument } from '../../access';
import { createFieldError } from '../../errors';
import type { WorkspaceScope } from '../../scope';
import { recordActivity } from '../activity';
import { fillRecord } from './ledger/allocations';
import { getById, type Ledger } from './ledger/Ledger';
import { openLedger, saveLedgers, updateLedgers } from './ledger/saveLedgers';
import type { FeeRecordDocument, StaffChange } from './store';

function buildChange(scope: WorkspaceScope, reason: string): StaffChange {
  return { reason, by: scope.userId, at: scope.now };
}

function setDueAmount(ledger: Ledger, record: FeeRecordDocument, dueInr: number, change: StaffChange): void {
  if (dueInr === record.dueInr) return;
  record.adjustments = [...record.adjustments, { ...change, fromInr: record.dueInr, toInr: dueInr }];
  record.dueInr = dueInr;
  ledger.account.credits.push(...fillRecord(record, []));
}

/** Changes or waives one due. What was paid above the new amount becomes credit. */
export async function adjustRecord(
  scope: WorkspaceScope,
  { studentId, feeRecordId, dueInr, reason }: AdjustmentFields & { studentId: string; feeRecordId: string },
): Promise<void> {
  const ledger = await openLedger(scope, studentId, { _id: feeRecordId });
  const record = getById(ledger.records, feeRecordId);
  if (dueInr === record.dueInr) return;
  const params = {
    date: record.dueOn,
    from: formatRupees(record.dueInr),
    to: formatRupees(dueInr),
  };
  setDueAmount(ledger, record, dueInr, buildChange(scope, reason));
  await saveLedgers(scope, [ledger]);
  await recordActivity(scope, [
    { category: 'money', studentId, message: { key: 'fees.activity.adjustment', params } },
  ]);
}

/** Sets an enrolment's own fee, from next month, and its concession, from this month. */
export async function setTerms(
  scope: WorkspaceScope,
  input: TermsFields & { studentId: string; enrolmentId: string },
): Promise<void> {
  const { studentId, enrolmentId, ownFeeInr, concessionInr } = input;
  const month = getMonthOfDate(scope.today);
  const ledger = await openLedger(scope, studentId, { enrolmentId, month });
  const { terms, batchFeeInr, batchTitle } = getById(ledger.enrolments, enrolmentId);
  const feeInr = ownFeeInr ?? batchFeeInr;
  if (concessionInr > feeInr) {
    throw createFieldError('concessionInr', 'fees.terms.aboveFee', { amount: formatRupees(feeInr) });
  }
  terms.ownFeeInr = ownFeeInr;
  terms.concessionInr = concessionInr;
  terms.lastChange = buildChange(scope, input.reason);

  // An amount that staff set for this month by hand stays.
  const record = ledger.records.find(
    (candidate) => candidate.enrolmentId === enrolmentId && candidate.month === month,
  );
  if (record && record.dueInr === record.grossInr - record.concessionInr) {
    record.concessionInr = Math.min(concessionInr, record.grossInr);
    setDueAmount(ledger, record, record.grossInr - record.concessionInr, terms.lastChange);
  }
  await saveLedgers(scope, [ledger]);
  const params = { batch: batchTitle, fee: formatRupees(feeInr), concession: formatRupees(concessionInr) };
  await recordActivity(scope, [
    { category: 'money', studentId, message: { key: 'fees.activity.terms', params } },
  ]);
}

/** Sets fees that replace the batch's. Called before activation, they also apply to the first month. */
export async function setOwnMonthlyFees(
  scope: WorkspaceScope,
  fees: { enrolment: Pick<EnrolmentDocument, '_id' | 'studentId'>; feeInr: number }[],
): Promise<void> {
  const items = fees.map(({ enrolment, feeInr }) => ({ ...enrolment, feeInr }));
  await updateLedgers(scope, items, (ledger, { _id, feeInr }) => {
    const { terms, batchFeeInr } = getById(ledger.enrolments, _id);
    // A fee equal to the batch's is not stored, so that it follows later changes to the batch.
    const ownFeeInr = feeInr === batchFeeInr ? null : feeInr;
    if (ownFeeInr === terms.ownFeeInr) return;
    terms.ownFeeInr = ownFeeInr;
    terms.lastChange = buildChange(scope, '');
  });
}
