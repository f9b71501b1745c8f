import { createHmac, randomUUID } from 'node:crypto';
import type { VideoQuality } from '@tuition/core/live';
import * as z from 'zod';
import type { Feed, LiveRoom } from '../../src/ports/LiveRoom';
import { parseEnvironment, type Environment } from '../../src/settings';
import { JanusError, JanusHandle } from './JanusHandle';
import { createTurnCredentialIssuer } from './turnCredentials';

const environmentSchema = z.object({
  JANUS_URL: z.url({ protocol: /^wss?$/ }),
  JANUS_API_SECRET: z.string().min(16),
  JANUS_ADMIN_KEY: z.string().min(16),
});

const NO_SUCH_ROOM = 426;
const ROOM_EXISTS = 427;
const NO_SUCH_FEED = 428;

const SUBSTREAMS_BY_QUALITY: Record<VideoQuality, number> = { off: 0, low: 0, medium: 1, high: 2 };
const ROOM_SETTINGS = {
  is_private: true,
  publishers: 40,
  bitrate: 1_500_000,
  bitrate_cap: true,
  audiocodec: 'opus',
  videocodec: 'vp8',
  opus_fec: true,
  opus_dtx: true,
};

const negotiationSchema = z.object({
  sdp: z.string(),
  streams: z.array(z.object({ type: z.string(), mid: z.string() })),
});

function listMediaStreams({ streams }: z.infer<typeof negotiationSchema>): Feed['streams'] {
  return streams.flatMap(({ type, mid }) =>
    type === 'audio' || type === 'video' ? [{ mid, kind: type }] : [],
  );
}

/**
 * Asks the publisher for 16 kbps Opus in 60 ms packets. With the default 20 ms, packet headers alone take
 * over 20 kbps, and audio would not fit the data saver's 40 kbps.
 */
function limitAudioBitrate(answerSdp: string): string {
  return answerSdp.replace(/^a=fmtp:\d+ .*useinbandfec=1.*$/m, '$&;maxaveragebitrate=16000\r\na=ptime:60');
}

async function ignoreJanusErrors(codes: number[], request: Promise<unknown>): Promise<void> {
  try {
    await request;
  } catch (error) {
    if (!(error instanceof JanusError && codes.includes(error.code))) throw error;
  }
}

/** Returns undefined, which switches live classes off, when JANUS_URL is unset. */
export function createJanusLiveRoom(environment: Environment): LiveRoom | undefined {
  if (!environment.JANUS_URL) return undefined;
  const settings = parseEnvironment(environmentSchema, environment);
  const address = { url: settings.JANUS_URL, apiSecret: settings.JANUS_API_SECRET };

  /** The secret is derived, so that every server process knows it and the database does not hold it. */
  function getRoomCredentials(room: string) {
    return { room, secret: createHmac('sha256', settings.JANUS_ADMIN_KEY).update(room).digest('hex') };
  }

  /** Sends `messages` in order on a temporary handle. A room or feed that is gone is not a failure. */
  function sendControlMessages(messages: object[]): Promise<void> {
    return JanusHandle.open(address, async (handle) => {
      for (const message of messages) {
        await ignoreJanusErrors([NO_SUCH_ROOM, NO_SUCH_FEED], handle.sendMessage(message));
      }
      handle.close();
    });
  }

  return {
    createIceServers: createTurnCredentialIssuer(environment),

    checkHealth: () => JanusHandle.open(address, async (handle) => handle.close()),

    publishFeed: (room, offerSdp, onLost) =>
      JanusHandle.open(address, async (handle) => {
        const id = randomUUID();
        const roomFields = { ...ROOM_SETTINGS, ...getRoomCredentials(room) };
        await ignoreJanusErrors(
          [ROOM_EXISTS],
          handle.sendMessage({ request: 'create', admin_key: settings.JANUS_ADMIN_KEY, ...roomFields }),
        );
        const answer = negotiationSchema.parse(
          await handle.sendMessage(
            { request: 'joinandconfigure', ptype: 'publisher', room, id },
            { type: 'offer', sdp: offerSdp },
          ),
        );
        handle.setLossListener(onLost);
        return {
          feed: { id, streams: listMediaStreams(answer) },
          answerSdp: limitAudioBitrate(answer.sdp),
          close: () => handle.close(),
        };
      }),

    subscribeToFeed: (room, feed, onLost) =>
      JanusHandle.open(address, async (handle) => {
        const offer = negotiationSchema.parse(
          await handle.sendMessage({
            request: 'join',
            ptype: 'subscriber',
            room,
            use_msid: true,
            streams: [{ feed }],
          }),
        );
        const videoStreams = listMediaStreams(offer).filter(({ kind }) => kind === 'video');
        handle.setLossListener(onLost);
        return {
          offerSdp: offer.sdp,
          async start(answerSdp) {
            await handle.sendMessage({ request: 'start' }, { type: 'answer', sdp: answerSdp });
          },
          async setVideoQuality(quality) {
            const layer = { send: quality !== 'off', substream: SUBSTREAMS_BY_QUALITY[quality] };
            const streams = videoStreams.map(({ mid }) => ({ mid, ...layer }));
            await handle.sendMessage({ request: 'configure', streams });
          },
          close: () => handle.close(),
        };
      }),

    moderateFeed: (room, feed, { canSpeak, canShowVideo }) =>
      sendControlMessages(
        feed.streams.map(({ mid, kind }) => ({
          request: 'moderate',
          ...getRoomCredentials(room),
          id: feed.id,
          mid,
          mute: kind === 'audio' ? !canSpeak : !canShowVideo,
        })),
      ),

    closeRoom: (room) => sendControlMessages([{ request: 'destroy', ...getRoomCredentials(room) }]),
  };
}
