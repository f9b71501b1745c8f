import { readFile } from 'node:fs/promises';
import { createInstitute, createWorksheetPdf, startTestServer } from '@tuition/dev/testing';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { QUESTION_FIELDS } from '../../../../dev/support/exams';

const sampleText = await readFile(
  new URL('../../../../samples/questions-as-typed.txt', import.meta.url),
  'utf8',
);
const server = await startTestServer();
afterAll(() => server.stop());

let api, workspaceId;
beforeEach(async () => {
  const institute = await createInstitute(server);
  api = institute.owner.api.questions;
  workspaceId = institute.workspaceId;
});

const listTexts = async (filter = {}) =>
  (await api.list({ workspaceId, ...filter })).items.map(({ text }) => text);

test('the sample imports its four complete questions', async () => {
  const { ids } = await api.import({ workspaceId, text: sampleText });
  expect(await Promise.all(ids.map((questionId) => api.get({ workspaceId, questionId })))).toMatchObject([
    { kind: 'single', options: ['6 m', '9 m', '12 m', '18 m'], key: ['B'] },
    {
      kind: 'multiple',
      options: ['$h\\nu$', '$h/\\nu$', '$\\frac{hc}{\\lambda}$', '$h\\lambda$'],
      key: ['AC'],
    },
    { kind: 'single', options: ['जूल', 'वाट', 'न्यूटन', 'पास्कल'], key: ['C'], solution: '1 N = 1 kg m/s²' },
    { kind: 'numerical', key: ['45.8 ± 0.2'] },
  ]);
});

test("the preview names the line of the sample's question that has no answer", async () => {
  expect((await api.previewImport({ workspaceId, text: sampleText })).problems).toEqual([
    { line: 26, reason: 'noAnswer', excerpt: 'Which of these is a vector?' },
  ]);
});

test('invalid maths excludes only its own question', async () => {
  expect(
    await api.previewImport({ workspaceId, text: '1. Find $\\frac{1$\nAns: 1\n2. Find x\nAns: 2' }),
  ).toMatchObject({
    problems: [{ line: 1, reason: 'invalidMaths' }],
    questions: [{ line: 3 }],
  });
});

test('markup in a question stays text', async () => {
  const { questions } = await api.previewImport({ workspaceId, text: '1. Is a <b> c?\nAns: 1' });
  expect(questions[0].textBlocks[0].cells[0].map(({ text }) => text).join('')).toBe('Is a <b> c?');
});

test('more than 300 questions are refused', async () => {
  await expect(api.import({ workspaceId, text: '1. Find x\nAns: 2\n'.repeat(301) })).rejects.toThrow(
    'at most 300',
  );
});

test.each(['utf8', 'utf16le'])('a %s file with a byte order mark is decoded', async (encoding) => {
  const base64 = Buffer.from(`\uFEFF${sampleText}`, encoding).toString('base64');
  expect(await api.decodeFile({ workspaceId, base64 })).toEqual({ text: sampleText });
});

test('a PDF is refused as a text file', async () => {
  const base64 = (await createWorksheetPdf()).buffer.toString('base64');
  await expect(api.decodeFile({ workspaceId, base64 })).rejects.toThrow('plain text');
});

test('the bank lists an import in typed order', async () => {
  await api.import({ workspaceId, text: '1. First\nAns: 1\n2. Second\nAns: 2' });
  expect(await listTexts()).toEqual(['First', 'Second']);
});

test.each([{ subject: 'Physics', chapter: 'Optics' }, { search: '(lens' }])(
  'the bank filters by %j',
  async (filter) => {
    await api.create({
      workspaceId,
      ...QUESTION_FIELDS,
      text: 'Power (lens)',
      subject: 'Physics',
      chapter: 'Optics',
    });
    await api.create({ workspaceId, ...QUESTION_FIELDS, subject: 'Physics', chapter: 'Motion' });
    expect(await listTexts(filter)).toEqual(['Power (lens)']);
  },
);

test.each([
  [{ answer: 'C' }, 'answer'],
  [{ answer: 'A, B' }, 'answer'],
  [{ options: ['Speed', '', 'Mass'] }, 'options.1'],
])('the editor refuses %j at %s', async (fields, path) => {
  await expect(api.create({ workspaceId, ...QUESTION_FIELDS, ...fields })).rejects.toThrow(`${path}:`);
});
