import {
  addActiveStudent,
  addBatch,
  addMember,
  createClassroom,
  listNotifications,
  recordPaperTest,
  setValidUntil,
  startTestServer,
} from '@tuition/dev/testing';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { addRollStudent } from '../../../../dev/support/roll';
import { createScope, loadWorkspaceScope } from '../../access/crossWorkspace';
import { getPublishedContentSummary } from '../classwork';
import { listStudentMarks, recordMarks } from './index';

const server = await startTestServer();
afterAll(() => server.stop());

let classroom, student, api;
beforeEach(async () => {
  server.clock.setTime('2037-03-25T06:00:00Z');
  classroom = await createClassroom(server);
  student = await addActiveStudent(classroom);
  api = classroom.owner.api;
});

const loadScope = () => loadWorkspaceScope(createScope(server.runtime), classroom.workspaceId);
const recordTest = (marks, fields = {}) =>
  recordPaperTest(classroom, fields, [{ studentId: student.studentId, marks }]);
const listMarks = (user, studentId = student.studentId) =>
  user.api.marks.listForStudent({ workspaceId: classroom.workspaceId, studentId });

describe('the marks grid', () => {
  test('takes marks for a student with no login', async () => {
    const { studentId } = await addRollStudent(classroom, { name: 'Ishan Bose' });
    await recordPaperTest(classroom, {}, [{ studentId, marks: '17.5' }]);
    expect((await listMarks(classroom.owner, studentId)).items).toMatchObject([
      { marks: 17.5, maxMarks: 20 },
    ]);
  });

  test('saves nothing when one entry is above the maximum', async () => {
    const classmate = await addActiveStudent(classroom, 'Kabir Rao');
    const entries = [
      { studentId: student.studentId, marks: 10 },
      { studentId: classmate.studentId, marks: 21 },
    ];
    await expect(recordPaperTest(classroom, {}, entries)).rejects.toThrow('entries.1.marks');
    expect((await listMarks(student)).items).toEqual([]);
  });

  test('refuses negative marks', async () => {
    await expect(recordTest(-1)).rejects.toThrow('0 or more');
  });

  test('refuses a student of another batch', async () => {
    const { studentId } = await addActiveStudent(await addBatch(classroom), 'Kabir Rao');
    await expect(recordPaperTest(classroom, {}, [{ studentId, marks: 5 }])).rejects.toThrow(
      'not in this batch',
    );
  });

  test('refuses work that is submitted in the app', async () => {
    await expect(recordTest(5, { answerMode: 'upload' })).rejects.toThrow('paper item');
  });

  test('clears marks with a blank entry', async () => {
    await api.marks.record({
      ...(await recordTest(10)),
      entries: [{ studentId: student.studentId, marks: '' }],
    });
    expect((await listMarks(student)).items).toEqual([]);
  });

  test('does not notify a student of unchanged marks', async () => {
    await api.marks.record({
      ...(await recordTest(10)),
      entries: [{ studentId: student.studentId, marks: 10 }],
    });
    expect((await listNotifications(server, student)).filter(({ kind }) => kind === 'marks')).toHaveLength(1);
  });
});

describe('the gradebook', () => {
  test('counts zero marks in the average, and not an absence', async () => {
    await recordTest(20);
    await recordTest(0);
    await recordTest(null);
    expect((await api.marks.getGradebook(classroom.params)).items).toMatchObject([
      { marks: [null, 0, 20], averagePercent: 50 },
    ]);
  });

  test('shows negative marks that another feature records', async () => {
    const scope = await loadScope();
    const content = await getPublishedContentSummary(scope, await recordTest(null));
    await recordMarks(scope, content, [{ studentId: student.studentId, marks: -3 }]);
    expect((await api.marks.getGradebook(classroom.params)).items).toMatchObject([
      { marks: [-3], averagePercent: -15 },
    ]);
  });

  test('follows an edited maximum', async () => {
    const params = await recordTest(10);
    await api.content.update({
      ...params,
      type: 'test',
      answerMode: 'paper',
      title: 'Unit test',
      maxMarks: 40,
    });
    expect((await api.marks.getGradebook(classroom.params)).items).toMatchObject([{ averagePercent: 25 }]);
  });
});

describe('a student’s marks', () => {
  test('stay readable after the enrolment expires', async () => {
    await recordTest(15);
    await setValidUntil(classroom, student, '2037-01-31');
    expect(await listMarks(student)).toMatchObject({ averagePercent: 75, items: [{ marks: 15 }] });
  });

  test('are hidden from a teacher of another batch', async () => {
    await recordTest(15);
    const teacher = await addMember(classroom, 'teacher', [(await addBatch(classroom)).batchId]);
    expect(await listMarks(teacher)).toMatchObject({ averagePercent: null, items: [] });
  });

  test('belong to the month in the workspace’s time zone', async () => {
    await recordTest(10, { title: 'March' });
    server.clock.setTime('2037-03-31T19:00:00Z');
    await recordTest(12, { title: 'April' });
    expect(await listStudentMarks(await loadScope(), student.studentId, { month: '2037-04' })).toMatchObject([
      { title: 'April' },
    ]);
  });
});
