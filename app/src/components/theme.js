import { createContext, useContext } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';

const SUNLIGHT = {
  ground: '#ffffff',
  panel: '#f1f0eb',
  rule: '#cfcdc4',
  edge: '#77756d',
  text: '#121210',
  muted: '#4a4943',
  dim: '#504f48',
  accent: '#00456b',
  want: '#5b1f9c',
  good: '#0a5423',
  warn: '#664000',
  bad: '#961400',
  tx: '#94005a',
  pressed: '#dfddd4',
  highlight: '#e6f1f7',
};

/** @typedef {keyof typeof SUNLIGHT} ColorName */
/** @typedef {{ dark: boolean, colors: Record<ColorName, string>, waterfall: string[] }} Theme Waterfall: weak to strong. */

/** @type {Record<'sunlight' | 'night', Theme>} */
export const THEMES = {
  sunlight: { dark: false, colors: SUNLIGHT, waterfall: ['#ffffff', '#bfe0e6', '#4ba3c3', '#14539a', '#0a1038'] },
  night: {
    dark: true,
    colors: {
      ground: '#000000',
      panel: '#17120c',
      rule: '#3a3024',
      edge: '#7d6c55',
      text: '#e3cfb0',
      muted: '#a8957a',
      dim: '#9c8a71',
      accent: '#e0ad5c',
      want: '#c9a3f0',
      good: '#93bd72',
      warn: '#f09a2e',
      bad: '#ff7a5c',
      tx: '#f563a5',
      pressed: '#2e2418',
      highlight: '#2a1e0a',
    },
    waterfall: ['#000000', '#3d1608', '#9c420e', '#e0962e', '#ffeab8'],
  },
};

/** @param {'system' | 'sunlight' | 'night'} choice @param {string | null | undefined} systemScheme */
export const themeFor = (choice, systemScheme) =>
  THEMES[choice !== 'system' ? choice : systemScheme === 'dark' ? 'night' : 'sunlight'];

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const RADIUS = 4;
/** The least height and width of anything that can be tapped. */
export const TARGET = Platform.OS === 'android' ? 48 : 44;
/** Halt TX has the same size and place on every screen. */
export const HALT_WIDTH = 96;
/** Forms and prose stop growing here on tablets and desktops. */
export const MAX_FORM_WIDTH = 640;
/** How far lists and forms follow the system's text size. */
export const MAX_TEXT_SCALE = 2;
/** The same for bars and banners, which do not scroll and must leave room for what does. */
export const BAR_TEXT_SCALE = 1.25;

const MONO = 'AtkinsonHyperlegibleMono-Medium';
const MONO_BOLD = 'AtkinsonHyperlegibleMono-Bold';

export const TYPE = StyleSheet.create({
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 19 },
  label: { fontSize: 14, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
  readout: { fontFamily: MONO_BOLD, fontSize: 20, lineHeight: 24 },
  brand: { fontFamily: MONO_BOLD, fontSize: 32, lineHeight: 40 },
  call: { fontFamily: MONO_BOLD, fontSize: 16, lineHeight: 22 },
  mono: { fontFamily: MONO, fontSize: 14, lineHeight: 19 },
  monoBold: { fontFamily: MONO_BOLD, fontSize: 14, lineHeight: 19 },
  figure: { fontFamily: MONO, fontSize: 12, lineHeight: 16 },
});

export const ThemeContext = createContext(THEMES.sunlight);
export const useTheme = () => useContext(ThemeContext);

/**
 * Makes a hook that returns a style sheet, built once for each theme.
 * @template {Parameters<typeof StyleSheet.create>[0]} T
 * @param {(colors: Theme['colors']) => T & Parameters<typeof StyleSheet.create>[0]} build
 * @returns {() => T}
 */
export function makeStyles(build) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(build(theme.colors)));
    return sheets.get(theme);
  };
}

export function useIsLandscape() {
  const { width, height } = useWindowDimensions();
  return width > height;
}

/** A phone on its side. */
export const useIsShort = () => useWindowDimensions().height < 500;

/** Text so large that what usually shares a row no longer fits across the screen's shorter side. */
export function useHasLargeText() {
  const { width, height, fontScale } = useWindowDimensions();
  return Math.min(width, height) / fontScale < 290;
}

/** A form has room for two columns. */
export function useIsWide() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= 720;
}
