import {
  addActiveStudent,
  addBatch,
  addMember,
  createClassroom,
  createInstitute,
} from '@tuition/dev/testing';
import {
  captureScreen,
  chooseOption,
  expect,
  fillField,
  findButton,
  findText,
  openTab,
  pressButton,
  signInWithEmail,
  test,
} from './support';

test('an invited teacher joins, becomes a manager and is removed', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server, { plan: 'growth' });
  await Promise.all([addBatch(classroom, { subject: 'Science' }), addActiveStudent(classroom)]);
  const owner = await openDevice(classroom.owner);
  await openTab(owner, 'More');
  await captureScreen(owner, 'more');
  await pressButton(owner, 'Team');
  await captureScreen(owner, 'team-empty');
  await pressButton(owner, 'Invite someone');
  await fillField(owner, 'Email address', 'tara@example.com');
  await owner.getByRole('checkbox', { name: 'Class 10 Maths' }).click();
  await captureScreen(owner, 'team-invite');
  await pressButton(owner, 'Send invitation');
  await expect(findText(owner, '1 of 3')).toBeVisible();
  await captureScreen(owner, 'team');

  const [invitationUrl] = server.mailCatcher.mails.at(-1).text.match(/http\S+/);
  const member = await openDevice(undefined, invitationUrl);
  await signInWithEmail(member, server, 'tara@example.com');
  await fillField(member, 'Your name', 'Tara Nair');
  await captureScreen(member, 'team-invitation');
  await pressButton(member, 'Join the team');
  await expect(findButton(member, 'Batches 1')).toBeVisible();
  await expect(findText(member, 'Fee dues')).toBeHidden();

  await pressButton(owner, /Tara Nair/);
  await captureScreen(owner, 'team-member');
  await chooseOption(owner, 'Manager');
  await pressButton(owner, 'Save');
  await expect(findText(member, 'Fee dues')).toBeVisible();

  await pressButton(owner, /Tara Nair/);
  await pressButton(owner, 'Remove from team');
  await pressButton(owner, 'Remove');
  await expect(findText(member, 'You do not have access to this.')).toBeVisible();

  await owner.goto(`/w/${classroom.workspaceId}/activity`);
  await expect(findText(owner, 'Tara Nair was removed from the team')).toBeVisible();
  await captureScreen(owner, 'activity');
});

test('a teacher who owns another workspace switches, and the menu follows the role', async ({
  server,
  openDevice,
}) => {
  const institute = await createInstitute(server, { plan: 'growth' });
  const teacher = await addMember(institute, 'teacher');
  await teacher.api.workspaces.create({ name: 'Nair Tutorials', city: 'Kochi' });
  const page = await openDevice(teacher, `/w/${institute.workspaceId}/more`);
  await expect(findButton(page, 'Leave this workspace')).toBeVisible();
  for (const ownerItem of ['Team', 'Plan', 'Activity log', 'Workspace settings'])
    await expect(findButton(page, ownerItem)).toBeHidden();
  await pressButton(page, /Nair Tutorials/);
  await openTab(page, 'More');
  await expect(findButton(page, 'Plan')).toBeVisible();
});

test('an owner hands the workspace over and leaves it', async ({ server, openDevice }) => {
  const institute = await createInstitute(server, { plan: 'growth' });
  const successor = await addMember(institute, 'manager');
  const page = await openDevice(institute.owner, `/w/${institute.workspaceId}/settings`);
  await pressButton(page, /Transfer ownership/);
  await pressButton(page, /Manoj Kulkarni/);
  await captureScreen(page, 'team-transfer');
  await pressButton(page, 'Make owner');
  await openTab(page, 'More');
  await pressButton(page, 'Leave this workspace');
  await pressButton(page, 'Leave workspace');
  await expect(findButton(page, /I teach/)).toBeVisible();
  expect((await successor.api.account.get()).memberships).toMatchObject([{ role: 'owner' }]);
});
