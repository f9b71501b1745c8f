import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAction } from './feedback';
import { Icon, type IconComponent } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { createStyles, spacing, useIsStackedLayout, type Colors } from './theme';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  color?: keyof Colors;
  leading?: ReactNode;
  /** Read-only content such as a badge or an amount. A tappable row shows a chevron by default. */
  trailing?: ReactNode;
  /** Buttons. They sit outside the row's own tap target, because controls must not nest. */
  controls?: ReactNode;
  /** Shown below the subtitle. */
  children?: ReactNode;
  onPress?: () => unknown;
}

export function ListRow({
  title,
  subtitle,
  icon,
  color,
  leading,
  trailing,
  controls,
  children,
  onPress,
}: ListRowProps) {
  const styles = useStyles();
  const { runAction } = useAction(() => onPress?.());
  const isStacked = useIsStackedLayout();
  const lineCount = isStacked ? 6 : 3;
  const contentStyle = [
    styles.content,
    Boolean(controls) && styles.contentBeforeControls,
    isStacked && styles.stackedContent,
  ];
  const content = (
    <>
      {icon ? <Icon icon={icon} color={color} size={22} /> : leading}
      <Stack fills gap="none">
        <Text variant="strong" color={color} numberOfLines={lineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={lineCount}>
            {subtitle}
          </Text>
        ) : null}
        {children}
        {isStacked && <Row wraps>{trailing}</Row>}
      </Stack>
      {!isStacked &&
        (trailing === undefined && onPress && !controls ? <Icon icon={ChevronRight} /> : trailing)}
    </>
  );
  return (
    <View style={[styles.row, isStacked && styles.stackedRow]}>
      {onPress ? (
        <Touchable onPress={runAction} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {controls ? <View style={[styles.controls, isStacked && styles.stackedRow]}>{controls}</View> : null}
    </View>
  );
}

/** Holds several parts of a row's `trailing`: one above the other, or in a line when they move below the title. */
export function TrailingGroup({ gap = 'xs', children }: { gap?: keyof typeof spacing; children: ReactNode }) {
  return useIsStackedLayout() ? (
    <Row fills wraps>
      {children}
    </Row>
  ) : (
    <Stack gap={gap} align="flex-end">
      {children}
    </Stack>
  );
}

/** Joins the parts of a subtitle, skipping the absent ones. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', backgroundColor: colors.surface },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  stackedRow: { flexWrap: 'wrap', justifyContent: 'flex-end', maxWidth: '100%' },
  stackedContent: { minWidth: '100%' },
  contentBeforeControls: { paddingRight: spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
}));
