import { createHmac } from 'node:crypto';
import { expect, test } from 'vitest';
import { createJanusLiveRoom } from './janusLiveRoom';

const JANUS_ENVIRONMENT = {
  JANUS_URL: 'ws://127.0.0.1:8188',
  JANUS_API_SECRET: 'api-secret-for-tests',
  JANUS_ADMIN_KEY: 'admin-key-for-tests',
};
const TURN_ENVIRONMENT = {
  TURN_URLS: 'turn:127.0.0.1:3478, turns:127.0.0.1:5349?transport=tcp',
  TURN_SECRET: 'turn-secret-for-tests',
};
const NOW = new Date('2037-01-05T10:00:00Z');

test('is off without JANUS_URL', () => {
  expect(createJanusLiveRoom({})).toBeUndefined();
});

test.each([
  [{ JANUS_API_SECRET: '' }, 'JANUS_API_SECRET: is required'],
  [{ JANUS_URL: 'http://127.0.0.1:8088' }, 'JANUS_URL'],
  [{ TURN_URLS: 'turn:127.0.0.1' }, 'TURN_SECRET: is required'],
  [{ ...TURN_ENVIRONMENT, TURN_URLS: '127.0.0.1:3478' }, 'must start with "turn:"'],
])('names what is wrong with the settings %o', (overrides, expectedMessage) => {
  expect(() => createJanusLiveRoom({ ...JANUS_ENVIRONMENT, ...overrides })).toThrow(expectedMessage);
});

test('offers no relay without TURN_URLS', () => {
  expect(createJanusLiveRoom(JANUS_ENVIRONMENT).createIceServers('student', NOW)).toEqual([]);
});

test('signs TURN credentials that expire after ten minutes', () => {
  const liveRoom = createJanusLiveRoom({ ...JANUS_ENVIRONMENT, ...TURN_ENVIRONMENT });
  const username = `${Date.parse('2037-01-05T10:10:00Z') / 1000}:student`;
  expect(liveRoom.createIceServers('student', NOW)).toEqual([
    {
      urls: ['turn:127.0.0.1:3478', 'turns:127.0.0.1:5349?transport=tcp'],
      username,
      credential: createHmac('sha1', TURN_ENVIRONMENT.TURN_SECRET).update(username).digest('base64'),
    },
  ]);
});
