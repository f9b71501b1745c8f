import { chromium } from '@playwright/test';
import { addActiveStudent, createClassroom, signInUser } from '@tuition/dev/testing';
import sharp from 'sharp';
import { buildLaunchOptions, createDeviceContext } from '../dev/testing/chromium';
import { shiftDate } from '../dev/testing/shiftDate';
import {
  buildBatchPath,
  buildStudentBatchPath,
  captureScreen,
  expect,
  fillField,
  findButton,
  findField,
  findText,
  pressButton,
  test,
} from './support';

/** Opens Join in a browser with a fake camera, and passes the page to `runSteps`. */
async function runWithCamera(server, cameraArguments, runSteps) {
  const browser = await chromium.launch(
    buildLaunchOptions(['--use-fake-device-for-media-stream', ...cameraArguments]),
  );
  try {
    const context = await createDeviceContext(browser, server.url, await signInUser(server, 'Aarav Mehta'));
    await context.addInitScript(shiftDate, server.clock.getOffsetMs());
    const page = await context.newPage();
    await page.goto('/join');
    await runSteps(page);
  } finally {
    await browser.close();
  }
}

test('acceptance check 3: a lower-case code shows the preview and creates a pending enrolment', async ({
  server,
  openDevice,
}) => {
  const classroom = await createClassroom(server);
  await server.runtime.database.collection('batches').updateOne({}, { $set: { joinCode: 'K7MPQ2RT' } });
  const page = await openDevice(await signInUser(server, 'Aarav Mehta'));
  await pressButton(page, /I study/);
  await fillField(page, 'Join code', 'k7mpq2rt');
  await captureScreen(page, 'join');
  await pressButton(page, 'Find batch');
  await expect(findText(page, 'Class 10 Maths')).toBeVisible();
  await pressButton(page, 'Ask to join');
  await expect(findText(page, 'Waiting for approval')).toBeVisible();
  const { items } = await classroom.owner.api.enrolments.list({ ...classroom.params, status: 'pending' });
  expect(items).toMatchObject([{ studentName: 'Aarav Mehta' }]);
});

test('acceptance check 12: with the camera denied, "Scan QR" shows the code field', async ({ server }) => {
  await runWithCamera(server, ['--use-fake-ui-for-media-stream=deny'], async (page) => {
    await pressButton(page, 'Scan QR');
    await expect(findText(page, /The camera is not available/)).toBeVisible();
    await expect(findField(page, 'Join code')).toBeVisible();
  });
});

test("the camera decodes the QR on the tutor's screen", async ({ server, openDevice }, testInfo) => {
  const classroom = await createClassroom(server);
  const tutorPage = await openDevice(classroom.owner, `${buildBatchPath(classroom)}/invite`);
  const qrImage = await tutorPage.getByRole('img', { name: 'QR code of the invite link' }).screenshot();
  const cameraFile = testInfo.outputPath('camera.mjpeg');
  await sharp(qrImage)
    .rotate(8, { background: '#999' })
    .resize(640, 480, { fit: 'contain', background: '#999' })
    .jpeg()
    .toFile(cameraFile);

  await runWithCamera(
    server,
    ['--use-fake-ui-for-media-stream', `--use-file-for-fake-video-capture=${cameraFile}`],
    async (page) => {
      await pressButton(page, 'Scan QR');
      await expect(findText(page, 'Class 10 Maths')).toBeVisible();
    },
  );
});

test('a regenerated code ends the old link', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const tutorPage = await openDevice(classroom.owner, `${buildBatchPath(classroom)}/invite`);
  await pressButton(tutorPage, 'Regenerate code');
  await pressButton(tutorPage.getByRole('dialog'), 'Regenerate code');
  await expect(findText(tutorPage, classroom.joinCode)).toBeHidden();
  const studentPage = await openDevice(await signInUser(server, 'Aarav'), `/join/${classroom.joinCode}`);
  await expect(findText(studentPage, 'Code not found')).toBeVisible();
});

test('a full batch shows "Batch is full"', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server, { capacity: 1 });
  await addActiveStudent(classroom);
  const page = await openDevice(await signInUser(server, 'Diya'), `/join/${classroom.joinCode}`);
  await expect(findText(page, 'Batch is full')).toBeVisible();
  await expect(findButton(page, 'Ask to join')).toBeHidden();
});

test('an enrolled student goes straight to the batch', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  const page = await openDevice(student, `/join/${classroom.joinCode}`);
  await expect(page).toHaveURL(buildStudentBatchPath(student));
});
