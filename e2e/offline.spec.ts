import { appendFile, cp, readFile, writeFile } from 'node:fs/promises';
import { IDEMPOTENCY_KEY_HEADER, MINUTE_MS } from '@tuition/core/common';
import {
  addActiveStudent,
  createNotebookPhoto,
  createTestDatabaseUrl,
  createWorksheetPdf,
  setValidUntil,
  signInUser,
  startDatabaseProxy,
  startTestServer,
} from '@tuition/dev/testing';
import { STALL_TIMEOUT_MS } from '../app/src/offline/runWithStallTimeout';
import { navigateInApp } from '../dev/testing/navigateInApp';
import { serveWebBuild } from '../server/src/http/serveWebBuild';
import {
  buildStudentBatchPath,
  captureScreen,
  expect,
  fillField,
  findButton,
  findField,
  findText,
  openTab,
  pickFiles,
  pressButton,
  signInWithEmail,
  test,
} from './support';
import { addAssignment, createAssignment } from './support/assignment';
import { submitPhoto } from './support/classwork';
import {
  listCachedAssets,
  listDeviceFiles,
  readPersistedCache,
  writeStoredValue,
} from './support/deviceStorage';

const UPLOAD_URL_PATTERN = /\/api\/uploads\//;
const SUBMISSION_URL_PATTERN = /\/submission$/;

/** Collects the requests that any tab of the device sends to a matching URL. */
function recordRequests(page, urlPattern) {
  const requests = [];
  page.context().on('request', (request) => urlPattern.test(request.url()) && requests.push(request));
  return requests;
}

function waitForServiceWorker(page) {
  return page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, { timeout: 120_000 });
}

/** Closes the app and opens it again with no network and an empty HTTP cache. */
async function restartOffline(page, path) {
  const context = page.context();
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await page.close();
  await context.setOffline(true);
  const newPage = await context.newPage();
  await newPage.goto(path);
  return newPage;
}

/** Submits a photo over a connection that fails every upload, which leaves the work in the outbox. */
async function queuePhoto(page) {
  await page.context().route(UPLOAD_URL_PATTERN, (route) => route.abort());
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => UPLOAD_URL_PATTERN.test(request.url())),
    submitPhoto(page),
  ]);
  await expect(findText(page, 'Waiting to send')).toBeVisible();
}

function restoreUploads(page) {
  return page.context().unroute(UPLOAD_URL_PATTERN);
}

/** A second session of the same login, so that the story can still call the API after the device's has ended. */
function signInAgain(server, user) {
  return signInUser(server, user.name, user.email);
}

test('the web app is installable, and precaches no large library', async ({ openDevice }) => {
  const page = await openDevice(undefined, '/', { serviceWorkers: 'allow' });
  await waitForServiceWorker(page);

  const devTools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  // Every Playwright context is incognito.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  const { errors, data } = await devTools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const manifest = JSON.parse(data);
  expect(manifest).toMatchObject({ name: 'Tuition', display: 'standalone', start_url: '/' });
  for (const icon of manifest.icons)
    expect((await page.request.get(icon.src)).headers()['content-type']).toBe('image/png');

  const cachedPaths = await listCachedAssets(page);
  expect(cachedPaths).toContain('/index.html');
  expect(
    cachedPaths.filter((cachedPath) => /pdf\.worker|PdfViewer|QrScanner|\.wasm/.test(cachedPath)),
  ).toEqual([]);
});

test('a new release replaces the large libraries that the device has used', async ({
  openDevice,
}, testInfo) => {
  const buildDirectory = testInfo.outputPath('build');
  await cp('dist/dev-web', buildDirectory, { recursive: true });
  async function publishRelease(hash) {
    const assetPaths = [`/assets/used-${hash}.js`, `/assets/unused-${hash}.js`];
    for (const assetPath of assetPaths) await writeFile(buildDirectory + assetPath, '');
    await writeFile(`${buildDirectory}/on-demand-assets.json`, JSON.stringify(assetPaths));
    await appendFile(`${buildDirectory}/serviceWorker.js`, `// ${hash}`);
  }
  await publishRelease('release1');
  const releaseServer = await startTestServer({ webApp: serveWebBuild(buildDirectory) });
  try {
    const page = await openDevice(undefined, releaseServer.url, { serviceWorkers: 'allow' });
    const listLibraries = async () =>
      (await listCachedAssets(page)).filter((assetPath) => assetPath.includes('-release'));
    await waitForServiceWorker(page);
    await page.reload();
    await page.evaluate(async () => (await fetch('/assets/used-release1.js')).text());
    await expect.poll(listLibraries).toEqual(['/assets/used-release1.js']);

    await publishRelease('release2');
    await page.evaluate(async () => void (await navigator.serviceWorker.ready).update());
    await expect
      .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
      .toBe('installed');
    // A chunk that fails to load activates the waiting release, and the page then reloads.
    await expect(async () => {
      await page.evaluate(() => dispatchEvent(new Event('vite:preloadError')));
      expect(await listLibraries()).toEqual(['/assets/used-release2.js']);
    }).toPass({ timeout: 60_000 });
  } finally {
    await releaseServer.stop();
  }
});

