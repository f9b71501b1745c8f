import { StyleSheet } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, RTCPeerConnection, RTCView, type MediaStream } from 'react-native-webrtc';
import type { MediaTrack, VideoViewProps, WebRtc } from '../../src/ports/WebRtc';

/**
 * RTCView shows a stream, not a track. A track's own stream is used, because on Android releasing a second
 * stream that holds the track of a closed connection disposes of that track twice.
 */
const streamsByTrack = new WeakMap<MediaTrack, MediaStream>();

function VideoView({ track, isMirrored }: VideoViewProps) {
  return (
    <RTCView
      streamURL={streamsByTrack.get(track)?.toURL()}
      mirror={isMirrored}
      objectFit="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}

export const webRtc: WebRtc = {
  createPeerConnection(configuration) {
    const connection = new RTCPeerConnection(configuration);
    connection.addEventListener('track', ({ track, streams: [stream] }) => {
      if (track && stream) streamsByTrack.set(track, stream);
    });
    return connection;
  },
  async captureTrack(constraints) {
    const stream = await mediaDevices.getUserMedia(constraints);
    const [track] = stream.getTracks();
    if (!track) throw new Error('The captured stream has no track');
    streamsByTrack.set(track, stream);
    return track;
  },
  captureScreen: null,
  // `track.stop()` only disables the track. Releasing its stream frees the camera or the microphone.
  releaseTrack: (track) => streamsByTrack.get(track)?.release(),
  beginCall() {
    // Video mode keeps the screen on and uses the loudspeaker, unless a headset is connected.
    InCallManager.start({ media: 'video' });
    return () => InCallManager.stop();
  },
  VideoView,
  // react-native-webrtc plays every remote audio track by itself.
  AudioOutput: () => null,
};
