import type { DoubtParams } from '@tuition/core/doubts';
import { buildRecipientPath } from '@tuition/core/notifications';

export function buildThreadPath({ workspaceId, studentId, batchId, doubtId }: DoubtParams): string {
  return buildRecipientPath(workspaceId, studentId ?? null, `/batches/${batchId}/doubts/${doubtId}`);
}
