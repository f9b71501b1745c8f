import {
  addActiveStudent,
  addBatch,
  addMember,
  createClassroom,
  startTestServer,
} from '@tuition/dev/testing';
import { afterAll, describe, expect, test } from 'vitest';
import { addRollStudent } from '../../../../dev/support/roll';

const server = await startTestServer();
afterAll(() => server.stop());

async function searchNames(user, workspaceId, search) {
  const { items } = await user.api.students.list({ workspaceId, search });
  return items.map((student) => student.name);
}

test('a student added by name alone is active and has no login', async () => {
  const classroom = await createClassroom(server);
  expect(await classroom.owner.api.students.get(await addRollStudent(classroom))).toMatchObject({
    login: 'none',
    enrolments: [{ batchTitle: 'Class 10 Maths', status: 'active' }],
  });
});

test('adding a student to a full batch saves nothing', async () => {
  const classroom = await createClassroom(server, { capacity: 1 });
  await addRollStudent(classroom);
  await expect(addRollStudent(classroom, { name: 'Zoya Khan' })).rejects.toThrow('Batch is full');
  expect(await searchNames(classroom.owner, classroom.workspaceId, '')).toEqual(['Kabir Rao']);
});

test('a phone is stored as E.164', async () => {
  const classroom = await createClassroom(server);
  const student = await addRollStudent(classroom, { guardianPhone: '090000 00201' });
  expect((await classroom.owner.api.students.get(student)).contact.guardianPhone).toBe('+919000000201');
});

test('a new name reaches the enrolment list', async () => {
  const classroom = await createClassroom(server);
  await classroom.owner.api.students.update({ ...(await addRollStudent(classroom)), name: 'Kabir S Rao' });
  const { items } = await classroom.owner.api.enrolments.list({ ...classroom.params, status: 'active' });
  expect(items).toMatchObject([{ studentName: 'Kabir S Rao' }]);
});

test('a student of another workspace answers 404', async () => {
  const [classroom, otherClassroom] = await Promise.all([createClassroom(server), createClassroom(server)]);
  const { studentId } = await addActiveStudent(otherClassroom);
  await expect(
    classroom.owner.api.students.get({ workspaceId: classroom.workspaceId, studentId }),
  ).rejects.toMatchObject({ status: 404 });
});

describe('search', async () => {
  const classroom = await createClassroom(server);
  const { owner, workspaceId } = classroom;
  const teacher = await addMember(classroom, 'teacher', [classroom.batchId]);
  await addRollStudent(classroom, { name: 'Aarav Mehta', phone: '9000000101', rollNumber: 'A-17' });
  await addRollStudent(classroom, { name: 'श्रद्धा त्रिपाठी', guardianPhone: '9876543210', rollNumber: '042' });
  const otherBatch = await addBatch(classroom, { subject: 'Science' });
  await addRollStudent(otherBatch, { name: 'Renée D’Souza' });
  await addRollStudent(otherBatch, { name: 'கார்த்திக் ராஜா' });

  test.each([
    ['MEH', ['Aarav Mehta']],
    ['mehta aar', ['Aarav Mehta']],
    ['मेहता', ['Aarav Mehta']],
    ['+91 90000 00101', ['Aarav Mehta']],
    ['a17', ['Aarav Mehta']],
    ['त्रिपा', ['श्रद्धा त्रिपाठी']],
    ['shraddha', ['श्रद्धा त्रिपाठी']],
    ['3210', ['श्रद्धा त्रिपाठी']],
    ['४२', ['श्रद्धा त्रिपाठी']],
    ["renee d'souza", ['Renée D’Souza']],
    ['karthik', ['கார்த்திக் ராஜா']],
    ['.*', []],
    ['phone', []],
    ['ro', []],
    ['la', []],
  ])('"%s" finds %j', async (search, expectedNames) => {
    expect(await searchNames(owner, workspaceId, search)).toEqual(expectedNames);
  });

  test('a teacher lists only the assigned batches, without contacts', async () => {
    expect((await teacher.api.students.list({ workspaceId })).items).toMatchObject([
      { name: 'Aarav Mehta', contact: null },
      { name: 'श्रद्धा त्रिपाठी', contact: null },
    ]);
  });

  test('a teacher cannot search by phone', async () => {
    expect(await searchNames(teacher, workspaceId, '9000000101')).toEqual([]);
  });
});
