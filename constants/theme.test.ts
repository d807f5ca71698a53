import { palettes, tones } from './theme';

const BACKGROUNDS = ['background', 'surface', 'surfaceVariant'];
const TEXT_TOKENS = [
  'onSurface',
  'onSurfaceVariant',
  'onSurfaceMuted',
  'primary',
  'success',
  'warning',
  'error',
];

const TEXT_PAIRS = [
  ...TEXT_TOKENS.flatMap((text) => BACKGROUNDS.map((background) => [text, background])),
  ...Object.values(tones).flatMap(({ foreground, container }) => [
    [foreground, container],
    ['onSurfaceVariant', container],
  ]),
  ['onPrimary', 'primary'],
  ['onFeatureCard', 'featureCard'],
  ['northLabel', 'background'],
  ['windStroke', 'surface'],
  ['slopeStroke', 'surface'],
];

/** The WCAG 2 contrast ratio of two #RRGGBB colours. */
function calculateContrast(...colors) {
  const luminances = colors.map((color) =>
    [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
      const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
      return (
        sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
      );
    }, 0.05),
  );
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(Object.entries(palettes))('%s palette', (_, palette) => {
  test('text reaches 4.5:1', () => {
    expect(
      TEXT_PAIRS.filter(
        ([text, background]) => calculateContrast(palette[text], palette[background]) < 4.5,
      ),
    ).toEqual([]);
  });

  test('outlines reach 3:1 on the page and on controls', () => {
    expect(
      ['background', 'surface'].filter(
        (background) => calculateContrast(palette.outline, palette[background]) < 3,
      ),
    ).toEqual([]);
  });
});
