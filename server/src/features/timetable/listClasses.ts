import { formatBatchTitle, listScheduledClasses } from '@tuition/core/batches';
import type { WorkspaceScope } from '../../scope';
import type { BatchDocument } from '../batches';

/** Lists the classes of `batches` on `dayCount` days from today, in order of start time. */
export function listClasses(scope: WorkspaceScope, batches: BatchDocument[], dayCount: number) {
  return batches
    .flatMap((batch) =>
      listScheduledClasses(batch.schedule, scope.today, dayCount, scope.workspace.timeZone).map(
        (scheduledClass) => ({
          ...scheduledClass,
          batchId: batch._id,
          batchTitle: formatBatchTitle(batch),
          subject: batch.subject,
          colorIndex: batch.colorIndex,
        }),
      ),
    )
    .sort((first, second) => first.startsAt.getTime() - second.startsAt.getTime());
}
