import { findSignInCode } from '@tuition/dev/testing';
import { differenceInCalendarMonths, format, parse, parseISO } from 'date-fns';

/** Screens below the current one stay in the document, so text is looked up among visible elements only. */
export function findText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function findButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function findField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

export function pressButton(page, name) {
  return findButton(page, name).click();
}

export function fillField(page, name, value) {
  return findField(page, name).fill(value);
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function chooseOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export async function pickFiles(page, buttonName, files) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, buttonName)]);
  await fileChooser.setFiles(files);
}

/** `date` is `YYYY-MM-DD`. */
export async function pickDate(page, label, date) {
  await page.getByRole('button', { name: `${label}:` }).click();
  const calendar = page.getByRole('dialog', { name: label, exact: true });
  const shownMonth = parse(
    await calendar.getByText(/^[A-Z][a-z]+ \d{4}$/).innerText(),
    'MMMM yyyy',
    new Date(),
  );
  const monthOffset = differenceInCalendarMonths(parseISO(date), shownMonth);
  for (let step = 0; step < Math.abs(monthOffset); step++) {
    await pressButton(calendar, monthOffset < 0 ? 'Previous month' : 'Next month');
  }
  await pressButton(calendar, format(parseISO(date), 'd MMM yyyy'));
}

export async function signInWithEmail(page, server, email) {
  await fillField(page, 'Email address', email);
  await pressButton(page, 'Send code');
  await findField(page, '6-digit code').waitFor();
  await fillField(page, '6-digit code', findSignInCode(server.mailCatcher, email));
  await pressButton(page, 'Sign in');
}

export function buildBatchPath({ workspaceId, batchId }) {
  return `/w/${workspaceId}/batches/${batchId}`;
}

export function buildStudentBatchPath({ params }) {
  return `/s/${params.workspaceId}/${params.studentId}/batches/${params.batchId}`;
}
