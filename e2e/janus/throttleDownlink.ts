import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { PACKET_OVERHEAD_BYTES } from './mediaStats';

const LOOPBACK_ADDRESS = '127.0.0.1';
const BURST_MS = 250;

/**
 * Routes the page's later peer connections through a UDP relay that drops what the media server sends
 * beyond `limitKbps`. Returns an object on which to set that limit.
 */
export async function throttleDownlink(page) {
  const downlink = { limitKbps: Infinity };
  let busyUntil = 0;

  function admitPacket(packet) {
    const now = performance.now();
    if (busyUntil - now > BURST_MS) return false;
    busyUntil = Math.max(busyUntil, now) + ((packet.length + PACKET_OVERHEAD_BYTES) * 8) / downlink.limitKbps;
    return true;
  }

  await page.exposeFunction('openRelay', async (serverPort) => {
    const relay = createSocket('udp4');
    let browserPort;
    relay.on('message', (packet, sender) => {
      if (sender.port !== serverPort) {
        browserPort = sender.port;
        relay.send(packet, serverPort, LOOPBACK_ADDRESS);
      } else if (admitPacket(packet)) {
        relay.send(packet, browserPort, LOOPBACK_ADDRESS);
      }
    });
    page.once('close', () => relay.close());
    await once(relay.bind(0, LOOPBACK_ADDRESS), 'listening');
    return relay.address().port;
  });

  await page.evaluate(() => {
    const candidatePortPattern = /\d+(?= typ host)/g;
    window.RTCPeerConnection = class extends RTCPeerConnection {
      async setRemoteDescription({ type, sdp }) {
        const relayPort = await window.openRelay(Number(sdp.match(candidatePortPattern)[0]));
        return super.setRemoteDescription({ type, sdp: sdp.replace(candidatePortPattern, relayPort) });
      }
    };
  });
  return downlink;
}
