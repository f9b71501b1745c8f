import { Children, type ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, useIsStackedLayout, useIsWideLayout } from './theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  padding?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  fills?: boolean;
}

const FILL_STYLE = { flex: 1, minWidth: 0 };
const ROW_STYLE = { flexDirection: 'row' } as const;

export function Stack({ gap = 'lg', padding, align, justify, fills, style, ...props }: StackProps) {
  const layoutStyle = {
    gap: spacing[gap],
    padding: padding && spacing[padding],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...props} style={[layoutStyle, fills && FILL_STYLE, style]} />;
}

/** Wraps when `wraps` is set, and by default when its children are spread apart and the text is large. */
export function Row({
  gap = 'sm',
  align = 'center',
  wraps,
  style,
  ...props
}: StackProps & { wraps?: boolean }) {
  const wrapsByDefault = useIsStackedLayout() && props.justify === 'space-between';
  return (
    <Stack
      {...props}
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: (wraps ?? wrapsByDefault) ? 'wrap' : 'nowrap' }, style]}
    />
  );
}

/** Lays a few short fields or buttons out as equal columns, and one below the other when the text is large. */
export function EqualRow({ gap = 'md', children }: Pick<StackProps, 'gap' | 'children'>) {
  const isStacked = useIsStackedLayout();
  return (
    <Stack gap={gap} style={!isStacked && ROW_STYLE}>
      {Children.map(children, (child) => (child ? <Stack fills={!isStacked}>{child}</Stack> : null))}
    </Stack>
  );
}

/** Lays its children out as equal columns on a wide screen, and one below the other on a phone. */
export function Columns({ children }: { children: ReactNode }) {
  if (!useIsWideLayout()) return <Stack gap="xl">{children}</Stack>;
  return (
    <Row gap="xl" align="flex-start">
      {Children.map(children, (child) => (child ? <Stack fills>{child}</Stack> : null))}
    </Row>
  );
}
