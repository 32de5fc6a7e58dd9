import { darkPalette, lightPalette } from '../../src/theme/palettes';

/** Each pair of text colour and background that the screens use. */
const PAIRS = [
  ...['background', 'surface', 'primaryContainer', 'highlight'].flatMap(background =>
    ['text', 'textSecondary', 'primary'].map(color => [color, background]),
  ),
  ['text', 'errorContainer'],
  ['textSecondary', 'errorContainer'],
  ['error', 'background'],
  ['error', 'surface'],
  ['error', 'errorContainer'],
  ['onPrimary', 'primary'],
  ['background', 'error'],
];

/** Relative luminance, as defined by WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('%s palette', (_name, palette) => {
  test.each(PAIRS)('%s on %s has a contrast of at least 4.5', (color, background) => {
    const luminances = [palette[color], palette[background]].map(getLuminance);
    const ratio = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
    expect(ratio).toBeGreaterThanOrEqual(4.5);
  });
});
