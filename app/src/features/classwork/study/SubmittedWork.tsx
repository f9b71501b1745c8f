import type { Submission } from '@tuition/core/classwork';
import { useTranslate } from '../../../i18n';
import { Notice, Panel, Stack, Text } from '../../../ui';
import { AttachmentList } from '../../files';
import { AnnotationLayer } from '../AnnotationLayer';
import { SubmissionHeader } from '../SubmissionHeader';

/** What the student sent, with the tutor's marks, feedback and ink. */
export function SubmittedWork({ workspaceId, submission }: { workspaceId: string; submission: Submission }) {
  const t = useTranslate();
  return (
    <Stack gap="md">
      <SubmissionHeader submission={submission} />
      {submission.status === 'returned' && <Notice tone="warning" text={t('submissions.returnedNotice')} />}
      {submission.feedback !== '' && (
        <Panel>
          <Stack gap="none">
            <Text variant="label" color="brand">
              {t('submissions.tutorFeedback')}
            </Text>
            <Text selectable>{submission.feedback}</Text>
          </Stack>
        </Panel>
      )}
      {submission.text !== '' && (
        <Panel>
          <Text selectable>{submission.text}</Text>
        </Panel>
      )}
      <AttachmentList
        workspaceId={workspaceId}
        files={submission.files}
        renderOverlay={(file) => <AnnotationLayer file={file} annotations={submission.annotations} />}
      />
    </Stack>
  );
}
