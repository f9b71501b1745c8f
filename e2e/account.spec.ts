import { readFile } from 'node:fs/promises';
import {
  addActiveStudent,
  createClassroom,
  createInstitute,
  createNotebookPhoto,
  findSignInCode,
  signInUser,
} from '@tuition/dev/testing';
import { addRollStudent } from '../dev/support/roll';
import { createSampleLogo } from '../dev/support/sampleLogo';
import {
  captureScreen,
  expect,
  fillField,
  findButton,
  findField,
  findText,
  openTab,
  pickFiles,
  pressButton,
  signInWithEmail,
  test,
} from './support';

test('a student edits their profile, downloads their data and signs out everywhere', async ({
  server,
  openDevice,
}) => {
  const student = await addActiveStudent(await createClassroom(server));
  const borrowedPhone = await openDevice(await signInUser(server, student.name, student.email));
  const page = await openDevice(student);
  await openTab(page, 'More');
  await pressButton(page, /Aarav Mehta Profile/);
  await pickFiles(page, 'Take photo', await createNotebookPhoto());
  await expect(findButton(page, 'Remove')).toBeVisible();
  await fillField(page, /^Phone number/, '12345');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toBeVisible();
  await fillField(page, /^Phone number/, '90000 00101');
  await pressButton(page, 'Save');
  await expect(findText(page, 'Saved')).toBeVisible();
  await captureScreen(page, 'profile');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, /Download my data/),
  ]);
  expect(JSON.parse(await readFile(await download.path(), 'utf8')).profile.phone).toBe('+919000000101');

  await pressButton(page, /Sign out everywhere/);
  await pressButton(page, 'Sign out everywhere');
  await expect(findButton(page, 'Send code')).toBeVisible();
  await expect(findButton(borrowedPhone, 'Send code')).toBeVisible();
});

test('an owner deletes the workspace and then the account, from the public address', async ({
  server,
  openDevice,
}) => {
  const { owner } = await createInstitute(server, { ownerEmail: 'asha@example.com' });
  const page = await openDevice(undefined, '/delete-account');
  await expect(findText(page, 'Erased within 30 days')).toBeVisible();
  await captureScreen(page, 'delete-account-public');
  await signInWithEmail(page, server, owner.email);
  await expect(findButton(page, 'Delete my account')).toBeDisabled();
  await captureScreen(page, 'delete-account');

  await pressButton(page, /Sunrise Classes/);
  await pressButton(page, /Delete workspace/);
  await fillField(page, /^Type the workspace/, 'Sunrise Classes');
  await captureScreen(page, 'delete-workspace');
  await pressButton(page, 'Delete for good');

  await pressButton(page, 'Profile');
  await pressButton(page, 'Delete my account');
  await findText(page, 'Erased within 30 days').waitFor();
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');
  await expect(findButton(page, 'Send code')).toBeVisible();
  await expect(owner.api.account.get()).rejects.toMatchObject({ status: 401 });
});

test('a tutor signs in with Google, creates a workspace with a logo and changes its settings', async ({
  openDevice,
}) => {
  const page = await openDevice();
  await pressButton(page, 'Continue with Google');
  await pressButton(page, /Neha Kapoor/);
  await expect(findField(page, 'Your name')).toHaveValue('Neha Kapoor');
  await pressButton(page, /I teach/);
  await fillField(page, 'Tuition or institute name', 'Kapoor Classes');
  await fillField(page, 'City', 'Delhi');
  await pickFiles(page, 'Choose picture', await createSampleLogo());
  await findButton(page, 'Remove').waitFor();
  await captureScreen(page, 'create-workspace');
  await pressButton(page, 'Create workspace');
  await expect(page.locator('img[src*="/logo/"]')).toHaveJSProperty('naturalWidth', 256);
  await captureScreen(page, 'home-logo');

  await openTab(page, 'More');
  await pressButton(page, 'Workspace settings');
  await fillField(page, 'City', 'Dubai');
  await pressButton(page, /^Time zone/);
  await pressButton(page, 'UAE and Oman');
  await pressButton(page, 'Save');
  await findText(page, 'Saved').waitFor();
  await page.reload();
  await expect(findButton(page, /^Time zone: UAE and Oman/)).toBeVisible();
  await captureScreen(page, 'workspace-settings');
});

test('a Google account with an outside address is asked for the emailed code', async ({
  server,
  openDevice,
}) => {
  await createInstitute(server, { ownerEmail: 'vikram@sethi.example' });
  const page = await openDevice();
  await pressButton(page, 'Continue with Google');
  await pressButton(page, /Vikram Sethi/);
  await findField(page, '6-digit code').waitFor();
  await fillField(page, '6-digit code', findSignInCode(server.mailCatcher, 'vikram@sethi.example'));
  await pressButton(page, 'Sign in');
  await expect(findText(page, 'Basic plan')).toBeVisible();
});

test('a child who signed in by a personal link is not offered what needs a full account', async ({
  server,
  openDevice,
}) => {
  const classroom = await createClassroom(server);
  const { url } = await classroom.owner.api.students.createLink(await addRollStudent(classroom));
  const page = await openDevice(undefined, url);
  await pressButton(page, 'Continue as Kabir Rao');
  await openTab(page, 'More');
  await expect(findText(page, 'Signed in with your tutor’s link')).toBeVisible();
  await expect(page.getByRole('button', { name: /Join a batch|Create workspace|Profile/ })).toHaveCount(0);
});
