import { COLOR_TOKENS, ELEVATED_COLOR_TOKENS } from './colors';

const MIN_CONTRAST_RATIO = 4.5;

const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'accent', 'warning', 'success'].flatMap((foreground) => [
    [foreground, 'background'],
    [foreground, 'surface'],
  ]),
  ['onAccent', 'accentFill'],
  ['onAccent', 'snackbar'],
  ['onInverse', 'inverse'],
  ['textSecondary', 'warningSoft'],
  ['textSecondary', 'accentSoft'],
  ['accent', 'warningSoft'],
  ['accent', 'accentSoft'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((hexChannel) => parseInt(hexChannel, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', COLOR_TOKENS.light],
  ['dark', COLOR_TOKENS.dark],
  ['elevated dark', ELEVATED_COLOR_TOKENS.dark],
])('%s tokens', (_schemeName, colors) => {
  test.each(TEXT_PAIRS)('%s on %s meets WCAG AA contrast', (foreground, background) => {
    const contrastRatio = getContrastRatio(colors[foreground], colors[background]);

    expect(contrastRatio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
