import { DAY_MS } from '@tuition/core/common';
import { addActiveStudent, addBatch, createClassroom, createInstitute } from '@tuition/dev/testing';
import { playStrugglingStudent } from '../dev/support/strugglingStudent';
import { captureScreen, expect, findButton, findText, pressButton, test } from './support';
import { readPersistedCache } from './support/deviceStorage';

test('an owner goes from a locked feature to Growth, and then to Enterprise', async ({
  server,
  openDevice,
}) => {
  const classroom = await createClassroom(server);
  await Promise.all([addBatch(classroom), addBatch(classroom), addActiveStudent(classroom)]);
  const page = await openDevice(classroom.owner, `/w/${classroom.workspaceId}/analytics`);
  await findButton(page, 'See plans').waitFor();
  await captureScreen(page, 'analytics-locked');
  await pressButton(page, 'See plans');
  await expect(findText(page, '3 of 3')).toBeVisible();
  await expect(findText(page, '₹499 a month')).toBeVisible();
  await captureScreen(page, 'plan-basic');

  await pressButton(page, 'Upgrade to Growth');
  await expect(findText(page, '3 of 20')).toBeVisible();
  await pressButton(page, 'Upgrade to Enterprise');
  await expect(findText(page, 'priority@tuition.example')).toBeVisible();
  await page
    .getByRole('table', { name: 'Compare plans' })
    .getByText('Priority support')
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'plan-enterprise');

  await pressButton(page, 'Back');
  await expect(findText(page, 'Nobody is falling behind.')).toBeVisible();
  await captureScreen(page, 'analytics-empty');
});

async function buyWithoutReachingServer(server, openDevice) {
  const { owner, workspaceId } = await createInstitute(server);
  const page = await openDevice(owner, `/w/${workspaceId}/plan`);
  // The request is never answered.
  await page.route('**/plan/purchases', () => {}, { times: 1 });
  await Promise.all([page.waitForRequest('**/plan/purchases'), pressButton(page, 'Upgrade to Growth')]);
  expect((await owner.api.account.get()).memberships).toMatchObject([{ plan: 'basic' }]);
  return page;
}

test('a purchase made just before the app was killed is granted on the next start', async ({
  server,
  openDevice,
}) => {
  const page = await buyWithoutReachingServer(server, openDevice);
  await page.goto('/');
  await expect(findText(page, 'Growth plan')).toBeVisible();
});

test('"Restore purchase" grants a purchase that never reached the server', async ({ server, openDevice }) => {
  const page = await buyWithoutReachingServer(server, openDevice);
  await pressButton(page, 'Restore purchase');
  await expect(findText(page, '0 of 20')).toBeVisible();
});

test('without the server, the app keeps the last known plan', async ({ server, openDevice }) => {
  const { owner, workspaceId } = await createInstitute(server, { plan: 'growth' });
  const page = await openDevice(owner, `/w/${workspaceId}/plan`);
  await expect(findText(page, '0 of 500')).toBeVisible();
  await expect.poll(() => readPersistedCache(page)).toContain('videoMinutes');
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(findText(page, '0 of 500')).toBeVisible();
});

test('analytics show the growth, the rates and who is falling behind', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server, { plan: 'growth' });
  const science = await addBatch(classroom, { subject: 'Science' });
  for (const name of ['Zoya Khan', 'Ishan Bose']) {
    await addActiveStudent(science, name);
    await server.runJob('sample-student-counts');
    server.clock.advanceTime(31 * DAY_MS);
  }
  await playStrugglingStudent(classroom, server.clock);

  const page = await openDevice(classroom.owner, `/w/${classroom.workspaceId}/analytics`);
  await expect(findButton(page, /Active students 4$/)).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Work submitted' })).toHaveAttribute(
    'aria-valuenow',
    '50',
  );
  await captureScreen(page, 'analytics');
  await pressButton(page, /Kabir Rao.*Attendance 25%.*Missed work: 2.*Marks 25%/);
  await expect(page.getByRole('heading', { name: 'Kabir Rao' })).toBeVisible();
});
