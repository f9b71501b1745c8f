import { readFileSync } from 'node:fs';
import { addBatch, addMember, createClassroom, createInstitute, startTestServer } from '@tuition/dev/testing';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { addRollStudent } from '../../../../dev/support/roll';

const server = await startTestServer();
server.clock.setTime(new Date('2037-06-10T06:00:00Z'));
afterAll(() => server.stop());

function readSample(name) {
  return { fileBase64: readFileSync(new URL(`../../../../samples/${name}`, import.meta.url), 'base64') };
}

function previewImport({ owner, workspaceId }, source, options = {}) {
  return owner.api.imports.preview({ workspaceId, source, ...options });
}

function commitImport({ owner, workspaceId }, source, options = {}) {
  return owner.api.imports.commit({ workspaceId, source, ...options });
}

async function readRoll({ owner, workspaceId }) {
  const { items } = await owner.api.students.list({ workspaceId });
  const students = await Promise.all(
    items.map(({ id }) => owner.api.students.get({ workspaceId, studentId: id })),
  );
  return students.map(({ name, contact, enrolments }) => [
    name,
    contact.phone,
    contact.guardianName,
    contact.guardianPhone,
    contact.email,
    ...enrolments.flatMap(({ batchTitle, joinedOn }) => [batchTitle, joinedOn]),
  ]);
}

async function getDuesInr({ owner, workspaceId }) {
  return (await owner.api.home.getTutorHome({ workspaceId })).feeDuesInr;
}

const SAMPLE_ROLLS = ['roll-clean.csv', 'roll-as-typed.csv', 'roll-as-typed.xlsx'];

test.each(SAMPLE_ROLLS)('%s previews as 4 students in 3 batches who owe ₹1,29,200', async (name) => {
  const { summary } = await previewImport(await createInstitute(server), readSample(name));
  expect(summary).toMatchObject({
    newStudentCount: 4,
    newBatchCount: 3,
    balanceInr: 129_200,
    problemRowCount: 0,
  });
});

test.each(SAMPLE_ROLLS)('%s gives the expected roll', async (name) => {
  const institute = await createInstitute(server);
  await commitImport(institute, readSample(name));
  expect(await readRoll(institute)).toEqual([
    [
      'Aarav Mehta',
      '+919000000101',
      'Rakesh Mehta',
      '+919000000201',
      'mehta@example.com',
      'Class 10 Maths',
      '2026-04-05',
    ],
    [
      'Diya Mehta',
      null,
      'Rakesh Mehta',
      '+919000000201',
      'mehta@example.com',
      'Class 8 Science',
      '2026-04-05',
    ],
    ["Renée D'Souza", '+919000000104', null, null, null, 'JEE Physics', '2026-07-01'],
    ['श्रद्धा त्रिपाठी', '+919000000103', 'सुनील त्रिपाठी', '+919000000203', null, 'Class 10 Maths', '2026-06-16'],
  ]);
});

test('past joining dates leave only the opening balances and this month due', async () => {
  const institute = await createInstitute(server);
  await commitImport(institute, readSample('roll-clean.csv'));
  expect(await getDuesInr(institute)).toBe(129_200 + 16_700);
});

test('importing the typed roll after the clean one adds nothing', async () => {
  const institute = await createInstitute(server);
  await commitImport(institute, readSample('roll-clean.csv'));
  expect(await commitImport(institute, readSample('roll-as-typed.csv'))).toMatchObject({
    unchangedStudentCount: 4,
  });
  expect(await getDuesInr(institute)).toBe(129_200 + 16_700);
});

test('two simultaneous imports of one file add each student once', async () => {
  const institute = await createInstitute(server);
  await Promise.all(range(2).map(() => commitImport(institute, readSample('roll-clean.csv'))));
  expect(await readRoll(institute)).toHaveLength(4);
});

