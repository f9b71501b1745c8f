import { addPaymentReport, STUDENT_CALLERS, type AccessCases } from '@tuition/dev/testing';

const FEE_STAFF = ['owner', 'manager'] as const;

function getWorkspaceParams({ workspaceId }) {
  return { workspaceId };
}

export const accessCases: AccessCases = {
  'paymentLinks.getSettings': { allowed: ['owner'], buildInput: getWorkspaceParams },
  'paymentLinks.saveSettings': {
    allowed: ['owner'],
    buildInput: ({ workspaceId }) => ({ workspaceId, method: 'upi', upiId: 'asha@okbank' }),
  },
  'paymentLinks.getAvailability': {
    allowed: [...FEE_STAFF, ...STUDENT_CALLERS],
    buildInput: getWorkspaceParams,
  },
  'paymentLinks.create': {
    allowed: [...FEE_STAFF, 'student', 'expiredStudent'],
    buildInput: ({ student, expiredStudent }, caller) =>
      (caller === 'expiredStudent' ? expiredStudent : student).params,
  },
  'paymentLinks.listReports': { allowed: FEE_STAFF, buildInput: getWorkspaceParams },
  'paymentLinks.confirmReport': { allowed: FEE_STAFF, buildInput: addPaymentReport },
  'paymentLinks.rejectReport': { allowed: FEE_STAFF, buildInput: addPaymentReport },
};
