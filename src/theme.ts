import { CATEGORY_COLORS } from './lib/default-categories';

export type ColorScheme = 'light' | 'dark';

const heroColors = {
  onHero: '#FFFFFF',
  onHeroSecondary: '#B9D6CB',
  heroAccent: '#A8E6C3',
  heroOutline: '#7FAE9C',
  heroHighlight: '#FFFFFF26',
};

export const lightColors = {
  background: '#F7F5F0',
  surface: '#FFFFFF',
  surfaceMuted: '#ECE9E0',
  /** The selected segment, on `surfaceMuted`. */
  surfaceRaised: '#FFFFFF',
  text: '#14261F',
  textSecondary: '#56665F',
  border: '#E4E0D5',
  outline: '#7E9088',
  primary: '#17594A',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E0EFE7',
  hero: '#123F36',
  ...heroColors,
  income: '#17713E',
  danger: '#B3301D',
  dangerContainer: '#FBE9E4',
  chartIncome: '#3BA272',
  chartExpense: '#1B3F4F',
  inverseSurface: '#14261F',
  onInverseSurface: '#EEF3EF',
  inversePrimary: '#86DDB3',
  switchTrack: '#2E9468',
  switchTrackOff: '#D5D2C7',
  switchThumb: '#FFFFFF',
  scrim: '#00000073',
};

export type ThemeColors = typeof lightColors;
export type ColorToken = keyof ThemeColors;

export const darkColors: ThemeColors = {
  background: '#0C1210',
  surface: '#171F1C',
  surfaceMuted: '#222C28',
  surfaceRaised: '#38463F',
  text: '#EEF3EF',
  textSecondary: '#9FB0A8',
  border: '#28332E',
  outline: '#66786F',
  primary: '#86DDB3',
  onPrimary: '#08231B',
  primaryContainer: '#1A332A',
  hero: '#16423A',
  ...heroColors,
  income: '#72D69C',
  danger: '#FF9480',
  dangerContainer: '#361C18',
  chartIncome: '#72D69C',
  chartExpense: '#B9CFE0',
  inverseSurface: '#EEF3EF',
  onInverseSurface: '#14261F',
  inversePrimary: '#17594A',
  switchTrack: '#2E9468',
  switchTrackOff: '#38463F',
  switchThumb: '#FFFFFF',
  scrim: '#000000A6',
};

export type Theme = { scheme: ColorScheme; colors: ThemeColors };

export const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
};

/** The colours of categories and badges. */
export const accentColors = CATEGORY_COLORS;

export const fonts = {
  medium: 'Manrope_500Medium',
  semiBold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
} as const;

export const typography = {
  // No lineHeight: the size shrinks to fit.
  hero: { fontFamily: fonts.extraBold, fontSize: 46 },
  title: {
    fontFamily: fonts.extraBold,
    fontSize: 30,
    lineHeight: 40,
    letterSpacing: -0.6,
  },
  headline: {
    fontFamily: fonts.extraBold,
    fontSize: 24,
    lineHeight: 32,
    letterSpacing: -0.4,
  },
  section: {
    fontFamily: fonts.extraBold,
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.2,
  },
  rowTitle: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 23 },
  control: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 15 },
} as const;

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 32,
  /** The horizontal margin of every screen. */
  screen: 20,
  /** The horizontal padding of cards and grouped rows. */
  card: 14,
  /** The gap between stand-alone rows. */
  row: 6,
} as const;

export const radii = {
  hero: 28,
  card: 20,
  row: 18,
  field: 12,
  full: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  button: 54,
  entryRow: 60,
  listRow: 52,
  icon: 20,
  tabBar: 62,
  maxContentWidth: 600,
} as const;

export const shadows = {
  floating: '0 6px 18px #0C12102E',
  raised: '0 1px 3px #0C121029',
} as const;

/** In milliseconds. */
export const durations = { short: 160, long: 450 } as const;

const ACCENT_TINT_OPACITY = 0.17;
const DARK_ACCENT_WHITE_RATIO = 0.35;

function toHexByte(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

/** `color` is `#RRGGBB` and `opacity` is 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  return color + toHexByte(opacity * 255);
}

/** The colour of an icon or chart slice in `accentColor`: dark mode lightens it. */
export function getAccentForeground(
  accentColor: string,
  scheme: ColorScheme,
): string {
  if (scheme === 'light') return accentColor;
  return accentColor.replace(/[\da-f]{2}/gi, (hexByte) => {
    const channel = parseInt(hexByte, 16);
    return toHexByte(channel + (255 - channel) * DARK_ACCENT_WHITE_RATIO);
  });
}

/** The background of a badge in `accentColor`. */
export function getAccentTint(accentColor: string): string {
  return applyOpacity(accentColor, ACCENT_TINT_OPACITY);
}
