import { formatRupees } from '@tuition/core/common';
import type { ApiInputs } from '@tuition/core/contract';
import { getCollection } from '../../access';
import { createId } from '../../db';
import { createFieldError } from '../../errors';
import type { StaffScope } from '../../scope';
import { feeRecordCollection, paymentCollection } from './store';

export async function recordPayment(
  scope: StaffScope,
  input: ApiInputs['fees']['recordPayment'],
): Promise<string> {
  if (input.paidOn > scope.today) throw createFieldError('paidOn', 'fees.futureDate');
  const feeRecords = getCollection(scope, feeRecordCollection);
  const { studentId, balanceInr } = await feeRecords.findOneOrThrow({ _id: input.feeRecordId });
  if (input.amountInr > balanceInr)
    throw createFieldError('amountInr', 'fees.aboveBalance', { amount: formatRupees(balanceInr) });

  const paymentId = createId();
  await getCollection(scope, paymentCollection).insertOne({
    ...input,
    _id: paymentId,
    studentId,
    recordedBy: scope.userId,
    recordedAt: scope.now,
  });
  await feeRecords.updateOne(
    { _id: input.feeRecordId },
    { $inc: { paidInr: input.amountInr, balanceInr: -input.amountInr } },
  );
  return paymentId;
}
