import { formatAlignment, getAlignment } from './alignment';

test.each([
  [140, 120, false, 'Turn 20° left'],
  [350, 15, false, 'Turn 25° right'],
  [126, 120, false, 'Turn 6° left'],
  [125, 120, false, 'Lined up'],
  [128, 120, true, 'Lined up'],
  [130, 120, true, 'Turn 10° left'],
])(
  'heading %i° for door %i° (was aligned: %s) reads "%s"',
  (headingDeg, targetDeg, wasAligned, expected) => {
    expect(formatAlignment(getAlignment(headingDeg, targetDeg, wasAligned))).toBe(expected);
  },
);