test('opened content, its attachments, the timetable and marks are readable after a cold start offline', async ({
  server,
  openDevice,
}) => {
  const attachments = [await createNotebookPhoto(), await createWorksheetPdf()];
  const { classroom, student, path } = await createAssignment(server, attachments);
  const { owner, params } = classroom;
  const paperTest = await owner.api.content.create({
    ...params,
    type: 'test',
    answerMode: 'paper',
    title: 'Unit test',
    maxMarks: 20,
  });
  await owner.api.marks.record({
    ...params,
    contentId: paperTest.id,
    entries: [{ studentId: student.studentId, marks: 17 }],
  });

  const onlinePage = await openDevice(student, path, { serviceWorkers: 'allow' });
  await onlinePage.getByText('Saved on this device').waitFor();
  await waitForServiceWorker(onlinePage);
  await expect.poll(() => listCachedAssets(onlinePage)).toContainEqual(expect.stringContaining('pdf.worker'));
  await onlinePage.goto('/my-marks');
  await expect(findText(onlinePage, '17 / 20')).toBeVisible();
  await expect.poll(() => readPersistedCache(onlinePage)).toMatch(/"marks":17/);

  const page = await restartOffline(onlinePage, path);
  // The service worker has no network either.
  await expect(page.evaluate(() => fetch('/assets/absent.js'))).rejects.toThrow('Failed to fetch');
  await expect(findText(page, 'Quadratics')).toBeVisible();
  await expect(page.getByRole('img', { name: 'page.jpg' })).toHaveJSProperty('naturalWidth', 900);
  await captureScreen(page, 'offline-content');
  await pressButton(page, /^worksheet\.pdf/);
  await expect(page.getByRole('img', { name: /Quadratic equations/ })).toBeVisible();

  await page.goto('/my-marks');
  await expect(findText(page, '17 / 20')).toBeVisible();
  await page.goto('/study/timetable');
  await expect(findText(page, 'Class 10 Maths').first()).toBeVisible();
});

test('pages and queued work survive the app being killed offline, and two tabs send them once', async ({
  server,
  openDevice,
}) => {
  const { student, path, getSubmission } = await createAssignment(server);
  let page = await openDevice(student, path, { serviceWorkers: 'allow' });
  await waitForServiceWorker(page);
  await pickFiles(page, 'Take photo', { ...(await createNotebookPhoto()), name: 'first.jpg' });
  await expect(findButton(page, 'Remove Page 1')).toBeVisible();
  await expect(findButton(page, 'Take photo')).not.toHaveAttribute('aria-busy', 'true');

  page = await restartOffline(page, path);
  await pickFiles(page, 'Take photo', { ...(await createNotebookPhoto()), name: 'second.jpg' });
  await expect(findButton(page, 'Remove Page 2')).toBeVisible();
  await pressButton(page, 'Submit');
  await expect(findText(page, 'Waiting to send')).toBeVisible();
  await page.reload();
  await expect(findText(page, 'Waiting to send')).toBeVisible();

  const secondTab = await page.context().newPage();
  await secondTab.goto('/study/more');
  await findButton(secondTab, 'Sign out').waitFor();
  await captureScreen(secondTab, 'offline-banner');
  await pressButton(secondTab, '1 unsent item');
  await expect(findText(secondTab, 'Work on Quadratics')).toBeVisible();
  await captureScreen(secondTab, 'offline-unsent');

  const submissionRequests = recordRequests(page, SUBMISSION_URL_PATTERN);
  await page.context().setOffline(false);
  await expect(findText(secondTab, 'Everything is sent')).toBeVisible();
  await captureScreen(secondTab, 'offline-unsent-empty');
  await expect(findText(page, 'Waiting to send')).toBeHidden();
  expect(submissionRequests).toHaveLength(1);
  expect(await getSubmission()).toMatchObject({ files: [{ name: 'first.jpg' }, { name: 'second.jpg' }] });
});

