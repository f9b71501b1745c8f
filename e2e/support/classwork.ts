import { createNotebookPhoto, createWorksheetPdf } from '@tuition/dev/testing';
import { buildBatchPath, fillField, pickFiles, pressButton } from './actions';

export function buildContentPath(params) {
  return `${buildBatchPath(params)}/content/${params.contentId}`;
}

export function buildEvaluatePath(params) {
  return `${buildContentPath(params)}/submissions/${params.submissionId}`;
}

/** Starts and ends on a batch's Content section. */
export async function publishAssignmentWithPdf(page, title, maxMarks) {
  await pressButton(page, 'Add content');
  await fillField(page, 'Title', title);
  await pickFiles(page, 'Attach PDF', await createWorksheetPdf());
  await fillField(page, 'Maximum marks', String(maxMarks));
  await pressButton(page, 'Publish');
}

/** Starts on a student's content screen. */
export async function submitPhoto(page) {
  await pickFiles(page, 'Take photo', await createNotebookPhoto());
  await page.getByRole('button', { name: /^Remove/ }).waitFor();
  await pressButton(page, 'Submit');
}

/** Starts on the Evaluate screen. */
export async function saveMarks(page, marks) {
  await fillField(page, /^Marks/, String(marks));
  await pressButton(page, /^Save (marks|and next)$/);
}
