import { ScrollView, View } from 'react-native';
import type { SingleChoiceProps } from './Chips';
import { Text } from './Text';
import { createStyles, spacing, useIsWideLayout } from './theme';
import { Touchable } from './Touchable';

/** Switches between the sections of one screen. */
export function Tabs<Value extends string>({ label, options, value, onChange }: SingleChoiceProps<Value>) {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={isWide ? styles.wideContent : styles.content}
      >
        <View role="tablist" aria-label={label} style={styles.tabList}>
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={option.value}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(option.value)}
                style={[styles.tab, isWide && styles.wideTab, isSelected && styles.selectedTab]}
              >
                <Text variant="strong" color={isSelected ? 'brand' : 'muted'}>
                  {option.label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderBottomColor: colors.rule, borderBottomWidth: 1 },
  content: { flexGrow: 1 },
  wideContent: { paddingHorizontal: spacing.md },
  tabList: { flexGrow: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingTop: 3,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  wideTab: { paddingHorizontal: spacing.md },
  selectedTab: { borderBottomColor: colors.brand },
}));
