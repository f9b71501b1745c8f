import {
  addBatch,
  addMember,
  addRollStudent,
  createAssignment,
  createClassroom,
  getServerDate,
} from '@tuition/dev/testing';
import { buildBatchPath, expect, fillField, findField, findText, pressButton, test } from './support';
import {
  buildEditContentPath,
  changeAssignment,
  changeBatch,
  openWithoutSocket,
} from './support/concurrentEdits';
import { readPersistedCache } from './support/deviceStorage';

test('an item opened from an outdated cache is saved with its newer body', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const assignment = await createAssignment(classroom, { body: '<p>Exercise 4.1</p>' });
  const page = await openDevice(classroom.owner, buildEditContentPath(assignment));
  await findField(page, 'Title').waitFor();
  await expect.poll(() => readPersistedCache(page)).toContain('Exercise 4.1');
  await page.goto('/icon.svg');
  await changeAssignment(classroom, assignment, { body: '<p>Exercise 4.2</p>' });

  await page.route(
    `**/api/**/content/${assignment.contentId}`,
    async (route) => {
      await findText(page, /^Exercise 4/).waitFor();
      await route.continue();
    },
    { times: 1 },
  );
  await page.goto(buildEditContentPath(assignment));
  await expect(findField(page, 'Notes or instructions')).toHaveText('Exercise 4.2');
  await fillField(page, 'Title', 'Roots');
  await pressButton(page, 'Save');
  await expect(findText(page, 'Saved')).toBeVisible();
  expect(await classroom.owner.api.content.get(assignment)).toMatchObject({
    title: 'Roots',
    body: '<p>Exercise 4.2</p>',
  });
});

test('a newer copy of an item leaves the body that is being typed', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const assignment = await createAssignment(classroom);
  const page = await openDevice(classroom.owner, buildEditContentPath(assignment));
  await findField(page, 'Notes or instructions').pressSequentially('Show every');
  await changeAssignment(classroom, assignment, { title: 'Roots', body: '<p>Exercise 4.2</p>' });
  await expect(findField(page, 'Title')).toHaveValue('Roots');
  await page.keyboard.type(' step');
  await pressButton(page, 'Save');
  await expect(findText(page, 'Saved')).toBeVisible();
  expect((await classroom.owner.api.content.get(assignment)).body).toBe('<p>Show every step</p>');
});

test('saving a batch keeps the edits and a fee that was changed elsewhere', async ({
  server,
  openDevice,
}) => {
  const classroom = await createClassroom(server);
  const page = await openDevice(classroom.owner, `${buildBatchPath(classroom)}/edit`);
  const saturdayOption = page.getByRole('checkbox', { name: /^Sat/ });
  await fillField(page, 'Batch name', 'Evening A');
  await saturdayOption.click();
  await changeBatch(classroom, { feeMonthlyInr: 1750 });
  await expect(findField(page, /^Monthly fee/)).toHaveValue('1750');
  await expect(saturdayOption).toBeChecked();
  await pressButton(page, 'Save batch');
  await expect(findText(page, 'Saved')).toBeVisible();
  expect(await classroom.owner.api.batches.get(classroom.params)).toMatchObject({
    name: 'Evening A',
    admission: { feeMonthlyInr: 1750 },
  });
});

test('leaving an edited batch asks first, also after a newer copy arrived', async ({
  server,
  openDevice,
}) => {
  const classroom = await createClassroom(server);
  const page = await openDevice(classroom.owner, `${buildBatchPath(classroom)}/edit`);
  await fillField(page, 'Batch name', 'Evening A');
  await changeBatch(classroom, { feeMonthlyInr: 1750 });
  await expect(findField(page, /^Monthly fee/)).toHaveValue('1750');
  await pressButton(page, 'Back');
  await expect(findText(page, 'Leave without saving?')).toBeVisible();
});

test('a batch’s form shows class days that were changed elsewhere', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const page = await openDevice(classroom.owner, `${buildBatchPath(classroom)}/edit`);
  const sundayOption = page.getByRole('checkbox', { name: /^Sun/ });
  await expect(sundayOption).not.toBeChecked();
  await changeBatch(classroom, { schedule: [{ day: 0, start: '09:00', end: '10:00' }] });
  await expect(sundayOption).toBeChecked();
});

test('renaming a student keeps a guardian’s phone that was changed elsewhere', async ({
  server,
  openDevice,
}) => {
  const classroom = await createClassroom(server);
  const { workspaceId, studentId } = await addRollStudent(classroom, { guardianPhone: '9876543210' });
  const { students } = classroom.owner.api;
  const page = await openDevice(classroom.owner, `/w/${workspaceId}/students/${studentId}/edit`);
  await fillField(page, 'Student’s name', 'Kabir R Rao');
  await students.update({ workspaceId, studentId, name: 'Kabir Rao', guardianPhone: '9123456780' });
  await expect(findField(page, 'Guardian’s phone')).toHaveValue(/56780$/);
  await pressButton(page, /^Save/);
  await expect
    .poll(() => students.get({ workspaceId, studentId }))
    .toMatchObject({
      name: 'Kabir R Rao',
      contact: { guardianPhone: '+919123456780' },
    });
});