test('a submission whose reply was lost after the commit takes effect once', async ({
  server,
  openDevice,
}) => {
  const { student, path, getSubmission } = await createAssignment(server);
  const page = await openDevice(student, path);
  const submissionRequests = recordRequests(page, SUBMISSION_URL_PATTERN);
  await page.route(SUBMISSION_URL_PATTERN, (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await submitPhoto(page);
  await expect(findButton(page, 'Submit again')).toBeVisible();
  expect(submissionRequests).toHaveLength(2);
  expect(await getSubmission()).toMatchObject({ version: 1 });
});

test('an upload URL that expired before it was used is renewed', async ({ server, openDevice }) => {
  const { student, path, getSubmission } = await createAssignment(server);
  const page = await openDevice(student, path);
  const uploadStatuses = [];
  page.on(
    'response',
    (response) => UPLOAD_URL_PATTERN.test(response.url()) && uploadStatuses.push(response.status()),
  );
  await page.route(UPLOAD_URL_PATTERN, (route) => {
    if (uploadStatuses.length === 0) server.clock.advanceTime(16 * MINUTE_MS);
    return route.continue();
  });

  await submitPhoto(page);
  await expect.poll(getSubmission).toMatchObject({ files: [{ name: 'page.jpg' }] });
  expect(uploadStatuses).toEqual([410, 204]);
});

test('a stalled upload times out and is sent again', async ({ server, openDevice }) => {
  const { student, path, getSubmission } = await createAssignment(server);
  const page = await openDevice(student, path, { hasFakeTimers: true });
  const uploadRequests = recordRequests(page, UPLOAD_URL_PATTERN);
  await page.route(UPLOAD_URL_PATTERN, (route) => uploadRequests.length > 1 && route.continue());
  await Promise.all([page.waitForRequest(UPLOAD_URL_PATTERN), submitPhoto(page)]);

  await Promise.all([page.waitForEvent('requestfailed'), page.clock.fastForward(STALL_TIMEOUT_MS)]);
  await expect(async () => {
    await page.clock.fastForward(5_000);
    expect(await getSubmission()).toMatchObject({ version: 1 });
  }).toPass();
});

test('an expired session keeps the queue until that person signs in again', async ({
  server,
  openDevice,
}) => {
  const { student, path, getSubmission } = await createAssignment(server);
  const deviceSession = await signInAgain(server, student);
  const page = await openDevice(deviceSession, path);
  await queuePhoto(page);

  await deviceSession.api.auth.signOut();
  await expect(findField(page, 'Email address')).toBeVisible();
  await restoreUploads(page);
  expect(await getSubmission()).toBeNull();
  await signInWithEmail(page, server, student.email);
  await expect.poll(getSubmission).toMatchObject({ version: 1 });
});

test('after a change of account, no tab shows or sends the first account’s queued work', async ({
  server,
  openDevice,
}) => {
  const { classroom, student, path, getSubmission } = await createAssignment(server);
  const classmate = await addActiveStudent(classroom, 'Diya Shah');
  const firstTab = await openDevice(await signInAgain(server, student), path);
  await queuePhoto(firstTab);

  const page = await firstTab.context().newPage();
  await page.goto('/study/more');
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog', { name: 'Sign out with unsent work?' }), 'Sign out');
  await expect(findField(firstTab, 'Email address')).toBeVisible();
  await expect.poll(() => readPersistedCache(page)).toBe('');

  await restoreUploads(page);
  const uploadRequests = recordRequests(page, UPLOAD_URL_PATTERN);
  await signInWithEmail(page, server, classmate.email);
  await openTab(firstTab, 'More');
  await pressButton(firstTab, 'Unsent work');
  await expect(findText(firstTab, 'Everything is sent')).toBeVisible();
  await openTab(page, 'More');
  await pressButton(page, 'Sign out');
  await expect(findField(page, 'Email address')).toBeVisible();
  expect(uploadRequests).toEqual([]);

  await signInWithEmail(page, server, student.email);
  await expect.poll(getSubmission).toMatchObject({ version: 1 });
});

test('a sign-out made offline revokes the session when the connection returns', async ({
  server,
  openDevice,
}) => {
  const { student } = await createAssignment(server);
  const page = await openDevice(student, '/study/more');
  const getAccountStatus = () =>
    student.api.account.get().then(
      () => 200,
      (error) => error.status,
    );
  await findButton(page, 'Sign out').waitFor();

  await page.context().setOffline(true);
  await pressButton(page, 'Sign out');
  await expect(findField(page, 'Email address')).toBeVisible();
  expect(await getAccountStatus()).toBe(200);
  await page.context().setOffline(false);
  await expect.poll(getAccountStatus).toBe(401);
});

test('a refused item does not block the next, and its pages can still be saved', async ({
  server,
  openDevice,
}) => {
  const refused = await createAssignment(server);
  const { classroom, student } = refused;
  const accepted = await addAssignment(refused, 'Triangles');
  const page = await openDevice(student, refused.path);
  await queuePhoto(page);
  await page.goto(accepted.path);
  await queuePhoto(page);

  await classroom.owner.api.content.remove({ ...classroom.params, contentId: refused.contentId });
  await restoreUploads(page);
  await page.goto('/unsent');
  await expect.poll(accepted.getSubmission).toMatchObject({ version: 1 });
  await expect(findText(page, 'Work on Triangles')).toBeHidden();
  await expect(findText(page, 'Not sent')).toBeVisible();
  await expect(findText(page, 'This is no longer here.')).toBeVisible();
  await captureScreen(page, 'offline-refused');

  await pressButton(page, 'Open page.jpg');
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Save or share')]);
  expect((await readFile(await download.path())).length).toBeGreaterThan(10_000);
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await pressButton(page.getByRole('dialog'), 'Discard');
  await expect.poll(() => listDeviceFiles(page, 'unsent')).toEqual([]);
});

test('the draft answer to a deleted item can be read, copied and discarded', async ({
  server,
  openDevice,
}) => {
  const { classroom, student, path, contentId } = await createAssignment(server);
  const answer = 'The roots are 2 and 3, because (x − 2)(x − 3) = 0.';
  const page = await openDevice(student, path, { permissions: ['clipboard-read', 'clipboard-write'] });
  await fillField(page, /^Typed answer/, answer);
  await pickFiles(page, 'Take photo', await createNotebookPhoto());
  await findButton(page, /^Remove/).waitFor();

  await classroom.owner.api.content.remove({ ...classroom.params, contentId });
  await expect(findText(page, 'This is no longer here.')).toBeVisible();
  await expect(findText(page, answer)).toBeVisible();
  await captureScreen(page, 'offline-draft-of-deleted-item');

  await page.goto('/unsent');
  await expect(findText(page, 'Work on Quadratics')).toBeVisible();
  await expect(findButton(page, 'Open page.jpg')).toBeVisible();
  await captureScreen(page, 'offline-drafts');
  await pressButton(page, 'Copy');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(answer);
  await pressButton(page, 'Discard');
  await pressButton(page.getByRole('dialog'), 'Discard');
  await expect(findText(page, 'Everything is sent')).toBeVisible();
});

test('Unsent work opens a draft on the screen that sends it', async ({ server, openDevice }) => {
  const { student, path: contentPath } = await createAssignment(server);
  const { id: doubtId } = await student.api.doubts.ask({ ...student.params, text: 'Why two roots?' });
  const batchPath = buildStudentBatchPath(student);
  for (const path of [contentPath, `${batchPath}/ask-doubt`, `${batchPath}/doubts/${doubtId}`]) {
    const page = await openDevice(student, path);
    await page.getByRole('textbox').fill('x = 2');
    await navigateInApp(page, '/unsent');
    await findButton(page, 'Open').waitFor();
    await captureScreen(page, 'offline-draft-link');
    await pressButton(page, 'Open');
    await expect(page).toHaveURL(path);
    await expect(page.getByRole('textbox')).toHaveValue('x = 2');
  }
});

test('the draft reply to a deleted doubt stays readable', async ({ server, openDevice }) => {
  const { classroom, student } = await createAssignment(server);
  const { id: doubtId } = await student.api.doubts.ask({ ...student.params, text: 'Why two roots?' });
  const page = await openDevice(student, `${buildStudentBatchPath(student)}/doubts/${doubtId}`);
  await page.getByRole('textbox').fill('And when are they equal?');
  await classroom.owner.api.doubts.delete({ ...classroom.params, doubtId });
  await expect(findText(page, 'This is no longer here.')).toBeVisible();
  await expect(findText(page, 'And when are they equal?')).toBeVisible();
});

test('Unsent work lists a stored draft that has no label, and no other account’s draft', async ({
  server,
  openDevice,
}) => {
  const { student, contentId } = await createAssignment(server);
  const page = await openDevice(student, '/unsent');
  await findText(page, 'Everything is sent').waitFor();
  const name = `submission:${student.studentId}:${contentId}`;
  await writeStoredValue(page, `draft:v1:${student.userId}:${name}`, { text: 'x = 2', attachments: [] });
  await writeStoredValue(page, `draft:v1:otherUser:${name}`, { text: 'x = 5', attachments: [] });
  await page.reload();
  await expect(findText(page, 'x = 2')).toBeVisible();
  await expect(findText(page, 'x = 5')).toBeHidden();
});

test('work that the server refused can be edited and sent again', async ({ server, openDevice }) => {
  const { classroom, student, path, getSubmission } = await createAssignment(server);
  const page = await openDevice(student, path);
  await queuePhoto(page);
  await setValidUntil(classroom, student, '2020-01-31');
  await restoreUploads(page);
  await page.goto('/unsent');
  await expect(findText(page, 'Your access to this batch is not active. Ask your tutor.')).toBeVisible();

  await setValidUntil(classroom, student, null);
  await pressButton(page, 'Edit');
  await expect(page).toHaveURL(path);
  await pressButton(page, 'Edit');
  await pickFiles(page, 'Attach PDF', await createWorksheetPdf());
  await expect(findButton(page, 'Remove worksheet.pdf')).toBeVisible();
  await pressButton(page, 'Submit');
  await expect
    .poll(getSubmission)
    .toMatchObject({ files: [{ name: 'page.jpg' }, { name: 'worksheet.pdf' }] });
});

test('an expired student’s cached content locks at the next sync, without being opened', async ({
  server,
  openDevice,
}) => {
  const { classroom, student, path } = await createAssignment(server, [await createNotebookPhoto()]);
  const onlinePage = await openDevice(student, path, { serviceWorkers: 'allow' });
  await waitForServiceWorker(onlinePage);
  await expect.poll(() => listDeviceFiles(onlinePage, 'downloads')).toHaveLength(1);
  await expect.poll(() => readPersistedCache(onlinePage)).toContain('page.jpg');
  await onlinePage.goto('about:blank');

  await setValidUntil(classroom, student, '2020-01-31');
  await onlinePage.goto('/study/more');
  await expect.poll(() => listDeviceFiles(onlinePage, 'downloads')).toEqual([]);
  await expect.poll(() => readPersistedCache(onlinePage)).not.toContain('page.jpg');

  const page = await restartOffline(onlinePage, path);
  await expect(page.getByText('This is not saved on this device')).toBeVisible();
});

const testWithDatabaseProxy = test.extend({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async databaseProxy({}, provide) {
    const databaseProxy = await startDatabaseProxy(createTestDatabaseUrl());
    await provide(databaseProxy);
    databaseProxy.stop();
  },
  mongodbUrl: ({ databaseProxy }, provide) => provide(databaseProxy.url),
});

testWithDatabaseProxy(
  'a stalled database gives 503, and the third retry takes effect once',
  async ({ server, databaseProxy, openDevice }) => {
    const { classroom } = await createAssignment(server, [await createWorksheetPdf()]);
    const page = await openDevice(classroom.owner, `/w/${classroom.workspaceId}/files`);
    const responses = [];
    page.on('response', (response) => response.request().method() === 'DELETE' && responses.push(response));
    const listStatuses = () => responses.map((response) => response.status());
    await pressButton(page, 'Delete worksheet.pdf');

    const resumeCommands = databaseProxy.stallCommands();
    try {
      await pressButton(page, 'Delete');
      await expect.poll(listStatuses, { timeout: 120_000 }).toEqual([503, 503, 503]);
    } finally {
      resumeCommands();
    }

    await expect.poll(listStatuses).toEqual([503, 503, 503, 200]);
    await expect(findText(page, '0 KB of 1 GB used')).toBeVisible();
    expect(
      new Set(responses.map((response) => response.request().headers()[IDEMPOTENCY_KEY_HEADER])).size,
    ).toBe(1);
  },
);
