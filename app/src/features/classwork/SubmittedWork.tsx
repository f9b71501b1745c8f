import type { Submission } from '@tuition/core/classwork';
import { useFormat, useTranslate } from '../../i18n';
import { Panel, Row, Stack, Text } from '../../ui';
import { AttachmentList } from '../files';
import { SubmissionBadges } from './SubmissionBadges';

export function SubmittedWork({
  workspaceId,
  submission,
  maxMarks,
}: {
  workspaceId: string;
  submission: Submission;
  maxMarks: number | null;
}) {
  const t = useTranslate();
  const { formatDateTime } = useFormat();
  return (
    <Stack gap="md">
      <Row justify="space-between">
        <Text variant="caption">
          {submission.submittedAt &&
            t('submissions.sentAt', { time: formatDateTime(submission.submittedAt) })}
        </Text>
        <SubmissionBadges submission={submission} maxMarks={maxMarks} />
      </Row>
      {submission.text !== '' && (
        <Panel>
          <Text selectable>{submission.text}</Text>
        </Panel>
      )}
      <AttachmentList workspaceId={workspaceId} files={submission.files} />
    </Stack>
  );
}
