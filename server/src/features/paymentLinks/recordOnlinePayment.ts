import { formatRupees } from '@tuition/core/common';
import { getCollection } from '../../access';
import type { VerifiedPayment } from '../../ports/PaymentLinks';
import type { WorkspaceScope } from '../../scope';
import { runSerialTransaction } from '../../writes';
import { isReferenceRecorded, recordPayment } from '../fees';
import { queueNotification } from '../notifications';
import { gatewayOrderCollection } from './store';

export async function recordOnlinePayment(
  scope: WorkspaceScope,
  payment: { studentId: string; amountInr: number; paidOn: string; reference: string },
): Promise<void> {
  await recordPayment(scope, {
    ...payment,
    mode: 'online',
    note: '',
    feeRecordId: null,
    extendsValidity: true,
  });
  await queueNotification(scope, {
    kind: 'fees',
    audience: { type: 'students', studentIds: [payment.studentId] },
    message: {
      key: 'paymentLinks.notifications.received',
      params: { amount: formatRupees(payment.amountInr) },
    },
    path: '/fees',
  });
}

/** Records a captured payment once. An order that this server did not create is the account's other business. */
export function recordVerifiedPayment(
  workspaceScope: WorkspaceScope,
  adapterName: string,
  { orderId, paymentId }: VerifiedPayment,
): Promise<void> {
  return runSerialTransaction(workspaceScope, async (scope) => {
    const orders = getCollection(scope, gatewayOrderCollection);
    const order = await orders.findOne({ 'checkout.orderId': orderId, adapterName });
    if (!order || (await isReferenceRecorded(scope, paymentId))) return;
    await orders.updateOne({ _id: order._id }, { $set: { isPaid: true } });
    const { studentId, amountInr } = order;
    await recordOnlinePayment(scope, { studentId, amountInr, paidOn: scope.today, reference: paymentId });
  });
}
