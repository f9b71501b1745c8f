import type { MessageKey } from '@tuition/core/i18n';
import Hand from 'lucide-react-native/icons/hand';
import Leaf from 'lucide-react-native/icons/leaf';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import ScreenShare from 'lucide-react-native/icons/screen-share';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslate } from '../../../i18n';
import { useAdapters } from '../../../ports/DeviceAdapters';
import { createStyles, Row, useFeedback } from '../../../ui';
import { ControlButton } from './ControlButton';
import { useLeaveRoom } from './useLeaveRoom';
import type { JoinedRoom } from './useRoom';

export function ControlBar({
  room: { client, state, view },
  onEnd,
}: {
  room: JoinedRoom;
  onEnd: () => Promise<void>;
}) {
  const t = useTranslate();
  const styles = useStyles();
  const { showToast } = useFeedback();
  const { captureScreen } = useAdapters().webRtc;
  const leaveRoom = useLeaveRoom();
  const { publisher, socket } = client;
  const { role, canSpeak, canShowVideo, isHandRaised } = view.self;
  const isHost = role === 'host';
  const isMicrophoneOn = state.microphoneTrack !== null;
  const isCameraOn = state.ownVideo?.source === 'camera';
  const isSharingScreen = state.ownVideo?.source === 'screen';

  async function startDevice(
    isPermitted: boolean,
    refusalKey: MessageKey,
    startCapture: () => Promise<void>,
  ) {
    client.dismissPublishError();
    if (isPermitted) await startCapture();
    else showToast(t(refusalKey));
  }

  async function toggleMicrophone() {
    if (isMicrophoneOn) publisher.stopMicrophone();
    else await startDevice(canSpeak, 'live.room.notAllowedToSpeak', () => publisher.startMicrophone());
  }

  async function toggleCamera() {
    if (isCameraOn) publisher.stopVideo();
    else await startDevice(canShowVideo, 'live.room.notAllowedToShowVideo', () => publisher.startCamera());
  }

  return (
    <Row gap="none" align="flex-start" justify="center" style={styles.bar}>
      <ControlButton
        label={t(isMicrophoneOn ? 'live.controls.mute' : 'live.controls.unmute')}
        icon={isMicrophoneOn ? Mic : MicOff}
        isOn={isMicrophoneOn}
        onPress={toggleMicrophone}
      />
      <ControlButton
        label={t(isCameraOn ? 'live.controls.stopVideo' : 'live.controls.startVideo')}
        icon={isCameraOn ? Video : VideoOff}
        isOn={isCameraOn}
        onPress={toggleCamera}
      />
      {isHost && captureScreen !== null && (
        <ControlButton
          label={t(isSharingScreen ? 'live.controls.stopSharing' : 'live.controls.shareScreen')}
          icon={ScreenShare}
          isOn={isSharingScreen}
          onPress={() => (isSharingScreen ? publisher.stopVideo() : publisher.shareScreen())}
        />
      )}
      {!isHost && (
        <ControlButton
          label={t(isHandRaised ? 'live.controls.lowerHand' : 'live.controls.raiseHand')}
          icon={Hand}
          isOn={isHandRaised}
          onPress={() => socket.sendRequest('setHandRaised', { isRaised: !isHandRaised })}
        />
      )}
      <ControlButton
        isSwitch
        label={t('live.controls.dataSaver')}
        icon={Leaf}
        isOn={state.isDataSaverOn}
        onPress={() => client.setDataSaver(!state.isDataSaverOn)}
      />
      <ControlButton
        isDestructive
        label={t(isHost ? 'live.controls.end' : 'live.controls.leave')}
        icon={PhoneOff}
        onPress={isHost ? onEnd : leaveRoom}
      />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { borderTopColor: colors.rule, borderTopWidth: 1 },
}));
