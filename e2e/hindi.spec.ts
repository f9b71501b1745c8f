import { addActiveStudent, addPaperMarks, createClassroom, findSignInCode } from '@tuition/dev/testing';
import {
  buildBatchPath,
  captureScreen,
  chooseOption,
  expect,
  fillField,
  findField,
  findText,
  openTab,
  pressButton,
  test,
} from './support';
import { addAssignment } from './support/assignment';
import { readPersistedCache } from './support/deviceStorage';

const HINDI_DEVICE = { locale: 'hi-IN' };

/** A student who has missed a class, has one mark, and has paid ₹1,000 of ₹1,500. */
async function createStudentWithHistory(server) {
  server.clock.setTime('2037-01-05T09:00+05:30');
  const classroom = await createClassroom(server);
  const { owner, params } = classroom;
  const student = await addActiveStudent(classroom, 'श्रद्धा त्रिपाठी');
  await owner.api.attendance.save({
    ...params,
    classKey: '2037-01-05_1800',
    presentIds: [],
    absentIds: [student.studentId],
  });
  await addPaperMarks(classroom, student.params, 'त्रिकोणमिति', 14.5);
  await owner.api.fees.recordPayment({
    ...student.params,
    amountInr: 1000,
    mode: 'cash',
    paidOn: '2037-01-05',
  });
  return { classroom, owner, student };
}

async function downloadFile(page, linkName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', { name: linkName }).click(),
  ]);
  if (process.env.SCREENSHOTS) await download.saveAs(`screenshots/hindi-${download.suggestedFilename()}`);
  return download;
}

test('Hindi chosen before sign-in reaches errors, the mail and the first screen', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice();
  await chooseOption(page, 'हिन्दी');
  await expect(page.locator('html')).toHaveAttribute('lang', 'hi');
  await expect(findText(page, 'हिन्दी अनुवाद AI मॉडल ने किया है।')).toBeVisible();
  await fillField(page, 'ईमेल', 'asha');
  await pressButton(page, 'कोड भेजें');
  await expect(findText(page, 'सही ईमेल डालें, जैसे name@gmail.com')).toBeVisible();
  await captureScreen(page, 'hindi-sign-in');

  await fillField(page, 'ईमेल', 'asha@example.com');
  await pressButton(page, 'कोड भेजें');
  await findField(page, '6 अंकों का कोड').waitFor();
  expect(server.mailCatcher.mails.at(-1).text).toContain('आपका साइन इन कोड');
  await fillField(page, '6 अंकों का कोड', findSignInCode(server.mailCatcher, 'asha@example.com'));
  await pressButton(page, 'साइन इन करें');
  await expect(findText(page, 'मुझे पढ़ाना है')).toBeVisible();
});

test('the public deletion page starts in the language of the device', async ({ openDevice }) => {
  const page = await openDevice(undefined, '/delete-account', HINDI_DEVICE);
  await expect(findText(page, 'अपना Tuition अकाउंट मिटाएँ')).toBeVisible();
});

test("a tutor's screens and class times are in Hindi", async ({ server, openDevice }) => {
  const { classroom, owner } = await createStudentWithHistory(server);
  const page = await openDevice(owner, '/', HINDI_DEVICE);
  await expect(findText(page, /शाम\s6:00/).first()).toBeVisible();
  await captureScreen(page, 'hindi-tutor-home');
  await page.goto(`${buildBatchPath(classroom)}?section=fees`);
  await expect(findText(page, 'जनवरी 2037')).toBeVisible();
  await captureScreen(page, 'hindi-batch-fees');
});

test("a student reads an English tutor's notification in Hindi", async ({ server, openDevice }) => {
  const { classroom, owner, student } = await createStudentWithHistory(server);
  await addAssignment({ classroom, student }, 'द्विघात समीकरण');
  await owner.api.timetable.cancelClass({ ...classroom.params, classKey: '2037-01-07_1800' });
  const page = await openDevice(student, '/', HINDI_DEVICE);
  await findText(page, 'बाकी काम').waitFor();
  await captureScreen(page, 'hindi-student-home');
  await pressButton(page, /^नोटिफ़िकेशन/);
  await expect(findText(page, /7 जनवरी 2037, शाम 6:00 बजे वाली क्लास रद्द है/)).toBeVisible();
  await captureScreen(page, 'hindi-notifications');
});

test('a choice under More is stored on the account, for push', async ({ server, openDevice }) => {
  const student = await addActiveStudent(await createClassroom(server));
  const getStoredCode = async () => (await student.api.account.get()).languageCode;
  const page = await openDevice(student);
  await openTab(page, 'More');
  await chooseOption(page, 'हिन्दी');
  await expect.poll(getStoredCode).toBe('hi');
  await captureScreen(page, 'hindi-more');
  await chooseOption(page, 'English');
  await expect.poll(getStoredCode).toBe('en');
});

test('a choice made offline survives a restart without a network', async ({ server, openDevice }) => {
  const student = await addActiveStudent(await createClassroom(server));
  const page = await openDevice(student, '/', { serviceWorkers: 'allow' });
  await openTab(page, 'More');
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, { timeout: 120_000 });
  await expect.poll(() => readPersistedCache(page)).toContain(student.email);
  await page.context().setOffline(true);
  await chooseOption(page, 'हिन्दी');
  await findText(page, 'भाषा').waitFor();
  await page.reload();
  await expect(page.getByRole('tab', { name: 'होम' })).toBeVisible();
});

test('a parent without JavaScript switches once for both pages and their PDFs', async ({
  server,
  openDevice,
}) => {
  const { classroom, owner, student } = await createStudentWithHistory(server);
  await owner.api.paymentLinks.saveSettings({
    workspaceId: classroom.workspaceId,
    method: 'upi',
    upiId: 'asha@okbank',
  });
  const { url } = await owner.api.parents.createLink(student.params);
  const page = await openDevice(undefined, url, { javaScriptEnabled: false });
  await page.getByRole('link', { name: 'हिन्दी' }).click();
  await expect(findText(page, 'जनवरी 2037')).toBeVisible();
  await captureScreen(page, 'hindi-parents-page');
  expect((await downloadFile(page, 'रिपोर्ट कार्ड (PDF)')).suggestedFilename()).toBe('रिपोर्ट कार्ड 2037-01.pdf');
  expect(await (await downloadFile(page, /^रसीद /)).failure()).toBeNull();

  await page.goto((await owner.api.paymentLinks.create(student.params)).url);
  await expect(page.getByRole('link', { name: 'UPI ऐप से पेमेंट करें' })).toBeVisible();
  await captureScreen(page, 'hindi-payment-page');
});
