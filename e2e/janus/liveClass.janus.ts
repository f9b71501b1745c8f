import { MINUTE_MS } from '@tuition/core/common';
import { addActiveStudent, createClassroom } from '@tuition/dev/testing';
import { captureScreen, expect, findButton, findText, pressButton } from '../support';
import {
  chooseGuestAction,
  endClassOnScreen,
  joinClassOnScreen,
  openClassOnScreens,
  startClassOnScreen,
} from '../support/live';
import { test } from './fixtures';
import {
  countDecodedFrames,
  countOpenConnections,
  countReceivedAudioPackets,
  countSentAudioPackets,
  getPlayedAudioEnergy,
  getShownVideoWidth,
  measureReceivedKbps,
  waitForIncrease,
} from './mediaStats';
import { throttleDownlink } from './throttleDownlink';

const LOWEST_LAYER_WIDTH = 320;
const WEAK_SIGNAL_NOTICE = 'Weak signal: sound only. The video comes back by itself.';
const INTERRUPTED_NOTICE = 'Sound and video are interrupted. Trying again…';

async function openClassWithTwoStudents(server, openDevice) {
  const room = await openClassOnScreens(server, openDevice);
  const classmate = await addActiveStudent(room.classroom, 'Esha Rao');
  return { ...room, classmatePage: await joinClassOnScreen(openDevice, classmate) };
}

/** Sends unbroken noise on the page's feed, whatever the app believes about its microphone. */
async function sendNoise(page) {
  const transceiver = await page.waitForFunction(() =>
    window.peerConnections
      .filter(({ connectionState }) => connectionState === 'connected')
      .flatMap((connection) => connection.getTransceivers())
      .find(({ direction, receiver }) => direction === 'sendonly' && receiver.track.kind === 'audio'),
  );
  await transceiver.evaluate(({ sender }) => {
    const context = new AudioContext();
    const buffer = context.createBuffer(1, context.sampleRate, context.sampleRate);
    // The loudness varies as speech does, because Opus stops sending steady noise.
    const samples = buffer.getChannelData(0);
    for (const index of samples.keys()) {
      samples[index] = (Math.random() - 0.5) * Math.sin((4 * Math.PI * index) / samples.length);
    }
    const source = new AudioBufferSourceNode(context, { buffer, loop: true });
    const destination = source.connect(context.createMediaStreamDestination());
    source.start();
    return sender.replaceTrack(destination.stream.getAudioTracks()[0]);
  });
}

/** Checks that no audio packet reaches `listenerPages` while `speakerPage` keeps sending them. */
async function expectAudioBlocked(speakerPage, listenerPages) {
  await sendNoise(speakerPage);
  await waitForIncrease(speakerPage, countSentAudioPackets, 10);
  const initialCounts = await Promise.all(listenerPages.map(countReceivedAudioPackets));
  await waitForIncrease(speakerPage, countSentAudioPackets, 40);
  // The speaker's video shows that the listeners are still subscribed.
  for (const page of listenerPages) await waitForIncrease(page, countDecodedFrames, 5);
  expect(await Promise.all(listenerPages.map(countReceivedAudioPackets))).toEqual(initialCounts);
}

test('two students see and hear the tutor until she ends the class', async ({ server, openDevice }) => {
  const { classroom, tutorPage, studentPage, classmatePage } = await openClassWithTwoStudents(
    server,
    openDevice,
  );
  for (const page of [studentPage, classmatePage]) {
    await waitForIncrease(page, countDecodedFrames, 15);
    await expect.poll(() => getShownVideoWidth(page)).toBeGreaterThan(0);
    await expect.poll(() => getPlayedAudioEnergy(page)).toBeGreaterThan(0);
  }
  await captureScreen(studentPage, 'live-room-video');

  await endClassOnScreen(tutorPage);
  for (const page of [tutorPage, studentPage, classmatePage]) {
    await expect(findText(page, 'This class has ended')).toBeVisible();
    expect(await countOpenConnections(page)).toBe(0);
  }
  expect((await classroom.owner.api.live.listClasses(classroom.params)).items).toMatchObject([
    { state: 'ended' },
  ]);
});

