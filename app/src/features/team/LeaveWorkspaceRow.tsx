import DoorOpen from 'lucide-react-native/icons/door-open';
import { useApiWrite } from '../../api';
import { useTranslate } from '../../i18n';
import { useReturnHome } from '../../navigation/useReturnHome';
import { useWorkspace } from '../../session';
import { ListRow, useConfirm } from '../../ui';

export function LeaveWorkspaceRow() {
  const t = useTranslate();
  const { workspaceId, workspaceName } = useWorkspace();
  const confirmAction = useConfirm();
  const returnHome = useReturnHome();
  const leaveWorkspace = useApiWrite('team.leave');

  async function confirmLeaving() {
    const isConfirmed = await confirmAction({
      title: t('team.leaveTitle', { workspace: workspaceName }),
      message: t('team.leaveMessage'),
      confirmLabel: t('team.leaveConfirm'),
    });
    if (!isConfirmed) return;
    await leaveWorkspace({ workspaceId });
    returnHome(workspaceId);
  }

  return <ListRow icon={DoorOpen} title={t('team.leave')} trailing={null} onPress={confirmLeaving} />;
}
