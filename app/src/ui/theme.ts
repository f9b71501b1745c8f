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

const lightColors = {
  bar: '#6E1428',
  barSelected: '#8F2B41',
  onBar: '#FFFFFF',
  onBarMuted: '#F0CFD6',
  ground: '#F5F3F3',
  surface: '#FFFFFF',
  rule: '#E3DDDE',
  outline: '#8D8184',
  text: '#221A1C',
  muted: '#655A5D',
  mutedTint: '#EEEAEB',
  brand: '#861B33',
  brandTint: '#F9E9ED',
  onBrand: '#FFFFFF',
  success: '#17633A',
  successTint: '#E0F3E7',
  warning: '#7A4E00',
  warningTint: '#FDF0CF',
  danger: '#B0300B',
  dangerTint: '#FDE9E1',
  info: '#1B5594',
  infoTint: '#E3EEFA',
  scrim: 'rgba(20, 10, 12, 0.55)',
};

export type Colors = typeof lightColors;

const darkColors: Colors = {
  bar: '#3D0F1A',
  barSelected: '#641E2F',
  onBar: '#FFFFFF',
  onBarMuted: '#E3BFC7',
  ground: '#141112',
  surface: '#201B1D',
  rule: '#393133',
  outline: '#857A7D',
  text: '#F3EDEE',
  muted: '#B5A9AC',
  mutedTint: '#322B2D',
  brand: '#F2A3B3',
  brandTint: '#41202A',
  onBrand: '#3D0F1A',
  success: '#86D9A6',
  successTint: '#173523',
  warning: '#F2C66B',
  warningTint: '#3B2E10',
  danger: '#FFA586',
  dangerTint: '#452015',
  info: '#9CC6F5',
  infoTint: '#182F49',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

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
  return useColorScheme() === 'dark' ? darkColors : lightColors;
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
  const lightStyles = buildStyles(lightColors);
  const darkStyles = buildStyles(darkColors);
  return function useStyles() {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}
