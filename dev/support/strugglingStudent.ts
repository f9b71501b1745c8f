import { DAY_MS } from '@tuition/core/common';
import type { AdjustableClock } from '../standIns/AdjustableClock';
import { addActiveStudent, type Classroom } from './classroom';
import { addExtraClass, getServerDate } from './timetable';

/**
 * Plays four days of classes. Meera Iyer attends and submits everything. Kabir Rao attends one class of four,
 * misses both assignments and scores 25% in a test.
 */
export async function playStrugglingStudent(classroom: Classroom, clock: AdjustableClock): Promise<void> {
  const { owner, params, server } = classroom;
  const meera = await addActiveStudent(classroom, 'Meera Iyer');
  const kabir = await addActiveStudent(classroom, 'Kabir Rao');
  const dueAt = new Date(clock.now().getTime() + DAY_MS).toISOString();
  for (const title of ['Exercise 1', 'Exercise 2']) {
    const { id: contentId } = await owner.api.content.create({
      ...params,
      type: 'assignment',
      title,
      dueAt,
      maxMarks: 10,
    });
    await meera.api.submissions.submit({ ...meera.params, contentId, text: 'x = 2' });
  }
  const paperTest = await owner.api.content.create({
    ...params,
    type: 'test',
    answerMode: 'paper',
    title: 'Unit test',
    maxMarks: 20,
  });
  await owner.api.marks.record({
    ...params,
    contentId: paperTest.id,
    entries: [{ studentId: kabir.studentId, marks: 5 }],
  });

  for (const isKabirPresent of [true, false, false, false]) {
    clock.advanceTime(DAY_MS);
    await owner.api.attendance.save({
      ...(await addExtraClass(classroom, getServerDate(server))),
      presentIds: isKabirPresent ? [meera.studentId, kabir.studentId] : [meera.studentId],
      absentIds: isKabirPresent ? [] : [kabir.studentId],
    });
  }
}
