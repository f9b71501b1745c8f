import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@tuition/core/common';
import {
  addActiveStudent,
  createApiClient,
  createClassroom,
  deliverNotifications,
  getStoredCollection,
  registerPushDevice,
  startTestServer,
} from '@tuition/dev/testing';
import { afterAll, describe, expect, test } from 'vitest';
import { studentCollection } from './features/students';

const server = await startTestServer();
afterAll(() => server.stop());
server.clock.setTime('2037-01-05T09:00+05:30');

const classroom = await createClassroom(server, { plan: 'growth' });
const { owner, workspaceId, params } = classroom;
const student = await addActiveStudent(classroom);
const hindiApi = createApiClient(server.url, owner.token, 'hi');
await owner.api.paymentLinks.saveSettings({ workspaceId, method: 'upi', upiId: 'asha@okbank' });
const paymentLink = await owner.api.paymentLinks.create(student.params);
const parentLink = await owner.api.parents.createLink(student.params);

function findMail(email) {
  return server.mailCatcher.mails.findLast((mail) => mail.to === email);
}

async function fetchText(url, headers) {
  return (await fetch(url, { headers })).text();
}

test.each([
  ['hi', 'आपका साइन इन कोड'],
  ['hi-IN,en;q=0.8', 'आपका साइन इन कोड'],
  ['en-IN,hi;q=0.8', 'Your sign-in code'],
  ['ta', 'Your sign-in code'],
  [';;q=,', 'Your sign-in code'],
])('with Accept-Language %s, the sign-in mail says %s', async (acceptLanguage, expectedText) => {
  const email = `${randomUUID()}@example.com`;
  await createApiClient(server.url, undefined, acceptLanguage).auth.requestCode({ email });
  expect(findMail(email).text).toContain(expectedText);
});

test("a team invitation is in its sender's language", async () => {
  await hindiApi.team.invite({ workspaceId, email: 'ravi@example.com', role: 'teacher', batchIds: [] });
  expect(findMail('ravi@example.com').text).toContain('ने आपको अपनी टीम में बुलाया है');
});

test("a sheet's headings follow the request", async () => {
  await owner.api.attendance.save({
    ...params,
    classKey: '2037-01-05_1800',
    presentIds: [student.studentId],
    absentIds: [],
  });
  const { body } = await hindiApi.attendance.exportRegister({ ...params, month: '2037-01', format: 'csv' });
  expect(await body.text()).toContain('छात्र,"5 जनवरी 2037, शाम 6:00",हाज़िर,गैरहाज़िर');
});

test("a workspace export keeps the app's language in an English browser", async () => {
  const { downloadPath } = await hindiApi.workspaceExport.createDownload({
    workspaceId,
    includesFiles: false,
  });
  // A zip file stores its entries' names uncompressed.
  expect(await fetchText(server.url + downloadPath, { 'accept-language': 'en' })).toContain('छात्र.csv');
});

test("one notification is pushed in each recipient's language", async () => {
  const hindiStudent = await addActiveStudent(classroom, 'Meera Iyer');
  await hindiStudent.api.account.setLanguage({ languageCode: 'hi' });
  await deliverNotifications(server);
  const targets = await Promise.all([student, hindiStudent].map(registerPushDevice));
  await owner.api.timetable.cancelClass({ ...params, classKey: '2037-01-07_1800', note: 'Rain' });
  await deliverNotifications(server);
  expect(targets.map((target) => server.standIns.pushSender.listMessages(target).at(-1).body)).toEqual([
    'Class 10 Maths on 07/01/2037, 6:00 PM is cancelled. Rain',
    'Class 10 Maths की 7 जनवरी 2037, शाम 6:00 बजे वाली क्लास रद्द है। Rain',
  ]);
});

test('an unsupported language is refused', async () => {
  await expect(student.api.account.setLanguage({ languageCode: 'xx' })).rejects.toMatchObject({
    status: 400,
  });
});

test("an erased student is named in the owner's language", async () => {
  const hindiClassroom = await createClassroom(server);
  await hindiClassroom.owner.api.account.setLanguage({ languageCode: 'hi' });
  const { api, studentId } = await addActiveStudent(hindiClassroom);
  await api.account.delete();
  server.clock.advanceTime(10 * MINUTE_MS);
  await server.runJob('erase-accounts');
  expect(await getStoredCollection(server, studentCollection).findOne({ _id: studentId })).toMatchObject({
    name: 'मिटाया गया छात्र',
  });
});

describe.each([
  ['the payment page', paymentLink.url],
  ["the parents' page", parentLink.url],
])('%s', (_name, url) => {
  test('follows Accept-Language, in its months too', async () => {
    expect(await fetchText(url, { 'accept-language': 'hi-IN' })).toContain('Class 10 Maths, जनवरी 2037');
  });

  test.each([
    ['the switch outranks the cookie', '?lang=en', { cookie: 'lang=hi' }, 'en'],
    ['the cookie outranks Accept-Language', '', { cookie: 'lang=hi', 'accept-language': 'en' }, 'hi'],
    ['an unknown code is ignored', '?lang="><b>', { cookie: 'lang=%', 'accept-language': 'hi' }, 'hi'],
  ])('%s', async (_description, query, headers, expectedCode) => {
    expect(await fetchText(url + query, headers)).toContain(`<html lang="${expectedCode}">`);
  });

  test('says that its Hindi is model-translated', async () => {
    expect(await fetchText(`${url}?lang=hi`)).toContain('हिन्दी अनुवाद AI मॉडल ने किया है।');
  });

  test('explains a broken link in the chosen language', async () => {
    expect(await fetchText(`${url}x?lang=hi`)).toContain('नया लिंक माँगें');
  });
});

test('the switch keeps the month that is shown', async () => {
  expect(await fetchText(`${parentLink.url}?month=2036-12`)).toContain('href="?month=2036-12&amp;lang=hi"');
});
