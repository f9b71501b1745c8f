import { buffer as readBuffer } from 'node:stream/consumers';
import { DAY_MS } from '@tuition/core/common';
import { MAX_FILE_BYTES } from '@tuition/core/files';
import { PLAN_LIMITS } from '@tuition/core/workspaces';
import {
  createCameraPhoto,
  createNotebookPhoto,
  createWorksheetPdf,
  getStoredCollection,
  isUpright,
  readHeicPhoto,
  uploadFile,
} from '@tuition/dev/testing';
import PdfDocument from 'pdfkit';
import { workspaceCollection } from '../server/src/access';
import {
  captureScreen,
  chooseOption,
  expect,
  findButton,
  findText,
  openTab,
  pickFiles,
  pressButton,
  test,
} from './support';
import { addAssignment, createAssignment } from './support/assignment';
import { submitPhoto } from './support/classwork';
import { listDeviceFiles } from './support/deviceStorage';

/** Collects the body of each `files.createUpload` request. The server refuses bytes of any other length. */
function recordUploadRequests(page) {
  const requests = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/files'))
      requests.push(request.postDataJSON());
  });
  return requests;
}

async function createPaddedPdf(sizeBytes) {
  const pdf = await createWorksheetPdf();
  return { ...pdf, name: 'scan.pdf', buffer: Buffer.concat([pdf.buffer], sizeBytes) };
}

/** A red page in CCITT Group 4, the encoding of office scanners. Each bit of the data is one row. */
async function createScannedPdf() {
  const document = new PdfDocument({ size: [100, 100] });
  const image = document.ref({
    Subtype: 'Image',
    Width: 8,
    Height: 8,
    ImageMask: true,
    Filter: 'CCITTFaxDecode',
    DecodeParms: { K: -1, Columns: 8, Rows: 8, BlackIs1: true },
  });
  image.end(Buffer.from([0xff]));
  document.page.xobjects.Scan = image;
  document.addContent('1 0 0 rg 100 0 0 100 0 0 cm /Scan Do').end();
  return { name: 'scan.pdf', mimeType: 'application/pdf', buffer: await readBuffer(document) };
}

async function measureWidth(locator) {
  return Math.round((await locator.boundingBox()).width);
}

test('a sideways 12-megapixel page is sent in 400 KB or less and stored upright', async ({
  server,
  openDevice,
}) => {
  const { classroom, student, path, getSubmission } = await createAssignment(server);
  const page = await openDevice(student, path);
  const uploadRequests = recordUploadRequests(page);
  const photo = await createCameraPhoto();
  expect(photo.buffer.length).toBeGreaterThan(2_000_000);

  await pickFiles(page, 'Take photo', photo);
  await pressButton(page, /^Page 1/);
  await pressButton(page, 'Zoom in');
  await pressButton(page, 'Zoom in');
  await captureScreen(page, 'files-shrunk-photo');
  await pressButton(page, 'Close');
  await pressButton(page, 'Submit');

  await expect.poll(getSubmission).toMatchObject({ files: [{ width: 1_350, height: 1_800 }] });
  expect(uploadRequests[0].sizeBytes).toBeLessThanOrEqual(400_000);
  const [{ id: fileId }] = (await getSubmission()).files;
  const { body } = await classroom.owner.api.files.download({ workspaceId: classroom.workspaceId, fileId });
  expect(await isUpright(Buffer.from(await body.arrayBuffer()))).toBe(true);
});

test('pages, one of them HEIC, are removed and reordered before they are sent', async ({
  server,
  openDevice,
}) => {
  const { student, path, getSubmission } = await createAssignment(server);
  const page = await openDevice(student, path);
  const photo = await createNotebookPhoto();
  await pickFiles(page, 'Choose photos', [{ ...photo, name: 'blurred.jpg' }, photo, await readHeicPhoto()]);
  await findButton(page, 'Remove Page 3').waitFor();
  await captureScreen(page, 'files-pages');

  await pressButton(page, 'Remove Page 1');
  await expect.poll(() => listDeviceFiles(page, 'unsent')).toHaveLength(2);
  await pressButton(page, 'Move Page 2 up');
  await pressButton(page, 'Submit');

  await expect.poll(getSubmission).toMatchObject({ files: [{ name: 'IMG_0007.jpg' }, { name: 'page.jpg' }] });
  await expect.poll(() => listDeviceFiles(page, 'unsent')).toEqual([]);
});

test('a file that is too large or of the wrong type is refused before it is sent', async ({
  server,
  openDevice,
}) => {
  const { student, path } = await createAssignment(server);
  const page = await openDevice(student, path);

  await pickFiles(page, 'Attach PDF', await createPaddedPdf(MAX_FILE_BYTES + 1));
  await expect(page.getByRole('alert')).toHaveText('scan.pdf was not attached. A file can be at most 25 MB.');

  const essay = { name: 'essay.txt', mimeType: 'text/plain', buffer: Buffer.from('My essay') };
  await pickFiles(page, 'Choose photos', [essay, await createNotebookPhoto()]);
  await expect(page.getByRole('alert')).toHaveText(
    'essay.txt was not attached. Only photos and PDFs can be attached.',
  );
  await expect(findButton(page, /^Remove/)).toHaveCount(1);
  await captureScreen(page, 'files-refused');
});

