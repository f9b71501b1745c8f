import { workspaceFieldsSchema } from '@tuition/core/workspaces';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useApiWrite, UserFacingError } from '../../api';
import { FormBody, TextField, useZodForm } from '../../forms';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import type { LocalFile } from '../../offline';
import { useAdapters } from '../../ports/DeviceAdapters';
import { Screen, Text, useFeedback, WorkspaceAvatar } from '../../ui';
import { PictureInput } from '../account';
import { useSaveLogo } from './useSaveLogo';

export default function CreateWorkspaceScreen() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { fileStorage } = useAdapters();
  const { showError } = useFeedback();
  const createWorkspace = useApiWrite('workspaces.create');
  const saveLogo = useSaveLogo();
  const [logo, setLogo] = useState<{ file: LocalFile; uri: string | null } | null>(null);
  const form = useZodForm({
    schema: workspaceFieldsSchema,
    defaultValues: { name: '', city: '' },
    async onSubmit(fields) {
      const { id: workspaceId } = await createWorkspace(fields);
      // The workspace now exists, so a failed upload must not invite a second submission.
      if (logo)
        await saveLogo(workspaceId, logo.file).catch(() =>
          showError(new UserFacingError({ key: 'workspaces.logoNotSaved' })),
        );
      navigation.reset({ routes: [{ name: 'StaffTabs', params: { workspaceId } }] });
    },
  });
  const name = useWatch({ control: form.control, name: 'name' });

  return (
    <Screen width="narrow" title={t('workspaces.createTitle')}>
      <FormBody form={form} submitLabel={t('workspaces.create')} hasOtherChanges={logo !== null}>
        <Text color="muted">{t('workspaces.createIntro')}</Text>
        <TextField form={form} name="name" label={t('workspaces.name')} autoCapitalize="words" />
        <TextField form={form} name="city" label={t('workspaces.city')} autoCapitalize="words" />
        <PictureInput
          isOptional
          label={t('workspaces.logo')}
          hint={t('workspaces.logoHint')}
          onPick={async (file) => setLogo({ file, uri: await fileStorage.getFileUri(file.key) })}
          onRemove={logo ? () => setLogo(null) : undefined}
        >
          <WorkspaceAvatar name={name.trim() || t('common.appName')} logoPath={logo?.uri} size="large" />
        </PictureInput>
      </FormBody>
    </Screen>
  );
}
