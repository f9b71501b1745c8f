import { workspaceFieldsSchema } from '@tuition/core/workspaces';
import { useApiWrite } from '../../api';
import { FormBody, TextField, useZodForm } from '../../forms';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { Screen, Text } from '../../ui';

export default function CreateWorkspaceScreen() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const createWorkspace = useApiWrite('workspaces.create');
  const form = useZodForm({
    schema: workspaceFieldsSchema,
    defaultValues: { name: '', city: '' },
    async onSubmit(fields) {
      const { id: workspaceId } = await createWorkspace(fields);
      navigation.reset({ routes: [{ name: 'StaffTabs', params: { workspaceId } }] });
    },
  });

  return (
    <Screen width="narrow" title={t('workspaces.createTitle')}>
      <FormBody form={form} submitLabel={t('workspaces.create')}>
        <Text color="muted">{t('workspaces.createIntro')}</Text>
        <TextField form={form} name="name" label={t('workspaces.name')} autoCapitalize="words" />
        <TextField
          form={form}
          name="city"
          label={t('workspaces.city')}
          autoCapitalize="words"
          onSubmitEditing={form.submitForm}
        />
      </FormBody>
    </Screen>
  );
}
