import { publishChange, type Channel } from '../../realtime';
import type { WorkspaceScope } from '../../scope';
import type { DoubtDocument } from './store';

export type DoubtAudience = Pick<DoubtDocument, 'batchId' | 'studentId' | 'isPrivate'>;

export function publishDoubtChange(scope: WorkspaceScope, doubt: DoubtAudience): void {
  const channels: Channel[] = doubt.isPrivate
    ? [`student:${doubt.studentId}`, `staff:${scope.workspace._id}`]
    : [`doubt:${doubt.batchId}`];
  publishChange(scope, channels, ['doubts']);
}
