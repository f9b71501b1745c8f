import { translateToEnglish } from '@tuition/core/i18n';
import { addActiveStudent, createClassroom, getServerDate, startTestServer } from '@tuition/dev/testing';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

const classroom = await createClassroom(server);
const { owner, workspaceId, params } = classroom;
const { studentId } = await addActiveStudent(classroom, 'Aarav Mehta');
await owner.api.fees.recordPayment({
  workspaceId,
  studentId,
  amountInr: 1000,
  mode: 'cash',
  paidOn: getServerDate(server),
});
const paperTest = await owner.api.content.create({
  ...params,
  type: 'test',
  answerMode: 'paper',
  title: 'Unit test',
  maxMarks: 20,
});
await owner.api.marks.record({ ...params, contentId: paperTest.id, entries: [{ studentId, marks: 12 }] });

test.each(['money', 'marks', 'students'])(
  'a change to %s is logged with its student and its author',
  async (category) => {
    const { items } = await owner.api.activity.list({ workspaceId, category });
    expect(items).toMatchObject([{ category, actor: { name: 'Asha Verma' } }]);
    expect(translateToEnglish(items[0].message.key, items[0].message.params)).toContain('Aarav Mehta');
  },
);

test('the log is paged, newest first', async () => {
  const firstPage = await owner.api.activity.list({ workspaceId, limit: 2 });
  const secondPage = await owner.api.activity.list({ workspaceId, limit: 2, cursor: firstPage.nextCursor });
  expect([...firstPage.items, ...secondPage.items].map(({ category }) => category)).toEqual([
    'marks',
    'money',
    'students',
  ]);
});
