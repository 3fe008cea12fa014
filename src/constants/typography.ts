import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  serif: 'CormorantGaramond_600SemiBold',
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  icons: 'ionicons',
} as const;

const SERIF: TextStyle = { fontFamily: FONT_FAMILIES.serif, fontVariant: ['lining-nums'] };

export const TYPOGRAPHY = {
  figure: { ...SERIF, fontSize: 44, lineHeight: 50 },
  title: { ...SERIF, fontSize: 34, lineHeight: 40 },
  subtitle: { ...SERIF, fontSize: 28, lineHeight: 32 },
  section: { ...SERIF, fontSize: 22, lineHeight: 27 },
  rowTitle: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONT_FAMILIES.regular, fontSize: 11, lineHeight: 14 },
  smallStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Layouts are checked up to 200% text. */
export const MAX_FONT_SCALE = 2;
