import { useContext, type ComponentProps } from 'react';
import { StyleSheet, Text as NativeText, type StyleProp, type TextStyle } from 'react-native';
import { BrowserFontScaleContext, typography, useColors, type Colors } from './theme';

/** Headings grow less than body text, as they do in Android's and iOS's own text styles. */
export const MAX_HEADING_SCALE = 1.5;
/** For a cell of a grid whose columns must all fit a small phone. */
export const MAX_CELL_TEXT_SCALE = 1.4;
/** For the label below an icon, in a bar that must fit six of them. */
export const MAX_BAR_LABEL_SCALE = 1.2;

interface TextProps extends ComponentProps<typeof NativeText> {
  variant?: keyof typeof typography;
  /** Defaults to `muted` for a caption and to `text` otherwise. */
  color?: keyof Colors;
  align?: 'center' | 'right';
}

/** Applies the browser's font size setting to `style`, up to `maxScale`. */
export function useScaledTextStyle(style: StyleProp<TextStyle>, maxScale = Infinity): StyleProp<TextStyle> {
  const scale = Math.min(useContext(BrowserFontScaleContext), maxScale);
  if (scale === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [style, { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}

export function Text({
  variant = 'body',
  color,
  align,
  style,
  maxFontSizeMultiplier = variant === 'display' ? MAX_HEADING_SCALE : undefined,
  ...props
}: TextProps) {
  const colors = useColors();
  const colorName = color ?? (variant === 'caption' ? 'muted' : 'text');
  const scaledStyle = useScaledTextStyle(
    [typography[variant], { color: colors[colorName], textAlign: align, flexShrink: 1 }, style],
    props.allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? undefined),
  );
  return <NativeText {...props} maxFontSizeMultiplier={maxFontSizeMultiplier} style={scaledStyle} />;
}
