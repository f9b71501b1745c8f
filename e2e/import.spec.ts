import { fileURLToPath } from 'node:url';
import { createClassroom, createInstitute } from '@tuition/dev/testing';
import {
  captureScreen,
  expect,
  fillField,
  findButton,
  findText,
  openTab,
  pickFiles,
  pressButton,
  test,
} from './support';

function chooseSample(page, name) {
  return pickFiles(
    page,
    'Choose Excel or CSV file',
    fileURLToPath(new URL(`../samples/${name}`, import.meta.url)),
  );
}

test('a tutor imports a workbook, and importing the roll again adds nothing', async ({
  server,
  openDevice,
}) => {
  const { owner, workspaceId } = await createInstitute(server);
  const page = await openDevice(owner, `/w/${workspaceId}/students`);
  await expect(findText(page, 'Your roll is empty')).toBeVisible();
  await captureScreen(page, 'roll-empty');
  await pressButton(page, 'Import from a sheet');
  await captureScreen(page, 'import-source');
  await chooseSample(page, 'roll-as-typed.xlsx');
  await expect(findText(page, '₹1,29,200')).toBeVisible();
  await captureScreen(page, 'import-preview');
  await openTab(page, 'Columns');
  await expect(findText(page, 'Never stored')).toBeVisible();
  await captureScreen(page, 'import-columns');
  await pressButton(page, 'Import 4 students');
  await expect(findText(page, '4 students imported')).toBeVisible();
  await captureScreen(page, 'import-result');
  await pressButton(page, 'See students');
  await expect(findText(page, 'श्रद्धा त्रिपाठी')).toBeVisible();
  await captureScreen(page, 'roll');

  await pressButton(page, 'Import students');
  await chooseSample(page, 'roll-clean.csv');
  await expect(findButton(page, 'Nothing new to import')).toBeDisabled();
});

test('the preview names the row and cause of each problem', async ({ server, openDevice }) => {
  const { owner, workspaceId } = await createInstitute(server);
  const page = await openDevice(owner, `/w/${workspaceId}/import`);
  await chooseSample(page, 'roll-with-errors.csv');
  await expect(findText(page, /^Row \d/)).toHaveText([
    'Row 2 · Kabir Rao',
    'Row 3 · Meera Iyer',
    'Row 4',
    'Row 5 · Zoya Khan',
  ]);
  await expect(findText(page, 'There is no such date as “31/02/2026”.')).toBeVisible();
  await captureScreen(page, 'import-problems');
});

test('a tutor pastes cells and corrects a column', async ({ server, openDevice }) => {
  const { owner, workspaceId, batchId } = await createClassroom(server);
  const page = await openDevice(owner, `/w/${workspaceId}/import?batchId=${batchId}`);
  await fillField(page, 'Or paste cells from a sheet', 'Name\tHome\nKabir Rao\t9000000205');
  await pressButton(page, 'Preview pasted cells');
  await openTab(page, 'Columns');
  await pressButton(page, /^Home 9000000205/);
  await pressButton(page.getByRole('dialog'), 'Guardian’s phone');
  await openTab(page, 'Preview');
  await expect(findText(page, '90000 00205')).toBeVisible();
  await pressButton(page, 'Import 1 student');
  await expect(findText(page, '1 student imported')).toBeVisible();
  const { items } = await owner.api.students.list({ workspaceId });
  expect(items).toMatchObject([{ contact: { guardianPhone: '+919000000205' }, enrolments: [{ batchId }] }]);
});

test('the owner downloads the workspace', async ({ server, openDevice }) => {
  const { owner, workspaceId } = await createClassroom(server);
  const page = await openDevice(owner, `/w/${workspaceId}/export`);
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Download zip')]);
  expect(download.suggestedFilename()).toMatch(/^Sunrise Classes .*\.zip$/);
  expect(await download.failure()).toBeNull();
  await captureScreen(page, 'workspace-export');
});
