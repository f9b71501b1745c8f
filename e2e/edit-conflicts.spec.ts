import { createAssignment, createClassroom, createNotebookPhoto } from '@tuition/dev/testing';
import {
  captureScreen,
  expect,
  fillField,
  findButton,
  findField,
  findText,
  pickFiles,
  pressButton,
  test,
} from './support';
import {
  buildEditContentPath,
  changeAssignment,
  CHANGED_MESSAGE,
  createSubmission,
  openWithoutSocket,
} from './support/concurrentEdits';

const CONFLICT_MESSAGE = /saving replaces that change/;

test('a body that was edited on both sides is replaced only after a warning', async ({
  server,
  openDevice,
}) => {
  const classroom = await createClassroom(server);
  const assignment = await createAssignment(classroom);
  const getBody = async () => (await classroom.owner.api.content.get(assignment)).body;
  const page = await openWithoutSocket(openDevice, classroom.owner, buildEditContentPath(assignment));
  await findField(page, 'Notes or instructions').pressSequentially('Exercise 4.1');
  await changeAssignment(classroom, assignment, { body: '<p>Exercise 4.2</p>' });
  await pressButton(page, 'Save');
  await expect(findText(page, CONFLICT_MESSAGE)).toBeVisible();
  expect(await getBody()).toBe('<p>Exercise 4.2</p>');
  await captureScreen(page, 'conflict-body');
  await pressButton(page, 'Save');
  await expect.poll(getBody).toBe('<p>Exercise 4.1</p>');
});

test('a question whose text is being edited warns of a corrected answer', async ({ server, openDevice }) => {
  const { owner, workspaceId } = await createClassroom(server);
  const question = { workspaceId, kind: 'numerical', text: 'Wat is 6 × 7?', answer: '41' };
  const { id: questionId } = await owner.api.questions.create(question);
  const page = await openDevice(owner, `/w/${workspaceId}/questions/${questionId}`);
  await fillField(page, 'Question', 'What is 6 × 7?');
  await owner.api.questions.update({ ...question, questionId, answer: '42' });
  await expect(findText(page, CONFLICT_MESSAGE)).toBeVisible();
});

test('Undo keeps the ink that a colleague saved meanwhile', async ({ server, openDevice }) => {
  const { owner, params, screenPath } = await createSubmission(server);
  const [{ id: fileId }] = (await owner.api.submissions.get(params)).files;
  const annotations = [{ fileId, kind: 'cross', points: [[500, 100]] }];
  const page = await openDevice(owner, screenPath);
  const { x, y } = await page.getByRole('img', { name: 'page.jpg' }).boundingBox();
  await page.mouse.click(x + 220, y + 70);
  await owner.api.submissions.evaluate({ ...params, version: 1, marks: 15, annotations });
  await page.getByRole('img', { name: /^Ticks: 1\. Crosses: 1\./ }).waitFor();
  await pressButton(page, 'Undo');
  await pressButton(page, 'Save marks');
  await expect(findText(page, 'Saved')).toBeVisible();
  expect((await owner.api.submissions.get(params)).annotations).toEqual(annotations);
});

test('a tutor who is typing marks is told that a colleague returned the work', async ({
  server,
  openDevice,
}) => {
  const { owner, params, screenPath } = await createSubmission(server);
  const page = await openDevice(owner, screenPath);
  await fillField(page, /^Marks/, '18');
  await owner.api.submissions.evaluate({ ...params, version: 1, outcome: 'returned', feedback: 'Redo Q3.' });
  await expect(findText(page, /^Returned for correction\. Once marks are saved/)).toBeVisible();
  await captureScreen(page, 'conflict-returned');
});

test('saving an attachment again after a lost response succeeds', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const assignment = await createAssignment(classroom);
  const contentUrl = `**/api/**/content/${assignment.contentId}`;
  const page = await openDevice(classroom.owner, buildEditContentPath(assignment));
  await pickFiles(page, 'Take photo', await createNotebookPhoto());
  await findText(page, 'Page 1').waitFor();
  await page.route(contentUrl, (route) =>
    route.request().method() === 'PUT' ? route.fetch().then(() => route.abort()) : route.continue(),
  );
  await pressButton(page, 'Save');
  await findText(page, /^No connection/).waitFor();
  await page.unroute(contentUrl);
  await pressButton(page, 'Save');
  await expect(findText(page, 'Saved')).toBeVisible();
  expect((await classroom.owner.api.content.get(assignment)).attachments).toHaveLength(1);
});

test('a second save of the settings is accepted when the refresh after the first failed', async ({
  server,
  openDevice,
}) => {
  const { owner, workspaceId } = await createClassroom(server);
  const getCity = async () => (await owner.api.workspaces.getSettings({ workspaceId })).city;
  const settingsUrl = '**/api/**/settings';
  const page = await openWithoutSocket(openDevice, owner, `/w/${workspaceId}/settings`);
  await fillField(page, 'City', 'Nasik');
  await page.route(settingsUrl, async (route) =>
    (await getCity()) === 'Nasik' ? route.fulfill({ status: 429 }) : route.continue(),
  );
  await Promise.all([
    page.waitForResponse((response) => response.status() === 429),
    pressButton(page, 'Save'),
  ]);
  await page.unroute(settingsUrl);
  await fillField(page, 'City', 'Nashik');
  await pressButton(page, 'Save');
  await expect.poll(getCity).toBe('Nashik');
});

test('“Send again” does not revive an invitation that was cancelled elsewhere', async ({
  server,
  openDevice,
}) => {
  const { owner, workspaceId } = await createClassroom(server, { plan: 'growth' });
  const invitation = { workspaceId, email: 'tara@example.com', role: 'manager', batchIds: [] };
  const { id: invitationId } = await owner.api.team.invite(invitation);
  const page = await openWithoutSocket(openDevice, owner, `/w/${workspaceId}/team`);
  await findButton(page, /^More actions for tara/).click();
  await owner.api.team.cancelInvitation({ workspaceId, invitationId });
  await findText(page, 'Send again').click();
  await expect(findText(page, CHANGED_MESSAGE)).toBeVisible();
  expect((await owner.api.team.get({ workspaceId })).invitations).toEqual([]);
});
