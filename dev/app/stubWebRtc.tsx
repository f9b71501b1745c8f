import { StyleSheet } from 'react-native';
import type { MediaTrack, PeerConnection, WebRtc } from '../../app/src/ports/WebRtc';
import { Stack, Text } from '../../app/src/ui';

const STUB_DESCRIPTION = { sdp: 'v=0\r\ns=stub room\r\n' };

function createTrack(kind: 'audio' | 'video'): MediaTrack {
  return { kind, addEventListener() {} };
}

/** Connects as soon as it has both descriptions, and carries no media. */
class StubPeerConnection extends EventTarget implements PeerConnection {
  connectionState = 'new';

  addTransceiver() {
    return { sender: { async replaceTrack() {} } };
  }

  getReceivers() {
    return [{ track: createTrack('audio') }, { track: createTrack('video') }];
  }

  async createOffer() {
    return STUB_DESCRIPTION;
  }

  async createAnswer() {
    return STUB_DESCRIPTION;
  }

  async setLocalDescription({ type }: { type: string }) {
    if (type !== 'answer') return;
    this.connectionState = 'connected';
    this.dispatchEvent(new Event('connectionstatechange'));
  }

  setRemoteDescription(description: { type: string }) {
    return this.setLocalDescription(description);
  }

  async getStats() {
    return [];
  }

  close() {
    this.connectionState = 'closed';
  }
}

function StubVideoView() {
  return (
    <Stack align="center" justify="center" padding="xs" style={StyleSheet.absoluteFill}>
      <Text variant="caption" color="onBar" align="center">
        Stub room: no real sound or video
      </Text>
    </Stack>
  );
}

/** The app's side of the stub room. It opens no device and asks for no permission. */
export const stubWebRtc: WebRtc = {
  createPeerConnection: () => new StubPeerConnection(),
  captureTrack: async (constraints) => createTrack('audio' in constraints ? 'audio' : 'video'),
  captureScreen: async () => createTrack('video'),
  releaseTrack() {},
  beginCall: () => () => {},
  VideoView: StubVideoView,
  AudioOutput: () => null,
};
