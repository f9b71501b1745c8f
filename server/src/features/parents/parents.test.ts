import {
  addActiveStudent,
  addPaperMarks,
  addRollStudent,
  createClassroom,
  getServerDate,
  listNotifications,
  signInUser,
  startTestServer,
  submitConsent,
} from '@tuition/dev/testing';
import { range } from 'es-toolkit';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createScope, loadWorkspaceScope } from '../../access/crossWorkspace';
import { buildReportCardBlocks } from './buildReportCard';
import { parentsFeature } from './feature';

const server = await startTestServer();
afterAll(() => server.stop());

let classroom, api, kabir, meera, url;

beforeEach(async () => {
  server.clock.setTime('2037-01-05T20:00+05:30');
  classroom = await createClassroom(server);
  ({ api } = classroom.owner);
  kabir = await addRollStudent(classroom, { name: 'Kabir Rao' });
  meera = await addRollStudent(classroom, { name: 'Meera Iyer' });
  ({ url } = await api.parents.createLink(kabir));
});

async function fetchText(pageUrl = url) {
  return (await fetch(pageUrl)).text();
}

function recordPayment(student, fields = {}) {
  const payment = { amountInr: 1000, mode: 'cash', paidOn: getServerDate(server) };
  return api.fees.recordPayment({ ...student, ...payment, ...fields });
}

function markKabirAbsent() {
  const marks = { presentIds: [meera.studentId], absentIds: [kabir.studentId] };
  return api.attendance.save({ ...classroom.params, classKey: '2037-01-05_1800', ...marks });
}

function loadScope() {
  return loadWorkspaceScope(createScope(server.runtime), classroom.workspaceId);
}

async function listNames(consent) {
  const { items } = await api.parents.list({ workspaceId: classroom.workspaceId, consent });
  return items.map(({ studentName }) => studentName);
}

test('the list of parents is searched by the name of the student', async () => {
  const { items } = await api.parents.list({ workspaceId: classroom.workspaceId, search: 'meer' });
  expect(items.map(({ id }) => id)).toEqual([meera.studentId]);
});

describe('the link', () => {
  test('parallel requests create one link', async () => {
    const links = await Promise.all(range(5).map(() => api.parents.createLink(meera)));
    expect(new Set(links.map((link) => link.url)).size).toBe(1);
  });

  test('a revoked link opens nothing, even after a new one is made', async () => {
    const { id: paymentId } = await recordPayment(kabir);
    const paths = ['', '/receipts', `/receipts/${paymentId}`, '/report-card'];
    const listStatuses = () => Promise.all(paths.map(async (path) => (await fetch(url + path)).status));
    expect(await listStatuses()).toEqual([200, 200, 200, 200]);
    await api.parents.revokeLink(kabir);
    await api.parents.createLink(kabir);
    expect(await listStatuses()).toEqual([404, 404, 404, 404]);
  });

  test('a link with a wrong signature answers 404', async () => {
    expect((await fetch(url.slice(0, -32) + '0'.repeat(32))).status).toBe(404);
  });

  test('a link stops when its workspace is deleted', async () => {
    await api.workspaces.delete({ workspaceId: classroom.workspaceId, confirmedName: 'Sunrise Classes' });
    expect((await fetch(url)).status).toBe(404);
  });

  test.each(['get', 'createLink', 'revokeLink', 'getReportSummary', 'downloadReportCard'])(
    "%s answers 404 for another workspace's student",
    async (action) => {
      const { owner, workspaceId } = await createClassroom(server);
      const request = owner.api.parents[action]({
        workspaceId,
        studentId: kabir.studentId,
        month: '2037-01',
      });
      await expect(request).rejects.toMatchObject({ status: 404 });
    },
  );

  test("a classmate's receipt answers 404", async () => {
    const { id: paymentId } = await recordPayment(meera);
    expect((await fetch(`${url}/receipts/${paymentId}`)).status).toBe(404);
  });
});

