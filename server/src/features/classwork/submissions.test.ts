import { addActiveStudent, createClassroom, startTestServer } from '@tuition/dev/testing';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

async function createSubmission(contentFields = {}) {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  const { api } = classroom.owner;
  const { id: contentId } = await api.content.create({
    ...classroom.params,
    type: 'assignment',
    title: 'Quadratics',
    maxMarks: 20,
    ...contentFields,
  });
  const submitText = (text) => student.api.submissions.submit({ ...student.params, contentId, text });
  const { id: submissionId } = await submitText('x = 2');
  return { api, submitText, params: { ...classroom.params, contentId, submissionId } };
}

test('lateness stays visible after evaluation', async () => {
  const { api, params } = await createSubmission({ dueAt: '2020-01-01T00:00:00Z' });
  await api.submissions.evaluate({ ...params, marks: 17.5, version: 1 });
  expect(await api.submissions.get(params)).toMatchObject({ status: 'evaluated', isLate: true, marks: 17.5 });
});

test('marks above the maximum are refused', async () => {
  const { api, params } = await createSubmission();
  await expect(api.submissions.evaluate({ ...params, marks: 20.01, version: 1 })).rejects.toThrow(
    'between 0 and 20',
  );
});

test('marks for an outdated version are refused', async () => {
  const { api, params, submitText } = await createSubmission();
  await submitText('x = 3');
  await expect(api.submissions.evaluate({ ...params, marks: 10, version: 1 })).rejects.toThrow(
    'newer version',
  );
});

test('evaluated work cannot be submitted again', async () => {
  const { api, params, submitText } = await createSubmission();
  await api.submissions.evaluate({ ...params, marks: 10, version: 1 });
  await expect(submitText('x = 3')).rejects.toThrow('already evaluated');
});
