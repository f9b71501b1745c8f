import { partition } from 'es-toolkit';
import { UserFacingError, type RouteOutput } from '../../api';
import { useTranslate } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { OutboxItemStatus, useDraft, useOutbox, useOutboxItems, type OutboxItem } from '../../offline';
import { Button, Notice, Stack, TextInput } from '../../ui';
import { AttachmentInput, isLocalFile, type Attachment } from '../files';
import { SubmittedWork } from './SubmittedWork';

const EMPTY_DRAFT = { text: '', attachments: [] as Attachment[] };

/** A student's work on one item: a draft, then an outbox item, then a submission. */
export function StudentWork({
  params,
  content,
}: ScreenProps<'StudentContent'> & { content: RouteOutput<'content.getForStudent'> }) {
  const t = useTranslate();
  const outbox = useOutbox();
  const { isLoaded, hasDraft, draft, updateDraft, clearDraft } = useDraft(
    `submission:${params.studentId}:${params.contentId}`,
    EMPTY_DRAFT,
  );
  const unsentItem = useOutboxItems('submissions.submit').find(
    ({ input }) => input.contentId === params.contentId && input.studentId === params.studentId,
  );
  const { submission } = content;

  async function submitWork() {
    if (draft.text.trim() === '' && draft.attachments.length === 0)
      throw new UserFacingError({ key: 'submissions.emptyWork' });
    const [files, storedFiles] = partition(draft.attachments, isLocalFile);
    await outbox.enqueueItem({
      route: 'submissions.submit',
      input: {
        ...params,
        text: draft.text,
        fileIds: storedFiles.map((file) => file.id),
        savedAt: new Date().toISOString(),
      },
      files,
      label: { key: 'submissions.outboxLabel', params: { title: content.title } },
    });
    await clearDraft();
  }

  async function editUnsentItem(item: OutboxItem<'submissions.submit'>) {
    const storedFiles = submission?.files.filter((file) => item.input.fileIds?.includes(file.id)) ?? [];
    await updateDraft({ text: item.input.text ?? '', attachments: [...storedFiles, ...item.files] });
    await outbox.removeItem(item, { keepsFiles: true });
  }

  if (!isLoaded) return null;
  if (unsentItem) return <OutboxItemStatus item={unsentItem} onEdit={() => editUnsentItem(unsentItem)} />;
  if (submission && !hasDraft) {
    return (
      <Stack gap="md">
        {submission.feedback !== '' && <Notice tone="success" text={submission.feedback} />}
        <SubmittedWork workspaceId={params.workspaceId} submission={submission} maxMarks={content.maxMarks} />
        {submission.status !== 'evaluated' && (
          <Button
            variant="secondary"
            label={t('submissions.resubmit')}
            onPress={() => updateDraft({ text: submission.text, attachments: submission.files })}
          />
        )}
      </Stack>
    );
  }
  return (
    <Stack>
      <AttachmentInput
        workspaceId={params.workspaceId}
        value={draft.attachments}
        onChange={(attachments) => updateDraft({ attachments })}
      />
      <TextInput
        label={t('submissions.answer')}
        value={draft.text}
        onChangeText={(text) => void updateDraft({ text })}
        multiline
        isOptional
      />
      <Button label={t('submissions.submit')} onPress={submitWork} />
    </Stack>
  );
}
