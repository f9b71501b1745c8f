import { addActiveStudent, createClassroom } from '@tuition/dev/testing';
import { buildBatchPath, findButton, pressButton } from './actions';

export async function startClassOnScreen(openDevice, classroom) {
  const page = await openDevice(classroom.owner, `${buildBatchPath(classroom)}?section=live`);
  await pressButton(page, 'Start');
  await findButton(page, 'Stop video').waitFor();
  return page;
}

export async function joinClassOnScreen(openDevice, student, options) {
  const page = await openDevice(student, '/', options);
  await pressButton(page, 'Join live');
  await findButton(page, 'Leave').waitFor();
  return page;
}

/** A class that Asha has started and Aarav has joined. */
export async function openClassOnScreens(server, openDevice) {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  const tutorPage = await startClassOnScreen(openDevice, classroom);
  return { classroom, tutorPage, studentPage: await joinClassOnScreen(openDevice, student) };
}

export async function chooseGuestAction(tutorPage, guestName, actionName) {
  await pressButton(tutorPage, `More actions for ${guestName}`);
  await pressButton(tutorPage, actionName);
}

export async function endClassOnScreen(tutorPage) {
  await pressButton(tutorPage, 'End');
  await pressButton(tutorPage, 'End for everyone');
}
