import { buildContentPath } from './classwork';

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
export async function openWithoutSocket(openDevice, user, screenPath, options = {}) {
  const page = await openDevice(user, '/icon.svg', options);
  await page.routeWebSocket(/\/api\/socket/, () => {});
  await page.goto(screenPath);
  return page;
}

export function buildEditContentPath(assignment) {
  return `${buildContentPath(assignment)}/edit`;
}
