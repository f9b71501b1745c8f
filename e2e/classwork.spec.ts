import { readFile } from 'node:fs/promises';
import {
  addActiveStudent,
  addBatch,
  createAssignment,
  createClassroom,
  createNotebookPhoto,
  getServerDate,
  listNotifications,
  recordPaperTest,
  submitPages,
} from '@tuition/dev/testing';
import { subDays } from 'date-fns';
import sharp from 'sharp';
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
  pickDate,
  pickFiles,
  pressButton,
  test,
} from './support';
import { buildContentPath, buildEvaluatePath, saveMarks, submitPhoto } from './support/classwork';

/** A portrait page that is stored on its side, as a phone's camera stores it. */
async function createSidewaysPhoto() {
  const photo = await createNotebookPhoto();
  const buffer = await sharp(photo.buffer).rotate(270).withMetadata({ orientation: 6 }).toBuffer();
  return { ...photo, name: 'sideways.jpg', buffer };
}

test('acceptance check 6: a photo submitted after the due date is late', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  await createAssignment(classroom, { dueAt: subDays(server.clock.now(), 1).toISOString() });
  const page = await openDevice(student);
  await pressButton(page, /Quadratics/);
  await submitPhoto(page);
  await expect(findText(page, 'Late')).toBeVisible();
});

test('acceptance check 7: 25 marks out of 20 shows an error and saves nothing', async ({
  server,
  openDevice,
}) => {
  const classroom = await createClassroom(server);
  const params = await submitPages(await addActiveStudent(classroom), await createAssignment(classroom));
  const page = await openDevice(classroom.owner, buildEvaluatePath(params));
  await saveMarks(page, 25);
  await expect(page.getByRole('alert')).toHaveText('Marks must be between 0 and 20');
  expect(await classroom.owner.api.submissions.get(params)).toMatchObject({
    status: 'submitted',
    marks: null,
  });
});

test('acceptance check 10: Evaluate shows no AI suggest button on the Basic plan', async ({
  server,
  openDevice,
}) => {
  const classroom = await createClassroom(server);
  const params = await submitPages(await addActiveStudent(classroom), await createAssignment(classroom));
  const page = await openDevice(classroom.owner, buildEvaluatePath(params));
  await expect(findButton(page, 'Save marks')).toBeVisible();
  await expect(findButton(page, 'AI suggest')).toHaveCount(0);
});

