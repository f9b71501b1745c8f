import { usePreventRemove } from '@react-navigation/native';
import { HOST_ABSENCE_MINUTES } from '@tuition/core/live';
import LogOut from 'lucide-react-native/icons/log-out';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useApiWrite, useIsOnline } from '../../../api';
import { useTranslate } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { EmptyState, Screen, Spinner, Text, useConfirm } from '../../../ui';
import { ClosedRoom } from './ClosedRoom';
import { RoomLayout } from './RoomLayout';
import { useLeaveRoom } from './useLeaveRoom';
import { useRoom, type RoomParams } from './useRoom';

export default function LiveRoomScreen({ params }: { params: RoomParams }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const confirmAction = useConfirm();
  const isOnline = useIsOnline();
  const leaveRoom = useLeaveRoom();
  const endSession = useApiWrite('live.end');
  const { client, state } = useRoom(params);
  const { view, closeReason } = state;
  const title = view?.title ?? t('live.liveClass');
  const isHosting = view?.self.role === 'host' && !closeReason;

  usePreventRemove(isHosting, async ({ data }) => {
    const request = {
      title: t('live.controls.leaveTitle'),
      message: t('live.controls.hostLeaveMessage', { minutes: HOST_ABSENCE_MINUTES }),
      confirmLabel: t('live.controls.leave'),
    };
    if (await confirmAction(request)) navigation.dispatch(data.action);
  });

  async function endRoom() {
    const request = {
      title: t('live.controls.endTitle'),
      message: t('live.controls.endMessage'),
      confirmLabel: t('live.controls.endConfirm'),
    };
    if (await confirmAction(request)) await endSession(params);
  }

  if (closeReason) {
    return (
      <Screen title={title}>
        <ClosedRoom
          params={params}
          reason={closeReason}
          isMeeting={view?.isMeeting ?? false}
          onRejoin={() => client.joinRoom()}
        />
      </Screen>
    );
  }
  if (!view) {
    return (
      <Screen title={title}>
        {isOnline ? (
          <>
            <Spinner />
            <Text color="muted" align="center">
              {t('live.room.joining')}
            </Text>
          </>
        ) : (
          <EmptyState
            icon={WifiOff}
            title={t('live.needsConnection')}
            message={t('live.room.joinsWhenOnline')}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      width="full"
      title={title}
      subtitle={t('live.room.presentCount', { count: view.participantCount })}
      actions={[
        state.ownVideo?.source === 'camera' && {
          label: t('live.controls.flipCamera'),
          icon: SwitchCamera,
          onPress: () => client.publisher.flipCamera(),
        },
      ]}
      menu={[isHosting && { label: t('live.controls.leaveWithoutEnding'), icon: LogOut, onPress: leaveRoom }]}
    >
      <RoomLayout room={{ client, state, view }} onEnd={endRoom} />
    </Screen>
  );
}
