import { addActiveStudent, createAssignment, createClassroom, submitPages } from '@tuition/dev/testing';
import { buildContentPath, buildEvaluatePath } from './classwork';

export const CHANGED_MESSAGE =
  'Not saved: this was also changed elsewhere. Check the latest details, then save again.';

export async function createSubmission(server) {
  const classroom = await createClassroom(server);
  const params = await submitPages(await addActiveStudent(classroom), await createAssignment(classroom));
  return { owner: classroom.owner, params, screenPath: buildEvaluatePath(params) };
}

export async function changeBatch({ owner, params }, fields) {
  const batch = await owner.api.batches.get(params);
  await owner.api.batches.update({ ...batch, ...batch.admission, ...params, ...fields });
}

export async function changeAssignment({ owner }, assignment, fields) {
  await owner.api.content.update({
    ...assignment,
    type: 'assignment',
    title: 'Quadratics',
    maxMarks: 20,
    ...fields,
  });
}

/** The page receives no change events, so its data stays as it was loaded. */
export async function openWithoutSocket(openDevice, user, screenPath) {
  const page = await openDevice(user, '/icon.svg');
  await page.routeWebSocket(/\/api\/socket/, () => {});
  await page.goto(screenPath);
  return page;
}

export function buildEditContentPath(assignment) {
  return `${buildContentPath(assignment)}/edit`;
}
