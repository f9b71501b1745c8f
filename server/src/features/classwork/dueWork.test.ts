import { addActiveStudent, createAssignment, createClassroom, startTestServer } from '@tuition/dev/testing';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createExam } from '../../../../dev/support/exams';

const server = await startTestServer();
afterAll(() => server.stop());

let classroom, student;

beforeEach(async () => {
  server.clock.setTime('2037-01-05T12:00+05:30');
  classroom = await createClassroom(server);
  student = await addActiveStudent(classroom);
});

async function listDueTitles() {
  const { profiles } = await student.api.home.getStudentHome();
  return profiles[0].dueWork.map(({ title }) => title);
}

test('work without a due date is listed for 14 days', async () => {
  await createAssignment(classroom);
  server.clock.setTime('2037-01-19T11:00+05:30');
  expect(await listDueTitles()).toEqual(['Quadratics']);
  server.clock.setTime('2037-01-19T13:00+05:30');
  expect(await listDueTitles()).toEqual([]);
});

test.each([{ type: 'material' }, { type: 'test', answerMode: 'paper' }])(
  'an item that takes no work in the app is not listed: %o',
  async (fields) => {
    await createAssignment(classroom, fields);
    expect(await listDueTitles()).toEqual([]);
  },
);

test('an overdue assignment stays listed', async () => {
  await createAssignment(classroom, { dueAt: '2037-01-06T12:00:00Z' });
  server.clock.setTime('2037-01-10T12:00+05:30');
  expect(await listDueTitles()).toEqual(['Quadratics']);
});

test('a timed test is listed until it closes', async () => {
  await createExam(classroom);
  expect(await listDueTitles()).toEqual(['Mock test 1']);
  server.clock.setTime('2037-01-07T12:00+05:30');
  expect(await listDueTitles()).toEqual([]);
});
