import { profileFieldsSchema, type ReceivedInvitation } from '@tuition/core/account';
import Mail from 'lucide-react-native/icons/mail';
import { useApiWrite } from '../../api';
import { SubmitButton, TextField, useZodForm } from '../../forms';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useAccount } from '../../session';
import { Button, EmptyState, Panel, Row, Screen, ScrollBody, Stack, Text, WorkspaceAvatar } from '../../ui';

function InvitationPanel({ invitation }: { invitation: ReceivedInvitation }) {
  const { id: invitationId, workspaceId, workspaceName, logoPath, role } = invitation;
  const t = useTranslate();
  const navigation = useAppNavigation();
  const account = useAccount();
  const updateAccount = useApiWrite('account.update');
  const acceptInvitation = useApiWrite('team.acceptInvitation');
  const declineInvitation = useApiWrite('team.declineInvitation');
  const form = useZodForm({
    schema: profileFieldsSchema.pick({ name: true }),
    defaultValues: { name: account.name },
    async onSubmit({ name }) {
      await updateAccount({ ...(name !== account.name && { name }), kind: account.kind ?? 'tutor' });
      await acceptInvitation({ invitationId });
      navigation.reset({ routes: [{ name: 'StaffTabs', params: { workspaceId } }] });
    },
  });

  return (
    <Panel>
      <Row gap="md">
        <WorkspaceAvatar name={workspaceName} logoPath={logoPath} />
        <Stack fills gap="none">
          <Text variant="heading">{workspaceName}</Text>
          <Text variant="caption">{t(`team.invitedAs.${role}`)}</Text>
        </Stack>
      </Row>
      <Text color="muted">{t(`team.roleHints.${role}`)}</Text>
      <TextField
        form={form}
        name="name"
        label={t('account.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <SubmitButton form={form} submitLabel={t('team.accept')} />
      <Button variant="text" label={t('team.decline')} onPress={() => declineInvitation({ invitationId })} />
    </Panel>
  );
}

export default function InvitationsScreen() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { invitations, email, name } = useAccount();
  return (
    <Screen width="narrow" title={t('team.invitations')} subtitle={email ?? undefined}>
      <ScrollBody>
        {invitations.map((invitation) => (
          <InvitationPanel key={invitation.id} invitation={invitation} />
        ))}
        {invitations.length === 0 && (
          <EmptyState
            icon={Mail}
            title={t('team.noInvitationsTitle')}
            message={t('team.noInvitationsMessage', { email: email ?? name })}
            action={{
              label: t('common.goHome'),
              onPress: () => navigation.reset({ routes: [{ name: 'Start' }] }),
            }}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
