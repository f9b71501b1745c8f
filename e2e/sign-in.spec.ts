import { createInstitute } from '@tuition/dev/testing';
import {
  expect,
  fillField,
  findButton,
  findField,
  findText,
  openTab,
  pressButton,
  signInWithEmail,
  test,
} from './support';

test('acceptance check 1: a new tutor reaches a Basic dashboard with zero batches', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice();
  await signInWithEmail(page, server, 'new@example.com');
  await fillField(page, 'Your name', 'Asha Verma');
  await pressButton(page, /I teach/);
  await fillField(page, 'Tuition or institute name', 'Sunrise Classes');
  await fillField(page, 'City', 'Pune');
  await pressButton(page, 'Create workspace');
  await expect(findText(page, 'Basic plan')).toBeVisible();
  await expect(findButton(page, 'Batches 0')).toBeVisible();
});

test('an unreachable server shows "Sign-in unavailable, retry" and keeps the address', async ({
  openDevice,
}) => {
  const page = await openDevice();
  await page.route('**/api/**', (route) => route.abort());
  await fillField(page, 'Email address', 'asha@example.com');
  await pressButton(page, 'Send code');
  await expect(findText(page, 'Sign-in unavailable, retry')).toBeVisible();
  await expect(findField(page, 'Email address')).toHaveValue('asha@example.com');
});

test('a valid session outlasts an unreachable server', async ({ server, openDevice }) => {
  const page = await openDevice((await createInstitute(server)).owner, '/healthz');
  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/');
  await expect(findText(page, 'Sign-in unavailable, retry')).toBeVisible();
  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await expect(findText(page, 'Basic plan')).toBeVisible();
});

test('signing out revokes the session, and the next account starts afresh', async ({
  server,
  openDevice,
}) => {
  const { owner } = await createInstitute(server);
  const page = await openDevice(owner);
  await openTab(page, 'More');
  await pressButton(page, 'Sign out');
  await signInWithEmail(page, server, 'next@example.com');
  await expect(findButton(page, /I study/)).toBeVisible();
  await expect(owner.api.account.get()).rejects.toMatchObject({ status: 401 });
});
