import type { Participant } from '@tuition/core/live';
import Hand from 'lucide-react-native/icons/hand';
import UserX from 'lucide-react-native/icons/user-x';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslate } from '../../../i18n';
import { ActionMenu, Button, useConfirm } from '../../../ui';
import type { RoomSocket } from '../client/RoomSocket';

/** What a host can do to one guest. */
export function GuestControls({ socket, guest }: { socket: RoomSocket; guest: Participant }) {
  const t = useTranslate();
  const confirmAction = useConfirm();
  const { id: participantId, name, canSpeak, canShowVideo } = guest;

  async function removeGuest() {
    const request = {
      title: t('live.moderation.removeTitle', { name }),
      message: t('live.moderation.removeMessage'),
      confirmLabel: t('common.remove'),
    };
    if (await confirmAction(request)) await socket.sendRequest('removeParticipant', { participantId });
  }

  return (
    <>
      <Button
        variant={guest.isHandRaised && !canSpeak ? 'secondary' : 'text'}
        label={t(canSpeak ? 'live.controls.mute' : 'live.moderation.allowSpeaking')}
        accessibleLabel={t(canSpeak ? 'live.moderation.muteFor' : 'live.moderation.allowSpeakingFor', {
          name,
        })}
        onPress={() => socket.sendRequest('setPermissions', { participantId, canSpeak: !canSpeak })}
      />
      <ActionMenu
        title={name}
        actions={[
          {
            label: t(canShowVideo ? 'live.moderation.stopVideo' : 'live.moderation.allowVideo'),
            icon: canShowVideo ? VideoOff : Video,
            onPress: () =>
              socket.sendRequest('setPermissions', { participantId, canShowVideo: !canShowVideo }),
          },
          guest.isHandRaised && {
            label: t('live.controls.lowerHand'),
            icon: Hand,
            onPress: () => socket.sendRequest('lowerHand', { participantId }),
          },
          { label: t('live.moderation.remove'), icon: UserX, isDestructive: true, onPress: removeGuest },
        ]}
      />
    </>
  );
}
