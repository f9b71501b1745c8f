import { readdirSync, readFileSync } from 'node:fs';
import { addRollStudent, createClassroom, createLinkToken } from '@tuition/dev/testing';
import { groupBy } from 'es-toolkit';
import { listScreenVisits } from '../../dev/demo/screenVisits';
import { navigateInApp } from '../../dev/testing/navigateInApp';
import { expect, fillField, findButton, findField, pickFiles, pressButton, test } from '../support';
import { auditScreen, PHONE_AUDITS, waitUntilIdle } from './auditScreen';

const FEATURES_DIRECTORY = new URL('../../app/src/features/', import.meta.url);
const AUDIT_TIMEOUT_MS = 1_200_000;

/** By screen, the names of the buttons that open a sheet. */
const SHEET_BUTTONS = {
  Batch: [/^More actions for/],
  EditBatch: [/^Starts?\b.*:/],
  NewContent: [/^Due.*:/],
  Timetable: ['Add extra class', /Class 10 Maths/],
  Fees: ['Export for the accountant'],
  'studentPageSections/fees': [/^Add .*charge/],
  'staffTabs/Files': [/^Free/],
  StudentContent: [/^Open/],
  StudentExam: ['All questions'],
  Holidays: ['Add holiday'],
  'batchSections/fees': [/Kabir Rao/],
};

/** The feature registry imports React Native, which Node cannot load, so the names are read from its source. */
function listDeclaredScreens(): string[] {
  return readdirSync(FEATURES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('feature.ts'))
    .map((path) => readFileSync(new URL(path, FEATURES_DIRECTORY), 'utf8'))
    .flatMap((source) => source.match(/interface ScreenParams \{.*?\n {2}\}/s) ?? [])
    .flatMap((declaration) => declaration.match(/(?<=^ {4})\w+(?=:)/gm));
}

/** Identifies what the page shows by its path and its selected tabs. */
async function getViewKey(page): Promise<string> {
  const tabNames = await page.getByRole('tab', { selected: true }).allInnerTexts();
  return [new URL(page.url()).pathname, ...tabNames].join(' ');
}

async function openScreen(page, path): Promise<void> {
  await navigateInApp(page, path);
  await waitUntilIdle(page);
  await expect(page).toHaveURL(path);
  await expect(findButton(page, 'Retry'), `${path} failed to load`).toBeHidden();
}

async function auditUnlessSeen(page, name, seenViewKeys): Promise<void> {
  const viewKey = await getViewKey(page);
  if (!seenViewKeys.has(viewKey)) await auditScreen(page, name);
  seenViewKeys.add(viewKey);
}

/** Audits every tab that the screen offers, so a new section is covered without being listed. */
async function auditTabs(page, name, seenViewKeys = new Set()): Promise<void> {
  const tabs = page.locator('[role="tablist"]:not([aria-label="Main menu"])').getByRole('tab');
  await auditUnlessSeen(page, name, seenViewKeys);
  for (const tab of await tabs.all()) {
    await tab.click();
    await expect(tab).toHaveAttribute('aria-selected', 'true');
    await auditUnlessSeen(page, `${name} > ${await tab.innerText()}`, seenViewKeys);
  }
}

async function auditSheets(page, name): Promise<void> {
  for (const buttonName of SHEET_BUTTONS[name] ?? []) {
    await findButton(page, buttonName).first().click();
    const sheet = page.getByRole('dialog');
    await auditScreen(page, `${name} sheet ${await sheet.getAttribute('aria-label')}`, PHONE_AUDITS);
    await page.keyboard.press('Escape');
    await expect(sheet).toBeHidden();
  }
}

async function auditVisits(page, visits): Promise<void> {
  const seenViewKeys = new Set();
  const tabVisitCount = visits.filter(({ name }) => name.includes('Tabs/')).length;
  await page.getByRole('heading', { level: 1 }).waitFor();
  await waitUntilIdle(page);
  for (const { name, path } of visits.filter((visit) => visit.name.match(process.env.SCREENS ?? ''))) {
    await openScreen(page, path);
    if (name.includes('Tabs/'))
      await expect(page.getByRole('tablist', { name: 'Main menu' }).getByRole('tab')).toHaveCount(
        tabVisitCount,
      );
    await auditSheets(page, name);
    // A section has been audited as a tab of its screen.
    if (!name.includes('Sections/')) await auditTabs(page, name, seenViewKeys);
  }
}

test('every screen, tab, section and main sheet is accessible', async ({ server, openDevice }) => {
  test.setTimeout(AUDIT_TIMEOUT_MS);
  const visits = await listScreenVisits(await server.loadDemoData());
  const visitedScreens = visits.map(({ name }) => name).filter((name) => !name.includes('/'));
  expect
    .soft(visitedScreens.toSorted(), 'screens in screenVisits.ts')
    .toEqual(listDeclaredScreens().toSorted());

  await Promise.all(
    Object.values(groupBy(visits, ({ user }) => user.userId)).map(async (userVisits) =>
      auditVisits(await openDevice(userVisits[0].user), userVisits),
    ),
  );
});

test('the signed-out screens are accessible', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const page = await openDevice();
  await fillField(page, 'Email address', 'asha@example.com');
  await auditScreen(page, 'Sign in');
  await pressButton(page, 'Send code');
  await findField(page, '6-digit code').waitFor();
  await pressButton(page, 'Sign in');
  await auditScreen(page, 'Sign-in code with an error');

  await page.goto('/delete-account');
  await findField(page, 'Email address').waitFor();
  await auditScreen(page, 'Sign in to delete');

  await page.goto(`/connect/${await createLinkToken(classroom, await addRollStudent(classroom))}`);
  await page.getByText('Kabir Rao').first().waitFor();
  await auditScreen(page, 'Sign in by link');
});

test('the preview of an import is accessible', async ({ server, openDevice }) => {
  const { owner, workspaceId, batchId } = await createClassroom(server);
  const page = await openDevice(owner, `/w/${workspaceId}/import?batchId=${batchId}`);
  const buffer = Buffer.from('Name,Phone\nKabir Rao,9000000001\nMeera Iyer,12\n');
  await pickFiles(page, /^Choose/, { name: 'students.csv', mimeType: 'text/csv', buffer });
  await page.getByRole('tab').first().waitFor();
  await auditTabs(page, 'Import preview');
});

test('the payment page and the parents’ page are accessible', async ({ server, openDevice }) => {
  const { owner, workspaceId, maths } = await server.loadDemoData();
  const { params } = maths.students[2];
  await owner.api.paymentLinks.saveSettings({ workspaceId, method: 'upi', upiId: 'sunrise@okbank' });
  const urlsByName = {
    'Payment page': (await owner.api.paymentLinks.create(params)).url,
    'Parents page': (await owner.api.parents.createLink(params)).url,
    'Parents page before consent': (await owner.api.parents.createLink(maths.students[4].params)).url,
  };
  for (const [name, url] of Object.entries(urlsByName))
    await auditScreen(await openDevice(undefined, url), name);
});
