import { buildInvitationsUrl, type SentInvitation } from '@tuition/core/team';
import Send from 'lucide-react-native/icons/send';
import Share2 from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import { useApiClient, useApiWrite } from '../../api';
import { useAssertUnchanged } from '../../forms';
import { useFormat, useTranslate } from '../../i18n';
import { useWorkspace } from '../../session';
import { ActionMenu, Badge, joinDetails, ListRow, useSharing } from '../../ui';
import { useSendInvitation } from './useSendInvitation';

export function InvitationRow({ invitation }: { invitation: SentInvitation }) {
  const { id: invitationId, email, role, expiresAt, isExpired } = invitation;
  const t = useTranslate();
  const { formatDate } = useFormat();
  const { shareText } = useSharing();
  const { workspaceId, workspaceName } = useWorkspace();
  const url = buildInvitationsUrl(useApiClient().serverUrl);
  const assertUnchanged = useAssertUnchanged('team.get', { workspaceId }, ({ invitations }) =>
    invitations.find(({ id }) => id === invitationId),
  );
  const sendInvitation = useSendInvitation();
  const cancelInvitation = useApiWrite('team.cancelInvitation');

  async function resendInvitation() {
    await assertUnchanged(invitation);
    await sendInvitation(invitation);
  }

  return (
    <ListRow
      title={email}
      subtitle={joinDetails(
        t(`account.roles.${role}`),
        !isExpired && t('team.expiresOn', { date: formatDate(expiresAt) }),
      )}
      trailing={isExpired && <Badge tone="danger" label={t('team.expired')} />}
      controls={
        <ActionMenu
          title={email}
          actions={[
            !isExpired && {
              label: t('team.shareInvitation'),
              icon: Share2,
              onPress: () => shareText(t('team.shareText', { workspace: workspaceName, url, email })),
            },
            { label: t('team.resend'), icon: Send, onPress: resendInvitation },
            {
              label: t('team.cancelInvitation'),
              icon: X,
              isDestructive: true,
              onPress: () => cancelInvitation({ workspaceId, invitationId }),
            },
          ]}
        />
      }
    />
  );
}
