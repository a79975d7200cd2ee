import { DARK_PALETTE, LIGHT_PALETTE } from './palettes';
import { TONES } from './tones';

const WCAG_AA_TEXT_RATIO = 4.5;
const WCAG_AA_CONTROL_RATIO = 3;

function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(foregrounds, backgrounds) {
  return foregrounds.flatMap(foreground =>
    backgrounds.map(background => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...Object.values(TONES)
    .filter(tone => tone.background)
    .map(tone => [tone.foreground, tone.background]),
  ...combineColors(
    [
      'text',
      'textSecondary',
      'primary',
      'accent',
      'success',
      'warning',
      'danger',
    ],
    ['background', 'surface', 'primaryTint', 'accentTint'],
  ),
  // The toast inverts the palette.
  ...combineColors(['background', 'primaryBorder'], ['text']),
];

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_, palette) => {
  it.each(TEXT_PAIRS)(
    'has AA contrast for %s text on %s',
    (foreground, background) => {
      expect(
        getContrastRatio(palette[foreground], palette[background]),
      ).toBeGreaterThanOrEqual(WCAG_AA_TEXT_RATIO);
    },
  );

  it('has AA contrast for a switch or slider track on a card', () => {
    expect(
      getContrastRatio(palette.controlTrack, palette.surface),
    ).toBeGreaterThanOrEqual(WCAG_AA_CONTROL_RATIO);
  });
});
