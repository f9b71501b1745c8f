import { expect } from '@playwright/test';
import { sumBy } from 'es-toolkit';

/** The IPv4 and UDP headers, which a transport's byte count leaves out. */
export const PACKET_OVERHEAD_BYTES = 28;

/** Runs in the page. It collects the app's peer connections in `window.peerConnections`. */
export function recordPeerConnections() {
  window.peerConnections = [];
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super(configuration);
      window.peerConnections.push(this);
    }
  };
}

export function countOpenConnections(page) {
  return page.evaluate(
    () => window.peerConnections.filter(({ connectionState }) => connectionState !== 'closed').length,
  );
}

async function listStats(page, type) {
  const entries = await page.evaluate(async () => {
    const connections = window.peerConnections.filter(
      ({ connectionState }) => connectionState === 'connected',
    );
    const reports = await Promise.all(connections.map((connection) => connection.getStats()));
    return reports.flatMap((report) => [...report.values()]);
  });
  return entries.filter((entry) => entry.type === type);
}

async function sumStats(page, type, kind, field) {
  return sumBy(await listStats(page, type), (entry) => (entry.kind === kind ? (entry[field] ?? 0) : 0));
}

export function countDecodedFrames(page) {
  return sumStats(page, 'inbound-rtp', 'video', 'framesDecoded');
}

export function countReceivedAudioPackets(page) {
  return sumStats(page, 'inbound-rtp', 'audio', 'packetsReceived');
}

export function countSentAudioPackets(page) {
  return sumStats(page, 'outbound-rtp', 'audio', 'packetsSent');
}

/** Above zero only when sound has been decoded and played. */
export function getPlayedAudioEnergy(page) {
  return sumStats(page, 'inbound-rtp', 'audio', 'totalAudioEnergy');
}

export function getShownVideoWidth(page) {
  return page
    .locator('video')
    .first()
    .evaluate((video) => video.videoWidth);
}

/** Waits until the counter that `readCount(page)` returns has grown by `increase`. */
export async function waitForIncrease(page, readCount, increase) {
  const initialCount = await readCount(page);
  await expect.poll(() => readCount(page)).toBeGreaterThanOrEqual(initialCount + increase);
}

/** Returns the kilobits per second that the page's one peer connection receives on the wire during `wait`. */
export async function measureReceivedKbps(page, wait) {
  const [before] = await listStats(page, 'transport');
  await wait();
  const [after] = await listStats(page, 'transport');
  const overheadBytes = (after.packetsReceived - before.packetsReceived) * PACKET_OVERHEAD_BYTES;
  return (
    ((after.bytesReceived - before.bytesReceived + overheadBytes) * 8) / (after.timestamp - before.timestamp)
  );
}
