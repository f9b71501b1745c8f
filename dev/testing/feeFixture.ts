import type { BatchFields } from '@tuition/core/batches';
import type { PaymentFields } from '@tuition/core/fees';
import type { Plan } from '@tuition/core/workspaces';
import { addActiveStudent, createClassroom } from '../support/classroom';
import { signInUser } from '../support/users';
import type { TestServer } from './startTestServer';

/** A ₹1,500 batch whose one student was approved on 10 January 2037. It sets the server's clock. */
export async function createFeeFixture(
  server: TestServer,
  options: Partial<BatchFields> & { plan?: Plan } = {},
) {
  let today = '2037-01-10';
  server.clock.setTime(`${today}T12:00:00+05:30`);
  const classroom = await createClassroom(server, options);
  const student = await addActiveStudent(classroom);
  const { owner, workspaceId } = classroom;
  const studentParams = { workspaceId, studentId: student.studentId };
  return {
    ...classroom,
    student,
    studentParams,
    /** Moves the clock to noon on `date`, and renews the sessions. It runs no job. */
    async setDate(this: void, date: string): Promise<void> {
      today = date;
      server.clock.setTime(`${date}T12:00:00+05:30`);
      for (const user of [owner, student])
        Object.assign(user, await signInUser(server, user.name, user.email));
    },
    payFee: (amountInr: number | string, fields: Partial<PaymentFields> = {}) =>
      owner.api.fees.recordPayment({ ...studentParams, amountInr, mode: 'cash', paidOn: today, ...fields }),
    refundFee: (amountInr: number) =>
      owner.api.fees.recordRefund({ ...studentParams, amountInr, mode: 'cash', paidOn: today }),
    reverseEntry: (entryId: string) =>
      owner.api.fees.reverseEntry({ ...studentParams, entryId, reason: 'Wrong student' }),
    getStatement: () => owner.api.fees.getStatement(studentParams),
  };
}
