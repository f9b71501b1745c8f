import { ScrollView, View } from 'react-native';
import { Text } from './Text';
import { createStyles, RADIUS, spacing } from './theme';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface SingleChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

function Chip({
  label,
  role,
  isSelected,
  onPress,
}: {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}) {
  const styles = useStyles();
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text variant="label" align="center" color={isSelected ? 'onBrand' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One choice among a few. With `scrolls`, the chips stay on one line, as a list's filter should. */
export function Chips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  scrolls,
}: SingleChoiceProps<Value> & { scrolls?: boolean }) {
  const styles = useStyles();
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.group, !scrolls && styles.wrappingGroup]}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!scrolls) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {group}
    </ScrollView>
  );
}

interface MultiChipsProps<Value> {
  label: string;
  options: Option<Value>[];
  values: Value[];
  onChange: (values: Value[]) => void;
}

export function MultiChips<Value extends string | number>({
  label,
  options,
  values,
  onChange,
}: MultiChipsProps<Value>) {
  const styles = useStyles();
  function toggleValue(value: Value) {
    onChange(values.includes(value) ? values.filter((other) => other !== value) : [...values, value]);
  }
  return (
    <View role="group" aria-label={label} style={[styles.group, styles.wrappingGroup]}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="checkbox"
          label={option.label}
          isSelected={values.includes(option.value)}
          onPress={() => toggleValue(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  group: { flexDirection: 'row', columnGap: spacing.sm },
  wrappingGroup: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { paddingHorizontal: spacing.lg },
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
