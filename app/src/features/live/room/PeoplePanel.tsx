import { FlashList } from '@shopify/flash-list';
import type { MessageKey } from '@tuition/core/i18n';
import type { Participant } from '@tuition/core/live';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslate } from '../../../i18n';
import { Avatar, Badge, Button, Divider, joinDetails, ListRow, Row, spacing, Stack, Text } from '../../../ui';
import { GuestControls } from './GuestControls';
import type { JoinedRoom } from './useRoom';

function getAudioStatusKey({ hasAudio, canSpeak, role }: Participant): MessageKey {
  if (hasAudio) return 'live.room.speaking';
  return canSpeak && role === 'guest' ? 'live.room.maySpeak' : 'live.room.muted';
}

function ParticipantRow({
  room: { client, view },
  participant,
}: {
  room: JoinedRoom;
  participant: Participant;
}) {
  const t = useTranslate();
  const { id, name, role, isHandRaised } = participant;
  const status = joinDetails(role === 'host' && t('live.room.host'), t(getAudioStatusKey(participant)));
  const canModerate = view.self.role === 'host' && role === 'guest';
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={id === view.self.id ? t('live.room.you', { name }) : name}
      subtitle={isHandRaised ? undefined : status}
      controls={canModerate && <GuestControls key={id} socket={client.socket} guest={participant} />}
    >
      {isHandRaised && (
        <Row>
          <Badge tone="warning" label={t('live.room.handUp')} />
        </Row>
      )}
    </ListRow>
  );
}

export function PeoplePanel({ room }: { room: JoinedRoom }) {
  const t = useTranslate();
  const { self, others, participantCount } = room.view;
  const unlistedCount = participantCount - others.length - 1;
  const isHost = self.role === 'host';
  return (
    <FlashList
      data={[...others, self]}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <ParticipantRow room={room} participant={item} />}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        isHost && others.some(({ role }) => role === 'guest') ? (
          <>
            <Row justify="flex-end" style={{ paddingHorizontal: spacing.sm }}>
              <Button
                variant="text"
                icon={MicOff}
                label={t('live.moderation.muteAll')}
                onPress={() => room.client.socket.sendRequest('muteAll', {})}
              />
            </Row>
            <Divider />
          </>
        ) : null
      }
      ListFooterComponent={
        <Stack padding="lg">
          {unlistedCount > 0 && (
            <Text color="muted">{t('live.room.othersListening', { count: unlistedCount })}</Text>
          )}
          {isHost && others.length === 0 && <Text color="muted">{t('live.room.nobodyYet')}</Text>}
        </Stack>
      }
    />
  );
}
