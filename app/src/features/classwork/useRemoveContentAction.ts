import Trash from 'lucide-react-native/icons/trash';
import { useApiWrite, type RouteInput } from '../../api';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useConfirm } from '../../ui';

/** Returns the menu action that asks for confirmation, deletes the item and leaves its screen. */
export function useRemoveContentAction(params: RouteInput<'content.remove'>, title: string) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const confirmAction = useConfirm();
  const removeContent = useApiWrite('content.remove');

  async function confirmRemoval() {
    const request = {
      title: t('content.remove'),
      message: t('content.removeMessage', { title }),
      confirmLabel: t('common.remove'),
    };
    if (!(await confirmAction(request))) return;
    await removeContent(params);
    navigation.goBack();
  }
  return { label: t('content.remove'), icon: Trash, isDestructive: true, onPress: confirmRemoval };
}
