import type { AccessCases } from '@tuition/dev/testing';

export const accessCases: AccessCases = {
  'fees.listRecords': { allowed: ['owner', 'manager'], buildInput: ({ params }) => params },
  'fees.recordPayment': {
    allowed: ['owner', 'manager'],
    async buildInput({ owner, params, workspaceId }) {
      const { items } = await owner.api.fees.listRecords(params);
      return { workspaceId, feeRecordId: items[0].id, amountInr: 100, mode: 'cash', paidOn: '2026-01-01' };
    },
  },
};