test('the audio of a muted student reaches nobody, also after rejoining', async ({ server, openDevice }) => {
  const { tutorPage, studentPage, classmatePage } = await openClassWithTwoStudents(server, openDevice);
  const listenerPages = [tutorPage, classmatePage];
  // With the tutor's devices off, the student's feed is the only one.
  await pressButton(tutorPage, 'Mute');
  await pressButton(tutorPage, 'Stop video');
  await expect.poll(() => countOpenConnections(classmatePage)).toBe(0);
  await chooseGuestAction(tutorPage, 'Aarav Mehta', 'Let show video');
  await studentPage.getByText('You may show your video now').waitFor();
  await pressButton(studentPage, 'Start video');
  await pressButton(tutorPage, 'Let speak: Aarav Mehta');
  await studentPage.getByText('You may speak now').waitFor();
  await pressButton(studentPage, 'Unmute');
  for (const page of listenerPages) await expect.poll(() => getPlayedAudioEnergy(page)).toBeGreaterThan(0);

  await pressButton(tutorPage, 'Mute Aarav Mehta');
  await expect(findButton(tutorPage, 'Let speak: Aarav Mehta')).toHaveAttribute('aria-busy', 'false');
  await expect(findButton(studentPage, 'Unmute')).toBeVisible();
  await expectAudioBlocked(studentPage, listenerPages);

  await pressButton(studentPage, 'Leave');
  for (const page of listenerPages) await expect.poll(() => countOpenConnections(page)).toBe(0);
  await pressButton(studentPage, 'Join live');
  await pressButton(studentPage, 'Start video');
  await expectAudioBlocked(studentPage, listenerPages);
  expect(await Promise.all(listenerPages.map(countReceivedAudioPackets))).toEqual([0, 0]);
});

test('the data saver keeps a class under 40 kbps', async ({ server, openDevice }) => {
  const { tutorPage, studentPage } = await openClassOnScreens(server, openDevice);
  await waitForIncrease(studentPage, countDecodedFrames, 1);
  await sendNoise(tutorPage);
  await studentPage.getByRole('switch', { name: 'Data saver' }).click();
  await waitForIncrease(studentPage, countReceivedAudioPackets, 30);
  const kbps = await measureReceivedKbps(studentPage, () =>
    waitForIncrease(studentPage, countReceivedAudioPackets, 80),
  );
  expect(kbps).toBeLessThan(40);

  await studentPage.getByRole('switch', { name: 'Data saver' }).click();
  await waitForIncrease(studentPage, countDecodedFrames, 5);
});

test('a weak signal drops to a lower layer, then to audio only, and comes back', async ({
  server,
  openDevice,
}) => {
  const classroom = await createClassroom(server);
  const page = await openDevice(await addActiveStudent(classroom));
  const downlink = await throttleDownlink(page);
  await sendNoise(await startClassOnScreen(openDevice, classroom));
  await pressButton(page, 'Join live');
  await expect.poll(() => getShownVideoWidth(page)).toBeGreaterThan(LOWEST_LAYER_WIDTH);

  downlink.limitKbps = 170;
  await expect.poll(() => getShownVideoWidth(page)).toBeLessThanOrEqual(LOWEST_LAYER_WIDTH);

  downlink.limitKbps = 45;
  await expect(findText(page, WEAK_SIGNAL_NOTICE)).toBeVisible();
  await waitForIncrease(page, countReceivedAudioPackets, 20);

  downlink.limitKbps = Infinity;
  await expect(findText(page, WEAK_SIGNAL_NOTICE)).toBeHidden();
  await expect.poll(() => getShownVideoWidth(page)).toBeGreaterThan(LOWEST_LAYER_WIDTH);
});

test('students keep seeing the tutor when she flips her camera or shares her screen', async ({
  server,
  openDevice,
}) => {
  const { tutorPage, studentPage } = await openClassOnScreens(server, openDevice);
  await pressButton(tutorPage, 'Flip camera');
  await waitForIncrease(studentPage, countDecodedFrames, 20);
  await pressButton(tutorPage, 'Share screen');
  await expect(findButton(tutorPage, 'Stop sharing')).toBeVisible();
  await waitForIncrease(studentPage, countDecodedFrames, 20);
});

test('the video comes back by itself after Janus restarts', async ({ server, openDevice, janus }) => {
  const { studentPage } = await openClassOnScreens(server, openDevice);
  await waitForIncrease(studentPage, countDecodedFrames, 1);
  await janus.killProcess();
  await expect(findText(studentPage, INTERRUPTED_NOTICE)).toBeVisible();
  await expect.poll(() => countDecodedFrames(studentPage)).toBe(0);
  await janus.startProcess();
  await waitForIncrease(studentPage, countDecodedFrames, 5);
  await expect(findText(studentPage, INTERRUPTED_NOTICE)).toBeHidden();
});

test('the class ends when Janus stays down', async ({ server, openDevice, janus }) => {
  const { studentPage } = await openClassOnScreens(server, openDevice);
  await janus.killProcess();
  await server.runJob('sweep-live-sessions');
  server.clock.advanceTime(MINUTE_MS);
  await expect(findText(studentPage, 'It ended because the video service stopped answering.')).toBeVisible();
});
