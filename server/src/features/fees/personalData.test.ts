import { createFeeFixture, startTestServer } from '@tuition/dev/testing';
import { afterAll, expect, test } from 'vitest';
import { createScope, loadWorkspaceScope } from '../../access/crossWorkspace';
import { erasePerson, exportPerson } from './personalData';
import { buildTermsSheet } from './sheets';

const PRIVATE_TEXT = 'Father lost his job';

const server = await startTestServer();
afterAll(() => server.stop());

async function createAnnotatedFixture() {
  const { owner, workspaceId, student, studentParams, payFee, getStatement } = await createFeeFixture(server);
  await owner.api.fees.setTerms({
    ...studentParams,
    enrolmentId: student.enrolmentId,
    concessionInr: 300,
    reason: PRIVATE_TEXT,
  });
  await payFee(1000, { note: PRIVATE_TEXT });
  const scope = await loadWorkspaceScope(createScope(server.runtime), workspaceId);
  return { scope, getStatement, person: { userId: student.userId, studentIds: [student.studentId] } };
}

test('erasure clears notes and reasons, and keeps the amounts', async () => {
  const { scope, person, getStatement } = await createAnnotatedFixture();
  await erasePerson(scope, person);
  const statement = await getStatement();
  expect(JSON.stringify(statement)).not.toContain(PRIVATE_TEXT);
  expect(statement).toMatchObject({
    balanceInr: 200,
    terms: [{ concessionInr: 300 }],
    entries: [{ amountInr: 1000 }],
  });
});

test('a person’s export has their dues and payments', async () => {
  const { scope, person } = await createAnnotatedFixture();
  expect(await exportPerson(scope, person)).toMatchObject({
    feeRecords: [{ dueInr: 1200 }],
    payments: [{ amountInr: 1000 }],
  });
});

test('the full export lists concessions', async () => {
  const { scope } = await createAnnotatedFixture();
  const rows = [];
  for await (const row of buildTermsSheet(scope).rows) rows.push(row);
  expect(rows).toEqual([['Aarav Mehta', null, 'Class 10 Maths', null, 300, PRIVATE_TEXT]]);
});
