import { getMonthOfDate } from '@tuition/core/common';
import type { EventListeners } from '../../scope';
import { getById } from './ledger/Ledger';
import { updateLedgers } from './ledger/saveLedgers';
import { billMonth } from './ledger/settleLedger';
import { listUnpostedStudentIds, postDues } from './postDues';

export const feeListeners: EventListeners = {
  enrolmentsActivated: (scope, { enrolments }) =>
    updateLedgers(scope, enrolments, (ledger, { _id }) => {
      const enrolment = getById(ledger.enrolments, _id);
      enrolment.terms.isActive = true;
      const isMonthBilled = enrolment.terms.nextMonth > getMonthOfDate(scope.today);
      if (!isMonthBilled) billMonth(scope, ledger, enrolment, scope.today);
    }),

  enrolmentsDeactivated: (scope, { enrolments }) =>
    updateLedgers(scope, enrolments, (ledger, { _id }) => {
      getById(ledger.enrolments, _id).terms.isActive = false;
    }),

  enrolmentsMoving: (scope, { moves }) =>
    updateLedgers(
      scope,
      moves.map((move) => ({ ...move, studentId: move.source.studentId })),
      (ledger, move) => {
        const source = getById(ledger.enrolments, move.source._id).terms;
        const target = getById(ledger.enrolments, move.target._id).terms;
        if (target.isActive) return;
        target.concessionInr = source.concessionInr;
        target.lastChange = source.lastChange;
        target.previousEnrolmentId = source.enrolmentId;
        target.validity = source.validity;
        source.validity = null;
        if (source.nextMonth > target.nextMonth) target.nextMonth = source.nextMonth;
      },
    ),

  // Months that the job has not yet billed must be billed at the previous fee.
  batchFeeChanging: async (scope) => postDues(scope, await listUnpostedStudentIds(scope)),
};
