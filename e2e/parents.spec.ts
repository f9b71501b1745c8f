import { readFile } from 'node:fs/promises';
import { addPaperMarks, addRollStudent, createClassroom } from '@tuition/dev/testing';
import {
  captureScreen,
  chooseOption,
  expect,
  fillField,
  findText,
  openTab,
  pressButton,
  test,
} from './support';
import { captureWhatsAppMessage } from './support/whatsApp';

/** A child without a login, with three of four classes, two marks and ₹1,000 paid of ₹1,500. */
async function createChildWithHistory(server) {
  server.clock.setTime('2037-01-05T09:00+05:30');
  const classroom = await createClassroom(server);
  const { api } = classroom.owner;
  const child = await addRollStudent(classroom, {
    name: 'श्रद्धा त्रिपाठी',
    rollNumber: '014',
    guardianName: 'Sunita Tripathi',
    guardianPhone: '98765 43210',
  });
  await addRollStudent(classroom, { name: 'Meera Iyer' });
  server.clock.setTime('2037-01-15T09:00+05:30');
  for (const day of ['05', '07', '09', '12']) {
    const [presentIds, absentIds] = day === '07' ? [[], [child.studentId]] : [[child.studentId], []];
    await api.attendance.save({
      ...classroom.params,
      classKey: `2037-01-${day}_1800`,
      presentIds,
      absentIds,
    });
  }
  await addPaperMarks(classroom, child, 'Quadratic equations', 17.5);
  await addPaperMarks(classroom, child, 'त्रिकोणमिति', 14.5);
  await api.fees.recordPayment({ ...child, amountInr: 1000, mode: 'cash', paidOn: '2037-01-15' });
  return { ...classroom, child };
}

async function downloadFile(page, linkName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', { name: linkName }).click(),
  ]);
  if (process.env.SCREENSHOTS) await download.saveAs(`screenshots/${download.suggestedFilename()}`);
  return readFile(await download.path(), 'latin1');
}

test('a report sent on WhatsApp opens without an app, a login or JavaScript', async ({
  server,
  openDevice,
}) => {
  const { owner } = await createChildWithHistory(server);
  const page = await openDevice(owner);
  await openTab(page, 'More');
  await pressButton(page, 'Parents');
  const message = await captureWhatsAppMessage(page, () => pressButton(page, /Send the report of श्रद्धा/));
  expect(message).toEqual({
    phone: '919876543210',
    text: expect.stringContaining('Attendance: 75%\nMarks: 80%'),
  });
  await captureScreen(page, 'parents-reports');

  const [url] = /http\S+/.exec(message.text);
  const parentPage = await openDevice(undefined, 'about:blank', { javaScriptEnabled: false });
  const requestedUrls = [];
  parentPage.on('request', (request) => requestedUrls.push(request.url()));
  await parentPage.goto(url);
  await expect(parentPage.getByRole('heading', { level: 1 })).toHaveText('श्रद्धा त्रिपाठी');
  await expect(parentPage.getByRole('main')).toContainText(/3 of 4 classes[^]*17\.5 \/ 20[^]*₹500[^]*₹1,000/);
  expect(requestedUrls).toEqual([url]);
  expect(await parentPage.context().cookies()).toEqual([]);
  await captureScreen(parentPage, 'parents-page');
  expect(await downloadFile(parentPage, 'Report card (PDF)')).toMatch(/^%PDF-/);
  expect(await downloadFile(parentPage, /^Receipt/)).toMatch(/^%PDF-/);
});

test('a guardian gives and withdraws consent, until the tutor turns the link off', async ({
  server,
  openDevice,
}) => {
  const { owner, workspaceId } = await createChildWithHistory(server);
  const page = await openDevice(owner, `/w/${workspaceId}/parents`);
  await openTab(page, 'Consent');
  const message = await captureWhatsAppMessage(page, () => pressButton(page, /Ask for consent for श्रद्धा/));
  await captureScreen(page, 'parents-consent-missing');

  const parentPage = await openDevice(undefined, /http\S+/.exec(message.text)[0], {
    javaScriptEnabled: false,
  });
  await fillField(parentPage, 'Your full name', 'Sunita Tripathi');
  await pressButton(parentPage, 'Give consent');
  await expect(findText(parentPage, 'Consent given by Sunita Tripathi on 15/01/2037')).toBeVisible();
  await captureScreen(parentPage, 'parents-page-consent');
  await expect(findText(page, 'श्रद्धा त्रिपाठी')).toBeHidden();
  await expect(findText(page, 'Meera Iyer')).toBeVisible();

  await fillField(parentPage, 'Your full name', 'Ravi Tripathi');
  await pressButton(parentPage, 'Withdraw consent');
  await chooseOption(page, 'Withdrawn');
  await pressButton(page, /Consent withdrawn by Ravi Tripathi on 15 Jan 2037/);
  await expect(findText(page, 'Consent given by Sunita Tripathi on 15 Jan 2037')).toBeVisible();
  await captureScreen(page, 'parents-student-section');

  await pressButton(page, 'Turn off link');
  await pressButton(page.getByRole('dialog'), 'Turn off link');
  await expect(findText(page, 'Create link')).toBeVisible();
  await parentPage.reload();
  await expect(parentPage.getByRole('heading')).toHaveText('This link does not work');
  await captureScreen(parentPage, 'parents-page-revoked');
});
