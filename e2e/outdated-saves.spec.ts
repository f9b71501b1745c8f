import {
  addBatch,
  addExtraClass,
  addMember,
  addRollStudent,
  createAssignment,
  createClassroom,
  createNotebookPhoto,
  createWorksheetPdf,
  getServerDate,
  uploadFile,
} from '@tuition/dev/testing';
import { createExam } from '../dev/support/exams';
import {
  buildBatchPath,
  captureScreen,
  expect,
  fillField,
  findField,
  findText,
  openTab,
  pickFiles,
  pressButton,
  test,
} from './support';
import {
  buildEditContentPath,
  changeAssignment,
  changeBatch,
  CHANGED_MESSAGE,
  createSubmission,
  openWithoutSocket,
} from './support/concurrentEdits';
import { readPersistedCache } from './support/deviceStorage';

async function saveAfterRefusal(page, buttonName, screenName) {
  await pressButton(page, buttonName);
  await expect(findText(page, CHANGED_MESSAGE)).toBeVisible();
  await captureScreen(page, screenName);
  await pressButton(page, buttonName);
}

test('a form whose refresh failed does not restore a replaced UPI id', async ({ server, openDevice }) => {
  const { owner, workspaceId } = await createClassroom(server);
  const saveUpiId = (upiId) => owner.api.paymentLinks.saveSettings({ workspaceId, method: 'upi', upiId });
  const screenPath = `/w/${workspaceId}/online-payments`;
  await saveUpiId('closed@okbank');
  const page = await openWithoutSocket(openDevice, owner, screenPath);
  await findField(page, 'UPI id').waitFor();
  await expect.poll(() => readPersistedCache(page)).toContain('closed@okbank');
  await saveUpiId('current@okbank');

  await page.route('**/api/workspaces/**', (route) => route.fulfill({ status: 429 }));
  await page.reload({ waitUntil: 'networkidle' });
  await expect(findField(page, 'UPI id')).toHaveValue('closed@okbank');
  await page.unroute('**/api/workspaces/**');
  await saveAfterRefusal(page, 'Save', 'outdated-payment-settings');
  await expect(findText(page, 'Saved')).toBeVisible();
  expect((await owner.api.paymentLinks.getSettings({ workspaceId })).upiId).toBe('current@okbank');
});

test('renaming an outdated batch keeps its newer fee', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const page = await openWithoutSocket(openDevice, classroom.owner, `${buildBatchPath(classroom)}/edit`);
  await fillField(page, 'Batch name', 'Evening A');
  await changeBatch(classroom, { feeMonthlyInr: 1750 });
  await saveAfterRefusal(page, 'Save batch', 'outdated-batch');
  await expect
    .poll(() => classroom.owner.api.batches.get(classroom.params))
    .toMatchObject({ name: 'Evening A', admission: { feeMonthlyInr: 1750 } });
});

test('renaming an outdated student keeps the guardian’s newer phone', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const { owner } = classroom;
  const { workspaceId, studentId } = await addRollStudent(classroom, { guardianPhone: '9876543210' });
  const page = await openWithoutSocket(openDevice, owner, `/w/${workspaceId}/students/${studentId}/edit`);
  await fillField(page, 'Student’s name', 'Kabir R Rao');
  await owner.api.students.update({ workspaceId, studentId, name: 'Kabir Rao', guardianPhone: '9123456780' });
  await saveAfterRefusal(page, /^Save/, 'outdated-student');
  await expect
    .poll(() => owner.api.students.get({ workspaceId, studentId }))
    .toMatchObject({ name: 'Kabir R Rao', contact: { guardianPhone: '+919123456780' } });
});

test('renaming an outdated workspace keeps its newer city', async ({ server, openDevice }) => {
  const { owner, workspaceId } = await createClassroom(server);
  const getSettings = () => owner.api.workspaces.getSettings({ workspaceId });
  const page = await openWithoutSocket(openDevice, owner, `/w/${workspaceId}/settings`);
  await fillField(page, 'Tuition or institute name', 'Apex Classes');
  await owner.api.workspaces.updateSettings({ ...(await getSettings()), workspaceId, city: 'Nashik' });
  await saveAfterRefusal(page, 'Save', 'outdated-workspace');
  await expect.poll(getSettings).toMatchObject({ name: 'Apex Classes', city: 'Nashik' });
});

