import { DAY_MS, MINUTE_MS } from '@tuition/core/common';
import { addActiveStudent, createClassroom, createWorksheetPdf } from '@tuition/dev/testing';
import { createExam, RIGHT_ANSWERS, sitExam } from '../dev/support/exams';
import { shiftDate } from '../dev/testing/shiftDate';
import {
  buildBatchPath,
  buildStudentBatchPath,
  captureScreen,
  chooseOption,
  expect,
  fillField,
  findButton,
  findField,
  findText,
  openTab,
  pickFiles,
  pressButton,
  test,
} from './support';

async function createClass(server) {
  const classroom = await createClassroom(server);
  return { classroom, student: await addActiveStudent(classroom) };
}

async function confirmButton(page, name) {
  await pressButton(page, name);
  await pressButton(page.getByRole('dialog'), name);
}

test('a tutor uploads typed questions, a student sits them, and the release shows the result', async ({
  server,
  openDevice,
}) => {
  const { classroom, student } = await createClass(server);
  const tutorPage = await openDevice(classroom.owner, `${buildBatchPath(classroom)}/new-content`);
  await pressButton(tutorPage, 'Set questions');
  await pressButton(tutorPage, 'Paste questions');
  await pickFiles(tutorPage, 'Choose a text file', 'samples/questions-as-typed.txt');
  await fillField(tutorPage, 'Chapter', 'Units');
  await captureScreen(tutorPage, 'exams-paste');
  await pressButton(tutorPage, 'Preview');
  await expect(tutorPage.getByText('Line 26: this question has no answer')).toBeVisible();
  await captureScreen(tutorPage, 'exams-preview');
  await pressButton(tutorPage, 'Add 4 questions');
  await fillField(tutorPage, 'Title', 'Weekly Test 3');
  await captureScreen(tutorPage, 'exams-new');
  await pressButton(tutorPage, 'Publish');
  await expect(findText(tutorPage, 'Nobody has started yet')).toBeVisible();
  await captureScreen(tutorPage, 'exams-results-empty');

  const page = await openDevice(student);
  await page.getByRole('button', { name: /^Weekly Test 3/ }).click();
  await expect(findButton(page, 'Start test')).toBeEnabled();
  await captureScreen(page, 'exams-introduction');
  await pressButton(page, 'Start test');
  await page.getByRole('radio', { name: '9 m' }).click();
  await page.getByRole('checkbox', { name: 'Mark for review' }).click();
  await captureScreen(page, 'exams-sitting');
  await pressButton(page, 'All questions');
  await expect(findButton(page, 'Question 1: Answered, For review')).toBeVisible();
  await captureScreen(page, 'exams-palette');
  await pressButton(page, 'Question 3: Not answered');
  await page.getByRole('radio', { name: 'जूल' }).click();
  await pressButton(page, 'Next');
  await fillField(page, 'Your answer', '46');
  await confirmButton(page, 'Submit');
  await expect(page.getByText('Your result will appear here')).toBeVisible();

  await confirmButton(tutorPage, 'Release results');
  await expect(findText(page, 'Chapters to revise')).toBeVisible();
  await expect(findText(page, '7 / 16').first()).toBeVisible();
  await captureScreen(page, 'exams-result');
  await pressButton(page, 'Solutions');
  await pressButton(page, 'All questions');
  await pressButton(page, 'Question 3: Wrong');
  await expect(findText(page, '1 N = 1 kg m/s²')).toBeVisible();
  await captureScreen(page, 'exams-solution');
});

test('killed offline at minute 10 of 30 and reopened at 12 with a wrong clock, a test has 18 minutes and every answer', async ({
  server,
  openDevice,
}) => {
  const { classroom, student } = await createClass(server);
  const params = { ...(await createExam(classroom)), ...student.params };
  const path = `${buildStudentBatchPath(student)}/content/${params.contentId}`;
  const killedPage = await openDevice(student, path);
  const context = killedPage.context();
  await pressButton(killedPage, 'Start test');
  await killedPage.getByRole('radio', { name: 'newton' }).click();
  await context.setOffline(true);
  await pressButton(killedPage, 'Next');
  await killedPage.getByRole('checkbox', { name: 'Velocity' }).click();
  await expect(findText(killedPage, 'Waiting to send')).toBeVisible();
  await pressButton(killedPage, 'All questions');
  await killedPage.close();

  const getAttempt = async () => (await student.api.exams.getForStudent(params)).attempt;
  server.clock.setTime(new Date(Date.parse((await getAttempt()).endsAt) - 18 * MINUTE_MS));
  await context.setOffline(false);
  const page = await context.newPage();
  await page.addInitScript(shiftDate, -DAY_MS);
  await page.goto(path);
  await expect(page.getByRole('timer')).toHaveText(/18:00|17:\d\d/);
  await expect(findText(page, 'Answered: 2/3')).toBeVisible();
  await expect.poll(getAttempt).toMatchObject({ answers: { 0: { value: 'B' }, 1: { value: 'A' } } });
});