test('importing any sheet of namesakes twice adds nothing', async () => {
  const rowArbitrary = fc.tuple(
    fc.constantFrom('Kabir Rao', 'rao kabir'),
    fc.constantFrom('', '9000000101', '9000000102'),
    fc.constantFrom('', '1', '2'),
    fc.constantFrom('', 'Suresh', 'Mahesh'),
    fc.constantFrom('', 'Maths', 'Science'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(rowArbitrary, { minLength: 2, maxLength: 8 }), async (rows) => {
      const institute = await createInstitute(server);
      const source = {
        text: ['Name,Phone,Roll no,Father,Batch', ...rows.map((row) => row.join(','))].join('\n'),
      };
      await commitImport(institute, source);
      expect((await previewImport(institute, source)).summary).toMatchObject({
        newStudentCount: 0,
        updatedStudentCount: 0,
      });
    }),
    { numRuns: 25 },
  );
});

test('the sample with errors names the row and cause of each', async () => {
  const { problems, sampleRows } = await previewImport(
    await createInstitute(server),
    readSample('roll-with-errors.csv'),
  );
  expect(problems.map(({ rowNumber, message }) => [rowNumber, message.key])).toEqual([
    [2, 'imports.problems.roundedPhone'],
    [3, 'imports.problems.invalidDate'],
    [4, 'imports.problems.noName'],
    [5, 'imports.problems.fractionalAmount'],
  ]);
  expect(sampleRows).toMatchObject([{ rowNumber: 6, name: 'Ishan Bose' }]);
});

test('a preview saves nothing', async () => {
  const institute = await createInstitute(server);
  await previewImport(institute, readSample('roll-clean.csv'));
  expect(await readRoll(institute)).toEqual([]);
});

test('an Aadhaar column reaches no collection, even when it is matched to a field', async () => {
  await commitImport(
    await createInstitute(server),
    { text: 'Name,Aadhar No\nKabir Rao,0000/0000/0001' },
    { fields: ['name', 'rollNumber'] },
  );
  const collections = await server.runtime.database.collections();
  const documents = await Promise.all(collections.map((collection) => collection.find().toArray()));
  expect(JSON.stringify(documents)).not.toContain('0000/0000/0001');
});

test("a lower fee than the batch's is billed to that student alone", async () => {
  const classroom = await createClassroom(server);
  await commitImport(classroom, {
    text: 'Name,Batch,Fee\nKabir Rao,10th maths,1200\nZoya Khan,Maths - Std 10,',
  });
  expect(await getDuesInr(classroom)).toBe(1200 + 1500);
});

test('a pasted list of names joins the chosen batch', async () => {
  const classroom = await createClassroom(server);
  await commitImport(classroom, { text: 'Kabir Rao\nZoya Khan\n' }, classroom.params);
  expect((await classroom.owner.api.batches.get(classroom.params)).activeCount).toBe(2);
});

test('an import fills empty details and overwrites none', async () => {
  const classroom = await createClassroom(server);
  const student = await addRollStudent(classroom, { phone: '9000000101', guardianName: 'Sunita Rao' });
  await commitImport(classroom, {
    text: 'Name,Phone,Father,Parent mobile\nKabir Rao,9000000101,Suresh Rao,9000000201',
  });
  expect((await classroom.owner.api.students.get(student)).contact).toMatchObject({
    guardianName: 'Sunita Rao',
    guardianPhone: '+919000000201',
  });
});

test.each([
  ['one student in two batches', 'Kabir Rao,9000000101,Maths\nKabir Rao,9000000101,Science', 1],
  ['namesakes with different phones', 'Kabir Rao,9000000101,Maths\nKabir Rao,9000000102,Maths', 2],
])('%s count correctly', async (_description, rows, newStudentCount) => {
  const { summary } = await previewImport(await createInstitute(server), {
    text: `Name,Phone,Batch\n${rows}`,
  });
  expect(summary).toMatchObject({ newStudentCount, problemRowCount: 0 });
});