test('a tutor drafts, publishes, edits and removes rich content for two batches', async ({
  server,
  openDevice,
}) => {
  const classroom = await createClassroom(server);
  const scienceBatch = await addBatch(classroom, { subject: 'Science' });
  const student = await addActiveStudent(classroom);
  const tutor = await openDevice(classroom.owner, buildBatchPath(classroom));

  await test.step('the tutor saves a draft with formatting, maths and a video', async () => {
    await expect(findText(tutor, 'No content yet')).toBeVisible();
    await captureScreen(tutor, 'content-list-empty');
    await pressButton(tutor, 'Add content');
    await chooseOption(tutor, 'Material');
    await fillField(tutor, 'Title', 'Formula sheet');
    await fillField(tutor, 'Topic', 'Algebra');
    await tutor.getByRole('group', { name: 'Notes or instructions' }).locator('[contenteditable]').click();
    await tutor.keyboard.insertText(
      'Roots of $ax^2+bx+c=0$ are $\\frac{-b\\pm\\sqrt{b^2-4ac}}{2a}$ always. ',
    );
    await tutor.getByRole('checkbox', { name: 'Bold' }).click();
    await expect(
      tutor.getByRole('group', { name: 'Notes or instructions' }).locator('[contenteditable]'),
    ).toBeFocused();
    await tutor.keyboard.insertText('Memorise');
    await captureScreen(tutor, 'content-editor');
    await pressButton(tutor, 'Preview');
    await expect(tutor.getByRole('img', { name: 'ax^2+bx+c=0' })).toBeVisible();
    await pressButton(tutor, 'Close');
    await pressButton(tutor, 'Add a video link');
    await fillField(tutor, 'Video link 1', 'https://video.example/roots');
    await chooseOption(tutor, 'Keep as draft');
    await tutor.getByRole('checkbox', { name: 'Class 10 Science' }).click();
    await pressButton(tutor, 'Save draft');
    await expect(findText(tutor, 'Draft')).toBeVisible();
    expect((await classroom.owner.api.content.list(scienceBatch.params)).items).toMatchObject([
      { title: 'Formula sheet' },
    ]);
  });

  await test.step('the tutor finds it by search, edits it and publishes it', async () => {
    await createAssignment(classroom, { topic: 'Equations' });
    await expect(findText(tutor, 'Quadratics')).toBeVisible();
    await captureScreen(tutor, 'content-list');
    await fillField(tutor, 'Search content', 'alge');
    await expect(findText(tutor, 'Quadratics')).toBeHidden();
    await pressButton(tutor, /Formula sheet/);
    await pressButton(tutor, 'Edit content');
    await expect(tutor.getByRole('group', { name: 'Notes or instructions' })).toContainText('Memorise');
    await fillField(tutor, 'Title', 'Formula card');
    await pressButton(tutor, 'Save draft');
    await expect(findButton(tutor, 'More actions for Formula card')).toBeVisible();
    await captureScreen(tutor, 'content-draft');
    await pressButton(tutor, 'Publish now');
  });

  const studentPage = await openDevice(student, buildStudentBatchPath(student));

  await test.step('the student reads the maths, also offline', async () => {
    await chooseOption(studentPage, 'Algebra');
    await expect(findText(studentPage, 'Quadratics')).toBeHidden();
    await pressButton(studentPage, /Formula card/);
    await expect(findText(studentPage, 'Memorise')).toHaveCSS('font-weight', '600');
    await expect(findButton(studentPage, /Watch video/)).toBeVisible();
    await pressButton(studentPage, 'Back');
    await studentPage.context().setOffline(true);
    await pressButton(studentPage, /Formula card/);
    await expect(studentPage.getByRole('img', { name: 'ax^2+bx+c=0' }).locator('path').first()).toBeVisible();
    await studentPage.context().setOffline(false);
  });

  await test.step('the tutor removes it', async () => {
    await pressButton(tutor, 'More actions for Formula card');
    await pressButton(tutor, 'Remove content');
    await pressButton(tutor, 'Remove');
    await expect(findText(tutor, 'Nothing matches')).toBeVisible();
  });
});

test('a week of daily practice sets is scheduled in one sitting', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const tutor = await openDevice(classroom.owner, buildBatchPath(classroom));
  await pressButton(tutor, 'Add content');
  await chooseOption(tutor, 'Practice set');
  await fillField(tutor, 'Title', 'DPP 1');
  await chooseOption(tutor, 'At a set time');
  await pickDate(tutor, 'Publish on', getServerDate(server, 2));
  await captureScreen(tutor, 'content-editor-schedule');
  for (const day of [2, 3, 4, 5, 6, 7]) {
    await pressButton(tutor, 'Schedule and add next day');
    await expect(findField(tutor, 'Title')).toHaveValue(`DPP ${day}`);
  }
  await pressButton(tutor, 'Schedule');
  await expect(findButton(tutor, /DPP 7.*Scheduled/)).toBeVisible();
  const { items } = await classroom.owner.api.content.list(classroom.params);
  expect(new Set(items.map(({ publishedAt }) => publishedAt.slice(0, 10))).size).toBe(7);
});

/** Types at the end of an assignment's `body` in the editor, and returns the body that is saved. */
async function appendToBody({ server, openDevice }, { body, typedText, screenName }) {
  const classroom = await createClassroom(server);
  const assignment = await createAssignment(classroom, { body });
  const page = await openDevice(classroom.owner, buildContentPath(assignment));
  await pressButton(page, /^Edit/);
  await findField(page, 'Notes or instructions').click();
  await page.keyboard.press('Control+End');
  await page.keyboard.type(typedText);
  await captureScreen(page, screenName);
  await pressButton(page, 'Save');
  await expect(findText(page, 'Saved')).toBeVisible();
  return (await classroom.owner.api.content.get(assignment)).body;
}

