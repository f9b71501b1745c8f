import { addActiveStudent, createClassroom } from '@tuition/dev/testing';
import { subDays } from 'date-fns';
import { buildBatchPath, expect, findText, pressButton, test } from './support';
import { saveMarks, submitPhoto } from './support/classwork';

const assignmentFields = { type: 'assignment', title: 'Quadratics', maxMarks: 20 };

test('acceptance check 6: a photo submitted after the due date is late', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  await classroom.owner.api.content.create({
    ...classroom.params,
    ...assignmentFields,
    dueAt: subDays(new Date(), 1).toISOString(),
  });
  const page = await openDevice(student);
  await pressButton(page, /Quadratics/);
  await submitPhoto(page);
  await expect(findText(page, 'Late')).toBeVisible();
});

test('acceptance check 7: 25 marks out of 20 shows an error and saves nothing', async ({
  server,
  openDevice,
}) => {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  const { id: contentId } = await classroom.owner.api.content.create({
    ...classroom.params,
    ...assignmentFields,
  });
  const { id: submissionId } = await student.api.submissions.submit({
    ...student.params,
    contentId,
    text: 'x = 2',
  });
  const page = await openDevice(classroom.owner, `${buildBatchPath(classroom)}/content/${contentId}`);
  await pressButton(page, /Aarav Mehta/);
  await saveMarks(page, 25);
  await expect(page.getByRole('alert')).toHaveText('Marks must be between 0 and 20');
  expect(
    await classroom.owner.api.submissions.get({ ...classroom.params, contentId, submissionId }),
  ).toMatchObject({ status: 'submitted', marks: null });
});
