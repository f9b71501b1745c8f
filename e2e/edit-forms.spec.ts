import { createAssignment, createClassroom } from '@tuition/dev/testing';
import { buildBatchPath, expect, fillField, findField, findText, pressButton, test } from './support';
import { readPersistedCache } from './support/deviceStorage';

async function changeBatchFee({ owner, params }, feeMonthlyInr) {
  await owner.api.batches.update({ ...(await owner.api.batches.get(params)), ...params, feeMonthlyInr });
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
  await changeBatchFee(classroom, 1750);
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
  await changeBatchFee(classroom, 1750);
  await expect(findField(page, /^Monthly fee/)).toHaveValue('1750');
  await pressButton(page, 'Back');
  await expect(findText(page, 'Leave without saving?')).toBeVisible();
});
