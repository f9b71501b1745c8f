import {
  addActiveStudent,
  createAssignment,
  createClassroom,
  createWorksheetPdf,
  startTestServer,
  submitPages,
  uploadFile,
} from '@tuition/dev/testing';
import { range } from 'es-toolkit';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { createScope, loadWorkspaceScope } from '../../access/crossWorkspace';
import { FeedbackModelError } from '../../ports/FeedbackModel';
import { getSuggestionCounter } from './suggestFeedback';

const draftFeedback = vi.fn();
const server = await startTestServer({ services: { feedbackModel: { draftFeedback } } });
server.clock.setTime('2037-03-10T06:00:00Z');
afterAll(() => server.stop());
beforeEach(() => void draftFeedback.mockReset().mockResolvedValue({ marks: 14, feedback: 'Check Q2.' }));

async function createSubmission(plan = 'growth', contentFields = {}, targetServer = server) {
  const classroom = await createClassroom(targetServer, { plan });
  const student = await addActiveStudent(classroom);
  const params = await submitPages(student, await createAssignment(classroom, contentFields));
  const resubmit = (work) => student.api.submissions.submit({ ...params, ...student.params, ...work });
  return { api: classroom.owner.api, student, params, resubmit };
}

test('the Basic plan is refused without calling the model', async () => {
  const { api, params } = await createSubmission('basic');
  await expect(api.submissions.suggest(params)).rejects.toMatchObject({ code: 'PLAN_LIMIT' });
  expect(draftFeedback).not.toHaveBeenCalled();
});

test('a server with no model offers no suggestion', async ({ onTestFinished }) => {
  const plainServer = await startTestServer({ services: { feedbackModel: undefined } });
  onTestFinished(() => plainServer.stop());
  const { api, params } = await createSubmission('growth', {}, plainServer);
  expect((await api.submissions.get(params)).canSuggest).toBe(false);
});

test('the model receives the task and the pages, and nothing else', async () => {
  const { api, params } = await createSubmission('growth', { body: '<p>Factorise.</p>' });
  await api.submissions.suggest(params);
  expect(draftFeedback).toHaveBeenCalledWith({
    task: { title: 'Quadratics', html: '<p>Factorise.</p>', maxMarks: 20, files: [] },
    work: { text: '', files: [{ mime: 'image/jpeg', bytes: expect.any(Buffer), width: 900, height: 1200 }] },
  });
});

test('the student’s name is masked in a typed answer', async () => {
  const { api, params, resubmit } = await createSubmission();
  await resubmit({ text: 'AARAV mehta: x = 2' });
  await api.submissions.suggest(params);
  expect(draftFeedback.mock.calls[0][0].work.text).toBe('[name] [name]: x = 2');
});

test('the draft is neither saved nor shown to the student', async () => {
  const { api, student, params } = await createSubmission();
  expect(await api.submissions.suggest(params)).toEqual({ marks: 14, feedback: 'Check Q2.' });
  const { submission } = await student.api.content.getForStudent({ ...params, ...student.params });
  expect(submission).toMatchObject({ status: 'submitted', marks: null, feedback: '' });
});

test.each([
  [25, 20],
  [-3, 0],
  [7.126, 7.13],
])('the model’s %s marks out of 20 become %s', async (marks, expected) => {
  const { api, params } = await createSubmission();
  draftFeedback.mockResolvedValue({ marks, feedback: 'Fine.' });
  expect((await api.submissions.suggest(params)).marks).toBe(expected);
});

test.each([
  ['refused', 'would not assess'],
  ['timeout', 'took too long'],
  ['unavailable', 'could not answer'],
])('the failure "%s" is explained to the tutor', async (reason, expectedMessage) => {
  const { api, params } = await createSubmission();
  draftFeedback.mockRejectedValue(new FeedbackModelError(reason));
  await expect(api.submissions.suggest(params)).rejects.toThrow(expectedMessage);
});

test('a 21 MB PDF is refused without calling the model', async () => {
  const { api, student, params, resubmit } = await createSubmission();
  const pdf = await createWorksheetPdf();
  const buffer = Buffer.concat([pdf.buffer, Buffer.alloc(21 * 1024 ** 2)]);
  await resubmit({ fileIds: [await uploadFile(student, params.workspaceId, { ...pdf, buffer })] });
  await expect(api.submissions.suggest(params)).rejects.toThrow('too large for the AI');
  expect(draftFeedback).not.toHaveBeenCalled();
});

test('a Growth workspace gets 200 suggestions a day', async () => {
  const { api, params } = await createSubmission();
  const counter = getSuggestionCounter(
    await loadWorkspaceScope(createScope(server.runtime), params.workspaceId),
  );
  for (const _attempt of range(199)) await counter.consumeAttempt();
  await api.submissions.suggest(params);
  await expect(api.submissions.suggest(params)).rejects.toThrow('used up');
});
