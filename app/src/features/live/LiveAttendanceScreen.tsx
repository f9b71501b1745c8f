import Users from 'lucide-react-native/icons/users';
import { useApiQuery } from '../../api';
import { useFormat, useTranslate } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { Avatar, DataList, joinDetails, ListRow, Notice, Screen, StatGrid, Text } from '../../ui';
import { useFormatDuration } from './useFormatDuration';

export default function LiveAttendanceScreen({ params }: ScreenProps<'LiveAttendance'>) {
  const t = useTranslate();
  const { formatDateTime, formatTime } = useFormat();
  const formatDuration = useFormatDuration();
  const query = useApiQuery('live.getAttendance', params);
  const session = query.data;
  return (
    <Screen
      width="narrow"
      title={session?.title ?? t('live.attendance.title')}
      subtitle={session && formatDateTime(session.startedAt)}
    >
      <DataList
        query={query}
        empty={{ icon: Users, title: t('live.attendance.emptyTitle') }}
        header={
          session && (
            <>
              <StatGrid
                stats={[
                  { label: t('live.attendance.length'), value: formatDuration(session.durationSeconds) },
                  {
                    label: t('live.attendance.joined'),
                    value: String(session.items.filter(({ isHost }) => !isHost).length),
                  },
                ]}
              />
              {session.endReason !== null && session.endReason !== 'endedByHost' && (
                <Notice text={t(`live.closed.${session.endReason}`)} />
              )}
            </>
          )
        }
        renderRow={({ name, isHost, joinedAt, attendedSeconds }) => (
          <ListRow
            leading={<Avatar name={name} />}
            title={name}
            subtitle={joinDetails(
              isHost && t('live.room.host'),
              t('live.attendance.joinedAt', { time: formatTime(joinedAt) }),
            )}
            trailing={<Text variant="strong">{formatDuration(attendedSeconds)}</Text>}
          />
        )}
      />
    </Screen>
  );
}
