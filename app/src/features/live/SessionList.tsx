import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { StaffLiveSession } from '@tuition/core/live';
import Video from 'lucide-react-native/icons/video';
import { useIsOnline, type RouteOutput } from '../../api';
import { useFormat, useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useWorkspace } from '../../session';
import { Badge, DataList, joinDetails, ListRow, Notice } from '../../ui';
import { useFormatDuration } from './useFormatDuration';

function SessionRow({ session }: { session: StaffLiveSession }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { workspaceId } = useWorkspace();
  const { formatDateTime } = useFormat();
  const formatDuration = useFormatDuration();
  const isLive = session.state === 'live';
  const isMeeting = session.batchId === null;
  const startText = formatDateTime(session.startedAt);
  return (
    <ListRow
      icon={Video}
      title={isMeeting ? session.title : startText}
      subtitle={joinDetails(
        isMeeting && startText,
        !isLive && formatDuration(session.durationSeconds),
        !isLive && t('live.joinedCount', { count: session.guestCount }),
        isLive && t('live.tapToJoin'),
      )}
      trailing={isLive ? <Badge tone="brand" label={t('live.running')} /> : undefined}
      onPress={() =>
        navigation.navigate(isLive ? 'LiveRoom' : 'LiveAttendance', {
          workspaceId,
          liveSessionId: session.id,
        })
      }
    />
  );
}

interface SessionListProps {
  query: UseInfiniteQueryResult<RouteOutput<'live.listClasses' | 'live.listMeetings'>>;
  empty: { title: string; message: string };
}

/** The running and past sessions that a member of staff sees. */
export function SessionList({ query, empty }: SessionListProps) {
  const t = useTranslate();
  const isOnline = useIsOnline();
  const message = query.data?.isEnabled === false ? t('live.notEnabled') : empty.message;
  return (
    <DataList
      query={query}
      empty={{ icon: Video, title: empty.title, message }}
      header={!isOnline && <Notice tone="warning" text={t('live.needsConnection')} />}
      renderRow={(session) => <SessionRow session={session} />}
    />
  );
}
