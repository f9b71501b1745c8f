import { View } from 'react-native';
import { Text } from './Text';
import { createStyles, RADIUS, spacing, useFontScale, type Colors } from './theme';
import { Touchable } from './Touchable';

const MIN_CELL_WIDTH = 136;

interface Stat {
  label: string;
  value: string;
  color?: keyof Colors;
  onPress?: () => void;
}

function StatCell({ label, value, color, onPress }: Stat) {
  const style = [useStyles().cell, { flexBasis: MIN_CELL_WIDTH * useFontScale() }];
  const content = (
    <>
      <Text variant="caption">{label}</Text>
      <Text variant={value.length > 9 ? 'title' : 'display'} color={color}>
        {value}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

/** Headline figures in a ruled grid. `false` entries are skipped. */
export function StatGrid({ stats }: { stats: (Stat | false)[] }) {
  return (
    <View style={useStyles().grid}>
      {stats.map((stat) => stat && <StatCell key={stat.label} {...stat} />)}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    backgroundColor: colors.rule,
    borderColor: colors.rule,
    borderWidth: 1,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    backgroundColor: colors.surface,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
