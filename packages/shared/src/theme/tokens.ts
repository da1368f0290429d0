// The colours, sizes and typeface of the app and the web pages, in a light and
// a dark set.

export const spacing = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;

/** The margin at each side of a screen. */
export const gutter = 20;

export const radius = { s: 8, m: 12, l: 16, xl: 22, round: 999 } as const;

/** The smallest touch targets: for a thumb, and for a gloved one. */
export const target = { thumb: 44, glove: 64 } as const;

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typeScale = {
  hero: { fontFamily: fonts.bold, fontSize: 44, lineHeight: 52 },
  title: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  plain: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
} as const;

/** Fills that carry white text, and so are the same in both sets. */
const fills = {
  onFill: '#FFFFFF',
  onFillQuiet: '#C7C7CC',
  onFillTrack: '#545456',
  onFillAccent: '#409CFF',
  accentFill: '#0761E0',
  goodFill: '#17702F',
  warningFill: '#B25000',
  dangerFill: '#D70015',
  quietFill: '#6C6C70',
  inkFill: '#1C1C1E',
  blackFill: '#000000',
  coffeeFill: '#8A5A2B',
  waterFill: '#0B7A75',
};

const lightColors = {
  ...fills,
  ground: '#FCFCFC',
  tile: '#F2F2F7',
  card: '#FFFFFF',
  raised: '#FFFFFF',
  text: '#000000',
  quiet: '#6C6C70',
  hairline: '#E5E5E5',
  handle: '#C7C7CC',
  accent: '#0761E0',
  good: '#17702F',
  warning: '#B25000',
  danger: '#D70015',
  accentTint: '#E6EFFD',
  goodTint: '#E3F5E7',
  warningTint: '#FFF3E3',
  dangerTint: '#FDECEC',
  headlineFrom: '#0A0A0A',
  headlineTo: '#262626',
  otherRoute: 'rgba(7, 97, 224, 0.4)',
  zoneArea: 'rgba(7, 97, 224, 0.18)',
  scrim: 'rgba(0, 0, 0, 0.4)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...fills,
  ground: '#1C1C1E',
  tile: '#2C2C2E',
  card: '#3A3A3C',
  raised: '#545456',
  text: '#FFFFFF',
  quiet: '#AEAEB2',
  hairline: '#38383A',
  handle: '#545456',
  accent: '#409CFF',
  good: '#30D158',
  warning: '#FFB340',
  danger: '#FF6961',
  accentTint: '#14273F',
  goodTint: '#15301D',
  warningTint: '#3A2A10',
  dangerTint: '#3D1B1A',
  headlineFrom: '#000000',
  headlineTo: '#111113',
  otherRoute: 'rgba(64, 156, 255, 0.45)',
  zoneArea: 'rgba(64, 156, 255, 0.24)',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export interface Theme {
  dark: boolean;
  colors: Colors;
}

export const themes: Record<'light' | 'dark', Theme> = {
  light: { dark: false, colors: lightColors },
  dark: { dark: true, colors: darkColors },
};
