import { colors } from '../tokens';

const MIN_CONTRAST_RATIO = 4.5;

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function pairColors(textColors, backgroundColors) {
  return textColors.flatMap((text) => backgroundColors.map((background) => [text, background]));
}

test.each([
  ...pairColors(
    [
      colors.textSecondary,
      colors.link,
      colors.precipitation,
      ...Object.values(colors.agreement),
      ...Object.values(colors.level),
    ],
    [colors.surfaceRaised],
  ),
  ...pairColors([colors.textOnGradient], colors.gradient),
  ...pairColors([colors.textInverse], [colors.warning, colors.inverseSurface]),
  [colors.text, colors.destructive],
  [colors.warning, colors.warningSurface],
])('text in %s is legible on %s', (text, background) => {
  const luminances = [getLuminance(text), getLuminance(background)];
  expect((Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)).toBeGreaterThanOrEqual(
    MIN_CONTRAST_RATIO,
  );
});
