import { addActiveStudent, createClassroom } from '@tuition/dev/testing';
import { expect, findField, pressButton, signInWithEmail, test } from './support';

const MESSAGE = { notificationId: 'a1', path: '/', title: 'Sunrise Classes', body: 'Class starts at 6 PM' };
const SHOWN_NOTIFICATION = { title: MESSAGE.title, body: MESSAGE.body, tag: 'a1' };

/** Runs in the service worker. `self.pushHandled` then resolves when the next push's handler has finished. */
function trackNextPush() {
  self.pushHandled = new Promise((resolve) => {
    PushEvent.prototype.waitUntil = function (promise) {
      ExtendableEvent.prototype.waitUntil.call(this, promise);
      resolve(promise);
    };
  });
}

/** Delivers `MESSAGE` to the page's service worker, and returns the notifications that are shown afterwards. */
async function deliverPush(page) {
  const [worker] = page.context().serviceWorkers();
  const devTools = await page.context().newCDPSession(page);
  const registrationUpdate = new Promise((resolve) =>
    devTools.once('ServiceWorker.workerRegistrationUpdated', resolve),
  );
  await devTools.send('ServiceWorker.enable');
  const [{ registrationId }] = (await registrationUpdate).registrations;
  await worker.evaluate(trackNextPush);
  await devTools.send('ServiceWorker.deliverPushMessage', {
    origin: new URL(page.url()).origin,
    registrationId,
    data: JSON.stringify(MESSAGE),
  });
  return worker.evaluate(async () => {
    await self.pushHandled;
    const notifications = await self.registration.getNotifications();
    return notifications.map(({ title, body, tag }) => ({ title, body, tag }));
  });
}

let classroom, page;
test.beforeEach(async ({ server, openDevice }) => {
  classroom = await createClassroom(server);
  page = await openDevice(await addActiveStudent(classroom), '/study/more', { serviceWorkers: 'allow' });
  await page.evaluate(async () => (await navigator.serviceWorker.ready).scope);
});

async function signOutOffline() {
  await page.context().setOffline(true);
  await pressButton(page, 'Sign out');
  await findField(page, 'Email address').waitFor();
}

test('the service worker shows a push', async () => {
  expect(await deliverPush(page)).toEqual([SHOWN_NOTIFICATION]);
});

test('the service worker shows no push after a sign-out made offline', async () => {
  await signOutOffline();
  expect(await deliverPush(page)).toEqual([]);
});

test('the service worker shows pushes again once the next account has registered', async ({ server }) => {
  await signOutOffline();
  await page.context().setOffline(false);
  await Promise.all([
    page.waitForResponse((response) => response.request().postData()?.includes('"target"') ?? false),
    signInWithEmail(page, server, classroom.owner.email),
  ]);
  expect(await deliverPush(page)).toEqual([SHOWN_NOTIFICATION]);
});
