import { addActiveStudent, createClassroom, joinRoom, startLiveClass } from '@tuition/dev/testing';
import { buildMediaLaunchOptions } from '../../dev/testing/mediaChromium';
import { captureScreen, expect, findButton, findText, pressButton } from '../support';
import { joinClassOnScreen } from '../support/live';
import { test } from './fixtures';

test.use({ launchOptions: buildMediaLaunchOptions('deny') });

test('a student whose microphone is denied stays in the class, muted', async ({ server, openDevice }) => {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  const host = await joinRoom(classroom.owner, await startLiveClass(classroom));
  const page = await joinClassOnScreen(openDevice, student);
  await host.sendRequest('setPermissions', { participantId: student.studentId, canSpeak: true });
  await expect(findText(page, 'You may speak now. Tap Unmute.')).toBeVisible();
  await pressButton(page, 'Unmute');
  await expect(page.getByText('You are muted, because the microphone is not allowed')).toBeVisible();
  await expect(findButton(page, 'Unmute')).toBeVisible();
  await captureScreen(page, 'live-microphone-denied');
});
