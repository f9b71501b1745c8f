import type { Submission } from '@tuition/core/classwork';
import type { ReactNode } from 'react';
import { useFormat, useTranslate } from '../../i18n';
import { Row, Stack, Text } from '../../ui';
import { SubmissionBadges } from './SubmissionBadges';

/** When the work was sent, and its status. `control` follows the status. */
export function SubmissionHeader({ submission, control }: { submission: Submission; control?: ReactNode }) {
  const t = useTranslate();
  const { formatDateTime } = useFormat();
  const { submittedAt, savedAt, isExcused } = submission;
  return (
    <Stack gap="none">
      <Row>
        <Stack fills gap="none">
          {submittedAt !== null && (
            <Text variant="caption">{t('submissions.sentAt', { time: formatDateTime(submittedAt) })}</Text>
          )}
          {isExcused && <Text variant="caption">{t('submissions.excused')}</Text>}
        </Stack>
        <SubmissionBadges submission={submission} />
        {control}
      </Row>
      {savedAt !== null && (
        <Text variant="caption">{t('submissions.savedAt', { time: formatDateTime(savedAt) })}</Text>
      )}
    </Stack>
  );
}
