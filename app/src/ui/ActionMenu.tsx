import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useTranslate } from '../i18n';
import { IconButton, type Action } from './Button';
import { useFeedback } from './feedback';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import type { Colors } from './theme';

/** `false` entries are skipped, so an action can be listed behind a condition. */
export type MenuActions = (false | (Omit<Action, 'isDisabled'> & { isDestructive?: boolean }))[];

/** An overflow button that opens a sheet of actions on the thing called `title`. */
export function ActionMenu({
  title,
  actions,
  color,
}: {
  title: string;
  actions: MenuActions;
  color?: keyof Colors;
}) {
  const t = useTranslate();
  const { showError } = useFeedback();
  const [menu, setMenu] = useState<{ chosenAction?: Action } | null>(null);
  const visibleActions = actions.filter((action) => action !== false);
  if (visibleActions.length === 0) return null;

  async function runAction(action: Action | undefined) {
    setMenu(null);
    try {
      await action?.onPress();
    } catch (error) {
      showError(error);
    }
  }

  function chooseAction(action: Action) {
    // iOS cannot present another modal, such as a confirmation, until this one is dismissed.
    if (Platform.OS === 'ios') setMenu({ chosenAction: action });
    else void runAction(action);
  }

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        color={color}
        label={t('common.moreActionsFor', { name: title })}
        onPress={() => setMenu({})}
      />
      {menu && (
        <Sheet
          isFlush
          title={title}
          isVisible={!menu.chosenAction}
          onClose={() => setMenu(null)}
          onDismiss={() => void runAction(menu.chosenAction)}
        >
          {visibleActions.map((action) => (
            <ListRow
              key={action.label}
              title={action.label}
              icon={action.icon}
              color={action.isDestructive ? 'danger' : undefined}
              trailing={null}
              onPress={() => chooseAction(action)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
