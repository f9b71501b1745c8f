import { NavigationContext } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useContext, useEffect, type ComponentProps, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslate } from '../i18n';
import { ActionMenu, type MenuActions } from './ActionMenu';
import { IconButton, type Action } from './Button';
import type { IconComponent } from './Icon';
import { Row, Stack } from './layout';
import { MAX_HEADING_SCALE, Text } from './Text';
import { createStyles, spacing, useIsStackedLayout, useIsWideLayout } from './theme';

/** Lets a browser focus a text without making it a tab stop. */
const PROGRAMMATIC_FOCUS_PROPS = { tabIndex: -1 };

export interface AppBarProps {
  title: string;
  subtitle?: string;
  /** An avatar before the title. A wide screen leaves it to the side bar. */
  leading?: ReactNode;
  /** Icon buttons. `false` entries are skipped. */
  actions?: (false | (Action & { icon: IconComponent }))[];
  menu?: MenuActions;
  /** A custom control before the actions. It takes its colour from `useAppBarColor`. */
  accessory?: ReactNode;
}

export function useAppBarColor() {
  return useIsWideLayout() ? 'text' : 'onBar';
}

export function AppBar({
  title,
  subtitle,
  leading,
  actions = [],
  menu = [],
  accessory,
  titleRef,
  children,
}: AppBarProps & { titleRef: ComponentProps<typeof Text>['ref']; children?: ReactNode }) {
  const t = useTranslate();
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const isStacked = useIsStackedLayout();
  const color = useAppBarColor();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const hasBackButton = navigation?.getState().type === 'stack' && navigation.canGoBack();

  useEffect(() => navigation?.setOptions({ title }), [navigation, title]);

  return (
    <Row gap="none" style={[styles.bar, isWide && styles.wideBar, { borderTopWidth: insets.top }]}>
      {hasBackButton && (
        <IconButton
          icon={ArrowLeft}
          color={color}
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      {leading && !isWide && !isStacked ? <Stack style={styles.titlesAtEdge}>{leading}</Stack> : null}
      <Stack fills gap="none" justify="center" style={[styles.titles, !hasBackButton && styles.titlesAtEdge]}>
        <Text
          {...PROGRAMMATIC_FOCUS_PROPS}
          ref={titleRef}
          role="heading"
          aria-level={1}
          variant="title"
          color={color}
          numberOfLines={isStacked ? 2 : 1}
          maxFontSizeMultiplier={MAX_HEADING_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color={isWide ? 'muted' : 'onBarMuted'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADING_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {accessory}
      {actions.map((action) => action && <IconButton key={action.label} color={color} {...action} />)}
      <ActionMenu title={title} actions={menu} color={color} />
      {children}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  // The top border lies behind the status bar, whose icons are light also above a wide screen's white bar.
  bar: { backgroundColor: colors.bar, borderTopColor: colors.bar, paddingHorizontal: spacing.xs },
  wideBar: {
    backgroundColor: colors.surface,
    borderBottomColor: colors.rule,
    borderBottomWidth: 1,
    paddingLeft: spacing.md,
    paddingRight: spacing.xl,
  },
  titles: { minHeight: 64, paddingVertical: spacing.xs },
  titlesAtEdge: { paddingLeft: spacing.md },
}));