test('a bubble sheet answer that arrives after the end counts once the tutor accepts it', async ({
  server,
  openDevice,
}) => {
  const { classroom, student } = await createClass(server);
  const tutorPage = await openDevice(classroom.owner, `${buildBatchPath(classroom)}/new-test`);
  await fillField(tutorPage, 'Title', 'NEET mock');
  await chooseOption(tutorPage, 'A PDF paper');
  await pickFiles(tutorPage, 'Attach PDF', await createWorksheetPdf());
  await fillField(tutorPage, 'Answer key', '1. B 2. C 3. A 4. D 5. 12.5');
  await expect(tutorPage.getByText('5 questions')).toBeVisible();
  await captureScreen(tutorPage, 'exams-new-pdf');
  await pressButton(tutorPage, 'Publish');

  const page = await openDevice(student);
  await page.getByRole('button', { name: /^NEET mock/ }).click();
  await pressButton(page, 'Start test');
  await Promise.all([page.waitForResponse('**/answers'), chooseOption(page, 'Question 1, option B')]);
  await expect(page.getByRole('img', { name: /^1\. \S/ })).toBeVisible();
  await captureScreen(page, 'exams-bubble-sheet');
  await page.context().setOffline(true);
  await chooseOption(page, 'Question 2, option C');
  await expect(findText(page, 'Waiting to send')).toBeVisible();
  server.clock.advanceTime(60 * MINUTE_MS);
  await page.context().setOffline(false);
  await expect(page.getByText('Some answers arrived after the end')).toBeVisible();

  await expect(tutorPage.getByText('1 answer arrived late')).toBeVisible();
  await captureScreen(tutorPage, 'exams-late');
  await pressButton(tutorPage, 'Accept');
  await expect(findText(tutorPage, '8 / 20')).toBeVisible();
});

test('correcting a key marks everyone again', async ({ server, openDevice }) => {
  const { classroom, student } = await createClass(server);
  const params = await createExam(classroom);
  await sitExam(student, params, ['A', 'AC', '']);
  await sitExam(await addActiveStudent(classroom, 'Zoya Khan'), params, RIGHT_ANSWERS);
  await classroom.owner.api.exams.release(params);
  const page = await openDevice(classroom.owner, `${buildBatchPath(params)}/content/${params.contentId}`);
  await openTab(page, 'Questions');
  await captureScreen(page, 'exams-hit-rates');
  await pressButton(page, 'Change key of question 1');
  await fillField(page, 'Right answer', 'A');
  await captureScreen(page, 'exams-correct-key');
  await pressButton(page, 'Save and mark again');
  await openTab(page, 'Results');
  await expect(findText(page, '8 / 12')).toBeVisible();
  await expect(findText(page, '7 / 12')).toBeVisible();
  await captureScreen(page, 'exams-results');
});

test('a question from the editor goes into a practice set, which shows its solution after the answer', async ({
  server,
  openDevice,
}) => {
  const { classroom, student } = await createClass(server);
  const tutorPage = await openDevice(classroom.owner, `/w/${classroom.workspaceId}/questions`);
  await expect(findText(tutorPage, 'No questions here')).toBeVisible();
  await captureScreen(tutorPage, 'exams-bank-empty');
  await pressButton(tutorPage, 'Write a question');
  await fillField(tutorPage, 'Question', 'Solve $2x + 6 = 0$');
  await captureScreen(tutorPage, 'exams-editor');
  await chooseOption(tutorPage, 'Numerical');
  await fillField(tutorPage, 'Right answer', '-3');
  await fillField(tutorPage, 'Solution', 'Subtract 6, then halve.');
  await pressButton(tutorPage, 'Save');
  await expect(tutorPage.getByRole('button', { name: 'Solve' })).toBeVisible();
  await tutorPage.goto(`${buildBatchPath(classroom)}/new-test`);
  await chooseOption(tutorPage, 'Practice set');
  await fillField(tutorPage, 'Title', 'DPP 1');
  await pressButton(tutorPage, 'Pick from the bank');
  await tutorPage.getByRole('checkbox', { name: 'Solve' }).click();
  await captureScreen(tutorPage, 'exams-bank-picker');
  await pressButton(tutorPage, 'Done');
  await pressButton(tutorPage, 'Publish');

  const page = await openDevice(student);
  await page.getByRole('button', { name: /^DPP 1/ }).click();
  await pressButton(page, 'Start practice');
  await fillField(page, 'Your answer', '3');
  await pressButton(page, 'Change sign');
  await expect(findField(page, 'Your answer')).toHaveValue('-3');
  await pressButton(page, 'Check answer');
  await expect(findText(page, 'Subtract 6, then halve.')).toBeVisible();
  await expect(findText(page, '+4')).toBeVisible();
  await captureScreen(page, 'exams-practice');
});
