import { invitationFieldsSchema } from '@tuition/core/team';
import { useApiQuery } from '../../api';
import { FormBody, TextField, useFieldBinding, useZodForm } from '../../forms';
import { useTranslate } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { Screen } from '../../ui';
import { AccessInputs } from './AccessInputs';
import { useSendInvitation } from './useSendInvitation';

export default function InviteMemberScreen({ params: { workspaceId } }: ScreenProps<'InviteMember'>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const batchesQuery = useApiQuery('batches.list', { workspaceId });
  const sendInvitation = useSendInvitation();
  const form = useZodForm({
    schema: invitationFieldsSchema,
    defaultValues: { email: '', role: 'teacher', batchIds: [] },
    async onSubmit(fields) {
      await sendInvitation(fields);
      navigation.popTo('Team', { workspaceId });
    },
  });

  return (
    <Screen width="narrow" title={t('team.invite')}>
      <FormBody form={form} submitLabel={t('team.sendInvitation')}>
        <TextField
          form={form}
          name="email"
          label={t('team.email')}
          hint={t('team.emailHint')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <AccessInputs
          role={useFieldBinding(form, 'role')}
          batchIds={useFieldBinding(form, 'batchIds')}
          batchesQuery={batchesQuery}
        />
      </FormBody>
    </Screen>
  );
}
