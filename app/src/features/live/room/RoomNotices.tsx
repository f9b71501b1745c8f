import type { MessageKey, Translate } from '@tuition/core/i18n';
import { HOST_ABSENCE_MINUTES } from '@tuition/core/live';
import type { ComponentProps } from 'react';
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

/** Tells a student in a class what the host has allowed and they have not yet turned on. */
function getInvitationKey({ state, view: { isMeeting, self } }: JoinedRoom): MessageKey | null {
  if (isMeeting || self.role === 'host') return null;
  if (self.canSpeak && !state.microphoneTrack) return 'live.room.invitedToSpeak';
  if (self.canShowVideo && !state.ownVideo) return 'live.room.invitedToShowVideo';
  return null;
}

function selectNotice(room: JoinedRoom, t: Translate): ComponentProps<typeof Notice> | null {
  const problemKey = getProblemKey(room);
  if (problemKey) return { tone: 'warning', text: t(problemKey, { minutes: HOST_ABSENCE_MINUTES }) };
  if (room.state.publishError) {
    const { key, params } = getErrorMessage(room.state.publishError);
    const action = { label: t('common.close'), onPress: () => room.client.dismissPublishError() };
    return { tone: 'warning', text: t(key, params), action };
  }
  const invitationKey = getInvitationKey(room);
  return invitationKey && { text: t(invitationKey) };
}

export function RoomNotices({ room }: { room: JoinedRoom }) {
  const { AudioOutput } = useAdapters().webRtc;
  const notice = selectNotice(room, useTranslate());
  return (
    <View aria-live="polite">
      {notice && (
        <Stack padding="sm">
          <Notice {...notice} />
        </Stack>
      )}
      {/* An audio output shows a notice of its own when the browser blocks its sound. */}
      {room.view.others.map((participant) => {
        const track = selectRemoteTrack(room.state, participant, 'audio');
        return track && <AudioOutput key={participant.id} track={track} />;
      })}
    </View>
  );
}
