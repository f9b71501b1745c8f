import type { Roster } from '@tuition/core/attendance';
import { buildClassId, type ClassParams } from '@tuition/core/timetable';
import { useDraft, useOutbox } from '../../offline';
import { useUnsentAttendance } from './useUnsentAttendance';

const EMPTY_DRAFT: Record<string, boolean> = {};

/** A class's marks in three layers: the server's roster, then the newest unsent save, then unsaved taps. */
export function useAttendanceMarks(params: ClassParams, roster: Roster) {
  const outbox = useOutbox();
  const unsentItems = useUnsentAttendance(params);
  const unsentItem = unsentItems.at(-1);
  const { draft, draftKey, updateDraft, clearDraft } = useDraft(
    `attendance:${buildClassId(params)}`,
    EMPTY_DRAFT,
  );

  const students = roster.students.map((student) => {
    const wasPresent = unsentItem ? !unsentItem.input.absentIds.includes(student.id) : student.isPresent;
    return { ...student, wasPresent, isPresent: draft[student.id] ?? wasPresent };
  });
  const hasChanges = students.some(({ isPresent, wasPresent }) => isPresent !== wasPresent);
  const isSubmitted = unsentItem ? unsentItem.state === 'waiting' : roster.source === 'saved';

  async function saveMarks(): Promise<void> {
    await outbox.enqueueItem({
      route: 'attendance.save',
      draftKey,
      input: {
        ...params,
        version: roster.version,
        presentIds: students.filter(({ isPresent }) => isPresent).map(({ id }) => id),
        absentIds: students.filter(({ isPresent }) => !isPresent).map(({ id }) => id),
      },
      label: { key: 'attendance.outboxLabel', params: { batch: roster.batchTitle } },
      screenPath: `/w/${params.workspaceId}/batches/${params.batchId}/attendance/${params.classKey}`,
    });
    for (const item of unsentItems) if (item.state === 'refused') await outbox.removeItem(item);
    await clearDraft();
  }

  return {
    students,
    unsentItem,
    isSaved: isSubmitted && !hasChanges,
    markStudents: (studentIds: string[], isPresent: boolean) =>
      updateDraft(Object.fromEntries(studentIds.map((id) => [id, isPresent]))),
    saveMarks,
  };
}
