import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typography, useColors, type Colors } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  /** Defaults to `muted` for a caption and to `text` otherwise. */
  color?: keyof Colors;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps) {
  const colors = useColors();
  const colorName = color ?? (variant === 'caption' ? 'muted' : 'text');
  return (
    <NativeText
      {...props}
      style={[typography[variant], { color: colors[colorName], textAlign: align, flexShrink: 1 }, style]}
    />
  );
}
