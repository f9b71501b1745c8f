import type { StudentBatchParams } from '@tuition/core/common';
import Video from 'lucide-react-native/icons/video';
import { useIsOnline, usePagedQuery, type PageItem } from '../../api';
import { useFormat, useTranslate } from '../../i18n';
import { Badge, DataList, ListRow, Notice } from '../../ui';
import { useFormatDuration } from './useFormatDuration';

function ClassRow({ session }: { session: PageItem<'live.listForStudent'> }) {
  const t = useTranslate();
  const formatDuration = useFormatDuration();
  const heading = { icon: Video, title: useFormat().formatDateTime(session.startedAt) };
  const length = formatDuration(session.durationSeconds);
  if (session.state === 'live')
    return <ListRow {...heading} trailing={<Badge tone="brand" label={t('live.running')} />} />;
  if (session.attendedSeconds === null) {
    return <ListRow {...heading} subtitle={length} trailing={<Badge label={t('live.notJoined')} />} />;
  }
  return (
    <ListRow
      {...heading}
      subtitle={t('live.attendedFor', { duration: formatDuration(session.attendedSeconds) })}
      trailing={<Badge tone="success" label={t('live.attended')} />}
    />
  );
}

export default function StudentLiveSection({ params }: { params: StudentBatchParams }) {
  const t = useTranslate();
  const isOnline = useIsOnline();
  const query = usePagedQuery('live.listForStudent', params);
  return (
    <DataList
      query={query}
      empty={{ icon: Video, title: t('live.emptyTitle'), message: t('live.studentEmptyMessage') }}
      header={!isOnline && <Notice tone="warning" text={t('live.needsConnection')} />}
      renderRow={(session) => <ClassRow session={session} />}
    />
  );
}
