import { CommonActions, type NavigationAction } from '@react-navigation/native';
import { useContext } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslate } from '../i18n';
import { MembershipContext, useAccount } from '../session';
import {
  createStyles,
  Icon,
  RADIUS,
  Row,
  spacing,
  Stack,
  Text,
  Touchable,
  WorkspaceAvatar,
  type IconComponent,
} from '../ui';
import type { TabDefinition } from './AppFeature';
import { FeaturesContext, useExtensions } from './extensions';
import { findCurrentLink } from './findCurrentLink';

const MORE_TAB_NAME = 'More';

function SidebarLink({
  label,
  icon,
  isCurrent,
  onPress,
}: {
  label: string;
  icon: IconComponent;
  isCurrent: boolean;
  onPress: () => void;
}) {
  const styles = useStyles();
  const color = isCurrent ? 'onBar' : 'onBarMuted';
  return (
    <Touchable
      aria-current={isCurrent ? 'page' : undefined}
      onPress={onPress}
      style={[styles.link, isCurrent && styles.currentLink]}
    >
      <Icon icon={icon} color={color} />
      <Text variant="strong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Replaces the tab bar on a wide screen, and stays beside every screen. */
export function Sidebar({
  openRouteNames,
  dispatch,
}: {
  /** The stack's screens, top first. A tab navigator is represented by its selected tab. */
  openRouteNames: string[];
  dispatch: (action: NavigationAction) => void;
}) {
  const t = useTranslate();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const account = useAccount();
  const membership = useContext(MembershipContext);
  const tabs = useExtensions(membership ? 'staffTabs' : 'studentTabs');
  const menuItems = useExtensions(membership ? 'staffMenuItems' : 'studentMenuItems');
  const tabsRouteName = membership ? 'StaffTabs' : 'StudentTabs';
  const params = membership ? { workspaceId: membership.workspaceId } : undefined;
  const screens = useContext(FeaturesContext).flatMap((feature) => feature.screens ?? []);
  const dailyItems = menuItems.filter((item) => !item.isAdministrative);
  const linkName = findCurrentLink(
    [...tabs.map(({ name }) => name), ...menuItems.map(({ screen }) => screen)],
    openRouteNames,
    [...tabs, ...screens],
  );
  const isUnderMore = menuItems.some((item) => item.screen === linkName && item.isAdministrative);
  const currentName = isUnderMore ? MORE_TAB_NAME : linkName;

  // Both functions remove the open screens, so that an unsaved form or a live room can ask before it closes.
  function openTab(screen: string) {
    const tabParams = { ...params, screen };
    const areTabsOpen = tabs.some(({ name }) => openRouteNames.includes(name));
    dispatch(
      areTabsOpen
        ? CommonActions.navigate(tabsRouteName, tabParams, { pop: true })
        : CommonActions.reset({ routes: [{ name: tabsRouteName, params: tabParams }] }),
    );
  }

  function openScreen(name: string) {
    dispatch(CommonActions.reset({ routes: [{ name: 'Start' }, { name, params }] }));
  }

  function renderTabLink({ name, labelKey, icon }: TabDefinition) {
    return (
      <SidebarLink
        key={name}
        label={t(labelKey)}
        icon={icon}
        isCurrent={name === currentName}
        onPress={() => openTab(name)}
      />
    );
  }

  return (
    <View
      role="navigation"
      aria-label={t('common.mainMenu')}
      style={[
        styles.sidebar,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingBottom: insets.bottom },
      ]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Row gap="md" padding="md">
          {membership?.logoPath ? (
            <WorkspaceAvatar name={membership.workspaceName} logoPath={membership.logoPath} />
          ) : null}
          <Stack fills gap="none">
            <Text variant="title" color="onBar" numberOfLines={2}>
              {membership?.workspaceName ?? t('common.appName')}
            </Text>
            <Text variant="caption" color="onBarMuted" numberOfLines={1}>
              {account.name}
            </Text>
          </Stack>
        </Row>
        {tabs.filter(({ name }) => name !== MORE_TAB_NAME).map(renderTabLink)}
        {dailyItems.length > 0 && <View style={styles.divider} />}
        {dailyItems.map(({ screen, labelKey, icon }) => (
          <SidebarLink
            key={screen}
            label={t(labelKey)}
            icon={icon}
            isCurrent={screen === currentName}
            onPress={() => openScreen(screen)}
          />
        ))}
      </ScrollView>
      <View style={styles.footer}>
        {tabs.filter(({ name }) => name === MORE_TAB_NAME).map(renderTabLink)}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  sidebar: { width: 240, backgroundColor: colors.bar },
  content: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  footer: { padding: spacing.sm, borderTopWidth: 1, borderTopColor: colors.barSelected },
  link: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: RADIUS,
  },
  currentLink: { backgroundColor: colors.barSelected },
  divider: { height: 1, margin: spacing.sm, backgroundColor: colors.barSelected },
}));
