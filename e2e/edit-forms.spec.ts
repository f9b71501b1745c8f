import {
  addBatch,
  addMember,
  addRollStudent,
  createAssignment,
  createClassroom,
  getServerDate,
} from '@tuition/dev/testing';
import {
  buildBatchPath,
  captureScreen,
  expect,
  fillField,
  findField,
  findText,
  pressButton,
  test,
} from './support';
import { readPersistedCache } from './support/deviceStorage';

async function changeBatch({ owner, params }, fields) {
  const batch = await owner.api.batches.get(params);
  await owner.api.batches.update({ ...batch, ...batch.admission, ...params, ...fields });
}

async function changeAssignment({ owner }, assignment, fields) {
  await owner.api.content.update({
    ...assignment,
    type: 'assignment',
    title: 'Quadratics',
    maxMarks: 20,
    ...fields,
  });
}

function buildEditContentPath(assignment) {
  return `${buildBatchPath(assignment)}/content/${assignment.contentId}/edit`;
}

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

test('a form opened from the cache cannot be saved with a UPI id that has been replaced', async ({
  server,
  openDevice,
}) => {
  const { owner, workspaceId } = await createClassroom(server);
  const saveUpiId = (upiId) => owner.api.paymentLinks.saveSettings({ workspaceId, method: 'upi', upiId });
  const screenPath = `/w/${workspaceId}/online-payments`;
  await saveUpiId('closed@okbank');
  const page = await openDevice(owner, screenPath);
  await findField(page, 'UPI id').waitFor();
  await expect.poll(() => readPersistedCache(page)).toContain('closed@okbank');
  await page.goto('/icon.svg');
  await saveUpiId('current@okbank');

  let releaseRequests;
  const requestsReleased = new Promise((resolve) => (releaseRequests = resolve));
  await page.route('**/api/workspaces/**', async (route) => {
    await requestsReleased;
    await route.continue();
  });
  await page.goto(screenPath);
  await expect(findField(page, 'UPI id')).toHaveValue('closed@okbank');
  await expect(page.getByRole('button', { name: 'Checking for changes…' })).toBeDisabled();
  await captureScreen(page, 'form-checking');
  releaseRequests();
  await pressButton(page, 'Save');
  await expect(findText(page, 'Saved')).toBeVisible();
  expect((await owner.api.paymentLinks.getSettings({ workspaceId })).upiId).toBe('current@okbank');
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

test('a teacher’s form drops a batch that was taken away elsewhere', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server, { plan: 'growth' });
  const { owner, workspaceId, batchId } = classroom;
  const science = await addBatch(classroom, { subject: 'Science' });
  const { userId } = await addMember(classroom, 'teacher', [batchId, science.batchId]);
  const page = await openDevice(owner, `/w/${workspaceId}/team/members/${userId}`);
  const scienceOption = page.getByRole('checkbox', { name: 'Class 10 Science' });
  await expect(scienceOption).toBeChecked();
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
