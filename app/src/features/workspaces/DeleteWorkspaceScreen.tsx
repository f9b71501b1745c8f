import { workspaceDeletionSchema } from '@tuition/core/workspaces';
import { useApiWrite } from '../../api';
import { TextField, useZodForm } from '../../forms';
import { useTranslate } from '../../i18n';
import { useReturnHome } from '../../navigation/useReturnHome';
import { useWorkspace } from '../../session';
import { Button, ErrorNotice, Notice, Screen, ScrollBody, Text } from '../../ui';

export default function DeleteWorkspaceScreen() {
  const t = useTranslate();
  const { workspaceId, workspaceName } = useWorkspace();
  const returnHome = useReturnHome();
  const deleteWorkspace = useApiWrite('workspaces.delete');
  const form = useZodForm({
    schema: workspaceDeletionSchema,
    defaultValues: { confirmedName: '' },
    async onSubmit({ confirmedName }) {
      await deleteWorkspace({ workspaceId, confirmedName });
      returnHome(workspaceId);
    },
  });

  return (
    <Screen width="narrow" title={t('workspaces.delete')} subtitle={workspaceName}>
      <ScrollBody gap="lg">
        <Notice tone="warning" text={t('workspaces.deleteWarning', { workspace: workspaceName })} />
        <Text color="muted">{t('workspaces.deleteSubscriptionHint')}</Text>
        <TextField form={form} name="confirmedName" label={t('workspaces.confirmName')} autoCorrect={false} />
        <ErrorNotice error={form.submitError} />
        <Button variant="danger" label={t('account.deleteConfirm')} onPress={form.submitForm} />
      </ScrollBody>
    </Screen>
  );
}
