import { getMonthOfDate } from '@tuition/core/common';
import type { EventListeners } from '../../scope';
import { getById } from './ledger/Ledger';
import { updateLedgers } from './ledger/saveLedgers';
import { billMonth } from './ledger/settleLedger';
import { listUnpostedStudentIds, postDues } from './postDues';
import type { BillingTerms } from './store';

/** Carries the concession and the paid validity over to the enrolment that a student moves to. */
function moveTerms(source: BillingTerms, target: BillingTerms): void {
  target.concessionInr = source.concessionInr;
  target.lastChange = source.lastChange;
  target.previousEnrolmentId = source.enrolmentId;
  target.validity = source.validity;
  source.validity = null;
  if (source.nextMonth > target.nextMonth) target.nextMonth = source.nextMonth;
}

export const feeListeners: EventListeners = {
  enrolmentAccessChanged: (scope, { changes }) =>
    updateLedgers(
      scope,
      changes.map(({ after, movedFromId }) => ({ ...after, movedFromId })),
      (ledger, { _id, status, movedFromId }) => {
        const enrolment = getById(ledger.enrolments, _id);
        const { terms } = enrolment;
        if (movedFromId) moveTerms(getById(ledger.enrolments, movedFromId).terms, terms);
        terms.isActive = status === 'active';
        const isMonthBilled = terms.nextMonth > getMonthOfDate(scope.today);
        if (terms.isActive && !isMonthBilled) billMonth(scope, ledger, enrolment, scope.today);
      },
    ),

  // Months that the job has not yet billed must be billed at the previous fee.
  batchFeeChanging: async (scope) => postDues(scope, await listUnpostedStudentIds(scope)),
};
