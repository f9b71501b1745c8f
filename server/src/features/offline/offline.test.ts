import { DAY_MS, getDateInZone } from '@tuition/core/common';
import {
  addActiveStudent,
  addBatch,
  addPendingStudent,
  createClassroom,
  setValidUntil,
  startTestServer,
} from '@tuition/dev/testing';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

test("only the caller's own active enrolments are listed", async () => {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  await addActiveStudent(classroom, 'Diya Shah');
  await addPendingStudent(await addBatch(classroom), student);
  expect(await student.api.offline.listActiveEnrolments()).toEqual([student.params]);
});

test('an enrolment leaves the list once its date has passed, before the expiry job runs', async () => {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  await setValidUntil(classroom, student, getDateInZone(server.clock.now(), 'Asia/Kolkata'));
  server.clock.advanceTime(DAY_MS);
  expect(await student.api.offline.listActiveEnrolments()).toEqual([]);
});
