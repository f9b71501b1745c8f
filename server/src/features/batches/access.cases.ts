import {
  DEFAULT_BATCH_FIELDS,
  getStudentParams,
  STAFF_CALLERS,
  type AccessCases,
} from '@tuition/dev/testing';

export const accessCases: AccessCases = {
  'batches.list': { allowed: STAFF_CALLERS, buildInput: ({ workspaceId }) => ({ workspaceId }) },
  'batches.get': { allowed: ['owner', 'manager', 'assignedTeacher'], buildInput: ({ params }) => params },
  'batches.create': {
    allowed: ['owner'],
    buildInput: ({ workspaceId }) => ({ workspaceId, ...DEFAULT_BATCH_FIELDS }),
  },
  'batches.update': {
    allowed: ['owner'],
    buildInput: ({ params }) => ({ ...params, ...DEFAULT_BATCH_FIELDS }),
  },
  'batches.setArchived': {
    allowed: ['owner'],
    buildInput: ({ params }) => ({ ...params, archived: true }),
    isDestructive: true,
  },
  'batches.regenerateCode': { allowed: ['owner', 'manager'], buildInput: ({ params }) => params },
  'batches.getForStudent': {
    allowed: ['pendingStudent', 'student', 'expiredStudent'],
    buildInput: getStudentParams,
  },
};
