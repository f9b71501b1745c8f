import type { MessageKey } from '@tuition/core/i18n';
import { HOST_ABSENCE_MINUTES } from '@tuition/core/live';
import { View } from 'react-native';
import { getErrorMessage } from '../../../api';
import { useTranslate } from '../../../i18n';
import { useAdapters } from '../../../ports/DeviceAdapters';
import { Notice, Stack } from '../../../ui';
import { selectRemoteTrack } from '../client/roomState';
import type { JoinedRoom } from './useRoom';

/** Returns the most urgent problem with the connection, because a phone has room for only one. */
function getProblemKey({ state, view }: JoinedRoom): MessageKey | null {
  if (!state.isConnected) return 'live.room.reconnecting';
  if (!view.isMediaAvailable || state.interruptedLinkCount > 0) return 'live.room.mediaInterrupted';
  if (![view.self, ...view.others].some(({ role }) => role === 'host')) return 'live.room.hostAway';
  if (state.sustainableQuality === 'off' && !state.isDataSaverOn) return 'live.room.weakSignal';
  return null;
}

function useStatusNotice(room: JoinedRoom) {
  const t = useTranslate();
  const { client, state, view } = room;
  const problemKey = getProblemKey(room);
  if (problemKey) return <Notice tone="warning" text={t(problemKey, { minutes: HOST_ABSENCE_MINUTES })} />;
  if (state.publishError) {
    const { key, params } = getErrorMessage(state.publishError);
    const action = { label: t('common.close'), onPress: () => client.dismissPublishError() };
    return <Notice tone="warning" text={t(key, params)} action={action} />;
  }
  const isInvitedToSpeak = !view.isMeeting && view.self.role === 'guest' && view.self.canSpeak;
  return isInvitedToSpeak && !state.microphoneTrack ? <Notice text={t('live.room.invitedToSpeak')} /> : null;
}

export function RoomNotices({ room }: { room: JoinedRoom }) {
  const { AudioOutput } = useAdapters().webRtc;
  const statusNotice = useStatusNotice(room);
  return (
    <View aria-live="polite">
      {statusNotice && <Stack padding="sm">{statusNotice}</Stack>}
      {/* An audio output shows a notice of its own when the browser blocks its sound. */}
      {room.view.others.map((participant) => {
        const track = selectRemoteTrack(room.state, participant, 'audio');
        return track && <AudioOutput key={participant.id} track={track} />;
      })}
    </View>
  );
}
