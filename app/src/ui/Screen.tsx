import WifiOff from 'lucide-react-native/icons/wifi-off';
import { createContext, useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../api/useIsOnline';
import { useTranslate } from '../i18n';
import { AppBar, type AppBarProps } from './AppBar';
import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { useFieldScrollProps } from './keyboard';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { createStyles, spacing, useIsWideLayout } from './theme';
import { useScreenFocus } from './useScreenFocus';

const MAX_WIDTHS = { narrow: 680, regular: 1200, full: undefined };

/** True inside a tab navigator, whose tab bar already clears the home indicator. */
export const HasTabBarContext = createContext(false);

/** Shown below the bar of every tab's screen. */
export const TabBannerContext = createContext<ReactNode>(null);

interface ScreenProps extends AppBarProps {
  /** The one main action: pinned below the content on a phone, and in the bar on a wide screen. */
  mainAction?: Action | false;
  /** The content's width on a wide screen. `narrow` suits forms and reading. */
  width?: keyof typeof MAX_WIDTHS;
  /** Shown below the bar, for `Tabs`. */
  tabs?: ReactNode;
  /** Usually a `ScrollBody`, a `DataList` or a `FormBody`. */
  children: ReactNode;
}

/** The frame of every screen: bar, offline banner, safe areas and keyboard avoidance. */
export function Screen({ mainAction, width = 'regular', tabs, children, ...appBarProps }: ScreenProps) {
  const t = useTranslate();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const isOnline = useIsOnline();
  const hasTabBar = useContext(HasTabBarContext);
  const tabBanner = useContext(TabBannerContext);
  const { titleRef, recordFocus } = useScreenFocus();
  const paddingBottom = hasTabBar && !isWide ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      onFocus={recordFocus}
      // The keyboard covers the bottom inset, which the content already leaves free.
      keyboardVerticalOffset={-paddingBottom}
      style={[styles.screen, { paddingLeft: isWide ? 0 : insets.left, paddingRight: insets.right }]}
    >
      <AppBar {...appBarProps} titleRef={titleRef}>
        {isWide && mainAction && <Button {...mainAction} />}
      </AppBar>
      {tabs}
      {!isOnline && (
        <Row role="status" style={styles.offlineBanner}>
          <Icon icon={WifiOff} color="warning" size={16} />
          <Text variant="caption" color="warning">
            {t('offline.banner')}
          </Text>
        </Row>
      )}
      {hasTabBar && tabBanner}
      <View style={[styles.body, isWide && styles.wideBody, { maxWidth: MAX_WIDTHS[width], paddingBottom }]}>
        <View style={styles.body}>{children}</View>
        {!isWide && mainAction && (
          <Footer>
            <Button {...mainAction} />
          </Footer>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Padded, scrolling content that fills its parent. */
export function ScrollBody({ children, gap = 'xl' }: { children: ReactNode; gap?: keyof typeof spacing }) {
  const scrollProps = useFieldScrollProps();
  return (
    <ScrollView tabIndex={0} {...scrollProps}>
      <Stack gap={gap} padding="lg">
        {children}
      </Stack>
    </ScrollView>
  );
}

/** Pins its children below a `ScrollBody` or a `DataList`. */
export function Footer({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Stack gap="sm" style={useIsWideLayout() ? styles.wideFooter : styles.footer}>
      {children}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  body: { flex: 1, width: '100%', alignSelf: 'center' },
  wideBody: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
  offlineBanner: {
    backgroundColor: colors.warningTint,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  footer: {
    backgroundColor: colors.surface,
    borderTopColor: colors.rule,
    borderTopWidth: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  wideFooter: { padding: spacing.lg },
}));
