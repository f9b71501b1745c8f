import { addActiveStudent, createClassroom } from '@tuition/dev/testing';
import { range } from 'es-toolkit';
import { listScreenVisits } from '../dev/demo/screenVisits';
import { buildExamFields, createExam, RIGHT_ANSWERS, sitExam } from '../dev/support/exams';
import { buildBatchPath, buildStudentBatchPath, expect, findText, pressButton, test } from './support';
import { writeStoredValue } from './support/deviceStorage';
import { listDependentRequests } from './support/listDependentRequests';

const SWEEP_TIMEOUT_MS = 1_200_000;
/** Files, whose ids come in a response, and the rosters that Tutor Home saves for use offline. */
const BACKGROUND_REQUEST_PATTERN = /\/(files|logo)\/\w+|\/attendance\/today$/;

test('no screen sends a request that waits for the response to another', async ({ server, openDevice }) => {
  test.setTimeout(SWEEP_TIMEOUT_MS);
  const visits = await listScreenVisits(await server.loadDemoData());
  for (const { name, user, path } of visits.filter((visit) => visit.name.match(process.env.SCREENS ?? ''))) {
    const page = await openDevice(user, '/icon.svg');
    const urls = await listDependentRequests(page, path);
    expect
      .soft(
        urls.filter((url) => !BACKGROUND_REQUEST_PATTERN.test(url)),
        name,
      )
      .toEqual([]);
    await page.context().close();
  }
});

test('a test resumes on its second page in one round trip', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  const questions = range(1, 21).map((number) => `${number}. Halve ${2 * number}\nAns: ${number}`);
  const { sections } = await buildExamFields(classroom, questions.join('\n'));
  const { contentId } = await createExam(classroom, { sections });
  await student.api.exams.start({ ...student.params, contentId });
  const page = await openDevice(student, '/unsent');
  await page.getByRole('heading', { level: 1 }).waitFor();
  const draftKey = `draft:v1:${student.userId}:examPosition:${student.studentId}:${contentId}`;
  await writeStoredValue(page, draftKey, { position: 17 });

  const urls = await listDependentRequests(page, `${buildStudentBatchPath(student)}/tests/${contentId}`);
  await expect(findText(page, 'Halve 36')).toBeVisible();
  expect(urls, 'only the other page follows').toEqual([expect.stringMatching(/pages\/0$/)]);
});

test('notifications, marks and the gradebook open a test without first reading its item', async ({
  server,
  openDevice,
}) => {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  const params = await createExam(classroom);
  await sitExam(student, params, RIGHT_ANSWERS);
  await classroom.owner.api.exams.release(params);
  const links = [
    { user: student, path: '/notifications', buttonName: /^New in .*Mock test 1/ },
    { user: student, path: '/notifications', buttonName: /^Your marks for Mock test 1/ },
    { user: student, path: '/my-marks', buttonName: /^Mock test 1/ },
    { user: classroom.owner, path: `${buildBatchPath(params)}/gradebook`, buttonName: /^Mock test 1/ },
  ];
  for (const { user, path, buttonName } of links) {
    const page = await openDevice(user, path);
    await page.route(`**/api/**/content/${params.contentId}`, (route) => route.abort());
    await pressButton(page, buttonName);
    await expect(page).toHaveURL(new RegExp(`/tests/${params.contentId}$`));
  }
});