test.each([
  ['repeatedRow', 'Name,Batch\nKabir Rao,Maths\nKabir Rao,Maths'],
  ['feeWithoutBatch', 'Name,Fee\nKabir Rao,500'],
  ['extraCells', 'Name,Batch,Fee\nKabir Rao,Maths,1,500'],
  ['aadhaar', 'Name,Roll no\nKabir Rao,0000 0000 0001'],
  ['lostLetters', 'Name,Batch\n????? ?????,Maths'],
  ['negativeAmount', 'Name,Batch,Balance\nKabir Rao,Maths,(500)'],
  ['invalidAmount', 'Name,Batch,Balance\nKabir Rao,Maths,3.000'],
])('the preview reports %s', async (cause, text) => {
  const { problems } = await previewImport(await createInstitute(server), { text });
  expect(problems).toMatchObject([{ message: { key: `imports.problems.${cause}` } }]);
});

test('a title that fits two batches is reported', async () => {
  const classroom = await createClassroom(server, { name: 'Morning' });
  await addBatch(classroom, { name: 'Evening' });
  const { problems } = await previewImport(classroom, { text: 'Name,Batch\nKabir Rao,Class 10 Maths' });
  expect(problems).toMatchObject([{ message: { key: 'imports.problems.ambiguousBatch' } }]);
});

test("a manager's import creates no batch", async () => {
  const institute = await createInstitute(server);
  const manager = await addMember(institute, 'manager');
  expect(await commitImport({ ...institute, owner: manager }, readSample('roll-clean.csv'))).toMatchObject({
    newBatchCount: 0,
    problemRowCount: 4,
  });
});

const OVER_BASIC_LIMIT = {
  text: ['Name,Roll no,Batch', ...range(51).map((index) => `Kabir Rao,${index},Maths`)].join('\n'),
};

test("the preview names the plan's limit", async () => {
  const { blockers } = await previewImport(await createInstitute(server), OVER_BASIC_LIMIT);
  expect(blockers).toEqual([
    { isPlanLimit: true, message: { key: 'imports.limits.students', params: { needed: 51, remaining: 50 } } },
  ]);
});

test("an import above the plan's limit saves nothing", async () => {
  const institute = await createInstitute(server);
  await expect(commitImport(institute, OVER_BASIC_LIMIT)).rejects.toMatchObject({ code: 'PLAN_LIMIT' });
  expect(await readRoll(institute)).toEqual([]);
});

test('the preview names a batch that would be over its capacity', async () => {
  const { blockers } = await previewImport(
    await createClassroom(server, { capacity: 1 }),
    readSample('roll-clean.csv'),
  );
  expect(blockers).toMatchObject([
    { message: { key: 'imports.limits.capacity', params: { batch: 'Class 10 Maths' } } },
  ]);
});

test("a student's balances in two batches add up", async () => {
  const institute = await createInstitute(server);
  await commitImport(institute, { text: 'Name,Batch,Balance\nKabir Rao,Maths,500\nKabir Rao,Science,700' });
  expect(await getDuesInr(institute)).toBe(1200);
});

test('a later sheet gives a student of the roll a first opening balance', async () => {
  const institute = await createInstitute(server);
  await commitImport(institute, { text: 'Name\nKabir Rao' });
  await commitImport(institute, { text: 'Name,Balance\nKabir Rao,500' });
  expect(await getDuesInr(institute)).toBe(500);
});

test('a second opening balance is reported', async () => {
  const institute = await createInstitute(server);
  await commitImport(institute, { text: 'Name,Batch,Balance\nKabir Rao,Maths,500' });
  const { problems } = await previewImport(institute, { text: 'Name,Batch,Balance\nKabir Rao,Science,700' });
  expect(problems).toMatchObject([{ message: { key: 'imports.problems.secondBalance' } }]);
});

test('a student who was renamed since the import is not added again', async () => {
  const institute = await createInstitute(server);
  const { owner, workspaceId } = institute;
  await commitImport(institute, { text: 'Name\nKabeer Rao' });
  const [{ id: studentId }] = (await owner.api.students.list({ workspaceId })).items;
  await owner.api.students.update({ workspaceId, studentId, name: 'Kabir Rao' });
  expect(await commitImport(institute, { text: 'Name\nKabeer Rao' })).toMatchObject({ newStudentCount: 0 });
});
