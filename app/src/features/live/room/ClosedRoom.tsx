import type { RoomCloseReason } from '@tuition/core/live';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslate } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { EmptyState } from '../../../ui';
import { useLeaveRoom } from './useLeaveRoom';
import type { RoomParams } from './useRoom';

interface ClosedRoomProps {
  params: RoomParams;
  reason: RoomCloseReason;
  isMeeting: boolean;
  onRejoin: () => void;
}

export function ClosedRoom({ params, reason, isMeeting, onRejoin }: ClosedRoomProps) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const leaveAction = { label: t('common.done'), onPress: useLeaveRoom() };
  const explanation = { icon: VideoOff, message: t(`live.closed.${reason}`) };

  if (reason === 'replaced') {
    const rejoinAction = { label: t('live.closed.joinHere'), onPress: onRejoin };
    return <EmptyState {...explanation} title={t('live.closed.replacedTitle')} action={rejoinAction} />;
  }
  if (reason === 'removed' || reason === 'notAvailable') {
    return <EmptyState {...explanation} title={t('live.notAvailable')} action={leaveAction} />;
  }
  const attendanceAction = {
    label: t('live.attendance.title'),
    onPress: () => navigation.replace('LiveAttendance', params),
  };
  return (
    <EmptyState
      {...explanation}
      title={t(isMeeting ? 'live.closed.meetingEndedTitle' : 'live.closed.endedTitle')}
      action={params.studentId ? leaveAction : attendanceAction}
    />
  );
}
