import type { PendingSubmission } from '@tuition/core/classwork';
import { useFormat } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useWorkspace } from '../../session';
import { Avatar, joinDetails, ListRow } from '../../ui';
import { SubmissionBadges } from './SubmissionBadges';

export function PendingSubmissionRow({ submission }: { submission: PendingSubmission }) {
  const navigation = useAppNavigation();
  const { formatRelativeDay } = useFormat();
  const { workspaceId } = useWorkspace();
  const { id: submissionId, batchId, contentId, studentName, submittedAt } = submission;
  return (
    <ListRow
      leading={<Avatar name={studentName} />}
      title={studentName}
      subtitle={joinDetails(submission.contentTitle, submittedAt && formatRelativeDay(submittedAt))}
      trailing={submission.isLate ? <SubmissionBadges submission={submission} /> : undefined}
      onPress={() => navigation.navigate('Evaluate', { workspaceId, batchId, contentId, submissionId })}
    />
  );
}
