import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@tuition/core/colors';
import { createContext, useContext } from 'react';
import {
  useColorScheme,
  useWindowDimensions,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = 6;
export const TOUCH_TARGET_SIZE = 48;
const WIDE_LAYOUT_MIN_WIDTH = 900;
const STACKED_LAYOUT_MAX_WIDTH = 260;

const regularFont = { fontFamily: 'Mukta', fontWeight: '400' } as const;
const semiboldFont = { fontFamily: 'Mukta', fontWeight: '600' } as const;

export const typography = {
  display: { ...semiboldFont, fontSize: 28, lineHeight: 38 },
  title: { ...semiboldFont, fontSize: 20, lineHeight: 28 },
  heading: { ...semiboldFont, fontSize: 18, lineHeight: 26 },
  strong: { ...semiboldFont, fontSize: 16, lineHeight: 24 },
  body: { ...regularFont, fontSize: 16, lineHeight: 24 },
  label: { ...semiboldFont, fontSize: 14, lineHeight: 20 },
  caption: { ...regularFont, fontSize: 14, lineHeight: 20 },
  micro: { ...semiboldFont, fontSize: 12, lineHeight: 18 },
} as const;

export type { Colors };

/** Each has a contrast of at least 4.5 with white text. */
const BATCH_COLORS = [
  '#1F5FA8',
  '#1C7350',
  '#A8500F',
  '#6B45A8',
  '#0F6F7C',
  '#A82F6B',
  '#5C6B14',
  '#4A566B',
] as const;

export function getBatchColor(colorIndex: number): string {
  return BATCH_COLORS[colorIndex % BATCH_COLORS.length] ?? BATCH_COLORS[0];
}

/** A colour that has a matching `…Tint` background. */
export type Tone = 'muted' | 'brand' | 'success' | 'warning' | 'danger' | 'info';

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** The browser's font size setting as a multiple of its default. It is 1 on a phone, which scales text itself. */
export const BrowserFontScaleContext = createContext(1);

export function useFontScale(): number {
  return useWindowDimensions().fontScale * useContext(BrowserFontScaleContext);
}

/** The window's width relative to its text: a 360 px phone at 200% holds as much as 180 px at 100%. */
function useScaledWindowWidth(): number {
  return useWindowDimensions().width / Math.max(1, useFontScale());
}

export function useIsWideLayout(): boolean {
  return useScaledWindowWidth() >= WIDE_LAYOUT_MIN_WIDTH;
}

/** True when the text is too large for the window to hold two columns of it. */
export function useIsStackedLayout(): boolean {
  return useScaledWindowWidth() < STACKED_LAYOUT_MAX_WIDTH;
}

/** Builds a component's styles once per colour scheme, and returns the hook that selects between them. */
export function createStyles<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = buildStyles(LIGHT_COLORS);
  const darkStyles = buildStyles(DARK_COLORS);
  return function useStyles() {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}
