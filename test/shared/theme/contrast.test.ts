import {DARK_COLORS, LIGHT_COLORS, TONES} from '@/shared/theme/colors';

/** As WCAG 2 defines it. */
function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(level =>
      level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a: string, b: string) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

const PAIRS = [
  ['onHeader', 'header'],
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
  ...Object.values(TONES).map(({ink, fill}) => [ink, fill]),
  ...['text', 'muted', 'accent', 'danger'].flatMap(ink =>
    ['page', 'card', 'accentFill'].map(fill => [ink, fill]),
  ),
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_, colors) => {
  it.each(PAIRS)('keeps %s on %s at 4.5 to 1', (ink, fill) => {
    expect(contrast(colors[ink], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });
});
