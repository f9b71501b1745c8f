import { expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, type MediaStream, type MediaStreamTrack } from 'react-native-webrtc';
import { webRtc } from '../../../../app/native/adapters/webRtc';
import { fromPartial } from '../support/fromPartial';

const getUserMedia = jest.spyOn(mediaDevices, 'getUserMedia');

function createStream() {
  const track = fromPartial<MediaStreamTrack>({ kind: 'video' });
  const release = jest.fn();
  return {
    track,
    release,
    stream: fromPartial<MediaStream>({ release, getTracks: () => [track], toURL: () => 'stream-url' }),
  };
}

test('a denied permission rejects', async () => {
  getUserMedia.mockRejectedValueOnce({ name: 'SecurityError', message: 'Permission denied.' });
  await expect(webRtc.captureTrack({ audio: true })).rejects.toMatchObject({ name: 'SecurityError' });
});

test('releasing a track releases its stream, which frees the device', async () => {
  const { stream, release } = createStream();
  getUserMedia.mockResolvedValueOnce(stream);
  webRtc.releaseTrack(await webRtc.captureTrack({ audio: true }));
  expect(release).toHaveBeenCalledTimes(1);
});

test('a remote track is shown through the stream that it arrived in', async () => {
  const { track, stream } = createStream();
  const connection = webRtc.createPeerConnection({ iceServers: [] });
  EventTarget.prototype.dispatchEvent.call(
    connection,
    Object.assign(new Event('track'), { track, streams: [stream] }),
  );
  await render(<webRtc.VideoView track={track} isMirrored={false} />);
  expect(screen.root?.props.streamURL).toBe('stream-url');
});

test('ending a call restores the audio route', () => {
  const stopCall = jest.spyOn(InCallManager, 'stop');
  const endCall = webRtc.beginCall();
  expect(stopCall).not.toHaveBeenCalled();
  endCall();
  expect(stopCall).toHaveBeenCalled();
});
