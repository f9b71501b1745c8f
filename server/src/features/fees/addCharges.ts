import { addDaysToDate, formatInteger, formatRupees, getMonthOfDate } from '@tuition/core/common';
import type { ChargeFields } from '@tuition/core/fees';
import { sortBy } from 'es-toolkit';
import { enrolmentCollection, getCollection } from '../../access';
import { createError, createNotFoundError } from '../../errors';
import type { WorkspaceScope } from '../../scope';
import { recordActivity, type ActivityEntry } from '../activity';
import { sumAmounts } from './ledger/allocations';
import { buildRecord, requireAdmittedStudent } from './ledger/Ledger';
import { updateLedgers } from './ledger/saveLedgers';

const MAX_RECORDS_PER_CHARGE = 20_000;

/** Throws a 404 error when one of `students` is not in the workspace. */
export async function addCharge(
  scope: WorkspaceScope,
  students: { studentId: string; batchId: string | null }[],
  { title, instalments }: ChargeFields,
): Promise<void> {
  const count = instalments.length;
  const params = { title, amount: formatRupees(sumAmounts(instalments)) };
  const activity: ActivityEntry[] = [];
  await updateLedgers(scope, students, (ledger, { studentId, batchId }) => {
    requireAdmittedStudent(ledger);
    for (const [index, { dueOn, amountInr }] of sortBy(instalments, ['dueOn']).entries()) {
      const instalment = count > 1 ? { number: index + 1, count } : null;
      ledger.records.push(
        buildRecord(scope, {
          kind: 'charge',
          studentId,
          batchId,
          title,
          instalment,
          dueOn,
          dueInr: amountInr,
        }),
      );
    }
    activity.push({ category: 'money', studentId, message: { key: 'fees.activity.charge', params } });
  });
  if (activity.length < students.length) throw createNotFoundError();
  await recordActivity(scope, activity);
}

/** Charges every active student of the batch, and returns their number. */
export async function addBatchCharge(
  scope: WorkspaceScope,
  batchId: string,
  charge: ChargeFields,
): Promise<number> {
  const enrolments = await getCollection(scope, enrolmentCollection).find(
    { batchId, status: 'active', validUntil: { $not: { $lt: scope.today } } },
    { fields: ['studentId', 'batchId'] },
  );
  if (enrolments.length === 0) throw createError('CONFLICT', 'fees.charge.noStudents');
  if (enrolments.length * charge.instalments.length > MAX_RECORDS_PER_CHARGE) {
    throw createError('BAD_REQUEST', 'fees.charge.tooLarge', {
      maximum: formatInteger(MAX_RECORDS_PER_CHARGE),
    });
  }
  await addCharge(scope, enrolments, charge);
  return enrolments.length;
}

/**
 * Adds what students owed before they were entered. A student who already has an opening balance is skipped,
 * as is an amount of 0. It is dated the last day of the previous month, so that payments fill it first.
 */
export async function addOpeningBalances(
  scope: WorkspaceScope,
  balances: { studentId: string; amountInr: number }[],
): Promise<void> {
  const dueOn = addDaysToDate(`${getMonthOfDate(scope.today)}-01`, -1);
  const activity: ActivityEntry[] = [];
  await updateLedgers(
    scope,
    balances.filter(({ amountInr }) => amountInr > 0),
    (ledger, { studentId, amountInr }) => {
      if (ledger.records.some((record) => record.kind === 'opening')) return;
      ledger.records.push(buildRecord(scope, { kind: 'opening', studentId, dueOn, dueInr: amountInr }));
      const params = { amount: formatRupees(amountInr) };
      activity.push({ category: 'money', studentId, message: { key: 'fees.activity.opening', params } });
    },
    { kind: 'opening' },
  );
  await recordActivity(scope, activity);
}
