import { chunk } from 'es-toolkit';
import type { Action } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Row } from './layout';
import { RowGroup } from './Panel';
import { Text } from './Text';
import { spacing, useIsStackedLayout } from './theme';
import { Touchable } from './Touchable';

const CELL_STYLE = {
  alignItems: 'center',
  gap: spacing.xs,
  paddingHorizontal: spacing.xs,
  paddingVertical: spacing.md,
} as const;

/** Shortcuts to other screens, as icons with a label below each. */
export function ActionGrid({ actions }: { actions: (Action & { icon: IconComponent })[] }) {
  const columnCount = useIsStackedLayout() ? 1 : 3;
  return (
    <RowGroup>
      {chunk(actions, columnCount).map((rowActions) => (
        <Row key={rowActions[0]?.label} gap="none" align="stretch">
          {rowActions.map(({ label, icon, onPress }) => (
            <Touchable key={label} onPress={onPress} style={[CELL_STYLE, { width: `${100 / columnCount}%` }]}>
              <Icon icon={icon} color="brand" size={24} />
              <Text variant="label" align="center" style={{ alignSelf: 'stretch' }}>
                {label}
              </Text>
            </Touchable>
          ))}
        </Row>
      ))}
    </RowGroup>
  );
}
