/** Each value is both the PostScript name (iOS) and the file name (Android) of a bundled font. */
export const fontFamilies = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
} as const;

const { regular, medium, semiBold, bold } = fontFamilies;

export const textStyles = {
  timer: { fontFamily: bold, fontSize: 48, lineHeight: 56, letterSpacing: -1 },
  display: { fontFamily: bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  subheading: { fontFamily: bold, fontSize: 17, lineHeight: 22 },
  lead: { fontFamily: regular, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 21 },
  action: { fontFamily: bold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  tab: { fontFamily: medium, fontSize: 11, lineHeight: 14 },
  tabSelected: { fontFamily: bold, fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof textStyles;