test('editing a body keeps its table, superscript and subscript', async ({ server, openDevice }) => {
  const paragraph = '<p>Solve x<sup>2</sup> = 9 for x<sub>1</sub>.</p>';
  const buildTable = (lastCell) =>
    `<table><tr><td>Side</td><td>Area</td></tr><tr><td>3 m</td><td>${lastCell}</td></tr></table>`;
  const edit = { body: paragraph + buildTable('9'), typedText: ' sq m', screenName: 'content-editor-table' };
  expect(await appendToBody({ server, openDevice }, edit)).toBe(paragraph + buildTable('9 sq m'));
});

test('editing a body keeps its nested lists', async ({ server, openDevice }) => {
  const buildBody = (lastItems) =>
    '<ol><li>Define<ul><li>speed<ol><li>average</li><li><b>uniform</b></li></ol></li><li>velocity</li></ul></li>' +
    '<li>Plot<table><tr><td>t</td><td>2 s</td></tr><tr><td>d</td><td>8 m</td></tr></table><p>5. is optional</p></li>' +
    `<li><ol>${lastItems}</ol></li></ol>`;
  const edit = {
    body: buildBody('<li>Convert 36</li>'),
    typedText: ' km/h\n» 2. Convert 5 m/s',
    screenName: 'content-editor-nested',
  };
  expect(await appendToBody({ server, openDevice }, edit)).toBe(
    buildBody('<li>Convert 36 km/h</li><li>Convert 5 m/s</li>'),
  );
});

test('the gradebook says that older columns are loading', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const { studentId } = await addActiveStudent(classroom);
  for (const title of ['Real numbers', 'Polynomials', 'Triangles'])
    await recordPaperTest(classroom, { title }, [{ studentId, marks: 10 }]);
  const page = await openDevice(classroom.owner, `${buildBatchPath(classroom)}/gradebook`);
  const { promise: heldRoute, resolve: holdRoute } = Promise.withResolvers();
  await page.route(/columnOffset=2/, holdRoute, { times: 1 });
  await pressButton(page, 'Older');
  await expect(findText(page, /^Loading/)).toBeVisible();
  await captureScreen(page, 'gradebook-loading');
  await (await heldRoute).continue();
  await expect(findButton(page, /^Real numbers/)).toBeVisible();
  await expect(findText(page, /^Loading/)).toBeHidden();
});

