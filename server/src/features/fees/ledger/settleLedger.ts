import { addMonthsToMonth, getMonthOfDate } from '@tuition/core/common';
import { sumBy } from 'es-toolkit';
import type { WorkspaceScope } from '../../../scope';
import { applyCredits, listOwedRecords } from './allocations';
import { buildRecord, getGrossFeeInr, getNetFeeInr, type Ledger, type LedgerEnrolment } from './Ledger';

/** Adds the enrolment's fee for the month of `dueOn`. A free batch gets no record. */
export function billMonth(
  scope: WorkspaceScope,
  ledger: Ledger,
  enrolment: LedgerEnrolment,
  dueOn: string,
): void {
  enrolment.terms.nextMonth = addMonthsToMonth(getMonthOfDate(dueOn), 1);
  const grossInr = getGrossFeeInr(enrolment);
  if (grossInr === 0) return;
  const dueInr = getNetFeeInr(enrolment);
  ledger.records.push(
    buildRecord(scope, {
      kind: 'monthly',
      studentId: enrolment.studentId,
      enrolmentId: enrolment._id,
      batchId: enrolment.batchId,
      dueOn,
      dueInr,
      grossInr,
      concessionInr: grossInr - dueInr,
      createdBy: null,
    }),
  );
}

function billElapsedMonths(scope: WorkspaceScope, ledger: Ledger, enrolment: LedgerEnrolment): void {
  const { terms, validUntil } = enrolment;
  const lastActiveDate = validUntil !== null && validUntil < scope.today ? validUntil : scope.today;
  while (terms.nextMonth <= getMonthOfDate(lastActiveDate)) {
    billMonth(scope, ledger, enrolment, `${terms.nextMonth}-01`);
  }
}

/** Posts what has fallen due, spends credit on it, and updates the account's summary. It is idempotent. */
export function settleLedger(scope: WorkspaceScope, ledger: Ledger): void {
  const activeEnrolments = ledger.enrolments.filter(({ terms }) => terms.isActive);
  for (const enrolment of activeEnrolments) billElapsedMonths(scope, ledger, enrolment);
  for (const record of ledger.records) record.isPosted ||= record.dueOn <= scope.today;
  applyCredits(ledger);

  const owedRecords = listOwedRecords(ledger);
  const postingDates = [
    ...activeEnrolments.map(({ terms }) => `${terms.nextMonth}-01`),
    ...ledger.records.filter((record) => !record.isPosted).map((record) => record.dueOn),
  ];
  ledger.account.balanceInr = sumBy(owedRecords, (record) => record.balanceInr);
  ledger.account.owingSince = owedRecords[0]?.dueOn ?? null;
  ledger.account.nextPostingOn = postingDates.toSorted()[0] ?? null;
}
