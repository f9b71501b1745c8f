import type { InvitationFields } from '@tuition/core/team';
import { useApiWrite, UserFacingError } from '../../api';
import { useTranslate } from '../../i18n';
import { useWorkspace } from '../../session';
import { useFeedback } from '../../ui';

export function useSendInvitation(): (fields: InvitationFields) => Promise<void> {
  const t = useTranslate();
  const { workspaceId } = useWorkspace();
  const { showToast, showError } = useFeedback();
  const inviteMember = useApiWrite('team.invite');
  return async ({ email, role, batchIds }) => {
    const { isMailSent } = await inviteMember({ workspaceId, email, role, batchIds });
    if (isMailSent) showToast(t('team.invitationSent', { email }));
    else showError(new UserFacingError({ key: 'team.mailFailed' }));
  };
}