test('renaming an outdated test keeps its newer duration', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const { owner } = classroom;
  const params = await createExam(classroom);
  const screenPath = `${buildBatchPath(params)}/tests/${params.contentId}/edit`;
  const page = await openWithoutSocket(openDevice, owner, screenPath);
  await fillField(page, 'Title', 'Mock test 2');
  await owner.api.exams.updateSchedule({
    ...(await owner.api.exams.get(params)),
    ...params,
    durationMinutes: 45,
  });
  await saveAfterRefusal(page, 'Save', 'outdated-test');
  await expect
    .poll(() => owner.api.exams.get(params))
    .toMatchObject({ title: 'Mock test 2', durationMinutes: 45 });
});

test('correcting an outdated key keeps the question dropped', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const { owner } = classroom;
  const params = await createExam(classroom);
  const page = await openWithoutSocket(
    openDevice,
    owner,
    `${buildBatchPath(params)}/tests/${params.contentId}`,
  );
  await openTab(page, 'Questions');
  await pressButton(page, 'Change key of question 1');
  await fillField(page, 'Right answer', 'A');
  await owner.api.exams.correctKey({ ...params, index: 0, answer: 'B', status: 'dropped' });
  await saveAfterRefusal(page, 'Save and mark again', 'outdated-key');
  await expect
    .poll(async () => (await owner.api.exams.get(params)).questions[0])
    .toMatchObject({ key: ['A'], status: 'dropped' });
});

test('a note on an outdated class keeps its newer date', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const { owner, workspaceId } = classroom;
  const params = await addExtraClass(classroom, getServerDate(server, 1));
  const time = { date: getServerDate(server, 2), start: '05:00', end: '06:00' };
  const page = await openWithoutSocket(openDevice, owner, `/w/${workspaceId}/timetable`);
  await pressButton(page, /5:00.AM/);
  await pressButton(page, 'Move class');
  await fillField(page, /Note for students/, 'Room 2');
  await owner.api.timetable.moveClass({ ...params, ...time });
  await saveAfterRefusal(page, 'Move class', 'outdated-class');
  await expect
    .poll(async () => (await owner.api.timetable.getWeek({ workspaceId, date: time.date })).classes)
    .toContainEqual(expect.objectContaining({ time, note: 'Room 2' }));
});

test('a concession on outdated terms keeps the student’s newer fee', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const { owner } = classroom;
  const { workspaceId, studentId } = await addRollStudent(classroom);
  const getTerms = async () => (await owner.api.fees.getStatement({ workspaceId, studentId })).terms[0];
  const screenPath = `/w/${workspaceId}/students/${studentId}?section=fees`;
  const page = await openWithoutSocket(openDevice, owner, screenPath);
  await pressButton(page, 'Concession for Class 10 Maths');
  await fillField(page, 'Concession each month (₹)', '300');
  await owner.api.fees.setTerms({ ...(await getTerms()), workspaceId, studentId, ownFeeInr: 1200 });
  await saveAfterRefusal(page, 'Save', 'outdated-terms');
  await expect.poll(getTerms).toMatchObject({ concessionInr: 300, ownFeeInr: 1200 });
});

test('assigning a batch to an outdated teacher does not restore a revoked one', async ({
  server,
  openDevice,
}) => {
  const classroom = await createClassroom(server, { plan: 'growth' });
  const { owner, workspaceId, batchId } = classroom;
  const science = await addBatch(classroom, { subject: 'Science' });
  const { userId } = await addMember(classroom, 'teacher', [batchId]);
  const page = await openWithoutSocket(openDevice, owner, `/w/${workspaceId}/team/members/${userId}`);
  await page.getByRole('checkbox', { name: 'Class 10 Science' }).click();
  await owner.api.team.updateMember({ workspaceId, userId, role: 'teacher', batchIds: [] });
  await saveAfterRefusal(page, 'Save', 'outdated-teacher');
  await expect
    .poll(async () => (await owner.api.team.get({ workspaceId })).members)
    .toContainEqual(expect.objectContaining({ userId, batchIds: [science.batchId] }));
});

test('attaching a photo to an outdated item keeps its newer attachment', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const { owner, workspaceId } = classroom;
  const assignment = await createAssignment(classroom);
  const page = await openWithoutSocket(openDevice, owner, buildEditContentPath(assignment));
  await pickFiles(page, 'Take photo', await createNotebookPhoto());
  await findText(page, 'Page 1').waitFor();
  const attachmentIds = [await uploadFile(owner, workspaceId, await createWorksheetPdf())];
  await changeAssignment(classroom, assignment, { attachmentIds });
  await saveAfterRefusal(page, 'Save', 'outdated-item');
  await expect
    .poll(() => owner.api.content.get(assignment))
    .toMatchObject({ attachments: [{ name: 'page.jpg' }, { name: 'worksheet.pdf' }] });
});

