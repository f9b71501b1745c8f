import { Readable } from 'node:stream';
import {
  addActiveStudent,
  createAssignment,
  createClassroom,
  startTestServer,
  submitPages,
} from '@tuition/dev/testing';
import { afterAll, expect, test } from 'vitest';
import { createScope, loadWorkspaceScope } from '../../access/crossWorkspace';
import { classworkFeature } from './feature';

const server = await startTestServer();
afterAll(() => server.stop());

async function createEvaluatedWork() {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  const params = await submitPages(student, await createAssignment(classroom));
  const { api } = classroom.owner;
  await api.submissions.evaluate({ ...params, marks: 15, feedback: 'Good, Aarav', version: 1 });
  const scope = await loadWorkspaceScope(createScope(server.runtime), classroom.workspaceId);
  return { api, params, scope, person: { userId: student.userId, studentIds: [student.studentId] } };
}

test('the full export holds the content and its marks', async () => {
  const { scope } = await createEvaluatedWork();
  const sheets = await Promise.all(
    classworkFeature.listExportSheets(scope).map(({ rows }) => Readable.from(rows).toArray()),
  );
  expect(sheets).toEqual([
    [expect.arrayContaining(['Class 10 Maths', 'Assignment', 'Quadratics'])],
    [expect.arrayContaining(['Quadratics', 'Aarav Mehta', 'Evaluated', 15, 20])],
  ]);
});

test('a person’s data holds their submissions', async () => {
  const { scope, person } = await createEvaluatedWork();
  expect((await classworkFeature.exportPerson(scope, person)).submissions).toMatchObject([
    { contentTitle: 'Quadratics', marks: 15 },
  ]);
});

test('erasing a person keeps the marks and drops the work and the feedback', async () => {
  const { api, params, scope, person } = await createEvaluatedWork();
  await classworkFeature.erasePerson(scope, person);
  expect(await api.submissions.get(params)).toMatchObject({ marks: 15, files: [], feedback: '' });
});
