import { savedCommentSchema, savedCommentsSchema } from '@tuition/core/classwork';
import { createOptionalSchema } from '@tuition/core/common';
import { union } from 'es-toolkit';
import X from 'lucide-react-native/icons/x';
import * as z from 'zod';
import { useApiWrite } from '../../../api';
import { SubmitButton, TextField, useFieldBinding, useZodForm } from '../../../forms';
import { useTranslate } from '../../../i18n';
import { useWorkspace } from '../../../session';
import { IconButton, ListRow, Notice, RowGroup, Sheet } from '../../../ui';
import { useSavedComments } from './useSavedComments';

const formSchema = z.object({
  comments: savedCommentsSchema,
  newComment: createOptionalSchema(savedCommentSchema),
});

export function SavedCommentsSheet({ onClose }: { onClose: () => void }) {
  const t = useTranslate();
  const { workspaceId } = useWorkspace();
  const { comments: savedComments = [], assertUnchanged } = useSavedComments();
  const setComments = useApiWrite('submissions.setComments');
  const form = useZodForm({
    schema: formSchema,
    defaultValues: { comments: savedComments, newComment: '' },
    listFields: ['comments'],
    async onSubmit({ comments, newComment }) {
      await assertUnchanged(savedComments);
      await setComments({ workspaceId, comments: newComment ? union([newComment], comments) : comments });
      onClose();
    },
  });
  const { value: comments, onChange, error } = useFieldBinding(form, 'comments');
  return (
    <Sheet title={t('submissions.savedComments')} onClose={onClose}>
      <RowGroup>
        {comments.map((comment) => (
          <ListRow
            key={comment}
            title={comment}
            controls={
              <IconButton
                icon={X}
                label={t('submissions.removeComment', { comment })}
                onPress={() => onChange(comments.filter((other) => other !== comment))}
              />
            }
          />
        ))}
      </RowGroup>
      <TextField form={form} name="newComment" label={t('submissions.newComment')} isOptional />
      {error !== undefined && <Notice tone="danger" text={error} />}
      <SubmitButton form={form} submitLabel={t('common.save')} />
    </Sheet>
  );
}