test('a tutor marks a pile of notebooks on the page', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server, { plan: 'growth' });
  const [aarav, kabir, zoya] = await Promise.all(
    ['Aarav Mehta', 'Kabir Rao', 'Zoya Khan'].map((name) => addActiveStudent(classroom, name)),
  );
  const assignment = await createAssignment(classroom, {
    dueAt: subDays(server.clock.now(), 1).toISOString(),
    body: '<ol><li>Solve x<sup>2</sup> − 5x + 6 = 0 for x<sub>1</sub> and x<sub>2</sub>.</li><li>Solve $$2x^2-8=0$$</li></ol>',
  });
  const { contentId } = assignment;
  const student = await openDevice(aarav, `${buildStudentBatchPath(aarav)}/content/${contentId}`);
  const getAaravFiles = async () =>
    (await aarav.api.content.getForStudent({ ...aarav.params, contentId })).submission.files;

  await test.step('a sideways photo (EXIF orientation 6) is stored upright, in page order', async () => {
    await pickFiles(student, 'Choose photos', [await createSidewaysPhoto(), await createNotebookPhoto()]);
    await findButton(student, 'Remove Page 2').waitFor();
    await captureScreen(student, 'student-work-draft');
    await pressButton(student, 'Submit');
    await expect(findButton(student, 'Submit again')).toBeVisible();
    expect(await getAaravFiles()).toMatchObject([
      { name: 'sideways.jpg', width: 900, height: 1200 },
      { name: 'page.jpg' },
    ]);
  });

  const kabirParams = await submitPages(kabir, assignment);
  const [kabirPage] = (await classroom.owner.api.submissions.get(kabirParams)).files;
  const tutor = await openDevice(classroom.owner, buildContentPath(assignment));

  await test.step('the tutor reminds the rest', async () => {
    await expect(findText(tutor, 'Not submitted')).toBeVisible();
    await captureScreen(tutor, 'submissions-list');
    await pressButton(tutor, 'Remind the rest');
    await expect(findText(tutor, 'Reminded 1 student')).toBeVisible();
    await expect.poll(async () => (await listNotifications(server, zoya))[0]?.kind).toBe('workReminders');
  });

  await test.step('the next student’s page loads while the tutor draws on the first', async () => {
    const nextPageResponse = tutor.waitForResponse((response) => response.url().includes(kabirPage.id));
    await pressButton(tutor, 'Start evaluating');
    await nextPageResponse;
    const { x, y } = await tutor.getByRole('img', { name: 'sideways.jpg' }).first().boundingBox();
    await tutor.mouse.click(x + 220, y + 70);
    await tutor.mouse.click(x + 220, y + 120);
    await tutor.mouse.click(x + 300, y + 30);
    await pressButton(tutor, 'Undo');
    await chooseOption(tutor, 'Cross');
    await tutor.mouse.click(x + 220, y + 185);
    await chooseOption(tutor, 'Eraser');
    await tutor.mouse.click(x + 222, y + 72);
    await chooseOption(tutor, 'Pen');
    await tutor.mouse.move(x + 50, y + 203);
    await tutor.mouse.down();
    await tutor.mouse.move(x + 130, y + 206, { steps: 4 });
    await tutor.mouse.up();
    await chooseOption(tutor, 'Tick');
  });

  await test.step('the tutor excuses the lateness and returns the work with a saved comment', async () => {
    await captureScreen(tutor, 'evaluate');
    await pressButton(tutor, 'Excuse');
    await expect(findText(tutor, 'Lateness excused')).toBeVisible();
    await pressButton(tutor, 'Edit saved comments');
    await fillField(tutor, 'New comment', 'Redo question 2.');
    await captureScreen(tutor, 'saved-comments');
    await pressButton(tutor, 'Save');
    await pressButton(tutor, 'Redo question 2.');
    await pressButton(tutor, 'Return for correction');
    await expect(tutor.getByRole('heading', { name: 'Kabir Rao' })).toBeVisible();
  });

  await test.step('the student sees the ink and replaces the first page', async () => {
    await expect(student.getByRole('img', { name: 'Ticks: 1. Crosses: 1. Pen marks: 1.' })).toBeVisible();
    await expect(findText(student, 'Redo question 2.')).toBeVisible();
    await captureScreen(student, 'student-work-returned');
    await pressButton(student, 'Send a correction');
    await pressButton(student, 'Remove Page 1');
    await pickFiles(student, 'Take photo', { ...(await createNotebookPhoto()), name: 'corrected.jpg' });
    await pressButton(student, 'Move Page 2 up');
    await pressButton(student, 'Submit');
    await expect(findButton(student, 'Submit again')).toBeVisible();
    expect(await getAaravFiles()).toMatchObject([{ name: 'corrected.jpg' }, { name: 'page.jpg' }]);
  });

  await test.step('AI suggest fills a draft, which only Save and next stores', async () => {
    await pressButton(tutor, 'AI suggest');
    await expect(findField(tutor, 'Feedback')).toHaveValue(/^Sample suggestion/);
    await captureScreen(tutor, 'evaluate-suggestion');
    expect(await classroom.owner.api.submissions.get(kabirParams)).toMatchObject({
      marks: null,
      feedback: '',
    });
    await pressButton(tutor, 'Save and next');
    await expect(tutor.getByRole('heading', { name: 'Aarav Mehta' })).toBeVisible();
    expect(await classroom.owner.api.submissions.get(kabirParams)).toMatchObject({
      status: 'evaluated',
      marks: 15,
    });
  });
});