test('adding a video to an outdated item keeps its newer video', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const assignment = await createAssignment(classroom);
  const videoUrls = ['https://example.com/roots', 'https://example.com/graphs'];
  const page = await openWithoutSocket(openDevice, classroom.owner, buildEditContentPath(assignment));
  await pressButton(page, 'Add a video link');
  await fillField(page, 'Video link 1', videoUrls[0]);
  await changeAssignment(classroom, assignment, { videoUrls: [videoUrls[1]] });
  await saveAfterRefusal(page, 'Save', 'outdated-videos');
  await expect.poll(() => classroom.owner.api.content.get(assignment)).toMatchObject({ videoUrls });
});

test('adding a picture to an outdated question keeps its newer picture', async ({ server, openDevice }) => {
  const { owner, workspaceId } = await createClassroom(server);
  const question = { workspaceId, kind: 'numerical', text: 'What is 6 × 7?', answer: '42' };
  const { id: questionId } = await owner.api.questions.create(question);
  const photo = await createNotebookPhoto();
  const page = await openWithoutSocket(openDevice, owner, `/w/${workspaceId}/questions/${questionId}`);
  page.once('filechooser', (fileChooser) => fileChooser.setFiles(photo));
  await page.getByRole('button', { name: 'Take photo' }).first().click();
  await findText(page, 'Page 1').waitFor();
  const pictureIds = [await uploadFile(owner, workspaceId, { ...photo, name: 'table.jpg' })];
  await owner.api.questions.update({ ...question, questionId, pictureIds });
  await saveAfterRefusal(page, 'Save', 'outdated-question');
  await expect
    .poll(() => owner.api.questions.get({ workspaceId, questionId }))
    .toMatchObject({ pictures: [{ name: 'page.jpg' }, { name: 'table.jpg' }] });
});

test('feedback on an outdated submission keeps its newer marks', async ({ server, openDevice }) => {
  const { owner, params, screenPath } = await createSubmission(server);
  const page = await openWithoutSocket(openDevice, owner, screenPath);
  await fillField(page, 'Feedback', 'Neat work.');
  await owner.api.submissions.evaluate({ ...params, version: 1, marks: 15 });
  await saveAfterRefusal(page, 'Save marks', 'outdated-evaluation');
  await expect
    .poll(() => owner.api.submissions.get(params))
    .toMatchObject({ marks: 15, feedback: 'Neat work.' });
});

test('removing one of the outdated saved comments keeps a newer one', async ({ server, openDevice }) => {
  const { owner, params, screenPath } = await createSubmission(server);
  const { workspaceId } = params;
  await owner.api.submissions.setComments({ workspaceId, comments: ['Good.', 'Redo.'] });
  const page = await openWithoutSocket(openDevice, owner, screenPath);
  await pressButton(page, 'Edit saved comments');
  await pressButton(page, 'Remove “Redo.”');
  await owner.api.submissions.setComments({ workspaceId, comments: ['Neat.', 'Good.', 'Redo.'] });
  const sheet = page.getByRole('dialog');
  await pressButton(sheet, 'Save');
  await expect(findText(page, CHANGED_MESSAGE)).toBeVisible();
  await captureScreen(page, 'outdated-comments');
  await pressButton(sheet, 'Save');
  await expect
    .poll(() => owner.api.submissions.getComments({ workspaceId }))
    .toEqual({ comments: ['Good.', 'Neat.'] });
});

test('a change to a field that the form does not send does not refuse the save', async ({
  server,
  openDevice,
}) => {
  const classroom = await createClassroom(server);
  const page = await openWithoutSocket(openDevice, classroom.owner, `${buildBatchPath(classroom)}/edit`);
  await fillField(page, 'Batch name', 'Evening A');
  await addRollStudent(classroom);
  await pressButton(page, 'Save batch');
  await expect(findText(page, 'Saved')).toBeVisible();
});

test('a save that is refused after its screen has closed says so', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const page = await openWithoutSocket(openDevice, classroom.owner, `${buildBatchPath(classroom)}/edit`);
  await fillField(page, 'Batch name', 'Evening A');
  await changeBatch(classroom, { feeMonthlyInr: 1750 });
  await page.route(`**/api/**/batches/${classroom.batchId}`, async (route) => {
    await findField(page, 'Batch name').waitFor({ state: 'detached' });
    await route.continue();
  });
  await pressButton(page, 'Save batch');
  await pressButton(page, 'Back');
  await expect(findText(page, CHANGED_MESSAGE)).toBeVisible();
});
