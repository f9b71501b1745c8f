import { MAX_ANSWER_LENGTH, type Submission } from '@tuition/core/classwork';
import { useTranslate } from '../../../i18n';
import { OutboxItemStatus } from '../../../offline';
import { Button, Notice, Stack, Text, TextInput, useConfirm } from '../../../ui';
import { AttachmentInput, AttachmentList } from '../../files';
import { SubmittedWork } from './SubmittedWork';
import type { StudentWorkState, WorkContent } from './useStudentWork';

function UnsentWork({ workspaceId, work }: { workspaceId: string; work: WorkContent }) {
  return (
    <>
      {work.text !== '' && <Text selectable>{work.text}</Text>}
      <AttachmentList workspaceId={workspaceId} files={work.attachments} />
    </>
  );
}

interface StudentWorkProps {
  workspaceId: string;
  submission: Submission | null;
  work: StudentWorkState;
}

export function StudentWork({ workspaceId, submission, work }: StudentWorkProps) {
  const t = useTranslate();
  const confirmAction = useConfirm();
  const { draft, updateDraft, unsentItem } = work;

  async function discardDraft() {
    const request = {
      title: t('submissions.discardChangesTitle'),
      message: t('submissions.discardChangesMessage'),
      confirmLabel: t('offline.discard'),
    };
    if (await confirmAction(request)) await work.clearDraft();
  }
  const discardButton = (
    <Button variant="text" label={t('submissions.discardChanges')} onPress={discardDraft} />
  );

  if (work.isEditing) {
    return (
      <Stack gap="md">
        {submission?.status === 'returned' ? (
          <Notice tone="warning" text={submission.feedback} />
        ) : (
          <Text color="muted">{t('submissions.yourWorkHint')}</Text>
        )}
        <AttachmentInput
          workspaceId={workspaceId}
          value={draft.attachments}
          onChange={(attachments) => updateDraft({ attachments })}
        />
        <TextInput
          label={t('submissions.answer')}
          value={draft.text}
          onChangeText={(text) => void updateDraft({ text })}
          error={
            draft.text.length > MAX_ANSWER_LENGTH
              ? t('validation.tooLong', { maximum: MAX_ANSWER_LENGTH })
              : undefined
          }
          multiline
          isOptional
        />
        {submission && discardButton}
      </Stack>
    );
  }
  return (
    <Stack gap="md">
      {unsentItem && (
        <>
          <OutboxItemStatus item={unsentItem} onEdit={work.editUnsentItem} />
          <UnsentWork workspaceId={workspaceId} work={work.getUnsentWork()} />
        </>
      )}
      {submission && unsentItem?.state !== 'waiting' && (
        <SubmittedWork workspaceId={workspaceId} submission={submission} />
      )}
      {work.hasDraft && !unsentItem && (
        <>
          <Notice tone="warning" text={t('submissions.unsentChanges')} />
          <UnsentWork workspaceId={workspaceId} work={draft} />
          {discardButton}
        </>
      )}
    </Stack>
  );
}
