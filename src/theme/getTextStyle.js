import { LANGUAGES } from '../constants/languages';
import { FONT_FAMILY_BY_WEIGHT, TEXT_VARIANTS } from './typography';

// Thai, Devanagari and Arabic marks extend above and below Inter's line box.
const SYSTEM_FONT_LINE_HEIGHT_RATIO = 1.5;

/** Returns the style of a text `variant`, adapted to the script of `language` when given. */
export function getTextStyle(variant, language) {
  const { weight, ...style } = TEXT_VARIANTS[variant];
  const { usesSystemFont, isRightToLeft } = LANGUAGES[language] ?? {};
  if (!usesSystemFont) {
    return { ...style, fontFamily: FONT_FAMILY_BY_WEIGHT[weight] };
  }
  return {
    fontSize: style.fontSize,
    fontWeight: String(weight),
    lineHeight: Math.round(style.fontSize * SYSTEM_FONT_LINE_HEIGHT_RATIO),
    ...(isRightToLeft && { textAlign: 'right', writingDirection: 'rtl' }),
  };
}
