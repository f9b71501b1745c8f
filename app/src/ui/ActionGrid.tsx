import { chunk } from 'es-toolkit';
import type { Action } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Row } from './layout';
import { RowGroup } from './Panel';
import { Text } from './Text';
import { spacing } from './theme';
import { Touchable } from './Touchable';

const COLUMN_COUNT = 3;
const CELL_STYLE = {
  width: `${100 / COLUMN_COUNT}%`,
  alignItems: 'center',
  gap: spacing.xs,
  paddingHorizontal: spacing.xs,
  paddingVertical: spacing.md,
} as const;

/** Shortcuts to other screens, as icons with a label below each. */
export function ActionGrid({ actions }: { actions: (Action & { icon: IconComponent })[] }) {
  return (
    <RowGroup>
      {chunk(actions, COLUMN_COUNT).map((rowActions) => (
        <Row key={rowActions[0]?.label} gap="none" align="stretch">
          {rowActions.map(({ label, icon, onPress }) => (
            <Touchable key={label} onPress={onPress} style={CELL_STYLE}>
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
