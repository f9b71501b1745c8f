import { addActiveStudent, addExtraClass, createClassroom, getServerDate } from '@tuition/dev/testing';
import { buildBatchPath, buildStudentBatchPath, expect, fillField, pressButton, test } from './support';
import { createAssignment } from './support/assignment';
import { listStoredKeys } from './support/deviceStorage';

const DRAFT_KEY_PATTERN = /^draft:.*:(submission|doubt|reply|attendance):/;

/** Runs in the page. After the write that queues an item, no write takes effect, as if the app had been killed. */
function dropWritesAfterQueueing() {
  let queueingTransaction;
  for (const methodName of ['put', 'delete']) {
    const method = IDBObjectStore.prototype[methodName];
    IDBObjectStore.prototype[methodName] = function (...parameters) {
      if (String(parameters.at(-1)).startsWith('outbox:')) queueingTransaction ??= this.transaction;
      const isDropped = queueingTransaction && this.transaction !== queueingTransaction;
      return isDropped ? undefined : method.apply(this, parameters);
    };
  }
}

async function listDraftsAfterKill(page, sendButtonName) {
  await expect.poll(() => listStoredKeys(page, DRAFT_KEY_PATTERN)).toHaveLength(1);
  await page.context().setOffline(true);
  await page.evaluate(dropWritesAfterQueueing);
  await pressButton(page, sendButtonName);
  await expect.poll(() => listStoredKeys(page, /^outbox:/)).toHaveLength(1);
  return listStoredKeys(page, DRAFT_KEY_PATTERN);
}

test.describe('an app that is killed just after queueing keeps no draft', () => {
  test('of a submission', async ({ server, openDevice }) => {
    const { student, path } = await createAssignment(server);
    const page = await openDevice(student, path);
    await fillField(page, /^Typed answer/, 'x = 2');
    expect(await listDraftsAfterKill(page, 'Submit')).toEqual([]);
  });

  test('of a doubt', async ({ server, openDevice }) => {
    const student = await addActiveStudent(await createClassroom(server));
    const page = await openDevice(student, `${buildStudentBatchPath(student)}/ask-doubt`);
    await fillField(page, 'Your doubt', 'Why is x = 2?');
    expect(await listDraftsAfterKill(page, 'Post doubt')).toEqual([]);
  });

  test('of a reply', async ({ server, openDevice }) => {
    const student = await addActiveStudent(await createClassroom(server));
    const { id: doubtId } = await student.api.doubts.ask({ ...student.params, text: 'Why is x = 2?' });
    const page = await openDevice(student, `${buildStudentBatchPath(student)}/doubts/${doubtId}`);
    await fillField(page, 'Write a reply', 'I see it now.');
    expect(await listDraftsAfterKill(page, 'Send reply')).toEqual([]);
  });

  test('of attendance', async ({ server, openDevice }) => {
    const classroom = await createClassroom(server);
    await addActiveStudent(classroom, 'Kabir Rao');
    const { classKey } = await addExtraClass(classroom, getServerDate(server));
    const page = await openDevice(classroom.owner, `${buildBatchPath(classroom)}/attendance/${classKey}`);
    await page.getByRole('checkbox', { name: 'Kabir Rao' }).click();
    expect(await listDraftsAfterKill(page, 'Save attendance')).toEqual([]);
  });
});