describe('the page', () => {
  test('holds nothing of a classmate and no staff note', async () => {
    await markKabirAbsent();
    await addPaperMarks(classroom, meera, 'Retest', 7);
    await recordPayment(kabir, { note: 'Always late' });
    const page = await fetchText();
    expect(page).toContain('0 of 1 class');
    expect(page).not.toMatch(/Meera|Retest|Always late/);
  });

  test('shows markup in a title as text', async () => {
    await addPaperMarks(classroom, kabir, '<img src=x>', 7);
    expect(await fetchText()).toContain('&lt;img src=x&gt;');
  });

  test('leaves out a reversed payment', async () => {
    const { id: entryId } = await recordPayment(kabir);
    await api.fees.reverseEntry({ ...kabir, entryId, reason: 'Wrong student' });
    expect(await fetchText()).toContain('No payments yet.');
  });

  test('shows this month when the month is not valid', async () => {
    expect(await fetchText(`${url}?month=2037-13`)).toContain('<h2>January 2037</h2>');
  });

  test('stays under 30 KB with two years of fees and a month full of long titles', async () => {
    server.clock.setTime('2039-01-05T20:00+05:30');
    const owner = await signInUser(server, 'Asha Verma', classroom.owner.email);
    ({ api } = owner);
    for (const amountInr of range(100, 124)) {
      await recordPayment(kabir, { amountInr });
      await addPaperMarks({ ...classroom, owner }, kabir, 'गणित '.repeat(24), 15);
    }
    const page = await fetchText();
    expect(page).toMatch(/4 more in the report card[^]*Earlier dues[^]*Older receipts/);
    expect(Buffer.byteLength(page)).toBeLessThan(30_000);
  }, 60_000);
});

test('the report card totals the month', async () => {
  await markKabirAbsent();
  await addPaperMarks(classroom, kabir, 'Algebra', 12.1);
  await addPaperMarks(classroom, kabir, 'Geometry', 18.2);
  const scope = await loadScope();
  const blocks = await buildReportCardBlocks(scope, kabir.studentId, '2037-01');
  expect(blocks.map((block) => block.totalRow).filter(Boolean)).toEqual([
    ['Total', '0', '1', '0%'],
    ['Total', '', '', '30.3 / 40', '75.8%'],
  ]);
});

test("a month's report leaves out other months", async () => {
  await markKabirAbsent();
  await addPaperMarks(classroom, kabir, 'Algebra', 12);
  expect(await api.parents.getReportSummary({ ...kabir, month: '2037-02' })).toEqual({
    attendancePercent: null,
    marksPercent: null,
  });
});

describe('consent', () => {
  test('staff see who is missing', async () => {
    await submitConsent(url, 'give', 'Sunita Rao');
    expect(await listNames('missing')).toEqual(['Meera Iyer']);
    expect(await listNames('given')).toEqual(['Kabir Rao']);
  });

  test('each answer is kept with who and when', async () => {
    await submitConsent(url, 'give', 'Sunita Rao');
    server.clock.setTime('2037-02-01T12:00Z');
    await submitConsent(url, 'withdraw', 'Vijay Rao');
    expect((await api.parents.get(kabir)).consentHistory).toEqual([
      { isGiven: false, guardianName: 'Vijay Rao', at: expect.stringContaining('2037-02-01') },
      { isGiven: true, guardianName: 'Sunita Rao', at: expect.stringContaining('2037-01-05') },
    ]);
  });

  test('a form that is submitted twice is stored once', async () => {
    await Promise.all(range(2).map(() => submitConsent(url, 'give', 'Sunita Rao')));
    expect((await api.parents.get(kabir)).consentHistory).toHaveLength(1);
  });

  test('the owner is told of a withdrawal', async () => {
    await submitConsent(url, 'withdraw', 'Sunita Rao');
    expect((await listNotifications(server, classroom.owner))[0].text).toContain('withdrew consent');
  });

  test('a blank name is refused with an explanation', async () => {
    const response = await submitConsent(url, 'give', '  ');
    expect(await response.text()).toContain('Enter your name');
    expect(await listNames('given')).toEqual([]);
  });

  test('the eleventh answer in an hour is refused', async () => {
    await Promise.all(range(10).map(() => submitConsent(url, 'give', 'Sunita Rao')));
    expect((await submitConsent(url, 'give', 'Sunita Rao')).status).toBe(429);
  });
});

test("erasing a person ends the link and removes the guardian's name", async () => {
  const student = await addActiveStudent(classroom);
  await submitConsent((await api.parents.createLink(student.params)).url, 'give', 'Nita Mehta');
  await parentsFeature.erasePerson(await loadScope(), {
    userId: student.userId,
    studentIds: [student.studentId],
  });
  expect(await api.parents.get(student.params)).toMatchObject({
    url: null,
    consent: null,
    consentHistory: [],
  });
});

describe('paying from the page', () => {
  const submitPayForm = () => fetch(`${url}/pay`, { method: 'POST' });

  test('the button leads to the payment page of that student', async () => {
    const response = await submitPayForm();
    expect(new URL(response.url).pathname).toMatch(/^\/pay\//);
    expect(await response.text()).toContain('Kabir Rao');
  });

  test('the button is shown only while money is owed', async () => {
    expect(await fetchText()).toContain('Pay ₹1,500');
    await recordPayment(kabir, { amountInr: 1500 });
    expect(await fetchText()).not.toContain('Pay ₹');
  });

  test('a link that is turned off gives no payment page', async () => {
    await api.parents.revokeLink(kabir);
    expect((await submitPayForm()).status).toBe(404);
  });
});
