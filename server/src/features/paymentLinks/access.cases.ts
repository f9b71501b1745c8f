import { randomInt } from 'node:crypto';
import { getStoredCollection, STUDENT_CALLERS, type AccessCases } from '@tuition/dev/testing';
import { createId } from '../../db';
import { paymentReportCollection } from './store';

const FEE_STAFF = ['owner', 'manager'] as const;

function getWorkspaceParams({ workspaceId }) {
  return { workspaceId };
}

async function addReport({ server, workspaceId, student }) {
  const reportId = createId();
  await getStoredCollection(server, paymentReportCollection).insertOne({
    _id: reportId,
    workspaceId,
    studentId: student.studentId,
    amountInr: 100,
    reference: String(randomInt(1e11, 1e12)),
    status: 'pending',
    reportedAt: new Date(),
  });
  return { workspaceId, reportId };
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
  'paymentLinks.confirmReport': { allowed: FEE_STAFF, buildInput: addReport },
  'paymentLinks.rejectReport': { allowed: FEE_STAFF, buildInput: addReport },
};