test('pictures zoom by button and by pinch, and a swipe turns the page', async ({ server, openDevice }) => {
  const photo = await createNotebookPhoto();
  const { student, path } = await createAssignment(server, [photo, photo, await createWorksheetPdf()]);
  const page = await openDevice(student, path, { hasTouch: true });
  const devTools = await page.context().newCDPSession(page);
  async function dragTouches(...xsByStep) {
    for (const [stepIndex, xs] of xsByStep.entries()) {
      const touchPoints = xs.map((x, id) => ({ id, x, y: 370 }));
      await devTools.send('Input.dispatchTouchEvent', {
        type: stepIndex === 0 ? 'touchStart' : 'touchMove',
        touchPoints,
      });
    }
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
  await page.getByText('Saved on this device').waitFor();
  await captureScreen(page, 'files-attachments');

  await pressButton(page, 'Open Page 1');
  const picture = page.getByRole('dialog').getByRole('img', { name: 'page.jpg' });
  await expect.poll(() => measureWidth(picture)).toBe(360);
  await captureScreen(page, 'files-viewer');
  await pressButton(page, 'Zoom in');
  await expect.poll(() => measureWidth(picture)).toBe(720);
  await pressButton(page, 'Zoom out');

  await dragTouches([300], [200], [100]);
  await expect(findText(page, '2 of 2')).toBeVisible();
  await dragTouches([160, 200], [140, 220], [100, 260], [60, 300]);
  await expect.poll(() => measureWidth(picture)).toBeGreaterThan(720);
});

test('a PDF opens inside the app, zooms and scrolls to its last page', async ({ server, openDevice }) => {
  const questions = Array.from({ length: 200 }, (_, index) => `Question ${index + 1}`);
  const { student, path } = await createAssignment(server, [await createWorksheetPdf(questions)]);
  const page = await openDevice(student, path);

  await pressButton(page, /^worksheet\.pdf/);
  const firstPage = page.getByRole('img', { name: /^1\. Question 1 / });
  await expect(firstPage).toBeVisible();
  await captureScreen(page, 'files-pdf');
  await pressButton(page, 'Zoom in');
  await expect.poll(() => measureWidth(firstPage)).toBe(720);
  await page.mouse.move(180, 370);
  await page.mouse.wheel(0, 20_000);
  await expect(page.getByRole('img', { name: /Question 200/ })).toBeInViewport();
});

test('a scanned PDF is decoded', async ({ server, openDevice }) => {
  const { student, path } = await createAssignment(server, [await createScannedPdf()]);
  const page = await openDevice(student, path);
  await pressButton(page, /^scan\.pdf/);
  const readPixel = () =>
    page.locator('canvas').evaluate((canvas) => [...canvas.getContext('2d').getImageData(50, 50, 1, 1).data]);
  await expect.poll(readPixel).toEqual([255, 0, 0, 255]);
});

test('the Files tab shows uses and the quota, and deleting frees space', async ({ server, openDevice }) => {
  const assignment = await createAssignment(server);
  const { classroom, student } = assignment;
  const tutorPage = await openDevice(classroom.owner);
  await openTab(tutorPage, 'Files');
  await expect(findText(tutorPage, 'No files yet')).toBeVisible();
  await captureScreen(tutorPage, 'files-tab-empty');

  const { path, contentId } = await addAssignment(assignment, 'Revision', [
    await createPaddedPdf(3 * 1024 ** 2),
  ]);
  const fileIds = [await uploadFile(student, classroom.workspaceId, await createNotebookPhoto())];
  await student.api.submissions.submit({ ...student.params, contentId, fileIds });
  await tutorPage.reload();
  await expect(findText(tutorPage, 'Submission · Revision · Class 10 Maths')).toBeVisible();
  await expect(findText(tutorPage, '3 MB of 1 GB used')).toBeVisible();
  await captureScreen(tutorPage, 'files-tab');

  await pressButton(tutorPage, 'Delete scan.pdf');
  await pressButton(tutorPage, 'Delete');
  await expect(findText(tutorPage, /^\d+ KB of 1 GB used$/)).toBeVisible();
  const studentPage = await openDevice(student, path);
  await expect(findText(studentPage, '3 MB · This file was deleted.')).toBeVisible();

  server.clock.advanceTime(100 * DAY_MS);
  await pressButton(tutorPage, 'Free space');
  await expect(findText(tutorPage, 'No files are that old.')).toBeVisible();
  await chooseOption(tutorPage, '3 months');
  await captureScreen(tutorPage, 'files-free-space');
  await pressButton(tutorPage, /^Delete 1 file/);
  await expect(findText(tutorPage, '0 KB of 1 GB used')).toBeVisible();
});

test("with the quota full, a student's work waits until the tutor frees space", async ({
  server,
  openDevice,
}) => {
  const { classroom, student, path, getSubmission } = await createAssignment(server, [
    await createPaddedPdf(1024 ** 2),
  ]);
  await getStoredCollection(server, workspaceCollection).updateOne(
    { _id: classroom.workspaceId },
    { $set: { 'usage.storageBytes': PLAN_LIMITS.basic.storageBytes } },
  );
  const studentPage = await openDevice(student, path);
  await submitPhoto(studentPage);
  await expect(studentPage.getByText('Your tutor’s storage is full. Your work is safe')).toBeVisible();
  await expect(findText(studentPage, 'Waiting to send')).toBeVisible();

  const tutorPage = await openDevice(classroom.owner, `/w/${classroom.workspaceId}/files`);
  await expect(tutorPage.getByText('Your storage is full')).toBeVisible();
  await captureScreen(tutorPage, 'files-tab-full');
  await pressButton(tutorPage, 'Delete scan.pdf');
  await pressButton(tutorPage, 'Delete');
  await expect(findText(tutorPage, 'No files yet')).toBeVisible();

  await studentPage.reload();
  await expect.poll(getSubmission).toMatchObject({ status: 'submitted' });
});
