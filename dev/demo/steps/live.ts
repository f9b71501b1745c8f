import { addDaysToDate, getInstantInZone } from '@tuition/core/common';
import { getCollection } from '../../../server/src/access';
import { createScope, loadWorkspaceScope } from '../../../server/src/access/crossWorkspace';
import { liveSessionCollection, participantCollection } from '../../../server/src/features/live/store';
import { buildPastSession } from '../../support/liveHistory';
import type { DemoBatch, DemoInstitute, DemoStep } from '../demoInstitute';

const LATE_MINUTES = [0, 1, 0, 4, 2, 17];

function listAttendees({ students }: DemoBatch, studentCount: number) {
  return students
    .slice(0, studentCount)
    .map(({ studentId }, index) => ({ studentId, lateMinutes: LATE_MINUTES[index] ?? 0 }));
}

async function addPastSessions({ server, workspaceId, maths, physics }: DemoInstitute): Promise<void> {
  const scope = await loadWorkspaceScope(createScope(server.runtime), workspaceId);
  const mathsClass = { batchId: maths.batchId, title: 'Class 10 Maths · Evening A' };
  const physicsClass = { batchId: physics.batchId, title: 'JEE Physics' };
  const meeting = { batchId: null, title: 'Doubts before the unit test' };
  const history = [
    { ...mathsClass, daysAgo: 12, lengthMinutes: 58, attendees: listAttendees(maths, 7) },
    { ...physicsClass, daysAgo: 6, lengthMinutes: 86, attendees: listAttendees(physics, 5) },
    { ...mathsClass, daysAgo: 4, lengthMinutes: 63, attendees: listAttendees(maths, 6) },
    { ...meeting, daysAgo: 2, lengthMinutes: 24, attendees: listAttendees(maths, 3) },
  ];
  for (const { daysAgo, ...fields } of history) {
    const startedAt = getInstantInZone(
      addDaysToDate(scope.today, -daysAgo),
      '20:00',
      scope.workspace.timeZone,
    );
    const { session, participants } = buildPastSession(scope, { ...fields, startedAt });
    await getCollection(scope, liveSessionCollection).insertOne(session);
    await getCollection(scope, participantCollection).insertMany(participants);
  }
}

export const demoSteps: DemoStep[] = [{ daysAgo: 0, run: addPastSessions }];
