import { buildSite } from '@/test/factories';

import { getWarnings } from './warnings';

const WEST = { windFromDeg: 270 };

test.each([
  [{ deadTreeHazard: true }, 'danger', /^Dead trees overhead/, ['windCorridors']],
  [
    { lowPoint: true, waterDistance: 'under60m', waterType: 'stream' },
    'danger',
    /flood risk/,
    ['water'],
  ],
  [{ slopeDeg: 13 }, 'danger', /^Too steep/, ['slope']],
  [{ slopeDeg: 29, ground: 'snow' }, 'danger', /^Too steep/, ['slope']],
  [{ slopeDeg: 30, ground: 'snow' }, 'danger', /avalanche terrain/, ['slope']],
  [
    { ...WEST, windStrength: 'strong' },
    'danger',
    /^Strong wind with little shelter/,
    ['windCorridors'],
  ],
  [
    { ...WEST, windStrength: 'strong', shelterFeel: 4 },
    'caution',
    /guy out the west side/,
    ['stakesAndGuylines'],
  ],
  [
    { ...WEST, windStrength: 'moderate' },
    'caution',
    /guy out the west side/,
    ['stakesAndGuylines'],
  ],
  [{ lowPoint: true }, 'caution', /^Low point: frost and pooling risk$/, ['frostHollows']],
  [{ waterDistance: 'under60m' }, 'caution', /^Close to water/, ['water', 'leaveNoTrace']],
  [{ slopeDeg: 4 }, 'caution', /head uphill/, ['slope']],
  [{ slopeDeg: 12 }, 'caution', /head uphill/, ['slope']],
  [{ treeCover: 'open', shelterFeel: 2 }, 'caution', /thunderstorm/, ['lightning']],
  [{ ground: 'rock' }, 'caution', /^Stakes/, ['stakesAndGuylines']],
  [{ ground: 'sand' }, 'caution', /^Stakes/, ['stakesAndGuylines']],
  [{ ground: 'snow' }, 'caution', /^Stakes/, ['stakesAndGuylines']],
  [{ ground: 'mud' }, 'caution', /^Mud/, ['water']],
  [{ waterDistance: 'none' }, 'caution', /^No water seen/, ['water']],
])('%j warns first with a %s matching %s', (signals, severity, text, topicIds) => {
  expect(getWarnings(buildSite(signals))[0]).toMatchObject({
    severity,
    text: expect.stringMatching(text),
    topicIds,
  });
});

test.each([
  { slopeDeg: 3 },
  { ...WEST, windStrength: 'light' },
  { ...WEST, windStrength: 'moderate', shelterFeel: 4 },
  { treeCover: 'open', shelterFeel: 3 },
])('%j gives no warning', (signals) => {
  expect(getWarnings(buildSite(signals))).toEqual([]);
});

test('a low point beside a lake is no flood danger', () => {
  const warnings = getWarnings(
    buildSite({ lowPoint: true, waterDistance: 'under60m', waterType: 'lake' }),
  );
  expect(warnings.map(({ severity }) => severity)).toEqual(['caution', 'caution']);
});
