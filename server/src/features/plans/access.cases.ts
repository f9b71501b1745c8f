import type { AccessCases } from '@tuition/dev/testing';
import { buildLocalReceipt } from '../../../../dev/standIns/localReceipt';

export const accessCases: AccessCases = {
  'plans.get': { allowed: ['owner'], buildInput: ({ workspaceId }) => ({ workspaceId }) },
  'plans.verifyPurchase': {
    allowed: ['owner'],
    buildInput: ({ workspaceId }) => ({
      workspaceId,
      store: 'play',
      receipt: buildLocalReceipt(workspaceId, 'enterprise'),
    }),
  },
};
