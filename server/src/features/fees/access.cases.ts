import { getStudentParams, type AccessCases } from '@tuition/dev/testing';

const FEE_STAFF = ['owner', 'manager'] as const;
const TRANSFER = { amountInr: 100, mode: 'cash', paidOn: '2026-01-01' };
const CHARGE = { title: 'Books', instalments: [{ amountInr: 100, dueOn: '2026-01-01' }] };

function buildStaffCase(buildInput) {
  return { allowed: FEE_STAFF, buildInput };
}

export const accessCases: AccessCases = {
  'fees.listDues': buildStaffCase(({ workspaceId }) => ({ workspaceId })),
  'fees.listRecords': buildStaffCase(({ params }) => params),
  'fees.getDayCollection': buildStaffCase(({ workspaceId }) => ({ workspaceId, date: '2026-01-01' })),
  'fees.getRevenue': buildStaffCase(({ workspaceId }) => ({ workspaceId })),
  'fees.exportSheet': buildStaffCase(({ workspaceId }) => ({
    workspaceId,
    sheet: 'dues',
    format: 'csv',
    fromDate: '2026-01-01',
    toDate: '2026-12-31',
  })),
  'fees.getStatement': buildStaffCase(({ student }) => student.params),
  'fees.getOwnStatement': {
    allowed: ['pendingStudent', 'student', 'expiredStudent'],
    buildInput: getStudentParams,
  },
  'fees.downloadReceipt': {
    allowed: [...FEE_STAFF, 'student', 'expiredStudent'],
    async buildInput(fixture, caller) {
      const { params } = caller === 'expiredStudent' ? fixture.expiredStudent : fixture.student;
      const { id } = await fixture.owner.api.fees.recordPayment({
        ...params,
        ...TRANSFER,
        extendsValidity: false,
      });
      return { ...params, paymentId: id };
    },
  },
  'fees.recordPayment': buildStaffCase(({ student }) => ({ ...student.params, ...TRANSFER })),
  'fees.recordRefund': buildStaffCase(async ({ owner, student }) => {
    await owner.api.fees.recordPayment({ ...student.params, ...TRANSFER, amountInr: 5000 });
    return { ...student.params, ...TRANSFER };
  }),
  'fees.reverseEntry': buildStaffCase(async ({ owner, student }) => {
    const { id } = await owner.api.fees.recordPayment({ ...student.params, ...TRANSFER });
    return { ...student.params, entryId: id, reason: 'Wrong student' };
  }),
  'fees.addCharge': buildStaffCase(({ student }) => ({ ...student.params, ...CHARGE })),
  'fees.addBatchCharge': buildStaffCase(({ params }) => ({ ...params, ...CHARGE })),
  'fees.adjustRecord': buildStaffCase(async ({ owner, student }) => {
    const { records } = await owner.api.fees.getStatement(student.params);
    return { ...student.params, feeRecordId: records[0].id, dueInr: 0 };
  }),
  'fees.setTerms': buildStaffCase(({ student }) => ({
    ...student.params,
    enrolmentId: student.enrolmentId,
    concessionInr: 300,
  })),
};
