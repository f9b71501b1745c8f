import { addRollStudent, createClassroom } from '@tuition/dev/testing';
import { range } from 'es-toolkit';
import { DESKTOP_VIEWPORT } from '../../dev/testing/chromium';
import { buildBatchPath, expect, findButton, findField, test } from '../support';
import { waitUntilIdle } from './auditScreen';

async function openRoll(server, openDevice, names) {
  const classroom = await createClassroom(server, { plan: 'growth', capacity: 100 });
  for (const name of names) await addRollStudent(classroom, { name });
  return openDevice(classroom.owner, `/w/${classroom.workspaceId}/students`, { viewport: DESKTOP_VIEWPORT });
}

for (const key of ['Enter', 'Space']) {
  test(`${key} presses a tab, a button, a radio button, a checkbox and a switch`, async ({
    server,
    openDevice,
  }) => {
    const classroom = await createClassroom(server);
    const page = await openDevice(classroom.owner, `${buildBatchPath(classroom)}/new-content`);

    async function expectKeyToCheck(role, name) {
      await page.getByRole(role, { name, checked: false }).press(key);
      await expect(page.getByRole(role, { name })).toBeChecked();
    }

    await expectKeyToCheck('radio', 'Practice set');
    await expectKeyToCheck('checkbox', 'Bulleted list');
    page.on('dialog', (dialog) => dialog.accept());
    await page.goto(buildBatchPath(classroom));
    await page.getByRole('tab', { name: 'Live' }).press(key);
    await findButton(page, 'Start').press(key);
    await expectKeyToCheck('switch', 'Data saver');
  });
}

test('the focus moves to an opened screen’s title, and returns on going back', async ({
  server,
  openDevice,
}) => {
  const page = await openRoll(server, openDevice, ['Kabir Rao']);
  await findButton(page, 'Kabir Rao').press('Enter');
  await expect(page.getByRole('heading', { name: 'Kabir Rao' })).toBeFocused();
  await findButton(page, 'Back').press('Enter');
  await expect(findButton(page, 'Kabir Rao')).toBeFocused();
});

test('the focus moves to the title of a tab that the side bar opens', async ({ server, openDevice }) => {
  const page = await openRoll(server, openDevice, []);
  // The first screen takes the focus when it loads, which must not happen during the key press.
  await expect(page.getByText('Your roll is empty')).toBeVisible();
  for (const name of ['Batches', 'Students']) {
    await findButton(page.getByRole('navigation'), name).press('Enter');
    await expect(page.getByRole('heading', { name, level: 1 })).toBeFocused();
  }
});

test('a sheet takes the focus, and Escape returns it to the sheet’s button', async ({
  server,
  openDevice,
}) => {
  const classroom = await createClassroom(server);
  const page = await openDevice(classroom.owner, buildBatchPath(classroom));
  const menuButton = findButton(page, 'More actions for Class 10 Maths');
  await menuButton.press('Enter');
  await expect(findButton(page.getByRole('dialog'), 'Close')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(menuButton).toBeFocused();
});

test('Tab follows the order of a list whose rows are recycled', async ({ server, openDevice }) => {
  const names = range(10, 60).map((number) => `Student ${number}`);
  const page = await openRoll(server, openDevice, names);
  await findButton(page, names[0]).focus();
  for (const name of names.slice(1)) {
    await waitUntilIdle(page);
    await page.keyboard.press('Tab');
    await expect(findButton(page, name)).toBeFocused();
  }
});

test('a list on a wide screen is a table for screen readers', async ({ server, openDevice }) => {
  const page = await openRoll(server, openDevice, ['Kabir Rao']);
  await expect(page.getByRole('table')).toMatchAriaSnapshot(`
    - table:
      - row:
        - columnheader "Student"
      - row:
        - cell "Kabir Rao"
  `);
});

test('the rich-text editor is a text box with a name', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const page = await openDevice(classroom.owner, `${buildBatchPath(classroom)}/new-content`);
  await findField(page, 'Notes or instructions').pressSequentially('Solve');
  await expect(findField(page, 'Notes or instructions')).toHaveText('Solve');
});
