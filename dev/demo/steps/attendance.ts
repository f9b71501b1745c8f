import { addDaysToDate } from '@tuition/core/common';
import { getWeekRange } from '@tuition/core/timetable';
import { range } from 'es-toolkit';
import { submitConsent } from '../../support/parents';
import { getServerDate } from '../../support/timetable';
import type { DemoInstitute, DemoStep } from '../demoInstitute';

const HISTORY_WEEK_COUNT = 6;

/** Most students miss a class now and then, and the third of each batch misses many. */
function isAbsent(studentIndex: number, date: string): boolean {
  const dayOfMonth = Number(date.slice(8));
  return (dayOfMonth + studentIndex * 5) % (studentIndex === 2 ? 3 : 13) === 0;
}

async function takePastAttendance({ server, owner, workspaceId }: DemoInstitute, weeksAgo: number) {
  const today = getServerDate(server);
  const { classes } = await owner.api.timetable.getWeek({
    workspaceId,
    date: addDaysToDate(today, -7 * weeksAgo),
  });
  for (const { batchId, classKey, time } of classes.filter((details) => details.time.date < today)) {
    const params = { workspaceId, batchId, classKey };
    const studentIds = (await owner.api.attendance.getRoster(params)).students.map(({ id }) => id);
    if (studentIds.length === 0) continue;
    await owner.api.attendance.save({
      ...params,
      presentIds: studentIds.filter((_id, index) => !isAbsent(index, time.date)),
      absentIds: studentIds.filter((_id, index) => isAbsent(index, time.date)),
    });
  }
}

async function changeUpcomingClasses({ server, owner, workspaceId, maths, science, physics }: DemoInstitute) {
  const { timetable } = owner.api;
  const sunday = getWeekRange(getServerDate(server)).lastDate;
  await timetable.addClass({
    ...maths.params,
    date: sunday,
    start: '16:00',
    end: '17:30',
    note: 'Revision before the unit test.',
  });
  await timetable.moveClass({
    ...science.params,
    classKey: `${addDaysToDate(sunday, 2)}_1700`,
    date: addDaysToDate(sunday, 3),
    start: '16:00',
    end: '17:00',
  });
  await timetable.cancelClass({
    ...physics.params,
    classKey: `${addDaysToDate(sunday, 1)}_0700`,
    note: 'School practical exams.',
  });
  const friday = addDaysToDate(sunday, 5);
  await timetable.addHoliday({ workspaceId, name: 'Annual day', firstDate: friday, lastDate: friday });
}

async function collectConsents({ server, owner, maths }: DemoInstitute) {
  const guardianNames = ['Nita Mehta', 'Suresh Joshi', 'Lakshmi Rao'];
  for (const [index, student] of maths.students.entries()) {
    const guardianName = guardianNames[index];
    if (!guardianName) break;
    const { url } = await owner.api.parents.createLink(student.params);
    // The public address does not listen yet while the demo loads.
    await submitConsent(server.url + new URL(url).pathname, 'give', guardianName);
  }
}

export const demoSteps: DemoStep[] = [
  {
    daysAgo: 0,
    async run(demo) {
      await Promise.all(range(HISTORY_WEEK_COUNT).map((weeksAgo) => takePastAttendance(demo, weeksAgo)));
      await changeUpcomingClasses(demo);
      await collectConsents(demo);
    },
  },
];