test('a teacher’s edited form drops a batch that was taken away elsewhere', async ({
  server,
  openDevice,
}) => {
  const classroom = await createClassroom(server, { plan: 'growth' });
  const { owner, workspaceId, batchId } = classroom;
  const science = await addBatch(classroom, { subject: 'Science' });
  const { userId } = await addMember(classroom, 'teacher', [batchId, science.batchId]);
  const page = await openDevice(owner, `/w/${workspaceId}/team/members/${userId}`);
  const scienceOption = page.getByRole('checkbox', { name: 'Class 10 Science' });
  await expect(scienceOption).toBeChecked();
  await page.getByRole('checkbox', { name: 'Class 10 Maths' }).click();
  await owner.api.team.updateMember({ workspaceId, userId, role: 'teacher', batchIds: [batchId] });
  await expect(scienceOption).not.toBeChecked();
});

test('a newer copy of a question leaves the text that is being typed', async ({ server, openDevice }) => {
  const { owner, workspaceId } = await createClassroom(server);
  const question = { workspaceId, kind: 'numerical', text: 'What is 6 × 7?', answer: '42' };
  const { id: questionId } = await owner.api.questions.create(question);
  const page = await openDevice(owner, `/w/${workspaceId}/questions/${questionId}`);
  await fillField(page, 'Solution', 'Add six sevens.');
  await owner.api.questions.update({ ...question, questionId, chapter: 'Tables' });
  await expect(findField(page, 'Chapter')).toHaveValue('Tables');
  await expect(findField(page, 'Solution')).toHaveValue('Add six sevens.');
});

test('a payment’s amount stays when the balance changes', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const { workspaceId, studentId } = await addRollStudent(classroom);
  const page = await openDevice(classroom.owner, `/w/${workspaceId}/students/${studentId}?section=fees`);
  await pressButton(page, 'Record payment');
  await expect(findField(page, /^Amount/)).toHaveValue('1500');
  const instalments = [{ amountInr: 400, dueOn: getServerDate(server) }];
  await classroom.owner.api.fees.addCharge({ workspaceId, studentId, title: 'Books', instalments });
  await page.getByText('₹1,900').first().waitFor({ state: 'attached' });
  await expect(findField(page, /^Amount/)).toHaveValue('1500');
});

test('edited options keep their answer when a colleague reorders them', async ({ server, openDevice }) => {
  const { owner, workspaceId } = await createClassroom(server);
  const question = {
    workspaceId,
    kind: 'single',
    text: 'The capital of Goa?',
    options: ['Panaji', 'Margo'],
    answer: 'A',
  };
  const { id: questionId } = await owner.api.questions.create(question);
  const page = await openDevice(owner, `/w/${workspaceId}/questions/${questionId}`);
  await fillField(page, 'Option B', 'Margao');
  await owner.api.questions.update({
    ...question,
    questionId,
    options: ['Margo', 'Panaji'],
    answer: 'B',
    chapter: 'States',
  });
  await expect(findField(page, 'Chapter')).toHaveValue('States');
  await pressButton(page, 'Save');
  await expect(findText(page, 'Saved')).toBeVisible();
  expect(await owner.api.questions.get({ workspaceId, questionId })).toMatchObject({
    options: ['Panaji', 'Margao'],
    key: ['A'],
  });
});

test('“Publish now” keeps an edit that has not reached the screen', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const draft = await createAssignment(classroom, { state: 'draft', body: '<p>Exercise 4.1</p>' });
  const screenPath = `${buildBatchPath(draft)}/content/${draft.contentId}`;
  const page = await openWithoutSocket(openDevice, classroom.owner, screenPath);
  await findText(page, 'Exercise 4.1').waitFor();
  await changeAssignment(classroom, draft, { state: 'draft', body: '<p>Exercise 4.2</p>' });
  await pressButton(page, 'Publish now');
  await expect
    .poll(() => classroom.owner.api.content.get(draft))
    .toMatchObject({ state: 'published', body: '<p>Exercise 4.2</p>' });
});

test('saving an unedited profile keeps a phone that has not reached the screen', async ({
  server,
  openDevice,
}) => {
  const { owner } = await createClassroom(server);
  const page = await openWithoutSocket(openDevice, owner, '/profile');
  await findField(page, 'Your name').waitFor();
  await owner.api.account.update({ phone: '9123456780' });
  await pressButton(page, 'Save');
  await expect(findText(page, 'Saved')).toBeVisible();
  expect((await owner.api.account.get()).phone).toBe('+919123456780');
});
