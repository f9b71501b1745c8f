import { useOutboxItems } from '../../offline';

/** The unsent saves of one class, oldest first. */
export function useUnsentAttendance({ batchId, classKey }: { batchId: string; classKey: string }) {
  return useOutboxItems('attendance.save').filter(
    ({ input }) => input.batchId === batchId && input.classKey === classKey,
  );
}
