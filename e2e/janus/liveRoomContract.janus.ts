/** The contract of the `LiveRoom` port, against both the stub room and Janus. */
import { noop } from 'es-toolkit';
import { StubLiveRoom } from '../../dev/standIns/StubLiveRoom';
import { createJanusLiveRoom } from '../../server/adapters/janus/janusLiveRoom';
import { expect } from '../support';
import { test } from './fixtures';

const ROOM_ID = 'room';
const MUTED = { canSpeak: false, canShowVideo: false };

const implementations = {
  'the stub room'() {
    const liveRoom = new StubLiveRoom();
    return { liveRoom, killProcess: () => liveRoom.stop() };
  },
  Janus: (janus) => janus,
};

function createOffer(page) {
  return page.evaluate(async () => {
    const connection = new RTCPeerConnection();
    for (const kind of ['audio', 'video']) connection.addTransceiver(kind, { direction: 'sendonly' });
    return (await connection.createOffer()).sdp;
  });
}

for (const [name, selectImplementation] of Object.entries(implementations)) {
  test.describe(name, () => {
    test('answers an offer, and names the streams of the feed', async ({ janus, page }) => {
      const { liveRoom } = selectImplementation(janus);
      const { feed, answerSdp } = await liveRoom.publishFeed(ROOM_ID, await createOffer(page), noop);
      expect(answerSdp).toMatch(/^v=0/);
      expect(feed.streams).toEqual([
        { mid: '0', kind: 'audio' },
        { mid: '1', kind: 'video' },
      ]);
    });

    test('refuses a subscription to an unknown feed', async ({ janus, page }) => {
      const { liveRoom } = selectImplementation(janus);
      await liveRoom.publishFeed(ROOM_ID, await createOffer(page), noop);
      await expect(liveRoom.subscribeToFeed(ROOM_ID, 'unknown', noop)).rejects.toThrow(/feed/);
    });

    test('moderating and closing succeed after the room is gone', async ({ janus, page }) => {
      const { liveRoom } = selectImplementation(janus);
      const { feed } = await liveRoom.publishFeed(ROOM_ID, await createOffer(page), noop);
      await liveRoom.closeRoom(ROOM_ID);
      await expect(liveRoom.moderateFeed(ROOM_ID, feed, MUTED)).resolves.toBeUndefined();
      await expect(liveRoom.closeRoom(ROOM_ID)).resolves.toBeUndefined();
    });

    test('reports a crash to publishers and to the health check', async ({ janus, page }) => {
      const { liveRoom, killProcess } = selectImplementation(janus);
      let lossCount = 0;
      await liveRoom.publishFeed(ROOM_ID, await createOffer(page), () => lossCount++);
      await killProcess();
      await expect.poll(() => lossCount).toBe(1);
      await expect(liveRoom.checkHealth()).rejects.toThrow();
    });
  });
}

test.describe('the shipped configuration', () => {
  for (const setting of ['JANUS_API_SECRET', 'JANUS_ADMIN_KEY']) {
    test(`creates no room for a wrong ${setting}`, async ({ janus, page }) => {
      const liveRoom = createJanusLiveRoom({ ...janus.environment, [setting]: 'not-the-configured-value' });
      await expect(liveRoom.publishFeed(ROOM_ID, await createOffer(page), noop)).rejects.toThrow(
        'Unauthorized',
      );
    });
  }
});
