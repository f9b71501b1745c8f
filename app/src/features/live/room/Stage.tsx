import type { Participant } from '@tuition/core/live';
import MicOff from 'lucide-react-native/icons/mic-off';
import { ScrollView, View } from 'react-native';
import { useTranslate } from '../../../i18n';
import { useAdapters } from '../../../ports/DeviceAdapters';
import { Avatar, createStyles, Icon, RADIUS, Row, spacing, Stack, Text, Touchable } from '../../../ui';
import { selectFeaturedParticipant, selectIsAudioOnly, selectRemoteTrack } from '../client/roomState';
import type { JoinedRoom } from './useRoom';

const VIDEO_ASPECT_RATIO = 16 / 9;
const THUMBNAIL_WIDTH = 136;

function Tile({ room: { state, view }, participant }: { room: JoinedRoom; participant: Participant }) {
  const t = useTranslate();
  const styles = useStyles();
  const { VideoView } = useAdapters().webRtc;
  const isSelf = participant.id === view.self.id;
  const isReceivingVideo = participant.videoSource !== null && !selectIsAudioOnly(state);
  const track = isSelf
    ? state.ownVideo?.track
    : isReceivingVideo && selectRemoteTrack(state, participant, 'video');
  const isMirrored = isSelf && state.ownVideo?.source === 'camera' && state.cameraFacing === 'user';
  return (
    <Stack fills gap="sm" align="center" justify="center">
      {track ? (
        <VideoView track={track} isMirrored={isMirrored} />
      ) : (
        <>
          <Avatar name={participant.name} />
          {!isReceivingVideo && (
            <Text variant="caption" color="onBar">
              {t(participant.videoSource ? 'live.room.soundOnly' : 'live.room.cameraOff')}
            </Text>
          )}
        </>
      )}
      <Row gap="xs" style={styles.nameplate}>
        {!participant.hasAudio && <Icon icon={MicOff} color="onBar" size={14} />}
        <Text variant="micro" color="onBar" numberOfLines={1}>
          {isSelf ? t('live.room.you', { name: participant.name }) : participant.name}
        </Text>
      </Row>
    </Stack>
  );
}

/** One large tile, and below it a small one for each other video. Tapping a small tile enlarges it. */
export function Stage({ room, fills }: { room: JoinedRoom; fills: boolean }) {
  const t = useTranslate();
  const styles = useStyles();
  const { client, state, view } = room;
  const featured = selectFeaturedParticipant(state);
  const otherPresenters = [...(selectIsAudioOnly(state) ? [] : view.others), view.self].filter(
    ({ id, videoSource }) => videoSource !== null && id !== featured?.id,
  );
  return (
    <View style={[styles.stage, fills && styles.fill]}>
      <View style={fills ? styles.fill : styles.fixedRatio}>
        {featured ? (
          <Tile room={room} participant={featured} />
        ) : (
          <Stack fills align="center" justify="center">
            <Text color="onBar">{t('live.room.waitingForHost')}</Text>
          </Stack>
        )}
      </View>
      {otherPresenters.length > 0 && (
        <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.stripContent}>
          {otherPresenters.map((participant) => (
            <Touchable
              key={participant.id}
              aria-label={t('live.room.enlarge', { name: participant.name })}
              onPress={() => client.pinParticipant(participant.id)}
              style={styles.thumbnail}
            >
              <Tile room={room} participant={participant} />
            </Touchable>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  // Video is letterboxed in black in both colour schemes.
  stage: { backgroundColor: 'black' },
  fill: { flex: 1 },
  fixedRatio: { aspectRatio: VIDEO_ASPECT_RATIO },
  strip: { flexGrow: 0 },
  stripContent: { gap: spacing.xs, padding: spacing.xs },
  thumbnail: {
    width: THUMBNAIL_WIDTH,
    height: THUMBNAIL_WIDTH / VIDEO_ASPECT_RATIO,
    borderColor: colors.outline,
    borderWidth: 1,
  },
  nameplate: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    maxWidth: '90%',
    paddingHorizontal: spacing.sm,
    borderRadius: RADIUS,
    backgroundColor: colors.scrim,
  },
}));
