import { randomInt } from 'node:crypto';
import { createId } from '../../server/src/db';
import { paymentReportCollection } from '../../server/src/features/paymentLinks/store';
import { getStoredCollection, type Institute } from './classroom';

/** Stores a pending UPI report directly, because the payment page accepts only a few for each student. */
export async function addPaymentReport({
  server,
  workspaceId,
  student,
}: Institute & { student: { studentId: string } }) {
  const reportId = createId();
  await getStoredCollection(server, paymentReportCollection).insertOne({
    _id: reportId,
    workspaceId,
    studentId: student.studentId,
    amountInr: 100,
    reference: String(randomInt(1e11, 1e12)),
    status: 'pending',
    reportedAt: server.runtime.services.clock.now(),
  });
  return { workspaceId, reportId };
}
