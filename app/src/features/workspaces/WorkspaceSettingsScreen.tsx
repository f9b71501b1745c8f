import { useQueryClient } from '@tanstack/react-query';
import { workspaceSettingsSchema, type WorkspaceSettings } from '@tuition/core/workspaces';
import { identity } from 'es-toolkit';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Trash from 'lucide-react-native/icons/trash';
import { buildQueryKey, useApiQuery, useApiWrite } from '../../api';
import {
  SelectField,
  SubmitButton,
  TextField,
  useAssertUnchanged,
  useDiscardGuard,
  useZodForm,
} from '../../forms';
import { useTranslate } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { useWorkspace } from '../../session';
import {
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
  Stack,
  useFeedback,
  WorkspaceAvatar,
} from '../../ui';
import { PictureInput } from '../account';
import { listTimeZoneOptions } from './timeZoneOptions';
import { useSaveLogo } from './useSaveLogo';

function SettingsForm({ settings }: { settings: WorkspaceSettings }) {
  const t = useTranslate();
  const { workspaceId, logoPath } = useWorkspace();
  const { showToast } = useFeedback();
  const queryClient = useQueryClient();
  const assertUnchanged = useAssertUnchanged('workspaces.getSettings', { workspaceId }, identity);
  const updateSettings = useApiWrite('workspaces.updateSettings');
  const saveLogo = useSaveLogo();
  const form = useZodForm({
    schema: workspaceSettingsSchema,
    editsRecord: true,
    defaultValues: settings,
    async onSubmit(fields) {
      await assertUnchanged(settings);
      await updateSettings({ workspaceId, ...fields });
      // The form stays open, and its next save must not take this one for a change made elsewhere.
      queryClient.setQueryData(buildQueryKey('workspaces.getSettings', { workspaceId }), fields);
      form.reset(fields);
      showToast(t('common.saved'));
    },
  });
  useDiscardGuard(form);

  return (
    <Stack>
      <PictureInput
        isOptional
        label={t('workspaces.logo')}
        hint={t('workspaces.logoHint')}
        onPick={(file) => saveLogo(workspaceId, file)}
        onRemove={logoPath ? () => saveLogo(workspaceId, null) : undefined}
      >
        <WorkspaceAvatar name={settings.name} logoPath={logoPath} size="large" />
      </PictureInput>
      <TextField form={form} name="name" label={t('workspaces.name')} autoCapitalize="words" />
      <TextField form={form} name="city" label={t('workspaces.city')} autoCapitalize="words" />
      <SelectField
        form={form}
        name="timeZone"
        label={t('workspaces.timeZone')}
        hint={t('workspaces.timeZoneHint')}
        options={listTimeZoneOptions(t, settings.timeZone)}
      />
      <SubmitButton form={form} submitLabel={t('common.save')} />
    </Stack>
  );
}

export default function WorkspaceSettingsScreen({
  params: { workspaceId },
}: ScreenProps<'WorkspaceSettings'>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const query = useApiQuery('workspaces.getSettings', { workspaceId });
  return (
    <Screen width="narrow" title={t('workspaces.settings')}>
      <QueryView query={query}>
        {(settings) => (
          <ScrollBody>
            <SettingsForm settings={settings} />
            <Section title={t('workspaces.ownership')}>
              <RowGroup>
                <ListRow
                  icon={ArrowRightLeft}
                  title={t('team.transferScreenTitle')}
                  subtitle={t('team.transferDetail')}
                  onPress={() => navigation.navigate('TransferOwnership', { workspaceId })}
                />
                <ListRow
                  icon={Trash}
                  color="danger"
                  title={t('workspaces.delete')}
                  subtitle={t('workspaces.deleteDetail')}
                  onPress={() => navigation.navigate('DeleteWorkspace', { workspaceId })}
                />
              </RowGroup>
            </Section>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
