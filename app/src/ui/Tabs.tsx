import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import type { SingleChoiceProps } from './Chips';
import { Text } from './Text';
import { createStyles, spacing, useIsWideLayout } from './theme';
import { Touchable } from './Touchable';

/** Switches between the sections of one screen. */
export function Tabs<Value extends string>({ label, options, value, onChange }: SingleChoiceProps<Value>) {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [barWidth, setBarWidth] = useState(0);
  const [centersByValue, setCentersByValue] = useState<Partial<Record<string, number>>>({});
  const scrollOffset = Math.max(0, (centersByValue[value ?? ''] ?? 0) - barWidth / 2);

  // Centres the selected tab when the tabs do not all fit.
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollOffset, animated: false });
  }, [scrollOffset]);

  function recordCenter(tabValue: Value, { nativeEvent: { layout } }: LayoutChangeEvent) {
    setCentersByValue((centers) => ({ ...centers, [tabValue]: layout.x + layout.width / 2 }));
  }

  return (
    <View style={styles.bar} onLayout={(event) => setBarWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        ref={scrollRef}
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
                onLayout={(event) => recordCenter(option.value, event)}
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
