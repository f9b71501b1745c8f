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
import { useExtensions } from './extensions';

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
  currentRouteName,
  dispatch,
}: {
  currentRouteName: string;
  dispatch: (action: NavigationAction) => void;
}) {
  const t = useTranslate();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const account = useAccount();
  const membership = useContext(MembershipContext);
  const tabs = useExtensions(membership ? 'staffTabs' : 'studentTabs');
  const menuItems = useExtensions(membership ? 'staffMenuItems' : 'studentMenuItems');
  const params = membership ? { workspaceId: membership.workspaceId } : undefined;

  function openTab(screen: string) {
    dispatch(
      CommonActions.navigate(membership ? 'StaffTabs' : 'StudentTabs', { ...params, screen }, { pop: true }),
    );
  }

  return (
    <View
      role="navigation"
      aria-label={t('common.mainMenu')}
      style={[styles.sidebar, { paddingTop: insets.top, paddingLeft: insets.left }]}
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
        {tabs.map(({ name, labelKey, icon }) => (
          <SidebarLink
            key={name}
            label={t(labelKey)}
            icon={icon}
            isCurrent={name === currentRouteName}
            onPress={() => openTab(name)}
          />
        ))}
        {menuItems.length > 0 && <View style={styles.divider} />}
        {menuItems.map(({ screen, labelKey, icon }) => (
          <SidebarLink
            key={screen}
            label={t(labelKey)}
            icon={icon}
            isCurrent={screen === currentRouteName}
            onPress={() => dispatch(CommonActions.navigate(screen, params, { pop: true }))}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  sidebar: { width: 240, backgroundColor: colors.bar },
  content: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: RADIUS,
  },
  currentLink: { backgroundColor: colors.barSelected },
  divider: { height: 1, margin: spacing.sm, backgroundColor: colors.barSelected },
}));
