// Android selects a bundled font by file name and ignores fontWeight, so each weight is a family.
export const FONT_FAMILY_BY_WEIGHT = {
  400: 'Inter-Regular',
  500: 'Inter-Medium',
  600: 'Inter-SemiBold',
  700: 'Inter-Bold',
  800: 'Inter-ExtraBold',
};

export const TEXT_VARIANTS = {
  display: { weight: 800, fontSize: 52, lineHeight: 60, letterSpacing: -1.5 },
  turn: { weight: 800, fontSize: 30, lineHeight: 37, letterSpacing: -0.6 },
  headline: { weight: 700, fontSize: 21, lineHeight: 28, letterSpacing: -0.3 },
  title: { weight: 800, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  input: { weight: 500, fontSize: 19, lineHeight: 27, letterSpacing: -0.2 },
  phrase: { weight: 600, fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
  caption: { weight: 400, fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
  button: { weight: 700, fontSize: 16, lineHeight: 22 },
  label: { weight: 600, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  body: { weight: 400, fontSize: 15, lineHeight: 21 },
  chip: { weight: 700, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { weight: 600, fontSize: 13, lineHeight: 18 },
  secondary: { weight: 400, fontSize: 13, lineHeight: 18 },
  badge: { weight: 600, fontSize: 12, lineHeight: 16 },
  footnote: { weight: 400, fontSize: 12, lineHeight: 16 },
  tab: { weight: 600, fontSize: 11, lineHeight: 14, letterSpacing: -0.1 },
  overline: {
    weight: 700,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};

/** The largest font scale of text in bars and fixed-size shapes. */
export const COMPACT_MAX_FONT_SCALE = 1.2;

/** The largest font scale of text that does not scroll, such as a banner or the live caption. */
export const PINNED_MAX_FONT_SCALE = 1.5;

/** The `Text` props that shrink a label to its line, where a phone would break the word. */
export const SINGLE_LINE_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  minimumFontScale: 0.75,
  maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
};
