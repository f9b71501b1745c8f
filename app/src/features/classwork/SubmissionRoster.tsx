import { rosterFilterSchema, type Content, type RosterFilter } from '@tuition/core/classwork';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Users from 'lucide-react-native/icons/users';
import { type PageItem, type RouteInput, type usePagedQuery } from '../../api';
import { useFormat, useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { Avatar, Badge, Button, Chips, DataList, ListRow, Row, Text, TabPanel, type Action } from '../../ui';
import { SubmissionBadges } from './SubmissionBadges';
import { useRemindRest } from './useRemindRest';

type RosterRow = PageItem<'submissions.list'>;

interface SubmissionRosterProps {
  params: RouteInput<'content.get'>;
  content: Content;
  query: ReturnType<typeof usePagedQuery<'submissions.list'>>;
  filter: RosterFilter;
  onFilterChange: (filter: RosterFilter) => void;
}

/** Every student of the batch, with the state of their work on one item. */
export function SubmissionRoster({ params, content, query, filter, onFilterChange }: SubmissionRosterProps) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormat();
  const remindRest = useRemindRest(params);
  const counts = query.data?.counts;
  const outstandingCount = counts ? counts.notSubmitted + counts.returned : 0;
  const isOnPaper = content.answerMode === 'paper';

  function openSubmission(submissionId: string) {
    navigation.navigate('Evaluate', { ...params, submissionId });
  }

  function getMainAction(): Action | false {
    if (isOnPaper)
      return { label: t('marks.enter'), onPress: () => navigation.navigate('MarksGrid', params) };
    const submissionId = query.data?.firstPendingId;
    return submissionId
      ? { label: t('submissions.startEvaluating'), onPress: () => openSubmission(submissionId) }
      : false;
  }

  function renderRow({ studentName, submission }: RosterRow) {
    const absentLabel = t(isOnPaper ? 'marks.none' : 'submissions.statuses.notSubmitted');
    return (
      <ListRow
        leading={<Avatar name={studentName} />}
        title={studentName}
        subtitle={submission?.submittedAt ? formatDateTime(submission.submittedAt) : undefined}
        trailing={submission ? <SubmissionBadges submission={submission} /> : <Badge label={absentLabel} />}
        onPress={submission ? () => openSubmission(submission.id) : undefined}
      />
    );
  }

  const header = counts && !isOnPaper && (
    <>
      <Chips
        scrolls
        label={t('content.filter')}
        options={rosterFilterSchema.options
          .filter((value) => value === 'all' || value === filter || counts[value] > 0)
          .map((value) => ({ value, label: t(`submissions.filters.${value}`, { count: counts[value] }) }))}
        value={filter}
        onChange={onFilterChange}
      />
      {outstandingCount > 0 && (
        <Row justify="space-between">
          <Text color="muted">{t('submissions.outstandingCount', { count: outstandingCount })}</Text>
          <Button
            variant="secondary"
            icon={BellRing}
            label={t('submissions.remindRest')}
            onPress={remindRest}
          />
        </Row>
      )}
    </>
  );
  return (
    <TabPanel mainAction={getMainAction()}>
      <DataList
        query={query}
        header={header}
        empty={{ icon: Users, title: t('submissions.emptyTitle'), message: t('submissions.emptyMessage') }}
        renderRow={renderRow}
      />
    </TabPanel>
  );
}