test('marks typed before a resubmission are kept, and are not saved until the tutor sees it', async ({
  server,
  openDevice,
}) => {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  const params = await submitPages(student, await createAssignment(classroom));
  const tutor = await openDevice(classroom.owner);
  await pressButton(tutor, 'To evaluate 1');
  await expect(tutor.getByRole('heading', { name: 'To evaluate' })).toBeVisible();
  await captureScreen(tutor, 'to-evaluate');
  await pressButton(tutor, /Aarav Mehta/);
  await fillField(tutor, /^Marks/, '12');
  await student.api.submissions.submit({ ...student.params, contentId: params.contentId, text: 'x = 3' });
  await pressButton(tutor, 'Save marks');
  await expect(tutor.getByRole('alert')).toContainText('newer version');
  await pressButton(tutor, 'Show it');
  await expect(findText(tutor, 'x = 3')).toBeVisible();
  await pressButton(tutor, 'Save marks');
  await expect(findText(tutor, 'All caught up')).toBeVisible();
  expect(await classroom.owner.api.submissions.get(params)).toMatchObject({ marks: 12, version: 2 });
});

test('a paper test’s marks reach the gradebook, its export and the student’s progress', async ({
  server,
  openDevice,
}) => {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  await addActiveStudent(classroom, 'Kabir Rao');
  const tutor = await openDevice(classroom.owner, buildBatchPath(classroom));
  await pressButton(tutor, 'Gradebook');
  await expect(findText(tutor, 'No marks yet')).toBeVisible();
  await captureScreen(tutor, 'gradebook-empty');
  for (const [title, marks] of [
    ['Real numbers', 10],
    ['Polynomials', 15],
    ['Triangles', 12.5],
  ]) {
    await recordPaperTest(classroom, { title, maxMarks: 25 }, [{ studentId: student.studentId, marks }]);
  }

  await test.step('the tutor types the marks down the list', async () => {
    await pressButton(tutor, 'Add a paper test');
    await fillField(tutor, 'Title', 'Unit test');
    await pressButton(tutor, 'Publish');
    await fillField(tutor, 'Marks of Aarav Mehta', '22.5');
    await tutor.keyboard.press('Enter');
    await expect(findField(tutor, 'Marks of Kabir Rao')).toBeFocused();
    await tutor.keyboard.insertText('26');
    await expect(tutor.getByRole('alert')).toHaveText('Marks must be between 0 and 25');
    await captureScreen(tutor, 'marks-grid');
    await fillField(tutor, 'Marks of Kabir Rao', '6');
    await pressButton(tutor, 'Save marks');
    await expect(findButton(tutor, 'Aarav Mehta 22.5 12.5 60%')).toBeVisible();
    await captureScreen(tutor, 'gradebook');
    await pressButton(tutor, 'Older');
    await expect(findButton(tutor, 'Aarav Mehta 15 10 60%')).toBeVisible();
  });

  await test.step('the tutor exports the gradebook and opens a student', async () => {
    await pressButton(tutor, 'More actions for Gradebook');
    const [download] = await Promise.all([
      tutor.waitForEvent('download'),
      pressButton(tutor, 'Export as CSV'),
    ]);
    expect(await readFile(await download.path(), 'utf8')).toContain('Aarav Mehta,10,15,12.5,22.5,60');
    await pressButton(tutor, /^Aarav Mehta/);
    await expect(findText(tutor, '22.5 / 25')).toBeVisible();
    await captureScreen(tutor, 'student-page-marks');
  });

  await test.step('the student sees their own marks', async () => {
    const page = await openDevice(student);
    await openTab(page, 'More');
    await pressButton(page, 'My marks');
    await expect(findText(page, '22.5 / 25')).toBeVisible();
    await captureScreen(page, 'my-marks');
  });
});
