import type { StudentBatchParams, StudentParams } from '@tuition/core/common';
import type { JoinableSession } from '@tuition/core/live';
import { noop } from 'es-toolkit';
import Video from 'lucide-react-native/icons/video';
import { useEffect } from 'react';
import { useApiQuery, useIsOnline } from '../../api';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { Button, createStyles, RADIUS, Row, spacing, Stack, Text } from '../../ui';
import { LazyRoomScreen } from './LazyRoomScreen';

export function JoinLiveBanner({ student, session }: { student: StudentParams; session: JoinableSession }) {
  const t = useTranslate();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  useEffect(() => {
    // The room's code loads before the tap. If that fails, opening the room reports it.
    if (isOnline) LazyRoomScreen.loadComponent().catch(noop);
  }, [isOnline]);
  const roomParams = {
    workspaceId: student.workspaceId,
    studentId: student.studentId,
    liveSessionId: session.id,
  };
  return (
    <Row wraps gap="md" padding="md" style={styles.banner}>
      <Stack gap="none" style={styles.titles}>
        <Text variant="label" color="brand">
          {t(session.batchId ? 'live.classRunning' : 'live.meetingRunning')}
        </Text>
        <Text variant="strong" numberOfLines={2}>
          {session.title}
        </Text>
        {!isOnline && <Text variant="caption">{t('live.needsConnection')}</Text>}
      </Stack>
      <Button
        icon={Video}
        label={t('live.join')}
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('StudentLiveRoom', roomParams)}
      />
    </Row>
  );
}

/** "Join live" above the sections of a student's batch. It takes no space while nothing is live. */
export function BatchJoinLiveBanners({ params }: { params: StudentBatchParams }) {
  const styles = useStyles();
  const { data: sessions } = useApiQuery('live.listJoinable', params);
  if (!sessions?.length) return null;
  return (
    <Stack gap="sm" style={styles.batchBanners}>
      {sessions.map((session) => (
        <JoinLiveBanner key={session.id} student={params} session={session} />
      ))}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    backgroundColor: colors.brandTint,
    borderColor: colors.brand,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  batchBanners: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
