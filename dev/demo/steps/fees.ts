import { addDaysToDate, DEFAULT_TIME_ZONE, getDateInZone } from '@tuition/core/common';
import { sortBy, uniqBy } from 'es-toolkit';
import type { EnrolledStudent } from '../../support/classroom';
import type { DemoInstitute, DemoStep } from '../demoInstitute';

/** By a student's index in the roll, how many of their newest dues stay unpaid. */
const UNPAID_DUE_COUNTS = [1, 0, 3, 0, 0, 1, 0, 0, 2, 0, 0, 0];
const PART_PAYMENT_INR = 500;

/** Lists a payment for each of a student's older dues, within a few days of when it fell due. */
async function listPayments(
  { owner }: DemoInstitute,
  { params }: EnrolledStudent,
  index: number,
  today: string,
) {
  const { records } = await owner.api.fees.getStatement(params);
  const unpaidCount = UNPAID_DUE_COUNTS[index % UNPAID_DUE_COUNTS.length];
  const dues = records.filter((record) => record.isPosted && record.balanceInr > 0).slice(unpaidCount);
  return dues.map(({ dueOn, balanceInr }) => {
    const usualDate = dueOn.endsWith('-01') ? addDaysToDate(dueOn, index % 8) : dueOn;
    const mode = index % 3 === 0 ? ('online' as const) : ('cash' as const);
    return { ...params, amountInr: balanceInr, mode, paidOn: usualDate < today ? usualDate : today };
  });
}

export const demoSteps: DemoStep[] = [
  {
    daysAgo: 0,
    async run(demo, now) {
      const { owner, maths, science, physics } = demo;
      const today = getDateInZone(now, DEFAULT_TIME_ZONE);
      const [, sibling, latePayer] = maths.students;
      const [, courseStudent] = physics.students;
      if (!sibling || !latePayer || !courseStudent) throw new Error('The demo batches have too few students');

      const { params, enrolmentId } = sibling;
      await owner.api.fees.setTerms({
        ...params,
        enrolmentId,
        concessionInr: 300,
        reason: 'Sibling discount',
      });
      await owner.api.fees.addCharge({
        ...courseStudent.params,
        title: 'JEE test series',
        instalments: [-60, -15, 30].map((dayOffset) => ({
          amountInr: 4_000,
          dueOn: addDaysToDate(today, dayOffset),
        })),
      });

      const students = uniqBy(
        [...maths.students, ...science.students, ...physics.students],
        ({ studentId }) => studentId,
      );
      const payments = await Promise.all(
        students.map((student, index) => listPayments(demo, student, index, today)),
      );
      // In date order, so that receipt numbers rise with their dates.
      for (const payment of sortBy(payments.flat(), ['paidOn'])) await owner.api.fees.recordPayment(payment);
      await owner.api.fees.recordPayment({
        ...latePayer.params,
        amountInr: PART_PAYMENT_INR,
        mode: 'cash',
        paidOn: today,
        note: 'Rest next week',
      });
    },
  },
];
