import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import {
  mediaDevices,
  MediaStream,
  RTCPeerConnection,
  RTCView,
  type MediaStreamTrack,
} from 'react-native-webrtc';
import type { VideoViewProps, WebRtc } from '../../src/ports/WebRtc';

function VideoView({ track, isMirrored }: VideoViewProps) {
  const stream = useMemo(() => new MediaStream([track as MediaStreamTrack]), [track]);
  // The native stream is not garbage-collected. Its track belongs to the caller, so it is kept.
  useEffect(() => () => stream.release(false), [stream]);
  return (
    <RTCView
      streamURL={stream.toURL()}
      mirror={isMirrored}
      objectFit="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}

export const webRtc: WebRtc = {
  createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
  async captureTrack(constraints) {
    const stream = await mediaDevices.getUserMedia(constraints);
    const [track] = stream.getTracks();
    stream.release(false);
    if (!track) throw new Error('The captured stream has no track');
    return track;
  },
  captureScreen: null,
  releaseTrack(track: MediaStreamTrack) {
    // `stop` only disables the track. `release` frees the camera or the microphone.
    track.stop();
    track.release();
  },
  beginCall() {
    // Video mode keeps the screen on and uses the loudspeaker, unless a headset is connected.
    InCallManager.start({ media: 'video' });
    return () => InCallManager.stop();
  },
  VideoView,
  // react-native-webrtc plays every remote audio track by itself.
  AudioOutput: () => null,
};
