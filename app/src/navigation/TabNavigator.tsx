import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../i18n';
import {
  createStyles,
  Icon,
  MAX_BAR_LABEL_SCALE,
  RADIUS,
  spacing,
  Text,
  Touchable,
  useIsWideLayout,
} from '../ui';
import { HasTabBarContext } from '../ui/Screen';
import type { TabDefinition, TabProps } from './AppFeature';
import { useExtensions } from './extensions';
import { ScreenBoundary } from './ScreenBoundary';

const Tab = createBottomTabNavigator<Record<string, TabProps['params'] | undefined>>();

function TabBar({ tabs, state, navigation, insets }: BottomTabBarProps & { tabs: TabDefinition[] }) {
  const t = useTranslate();
  const styles = useStyles();
  if (useIsWideLayout()) return null;
  return (
    <View
      role="tablist"
      aria-label={t('common.mainMenu')}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {tabs.map((tab) => {
        const isSelected = state.routes[state.index]?.name === tab.name;
        const color = isSelected ? 'brand' : 'muted';
        return (
          <Touchable
            key={tab.name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(tab.name)}
            style={styles.tab}
          >
            <View style={[styles.iconFrame, isSelected && styles.selectedIconFrame]}>
              <Icon icon={tab.icon} color={color} size={22} />
            </View>
            <Text variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_LABEL_SCALE}>
              {t(tab.labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Hides an unselected tab, so that the keyboard cannot reach its controls in a browser. */
function TabScene({ children }: { children: ReactNode }) {
  const { key } = useRoute();
  const isSelected = useNavigationState((state) => state.routes[state.index]?.key === key);
  return <View style={{ flex: 1, display: isSelected ? 'flex' : 'none' }}>{children}</View>;
}

export function TabNavigator({ kind }: { kind: 'staffTabs' | 'studentTabs' }) {
  const tabs = useExtensions(kind);
  return (
    <HasTabBarContext value>
      <Tab.Navigator
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} tabs={tabs} />}
      >
        {tabs.map(({ name, Component }) => (
          <Tab.Screen key={name} name={name}>
            {({ route }) => (
              <TabScene>
                <ScreenBoundary>
                  <Component params={route.params ?? {}} />
                </ScreenBoundary>
              </TabScene>
            )}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </HasTabBarContext>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopColor: colors.rule,
    borderTopWidth: 1,
  },
  // A long label takes its width from the short ones.
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', paddingTop: 6, paddingBottom: spacing.xs },
  iconFrame: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: RADIUS },
  selectedIconFrame: { backgroundColor: colors.brandTint },
}));
